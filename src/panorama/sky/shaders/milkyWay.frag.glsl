uniform lowp sampler2D map;
uniform vec2 mapDeg;
uniform float strength;
in vec2 at;

const float GRAIN_DEG = 0.4;

// One speck in each cell of the band, for its countless faint stars.
float grain(vec2 deg) {
  uvec2 cell = uvec2(deg / GRAIN_DEG);
  uint bits = (cell.x * 1597334673u ^ cell.y * 3812015801u) * 1597334673u;
  vec3 random = vec3(uvec3(bits >> 24, bits >> 16, bits >> 8) & 255u) / 255.0;
  vec2 awayPx = radians(GRAIN_DEG) * (fract(deg / GRAIN_DEG) - 0.2 - 0.6 * random.xy) / pixelRadians;
  return random.z * random.z * exp(-dot(awayPx, awayPx));
}

void main() {
  float glow = texture(map, at).r;
  if (glow == 0.0) {
    discard;
  }
  vec2 deg = at * mapDeg;
  glow *= 1.0 + 0.13 * mottle(deg);
  vec3 colour = mix(vec3(0.2, 0.24, 0.33), vec3(0.42, 0.38, 0.33), glow);
  float clear = smoothstep(0.0, 0.25, overHorizon());
  pixel = vec4(((colour + 0.45 * grain(deg)) * glow + dither()) * strength * clear, 0.0);
}
