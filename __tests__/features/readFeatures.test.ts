import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { readFeatures } from './readAll';
import { geoJson, geoNamesRow, osmPbf, point } from './sourceFiles';

const root = mkdtempSync(path.join(tmpdir(), 'features-'));
afterAll(() => rmSync(root, { recursive: true }));

function read(files: Record<string, string | Uint8Array>) {
  const dir = mkdtempSync(path.join(root, 'sources-'));
  mkdirSync(path.join(dir, 'features'));
  Object.entries(files).forEach(([name, content]) =>
    writeFileSync(path.join(dir, 'features', name), content),
  );
  return readFeatures(dir);
}

const peak = (name: string, ele: string | number, more = {}) => ({
  natural: 'peak',
  name,
  ele,
  ...more,
});
const matterhorn = point(
  7.6586,
  45.9764,
  peak('Matterhorn', '4478', { 'name:it': 'Cervino', wikidata: 'Q1374' }),
  'node/1',
);
const extract = osmPbf(
  [
    [1, 8, 46.5],
    [2, 8.02, 46.5],
    [3, 8.02, 46.52],
    [4, 8, 46.52],
    [5, 15, 37.75, { natural: 'volcano', name: 'Etna', ele: '3357 m' }],
    [6, 8.1, 46.6, { place: 'town', name: 'Dorf', population: '100,000' }],
    [7, 8.2, 46.6, { natural: 'peak' }],
  ],
  [
    [10, [1, 2, 3]],
    [11, [1, 4, 3]],
    [12, [1, 2, 4, 1], { natural: 'glacier', name: 'Firn' }],
    [13, [1, 2, 4, 1], { natural: 'water', water: 'river', name: 'Bach' }],
    [14, [1, 2, 99, 1], { natural: 'water', name: 'Cut way' }],
  ],
  [
    [20, [10, 11], { type: 'multipolygon', natural: 'water', name: 'See' }],
    [
      21,
      [10, 98],
      { type: 'multipolygon', natural: 'water', name: 'Cut relation' },
    ],
  ],
);

test('an extract gives its named places and its whole outlines', async () => {
  const { places, covers, credits } = await read({
    'a.osm.pbf': extract,
    'README.md': 'notes',
  });
  expect(places).toMatchObject([
    {
      id: 'node/5',
      kind: 'peak',
      name: 'Etna',
      elevationM: 3357,
      countryCode: 'IT',
      rough: false,
    },
    { id: 'node/6', kind: 'town', importance: expect.closeTo(4.8) },
    {
      id: 'relation/20',
      kind: 'lake',
      lat: 46.51,
      lon: 8.01,
      countryCode: 'CH',
    },
  ]);
  expect(covers.map(({ kind, rings }) => [kind, rings[0].length])).toEqual([
    ['ice', 4],
    ['water', 5],
  ]);
  expect(credits[0]).toContain('OpenStreetMap');
});

test('one summit in three sources is one place, where OpenStreetMap has it', async () => {
  const atlas = Array.from({ length: 60 }, (_, i) =>
    point(20 + i, 10, peak(`Far ${i}`, 1000)),
  );
  const { places } = await read({
    'a.geojson.gz': gzipSync(
      geoJson(point(7.73, 45.94, peak('Matterhorn', 4478)), ...atlas),
    ),
    'b.zip': zipSync({
      'readme.txt': Buffer.from('notes'),
      'CH.txt': Buffer.from(
        geoNamesRow(7, 'Mont Cervin', 7.6588, 45.9765, 'MT', {
          alt: 'Horu,QZB,mtrhwrn',
        }),
      ),
    }),
    'c.geojson': geoJson(matterhorn),
  });
  expect(places.filter(place => !place.rough)).toMatchObject([
    {
      sourceRef: 'node/1',
      lon: 7.6586,
      names: { it: 'Cervino' },
      altNames: ['Mont Cervin', 'Horu'],
      importance: 1.25,
    },
  ]);
  expect(places).toHaveLength(61);
});

