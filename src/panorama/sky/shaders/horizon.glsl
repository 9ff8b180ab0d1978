uniform float horizonSine;
uniform float pixelRadians;
in vec3 ray;
out vec4 pixel;

// About the angle over the sea's horizon, in radians.
float overHorizon() {
  return normalize(ray).z - horizonSine;
}

// 0 behind the sea, 1 above it.
float clearOfSea() {
  return clamp(overHorizon() / pixelRadians + 0.5, 0.0, 1.0);
}
