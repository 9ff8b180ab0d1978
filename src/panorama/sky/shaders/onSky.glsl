// From east, north, up to the screen's x, y and depth.
uniform mat3 toClip;
uniform float horizonSine;
uniform float pixelRadians;
out vec3 ray;

void placeOnSky(vec3 toward) {
  ray = toward;
  vec3 clip = toClip * toward;
  gl_Position = vec4(clip.xy, clip.z - 0.02, clip.z);
}

