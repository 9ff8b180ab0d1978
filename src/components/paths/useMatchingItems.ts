import { useMemo } from 'react';
import { useMarkers, usePathLibrary } from '../../context/PathsContext';
import { useWatched } from '../../hooks/useWatched';
import { foldName, foldWords } from '../../lib/names/foldName';
import type { PathItem } from './PathRow';

const foldedNames = new WeakMap<PathItem, string>();

function foldedName(item: PathItem): string {
  const folded = foldedNames.get(item) ?? foldName(item.name);
  foldedNames.set(item, folded);
  return folded;
}

/** Tracks, then markers, each newest first, whose name holds every word of the query. */
export function useMatchingItems(query: string): PathItem[] {
  const tracks = useWatched(usePathLibrary().tracks);
  const markers = useMarkers();
  return useMemo(() => {
    const words = foldWords(query);
    return [...tracks, ...markers].filter(item =>
      words.every(word => foldedName(item).includes(word)),
    );
  }, [tracks, markers, query]);
}
