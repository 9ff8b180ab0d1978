import type { ChunkFiles } from '../../device/chunkFilesApi';
import { contentIdOf, type ContentId } from '../../lib/downloads/contentId';
import { DownloadFailure } from '../../lib/downloads/failure';
import {
  mergeIntoRequests,
  type RangeRequest,
} from '../../lib/downloads/requestPlan';
import type { ChunkEntry } from '../../lib/pack/manifest';
import type { AreaStore } from '../areaStore';
import type { FilePart, PackHost } from './packHost';

const PARALLEL_REQUESTS = 4;

/** Finished chunks are recorded, and so shown, in batches this far apart. */
const BATCH_MS = 400;

export interface TransferTools {
  host: PackHost;
  files: ChunkFiles;
  store: AreaStore;
}

/** Fetches, checks, writes and records a list of chunks, most urgent first. */
export class ChunkTransfer {
  /** Not yet stored, and not being written. */
  private readonly wanted: Set<ChunkEntry>;
  private readonly requests: RangeRequest[];
  private readonly halt = new AbortController();
  private readonly errors: unknown[] = [];
  private unrecorded: ContentId[] = [];
  private recording: Promise<void> | null = null;

  constructor(
    private readonly tools: TransferTools,
    chunks: ChunkEntry[],
  ) {
    this.wanted = new Set(chunks);
    this.requests = mergeIntoRequests(chunks);
  }

  /** However it ends, every chunk that was written has been recorded by then. */
  async run(signal: AbortSignal): Promise<void> {
    // Ends as its aborted requests do; the queue knows that it was a stop.
    const stop = (): void => this.fail(new DownloadFailure('noConnection'));
    signal.addEventListener('abort', stop);
    if (signal.aborted) {
      stop();
    }
    const batches = setInterval(() => this.recordBatch(), BATCH_MS);
    await Promise.all(
      Array.from({ length: PARALLEL_REQUESTS }, () =>
        this.work().catch(error => this.fail(error)),
      ),
    );
    clearInterval(batches);
    await this.recording;
    await this.recordBatch();
    signal.removeEventListener('abort', stop);
    if (this.errors.length > 0) {
      throw this.errors[0];
    }
  }

  private fail(error: unknown): void {
    this.errors.push(error);
    this.halt.abort();
  }

  private recordBatch(): Promise<void> {
    this.recording ??= this.tools.store
      .markDone(this.unrecorded.splice(0))
      .catch(error => this.fail(error))
      .finally(() => (this.recording = null));
    return this.recording;
  }

  private async work(): Promise<void> {
    const { signal } = this.halt;
    while (!signal.aborted && this.requests.length > 0) {
      const [{ chunks }] = this.requests.splice(0, 1);
      await this.tools.host.persistently(() => this.fetch(chunks), signal);
    }
  }

  /** Asks only for those of the chunks that are still wanted. */
  private async fetch(chunks: ChunkEntry[]): Promise<void> {
    const wanted = chunks.filter(chunk => this.wanted.has(chunk));
    for (const request of mergeIntoRequests(wanted)) {
      const part = await this.tools.host.range(request, this.halt.signal);
      const isWholeFile = part.content.size > request.length;
      const arrived = isWholeFile
        ? [...this.wanted].filter(chunk => chunk.file === request.file)
        : request.chunks;
      const damaged = await this.keep(arrived, part);
      if (damaged.length > 0) {
        // Their own request may have been passed over while they were being written.
        chunks.push(...damaged.filter(chunk => !chunks.includes(chunk)));
        throw new DownloadFailure('damagedOnHost');
      }
    }
  }

  /** Keeps the sound chunks, and gives the others. No write outlives it. */
  private async keep(
    chunks: ChunkEntry[],
    part: FilePart,
  ): Promise<ChunkEntry[]> {
    const claimed = chunks.filter(chunk => this.wanted.delete(chunk));
    const written = await Promise.all(
      claimed.map(chunk =>
        this.write(chunk, part).catch(error => this.fail(error)),
      ),
    );
    const damaged = claimed.filter((_, at) => written[at] === false);
    damaged.forEach(chunk => this.wanted.add(chunk));
    return damaged;
  }

  private async write(chunk: ChunkEntry, part: FilePart): Promise<boolean> {
    const start = chunk.offset - part.offset;
    const end = start + chunk.length;
    const isSound =
      start >= 0 &&
      end <= part.content.size &&
      (await this.tools.files.write(
        chunk.sha256,
        part.content.slice(start, end),
      ));
    if (isSound) {
      this.unrecorded.push(contentIdOf(chunk.sha256));
    }
    return isSound;
  }
}
