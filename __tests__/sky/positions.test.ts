import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import { readMilkyWay, readStars } from '../../scripts/starCatalogue';
import { toVector } from '../../src/lib/camera/projection';
import { horizonDeg, RAD_PER_DEG, wrap180 } from '../../src/lib/geodesy/earth';
import { moonAt, moonLitFraction, sunAt } from '../../src/lib/sky/bodies';
import { MILKY_WAY, packStars, unpackStars } from '../../src/lib/sky/catalogue';
import { refracted } from '../../src/lib/sky/refraction';
import {
  drawnRadiusDeg,
  SKY_DEG_PER_MS,
  skyStateAt,
} from '../../src/lib/sky/skyState';
import { skyPlacer } from '../../src/lib/sky/sphere';
import { between } from '../camera/cameras';
import { places } from '../geodesy/places';
import { describeWithShared, sharedPath } from '../support/shared';

const GORNERGRAT = { lat: 45.9835, lon: 7.7845, eleM: 3100 };
const moments = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) });
const apartDeg = (a, b) => vec3.angle(toVector(a), toVector(b)) / RAD_PER_DEG;
const liftDeg = (elevationDeg, eyeM) =>
  refracted({ bearingDeg: 0, elevationDeg }, eyeM).elevationDeg - elevationDeg;

describeWithShared('against the reference', () => {
  test('sun, moon and packed stars are within 0.1°, and the phase within 0.5 %', async () => {
    const stars = unpackStars(packStars(await readStars()));
    const sirius = stars[0];
    const vega = stars.find(({ at }) => at[0] > 270 && at[1] > 30);
    const cases = JSON.parse(
      readFileSync(sharedPath('reference/sky.json'), 'utf8'),
    );
    expect(cases.length).toBeGreaterThan(4);
    for (const expected of cases) {
      const epochMs = Date.parse(expected.utc);
      const placed = skyPlacer('catalogue', epochMs, expected);
      const found = {
        sun: sunAt(epochMs, expected),
        moon: moonAt(epochMs, expected),
        sirius: placed(sirius.at),
        vega: placed(vega.at),
      };
      for (const [name, { bearingDeg, elevationDeg }] of Object.entries(
        found,
      )) {
        const { azimuthDeg, altitudeDeg } = expected[name];
        expect(Math.abs(wrap180(bearingDeg - azimuthDeg))).toBeLessThan(0.1);
        expect(Math.abs(elevationDeg - altitudeDeg)).toBeLessThan(0.1);
      }
      expect(
        Math.abs(moonLitFraction(epochMs) - expected.moon.litFraction),
      ).toBeLessThan(0.005);
    }
  });
});

test('the grid turns about a pole that stands at the latitude', () => {
  fc.assert(
    fc.property(moments, places, (epochMs, place) => {
      const pole = skyPlacer('ofDate', epochMs, place)([0, 90]);
      expect(
        apartDeg(pole, { bearingDeg: 0, elevationDeg: place.lat }),
      ).toBeLessThan(0.001);
    }),
  );
});

test('the moon is lit as far as its phase says, and on the side of the sun', () => {
  fc.assert(
    fc.property(moments, places, (epochMs, place) => {
      const { moonLighting, litFraction } = skyStateAt(epochMs, {
        ...place,
        eleM: 0,
      });
      const [right, , toward] = moonLighting;
      const turnDeg = wrap180(
        sunAt(epochMs, place).bearingDeg - moonAt(epochMs, place).bearingDeg,
      );
      expect(Math.abs((1 + toward) / 2 - litFraction)).toBeLessThan(0.01);
      expect(Math.sign(right)).toBe(Math.sign(turnDeg));
    }),
  );
});

test('a young moon is lit from below at dusk, from the right in the north and the left in the south', () => {
  const north = skyStateAt(Date.parse('2027-03-12T18:30Z'), GORNERGRAT);
  const south = skyStateAt(Date.parse('2027-03-12T23:30Z'), {
    lat: -32.65,
    lon: -70.01,
    eleM: 0,
  });
  expect(north.moonLighting.map(Math.sign)).toEqual([1, -1, -1]);
  expect(south.moonLighting.map(Math.sign)).toEqual([-1, -1, -1]);
});

test('nothing outruns the rate by which frames are paced', () => {
  fc.assert(
    fc.property(moments, places, (epochMs, place) => {
      for (const at of [sunAt, moonAt]) {
        expect(
          apartDeg(at(epochMs, place), at(epochMs + 60_000, place)),
        ).toBeLessThan(60_000 * SKY_DEG_PER_MS);
      }
    }),
  );
});

