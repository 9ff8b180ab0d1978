import fc from 'fast-check';
import { jobsFor, planOf, shareOf } from '../../packs/blocks/plan';
import { cellsMeeting } from '../../packs/openData/copernicus';
import { meets, smallestExtracts } from '../../packs/openData/geofabrik';
import {
  areasAround,
  parseBox,
  parsePosition,
  parseShard,
} from '../../packs/options';
import { areaIdAt, areaIdOf, areaTile } from '../../src/lib/pack/area';
import { areaNeedsTile, tilesWhere } from '../../src/lib/pack/coverage';
import { extractEntry } from './standIns';

const anywhere = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('reads places, boxes across 180° and shards', () => {
  expect(parsePosition('-32.65,-70.01')).toEqual({ lat: -32.65, lon: -70.01 });
  expect(parseBox('179.5,-16.9,-179.5,-16.8')).toEqual([
    '8-255-140',
    '8-0-140',
  ]);
  expect(new Set(parseBox('-180,-90,180,90')).size).toBe(256 * 256);
  expect(parseShard('8/8')).toEqual({ index: 8, count: 8 });
});

it.each([
  [parsePosition, '86,7'],
  [parsePosition, 'Zermatt'],
  [parseBox, '6,46,8'],
  [parseBox, '6,47,8,46'],
  [parseBox, '6,,8,46'],
  [parseShard, '0/4'],
  [parseShard, '5/4'],
])('%p refuses %s with an example', (parse, text) => {
  expect(() => parse(text)).toThrow('like');
});

it('plans every tile that an area needs, each block in exactly one shard', () => {
  fc.assert(
    fc.property(
      anywhere,
      fc.integer({ min: 1, max: 40 }),
      (position, count) => {
        const id = areaIdAt(position);
        expect(areasAround(position)).toContain(id);
        const plan = planOf(jobsFor([id]));
        const details = new Map(
          plan.map(job => [areaIdOf(job.block), job.detail]),
        );
        const unplanned = tilesWhere(
          t => t.z <= 10 && areaNeedsTile(areaTile(id), t),
        ).filter(({ z, x, y }) => {
          const detail = details.get(`7-${x >> (z - 7)}-${y >> (z - 7)}`);
          return z === 10 ? detail !== 'near' : !detail;
        });
        expect(unplanned).toEqual([]);
        const shares = Array.from({ length: count }, (_, i) =>
          shareOf(plan, { index: i + 1, count }),
        );
        expect(shares.flat()).toEqual(plan);
      },
    ),
    { numRuns: 15 },
  );
});

it('names Copernicus cells for their south-west corner', () => {
  const names = cellsMeeting({
    minLat: -0.5,
    maxLat: 0.5,
    minLon: 179.5,
    maxLon: 180.5,
  });
  expect(names.map(name => name.slice(22, -7))).toEqual([
    'S01_00_E179',
    'S01_00_W180',
    'N00_00_E179',
    'N00_00_W180',
  ]);
});

it('takes the smallest extracts, without those that only group others', () => {
  const extracts = smallestExtracts({
    features: [
      extractEntry('europe', [[-20, 30, 40, 70]]),
      extractEntry('germany', [[6, 47, 15, 55]], 'europe'),
      extractEntry('bayern', [[9, 47, 14, 50]], 'germany'),
      extractEntry('austria', [[9, 46, 17, 48]], 'europe'),
      extractEntry('switzerland', [[6, 45.5, 10, 47.5]], 'europe'),
      extractEntry('liechtenstein', [[9.5, 47.05, 9.51, 47.06]], 'europe'),
      extractEntry('alps', [[5.5, 45, 16.5, 48.5]], 'europe'),
      extractEntry('antarctica', [[-180, -90, 180, -60]]),
    ],
  });
  const within = (
    minLon: number,
    minLat: number,
    maxLon: number,
    maxLat: number,
  ) =>
    extracts
      .filter(extract => meets(extract, { minLon, minLat, maxLon, maxLat }))
      .map(({ id }) => id);
  expect(within(7, 44, 12, 49)).toEqual([
    'austria',
    'bayern',
    'liechtenstein',
    'switzerland',
  ]);
  expect(within(15, 47, 15.5, 47.5)).toEqual(['austria']);
  expect(within(179, -78, 181, -77)).toEqual(['antarctica']);
});
