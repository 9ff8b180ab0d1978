import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { ensureOpenDataPacks } from '../../packs/openData';
import { areasAround } from '../../packs/options';
import { openArea } from '../../packs/packReader';
import { Lattice } from '../../packs/lattice';
import { chooseViewFrom } from '../../scripts/web/openingView';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';
import { tileAt } from '../../src/lib/geodesy/mercator';
import { areaIdAt } from '../../src/lib/pack/area';
import { chunkKey } from '../../src/lib/pack/chunkKey';
import { decodeHeightTile } from '../../src/lib/pack/heightCodec';
import { geoNamesRow, osmPbf } from '../features/sourceFiles';
import { describeWithShared, sharedPath } from '../support/shared';
import { folderWith } from './madeUpSources';
import { extractEntry, openDataHost, pmTiles, terrariumPng } from './standIns';

const geoNames = (...rows: string[]) =>
  zipSync({ 'allCountries.txt': strToU8(rows.join('')) });

const index = (...features: object[]) => JSON.stringify({ features });

function heightAt(packDir: string, position: LatLon, z: number) {
  const tile = tileAt(position, z);
  const bytes = openArea(packDir, areaIdAt(position)).read(
    chunkKey('elevation', tile),
  );
  return decodeHeightTile(bytes!).heightsM[
    Lattice.ofTile(tile).nodeAt(position)!
  ];
}

describe('an island on the 180° meridian, in the south', () => {
  const TOP = { lat: -16.89, lon: 179.97 };
  const EAST = { lat: -16.89, lon: -179.95 };
  /** On another island, 200 km to the west. */
  const FAR = { lat: -16.89, lon: 178.15 };
  const slopeM = (at: LatLon) => Math.max(100, 1200 - distanceM(at, TOP) / 5);

  let host: Awaited<ReturnType<typeof openDataHost>>;
  let packDir: string;
  const build = (at: LatLon, outDir: string) =>
    ensureOpenDataPacks(areasAround(at), host.settings, { outDir });

  beforeAll(async () => {
    const tiles = [TOP, EAST, FAR].map(at => tileAt(at, 11));
    host = await openDataHost({
      'planet.pmtiles': pmTiles([
        ...tiles.map(tile => [tile, terrariumPng(tile, 512, slopeM)] as never),
        [tileAt({ lat: 46, lon: 7 }, 11), Buffer.from('out of range')],
      ]),
      'index-v1.json': index(
        extractEntry('oceania', [[100, -50, 180, 0]]),
        extractEntry(
          'fiji',
          [
            [177, -19, 180, -16],
            [-180, -19, -178, -16],
          ],
          'oceania',
        ),
        extractEntry('australia', [[113, -40, 154, -10]], 'oceania'),
      ),
      'fiji-latest.osm.pbf': osmPbf(
        [
          [
            1,
            TOP.lon,
            TOP.lat,
            { natural: 'peak', name: 'Uluigalau', ele: '1241' },
          ],
          [2, 179.99, -16.89],
          [3, -179.99, -16.89],
        ],
        [[4, [2, 3], { highway: 'path' }]],
        [],
      ),
      'allCountries.zip': geoNames(
        geoNamesRow(5, 'Waiyevo', -179.96, -16.88, 'PPL'),
      ),
    });
    ({ packDir } = await build(EAST, folderWith()));
  });

  it('fetches only what is in range, and the archive only by ranges', () => {
    const whole = host.requests.filter(({ range }) => !range);
    expect(whole.map(({ file }) => file).sort()).toEqual([
      'allCountries.zip',
      'fiji-latest.osm.pbf',
      'index-v1.json',
    ]);
  });

  it('shows the summit across the meridian, and credits every source', async () => {
    expect(heightAt(packDir, TOP, 12)).toBe(1241);
    const { link, summit } = await chooseViewFrom(EAST, packDir);
    expect({ ...link, summit }).toMatchObject({
      ...EAST,
      heading: 270,
      summit: 'Uluigalau',
    });
    const { name, credits, chunks } = openArea(
      packDir,
      areaIdAt(EAST),
    ).manifest;
    expect(name).toBe('Waiyevo');
    expect(credits.join()).toMatch(
      /Mapterhorn.*DLR.*liability.*OpenStreetMap.*GeoNames/,
    );
    expect(chunks.map(({ key }) => key)).toEqual(
      expect.arrayContaining(
        [TOP, EAST].map(at => chunkKey('features', tileAt(at, 11))),
      ),
    );
  });

  it('needs no request and no work the second time', async () => {
    host.requests.length = 0;
    expect((await build(EAST, packDir)).blocksBuilt).toBe(0);
    expect(host.requests).toEqual([]);
  });

  it('gives the chunks that two builds share the same bytes', async () => {
    const other = await build(FAR, folderWith());
    const [ours, theirs] = [
      openArea(packDir, areaIdAt(EAST)),
      openArea(other.packDir, areaIdAt(FAR)),
    ].map(({ manifest }) => manifest.chunks);
    const shared = ours.filter(({ key }) =>
      theirs.some(chunk => chunk.key === key),
    );
    expect(shared.length).toBeGreaterThan(5);
    expect(theirs).toEqual(expect.arrayContaining(shared));
  });

  it('keeps earlier places when another is added to the folder', async () => {
    const before = openArea(packDir, areaIdAt(EAST)).manifest;
    expect((await build(FAR, packDir)).areas).toContain(areaIdAt(FAR));
    expect(openArea(packDir, areaIdAt(EAST)).manifest).toEqual(before);
  });

  it('says so where there is only sea, or a folder has other packs', async () => {
    await expect(build({ lat: -40, lon: -130 }, folderWith())).rejects.toThrow(
      'no land there',
    );
    await expect(
      ensureOpenDataPacks(areasAround(EAST), host.settings, {
        outDir: packDir,
        elevation: 'copernicus',
      }),
    ).rejects.toThrow('made from other sources');
  });

  it('refuses a host that would send the whole planet', async () => {
    const careless = await openDataHost({ 'planet.pmtiles': 'PMTiles' });
    careless.fault = (_, response) => {
      response.statusCode = 200;
    };
    await expect(
      ensureOpenDataPacks(areasAround(EAST), careless.settings, {
        outDir: folderWith(),
      }),
    ).rejects.toThrow('did not answer with the range');
  });
});

