import { setTimeout as sleep } from 'node:timers/promises';
import { name, version } from '../../package.json';
import type { OpenDataSettings } from './settings';

/** In a row, without getting any further. */
const MAX_TRIES = 5;

/** A failure that trying again will not mend. */
export class Refusal extends Error {}

/** One try at a request. */
export interface Exchange {
  /** Rejects on a status other than 200, 206 and 416. */
  get(headers: Record<string, string>): Promise<Response>;
  body(response: Response): AsyncIterable<Uint8Array>;
  /** Says that this try got further than any before, so that it does not count. */
  advanced(): void;
}

function reasonOf(error: Error): string {
  // fetch hides why a connection failed behind "fetch failed" or "terminated".
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
  return message || code || error.message;
}

/** Repeats an exchange through lost connections, silences and a busy server. */
export async function persistently<T>(
  url: string,
  { retryMs, stallMs }: OpenDataSettings,
  attempt: (exchange: Exchange) => Promise<T>,
): Promise<T> {
  let failures = 0;
  for (;;) {
    const abort = new AbortController();
    const stall = setTimeout(
      () => abort.abort(new Error('the server stopped answering')),
      stallMs,
    );
    try {
      return await attempt({
        async get(headers) {
          const response = await fetch(url, {
            signal: abort.signal,
            headers: {
              'User-Agent': `${name}/${version} (pack builder)`,
              'Accept-Encoding': 'identity',
              ...headers,
            },
          });
          const { status } = response;
          if ([200, 206, 416].includes(status)) return response;
          const isBusy = status >= 500 || status === 429 || status === 408;
          throw new (isBusy ? Error : Refusal)(`the server answered ${status}`);
        },
        async *body(response) {
          for await (const bytes of response.body as unknown as AsyncIterable<Uint8Array>) {
            stall.refresh();
            yield bytes;
          }
        },
        advanced() {
          failures = 0;
        },
      });
    } catch (cause) {
      const error = cause as NodeJS.ErrnoException;
      // A failed system call is this machine's fault, such as a full disk.
      const isFinal = error instanceof Refusal || error.syscall !== undefined;
      if (isFinal || ++failures >= MAX_TRIES) {
        const advice = isFinal ? '' : '. Run the command again to carry on.';
        throw new Error(`Cannot download ${url}: ${reasonOf(error)}${advice}`, {
          cause,
        });
      }
    } finally {
      clearTimeout(stall);
      abort.abort();
    }
    await sleep(retryMs * 2 ** (failures - 1));
  }
}

/** Where a 206 answer's bytes begin, and the whole file's length. */
export function rangeOf({ headers }: Response): {
  first: number;
  total: number;
} {
  const [, first, total] =
    /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(headers.get('Content-Range') ?? '') ??
    [];
  return { first: Number(first), total: Number(total) };
}

/** What names this version of a file, if anything does. */
export function versionOf({ headers }: Response): string {
  const etag = headers.get('ETag');
  return (
    (etag?.startsWith('W/') ? null : etag) ?? headers.get('Last-Modified') ?? ''
  );
}
