import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { openDerivedDatabase, openReadOnly } from '../device/database';
import { locateNameIndex } from '../device/nameIndexFile';
import { useProvided } from '../hooks/useProvided';
import { nameRowsFromPage } from '../host/nameRows';
import type { PageLink } from '../host/pageLink';
import type { LatLon } from '../lib/geodesy/earth';
import type { Bounds } from '../lib/geodesy/mercator';
import { searchNames } from '../lib/names/searchNames';
import type { Place } from '../lib/place';
import { AreaNames } from '../offline/areaNames';
import { readNameIndex, type NameIndex } from '../offline/nameIndex';
import { useChunkSource } from './AreasContext';

/** Each call rejects if the index cannot be opened; the next one tries again. */
export interface NameSearch {
  /** Opens the index, even for an empty query. Without `near`, famous places come first. */
  search(query: string, near: LatLon | null): Promise<Place[]>;
  chiefTown(timeZone: string): Promise<Place | null>;
  landmarks(bounds: Bounds): Promise<Place[]>;
  areaNames: AreaNames;
}

interface NameSearchProviderProps {
  /** The page prepares the names of downloaded areas. */
  link: PageLink;
  children: ReactNode;
}

const NameSearchContext = createContext<NameSearch | null>(null);

/** The index is opened on first use, so that it never delays the first picture. */
function createNameSearch(areaNames: AreaNames): NameSearch {
  let opening: Promise<NameIndex> | null = null;
  const open = (): Promise<NameIndex> =>
    (opening ??= locateNameIndex()
      .then(openReadOnly)
      .then(readNameIndex)
      .catch((error: unknown) => {
        opening = null;
        throw error;
      }));
  return {
    search: async (query, near) =>
      searchNames([areaNames, await open()], query, near),
    landmarks: async bounds => (await open()).landmarks(bounds),
    areaNames,
    chiefTown: async timeZone => (await open()).chiefTown(timeZone),
  };
}

export function NameSearchProvider({
  link,
  children,
}: NameSearchProviderProps): ReactElement {
  const chunks = useChunkSource();
  const [nameSearch] = useState(() =>
    createNameSearch(
      new AreaNames({
        chunks,
        openDatabase: () => openDerivedDatabase('areaNames.sqlite'),
        toRows: (key, base64) => nameRowsFromPage(link, key, base64),
      }),
    ),
  );
  return <NameSearchContext value={nameSearch}>{children}</NameSearchContext>;
}

export function useNameSearch(): NameSearch {
  return useProvided(NameSearchContext, 'NameSearchProvider');
}
