// From east, north, up to the screen's x, y and depth.
uniform mat3 toClip;
uniform vec3 middle;
uniform vec3 toRight;
uniform vec3 toTop;
out vec2 at;

void main() {
  at = vec2(gl_VertexID & 1, gl_VertexID >> 1);
  vec3 clip = toClip * (middle + toRight * (2.0 * at.x - 1.0) + toTop * (1.0 - 2.0 * at.y));
  gl_Position = vec4(clip.xy, clip.z - 0.02, clip.z);
}
