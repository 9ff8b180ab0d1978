uniform vec4 ink;
in float acrossPx;
in float halfWidthPx;
in float weight;

void main() {
  float cover = clamp(halfWidthPx + 0.5 - abs(acrossPx), 0.0, 1.0);
  pixel = vec4(ink.rgb, 1.0) * ink.a * weight * cover * clearOfSea();
}
