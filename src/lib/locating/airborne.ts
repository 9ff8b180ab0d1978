import { distanceM, type LatLon } from '../geodesy/earth';
import type { Fix } from './fix';

/** The terrain's height where the view last stood. */
export interface Ground extends LatLon {
  groundM: number;
  /** Known only from the world relief. */
  rough: boolean;
}

export interface Airborne {
  /** Above sea level; null on the ground. */
  altitudeM: number | null;
  /** Fixes in a row that said otherwise. */
  dissent: number;
}

export const GROUNDED: Airborne = { altitudeM: null, dissent: 0 };

const FIXES_TO_CHANGE = 3;
/** Beside cliffs the elevation data is itself out by over 100 m. */
export const TAKE_OFF_M = 150;
/** Great summits rise about 3,000 m above their 9 km cell of the world relief. */
const ROUGH_TAKE_OFF_M = 3500;
const LANDING_M = 60;
/** Faster than any train. */
const FLYING_MPS = 110;
const GROUND_REACH_M = 100;
/** The view, and so the known ground, trails a moving user by a few seconds. */
const GROUND_LAG_S = 10;

export function hasFlyingSpeed(fix: Fix): boolean {
  return (fix.speedMps ?? 0) > FLYING_MPS;
}

/** Null where this fix cannot tell. */
function saysInAir(
  fix: Fix,
  ground: Ground | null,
  inAir: boolean,
): boolean | null {
  if (fix.altitudeM === null) {
    return hasFlyingSpeed(fix) ? null : false;
  }
  if (hasFlyingSpeed(fix)) {
    return true;
  }
  const reachM =
    GROUND_REACH_M + 2 * fix.accuracyM + GROUND_LAG_S * (fix.speedMps ?? 0);
  if (!ground || distanceM(ground, fix) > reachM) {
    return null;
  }
  const heightM = fix.altitudeM - ground.groundM;
  if (inAir) {
    return heightM > LANDING_M;
  }
  // A receiver's vertical error is about twice its horizontal one, and on a
  // slope the horizontal one also picks the wrong ground.
  const doubtM =
    2 * (fix.altitudeAccuracyM ?? 2 * fix.accuracyM) + fix.accuracyM;
  return heightM > doubtM + (ground.rough ? ROUGH_TAKE_OFF_M : TAKE_OFF_M);
}

/** GPS altitude is believed only when it clearly and repeatedly puts the user in the air. */
export function judgeAirborne(
  before: Airborne,
  fix: Fix,
  ground: Ground | null,
): Airborne {
  const wasInAir = before.altitudeM !== null;
  const verdict = saysInAir(fix, ground, wasInAir) ?? wasInAir;
  const dissent = verdict === wasInAir ? 0 : before.dissent + 1;
  const changes = dissent >= FIXES_TO_CHANGE;
  const inAir = changes ? verdict : wasInAir;
  return {
    altitudeM: inAir ? (fix.altitudeM ?? before.altitudeM) : null,
    dissent: changes ? 0 : dissent,
  };
}
