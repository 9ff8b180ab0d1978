import { M_PER_FOOT } from './elevationTag';
import { PlaceGrid } from './placeGrid';
import type { SourcePlace } from './types';

const LOWEST_LAND_M = -440;
const HIGHEST_LAND_M = 8_860;
/** Where maps give feet, and mappers copy the figure without its unit. */
const FEET_COUNTRIES = ['US', 'CA'];
const NEIGHBOURHOOD_M = 12_000;
const MIN_NEIGHBOURS = 5;
/** No summit too obscure for an article stands this far above those around it. */
const MIN_EXCESS_M = 2_000;

function towersOverNeighbours(
  summit: SourcePlace,
  heightM: number,
  grid: PlaceGrid<number>,
): boolean {
  if (
    summit.rough ||
    summit.wikidata ||
    summit.wikipedia ||
    heightM < MIN_EXCESS_M
  ) {
    return false;
  }
  const heightsM = grid
    .within(summit, NEIGHBOURHOOD_M)
    .map(({ item }) => item)
    .sort((a, b) => a - b);
  const medianM = heightsM[heightsM.length >> 1];
  const asFeetM = heightM * M_PER_FOOT;
  return (
    heightsM.length > MIN_NEIGHBOURS &&
    heightM - medianM > MIN_EXCESS_M &&
    Math.abs(asFeetM - medianM) < medianM / 2
  );
}

/** Converts summit heights that only make sense as feet, and forgets impossible ones. */
export function mendHeights(places: SourcePlace[]): void {
  const suspects = places.filter(
    ({ kind, countryCode }) =>
      kind === 'peak' && FEET_COUNTRIES.includes(countryCode),
  );
  const grid = new PlaceGrid<number>();
  suspects.forEach(
    summit => summit.elevationM && grid.add(summit, summit.elevationM),
  );
  for (const summit of suspects) {
    const height = summit.elevationM ?? 0;
    if (height > HIGHEST_LAND_M || towersOverNeighbours(summit, height, grid)) {
      summit.elevationM = Math.round(height * M_PER_FOOT);
    }
  }
  for (const place of places) {
    const heightM = place.elevationM ?? 0;
    if (heightM < LOWEST_LAND_M || heightM > HIGHEST_LAND_M) {
      place.elevationM = null;
    }
  }
}
