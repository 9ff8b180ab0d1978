import { useEffect, useState } from 'react';
import { useAreas, useAreaServices } from '../../context/AreasContext';
import { useNameSearch } from '../../context/NameSearchContext';
import type { StorageUse } from '../../offline/repository';

interface MapStorage extends StorageUse {
  /** The part of the total that makes downloaded names searchable. */
  namesBytes: number;
}

/** All that downloads take on the device, their searchable names included. Null until known. */
export function useStorageUse(): MapStorage | 'failed' | null {
  const { store } = useAreaServices();
  const { areaNames } = useNameSearch();
  const areas = useAreas();
  const [use, setUse] = useState<MapStorage | 'failed' | null>(null);

  useEffect(() => {
    let isShown = true;
    Promise.all([store.storageUse(), areaNames.bytes().catch(() => 0)])
      .then(
        ([chunks, namesBytes]) => ({
          ...chunks,
          namesBytes,
          totalBytes: chunks.totalBytes + namesBytes,
        }),
        () => 'failed' as const,
      )
      .then(counted => isShown && setUse(counted));
    return () => {
      isShown = false;
    };
  }, [store, areaNames, areas]);

  return use;
}
