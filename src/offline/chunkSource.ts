import type { ChunkSource } from '../context/areasApi';
import type { ChunkFiles } from '../device/chunkFilesApi';
import type { Catalogue, ChunkKey } from '../lib/pack/chunkKey';
import type { AreaStore } from './areaStore';

export interface WorldRelief {
  catalogue: Catalogue;
  load(): Promise<Record<ChunkKey, string>>;
}

/** The downloaded chunks, over the relief that ships with the app. */
export function createChunkSource(
  store: AreaStore,
  files: ChunkFiles,
  relief: WorldRelief,
): ChunkSource {
  let merged = { from: {} as Catalogue, catalogue: relief.catalogue };

  function drop(id: string): void {
    // If this fails, the next read of the chunk finds the damage again.
    store.dropDamaged(id).catch(() => undefined);
  }

  return {
    catalogue() {
      if (merged.from !== store.catalogue) {
        const from = store.catalogue;
        merged = { from, catalogue: { ...relief.catalogue, ...from } };
      }
      return merged.catalogue;
    },

    onChange(listener) {
      let announced = store.catalogue;
      return store.subscribe(() => {
        if (announced !== store.catalogue) {
          announced = store.catalogue;
          listener();
        }
      });
    },

    async read(key) {
      const id = store.catalogue[key];
      if (!id) {
        if (key in relief.catalogue) {
          return (await relief.load())[key];
        }
        throw new Error(`Chunk ${key} is not on the device`);
      }
      const base64 = await files.read(id);
      if (base64 === null) {
        drop(id);
        throw new Error(`Chunk ${key} is damaged`);
      }
      return base64;
    },

    reportDamaged(key) {
      if (store.catalogue[key]) {
        drop(store.catalogue[key]);
      }
    },
  };
}
