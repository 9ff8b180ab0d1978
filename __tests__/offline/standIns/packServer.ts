import { createCipheriv, createHash } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chunkKey } from '../../../src/lib/pack/chunkKey';
import {
  MANIFEST_VERSION,
  manifestPath,
  type ChunkEntry,
} from '../../../src/lib/pack/manifest';

export const WEST = '8-133-91';
export const EAST = '8-134-91';
const CHUNK_BYTES = 1500;

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

const noise = (seed: string, length: number) =>
  createCipheriv(
    'aes-256-ctr',
    Buffer.from(sha256(seed), 'hex'),
    Buffer.alloc(16),
  ).update(Buffer.alloc(length));

/**
 * Two areas of eight files with three chunks each; four files are shared.
 * A later `edition` changes the middle chunk of each file, and so moves the last.
 */
export function makePack({ edition = 1, hashedNames = false } = {}) {
  const files = new Map<string, Buffer>();
  const columns = Array.from({ length: 12 }, (_, column) => {
    const parts = [0, 1, 2].map(row =>
      row === 1
        ? noise(`${column} edition ${edition}`, CHUNK_BYTES + edition)
        : noise(`${column} ${row}`, CHUNK_BYTES),
    );
    const file = `tiles/${column}${hashedNames ? `-${edition}` : ''}.bin`;
    files.set(file, Buffer.concat(parts));
    return parts.map((part, row): ChunkEntry => ({
      key: chunkKey('elevation', { z: 11, x: 1066 + column, y: 729 + row }),
      file,
      offset: Buffer.concat(parts.slice(0, row)).length,
      length: part.length,
      sha256: sha256(part),
    }));
  });
  const chunks = {
    [WEST]: columns.slice(0, 8).flat(),
    [EAST]: columns.slice(4).flat(),
  };
  for (const [areaId, listed] of Object.entries(chunks)) {
    const manifest = {
      version: MANIFEST_VERSION,
      areaId,
      name: `Summit of ${areaId}`,
      credits: ['Made up'],
      chunks: listed,
    };
    files.set(manifestPath(areaId), Buffer.from(JSON.stringify(manifest)));
  }
  return { files, chunks };
}

export interface Exchange {
  path: string;
  isManifest: boolean;
  /** Counts requests for chunks, from 1. */
  number: number;
  /** The chunks that the range covers. */
  asked: ChunkEntry[];
  /** What a sound host would send. */
  status: number;
  body: Buffer;
  response: ServerResponse;
  send(status?: number, body?: Buffer | string, headers?: object): void;
}

/** A real HTTP server on this machine. Replace `answer` to make it misbehave. */
export async function startPackServer() {
  const server = createServer((request, response) => {
    const path = request.url!.slice(1);
    const file = host.pack.files.get(path);
    const range = request.headers.range?.match(/\d+/g)?.map(Number);
    const status = !file ? 404 : range ? 206 : 200;
    const body =
      (range ? file?.subarray(range[0], range[1] + 1) : file) ?? Buffer.of();
    const exchange: Exchange = {
      path,
      isManifest: !range,
      number: host.chunkRequests().length + (range ? 1 : 0),
      asked: [...new Set(Object.values(host.pack.chunks).flat())].filter(
        c =>
          range &&
          c.file === path &&
          c.offset >= range[0] &&
          c.offset <= range[1],
      ),
      status,
      body,
      response,
      send: (code = status, content = body, headers = {}) =>
        response.writeHead(code, { ...headers }).end(content),
    };
    host.log.push(exchange);
    host.answer(exchange);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const host = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    pack: makePack(),
    log: [] as Exchange[],
    answer: (exchange: Exchange): unknown => exchange.send(),
    behave() {
      host.answer = exchange => exchange.send();
    },
    /** Serves manifests and the first `count` requests for chunks, then `misbehaves`. */
    after(count: number, misbehave: (exchange: Exchange) => unknown) {
      host.answer = exchange =>
        exchange.isManifest || exchange.number <= count
          ? exchange.send()
          : misbehave(exchange);
    },
    chunkRequests: () => host.log.filter(exchange => !exchange.isManifest),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return host;
}
