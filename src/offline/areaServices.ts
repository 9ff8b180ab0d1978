import type { ChunkFiles } from '../device/chunkFilesApi';
import { AreaStore } from './areaStore';
import { DeviceChunkSource, type WorldRelief } from './chunkSource';
import { AreaOffers } from './downloads/areaOffers';
import { DownloadQueue, type Presence } from './downloads/downloadQueue';
import type { PackHost } from './downloads/packHost';
import { packStep } from './downloads/packStep';
import { Imagery } from './imagery/imagery';
import type { TileServers } from './imagery/tileServers';
import type { Repository } from './repository';

export interface AreaServices {
  store: AreaStore;
  chunkSource: DeviceChunkSource;
  downloads: DownloadQueue;
  offers: AreaOffers;
  imagery: Imagery;
}

export interface AreaSurroundings {
  repository: Repository;
  files: ChunkFiles;
  host: PackHost;
  tileServers: TileServers;
  presence: Presence;
  relief: WorldRelief;
}

/** Resolves once the stored areas are known. Downloads run after `downloads.open()`. */
export async function loadAreaServices({
  repository,
  files,
  host,
  tileServers,
  presence,
  relief,
}: AreaSurroundings): Promise<AreaServices> {
  const store = new AreaStore(repository, files, relief.catalogue);
  await store.load();
  const imagery = new Imagery(repository.tileSources, {
    store,
    files,
    servers: tileServers,
  });
  // Unusable records are reported through `store.problem`.
  await imagery.sources.load().catch(() => undefined);
  const offers = new AreaOffers(host);
  const steps = [
    packStep({ host, files, store }, offers),
    imagery.downloadStep,
  ];
  return {
    store,
    offers,
    imagery,
    chunkSource: new DeviceChunkSource(store, files, relief),
    downloads: new DownloadQueue(store, files, steps, presence),
  };
}
