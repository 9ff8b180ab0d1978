import fc from 'fast-check';
import { destination, distanceM, wrap180 } from '../../src/lib/geodesy/earth';
import {
  fromMercator,
  mercatorX,
  mercatorY,
  tileAt,
  tileBounds,
  tileCentre,
  tileIsWithin,
  worldWidthM,
  wrapTileX,
} from '../../src/lib/geodesy/mercator';
import { between } from '../camera/cameras';
import { places } from './places';

// No chunk is at zoom 0, where the far side of the globe is further than the tile's corners.
const zooms = fc.integer({ min: 1, max: 15 });

test.each([
  ['the Matterhorn', 45.9764, 7.6586, 133, 91],
  ['Aconcagua', -32.6532, -70.0109, 78, 152],
  ['the 180° meridian', 0.1, 180, 0, 127],
  ['just short of it', -0.1, 179.999, 255, 128],
  ['the North Pole', 90, 0, 128, 0],
  ['the South Pole', -90, 0, 128, 255],
])('the zoom-8 tile of %s', (_, lat, lon, x, y) => {
  expect(tileAt({ lat, lon }, 8)).toEqual({ z: 8, x, y });
});

test('columns wrap across the 180° meridian', () => {
  expect([-1, 0, 8, 9].map(x => wrapTileX(x, 3))).toEqual([7, 0, 0, 1]);
});

test('a place survives projection', () => {
  fc.assert(
    fc.property(places, place => {
      const back = fromMercator(mercatorX(place.lon), mercatorY(place.lat));
      expect(distanceM(place, back)).toBeLessThan(1e-3);
    }),
  );
});

test('the scale is the same in every direction', () => {
  fc.assert(
    fc.property(places, between(0, 360), (from, headingDeg) => {
      const to = destination(from, headingDeg, 100);
      const across =
        wrap180(360 * (mercatorX(to.lon) - mercatorX(from.lon))) / 360;
      const down = mercatorY(to.lat) - mercatorY(from.lat);
      expect(Math.hypot(across, down) * worldWidthM(from.lat)).toBeCloseTo(
        100,
        1,
      );
    }),
  );
});

test("a place lies in its tile, and so does the tile's centre", () => {
  fc.assert(
    fc.property(places, zooms, ({ lat, lon }, z) => {
      const tile = tileAt({ lat, lon }, z);
      const { minLat, maxLat, minLon, maxLon } = tileBounds(tile);
      const margins = [lat - minLat, maxLat - lat, lon - minLon, maxLon - lon];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
      expect(tileAt(tileCentre(tile), z)).toEqual(tile);
    }),
  );
});

test('no tile in reach is missed', () => {
  fc.assert(
    fc.property(
      places,
      zooms,
      between(0, 360),
      between(1, 320_000),
      (from, z, headingDeg, reachM) => {
        const tile = tileAt(destination(from, headingDeg, reachM), z);
        expect(tileIsWithin(tile, from, reachM)).toBe(true);
      },
    ),
    { numRuns: 5000 },
  );
});

test('a tile well out of reach is left out', () => {
  const from = { lat: 70, lon: 179.9 };
  expect(
    tileIsWithin(tileAt(destination(from, 90, 130_000), 10), from, 100_000),
  ).toBe(false);
});
