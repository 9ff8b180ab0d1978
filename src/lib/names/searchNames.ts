import { distanceM, type LatLon } from '../geodesy/earth';
import type { Place } from '../place';
import { foldName } from './foldName';
import { areTwins } from './twins';

export const MAX_RESULTS = 50;
export const MAX_QUERY_LENGTH = 100;

/** Best first. `laterWord` is "matterhorn" in Klein Matterhorn. */
export const FITS = ['exact', 'prefix', 'laterWord'] as const;
export type Fit = (typeof FITS)[number];

/** Somewhere that names are looked up, such as the bundled index. */
export interface NameSource {
  /**
   * The `MAX_RESULTS` nearest places that fit a folded query in this way, or
   * the most important where `near` is null. Their order does not matter.
   */
  find(key: string, fit: Fit, near: LatLon | null): Promise<Place[]>;
}

function bestFirst(places: Place[], near: LatLon | null): Place[] {
  return places
    .map(place => ({
      place,
      cost: near ? distanceM(near, place) : -place.importance,
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ place }) => place);
}

/**
 * Exact matches, then prefixes, then later words; each by distance. A place appears
 * once, as the first of the sources gives it.
 */
export async function searchNames(
  sources: NameSource[],
  query: string,
  near: LatLon | null,
): Promise<Place[]> {
  const key = foldName(query.slice(0, MAX_QUERY_LENGTH));
  const results: Place[] = [];
  const seenIds = new Set<string>();
  const keptBySource = sources.map((): Place[] => []);
  for (const fit of FITS) {
    if (key === '' || results.length >= MAX_RESULTS) {
      break;
    }
    const lists = await Promise.all(
      sources.map(source => source.find(key, fit, near)),
    );
    const fresh = lists.flatMap((places, source) => {
      const rivals = keptBySource.filter((_, other) => other !== source).flat();
      return places.filter(place => {
        const isNew =
          !seenIds.has(place.id) &&
          !rivals.some(rival => areTwins(rival, place));
        seenIds.add(place.id);
        if (isNew) {
          keptBySource[source].push(place);
        }
        return isNew;
      });
    });
    results.push(...bestFirst(fresh, near));
  }
  return results.slice(0, MAX_RESULTS);
}
