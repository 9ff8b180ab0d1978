void main() {
  float low = lowness();
  vec3 surface = mix(vec3(1.0, 1.0, 0.97), vec3(1.0, 0.96, 0.8), low);
  vec3 glare = mix(vec3(1.0, 0.98, 0.9), vec3(1.0, 0.82, 0.48), low);
  pixel = mix(vec4(glare + dither(), 1.0) * 0.8 * glow(), vec4(surface, 1.0), withinDisc());
}
