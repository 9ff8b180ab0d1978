// What grows or lies on the ground. Ice and water are mapped; the rest follows
// from height, slope and latitude, with noise on every threshold.

uniform vec3 sunward;
uniform float eyeM;
uniform float treeLineM;
uniform float snowLineM;
uniform float dryness;
// 1 in the northern hemisphere, -1 in the southern: the shady side faces the pole.
uniform float poleward;

struct Cover {
  vec3 colour;
  // The slope that its texture adds.
  vec3 roughness;
  // Snow and ice.
  float white;
  float water;
};

vec3 meadowColour(Ground ground, Detail detail, float overTreesM) {
  vec3 lush = mix(srgb(0x76944E), srgb(0x718650), ramp(-750.0, 200.0, overTreesM));
  float parched = ramp(100.0, 900.0, overTreesM + 280.0 * detail.medium + 130.0 * detail.fine + 70.0 * ground.convexity - 420.0 * detail.hollow);
  vec3 grass = mix(lush, srgb(0x9A9466), parched);
  vec3 desert = mix(srgb(0xB89E78), srgb(0xA07F60), ramp(-0.6, 0.6, detail.broad + 0.4 * detail.beds));
  float dry = ramp(0.15, 0.85, dryness + 0.2 * dryness * (detail.medium + ground.convexity));
  return mix(grass, desert, dry) * (1.0 + 0.05 * detail.broad + 0.09 * detail.fine + 0.14 * detail.grain);
}

void addForest(inout Cover cover, Ground ground, Detail detail, float overTreesM, float slopeDeg) {
  float belowLine = ramp(110.0, -110.0, overTreesM + 90.0 * detail.medium + 60.0 * detail.fine - 45.0 * detail.ribs);
  float unfarmed = ramp(5.0, 17.0, slopeDeg + 11.0 * detail.broad + 2.0 * detail.medium);
  float density = belowLine * unfarmed * ramp(0.75, 0.3, dryness + 0.15 * detail.broad);
  // Trees at the viewer's feet could not stand up far enough to look like trees.
  density *= ramp(250.0, 700.0, length(vec2(ground.rangeM, eyeM - ground.heightM)));
  vec3 trees = srgb(0x3B5838) * exp(0.22 * detail.medium + 0.25 * detail.fine);
  float amount = ramp(0.2, 0.85, density);
#ifndef DRAFT
  float distinct = resolved(5.0, ground.pixelM);
  if (distinct * density > 0.0) {
    // Single trees, with lit tips over dark gaps. They thin out toward the tree line.
    vec2 tree = meetMound(ground, 10.0, mix(10.0, 26.0, density), mix(0.95, 0.12, density), normalize(sunward.xy));
    amount = mix(amount, tree.x > 0.0 ? 1.0 : ramp(0.5, 0.9, density), distinct);
    trees *= mix(1.0, (0.4 + 1.9 * tree.x) * (1.0 + 0.55 * tree.y), distinct);
  }
#endif
  cover.colour = mix(cover.colour, trees, amount);
  cover.roughness += 0.04 * amount * detail.broken;
}

void addStone(inout Cover cover, Ground ground, Detail detail, Surroundings around, float overTreesM, float slopeDeg) {
  float near = ramp(2500.0, 400.0, ground.rangeM);
  float barrenM = 0.65 * (snowLineM - treeLineM);
  float jitterM = 150.0 * detail.medium + 140.0 * detail.fine + near * 80.0 * detail.grain;
  float exposureM = slopeDeg * mix(3.0, 9.0, near) + 25.0 * ground.convexity - 470.0 * near - 130.0 * detail.hollow;
  float scree = max(
    ramp(-1.0, 1.0, (overTreesM - barrenM + jitterM + exposureM) / mix(170.0, 50.0, near)),
    ramp(0.1, 0.3, around.iceNearby * (1.0 + 0.9 * detail.broad + 0.6 * detail.medium))
  );
  vec3 tint = mix(vec3(1.0), vec3(1.2, 0.98, 0.76), dryness);
  vec3 rubble = mix(srgb(0xA09E98), srgb(0x928C80), ramp(-0.5, 0.5, detail.broad + 0.4 * detail.fine));
  cover.colour = mix(cover.colour, tint * rubble * (1.0 + 0.15 * detail.fine + 0.13 * detail.grain), scree);
  cover.roughness += scree * (0.02 * detail.rolling + mix(0.04, 0.07, near) * detail.broken);

#ifndef DRAFT
  float stony = resolved(2.0, ground.pixelM) * ramp(-100.0, 400.0, overTreesM);
  if (stony > 0.0) {
    // Boulders lie in drifts. Each is lit on top, and dark where it meets the ground.
    vec2 cell = ground.position / 7.0;
    float smallest = 0.62 - 0.2 * scree - 0.3 * detail.medium;
    float boulder = stony * ramp(smallest, smallest + 0.04, noiseAt(cell).w);
    float foot = stony * ramp(smallest, smallest + 0.1, noiseAt(cell + 0.22 * normalize(ground.view.xy)).w);
    cover.colour = mix(cover.colour * (1.0 - 0.55 * foot), tint * rubble * (1.1 + 0.3 * detail.grain), boulder);
  }
#endif

  float bareness = 5.0 * ramp(100.0, 900.0, overTreesM) - 11.0 * ramp(300.0, -300.0, overTreesM);
  float rock = ramp(34.0, 40.0, slopeDeg + bareness + 7.0 * detail.medium + 5.0 * detail.ribs + 2.0 * ground.convexity);
  vec3 stone = mix(srgb(0x66686B), srgb(0x847C6D), ramp(-0.7, 0.7, detail.broad + 0.5 * detail.beds));
  stone *= 1.0 + 0.15 * detail.medium + 0.11 * detail.beds + 0.13 * detail.ribs + 0.1 * detail.ledges;
  cover.colour = mix(cover.colour, tint * stone, rock);
  cover.roughness = mix(cover.roughness, 0.22 * detail.broken, rock);
}

