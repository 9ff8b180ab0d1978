// Invented detail, finer than the data. It changes shading only, never shape.

uniform highp sampler2D noiseTexture;
// Never set. Loops that start from it are not unrolled, which saves most of the compile time.
uniform int zero;

struct Detail {
  // Noise in bands of wavelength, each about -1 to 1.
  float broad;
  float medium;
  float fine;
  float grain;
  // Slopes of rolling and of broken relief.
  vec3 rolling;
  vec3 broken;
  // Ribs (positive) and gullies down the fall line, and the slope that they add.
  float ribs;
  vec2 ribRise;
  // Tilted beds of rock.
  float beds;
  float ledges;
  // The slope of the hollows cut into near ground, and how deep in one the point lies.
  vec2 hummockRise;
  float hollow;
};

// The value, its two slopes, and the height of scattered mounds.
vec4 noiseAt(vec2 cell) {
  vec4 texel = textureLod(noiseTexture, cell / NOISE_CELLS, 0.0);
  return vec4(signedBytes(texel).xyz * vec3(1.0, 2.2, 2.2), texel.w);
}

// Detail smaller than a few pixels fades out, or it would sparkle.
float resolved(float sizeM, float pixelM) {
  return ramp(1.0, 2.8, sizeM / pixelM);
}

#ifndef DRAFT
// Noise in three dimensions, so that steep faces get no streaks: two slices of the texture, blended by height.
vec4 solidNoise(vec2 cell, float level) {
  const vec2 SLICE_STEP = vec2(7.31, 12.77);
  float slice = floor(level);
  float t = level - slice;
  vec3 below = noiseAt(cell + mod(slice, 64.0) * SLICE_STEP).xyz;
  vec3 above = noiseAt(cell + mod(slice + 1.0, 64.0) * SLICE_STEP).xyz;
  float blend = t * t * (3.0 - 2.0 * t);
  float evenly = 1.0 + 1.5 * blend * (1.0 - blend);
  return evenly * vec4(mix(below, above, blend), (above.x - below.x) * 6.0 * t * (1.0 - t));
}

void addOctaves(inout Detail detail, Ground ground, float footprintM) {
  const mat2 TURN = mat2(0.737, 0.676, -0.676, 0.737);
  mat2 axes = mat2(1.0);
  float sizeM = 420.0;
  float levelM = ground.heightM + dot(ground.position, vec2(0.11, -0.07));
  for (int octave = zero; octave < 11; octave++) {
    float weight = resolved(sizeM, footprintM);
    if (weight <= 0.0) {
      break;
    }
    float order = float(octave);
    float squash = octave > 3 ? 1.1 : 0.6;
    vec4 noise = solidNoise(axes * ground.position / sizeM + order * 5.3, squash * levelM / sizeM);
    float value = weight * noise.x;
    vec3 slope = weight * vec3(noise.yz * axes, squash * noise.w);
    detail.broad += value * exp2(-0.75 * order);
    detail.medium += value * (octave > 1 ? exp2(-0.4 * (order - 2.0)) : 0.0);
    detail.fine += value * (octave > 3 ? exp2(-0.2 * (order - 4.0)) : 0.0);
    detail.grain += octave > 5 ? value : 0.0;
    detail.rolling += slope * (octave == 0 ? 0.5 : 0.85);
    detail.broken -= octave > 0 ? slope * clamp(noise.x * 12.0, -1.0, 1.0) : vec3(0.0);
    sizeM *= 0.45;
    axes = TURN * axes;
  }
}

// The lighting of what hummocks.ts cuts into the ground.
void addHummocks(inout Detail detail, Ground ground) {
  const mat2 TURN = mat2(0.8, 0.6, -0.6, 0.8);
  float share = ramp(HUMMOCKS_noneAbove, HUMMOCKS_fullBelow, ground.view.z / length(ground.view.xy))
    * ramp(HUMMOCKS_noneBeyondM, HUMMOCKS_fullWithinM, ground.rangeM) * (1.0 - ground.ice - ground.water);
  mat2 axes = mat2(1.0);
  float widthM = HUMMOCKS_widestM;
  for (float octave = float(zero); octave < HUMMOCKS_octaves && share > 0.0; octave++) {
    float weight = share * ramp(HUMMOCKS_tooSmall, HUMMOCKS_largeEnough, widthM / ground.rangeM);
    vec4 noise = noiseAt(axes * ground.position / widthM);
    float depth = sqrt(noise.x * noise.x + 0.005);
    detail.hummockRise -= weight * HUMMOCKS_depth * noise.x / depth * (noise.yz * axes);
    detail.hollow += weight * (depth - 0.3);
    widthM *= HUMMOCKS_ratio;
    axes = TURN * axes;
  }
}

