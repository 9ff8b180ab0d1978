import { distanceM, type LatLon } from '../geodesy/earth';
import type { Place } from '../place';
import { foldName } from './foldName';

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

/** Exact matches, then prefixes, then later words; each by distance. A place appears once. */
export async function searchNames(
  sources: NameSource[],
  query: string,
  near: LatLon | null,
): Promise<Place[]> {
  const key = foldName(query.slice(0, MAX_QUERY_LENGTH));
  const found = new Map<string, Place>();
  for (const fit of FITS) {
    if (key === '' || found.size >= MAX_RESULTS) {
      break;
    }
    const lists = await Promise.all(
      sources.map(source => source.find(key, fit, near)),
    );
    for (const place of bestFirst(lists.flat(), near)) {
      found.set(place.id, found.get(place.id) ?? place);
    }
  }
  return [...found.values()].slice(0, MAX_RESULTS);
}