void addSnowAndIce(inout Cover cover, Ground ground, Detail detail, Surroundings around, float slopeDeg) {
  float shadyM = -200.0 * poleward * ground.rise.y;
  float overLineM = ground.heightM - snowLineM + 200.0 * detail.broad + 110.0 * detail.medium;
  float lyingM = overLineM + shadyM - 60.0 * ground.convexity - 110.0 * detail.ribs;
  float holdsDeg = mix(30.0, 52.0, ramp(-180.0, 600.0, lyingM)) + 7.0 * ramp(8.0, 40.0, ground.pixelM) * ramp(300.0, 1000.0, lyingM);
  float ledges = (4.0 * detail.beds + 8.0 * detail.ledges) * ramp(28.0, 42.0, slopeDeg);
  float shedsDeg = min(slopeDeg, 49.0) + 8.0 * detail.ribs + 6.0 * detail.medium + 10.0 * detail.fine + 5.0 * detail.grain + ledges + ground.convexity;
  float snow = ramp(-70.0, -10.0, lyingM - 150.0 * ramp(1500.0, 300.0, ground.rangeM)) * ramp(3.5, -3.0, shedsDeg - holdsDeg);

  float tooSteep = ramp(1.15, 1.7, length(ground.rise) + 0.4 * detail.medium);
  float ice = ramp(0.44, 0.56, ground.ice + (0.2 * detail.medium + 0.1 * detail.fine) * ramp(0.0, 0.2, ground.ice) - 0.6 * tooSteep);
  float firn = ramp(-480.0, -150.0, overLineM);
  float debris = max(0.7 * ramp(-650.0, -1050.0, overLineM), 0.55 * ramp(1.0, 0.6, ground.ice + 0.15 * detail.medium));
  // Moraines run parallel to a glacier's banks.
  float stripes = sin(around.iceAround * 31.0 + 0.5 * detail.medium) * sin(around.iceAround * 11.0 + 1.0);
  debris = max(debris, 0.7 * ramp(0.15, 0.9, stripes + 0.3 * detail.medium) * ramp(16.0, 6.0, slopeDeg));
  vec3 bareIce = mix(srgb(0xB6C8D2), srgb(0xD9E2E6), ramp(-0.8, 0.8, 0.6 * detail.medium + ground.convexity));
  vec3 glacier = mix(bareIce * (1.0 + 0.07 * detail.fine), srgb(0x96938F), debris);

  vec3 fresh = srgb(0xF4F6F9);
  cover.colour = mix(mix(cover.colour, fresh, snow), mix(glacier, fresh, firn), ice);
  cover.white = max(snow, ice);
  float crevassed = 0.04 * ramp(0.3, 0.8, length(ground.rise)) + 0.03 * ice * (1.0 - firn);
  cover.roughness = mix(cover.roughness, 0.012 * detail.rolling + crevassed * detail.broken, cover.white);
}

Cover coverOf(Ground ground, Detail detail, Surroundings around) {
  float slopeDeg = degrees(atan(length(ground.rise + 0.8 * detail.hummockRise)));
  float overTreesM = ground.heightM - treeLineM + 150.0 * detail.broad - 110.0 * poleward * ground.rise.y;
  Cover cover = Cover(meadowColour(ground, detail, overTreesM), 0.035 * detail.rolling, 0.0, 0.0);
  addForest(cover, ground, detail, overTreesM, slopeDeg);
  addStone(cover, ground, detail, around, overTreesM, slopeDeg);
  addSnowAndIce(cover, ground, detail, around, slopeDeg);
  cover.water = ramp(0.46, 0.54, ground.water + 0.06 * detail.medium);
  return cover;
}
