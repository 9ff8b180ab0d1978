// The real terrain under a pixel. Vectors are east, north, up.

uniform highp sampler2DArray surfaces;
uniform vec4 placements[SURFACE_SLOTS];

struct Ground {
  vec2 position;
  float heightM;
  float rangeM;
  vec3 view;
  // The size of a pixel on the ground.
  float pixelM;
  // Points uphill; its length is the tangent of the slope.
  vec2 rise;
  float convexity;
  float ice;
  float water;
};

vec3 srgb(int hex) {
  return pow(vec3(hex >> 16, (hex >> 8) & 255, hex & 255) / 255.0, vec3(2.2));
}

// Unlike smoothstep, it is defined when `from` is the larger.
float ramp(float from, float to, float value) {
  float share = clamp((value - from) / (to - from), 0.0, 1.0);
  return share * share * (3.0 - 2.0 * share);
}

vec4 signedBytes(vec4 texel) {
  return (texel * 255.0 - 128.0) / 127.0;
}

// A cubic B-spline from four bilinear reads. `texel` counts from the first texel's centre.
vec4 splineRead(highp sampler2DArray layers, vec2 texel, float side, float layer) {
  vec2 corner = floor(texel);
  vec2 t = texel - corner;
  vec2 s = 1.0 - t;
  vec2 second = 2.0 / 3.0 - t * t * (1.0 - 0.5 * t);
  vec2 lowShare = s * s * s / 6.0 + second;
  vec2 low = (corner - 0.5 + second / lowShare) / side;
  vec2 high = (corner + 1.5 + t * t * t / (6.0 - 6.0 * lowShare)) / side;
  return mix(
    mix(textureLod(layers, vec3(high, layer), 0.0), textureLod(layers, vec3(low.x, high.y, layer), 0.0), lowShare.x),
    mix(textureLod(layers, vec3(high.x, low.y, layer), 0.0), textureLod(layers, vec3(low, layer), 0.0), lowShare.x),
    lowShare.y
  );
}

vec2 riseOf(vec4 surface) {
  return -surface.xy * inversesqrt(max(1.0 - dot(surface.xy, surface.xy), 0.04));
}

void readSurface(inout Ground ground, int slot) {
  vec3 tile = placements[slot].xyz;
  vec2 node = vec2(ground.position.x - tile.x, tile.y - ground.position.y) / tile.z + TILE_APRON;
#ifdef DRAFT
  vec4 surface = signedBytes(textureLod(surfaces, vec3((node + 0.5) / TILE_NODES, slot), 0.0));
  ground.rise = riseOf(surface);
#else
  vec4 surface = signedBytes(splineRead(surfaces, node, TILE_NODES, float(slot)));
  // Filtering rounds a crest off. Taking the slope from further down its flank sharpens it again.
  float crest = ramp(-0.03, 0.25, surface.z) * ramp(600.0, 2500.0, ground.rangeM);
  vec2 downhill = surface.xy * inversesqrt(0.025 + dot(surface.xy, surface.xy)) * vec2(1.0, -1.0);
  vec2 flank = node + downhill * crest * min(1.3, 0.4 + 50.0 / tile.z);
  ground.rise = riseOf(signedBytes(textureLod(surfaces, vec3((flank + 0.5) / TILE_NODES, slot), 0.0)));
  ground.rise = mix(riseOf(surface), ground.rise, max(crest, ramp(10.0, 4.0, tile.z / ground.pixelM)));
#endif
  ground.convexity = clamp(surface.z * 2.5, -1.5, 1.5);
  ground.ice = max(surface.w, 0.0);
  ground.water = max(-surface.w, 0.0);
}
