import type { LatLon } from '../geodesy/earth';

/** One answer of the receiver, with the platforms' differences removed. */
export interface Fix extends LatLon {
  accuracyM: number;
  /** Above sea level; null where the receiver gave none. */
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  speedMps: number | null;
  /** When it was taken, by the phone's clock. */
  atMs: number;
}

/** An older fix is never shown as current. */
export const CURRENT_FOR_MS = 60_000;

/** A fix less accurate than this may be on the wrong side of a ridge. */
const POOR_ACCURACY_M = 100;

/** A fix from the future is one from before the clock was put back: its age is unknown. */
export function isCurrent(fix: Fix, nowMs: number): boolean {
  const ageMs = nowMs - fix.atMs;
  return ageMs >= 0 && ageMs < CURRENT_FOR_MS;
}

export function isPoor({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > POOR_ACCURACY_M;
}
