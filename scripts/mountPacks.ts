import type { IncomingMessage, ServerResponse } from 'node:http';
import { packHandler } from '../packs/server';

const MOUNT_PATH = '/packs';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

/** Serves a pack folder under `/packs/`, where development builds look for it. */
export function mountPacks(packDir: string): Middleware {
  const servePacks = packHandler(packDir);
  return (request, response, next) => {
    if (request.url?.startsWith(`${MOUNT_PATH}/`)) {
      request.url = request.url.slice(MOUNT_PATH.length);
      servePacks(request, response);
    } else {
      next();
    }
  };
}
