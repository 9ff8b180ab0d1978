import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { zxyToTileId } from 'pmtiles';
import { PNG } from 'pngjs';
import { sha256 } from '../../packs/files';
import type { OpenDataSettings } from '../../packs/openData/settings';
import { listFiles } from '../../packs/sources';
import type { LatLon } from '../../src/lib/geodesy/earth';
import { fromMercator, type TileId } from '../../src/lib/geodesy/mercator';
import { varint } from '../features/sourceFiles';
import { folderWith } from './madeUpSources';

/** Returns true if it has answered in the host's place. */
export type Fault = (
  file: string,
  response: ServerResponse,
  body: Buffer,
) => boolean | void;

const closers: (() => void)[] = [];
afterAll(() => closers.forEach(close => close()));

/** A static host on this machine, and settings that send every request to it. */
export async function openDataHost(files: Record<string, Uint8Array | string>) {
  const requests: { file: string; range?: string }[] = [];
  const host = { files, requests, fault: null as Fault | null };
  const server = createServer((request, response) => {
    const file = request.url!.slice(1);
    const { range, 'if-range': ifRange } = request.headers;
    requests.push({ file, range });
    if (!(file in files)) return response.writeHead(404).end();
    let body = Buffer.from(files[file]);
    const etag = `"${sha256(body)}"`;
    const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range ?? '') ?? [];
    response.setHeader('ETag', etag);
    if (first && (ifRange ?? etag) === etag) {
      const total = body.length;
      body = body.subarray(Number(first), last ? Number(last) + 1 : total);
      const span = `${first}-${Number(first) + body.length - 1}`;
      response.statusCode = body.length > 0 ? 206 : 416;
      response.setHeader(
        'Content-Range',
        `bytes ${body.length > 0 ? span : '*'}/${total}`,
      );
    }
    response.setHeader('Content-Length', body.length);
    if (!host.fault?.(file, response, body)) response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  closers.push(() => {
    server.close();
    server.closeAllConnections();
  });
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings: OpenDataSettings = {
    cacheDir: folderWith(),
    mapterhornUrl: `${origin}/planet.pmtiles`,
    copernicusUrl: origin,
    geofabrikUrl: `${origin}/index-v1.json`,
    geoNamesUrl: origin,
    retryMs: 1,
    stallMs: 30_000,
  };
  return Object.assign(host, { origin, settings });
}

export function terrariumPng(
  { z, x, y }: TileId,
  width: number,
  heightAt: (position: LatLon) => number,
) {
  const png = new PNG({ width, height: width });
  for (let i = 0; i < width * width; i++) {
    const position = fromMercator(
      (x + ((i % width) + 0.5) / width) / 2 ** z,
      (y + (Math.floor(i / width) + 0.5) / width) / 2 ** z,
    );
    png.data.writeUInt32BE(
      Math.round(heightAt(position) + 32768) * 65536 + 255,
      4 * i,
    );
  }
  return PNG.sync.write(png, { deflateLevel: 1, filterType: 0 });
}

type Entry = [id: number, runLength: number, length: number, offset: number];

function directory(entries: Entry[]) {
  return Buffer.from(
    [
      entries.length,
      ...entries.map(([id], i) => id - (entries[i - 1]?.[0] ?? 0)),
      ...entries.map(entry => entry[1]),
      ...entries.map(entry => entry[2]),
      ...entries.map(entry => entry[3] + 1),
    ].flatMap(varint),
  );
}

/** A version 3 archive of PNG tiles, with a leaf directory for every two. */
export function pmTiles(tiles: [TileId, Buffer][], metadata: object = {}) {
  const sorted = tiles
    .map(([{ z, x, y }, bytes]) => ({ id: zxyToTileId(z, x, y), bytes }))
    .sort((a, b) => a.id - b.id);
  let dataEnd = 0;
  const entries = sorted.map(({ id, bytes }): Entry => [
    id,
    1,
    bytes.length,
    (dataEnd += bytes.length) - bytes.length,
  ]);
  const leaves: Buffer[] = [];
  const root: Entry[] = [];
  for (let i = 0; i < entries.length; i += 2) {
    const leaf = directory(entries.slice(i, i + 2));
    root.push([entries[i][0], 0, leaf.length, Buffer.concat(leaves).length]);
    leaves.push(leaf);
  }
  const sections = [
    directory(root),
    Buffer.from(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(sorted.map(({ bytes }) => bytes)),
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let end = header.length;
  sections.forEach(({ length }, i) => {
    header.writeUInt32LE(end, 8 + 16 * i);
    header.writeUInt32LE(length, 16 + 16 * i);
    end += length;
  });
  const zooms = tiles.map(([{ z }]) => z);
  header.set([1, 1, 1, 2, Math.min(...zooms), Math.max(...zooms)], 96);
  return Buffer.concat([header, ...sections]);
}

/** An entry of Geofabrik's index, of boxes as west, south, east, north. */
export function extractEntry(id: string, boxes: number[][], parent?: string) {
  return {
    type: 'Feature',
    properties: {
      id,
      parent,
      name: id,
      urls: { pbf: `/${id}-latest.osm.pbf` },
    },
    geometry: {
      type: 'MultiPolygon',
      coordinates: boxes.map(([w, s, e, n]) => [
        [
          [w, s],
          [e, s],
          [e, n],
          [w, n],
          [w, s],
        ],
      ]),
    },
  };
}

/** Each file that is not hidden, with its hash. */
export const contentOf = (dir: string) =>
  listFiles(dir).map(file => [
    file,
    sha256(readFileSync(path.join(dir, file))),
  ]);
