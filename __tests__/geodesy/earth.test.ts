import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { osmFeatures } from '../features/readAll';
import { placeOf } from '../../packs/features/osmTags';
import {
  bearingDeg,
  destination,
  directionTo,
  distanceM,
  dropM,
  horizonDeg,
  VIEW_RANGE_M,
  wrap180,
  wrap360,
} from '../../src/lib/geodesy/earth';
import { between } from '../camera/cameras';
import { describeWithShared, sharedPath } from '../support/shared';
import { places } from './places';

const DEGREE_M = 111_194.93;

test('angles wrap into their ranges without changing direction', () => {
  const angles = fc.oneof(
    fc.double({ min: -1e4, max: 1e4, noNaN: true }),
    fc.integer({ min: -6, max: 6 }).map(halfTurns => halfTurns * 180),
  );
  fc.assert(
    fc.property(angles, deg => {
      for (const [wrapped, least] of [
        [wrap360(deg), 0],
        [wrap180(deg), -180],
      ]) {
        expect(wrapped).toBeGreaterThanOrEqual(least);
        expect(wrapped).toBeLessThan(least + 360);
        const turns = (deg - wrapped) / 360;
        expect(turns).toBeCloseTo(Math.round(turns), 9);
      }
    }),
  );
});

test.each([
  ['along the equator', [0, 10], [0, 11], 1, 90],
  ['westward over the 180° meridian', [0, -179.5], [0, 179.5], 1, 270],
  ['southward in Chile', [-33, -70], [-35, -70], 2, 180],
  ['over the pole from 70° N', [70, 20], [70, -160], 40, 0],
  ['a quarter of the way round', [0, 0], [45, 90], 90, 45],
])(
  'distance and bearing %s',
  (_, [lat, lon], [toLat, toLon], arcDeg, headingDeg) => {
    const [from, to] = [
      { lat, lon },
      { lat: toLat, lon: toLon },
    ];
    expect(distanceM(from, to) / DEGREE_M).toBeCloseTo(arcDeg, 4);
    expect(wrap180(bearingDeg(from, to) - headingDeg)).toBeCloseTo(0, 6);
  },
);

test('a destination lies at the distance and bearing that led to it', () => {
  fc.assert(
    fc.property(
      places,
      between(0, 360),
      between(1, VIEW_RANGE_M),
      (from, headingDeg, rangeM) => {
        const to = destination(from, headingDeg, rangeM);
        expect(distanceM(from, to)).toBeCloseTo(rangeM, 3);
        expect(distanceM(to, from)).toBeCloseTo(rangeM, 3);
        expect(wrap180(bearingDeg(from, to) - headingDeg)).toBeCloseTo(0, 4);
        expect(to.lon >= -180 && to.lon < 180).toBe(true);
      },
    ),
    { numRuns: 500 },
  );
});

test('curvature, less refraction, hides 683 m at 100 km', () => {
  expect(dropM(100_000)).toBeCloseTo(682.8, 1);
});

test('apparent elevation agrees with a sphere enlarged for refraction', () => {
  const radiusM = 6_371_000 / 0.87;
  fc.assert(
    fc.property(
      places,
      between(0, 360),
      between(5000, VIEW_RANGE_M),
      between(0, 5000),
      between(0, 5000),
      (from, headingDeg, rangeM, eyeM, eleM) => {
        const arc = rangeM / radiusM;
        const exact = Math.atan2(
          (radiusM + eleM) * Math.cos(arc) - (radiusM + eyeM),
          (radiusM + eleM) * Math.sin(arc),
        );
        const { elevationDeg } = directionTo(
          { ...from, eleM: eyeM },
          { ...destination(from, headingDeg, rangeM), eleM },
        );
        expect(Math.abs(elevationDeg - (exact * 180) / Math.PI)).toBeLessThan(
          0.04,
        );
      },
    ),
  );
});

test('a point straight below the eye has a direction', () => {
  const eye = { lat: 46, lon: 7, eleM: 3000 };
  expect(directionTo(eye, { ...eye, eleM: 2000 }).elevationDeg).toBeCloseTo(
    -90,
  );
});

test('the horizon is the highest that the sea appears', () => {
  const eye = { lat: 70, lon: 179.9, eleM: 2000 };
  const seaDeg = Array.from(
    { length: 320 },
    (_, km) =>
      directionTo(eye, { ...destination(eye, 80, km * 1000), eleM: 0 })
        .elevationDeg,
  );
  expect(horizonDeg(eye.eleM)).toBeCloseTo(Math.max(...seaDeg), 4);
});

describeWithShared('reference sightlines', () => {
  test('have the same distances and bearings', async () => {
    const features = await osmFeatures(
      sharedPath('data/sources/features/summits-europe-washington.osm.pbf'),
      () => true,
    );
    const summits = new Map(features.map(feature => [feature.ref, feature]));
    const viewpoints = JSON.parse(
      readFileSync(sharedPath('reference/sightlines.json'), 'utf8'),
    );
    const sights = viewpoints.flatMap(eye =>
      eye.visible
        .filter(({ ref }) => summits.has(ref))
        .map(sight => ({ eye, ...sight })),
    );
    expect(sights.length).toBeGreaterThan(600);
    for (const sight of sights) {
      const summit = placeOf(summits.get(sight.ref));
      expect(distanceM(sight.eye, summit) / 1000).toBeCloseTo(sight.km, 1);
      expect(
        wrap180(bearingDeg(sight.eye, summit) - sight.bearingDeg),
      ).toBeCloseTo(0, 1);
    }
  });
});
