// Invented detail, finer than the data. It changes shading only, never shape.

uniform highp sampler2D noiseTexture;

struct Detail {
  // Noise in bands of wavelength, each about -1 to 1.
  float broad;
  float medium;
  float fine;
  float grain;
  // Slopes of rolling and of broken relief.
  vec2 rolling;
  vec2 broken;
  // Ribs (positive) and gullies down the fall line, and the slope that they add.
  float ribs;
  vec2 ribRise;
  // Tilted beds of rock.
  float beds;
  float ledges;
};

// The value, its two slopes, and the height of scattered mounds.
vec4 noiseAt(vec2 cell) {
  vec4 texel = textureLod(noiseTexture, cell / NOISE_CELLS, 0.0);
  return vec4(signedBytes(texel).xyz * vec3(1.0, 2.2, 2.2), texel.w);
}

// Detail smaller than a few pixels fades out, or it would sparkle.
float resolved(float sizeM, float pixelM) {
  return ramp(1.3, 4.0, sizeM / pixelM);
}

#ifndef DRAFT
void addOctaves(inout Detail detail, Ground ground, float footprintM) {
  const mat2 TURN = mat2(0.737, 0.676, -0.676, 0.737);
  mat2 axes = mat2(1.0);
  float sizeM = 420.0;
  // Shearing by height keeps the pattern from streaking down steep faces.
  vec2 shear = vec2(0.9, 0.0) * ground.heightM;
  for (int octave = 0; octave < 10; octave++) {
    float weight = resolved(sizeM, footprintM);
    if (weight <= 0.0) {
      break;
    }
    float order = float(octave);
    vec4 noise = noiseAt((axes * ground.position + shear) / sizeM + order * 5.3);
    float value = weight * noise.x;
    vec2 slope = weight * (noise.yz * axes + 0.45 * noise.y * ground.rise);
    detail.broad += value * exp2(-0.75 * order);
    detail.medium += value * (octave > 1 ? exp2(-0.4 * (order - 2.0)) : 0.0);
    detail.fine += value * (octave > 3 ? exp2(-0.2 * (order - 4.0)) : 0.0);
    detail.grain += octave > 5 ? value : 0.0;
    detail.rolling += slope * (octave == 0 ? 0.5 : 0.85);
    detail.broken -= octave > 0 ? slope * clamp(noise.x * 9.0, -1.0, 1.0) : vec2(0.0);
    sizeM *= 0.45;
    axes = TURN * axes;
  }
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
  float sizeM = 330.0;
  float share = 1.0;
  for (int octave = 0; octave < 5; octave++) {
    float weight = strength * resolved(0.6 * sizeM, ground.pixelM) * ramp(2.5, 8.0, ground.rangeM / sizeM);
    // Small gullies run down the flanks of the larger ones, so they branch.
    vec2 fallLine = ground.rise + 0.45 * detail.ribRise + 1e-4;
    float direction = atan(fallLine.y, fallLine.x) * (10.0 / 3.14159265) + 10.0;
    float lower = floor(direction);
    if (weight > 0.0) {
      float blend = ramp(0.15, 0.85, direction - lower);
      vec3 rib = mix(streaks(position / sizeM, mod(lower, 10.0)), streaks(position / sizeM, mod(lower + 1.0, 10.0)), blend);
      detail.ribs += rib.x * weight * share;
      detail.ribRise += rib.yz * weight * (0.12 + 0.14 * min(steepness, 1.3)) * (0.5 + 0.5 * share);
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
  Detail detail = Detail(0.0, 0.0, 0.0, 0.0, vec2(0.0), vec2(0.0), 0.0, vec2(0.0), 0.0, 0.0);
#ifndef DRAFT
  float facing = abs(dot(normalize(vec3(-ground.rise, 1.0)), ground.view));
  addOctaves(detail, ground, ground.pixelM * pow(max(facing, 0.03), -0.45));
  addRibs(detail, ground);
  addBeds(detail, ground);
#endif
  return detail;
}