describeWithShared('the services’ own files', () => {
  const sample = (name: string) =>
    readFileSync(sharedPath(`data/formats/${name}`));
  const CELL = 'Copernicus_DSM_COG_10_N64_00_W148_00_DEM';

  it.each([
    [
      'mapterhorn',
      'the Elbe at Bad Schandau',
      { lat: 50.9165, lon: 14.15 },
      12,
      110,
      125,
    ],
    ['copernicus', 'Fairbanks', { lat: 64.82, lon: -147.7 }, 11, 125, 145],
  ] as const)('from %s show %s', async (elevation, _, at, z, lowM, highM) => {
    const host = await openDataHost({
      'planet.pmtiles': sample('near-badschandau-z10-11.pmtiles'),
      'tileList.txt': `${CELL}\r\nCopernicus_DSM_COG_10_N45_00_E007_00_DEM\r\n`,
      [`${CELL}/${CELL}.tif`]: sample('fairbanks_tile_0.tif'),
      'index-v1.json': index(),
      'allCountries.zip': geoNames(geoNamesRow(1, 'Elsewhere', 8, 46, 'MT')),
    });
    const { packDir } = await ensureOpenDataPacks(
      areasAround(at),
      host.settings,
      {
        outDir: folderWith(),
        elevation,
      },
    );
    expect(heightAt(packDir, at, z)).toBeGreaterThan(lowM);
    expect(heightAt(packDir, at, z)).toBeLessThan(highM);
    expect(openArea(packDir, areaIdAt(at)).manifest.credits.join()).toMatch(
      'Copernicus WorldDEM-30',
    );
  });
});
