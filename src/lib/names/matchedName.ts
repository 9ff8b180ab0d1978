import type { Place } from '../place';
import { foldName } from './foldName';

/**
 * The other name by which a query found a place, such as "Cervino" for the
 * Matterhorn. Null where the name shown already explains the match.
 */
export function matchedName(
  place: Place,
  shownName: string,
  query: string,
): string | null {
  const key = foldName(query);
  if (foldName(shownName).includes(key)) {
    return null;
  }
  const names = [place.name, ...Object.values(place.names), ...place.altNames];
  return names.find(name => foldName(name).includes(key)) ?? null;
}
