import type { ChunkSource } from '../context/areasApi';
import type { ChunkKey } from '../lib/pack/chunkKey';
import type { StopListening } from '../lib/signals';
import type { ToPage } from '../panorama/messages';
import type { InputQueue } from './inputQueue';
import type { PageLink } from './pageLink';
import type { Progress } from './progress';

/** A multiple of 4, so that each slice of base64 decodes on its own. */
export const SLICE_CHARS = 128 * 1024;
export const READS_AT_ONCE = 6;
/** What may lie between a new touch and the page: about 20 ms of its time. */
export const IDLE_WINDOW_CHARS = 8 * SLICE_CHARS;
/** While the user steers: well under a frame. */
const STEERING_WINDOW_CHARS = 2 * SLICE_CHARS;
/** Reading pauses while this much waits to be sent. */
const READ_AHEAD_CHARS = 32 * SLICE_CHARS;

/** What is under way to one page. */
interface Transfer {
  wanted: ChunkKey[];
  reading: number;
  slices: ToPage[];
  waitingChars: number;
  unconfirmedChars: number;
}

function newTransfer(): Transfer {
  return {
    wanted: [],
    reading: 0,
    slices: [],
    waitingChars: 0,
    unconfirmedChars: 0,
  };
}

function slicesOf(key: ChunkKey, base64: string): ToPage[] {
  const count = Math.max(1, Math.ceil(base64.length / SLICE_CHARS));
  return Array.from({ length: count }, (_, index) => ({
    type: 'chunk',
    key,
    base64: base64.slice(index * SLICE_CHARS, (index + 1) * SLICE_CHARS),
    last: index === count - 1,
  }));
}

/** Tells the page which chunks the device has, and passes on those it asks for, undecoded. */
export class ChunkFeed {
  private source: ChunkSource | null = null;
  private transfer = newTransfer();

  constructor(
    private readonly link: PageLink,
    private readonly progress: Progress,
    private readonly input: InputQueue,
  ) {
    link.on('ready', () => this.sendCatalogue());
    link.on('lost', () => (this.transfer = newTransfer()));
    link.on('chunkDamaged', ({ key }) => this.source?.reportDamaged(key));
    link.on('needChunks', ({ keys }) => {
      this.transfer.wanted.push(...keys);
      this.pump(this.transfer);
    });
  }

  connect(source: ChunkSource): StopListening {
    this.source = source;
    this.sendCatalogue();
    return source.onChange(() => this.sendCatalogue());
  }

  sendCatalogue(): void {
    if (this.source && this.link.isReady) {
      this.progress.change([
        { type: 'catalogue', catalogue: this.source.catalogue() },
      ]);
    }
  }

  private pump(transfer: Transfer): void {
    if (transfer !== this.transfer || !this.source) {
      return;
    }
    const windowChars = this.input.isSteering
      ? STEERING_WINDOW_CHARS
      : IDLE_WINDOW_CHARS;
    while (
      transfer.unconfirmedChars < windowChars &&
      transfer.slices.length > 0
    ) {
      this.sendSlice(transfer, transfer.slices.shift()!);
    }
    while (
      transfer.reading < READS_AT_ONCE &&
      transfer.waitingChars < READ_AHEAD_CHARS &&
      transfer.wanted.length > 0
    ) {
      this.read(transfer, this.source, transfer.wanted.shift()!);
    }
  }

  private async read(
    transfer: Transfer,
    source: ChunkSource,
    key: ChunkKey,
  ): Promise<void> {
    transfer.reading += 1;
    try {
      const base64 = await source.read(key);
      transfer.slices.push(...slicesOf(key, base64));
      transfer.waitingChars += base64.length;
    } catch {
      transfer.slices.push({ type: 'chunkUnreadable', key });
    }
    transfer.reading -= 1;
    this.pump(transfer);
  }

  private sendSlice(transfer: Transfer, slice: ToPage): void {
    const chars = slice.type === 'chunk' ? slice.base64.length : 0;
    transfer.waitingChars -= chars;
    transfer.unconfirmedChars += chars;
    this.link.sendAndConfirm([slice], () => {
      transfer.unconfirmedChars -= chars;
      this.pump(transfer);
    });
  }
}
