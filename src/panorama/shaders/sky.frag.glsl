in vec3 skyColour;
out vec4 pixel;

void main() {
  pixel = vec4(skyColour + dither(), 1.0);
}
