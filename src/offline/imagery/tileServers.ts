import { MAX_TILE_BYTES, pictureType } from '../../lib/imagery/picture';
import type { TileAnswer } from '../../lib/imagery/sourceHealth';
import { REQUESTS_AT_ONCE } from '../../lib/imagery/sources';
import type { Connection } from '../downloads/packHost';

/** Two views' worth, so that an orbit or a new page asks for nothing twice. */
const REMEMBERED_TILES = 256;

export interface TileServerAccess {
  connection: Connection;
  userAgent: string;
  toBase64(content: Blob): Promise<string>;
  timeLimitMs?: number;
}

/** Fetches tiles from any source. */
export class TileServers {
  private underWay = 0;
  private readonly waiting: (() => void)[] = [];
  /** By address, least recently used first. */
  private readonly remembered = new Map<string, string>();

  constructor(private readonly access: TileServerAccess) {}

  /** Never rejects. Once the signal aborts, the answer is `unreachable`. */
  async get(url: string, signal: AbortSignal): Promise<TileAnswer> {
    const known = this.remembered.get(url);
    const answer = known
      ? { base64: known }
      : await this.inTurn(() => this.request(url, signal));
    if ('base64' in answer) {
      this.forget(url);
      this.remembered.set(url, answer.base64);
      if (this.remembered.size > REMEMBERED_TILES) {
        const [oldest] = this.remembered.keys();
        this.forget(oldest);
      }
    }
    return answer;
  }

  forget(url: string): void {
    this.remembered.delete(url);
  }

  private async inTurn(job: () => Promise<TileAnswer>): Promise<TileAnswer> {
    if (++this.underWay > REQUESTS_AT_ONCE) {
      await new Promise<void>(resolve => this.waiting.push(resolve));
    }
    const answer = await job();
    this.underWay--;
    this.waiting.shift()?.();
    return answer;
  }

  private async request(url: string, signal: AbortSignal): Promise<TileAnswer> {
    const { connection, userAgent, timeLimitMs = 15_000 } = this.access;
    if (signal.aborted || !connection.isOnline()) {
      return { miss: 'unreachable' };
    }
    const exchange = new AbortController();
    const abort = (): void => exchange.abort();
    const timer = setTimeout(abort, timeLimitMs);
    signal.addEventListener('abort', abort);
    try {
      const headers = { 'User-Agent': userAgent };
      return await this.read(
        await connection.fetchFresh(url, headers, exchange.signal),
      );
    } catch {
      return { miss: 'unreachable' };
    } finally {
      abort();
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  }

  private async read(response: Response): Promise<TileAnswer> {
    if (response.status !== 200) {
      const isAbsent = response.status === 204 || response.status === 404;
      return { miss: isAbsent ? 'absent' : 'refused' };
    }
    const content = await response.blob();
    const base64 =
      content.size > 0 &&
      content.size <= MAX_TILE_BYTES &&
      (await this.access.toBase64(content));
    return base64 && pictureType(base64) ? { base64 } : { miss: 'notAPicture' };
  }
}
