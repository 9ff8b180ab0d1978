import { distanceM } from '../geodesy/earth';
import type { Place, PlaceKind } from '../place';
import { foldName } from './foldName';
import { wholeKeys } from './nameKeys';

const NAMESAKE_RANGE_M: Record<PlaceKind, number> = {
  peak: 1_000,
  village: 2_000,
  town: 5_000,
  lake: 5_000,
};
/** A gazetteer may misplace a summit this far; its height then has to agree. */
const MISPLACED_SUMMIT_M = 3_000;
const HEIGHT_ERROR_SHARE = 0.03;
/** Just over the longest range, so that most pairs cost one subtraction. */
const FAR_APART_DEG = 0.05;

function isSettlement({ kind }: Place): boolean {
  return kind === 'town' || kind === 'village';
}

function isMapped({ sourceRef }: Place): boolean {
  return /^(node|way|relation)\//.test(sourceRef);
}

function twinRangeM(a: Place, b: Place): number {
  const heightsAgree =
    Math.abs((a.elevationM ?? NaN) / (b.elevationM ?? NaN) - 1) <=
    HEIGHT_ERROR_SHARE;
  return a.kind === 'peak' && heightsAgree
    ? MISPLACED_SUMMIT_M
    : Math.max(NAMESAKE_RANGE_M[a.kind], NAMESAKE_RANGE_M[b.kind]);
}

/**
 * Whether two name sources list one place under different ids, as the bundled
 * index (GeoNames) and a downloaded area (OpenStreetMap) do.
 */
export function areTwins(a: Place, b: Place): boolean {
  return (
    Math.abs(a.lat - b.lat) < FAR_APART_DEG &&
    (a.kind === b.kind || (isSettlement(a) && isSettlement(b))) &&
    !(isMapped(a) && isMapped(b)) &&
    distanceM(a, b) <= twinRangeM(a, b) &&
    (wholeKeys(a).has(foldName(b.name)) || wholeKeys(b).has(foldName(a.name)))
  );
}
