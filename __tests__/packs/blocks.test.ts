import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ensurePacks, type PackOptions } from '../../packs/build';
import { Lattice } from '../../packs/lattice';
import { openArea } from '../../packs/packReader';
import {
  readStretches,
  trailChunksOf,
  type Stretch,
} from '../../packs/trails/stretches';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';
import { tileAt, tileBounds } from '../../src/lib/geodesy/mercator';
import { areaIdAt } from '../../src/lib/pack/area';
import { chunkKey } from '../../src/lib/pack/chunkKey';
import { decodeHeightTile } from '../../src/lib/pack/heightCodec';
import { nodeIndex, TILE_CELLS } from '../../src/lib/pack/heightTile';
import type { Place } from '../../src/lib/place';
import { decodeTrails } from '../../src/lib/trails/trailsCodec';
import { osmFeatures } from '../features/readAll';
import { geoJson, geoNamesRow, osmPbf, point } from '../features/sourceFiles';
import { folderWith, offset } from './madeUpSources';
import { contentOf, pmTiles, terrariumPng } from './standIns';

/** Where two blocks meet. */
const BORDER = {
  lat: 46.45,
  lon: tileBounds(tileAt({ lat: 46.45, lon: 8 }, 7)).maxLon,
};
const WEST = offset(BORDER, -150);
const EAST = offset(BORDER, 2000);
const APART = { lat: -32.65, lon: -70.01 };

const summit = (id: number, name: string, at: LatLon, ele: number) =>
  point(at.lon, at.lat, { natural: 'peak', name, ele }, `node/${id}`);

const summits = (apartM: number) =>
  geoJson(
    summit(1, 'West', WEST, 3080),
    summit(2, 'East', EAST, 2850),
    summit(3, 'Apart', APART, apartM),
  );

function sources() {
  const heightAt = (at: LatLon) =>
    3000 - Math.min(distanceM(at, WEST), distanceM(at, APART)) / 10;
  const tiles = [WEST, EAST, APART].map(at => tileAt(at, 11));
  const twin = offset(BORDER, 100);
  return folderWith({
    'elevation/a.pmtiles': pmTiles(
      tiles.map(tile => [tile, terrariumPng(tile, 128, heightAt)]),
    ),
    'features/summits.geojson': summits(3020),
    'names/a.txt':
      geoNamesRow(7, 'West', twin.lon, twin.lat, 'MT', { alt: 'Ouest' }) +
      geoNamesRow(8, 'Tromsø', 18.95, 69.65, 'PPL'),
  });
}

const build = (dir: string, outDir: string, options: PackOptions = {}) =>
  ensurePacks(dir, { outDir, worldTowns: false, ...options });

let dir: string;
let packDir: string;
beforeAll(async () => {
  dir = sources();
  ({ packDir } = await build(dir, folderWith()));
});

it('merges, ranks and lifts summits across a border between blocks', () => {
  const places: Place[] = JSON.parse(
    readFileSync(path.join(packDir, 'places.json'), 'utf8'),
  );
  const named = (name: string) => places.filter(place => place.name === name);
  expect(places).toHaveLength(4);
  expect(named('West')).toMatchObject([{ id: 'node/1', altNames: ['Ouest'] }]);
  expect(named('East')[0].importance).toBeCloseTo(
    Math.log2(2.15) + 2850 / 500,
    1,
  );

  const [west, east] = [WEST, EAST].map(at => {
    const bytes = openArea(packDir, areaIdAt(at)).read(
      chunkKey('elevation', tileAt(at, 10)),
    );
    return decodeHeightTile(bytes!).heightsM;
  });
  expect(west[Lattice.ofTile(tileAt(WEST, 10)).nodeAt(WEST)!]).toBe(3080);
  for (let row = 0; row <= TILE_CELLS; row++) {
    expect(east[nodeIndex(-1, row)]).toBe(west[nodeIndex(TILE_CELLS - 1, row)]);
  }
});

it('gives the same packs from shards that run together, once the last has finished', async () => {
  const outDir = folderWith();
  const shard = (index: number) =>
    build(dir, outDir, { shard: { index, count: 3 } });
  const early = await Promise.all([shard(3), shard(1)]);
  expect(early.map(({ areas }) => areas)).toEqual([[], []]);
  expect(early.map(({ awaitedShards }) => awaitedShards)).toContainEqual([2]);
  expect(await shard(2)).toMatchObject({ blocksBuilt: 1, awaitedShards: [] });
  expect(contentOf(outDir)).toEqual(contentOf(packDir));
});

it('builds again only the block where a file has changed', async () => {
  const before = openArea(packDir, areaIdAt(WEST)).manifest;
  writeFileSync(path.join(dir, 'features/summits.geojson'), summits(3030));
  expect((await build(dir, packDir)).blocksBuilt).toBe(1);
  expect(openArea(packDir, areaIdAt(WEST)).manifest).toEqual(before);
});

const fileOf = (bytes: Uint8Array) =>
  path.join(folderWith({ 'a.pbf': bytes }), 'a.pbf');

it('reads the same outlines however many passes memory forces', async () => {
  const ids = Array.from({ length: 12 }, (_, i) => i + 1);
  const file = fileOf(
    osmPbf(
      ids.map(id => [id, 8 + id / 100, 46 + (id % 2) / 100]),
      ids
        .slice(2)
        .map(id => [id, [id, id - 1, id - 2, id], { natural: 'water' }]),
      [],
    ),
  );
  const atOnce = await osmFeatures(file, () => true);
  expect(atOnce).toHaveLength(10);
  expect(
    await osmFeatures(file, () => true, {
      nodesPerBatch: 7,
      batchesPerPass: 2,
    }),
  ).toEqual(atOnce);
});

it('joins the ways of overlapping extracts, each once, and breaks them at a locked gate', async () => {
  const node = (id: number, tags?: Record<string, string>) =>
    [
      id,
      8 + (id % 10) / 1000,
      46.45 + Math.floor(id / 10) / 1000,
      tags,
    ] as never;
  const trail = { highway: 'path' };
  const extracts: Stretch[][] = [];
  for (const bytes of [
    osmPbf([node(1), node(2)], [[1, [1, 2, 3], trail]], []),
    osmPbf([node(1), node(2), node(3)], [[1, [1, 2, 3], trail]], []),
    osmPbf(
      [
        node(2),
        node(12),
        node(22, { barrier: 'gate', locked: 'yes' }),
        node(32),
      ],
      [[2, [2, 12, 22, 32], trail]],
      [],
    ),
  ]) {
    const stretches: Stretch[] = [];
    await readStretches(fileOf(bytes), stretch => stretches.push(stretch));
    extracts.push(stretches);
  }
  const [chunk] = trailChunksOf(tileAt({ lat: 46.45, lon: 8 }, 8), extracts);
  expect(
    decodeTrails(chunk.bytes).map(({ lengthM }) => Math.round(lengthM / 10)),
  ).toEqual([8, 8, 11]);
});