test('distinct summits stay apart', async () => {
  const { places } = await read({
    'a.geojson': geoJson(
      matterhorn,
      point(7.6587, 45.9764, peak('Matterhorn', 4476), 'n2'),
    ),
    'b.geojson': geoJson(matterhorn),
    'c.txt':
      geoNamesRow(7, 'Matterhorn', 7.69, 45.9764, 'PK', { ele: '3100' }) +
      geoNamesRow(8, 'Schulter', 7.6586, 45.978, 'PK', { ele: '4200' }) +
      geoNamesRow(9, 'Matterhorn', 7.6586, 45.9764, 'PPL'),
  });
  expect(places.map(({ id, rough }) => [id, rough])).toEqual([
    ['node/1', false],
    ['node/2', false],
    ['geonames/7', false],
    ['geonames/8', true],
    ['geonames/9', false],
  ]);
  expect(places[4].elevationM).toBeNull();
});

test("a short list without ids is precise, and a gazetteer's whole minutes are rough", async () => {
  const { places } = await read({
    'a.json': `\ufeff${geoJson(point(7, 46, peak('Near', 2000)), point(86.9, 28, peak('Far', 8849)))}`,
    'b.txt': geoNamesRow(7, 'Old', 8.51667, 46.83333, 'MT').replace(
      '\n',
      '\r\n\r\n',
    ),
  });
  expect(places.map(({ name, rough }) => [name, rough])).toEqual([
    ['Near', false],
    ['Far', false],
    ['Old', true],
  ]);
});

test('the lower tops of one mountain keep their whole names', async () => {
  const { places } = await read({
    'a.geojson': geoJson(
      point(7.5, 45.9, peak('Tsan - Nord', 3351)),
      point(7.5, 45.895, peak('Tsan / Sud', 3320)),
      point(7.5, 45.89, peak('Redessau - Rotspitz', 3237)),
    ),
  });
  expect(places.map(place => place.name)).toEqual([
    'Tsan - Nord',
    'Tsan, Sud',
    'Redessau - Rotspitz',
  ]);
});

test('feet without a unit are converted only where nothing else makes sense', async () => {
  const hills = Array.from({ length: 6 }, (_, i) =>
    point(-122.1 + i / 100, 46.3, peak(`Hill ${i}`, 1500)),
  );
  const { places } = await read({
    'a.geojson': geoJson(
      point(-122.1, 46.31, peak('Feet', 5720)),
      point(-122.1, 46.32, peak('Volcano', 4392, { wikidata: 'Q1' })),
      point(-110, 40, peak('Too high', 13528)),
      point(-105.7, 28, peak('Typo', 16440)),
      ...hills,
    ),
  });
  expect(places.slice(0, 4).map(place => place.elevationM)).toEqual([
    1743,
    4392,
    4123,
    null,
  ]);
});

test.each([
  ['cut.osm.pbf', extract.subarray(0, -9), 'cut short'],
  ['empty.osm.pbf', '', 'cut short'],
  ['page.osm.pbf', '<html>Not found</html>', 'not an OSM PBF'],
  [
    'flipped.osm.pbf',
    extract.map((byte, i) => (i === 60 ? ~byte : byte)),
    'damaged',
  ],
  ['cut.geojson', geoJson(matterhorn).slice(0, -2), 'cut short'],
  [
    'cut.geojson.gz',
    gzipSync(geoJson(matterhorn)).subarray(0, -20),
    'unexpected end',
  ],
  ['other.json', '{"elements": []}', 'not a GeoJSON FeatureCollection'],
  [
    'swiss.geojson',
    geoJson(point(2617049, 1091680, peak('A', 1))),
    'feature 1: 2617049, 1091680 is not a longitude',
  ],
  [
    'latin1.txt',
    Buffer.from(geoNamesRow(1, 'Mönch', 8, 46, 'MT'), 'latin1'),
    'utf-8',
  ],
  [
    'columns.txt',
    `${geoNamesRow(1, 'A', 8, 46, 'MT')}2\tB\n`,
    'line 2: a GeoNames row has 19',
  ],
  [
    'north.txt',
    geoNamesRow(1, 'A', 8, 146, 'MT'),
    'line 1: "146" is not a latitude',
  ],
  [
    'bad.zip',
    'no archive, but long enough to be searched for one',
    'Bad archive',
  ],
  ['empty.txt', '', 'it is empty'],
  ['peaks.shp', 'x', 'expected .osm.pbf'],
])('%s is refused by name', async (name, content, reason) => {
  const error = await read({ [name]: content }).catch(failure => failure);
  expect(error.message).toContain(name);
  expect(error.message).toContain(reason);
});
