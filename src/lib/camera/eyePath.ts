import {
  bearingDeg,
  destination,
  distanceM,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { lerp, smoothstep } from '../maths';

/** The eye on its way somewhere. */
export interface EyePath {
  from: GeoPoint;
  to: GeoPoint;
  /** How far the middle of the path is raised over the straight line. */
  arcM: number;
  startMs: number;
  durationMs: number;
  /** A flight starts and ends gently; a glide keeps its speed, to join the next. */
  eased: boolean;
}

/** Pictures from eyes this close are alike enough for one to fade into the other. */
export const SAME_SPOT_M = 40;

const ARC_SAMPLES = 400;
const ARC_CLEARANCE_M = 15;

/** The straight-line distance between two eyes. */
export function separationM(a: GeoPoint, b: GeoPoint): number {
  return Math.hypot(distanceM(a, b), a.eleM - b.eleM);
}

function bulge(share: number): number {
  return 2 * Math.sqrt(share * (1 - share));
}

function pointAlong(
  from: GeoPoint,
  to: GeoPoint,
  arcM: number,
  share: number,
): GeoPoint {
  return {
    ...destination(from, bearingDeg(from, to), share * distanceM(from, to)),
    eleM: lerp(from.eleM, to.eleM, share) + arcM * bulge(share),
  };
}

/** The lowest arc that clears the ground between two eyes. */
export function clearingArcM(
  from: GeoPoint,
  to: GeoPoint,
  groundM: (position: LatLon) => number,
): number {
  let arcM = 0;
  for (let sample = 1; sample < ARC_SAMPLES; sample++) {
    const share = sample / ARC_SAMPLES;
    const point = pointAlong(from, to, 0, share);
    const shortM = groundM(point) + ARC_CLEARANCE_M - point.eleM;
    arcM = Math.max(arcM, shortM / bulge(share));
  }
  return arcM;
}

/** Returns `to` itself once the path has ended. */
export function eyeOnPath(path: EyePath, nowMs: number): GeoPoint {
  const elapsed = Math.max(0, nowMs - path.startMs) / path.durationMs;
  if (elapsed >= 1) {
    return path.to;
  }
  const share = path.eased ? smoothstep(0, 1, elapsed) : elapsed;
  return pointAlong(path.from, path.to, path.arcM, share);
}
