import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

type Handler = (request: IncomingMessage, response: ServerResponse) => void;

const PACK_FILE = /^\/(areas\/[\d-]+\.json|chunks\/\w+\.bin)(\?.*)?$/;

/** sirv misreads suffixes and an end of 0, and throws on a backward range. */
function isPlainRange(header: string): boolean {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(header) ?? [];
  return last === '' || Number(last) >= Math.max(1, Number(first));
}

/** Serves a pack folder as a static host would. Request paths are relative to that folder. */
export function packHandler(packDir: string): Handler {
  const serve = sirv(path.resolve(packDir), {
    // Looks at the disk on each request, so that a rebuilt pack is served at once.
    dev: true,
    setHeaders: response => response.setHeader('Accept-Ranges', 'bytes'),
  });
  return (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    } else if (!PACK_FILE.test(request.url ?? '')) {
      response.writeHead(404).end();
    } else {
      // HTTP lets a server answer a range that it does not support with the whole file.
      if (!isPlainRange(request.headers.range ?? '')) {
        delete request.headers.range;
      }
      serve(request, response);
    }
  };
}
