import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TileId } from '../../src/lib/geodesy/mercator';

/** It opens as a PNG file does, which is all that the app's side looks at. */
export const tileFile = ({ z, x, y }: TileId) =>
  Buffer.from(`\x89PNG\r\n\x1a\n ${z}/${x}/${y}`, 'latin1');

export interface TileRequest {
  tile: TileId;
  /** Counts from 1. */
  number: number;
  userAgent?: string;
  response: ServerResponse;
  send(status?: number, body?: Buffer | string): void;
}

/** A real HTTP server on this machine. Replace `answer` to make it misbehave. */
export async function startTileServer() {
  let open = 0;
  const server = createServer((request, response) => {
    const [z, x, y] = request.url!.match(/\d+/g)!.map(Number);
    const tile = { z, x, y };
    host.mostAtOnce = Math.max(host.mostAtOnce, ++open);
    const asked: TileRequest = {
      tile,
      number: host.log.length + 1,
      userAgent: request.headers['user-agent'],
      response,
      send(status = 200, body = tileFile(tile)) {
        open--;
        response.writeHead(status, { 'Content-Type': 'image/png' }).end(body);
      },
    };
    host.log.push(asked);
    // The first answers are slow enough for requests to pile up.
    setTimeout(() => host.answer(asked), asked.number <= 2 ? 50 : 0);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const host = {
    urlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    log: [] as TileRequest[],
    mostAtOnce: 0,
    answer: (request: TileRequest): unknown => request.send(),
    behave() {
      host.answer = request => request.send();
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return host;
}

export const MISBEHAVIOURS: [
  string,
  (request: TileRequest) => unknown,
  string,
][] = [
  ['refuses', r => r.send(403, 'No key'), 'refused'],
  ['sends a picture with an error status', r => r.send(429), 'refused'],
  ['has nothing', r => r.send(404, ''), 'absent'],
  ['sends a web page', r => r.send(200, '<html>Sign in</html>'), 'notAPicture'],
  ['sends empty answers', r => r.send(200, ''), 'notAPicture'],
  [
    'sends huge files',
    r => r.send(200, Buffer.concat([tileFile(r.tile), Buffer.alloc(2 ** 20)])),
    'notAPicture',
  ],
  [
    'breaks off',
    ({ response, tile }) =>
      response
        .writeHead(200, { 'Content-Length': 999 })
        .write(tileFile(tile), () => response.destroy()),
    'unreachable',
  ],
  ['never answers', () => {}, 'unreachable'],
];
