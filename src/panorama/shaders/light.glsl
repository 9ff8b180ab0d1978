// Sun, sky and haze. Lights are linear.

uniform vec3 sunLight;
uniform vec3 skyLight;
uniform float dusk;
uniform float night;
uniform vec3 nearHaze;
// The sky at the horizon, from the sun's bearing round to the opposite one.
uniform vec3 horizonColours[HORIZON_STOPS];

vec3 horizonToward(vec3 view) {
  float turn = acos(clamp(dot(normalize(view.xy), normalize(sunward.xy)), -1.0, 1.0));
  float stop = min(turn / 3.14159265, 0.999) * float(HORIZON_STOPS - 1);
  return mix(horizonColours[int(stop)], horizonColours[int(stop) + 1], fract(stop));
}

// A sun behind the viewer or overhead flattens the land, so shading (not shadows) takes a lower one, from the side.
vec3 shadingSun(vec3 view, out float behind) {
  vec2 bearing = normalize(sunward.xy);
  behind = ramp(0.0, 0.9, -dot(normalize(view.xy), bearing));
  float swing = -behind * (1.0 - 0.6 * dusk);
  vec2 swung = cos(swing) * bearing + sin(swing) * vec2(-bearing.y, bearing.x);
  float height = mix(clamp(sunward.z, 0.03, 0.574), 0.5, night);
  return vec3(swung * sqrt(1.0 - height * height), height);
}

vec3 litLand(Ground ground, Detail detail, Surroundings around, Cover cover, float sunny) {
  vec3 normal = normalize(vec3(-ground.rise - detail.hummockRise - detail.ribRise, 1.0));
  normal = normalize(normal * (1.0 + dot(cover.roughness, normal)) - cover.roughness);
  float behind;
  vec3 sun = shadingSun(ground.view, behind);
  float facing = dot(normal, sun);
  float direct = sunny * ramp(-0.04, 0.12, facing) * (0.08 + 1.05 * pow(max(facing, 0.0), 1.25));
  // The last light reddens on its way down the mountain.
  vec3 tint = mix(vec3(1.0), mix(vec3(0.7, 0.55, 0.7), vec3(1.05, 1.35, 1.0), ramp(-100.0, 1200.0, ground.heightM - snowLineM)), dusk);

  float open = 0.92 + 0.2 * around.relief + 0.13 * clamp(ground.convexity, -1.0, 1.0) * (1.0 - 0.6 * cover.white) + 0.18 * detail.ribs - 0.25 * detail.hollow;
  vec2 bearing = normalize(sun.xy);
  // The sky is brighter on the sun's side, which models the land in shadow too.
  float sideways = dot(normal.xy, vec2(-bearing.y, bearing.x)) * (0.2 * (1.0 - behind) - 0.55 * dusk * behind);
  float skyFacing = max(0.3, 0.55 - 0.1 * dusk + 0.5 * normal.z + (0.34 + 0.3 * dusk) * dot(normal.xy, bearing) + sideways);
  float sky = open * skyFacing * (1.0 - 0.4 * dusk * min(1.0, 3.0 * direct));
  vec3 bounced = mix(vec3(0.08, 0.075, 0.07), vec3(0.04, 0.03, 0.04), dusk) * (1.0 - normal.z) * (1.0 - 0.9 * night);

  float albedoGain = mix(1.12 - 0.15 * dusk + 0.35 * night, 1.02 + 0.1 * dusk, cover.white);
  // A darker foreground leads the eye to the mountains.
  float framing = mix(1.0, 0.76, ramp(1800.0, 150.0, ground.rangeM) * (1.0 - cover.white));
  return framing * cover.colour * (albedoGain * (sunLight * tint * direct + skyLight * sky) + bounced);
}

vec3 litWater(Ground ground, Detail detail, float sunny) {
  vec3 deep = srgb(0x245A74) * (skyLight * 1.3 + sunLight * sunny * 0.45 * max(sunward.z, 0.0));
  float glancing = pow(1.0 - abs(ground.view.z), 7.0) * (0.62 + 0.05 * detail.medium + 0.05 * detail.grain);
  return mix(deep, mix(nearHaze, horizonToward(ground.view), glancing * glancing), glancing);
}

// Bright snow rolls off rather than clipping.
vec3 softened(vec3 colour) {
  const float KNEE = 0.72;
  return min(colour, KNEE) + (1.0 - KNEE) * (1.0 - exp(-max(colour - KNEE, 0.0) / (1.0 - KNEE)));
}

vec3 throughHaze(vec3 colour, Ground ground) {
  const float SCALE_HEIGHT_M = 2000.0;
  const vec3 EXTINCTION_AT_3000_M = vec3(62e3, 50e3, 39e3);
  vec2 ends = (3000.0 - vec2(eyeM, ground.heightM)) / SCALE_HEIGHT_M;
  float span = ends.x - ends.y;
  float density = abs(span) < 0.01 ? exp(ends.x) : (exp(ends.x) - exp(ends.y)) / span;
  // True lowland haze would hide the mountains that the viewer came to name.
  density /= sqrt(max(1.0, exp(ends.x)));
  float pathM = length(vec2(ground.rangeM, eyeM - ground.heightM));
  vec3 clear = exp(-density * pathM * pathM / (pathM + 6e3) / EXTINCTION_AT_3000_M);
  vec3 horizon = horizonToward(ground.view);
  vec3 haze = mix(nearHaze, horizon, ramp(5e3, 210e3, pathM * density) * mix(1.0, 0.8, ramp(500.0, 3500.0, ground.heightM)));
  return mix(mix(haze, colour, clear), horizon, ramp(270e3, 335e3, ground.rangeM));
}
