import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { openReadOnly } from '../device/database';
import { locateNameIndex } from '../device/nameIndexFile';
import { useProvided } from '../hooks/useProvided';
import type { LatLon } from '../lib/geodesy/earth';
import { searchNames } from '../lib/names/searchNames';
import type { Place } from '../lib/place';
import { readNameIndex, type NameIndex } from '../offline/nameIndex';

/** Each call rejects if the index cannot be opened; the next one tries again. */
export interface NameSearch {
  /** Opens the index, even for an empty query. Without `near`, famous places come first. */
  search(query: string, near: LatLon | null): Promise<Place[]>;
  chiefTown(timeZone: string): Promise<Place | null>;
}

interface NameSearchProviderProps {
  children: ReactNode;
}

const NameSearchContext = createContext<NameSearch | null>(null);

/** The index is opened on first use, so that it never delays the first picture. */
function createNameSearch(): NameSearch {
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
    search: async (query, near) => searchNames([await open()], query, near),
    chiefTown: async timeZone => (await open()).chiefTown(timeZone),
  };
}

export function NameSearchProvider({
  children,
}: NameSearchProviderProps): ReactElement {
  const [nameSearch] = useState(createNameSearch);
  return <NameSearchContext value={nameSearch}>{children}</NameSearchContext>;
}

export function useNameSearch(): NameSearch {
  return useProvided(NameSearchContext, 'NameSearchProvider');
}
