import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PACK_HOST, USER_AGENT } from '../config';
import * as presence from '../device/appState';
import { blobBase64 } from '../device/blobBase64';
import { chunkFiles } from '../device/chunkFiles';
import * as connection from '../device/network';
import reliefCatalogue from '../generated/worldReliefIndex.json';
import { useProvided } from '../hooks/useProvided';
import type { Area } from '../lib/records';
import { loadAreaServices, type AreaServices } from '../offline/areaServices';
import { PackHost } from '../offline/downloads/packHost';
import { TileServers } from '../offline/imagery/tileServers';
import { loadWorldRelief } from '../offline/worldRelief';
import type { ChunkSource, Downloads } from './areasApi';
import { useRepository } from './RepositoryContext';

const AreasContext = createContext<AreaServices | null>(null);

interface AreasProviderProps {
  children: ReactNode;
}

/** Holds its children back until the areas are known, so the view starts with its best terrain. */
export function AreasProvider({
  children,
}: AreasProviderProps): ReactElement | null {
  const repository = useRepository();
  const [services, setServices] = useState<AreaServices | null>(null);

  useEffect(() => {
    let isWanted = true;
    loadAreaServices({
      repository,
      files: chunkFiles,
      host: new PackHost(PACK_HOST, connection),
      tileServers: new TileServers({
        connection,
        userAgent: USER_AGENT,
        toBase64: blobBase64,
      }),
      presence,
      relief: { catalogue: reliefCatalogue, load: loadWorldRelief },
    }).then(loaded => isWanted && setServices(loaded));
    return () => {
      isWanted = false;
    };
  }, [repository]);

  useEffect(() => services?.downloads.open(), [services]);

  return services && <AreasContext value={services}>{children}</AreasContext>;
}

export function useAreaServices(): AreaServices {
  return useProvided(AreasContext, 'AreasProvider');
}

export function useChunkSource(): ChunkSource {
  return useAreaServices().chunkSource;
}

export function useDownloads(): Downloads {
  return useAreaServices().downloads;
}

/** Every area that the user has asked for, finished or not. */
export function useAreas(): Area[] {
  const { store } = useAreaServices();
  return useSyncExternalStore(store.subscribe, () => store.areas);
}
