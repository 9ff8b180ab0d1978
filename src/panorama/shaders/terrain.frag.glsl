// Shades one pixel of a depth map. The output has premultiplied alpha; sky is clear.

uniform highp usampler2D depthMap;
uniform int firstRow;
uniform int skyRow;
// In radians: the bearing and elevation of the first pixel, and the step to the next.
uniform vec2 firstAngles;
uniform vec2 angleStep;
uniform float dropPerM2;

out vec4 pixel;

vec3 shade(uvec4 seen, vec2 angles, float mist) {
  Ground ground;
  ground.rangeM = uintBitsToFloat(seen.x);
  ground.position = uintBitsToFloat(seen.yz);
  float level = max(cos(angles.y), 3.5e-4);
  ground.view = vec3(sin(angles.x) * level, cos(angles.x) * level, sin(angles.y));
  ground.heightM = eyeM + ground.rangeM * (ground.view.z / level + dropPerM2 * ground.rangeM);
  ground.pixelM = angleStep.y * ground.rangeM / level;
  readSurface(ground, int(seen.w & 255u));

  Detail detail = detailOn(ground);
  Surroundings around = surroundingsOf(ground, detail);
  Cover cover = coverOf(ground, detail, around);
#ifdef DRAPE_LAYERS
  addImagery(cover, ground, detail);
#endif
  float sunny = max(night, ramp(-0.55, 0.55, around.clearance + 0.4 * detail.ribs + 0.3 * detail.medium));
  vec3 lit = mix(litLand(ground, detail, around, cover, sunny), litWater(ground, detail, sunny), cover.water);
  vec3 colour = throughHaze(softened(lit), ground);
  return mix(colour, max(colour, nearHaze * 1.2), 0.28 * mist);
}

vec3 inked(vec3 colour, float ink, uvec4 seen) {
  float rangeM = uintBitsToFloat(seen.x);
  float strength = mix(0.74, 0.28, ramp(5e3, 90e3, rangeM)) * ramp(260e3, 130e3, rangeM);
  return colour * mix(vec3(1.0), vec3(0.26, 0.31, 0.42), ink * strength);
}

void main() {
  ivec2 at = ivec2(int(gl_FragCoord.y) + firstRow, gl_FragCoord.x);
  pixel = vec4(0.0);
  if (at.x >= skyRow) {
    return;
  }
  uvec4 seen = texelFetch(depthMap, at, 0);
  vec3 marks = vec3((seen.www >> uvec3(8, 16, 24)) & 255u) / 255.0;
  float crestShare = marks.z;
  vec2 angles = firstAngles + angleStep * vec2(at.yx);

  // A pixel on a crest is shaded twice: what lies behind, then the crest as the pixel below sees it.
  int layers = crestShare > 0.0 ? 2 : 1;
  for (int layer = zero; layer < layers; layer++) {
    bool nearest = layer == layers - 1;
    if (layer == 1) {
      seen = texelFetch(depthMap, ivec2(max(at.x - 1, 0), at.y), 0);
    }
    if (seen.x != 0u) {
      vec3 colour = inked(shade(seen, angles, layer == 0 ? marks.y : 0.0), nearest ? marks.x : 0.0, seen);
      pixel = mix(pixel, vec4(pow(colour, vec3(1.0 / 2.2)), 1.0), layer == 1 ? crestShare : 1.0);
    }
  }
  pixel.rgb += pixel.a * dither();
}
