// Imagery on the ground: a window of tiles round the eye for each zoom, coarsest first.
// Windows wrap round their layers, and a tile that is missing is clear.

uniform highp sampler2DArray drapeTiles;
// For each window: its centre in the ground frame, its width in metres, and its centre in the layer.
uniform vec3 drapeWindows[DRAPE_LAYERS];
uniform vec2 drapeCentres[DRAPE_LAYERS];

// Premultiplied, from the finest windows that have tiles there and would not sparkle.
vec4 imageryOn(Ground ground) {
  float facing = abs(dot(normalize(vec3(-ground.rise, 1.0)), ground.view));
  float footprintM = ground.pixelM * inversesqrt(max(facing, 0.04));
  vec4 found = vec4(0.0);
  for (int layer = DRAPE_LAYERS - 1; layer >= 0 && found.a < 0.999; layer--) {
    vec3 window = drapeWindows[layer];
    vec2 offset = (ground.position - window.xy) / window.z * vec2(1.0, -1.0);
    float inside = ramp(0.497, 0.45, max(abs(offset.x), abs(offset.y)));
    float steady = layer == 0 ? 1.0 : ramp(2.6, 2.0, footprintM * DRAPE_SIDE / window.z);
    float weight = inside * steady * (1.0 - found.a);
    if (weight > 0.0) {
      found += weight * textureLod(drapeTiles, vec3(drapeCentres[layer] + offset, layer), 0.0);
    }
  }
  return found;
}

void addImagery(inout Cover cover, Ground ground, Detail detail) {
  vec4 imagery = imageryOn(ground);
  vec3 colour = pow(imagery.rgb / max(imagery.a, 1e-3), vec3(2.2));
  float white = ramp(0.35, 0.7, min(colour.r, min(colour.g, colour.b)));
  // Near ground, where a texel fills the screen, keeps some grain.
  colour *= 1.0 + (1.0 - 0.7 * white) * (0.06 * detail.fine + 0.09 * detail.grain);
  cover.colour = mix(cover.colour, colour, imagery.a);
  cover.white = mix(cover.white, white, imagery.a);
  cover.roughness *= 1.0 - 0.5 * imagery.a;
  cover.water *= 1.0 - imagery.a;
}
