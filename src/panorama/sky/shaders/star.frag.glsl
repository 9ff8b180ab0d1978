in vec3 colour;
in float core;
in float halo;

void main() {
  float away = distance(gl_PointCoord, vec2(0.5));
  float rim = max(0.0, 1.0 - 2.0 * away);
  float shine = exp(-0.7 * away * away / (core * core)) + 2.0 * halo * rim * rim;
  pixel = vec4(colour * shine, 0.0);
}
