uniform float limitingMagnitude;
uniform float pixelRatio;
uniform vec3 moon;
uniform float moonRadians;
in vec3 direction;
// Magnitude and colour index.
in vec2 light;
out vec3 colour;
// Of the bright core, as a share of the point.
out float core;
out float halo;

void main() {
  placeOnSky(direction);
  float over = direction.z - horizonSine;
  float airMass = 1.0 / (max(over, 0.0) + 0.06);
  float excess = limitingMagnitude - light.x - 0.16 * (airMass - 1.0);
  if (over < 0.0 || excess < 0.0 || distance(direction, moon) < moonRadians) {
    gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
  }
  float warmth = light.y + 0.04 * airMass;
  colour = mix(vec3(0.72, 0.83, 1.0), vec3(1.0), smoothstep(-0.2, 0.5, warmth));
  colour = mix(colour, vec3(1.0, 0.78, 0.56), smoothstep(0.6, 1.7, warmth));
  // A screen lacks the range, so the bright ones grow instead.
  colour *= 0.2 * smoothstep(0.0, 0.4, excess) + 0.22 * excess + 0.02 * excess * excess;
  float size = 5.0 - light.x;
  float corePx = max(0.7, pixelRatio * (0.5 + 0.033 * excess * max(0.0, size)));
  halo = 0.05 * smoothstep(3.0, 6.0, excess);
  gl_PointSize = corePx * (halo > 0.0 ? 14.0 : 5.0);
  core = corePx / gl_PointSize;
}