// Mounds stand up from the ground, so the ray is followed back through them. Returns the
// height at which it meets one (0 if none), and how much that side faces the sun.
vec2 meetMound(Ground ground, float spacingM, float tallM, float smallest, vec2 sunBearing) {
  const int STEPS = 9;
  vec2 outward = normalize(ground.view.xy);
  float descent = dot(ground.rise, outward) - ground.view.z / length(ground.view.xy);
  vec2 back = -outward * min(tallM / max(descent, 0.02), 6.0 * spacingM);
  for (int probe = STEPS + zero; probe > 0; probe--) {
    float level = (float(probe) - 0.5) / float(STEPS);
    vec2 cell = (ground.position + back * level) / spacingM;
    float mound = noiseAt(cell).w;
    if (mound > mix(smallest, 1.0, level)) {
      return vec2(level, clamp(9.0 * (mound - noiseAt(cell + 0.08 * sunBearing).w), -1.0, 1.0));
    }
  }
  return vec2(0.0);
}

// Creased noise drawn out along one of a few fixed directions: its height, and its slope.
vec3 streaks(vec2 cell, float direction) {
  float angle = direction * (3.14159265 / 10.0);
  vec2 along = vec2(cos(angle), sin(angle));
  vec2 across = vec2(-along.y, along.x);
  vec4 noise = noiseAt(vec2(dot(cell, across), 0.24 * dot(cell, along)) + direction * 3.7);
  float side = clamp(noise.x * 10.0, -1.0, 1.0);
  return vec3(0.9 - 3.0 * abs(noise.x), -side * (noise.y * across + 0.24 * noise.z * along));
}

void addRibs(inout Detail detail, Ground ground) {
  float steepness = length(ground.rise);
  float strength = ramp(0.15, 0.8, steepness) * (1.0 - 0.7 * ground.ice);
  vec2 position = ground.position + vec2(detail.broad, 0.6 * detail.medium) * 20.0;
  float sizeM = 400.0;
  float share = 1.0;
  for (int octave = zero; octave < 5; octave++) {
    float weight = strength * resolved(0.6 * sizeM, ground.pixelM) * ramp(2.0, 6.0, ground.rangeM / sizeM);
    // Small gullies run down the flanks of the larger ones, so they branch.
    vec2 fallLine = ground.rise + 0.45 * detail.ribRise + 1e-4;
    float direction = atan(fallLine.y, fallLine.x) * (10.0 / 3.14159265) + 10.0;
    float lower = floor(direction);
    if (weight > 0.0) {
      float blend = ramp(0.15, 0.85, direction - lower);
      vec3 rib = mix(streaks(position / sizeM, mod(lower, 10.0)), streaks(position / sizeM, mod(lower + 1.0, 10.0)), blend);
      detail.ribs += rib.x * weight * share;
      detail.ribRise += rib.yz * weight * (0.15 + 0.22 * min(steepness, 1.6)) * (0.3 + 0.7 * share);
    }
    sizeM *= 0.45;
    share *= 0.72;
  }
}

void addBeds(inout Detail detail, Ground ground) {
  float levelM = ground.heightM + dot(ground.position, vec2(0.17, 0.2)) + detail.broad * 32.0;
  float alongM = dot(ground.position, vec2(0.8, -0.6)) + 150.0 * detail.broad;
  detail.beds = noiseAt(vec2(alongM / 650.0, levelM / 44.0)).x * resolved(36.0, ground.pixelM);
  detail.ledges = noiseAt(vec2(alongM / 120.0, levelM / 14.0)).x * resolved(17.0, ground.pixelM);
}
#endif

Detail detailOn(Ground ground) {
  Detail detail = Detail(0.0, 0.0, 0.0, 0.0, vec3(0.0), vec3(0.0), 0.0, vec2(0.0), 0.0, 0.0, vec2(0.0), 0.0);
#ifndef DRAFT
  float facing = abs(dot(normalize(vec3(-ground.rise, 1.0)), ground.view));
  addOctaves(detail, ground, ground.pixelM * pow(max(facing, 0.03), -0.22));
  addRibs(detail, ground);
  addBeds(detail, ground);
  addHummocks(detail, ground);
#endif
  return detail;
}
