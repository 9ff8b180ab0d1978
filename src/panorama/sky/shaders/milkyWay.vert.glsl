in vec3 direction;
in vec2 mapPosition;
out vec2 at;

void main() {
  placeOnSky(direction);
  at = mapPosition;
}
