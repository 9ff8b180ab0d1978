// From east, north, up to the screen's x, y and depth.
uniform mat3 toClip;
in vec3 direction;
in vec3 colour;
out vec3 skyColour;

void main() {
  skyColour = colour;
  vec3 clip = toClip * direction;
  gl_Position = vec4(clip.xy, clip.z - 0.02, clip.z);
}
