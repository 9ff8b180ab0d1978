// Toward the sun: to the right, up, and toward the viewer.
uniform vec3 lighting;
// Which way the moon's north lies on its face.
uniform vec2 north;
uniform float litFraction;
uniform float night;

// Each sea's place on the face, east and north, and its radius.
const int SEAS = 15;
const vec3 SEA[SEAS] = vec3[](
  vec3(-0.23, 0.54, 0.27), // Imbrium
  vec3(0.27, 0.47, 0.18), // Serenitatis
  vec3(0.51, 0.15, 0.2), // Tranquillitatis
  vec3(0.82, 0.29, 0.11), // Crisium
  vec3(0.77, -0.14, 0.14), // Fecunditatis
  vec3(0.56, -0.26, 0.09), // Nectaris
  vec3(-0.27, -0.36, 0.17), // Nubium
  vec3(-0.57, -0.41, 0.1), // Humorum
  vec3(-0.38, -0.15, 0.13), // Cognitum
  vec3(-0.76, 0.12, 0.23), // Procellarum
  vec3(-0.63, 0.45, 0.18),
  vec3(-0.5, 0.08, 0.12), // Insularum
  vec3(0.04, 0.22, 0.1), // Vaporum
  vec3(-0.2, 0.85, 0.07), // Frigoris
  vec3(0.1, 0.83, 0.07)
);
const vec2 TYCHO = vec2(-0.14, -0.69);
const vec2 COPERNICUS = vec2(-0.34, 0.17);

float spot(vec2 place, vec2 centre, float radius) {
  vec2 away = (place - centre) / radius;
  return exp(-dot(away, away));
}

float albedo(vec2 place) {
  float sea = 0.0;
  for (int index = 0; index < SEAS; index++) {
    sea += spot(place, SEA[index].xy, 1.1 * SEA[index].z);
  }
  float rough = mottle(9.0 * place) * smoothstep(8.0, 40.0, radiusPx);
  float craters = spot(place, TYCHO, 0.1) + 2.0 * spot(place, COPERNICUS, 0.045);
  return 0.95 - 0.25 * smoothstep(0.08, 0.75, sea + 0.1 * rough) + 0.014 * rough + 0.07 * craters;
}

void main() {
  vec3 tint = mix(vec3(1.0, 0.99, 0.95), vec3(1.0, 0.78, 0.5), lowness() * night);
  float shine = 0.3 * litFraction * litFraction * night * glow();
  pixel = vec4(tint * vec3(0.8, 0.88, 1.0) * shine + dither() * min(1.0, 200.0 * shine), 0.0);
  float within = withinDisc();
  if (within > 0.0) {
    vec3 normal = vec3(at, sqrt(max(0.0, 1.0 - dot(at, at))));
    float lit = smoothstep(-0.06, 0.08, dot(normal, lighting));
    float brightness = albedo(vec2(dot(at, vec2(north.y, -north.x)), dot(at, north)));
    // By day the sky shines in front of it; by night the earth lights its dark side.
    vec4 byDay = vec4(tint, 1.0) * brightness * brightness * 0.92;
    vec4 byNight = vec4(tint * brightness, 1.0);
    vec4 earthshine = vec4(0.07, 0.075, 0.085, 0.0) * brightness * brightness * night * (1.0 - litFraction);
    pixel = mix(pixel + earthshine * within, mix(byDay, byNight, night), lit * within);
  }
}
