import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { openElevation } from '../../packs/elevation/catalogue';
import { finestZoomOf, gridBounds } from '../../packs/elevation/grid';
import { Mosaic } from '../../packs/elevation/mosaic';
import { Lattice } from '../../packs/lattice';
import { SAMPLE_SOURCES } from '../../packs/sources';
import { describeWithShared, sharedPath } from '../support/shared';
import { folderWith } from './madeUpSources';

const hgt = Buffer.alloc(2 * 1201 * 1201);
hgt.writeInt16BE(-12, 0);
hgt.writeInt16BE(-32768, 2);
hgt.writeInt16BE(4478, 2 * 1201);
const gzipped = gzipSync(hgt);
const zipped = zipSync(
  { 'L32/s29w072.HGT': hgt, '__MACOSX/L32/._s29w072.HGT': hgt.subarray(0, 9) },
  { level: 0 },
);
const sampleTiff = readFileSync(
  path.join(SAMPLE_SOURCES, 'elevation/cumberland-usgs.tif'),
);

function tiff(tags: object, values = new Float32Array(16).fill(100)) {
  return new Uint8Array(
    writeArrayBuffer(values, {
      width: 4,
      height: 4,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [0.5, 0.5, 0],
      ModelTiepoint: [0, 0, 0, 10, 50, 0],
      ...tags,
    }),
  );
}

async function readAll(files: Record<string, Uint8Array | string>) {
  const sources = await openElevation(folderWith(files));
  return Promise.all(
    sources.map(async ({ grid, read }) => ({
      bounds: gridBounds(grid, 0),
      heightsM: await read(),
    })),
  );
}

it.each([
  ['S29W072.hgt', hgt],
  ['deep/s29w072.HGT.GZ', gzipped],
  ['S29W072.SRTMGL3 (1).hgt', hgt],
  ['Chile.ZIP', zipped],
])('reads %s, among other files', async (name, content) => {
  const [cell, ...others] = await readAll({
    [name]: content,
    'readme.txt': 'hello',
    '._S29W072.hgt': 'x',
  });
  expect(others).toEqual([]);
  expect(cell.bounds).toEqual({
    minLat: -29,
    maxLat: -28,
    minLon: -72,
    maxLon: -71,
  });
  expect([cell.heightsM[0], cell.heightsM[1], cell.heightsM[1201]]).toEqual([
    -12,
    NaN,
    4478,
  ]);
});

it.each([
  ['areas', 1, { minLon: 10.25, maxLat: 49.75 }],
  ['points', 2, { minLon: 10, maxLat: 50 }],
])(
  'places a GeoTIFF whose pixels are %s',
  async (_, GTRasterTypeGeoKey, corner) => {
    const [{ bounds }] = await readAll({
      'a.TIFF': tiff({ GTRasterTypeGeoKey }),
    });
    expect(bounds).toMatchObject(corner);
  },
);

it('reads a GeoTIFF’s voids', async () => {
  const values = new Float32Array(16).fill(100).fill(-9999, 1, 2);
  const [{ heightsM }] = await readAll({
    'a.tif': tiff({ GDAL_NODATA: '-9999' }, values),
  });
  expect([...heightsM.subarray(0, 2)]).toEqual([100, NaN]);
});

it('splits a wide GeoTIFF into blocks that share an edge', async () => {
  const values = new Float32Array(4 * 5001).map((_, i) => i % 5001);
  const [west, east] = await readAll({
    'a.tif': tiff({ width: 5001, ModelPixelScale: [0.001, 0.001, 0] }, values),
  });
  expect(east.bounds.minLon).toBeCloseTo(west.bounds.maxLon, 9);
  expect([west.heightsM[2500], east.heightsM[0], east.heightsM[2500]]).toEqual([
    2500, 2500, 5000,
  ]);
});

it.each([
  ['S29W072.hgt', hgt.subarray(0, 5000), 'cut short'],
  ['S29W072.hgt.gz', gzipped.subarray(0, 500), 'cut short'],
  ['S29W072.hgt.gz', '', 'cut short'],
  ['chile.hgt', hgt, 'south-west corner'],
  ['cut.zip', zipped.subarray(0, 5000), 'invalid zip'],
  ['changed.zip', zipped.slice().fill(7, 5000, 5002), 'checksum'],
  ['other.zip', zipSync({ 'a.txt': hgt.subarray(0, 9) }), 'no .hgt'],
  ['cut.tif', sampleTiff.subarray(0, 5000), 'cut short'],
  ['page.tif', '<html>Not found</html>', ''],
  [
    'utm.tif',
    tiff({ GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 32632 }),
    'EPSG:32632',
  ],
  ['picture.tif', tiff({}, new Float32Array(48)), '3 bands'],
])('names %s and what is wrong with it', async (name, content, reason) => {
  await expect(readAll({ [name]: content })).rejects.toThrow(
    new RegExp(`^Cannot read .*${name}: .*${reason}`),
  );
});

describeWithShared('files from the real providers', () => {
  it.each([
    ['fairbanks_tile_0.tif', 64.8, -147.7, 12, 150, 163],
    ['los_angeles_mosaic_predictor3.tif', 34.0, -118.0, 12, 150, 400],
    ['web-mercator-z12.tif', 45.9835, 7.7845, 12, 3060, 3135],
    ['N45E007.hgt.gz', 45.9835, 7.7845, 11, 3060, 3135],
  ])('%s', async (name, lat, lon, z, lowM, highM) => {
    const dir = folderWith({
      [name]: readFileSync(sharedPath('data/formats', name)),
    });
    const sources = await openElevation(dir);
    expect(finestZoomOf(sources[0].grid)).toBe(z);
    const ground = await (
      await Mosaic.over(sources)
    ).sample(Lattice.around({ lat, lon }, z, 0));
    expect(ground.roughShare[0]).toBe(0);
    expect(ground.heightsM[0]).toBeGreaterThan(lowM);
    expect(ground.heightsM[0]).toBeLessThan(highM);
  });
});
