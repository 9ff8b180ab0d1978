import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { M_PER_DEG } from '../../packs/boundsIndex';
import type { ElevationSource } from '../../packs/elevation/grid';
import type { SourcePlace } from '../../packs/features';
import { Lattice } from '../../packs/lattice';
import type { TileMaker } from '../../packs/tileMaker';
import type { LatLon } from '../../src/lib/geodesy/earth';
import { tileAt } from '../../src/lib/geodesy/mercator';

export const ARC_3 = 1 / 1200;

/** A square geographic source around a position. */
export function sourceAround(
  centre: LatLon,
  cells: number,
  stepDeg: number,
  heightAt: (position: LatLon, column: number, row: number) => number,
): ElevationSource {
  const size = cells + 1;
  const westLon = centre.lon - (cells / 2) * stepDeg;
  const northLat = centre.lat + (cells / 2) * stepDeg;
  return {
    file: 'made-up',
    grid: {
      projection: 'geographic',
      columns: size,
      rows: size,
      westLon,
      stepLon: stepDeg,
      northY: -northLat,
      stepY: stepDeg,
    },
    read: async () =>
      new Float32Array(size * size).map((_, i) => {
        const [column, row] = [i % size, Math.floor(i / size)];
        const position = {
          lat: northLat - row * stepDeg,
          lon: westLon + column * stepDeg,
        };
        return heightAt(position, column, row);
      }),
  };
}

export function offset(from: LatLon, eastM: number, northM = 0): LatLon {
  return {
    lat: from.lat + northM / M_PER_DEG,
    lon: from.lon + eastM / M_PER_DEG / Math.cos((from.lat * Math.PI) / 180),
  };
}

export function peak(
  id: string,
  at: LatLon,
  elevationM: number | null,
  more = {},
): SourcePlace {
  return {
    id,
    kind: 'peak',
    name: id,
    altNames: [],
    names: {},
    ...at,
    elevationM,
    countryCode: '',
    sourceRef: '',
    importance: 0,
    wikipedia: null,
    wikidata: null,
    rough: false,
    ...more,
  };
}

/** The node nearest to a position, in the finished tile. */
export async function nodeNear(maker: TileMaker, position: LatLon, z = 11) {
  const tile = tileAt(position, z);
  const { heightsM, cover } = await maker.make(tile);
  const node = Lattice.ofTile(tile).nodeAt(position)!;
  return { heightM: heightsM[node], cover: cover[node] };
}

const folders: string[] = [];
afterAll(() => folders.forEach(dir => rmSync(dir, { recursive: true })));

/** A temporary folder with these files, removed after the tests. */
export function folderWith(files: Record<string, Uint8Array | string> = {}) {
  const dir = mkdtempSync(path.join(tmpdir(), 'packs-'));
  folders.push(dir);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(dir, name)), { recursive: true });
    writeFileSync(path.join(dir, name), content);
  }
  return dir;
}
