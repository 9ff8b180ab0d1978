import { distanceM } from '../../src/lib/geodesy/earth';
import type { Place } from '../../src/lib/place';
import { boundsAround, BoundsIndex } from '../boundsIndex';

const MIN_ISOLATION_M = 50;
const MAX_ISOLATION_M = 30_000;

/** Most summits have a higher one close by, so the search starts small. */
const SEARCH_RADII_M = [2_000, 8_000, MAX_ISOLATION_M];

const M_PER_POINT = 500;

/** Of two equally high summits the better known is the main one. */
function outranks(other: Place, peak: Place): boolean {
  const lead =
    (other.elevationM ?? 0) - (peak.elevationM ?? 0) ||
    other.importance - peak.importance;
  return lead > 0 || (lead === 0 && other.id < peak.id);
}

function isolationM(peak: Place, rivals: BoundsIndex<Place>): number {
  for (const radiusM of SEARCH_RADII_M) {
    const nearestM = rivals
      .within(boundsAround(peak, radiusM))
      .filter(other => outranks(other, peak))
      .reduce((min, other) => Math.min(min, distanceM(peak, other)), Infinity);
    if (nearestM <= radiusM) return Math.max(MIN_ISOLATION_M, nearestM);
  }
  return MAX_ISOLATION_M;
}

/**
 * Adds isolation and height to the fame that each peak's `importance` holds, in place. Only
 * `rivals`, whose positions are trusted, can cut another's isolation short.
 */
export function rankPeaks(peaks: Place[], rivals: Place[]): void {
  const index = new BoundsIndex(rivals, peak => boundsAround(peak, 0));
  const ranks = peaks.map(peak => {
    const isolation =
      peak.elevationM === null ? 0 : Math.log2(isolationM(peak, index) / 1000);
    return peak.importance + isolation + (peak.elevationM ?? 0) / M_PER_POINT;
  });
  peaks.forEach((peak, i) => {
    peak.importance = Math.round(100 * Math.max(0, ranks[i])) / 100;
  });
}