describe('refraction', () => {
  test('has the almanac’s values at sea level, and thins with height', () => {
    expect(liftDeg(-34.5 / 60, 0) * 60).toBeCloseTo(34.5, 0);
    expect(liftDeg(45, 0) * 60).toBeCloseTo(1, 1);
    expect(liftDeg(5, 3000) / liftDeg(5, 0)).toBeCloseTo(0.74, 1);
  });

  test('lifts the sun more at the sea’s horizon of a summit than at the shore', () => {
    expect(liftDeg(horizonDeg(3000) - 0.9, 3000)).toBeCloseTo(0.9, 1);
  });

  test('keeps things in their order, and never lowers them', () => {
    fc.assert(
      fc.property(
        fc.oneof(between(-5, 11), between(-90, 89)),
        between(-400, 12_000),
        (deg, eyeM) => {
          expect(liftDeg(deg, eyeM)).toBeGreaterThanOrEqual(0);
          expect(0.05 + liftDeg(deg + 0.05, eyeM)).toBeGreaterThan(
            liftDeg(deg, eyeM),
          );
        },
      ),
    );
  });

  test('flattens the setting sun', () => {
    const { sun } = skyStateAt(Date.parse('2027-03-20T18:09Z'), {
      lat: 0,
      lon: 0,
      eleM: 0,
    });
    expect(Math.abs(sun.elevationDeg)).toBeLessThan(0.5);
    expect(sun.squash).toBeGreaterThan(0.8);
    expect(sun.squash).toBeLessThan(0.9);
  });
});

test('the moon is true to size zoomed in, and large enough to find in a wide view', () => {
  const moon = moonAt(Date.parse('2027-01-22T20:00Z'), GORNERGRAT);
  const camera = {
    headingDeg: 0,
    pitchDeg: 0,
    rollDeg: 0,
    widthPt: 390,
    heightPt: 844,
  };
  expect(moon.radiusDeg).toBeCloseTo(0.28, 2);
  expect(drawnRadiusDeg(moon, { ...camera, fovDeg: 20 })).toBe(moon.radiusDeg);
  expect(drawnRadiusDeg(moon, { ...camera, fovDeg: 60 })).toBeGreaterThan(0.7);
});

test('daylight and moonlight put out stars', () => {
  const [noon, dusk, moonlit, dark] = [
    '2027-01-22T11:00Z',
    '2027-01-22T17:00Z',
    '2027-01-22T23:00Z',
    '2027-01-07T23:00Z',
  ].map(time => skyStateAt(Date.parse(time), GORNERGRAT).limitingMagnitude);
  expect(noon).toBeLessThan(-1.45);
  expect(dusk).toBeGreaterThan(1);
  expect(moonlit).toBeGreaterThan(dusk);
  expect(dark).toBeGreaterThan(moonlit + 1);
});

test('packing keeps a star’s place and light', () => {
  const stars = fc.record({
    at: fc.tuple(between(-180, 180), between(-90, 90)),
    magnitude: between(-1.5, 6),
    colourIndex: between(-0.4, 2),
  });
  fc.assert(
    fc.property(stars, star => {
      const [kept] = unpackStars(packStars([star]));
      expect(Math.abs(wrap180(kept.at[0] - star.at[0]))).toBeLessThan(0.003);
      expect(Math.abs(kept.at[1] - star.at[1])).toBeLessThan(0.003);
      expect(kept.magnitude).toBeCloseTo(star.magnitude, 1);
      expect(kept.colourIndex).toBeCloseTo(star.colourIndex, 1);
    }),
  );
});

test('the Milky Way is brightest in Sagittarius, and fades out inside its picture', async () => {
  const { columns, rows, reachDeg } = MILKY_WAY;
  const map = await readMilkyWay();
  const brightest = map.indexOf(Math.max(...map));
  expect(
    [...map.slice(0, columns), ...map.slice(-columns)].every(
      cell => cell === 0,
    ),
  ).toBe(true);
  expect(
    Math.abs(wrap180(((brightest % columns) / columns) * 360)),
  ).toBeLessThan(30);
  expect(
    Math.abs((brightest / columns / rows - 0.5) * 2 * reachDeg),
  ).toBeLessThan(6);
  const epochMs = Date.parse('2027-07-01T22:00Z');
  expect(
    apartDeg(
      skyPlacer('galactic', epochMs, GORNERGRAT)([0, 0]),
      skyPlacer('catalogue', epochMs, GORNERGRAT)([266.405, -28.936]),
    ),
  ).toBeLessThan(0.01);
});
