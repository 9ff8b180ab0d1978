import fc from 'fast-check';
import { buildNameIndex } from '../../packs/nameIndex/buildIndex';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';
import { searchNames } from '../../src/lib/names/searchNames';
import { readNameIndex, type NameIndex } from '../../src/offline/nameIndex';
import { placeNamed } from './placeNamed';
import { indexOf, openBytes } from './tinyIndex';

const NEVADA = { lat: 41.8, lon: -115.4 };
const matterhorn = placeNamed('Matterhorn', {
  id: 'node/26863664',
  sourceRef: 'node/26863664',
  lat: 45.976426,
  lon: 7.658602,
  elevationM: 4477.5,
  countryCode: 'CH',
  importance: 16.25,
  altNames: ['Cervino', 'Mont Cervin'],
  names: { ja: 'マッターホルン' },
  wikidata: 'Q1374',
  wikipedia: 'de:Matterhorn',
});
const namesake = placeNamed('Matterhorn', {
  id: 'geonames/5',
  sourceRef: 'geonames/5',
  ...NEVADA,
  importance: 7,
});
const others = [
  placeNamed('Matterhorn Peak', NEVADA),
  ...[
    'Klein Matterhorn',
    'Mönch',
    "Dent d'Hérens",
    'Mt. Everest',
    'Piz Bernina',
    'Mont Blanc - Monte Bianco',
    '100% "Hill"',
  ].map(name => placeNamed(name)),
  placeNamed('Sankt Moritz', { kind: 'village' }),
];

let index: NameIndex;
const search = (query: string, near: LatLon | null = null) =>
  searchNames([index], query, near);

beforeAll(async () => {
  index = await indexOf([...others, namesake, matterhorn]);
});

test('exact matches come first, famous or nearest, then prefixes, then later words', async () => {
  const rest = [others[0], others[1]];
  expect(await search('MATTERHORN')).toEqual([matterhorn, namesake, ...rest]);
  expect(await search('matterhorn', NEVADA)).toEqual([
    namesake,
    matterhorn,
    ...rest,
  ]);
});

test.each([
  ['cerv', 'Matterhorn'],
  ['マッター', 'Matterhorn'],
  ['monch', 'Mönch'],
  ['moench', 'Mönch'],
  ['dent d’herens', "Dent d'Hérens"],
  ['herens', "Dent d'Hérens"],
  ['everest', 'Mt. Everest'],
  ['mount everest', 'Mt. Everest'],
  ['bernina', 'Piz Bernina'],
  ['mont-blanc', 'Mont Blanc - Monte Bianco'],
  ['monte bianco', 'Mont Blanc - Monte Bianco'],
  ['st. moritz', 'Sankt Moritz'],
  ['100% "h', '100% "Hill"'],
])('"%s" finds %s, once', async (query, name) => {
  expect((await search(query)).map(place => place.name)).toEqual([name]);
});

test.each([
  '',
  ' - ',
  "'",
  '%',
  'mat%',
  'mat*',
  'm_tterhorn',
  '"matterhorn"',
  "x' OR 1=1 --",
  '\0',
  '\ud83d',
  'x'.repeat(1e5),
])('odd query %# is text, and finds nothing', async query =>
  expect(await search(query)).toEqual([]),
);

test('a place in two sources is one row', async () => {
  const area = await indexOf([matterhorn, placeNamed('Cervinia')]);
  const found = await searchNames([index, area], 'cervin', null);
  expect(found.map(place => place.name)).toEqual(['Matterhorn', 'Cervinia']);
});

test('anywhere on Earth, the index gives the 50 that comparing every place gives', async () => {
  const word = fc.stringMatching(/^[ab]{1,4}$/);
  const point = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 179 }),
  });
  const places = fc
    .sample(fc.tuple(point, word, fc.array(word, { maxLength: 3 })), 400)
    .map(([at, name, altNames], id) =>
      placeNamed(name, { ...at, altNames, id: `peak/${id}` }),
    );
  const crowded = await indexOf(places);
  await fc.assert(
    fc.asyncProperty(word, point, async (query, near) => {
      const cost = (place: (typeof places)[0]) => {
        const names = [place.name, ...place.altNames];
        const tier = names.includes(query)
          ? 0
          : names.some(name => name.startsWith(query))
            ? 1
            : Infinity;
        return tier * 1e8 + distanceM(near, place);
      };
      const expected = places
        .map(cost)
        .filter(Number.isFinite)
        .sort((a, b) => a - b)
        .slice(0, 50);
      const found = await searchNames([crowded], query, near);
      expect(found).toHaveLength(expected.length);
      // Keys hold positions to 200 m, which near the antipode can swap the last place.
      found.forEach((place, i) =>
        expect(Math.abs(cost(place) - expected[i])).toBeLessThan(20_000),
      );
    }),
  );
});

test('a chief town is found by its time zone, not by search', async () => {
  const zurich = placeNamed('Zürich', { kind: 'town' });
  const zoned = await readNameIndex(
    await openBytes(
      await buildNameIndex(others, new Map([['Europe/Zurich', zurich]])),
    ),
  );
  expect(await zoned.chiefTown('Europe/Zurich')).toEqual(zurich);
  expect(await zoned.chiefTown('UTC')).toBeNull();
  expect(await searchNames([zoned], 'zurich', null)).toEqual([]);
});

test('an index of another format is refused', async () => {
  const database = await openBytes(await buildNameIndex([]));
  await database.query('PRAGMA user_version = 99');
  await expect(readNameIndex(database)).rejects.toThrow('format 99');
});
