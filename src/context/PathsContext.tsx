import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import { useWatched } from '../hooks/useWatched';
import type { Marker } from '../lib/records';
import { PathLibrary } from '../offline/pathLibrary';
import { useRepository } from './RepositoryContext';

const LibraryContext = createContext<PathLibrary | null>(null);

export function PathsProvider({ children }: PropsWithChildren): ReactElement {
  const repository = useRepository();
  const [library] = useState(() => new PathLibrary(repository));
  useEffect(() => {
    void library.load();
  }, [library]);
  return <LibraryContext value={library}>{children}</LibraryContext>;
}

export function usePathLibrary(): PathLibrary {
  return useProvided(LibraryContext, 'PathsProvider');
}

/** Newest first. */
export function useMarkers(): Marker[] {
  return useWatched(usePathLibrary().markers);
}
