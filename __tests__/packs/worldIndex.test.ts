import path from 'node:path';
import { getAllCountries } from 'countries-and-timezones';
import fc from 'fast-check';
import { copyNameIndex, writeWorldIndex } from '../../packs/nameIndex';
import { notable, Shortlist } from '../../packs/nameIndex/shortlist';
import { buildWorldIndex } from '../../packs/nameIndex/worldIndex';
import { nameIndexProblems } from '../../scripts/releaseSettings';
import { NAME_INDEX_VERSION } from '../../src/lib/names/indexFormat';
import { geoNamesRow } from '../features/sourceFiles';
import { folderWith, peak } from './madeUpSources';

const COUNTRIES = Object.keys(getAllCountries())
  .filter(code => code !== 'CH')
  .slice(0, 110);
const dumpOf = (rows: string[]) =>
  path.join(folderWith({ 'all.txt': rows.join('') }), 'all.txt');

const WORLD = [
  ...COUNTRIES.map((country, i) =>
    geoNamesRow(i, `Hill ${country}`, i + 0.011, 10.011, 'HLL', {
      ele: '50',
      country,
    }),
  ),
  ...Array.from({ length: 2000 }, (_, i) =>
    geoNamesRow(1000 + i, `Horn ${i}`, 7.001 + i / 100, 46.001, 'PK', {
      ele: `${2000 + i}`,
    }),
  ),
  geoNamesRow(5000, 'Unsurveyed', -70.011, -32.651, 'MT', { modelled: 6800 }),
  geoNamesRow(5001, 'City', 8.5, 47.4, 'PPL', { people: 400_000 }),
  ...Array.from({ length: 30 }, (_, i) =>
    geoNamesRow(6000 + i, `Village ${i}`, 7.7, 46, 'PPL', { people: 600 }),
  ),
  geoNamesRow(5003, 'Hamlet', 7.9, 46.5, 'PPL'),
];

it('keeps every country’s summits, the highest and the largest, within its size', async () => {
  const { bytes, places } = await buildWorldIndex(dumpOf(WORLD), () => {}, {
    summits: 1500,
    settlements: 20,
    bytes: 140_000,
  });
  const names = places.map(({ name }) => name);
  expect(bytes.length).toBeLessThanOrEqual(140_000);
  expect(places.length).toBeLessThan(1500);
  expect(names).toEqual(
    expect.arrayContaining([
      ...COUNTRIES.map(code => `Hill ${code}`),
      'Horn 1999',
      'City',
    ]),
  );
  expect(names).not.toContain('Horn 0');
  expect(names).not.toContain('Hamlet');
  expect(places[0]).toMatchObject({ name: 'Unsurveyed', elevationM: null });
});

it('refuses one country’s dump', async () => {
  await expect(
    buildWorldIndex(dumpOf(WORLD.slice(110)), () => {}),
  ).rejects.toThrow('not a dump of the world');
});

it('shortlists a stream as it would the whole', () => {
  const rows = fc.array(
    fc.tuple(fc.constantFrom('CH', 'NL', 'NP'), fc.nat(9)),
    { maxLength: 900, size: 'max' },
  );
  fc.assert(
    fc.property(rows, fc.integer({ min: 1, max: 700 }), (list, limit) => {
      const places = list.map(([countryCode, importance], i) =>
        peak(`${i}`, { lat: 0, lon: 0 }, 0, { countryCode, importance }),
      );
      const shortlist = new Shortlist(limit);
      [...places].reverse().forEach(place => shortlist.add(place));
      expect(shortlist.best().map(({ id }) => id)).toEqual(
        notable(places, limit).map(({ id }) => id),
      );
    }),
    { numRuns: 30 },
  );
});

it('lets only a worldwide index of today’s format be released', () => {
  const dir = folderWith({
    sample: 'x',
    'sample.id': `${NAME_INDEX_VERSION}-abc`,
    old: 'x',
    'old.id': `world-${NAME_INDEX_VERSION - 1}-abc`,
  });
  const [sample, old, shipped] = ['sample', 'old', 'shipped'].map(name =>
    path.join(dir, name),
  );
  for (const file of [sample, old, shipped]) {
    expect(nameIndexProblems(file)).toEqual([
      expect.stringContaining('npm run names'),
    ]);
  }
  writeWorldIndex(shipped, new Uint8Array(9));
  expect(nameIndexProblems(shipped)).toEqual([]);
  copyNameIndex(sample, shipped);
  expect(nameIndexProblems(shipped)).toHaveLength(1);
});
