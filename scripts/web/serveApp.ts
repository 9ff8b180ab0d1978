import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import type { MapData } from '../mapData';
import { mountPacks } from '../mountPacks';
import { NAME_INDEX_ASSET } from '../paths';

/** Serves the browser app, its name index and its packs to this machine alone. Port 0 picks a free one. */
export async function serveApp(
  webDir: string,
  { packDir, nameIndexFile }: MapData,
  port: number,
): Promise<{ server: Server; origin: string }> {
  const serveWeb = sirv(webDir, { dev: true, etag: true });
  const serveNames = sirv(path.dirname(nameIndexFile), {
    dev: true,
    etag: true,
  });
  const servePacks = mountPacks(packDir);

  const server = createServer((request, response) => {
    if (request.url === `/${NAME_INDEX_ASSET}`) {
      request.url = `/${path.basename(nameIndexFile)}`;
      serveNames(request, response);
    } else {
      servePacks(request, response, () => serveWeb(request, response));
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address() as AddressInfo;
  return { server, origin: `http://127.0.0.1:${address.port}` };
}
