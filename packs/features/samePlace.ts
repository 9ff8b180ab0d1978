import { foldName } from '../../src/lib/names/foldName';
import { wholeKeys } from '../../src/lib/names/nameKeys';
import type { SourcePlace } from './types';

/** How sure it is that two places are one. */
export const Evidence = {
  none: 0,
  position: 1,
  spelling: 2,
  name: 3,
  wikidata: 4,
} as const;

/** Summits this close in two sources are one, whatever each calls it. */
const SAME_SPOT_M = 80;
/** The same, for summits of equal height or nearly equal spelling. */
export const SAME_TOP_M = 300;
const SAME_HEIGHT_M = 3;
const NAMESAKE_M = { peak: 1_000, village: 2_000, town: 5_000, lake: 2_000 };
const GAZETTEER_ERROR_M = 3_000;
/** How far an atlas may misplace a summit, or a large lake's middle may differ. */
const ATLAS_ERROR_M = 30_000;
const ATLAS_HEIGHT_ERROR_M = 300;
const HEIGHT_ERROR_SHARE = 0.03;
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

function shareName(a: SourcePlace, b: SourcePlace): boolean {
  const keys = keysOf(a);
  return [...keysOf(b)].some(key => keys.has(key));
}

function letterPairs(key: string): Set<string> {
  return new Set(
    Array.from({ length: key.length - 1 }, (_, i) => key.slice(i, i + 2)),
  );
}

/** By Dice's coefficient, on which Weisshorn and Wysshorn score 0.67. */
function isSpelledLike(
  kept: SourcePlace,
  added: SourcePlace,
  likeness = MIN_SPELLING_LIKENESS,
): boolean {
  const pairs = letterPairs(foldName(added.name));
  return [...keysOf(kept)].map(letterPairs).some(others => {
    const shared = [...pairs].filter(pair => others.has(pair)).length;
    return (2 * shared) / (pairs.size + others.size) >= likeness;
  });
}

export function isFromAtlas(place: SourcePlace): boolean {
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
  // Not a number where a height is unknown, which fails every comparison.
  const stepM = Math.abs((kept.elevationM ?? NaN) - (added.elevationM ?? NaN));
  const heightsAgree = stepM <= HEIGHT_ERROR_SHARE * (kept.elevationM ?? 0);
  if (shareName(kept, added)) {
    const isMisplaced = added.rough
      ? !(stepM > ATLAS_HEIGHT_ERROR_M)
      : heightsAgree;
    return rangeM <= NAMESAKE_M.peak || isMisplaced
      ? Evidence.name
      : Evidence.none;
  }
  const isNear = added.rough ? heightsAgree : rangeM <= SAME_TOP_M;
  if (isNear && isSpelledLike(kept, added)) {
    return Evidence.spelling;
  }
  const isSameTop = added.rough
    ? rangeM <= GAZETTEER_ERROR_M && stepM < 1
    : rangeM <= SAME_SPOT_M || (isNear && stepM <= SAME_HEIGHT_M);
  return isSameTop ? Evidence.position : Evidence.none;
}

function lakeEvidence(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): number {
  const isLarge =
    Math.max(kept.importance, added.importance) >= LARGE_LAKE_FAME;
  if (!isLarge && rangeM > NAMESAKE_M.lake) {
    return Evidence.none;
  }
  if (shareName(kept, added)) {
    return Evidence.name;
  }
  // "Lago di" alone makes most lakes' names somewhat alike.
  return isFromAtlas(added) && isSpelledLike(kept, added, 0.85)
    ? Evidence.spelling
    : Evidence.none;
}

/** Whether a place from a less trusted source repeats one that is kept. */
export function twinEvidence(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): number {
  const isNear =
    rangeM <= Math.max(NAMESAKE_M[kept.kind], NAMESAKE_M[added.kind]);
  if (isNear && kept.wikidata && kept.wikidata === added.wikidata) {
    return Evidence.wikidata;
  }
  switch (kept.kind) {
    case 'peak':
      return summitEvidence(kept, added, rangeM);
    case 'lake':
      return lakeEvidence(kept, added, rangeM);
    default:
      return isNear && shareName(kept, added) ? Evidence.name : Evidence.none;
  }
}

/** The stricter test within one source, whose neighbours are mostly meant to differ. */
export function repeatEvidence(
  kept: SourcePlace,
  added: SourcePlace,
  rangeM: number,
): number {
  const isPeak = kept.kind === 'peak';
  const limitM = isPeak ? SAME_TOP_M : NAMESAKE_M.village / 2;
  if (kept.name === added.name && (rangeM <= limitM || isFromAtlas(added))) {
    return Evidence.name;
  }
  const isSameTop =
    isPeak && rangeM <= SAME_SPOT_M / 4 && kept.elevationM === added.elevationM;
  return isSameTop ? Evidence.position : Evidence.none;
}
