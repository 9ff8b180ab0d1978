import { nameParts } from '../../src/lib/names/compoundName';
import { PlaceGrid } from './placeGrid';
import type { SourcePlace } from './types';

const MASSIF_M = 2_500;

interface Top {
  summit: SourcePlace;
  parts: string[];
}

/** Whether a top gives its mountain's name: it is the highest, and none has the bare name. */
function isMainTop(top: Top, siblings: Top[]): boolean {
  return siblings.every(
    ({ summit, parts }) =>
      parts.length > 1 &&
      (summit.elevationM ?? Infinity) < (top.summit.elevationM ?? 0),
  );
}

/**
 * Mappers divide a name for two reasons: languages ("Mont Blanc - Monte Bianco") and
 * tops ("Dôme du Tsan - Nord"). Readers are shown one part, so where neighbours start
 * with the same part, all but the main top get a comma in place of the divider.
 */
export function keepSubSummitNamesWhole(places: SourcePlace[]): void {
  const tops = places
    .filter(({ kind }) => kind === 'peak')
    .map(summit => ({ summit, parts: nameParts(summit.name) }));
  const grid = new PlaceGrid<Top>();
  tops.forEach(top => grid.add(top.summit, top));
  for (const top of tops.filter(({ parts }) => parts.length > 1)) {
    const siblings = grid
      .within(top.summit, MASSIF_M)
      .map(({ item }) => item)
      .filter(other => other !== top && other.parts[0] === top.parts[0]);
    if (!isMainTop(top, siblings)) {
      top.summit.name = top.parts.join(', ');
    }
  }
}
