import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { ensurePacks, type Packs } from '../../packs/build';
import { Lattice } from '../../packs/lattice';
import { sha256 } from '../../packs/files';
import { openArea } from '../../packs/packReader';
import { packHandler } from '../../packs/server';
import { resolveSources, SAMPLE_SOURCES } from '../../packs/sources';
import { tileAt } from '../../src/lib/geodesy/mercator';
import { areaIdAt } from '../../src/lib/pack/area';
import { chunkKey, NAMES_ZOOM } from '../../src/lib/pack/chunkKey';
import { decodeHeightTile } from '../../src/lib/pack/heightCodec';
import { manifestPath } from '../../src/lib/pack/manifest';
import { decodePlaces } from '../../src/lib/pack/placesCodec';
import { folderWith } from './madeUpSources';
import { contentOf } from './standIns';

const FLAG_POLE = { lat: 36.19813, lon: -84.23076 };
const AREA = areaIdAt(FLAG_POLE);

/** Resolves to the packs, and whether any building was done. */
async function ensure(sourcesDir: string, outDir: string) {
  let built = false;
  const packs = await ensurePacks(sourcesDir, {
    outDir,
    worldTowns: false,
    onProgress: ({ step }) => (built ||= step === 'Making tiles'),
  });
  return { ...packs, built };
}

function copyOfSample() {
  const dir = folderWith();
  cpSync(SAMPLE_SOURCES, dir, { recursive: true });
  return dir;
}

let sample: Packs;
beforeAll(async () => {
  sample = await ensure(SAMPLE_SOURCES, folderWith());
});

describe('the embedded sample', () => {
  it('names its three summits, each at its height at every zoom', () => {
    const area = openArea(sample.packDir, AREA);
    expect(area.manifest.name).toBe('The Flag Pole');
    expect(area.manifest.credits[0]).toMatch('USGS');
    const places = decodePlaces(
      area.read(chunkKey('names', tileAt(FLAG_POLE, NAMES_ZOOM)))!,
    );
    expect(places.map(place => place.elevationM)).toEqual([1075, 953, 537]);
    expect(JSON.parse(readFileSync(sample.placesFile, 'utf8'))).toHaveLength(3);
    for (const z of [7, 8, 9, 10, 11]) {
      const tile = tileAt(FLAG_POLE, z);
      const { heightsM } = decodeHeightTile(
        area.read(chunkKey('elevation', tile))!,
      );
      expect(heightsM[Lattice.ofTile(tile).nodeAt(FLAG_POLE)!]).toBe(1075);
    }
    expect(area.read(chunkKey('elevation', tileAt(FLAG_POLE, 12)))).toBeNull();
  });

  it('lists coarse chunks first, and stores a chunk once for all areas', () => {
    const lists = sample.areas.map(
      id => openArea(sample.packDir, id).manifest.chunks,
    );
    expect(lists.length).toBeGreaterThan(1);
    const zooms = lists[0].map(({ key }) => Number(key.split('/')[1]));
    expect(zooms).toEqual([...zooms].sort((a, b) => a - b));
    const entries = lists.flat();
    expect(new Set(entries.map(({ file, offset }) => file + offset)).size).toBe(
      new Set(entries.map(({ key }) => key)).size,
    );
  });
});

describe('building again', () => {
  it('builds once for two callers, after a builder that died, and to the same bytes', async () => {
    const outDir = folderWith({
      '.lock': String(spawnSync(process.execPath, ['-v']).pid),
    });
    const both = await Promise.all(
      [1, 2].map(() => ensure(SAMPLE_SOURCES, outDir)),
    );
    expect(both.filter(({ built }) => built)).toHaveLength(1);
    expect(contentOf(outDir)).toEqual(contentOf(sample.packDir));
  });

  it('keeps the last good packs through a bad source, and old bundles through a change', async () => {
    const sources = copyOfSample();
    const outDir = folderWith({ 'index.html': 'mine' });
    await ensure(sources, outDir);
    const before = contentOf(outDir);
    const oldArea = openArea(outDir, AREA);

    const bad = path.join(sources, 'features/bad.geojson');
    writeFileSync(bad, '{"type":');
    await expect(ensure(sources, outDir)).rejects.toThrow(bad);
    expect(contentOf(outDir)).toEqual(before);
    expect(readdirSync(outDir).filter(name => name[0] === '.')).toEqual([
      '.build.json',
      '.work',
    ]);
    rmSync(bad);
    expect((await ensure(sources, outDir)).built).toBe(false);

    const summits = path.join(sources, 'features/summits.geojson');
    writeFileSync(
      summits,
      readFileSync(summits, 'utf8').replace('1075', '1099'),
    );
    expect((await ensure(sources, outDir)).built).toBe(true);
    expect(openArea(outDir, AREA).manifest).not.toEqual(oldArea.manifest);
    for (const chunk of oldArea.manifest.chunks)
      expect(sha256(oldArea.read(chunk.key)!)).toBe(chunk.sha256);
    expect(existsSync(path.join(outDir, 'index.html'))).toBe(true);
  });

  it('says what is missing', async () => {
    await expect(ensure(folderWith(), folderWith())).rejects.toThrow(
      'holds no .hgt, GeoTIFF or PMTiles',
    );
    expect(() => resolveSources(path.join(folderWith(), 'typo'))).toThrow(
      'typo does not exist',
    );
    expect(() => openArea(sample.packDir, '8-1-1')).toThrow(
      'do not cover area 8-1-1',
    );
  });
});

describe('the file server', () => {
  let server: Server;
  const get = (file: string, init?: RequestInit) =>
    fetch(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}/${file}`,
      init,
    );
  const lastChunk = () => openArea(sample.packDir, AREA).manifest.chunks.pop()!;

  beforeAll(done => {
    server = createServer(packHandler(sample.packDir)).listen(
      0,
      '127.0.0.1',
      done,
    );
  });
  afterAll(done => {
    server.close(done);
    server.closeAllConnections();
  });

  it('serves a manifest, and a chunk by its range', async () => {
    expect((await (await get(manifestPath(AREA))).json()).areaId).toBe(AREA);
    const { file, offset, length, sha256: hash } = lastChunk();
    const response = await get(file, {
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    });
    expect(response.status).toBe(206);
    expect(sha256(new Uint8Array(await response.arrayBuffer()))).toBe(hash);
  });

  it.each([
    ['bytes=9-', 206],
    ['bytes=99999999-', 416],
    ['bytes=9-3', 200],
    ['bytes=-5', 200],
    ['lines', 200],
  ])('answers Range: %s with %i', async (Range, status) => {
    expect((await get(lastChunk().file, { headers: { Range } })).status).toBe(
      status,
    );
  });

  it('serves nothing but packs', async () => {
    for (const file of [
      'areas/8-1-1.json',
      '.build.json',
      'chunks/..%2F.build.json',
      '',
    ]) {
      expect((await get(file)).status).toBe(404);
    }
    expect((await get(manifestPath(AREA), { method: 'DELETE' })).status).toBe(
      405,
    );
  });
});
