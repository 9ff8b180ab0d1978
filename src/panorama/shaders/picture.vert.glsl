layout(location = 0) in vec3 clipPosition;
layout(location = 1) in vec2 texturePosition;
out vec2 at;

void main() {
  at = texturePosition;
  gl_Position = vec4(clipPosition.xy, clipPosition.z - 0.02, clipPosition.z);
}
