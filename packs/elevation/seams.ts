import { RAD_PER_DEG } from '../../src/lib/geodesy/earth';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { clamp, smoothstep } from '../../src/lib/maths';
import {
  M_PER_DEG,
  shifted,
  TURNS_DEG,
  widened,
  type BoundsIndex,
} from '../boundsIndex';

/** Over this many of its own cells a source gives way to the coarser one beneath it. */
const FADE_CELLS = 16;

/** Sources whose cells differ by less are of one kind, and meet without a fade. */
const SAME_KIND = 1.4;

/** A void is bridged about one cell of the source beneath from its rim, then that source takes over. */
const BRIDGED_CELLS = { min: 2, max: 16 };

export interface Footprint {
  bounds: Bounds;
  cellM: number;
}

export interface Fade {
  /** Whether the source counts in full all over a box, voids aside. */
  isWholeIn(box: Bounds): boolean;
  at(lat: number, lon: number, voidDepthCells: number): number;
}

function without(box: Bounds, hole: Bounds): Bounds[] {
  const minLat = Math.max(box.minLat, hole.minLat);
  const maxLat = Math.min(box.maxLat, hole.maxLat);
  const isApart =
    minLat >= maxLat || hole.maxLon <= box.minLon || hole.minLon >= box.maxLon;
  if (isApart) return [box];
  return [
    { ...box, maxLat: minLat },
    { ...box, minLat: maxLat },
    { minLat, maxLat, minLon: box.minLon, maxLon: hole.minLon },
    { minLat, maxLat, minLon: hole.maxLon, maxLon: box.maxLon },
  ].filter(part => part.minLat < part.maxLat && part.minLon < part.maxLon);
}

/**
 * How much a source counts at a point inside it: 1, falling to 0 towards every edge that no
 * neighbour carries on, and deep inside a void. A neighbour carries an edge on if it is finer than
 * what lies beneath the source.
 */
export function fadeOf(
  { bounds, cellM }: Footprint,
  all: BoundsIndex<Footprint>,
): Fade {
  const midLat = (bounds.minLat + bounds.maxLat) / 2;
  const midLon = (bounds.minLon + bounds.maxLon) / 2;
  const beneathM = Math.min(
    ...all
      .within({
        minLat: midLat,
        maxLat: midLat,
        minLon: midLon,
        maxLon: midLon,
      })
      .map(other => other.cellM)
      .filter(otherM => otherM > cellM * SAME_KIND),
  );
  const fadeM = FADE_CELLS * cellM;
  const surroundings = widened(bounds, fadeM);
  const gaps = all
    .within(surroundings)
    .filter(other => other.cellM * SAME_KIND < beneathM)
    .flatMap(other => TURNS_DEG.map(turn => shifted(other.bounds, turn)))
    .reduce(
      (boxes, covered) => boxes.flatMap(box => without(box, covered)),
      [surroundings],
    );
  const lonScale = Math.cos(midLat * RAD_PER_DEG);
  const fadeDeg = fadeM / M_PER_DEG;
  const bridged = clamp(beneathM / cellM, BRIDGED_CELLS.min, BRIDGED_CELLS.max);
  const isWholeIn = (box: Bounds): boolean =>
    gaps.every(
      gap =>
        Math.max(gap.minLat - box.maxLat, box.minLat - gap.maxLat) > fadeDeg ||
        Math.max(gap.minLon - box.maxLon, box.minLon - gap.maxLon) * lonScale >
          fadeDeg,
    );
  function at(lat: number, lon: number, voidDepthCells: number): number {
    let nearest = fadeDeg * fadeDeg;
    for (let i = 0; i < gaps.length; i++) {
      const gap = gaps[i];
      const north = Math.max(gap.minLat - lat, lat - gap.maxLat, 0);
      const east = Math.max(gap.minLon - lon, lon - gap.maxLon, 0) * lonScale;
      nearest = Math.min(nearest, north * north + east * east);
    }
    if (nearest === fadeDeg * fadeDeg && voidDepthCells === 0) return 1;
    return (
      smoothstep(0, fadeDeg, Math.sqrt(nearest)) *
      smoothstep(2 * bridged, bridged, voidDepthCells)
    );
  }
  return { isWholeIn, at };
}
