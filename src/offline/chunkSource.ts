import type { ChunkFiles } from '../device/chunkFilesApi';
import type { ContentId } from '../lib/downloads/contentId';
import type { Catalogue, ChunkKey } from '../lib/pack/chunkKey';
import type { StopListening } from '../lib/signals';
import type { AreaStore } from './areaStore';

export interface WorldRelief {
  catalogue: Catalogue;
  load(): Promise<Record<ChunkKey, string>>;
}

/** The view's `ChunkSource`: the downloaded chunks, over the relief that ships with the app. */
export class DeviceChunkSource {
  constructor(
    private readonly store: AreaStore,
    private readonly files: ChunkFiles,
    private readonly relief: WorldRelief,
  ) {}

  catalogue(): Catalogue {
    return this.store.catalogue;
  }

  onChange(listener: () => void): StopListening {
    let announced = this.store.catalogue;
    return this.store.subscribe(() => {
      if (announced !== this.store.catalogue) {
        announced = this.store.catalogue;
        listener();
      }
    });
  }

  async read(key: ChunkKey): Promise<string> {
    const id = this.storedId(key);
    if (!id) {
      if (key in this.relief.catalogue) {
        return (await this.relief.load())[key];
      }
      throw new Error(`Chunk ${key} is not on the device`);
    }
    const base64 = await this.files.read(id);
    if (base64 === null) {
      this.drop(id);
      throw new Error(`Chunk ${key} is damaged`);
    }
    return base64;
  }

  reportDamaged(key: ChunkKey): void {
    const id = this.storedId(key);
    if (id) {
      this.drop(id);
    }
  }

  private storedId(key: ChunkKey): ContentId | undefined {
    const id = this.store.catalogue[key];
    return id === this.relief.catalogue[key] ? undefined : id;
  }

  private drop(id: ContentId): void {
    // If this fails, the next read of the chunk finds the damage again.
    this.store.dropDamaged(id).catch(() => undefined);
  }
}
