// What the land around does to a point: its shadows, and how much sky it leaves.

uniform highp sampler2DArray lightMap;
uniform vec2 lightCentre;
// From metres in the ground frame to the finest level's cells.
uniform mat2 lightAxes;

struct Surroundings {
  // Above zero in the sun.
  float clearance;
  // Positive on ridges, negative in hollows.
  float relief;
  // The share of ice within 200 m, and within a kilometre.
  float iceNearby;
  float iceAround;
};

Surroundings surroundingsOf(Ground ground, Detail detail) {
  const vec4 OPEN = vec4(1.0, 0.0, 0.0, 0.0);
#ifdef DRAFT
  return Surroundings(OPEN.x, OPEN.y, OPEN.z, OPEN.w);
#else
  vec2 cell = lightAxes * (ground.position - lightCentre);
  float reach = max(abs(cell.x), abs(cell.y)) / (0.5 * LIGHT_SIDE);
  // Noise moves the border between two levels about, so that it draws no line.
  float level = max(0.0, ceil(log2(reach * (1.15 + 0.08 * detail.medium) + 1e-6) / log2(LIGHT_LEVEL_RATIO)));
  vec2 texel = cell / pow(LIGHT_LEVEL_RATIO, level) + 0.5 * LIGHT_SIDE - 0.5;
  vec4 read = splineRead(lightMap, texel, LIGHT_SIDE, level);
  vec4 found = level < LIGHT_LEVELS ? vec4(signedBytes(read).xy, read.zw) : OPEN;
  return Surroundings(2.0 * found.x, found.y, found.z, found.w);
#endif
}
