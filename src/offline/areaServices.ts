import type { ChunkFiles } from '../device/chunkFilesApi';
import { AreaStore } from './areaStore';
import { DeviceChunkSource, type WorldRelief } from './chunkSource';
import { AreaOffers } from './downloads/areaOffers';
import { DownloadQueue, type Presence } from './downloads/downloadQueue';
import type { PackHost } from './downloads/packHost';
import { packStep } from './downloads/packStep';
import type { Repository } from './repository';

export interface AreaServices {
  store: AreaStore;
  chunkSource: DeviceChunkSource;
  downloads: DownloadQueue;
  offers: AreaOffers;
}

export interface AreaSurroundings {
  repository: Repository;
  files: ChunkFiles;
  host: PackHost;
  presence: Presence;
  relief: WorldRelief;
}

/** Resolves once the stored areas are known. Downloads run after `downloads.open()`. */
export async function loadAreaServices({
  repository,
  files,
  host,
  presence,
  relief,
}: AreaSurroundings): Promise<AreaServices> {
  const store = new AreaStore(repository, files);
  await store.load();
  const offers = new AreaOffers(host);
  const steps = [packStep({ host, files, store }, offers)];
  return {
    store,
    offers,
    chunkSource: new DeviceChunkSource(store, files, relief),
    downloads: new DownloadQueue(store, files, steps, presence),
  };
}
