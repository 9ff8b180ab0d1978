import { toByteArray } from 'base64-js';
import type { ChunkKey } from '../../lib/pack/chunkKey';
import type { ChunkReader } from '../../lib/terrain/landscape';
import type { FromWorker } from './protocol';

interface Delivery {
  bytes: Promise<Uint8Array | null>;
  slices: string[];
  finish(bytes: Uint8Array | null): void;
}

/** Asks the app for chunks, and puts their slices together again. */
export class ChunkInbox implements ChunkReader {
  private readonly deliveries = new Map<ChunkKey, Delivery>();
  private unsent: ChunkKey[] = [];

  constructor(private readonly post: (message: FromWorker) => void) {}

  read(key: ChunkKey): Promise<Uint8Array | null> {
    const underWay = this.deliveries.get(key);
    if (underWay) {
      return underWay.bytes;
    }
    let finish!: Delivery['finish'];
    const bytes = new Promise<Uint8Array | null>(resolve => (finish = resolve));
    this.deliveries.set(key, { bytes, slices: [], finish });
    if (this.unsent.push(key) === 1) {
      queueMicrotask(() => {
        this.post({ type: 'needChunks', keys: this.unsent });
        this.unsent = [];
      });
    }
    return bytes;
  }

  reportDamaged(key: ChunkKey): void {
    this.post({ type: 'chunkDamaged', key });
  }

  accept(key: ChunkKey, base64: string, last: boolean): void {
    const slices = this.deliveries.get(key)?.slices;
    slices?.push(base64);
    if (slices && last) {
      this.close(key, toByteArray(slices.join('')));
    }
  }

  close(key: ChunkKey, bytes: Uint8Array | null): void {
    this.deliveries.get(key)?.finish(bytes);
    this.deliveries.delete(key);
  }
}
