import fc from 'fast-check';
import { countryAt } from '../../packs/features/countries';
import { parseElevationM } from '../../packs/features/elevationTag';
import { PlaceGrid } from '../../packs/features/placeGrid';
import { joinRings, measureArea } from '../../packs/features/rings';
import type { LonLat } from '../../packs/features/types';
import { destination } from '../../src/lib/geodesy/earth';

test.each([
  ['2830 m', 2830],
  ['2352,6', 2352.6],
  ['2039;2040', 2039],
  ['257?', 257],
  ['ca. 1200', 1200],
  ['−10', -10],
  ["4'478", 4478],
  ['4 478 m', 4478],
  ['14,411 ft', 4392.5],
  ["1000'", 304.8],
  ['unknown', null],
  [undefined, null],
])('ele=%s is %s m', (tag, metres) =>
  expect(parseElevationM(tag)).toBe(metres),
);

test.each([
  ['Niesen', 46.645, 7.652, 'CH'],
  ['an enclave', -29.5, 28.2, 'LS'],
  ['east of 180°', 67, -178, 'RU'],
  ['a coast', 67.93, 13.09, 'NO'],
  ['Vinson', -78.53, -85.62, 'AQ'],
  ['the open sea', 30, -40, ''],
])('the country of %s', (_, lat, lon, code) =>
  expect(countryAt({ lat, lon })).toBe(code),
);

test('ways join into their ring in any order and direction, but not with one missing', () => {
  const ways = Array.from({ length: 6 }, (_, i) => [
    2 * i,
    2 * i + 1,
    (2 * i + 2) % 12,
  ]);
  const flips = fc.array(fc.boolean(), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ways, { minLength: 6 }),
      flips,
      (shuffled, flipped) => {
        const members = shuffled.map((way, i) =>
          flipped[i] ? [...way].reverse() : way,
        );
        const [ring] = joinRings(members)!;
        expect(ring).toHaveLength(13);
        ring
          .slice(1)
          .forEach((id, i) =>
            expect([1, 11]).toContain(Math.abs(id - ring[i])),
          );
        expect(joinRings(members.slice(1))).toBeNull();
      },
    ),
  );
});

test("a lake's point is on the water, not on its island", () => {
  const square = (half: number): LonLat[] => [
    [-half, -half],
    [half, -half],
    [half, half],
    [-half, half],
    [-half, -half],
  ];
  const { inside, areaM2 } = measureArea([square(0.008), square(0.01)]);
  const fromMiddle = Math.max(Math.abs(inside.lat), Math.abs(inside.lon));
  expect(fromMiddle).toBeGreaterThanOrEqual(0.008);
  expect(fromMiddle).toBeLessThan(0.01);
  expect(areaM2 / 1e6).toBeCloseTo(4.95, 1);
});

test('the grid finds just what is in range, also across 180°', () => {
  const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(-80, 80),
      fc.constantFrom(-180, 0, 179.99),
      between(0, 360),
      (lat, lon, bearingDeg) => {
        const grid = new PlaceGrid<number>();
        [10_100, 9_900, 50].forEach(rangeM =>
          grid.add(destination({ lat, lon }, bearingDeg, rangeM), rangeM),
        );
        expect(
          grid.within({ lat, lon }, 10_000).map(({ item }) => item),
        ).toEqual([50, 9_900]);
      },
    ),
  );
});
