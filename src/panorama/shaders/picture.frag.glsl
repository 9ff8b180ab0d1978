uniform lowp sampler2D picture;
uniform float opacity;
in vec2 at;
out vec4 pixel;

void main() {
  pixel = texture(picture, at) * opacity;
}
