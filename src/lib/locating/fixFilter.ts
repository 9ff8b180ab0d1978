import {
  bearingDeg,
  destination,
  distanceM,
  RAD_PER_DEG,
  type LatLon,
} from '../geodesy/earth';
import { CURRENT_FOR_MS, isPoor, type Fix } from './fix';

interface EastNorth {
  east: number;
  north: number;
}

/** Variances in m², m²/s and m²/s², the same for both axes. */
interface Covariance {
  position: number;
  cross: number;
  velocity: number;
}

/** The user's motion, as a constant-velocity Kalman filter believes it. */
export interface Motion {
  /** The last accepted fix, at its smoothed position. */
  fix: Fix;
  velocityMps: EastNorth;
  covariance: Covariance;
  /** A wild fix, held back until another agrees with it. */
  suspect: Fix | null;
}

const ACCELERATION_MPS2 = 0.3;
const WALKING_MPS = 1.5;
/** Allowed for when the receiver reports no speed: a train. */
const UNKNOWN_SPEED_MPS = 30;
/** An airliner in a jet stream. */
const TOP_SPEED_MPS = 350;
/** How many times its expected error a fix may be off and still count as noise. */
const NOISE_LIMIT = 3.5;
/** How long a good fix is preferred to poor ones that follow it. */
const PREFER_GOOD_MS = 15_000;
const AT_REST: EastNorth = { east: 0, north: 0 };

function offsetM(from: LatLon, to: LatLon): EastNorth {
  const rangeM = distanceM(from, to);
  const bearing = bearingDeg(from, to) * RAD_PER_DEG;
  return {
    east: rangeM * Math.sin(bearing),
    north: rangeM * Math.cos(bearing),
  };
}

function shifted(from: LatLon, by: EastNorth, times: number): LatLon {
  const headingDeg = Math.atan2(by.east, by.north) / RAD_PER_DEG;
  return destination(from, headingDeg, Math.hypot(by.east, by.north) * times);
}

/** Receivers report once a second: fixes closer together were only delivered so. */
function secondsBetween(earlier: Fix, later: Fix): number {
  return Math.max(1, (later.atMs - earlier.atMs) / 1000);
}

/** Believes this fix alone. */
export function motionFrom(fix: Fix): Motion {
  const speedMps = Math.max(WALKING_MPS, fix.speedMps ?? 0);
  return {
    fix,
    velocityMps: AT_REST,
    covariance: {
      position: fix.accuracyM ** 2,
      cross: 0,
      velocity: speedMps ** 2,
    },
    suspect: null,
  };
}

/** Believes the later fix, and the velocity between the two. */
function motionThrough(earlier: Fix, later: Fix): Motion {
  const seconds = secondsBetween(earlier, later);
  const step = offsetM(earlier, later);
  const position = later.accuracyM ** 2;
  return {
    fix: later,
    velocityMps: { east: step.east / seconds, north: step.north / seconds },
    covariance: {
      position,
      cross: position / seconds,
      velocity: (position + earlier.accuracyM ** 2) / seconds ** 2,
    },
    suspect: null,
  };
}

function grown(
  { position, cross, velocity }: Covariance,
  seconds: number,
): Covariance {
  const noise = ACCELERATION_MPS2 ** 2 * seconds;
  return {
    position:
      position + seconds * (2 * cross + seconds * (velocity + noise / 3)),
    cross: cross + seconds * (velocity + noise / 2),
    velocity: velocity + noise,
  };
}

function corrected(
  velocityMps: EastNorth,
  expected: LatLon,
  prior: Covariance,
  fix: Fix,
): Motion {
  const miss = offsetM(expected, fix);
  const total = prior.position + fix.accuracyM ** 2;
  const positionGain = prior.position / total;
  const velocityGain = prior.cross / total;
  return {
    fix: { ...fix, ...shifted(expected, miss, positionGain) },
    velocityMps: {
      east: velocityMps.east + velocityGain * miss.east,
      north: velocityMps.north + velocityGain * miss.north,
    },
    covariance: {
      position: prior.position * (1 - positionGain),
      cross: prior.cross * (1 - positionGain),
      velocity: prior.velocity - velocityGain * prior.cross,
    },
    suspect: null,
  };
}

/** Whether a second wild fix repeats the first, or carries on from it. */
function confirms(suspect: Fix, fix: Fix, expected: LatLon): boolean {
  const stepM = distanceM(suspect, fix);
  const reachM =
    TOP_SPEED_MPS * secondsBetween(suspect, fix) +
    suspect.accuracyM +
    fix.accuracyM;
  return stepM < reachM && stepM < distanceM(expected, fix);
}

/** Takes in a fix. The result keeps the same `fix` object if the new one was set aside. */
export function filterFix(motion: Motion | null, fix: Fix): Motion {
  if (!motion) {
    return motionFrom(fix);
  }
  const last = motion.fix;
  const gapMs = fix.atMs - last.atMs;
  if (gapMs < 0) {
    return motion;
  }
  if (gapMs >= CURRENT_FOR_MS || (isPoor(last) && !isPoor(fix))) {
    return motionFrom(fix);
  }
  if (isPoor(fix) && !isPoor(last) && gapMs < PREFER_GOOD_MS) {
    return motion;
  }

  const seconds = secondsBetween(last, fix);
  const expected = shifted(last, motion.velocityMps, seconds);
  const prior = grown(motion.covariance, seconds);
  const missM = distanceM(expected, fix);
  const noiseM = NOISE_LIMIT * Math.sqrt(prior.position + fix.accuracyM ** 2);
  if (missM <= noiseM) {
    return corrected(motion.velocityMps, expected, prior, fix);
  }
  if (missM <= noiseM + (fix.speedMps ?? UNKNOWN_SPEED_MPS) * seconds) {
    return motionThrough(last, fix);
  }
  return motion.suspect && confirms(motion.suspect, fix, expected)
    ? motionThrough(motion.suspect, fix)
    : { ...motion, suspect: fix };
}
