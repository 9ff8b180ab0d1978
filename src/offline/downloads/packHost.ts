import { DownloadFailure, isPassing } from '../../lib/downloads/failure';
import { readManifest } from '../../lib/downloads/readManifest';
import type { RangeRequest } from '../../lib/downloads/requestPlan';
import type { AreaId } from '../../lib/pack/area';
import { manifestPath, type Manifest } from '../../lib/pack/manifest';
import { pause } from '../pause';

export interface Connection {
  isOnline(): boolean;
  onConnectionChange(listener: (online: boolean) => void): () => void;
  fetchFresh(
    url: string,
    headers: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Response>;
}

export interface Patience {
  /** A request's time limit: this, plus its size at the slowest rate. */
  answerMs: number;
  slowestBytesPerMs: number;
  /** One entry for each further try. */
  retryDelaysMs: number[];
}

/** Four requests at this rate need 130 kbit/s, which EDGE gives. */
const PATIENCE: Patience = {
  answerMs: 15_000,
  slowestBytesPerMs: 4,
  retryDelaysMs: [500, 2000],
};

const TYPICAL_MANIFEST_BYTES = 64 * 1024;

/** A host that asks for a longer wait has refused. */
const MAX_RETRY_AFTER_MS = 10_000;

/** Bytes of a host file from `offset` on; all of it if the host ignored the range. */
export interface FilePart {
  offset: number;
  content: Blob;
}

function refusal({ status, headers }: Response): DownloadFailure {
  const retryAfter = headers.get('Retry-After') ?? '0';
  const waitMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return new DownloadFailure(
    // 511 is a sign-in page that says what it is.
    status === 511 ? 'notAPack' : `refused:${status}`,
    waitMs || 0,
  );
}

/** The static file host. Its methods reject with a `DownloadFailure`. */
export class PackHost {
  constructor(
    private readonly url: string,
    private readonly connection: Connection,
    private readonly patience: Patience = PATIENCE,
  ) {}

  async manifest(areaId: AreaId, signal?: AbortSignal): Promise<Manifest> {
    const text = await this.get(
      { path: manifestPath(areaId), bytes: TYPICAL_MANIFEST_BYTES, signal },
      response => {
        if (response.status === 404 || response.status === 410) {
          throw new DownloadFailure('notOnHost');
        }
        if (response.status !== 200) {
          throw refusal(response);
        }
        return response.text();
      },
    );
    return readManifest(text, areaId);
  }

  range(
    { file, offset, length }: RangeRequest,
    signal: AbortSignal,
  ): Promise<FilePart> {
    const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
    return this.get(
      { path: file, headers, bytes: length, signal },
      async response => {
        if (response.status !== 200 && response.status !== 206) {
          throw refusal(response);
        }
        if (response.headers.get('Content-Type')?.includes('text/html')) {
          throw new DownloadFailure('notAPack');
        }
        const content = await response.blob();
        return { offset: response.status === 206 ? offset : 0, content };
      },
    );
  }

  /** Tries again after failures that may pass. */
  async persistently<Result>(
    attempt: () => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    for (const delayMs of this.patience.retryDelaysMs) {
      try {
        return await attempt();
      } catch (error) {
        if (
          !(error instanceof DownloadFailure) ||
          !isPassing(error.reason) ||
          error.retryAfterMs > MAX_RETRY_AFTER_MS ||
          !this.connection.isOnline()
        ) {
          throw error;
        }
        await pause(Math.max(delayMs, error.retryAfterMs), signal);
        if (signal.aborted) {
          throw error;
        }
      }
    }
    return attempt();
  }

  private async get<Result>(
    request: {
      path: string;
      headers?: Record<string, string>;
      bytes: number;
      signal?: AbortSignal;
    },
    read: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { path, headers = {}, bytes, signal } = request;
    const { answerMs, slowestBytesPerMs } = this.patience;
    const exchange = new AbortController();
    const abort = (): void => exchange.abort();
    let timedOut = false;
    const timer = setTimeout(
      () => {
        timedOut = true;
        abort();
      },
      answerMs + bytes / slowestBytesPerMs,
    );
    // Without this, a socket that died with the signal would wait out its time limit.
    const stopWatching = this.connection.onConnectionChange(
      online => online || abort(),
    );
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      const url = `${this.url}/${path}`;
      return await read(
        await this.connection.fetchFresh(url, headers, exchange.signal),
      );
    } catch (error) {
      abort();
      throw error instanceof DownloadFailure
        ? error
        : new DownloadFailure(timedOut ? 'notAnswering' : 'noConnection');
    } finally {
      clearTimeout(timer);
      stopWatching();
      signal?.removeEventListener('abort', abort);
    }
  }
}
