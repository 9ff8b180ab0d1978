uniform lowp sampler2D map;
uniform float strength;
in vec2 at;

void main() {
  float glow = texture(map, at).r;
  vec3 colour = mix(vec3(0.24, 0.27, 0.34), vec3(0.44, 0.39, 0.33), glow);
  float clear = smoothstep(0.0, 0.25, overHorizon());
  pixel = vec4((colour * glow + 3.0 * dither() * min(1.0, 8.0 * glow)) * strength * clear, 0.0);
}
