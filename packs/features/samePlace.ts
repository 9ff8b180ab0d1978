import { wholeKeys } from '../../src/lib/names/nameKeys';
import type { SourcePlace } from './types';

/** Summits this close in two sources are one, whatever each calls it. */
const SAME_SPOT_M = 80;
/** The same, for summits of equal height or nearly equal spelling. */
const SAME_TOP_M = 300;
const SAME_TOP_HEIGHT_M = 3;
const NAMESAKE_M = { peak: 1_000, village: 2_000, town: 5_000, lake: 2_000 };
/** How far an atlas may misplace a summit, or a large lake's middle may differ. */
const ATLAS_ERROR_M = 30_000;
const GAZETTEER_ERROR_M = 3_000;
const LARGE_LAKE_FAME = 4;
const MIN_SPELLING_LIKENESS = 0.6;

const keyCache = new WeakMap<SourcePlace, Set<string>>();

function keysOf(place: SourcePlace): Set<string> {
  const keys = keyCache.get(place) ?? wholeKeys(place);
  keyCache.set(place, keys);
  return keys;
}

/** To be called when a place gains names. */
export function forgetKeys(place: SourcePlace): void {
  keyCache.delete(place);
}

function letterPairs(key: string): Set<string> {
  return new Set([...key].slice(1).map((letter, i) => key[i] + letter));
}

/** Dice's coefficient: Weisshorn and Wysshorn score 0.67. */
function areSpelledAlike(a: SourcePlace, b: SourcePlace): boolean {
  const [pairsA, pairsB] = [a, b].map(place =>
    letterPairs([...keysOf(place)][0] ?? ''),
  );
  const shared = [...pairsA].filter(pair => pairsB.has(pair)).length;
  return (2 * shared) / (pairsA.size + pairsB.size) >= MIN_SPELLING_LIKENESS;
}

function shareName(a: SourcePlace, b: SourcePlace): boolean {
  const keys = keysOf(a);
  return [...keysOf(b)].some(key => keys.has(key));
}

function isFromAtlas(place: SourcePlace): boolean {
  return place.rough && !place.sourceRef;
}

/** How far away the twin of a place may be. */
export function twinRangeM(place: SourcePlace): number {
  if (isFromAtlas(place) || place.kind === 'lake') {
    return ATLAS_ERROR_M;
  }
  return place.kind === 'peak' ? GAZETTEER_ERROR_M : NAMESAKE_M.town;
}

function summitEvidence(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): number {
  const stepM = Math.abs((kept.elevationM ?? NaN) - (added.elevationM ?? NaN));
  const heightsAgree = stepM <= 0.03 * (kept.elevationM ?? 0);
  if (shareName(kept, added)) {
    const unknownHeight = Number.isNaN(stepM);
    const mayBeMisplaced = heightsAgree || (unknownHeight && added.rough);
    return rangeM <= NAMESAKE_M.peak ||
      mayBeMisplaced ||
      (isFromAtlas(added) && stepM < 300)
      ? 3
      : 0;
  }
  if (added.rough) {
    return stepM <= 10 * SAME_TOP_HEIGHT_M && areSpelledAlike(kept, added)
      ? 2
      : 0;
  }
  if (rangeM <= SAME_TOP_M && areSpelledAlike(kept, added)) {
    return 2;
  }
  return rangeM <= SAME_SPOT_M ||
    (rangeM <= SAME_TOP_M && stepM <= SAME_TOP_HEIGHT_M)
    ? 1
    : 0;
}

/**
 * How sure it is that a place from a less trusted source repeats one that is kept:
 * 0 not at all, 1 by position, 2 by a similar name, 3 by name, 4 by Wikidata.
 */
export function twinEvidence(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): number {
  if (
    kept.wikidata &&
    kept.wikidata === added.wikidata &&
    rangeM <= NAMESAKE_M[kept.kind]
  ) {
    return 4;
  }
  if (kept.kind === 'peak') {
    return summitEvidence(kept, added, rangeM);
  }
  const isLargeLake =
    kept.kind === 'lake' &&
    [kept, added].some(lake => lake.importance >= LARGE_LAKE_FAME);
  const limitM = isLargeLake
    ? ATLAS_ERROR_M
    : Math.max(NAMESAKE_M[kept.kind], NAMESAKE_M[added.kind]);
  return rangeM <= limitM && shareName(kept, added) ? 3 : 0;
}

/** One source lists a place twice only under the very same name, and close by. */
export function isRepeatedEntry(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): boolean {
  return (
    kept.name === added.name &&
    rangeM <= (kept.kind === 'peak' ? SAME_TOP_M : NAMESAKE_M.village / 2)
  );
}
