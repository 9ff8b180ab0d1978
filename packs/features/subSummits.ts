import { nameParts } from '../../src/lib/names/compoundName';
import { PlaceGrid } from './placeGrid';
import type { SourcePlace } from './types';

const MASSIF_M = 2_500;

/**
 * Mappers divide a name for two reasons: languages ("Mont Blanc - Monte Bianco") and
 * tops ("Dôme du Tsan - Nord"). Readers are shown one part, so where a neighbour
 * starts with the same part, a comma replaces the divider and keeps the two apart.
 */
export function keepSubSummitNamesWhole(places: SourcePlace[]): void {
  const summits = places.filter(({ kind }) => kind === 'peak');
  const firstParts = new PlaceGrid<string>();
  summits.forEach(summit => firstParts.add(summit, nameParts(summit.name)[0]));
  for (const summit of summits) {
    const parts = nameParts(summit.name);
    if (
      parts.length > 1 &&
      firstParts
        .within(summit, MASSIF_M)
        .filter(({ item }) => item === parts[0]).length > 1
    ) {
      summit.name = parts.join(', ');
    }
  }
}
