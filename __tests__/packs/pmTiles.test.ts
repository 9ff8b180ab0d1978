import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { openElevation } from '../../packs/elevation/catalogue';
import { withCredits } from '../../packs/elevation/credits';
import { finestZoomOf } from '../../packs/elevation/grid';
import { Mosaic } from '../../packs/elevation/mosaic';
import { Lattice } from '../../packs/lattice';
import {
  tileAt,
  tileCentre,
  type TileId,
} from '../../src/lib/geodesy/mercator';
import { childTiles } from '../../src/lib/pack/coverage';
import { describeWithShared, sharedPath } from '../support/shared';
import { folderWith } from './madeUpSources';
import { pmTiles, terrariumPng } from './standIns';

const TILE = tileAt({ lat: -32.65, lon: -70.01 }, 9);
const CENTRE = tileCentre(TILE);

const archiveOf = (tiles: TileId[], metadata?: object) =>
  pmTiles(
    tiles.map(tile => [
      tile,
      terrariumPng(
        tile,
        32,
        ({ lat, lon }) =>
          4000 + 3000 * (lon - CENTRE.lon) - 2000 * (lat - CENTRE.lat),
      ),
    ]),
    metadata,
  );

const open = (bytes: Uint8Array | string) =>
  openElevation(folderWith({ 'a.pmtiles': bytes }));

it('puts each sample in the middle of its pixel, and passes over tiles that finer ones hide', async () => {
  const sources = await open(archiveOf([TILE, ...childTiles(TILE)]));
  expect(sources).toHaveLength(4);
  const lattice = Lattice.around(CENTRE, 9, 20);
  const { heightsM } = await (await Mosaic.over(sources)).sample(lattice);
  heightsM.forEach((heightM, node) => {
    const { lat, lon } = lattice.positionOf(node);
    expect(
      Math.abs(
        4000 + 3000 * (lon - CENTRE.lon) - 2000 * (lat - CENTRE.lat) - heightM,
      ),
    ).toBeLessThan(2);
  });
});

it('credits what the file says, else what its kind tells, unless credits.txt does', async () => {
  const creditsOf = async (metadata: object, files = {}) =>
    (
      await withCredits(
        await open(archiveOf([TILE], metadata)),
        folderWith(files),
      )
    )[0].credits;
  const stated = { 'credits.txt': 'Me\r\n' };
  expect(
    await creditsOf({ attribution: '<a href="x">© Survey</a>' }, stated),
  ).toEqual(['Me', '© Survey']);
  expect(await creditsOf({})).toEqual([
    expect.stringContaining('Terrarium tiles'),
  ]);
  expect(await creditsOf({}, stated)).toEqual(['Me']);
});

it.each([
  ['not a PMTiles archive', '<html></html>'],
  ['cut short', archiveOf([TILE]).subarray(0, -1)],
  ['"mapbox", not Terrarium', archiveOf([TILE], { encoding: 'mapbox' })],
  ['not WebP or PNG', archiveOf([TILE]).fill(1, 99, 100)],
])('refuses by name a file that is %s', async (reason, bytes) => {
  await expect(open(bytes)).rejects.toThrow(
    new RegExp(`a.pmtiles: .*${reason}`),
  );
});

describeWithShared('an extract of Mapterhorn', () => {
  it('has its fine tile, and the coarser one around it, in agreement', async () => {
    const dir = folderWith();
    copyFileSync(
      sharedPath('data/formats/near-badschandau-z10-11.pmtiles'),
      path.join(dir, 'a.pmtiles'),
    );
    const sources = await openElevation(dir);
    expect(sources.map(({ grid }) => finestZoomOf(grid))).toEqual([11, 12]);
    expect(sources[0].credits![0]).toMatch('© Mapterhorn');
    const [coarse, fine] = await Promise.all(
      sources.map(source => source.read()),
    );
    const at = 200 * 512 + 300;
    const meanM =
      (fine[at] + fine[at + 1] + fine[at + 512] + fine[at + 513]) / 4;
    expect(coarse[100 * 512 + 150]).toBeCloseTo(meanM, 0);
  });
});
