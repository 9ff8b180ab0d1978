uniform vec3 pole;
uniform float pixelRatio;
in vec3 direction;
// Which side of its line, whether that is a meridian, and its weight.
in vec3 stroke;
out float acrossPx;
out float halfWidthPx;
out float weight;

void main() {
  vec3 east = cross(pole, direction);
  vec3 across = normalize(stroke.y > 0.5 ? east : cross(direction, east));
  weight = stroke.z;
  halfWidthPx = 0.5 * pixelRatio * max(1.0, 1.5 * weight);
  acrossPx = stroke.x * (halfWidthPx + 1.0);
  placeOnSky(direction + across * acrossPx * pixelRadians);
}
