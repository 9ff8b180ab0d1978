// Columns: one radius to the right, one radius up, and the centre.
uniform mat3 face;
// How many radii the glow reaches.
uniform float reach;
in vec2 corner;
out vec2 at;

void main() {
  at = corner * reach;
  placeOnSky(face * vec3(at, 1.0));
}
