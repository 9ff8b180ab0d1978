import {
  directionTo,
  distanceM,
  wrap180,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { clamp, lerp } from '../maths';
import { smoothed, smoothedOver } from './smoothing';

/** Gives the ground's height at each position. */
export type GroundHeights = (positions: LatLon[]) => Promise<number[]>;

/** A moment of a flight: where the eye is, and what it looks at. */
export interface Station<Point extends LatLon = GeoPoint> {
  eye: Point;
  focus: Point;
}

export interface Flight {
  /** Evenly spaced in time. */
  stations: Station[];
  /** The stations that are reached by a cut, not by flying. */
  cuts: Set<number>;
  /** Whether the first station follows the last. */
  loops: boolean;
  /** How far the middle of the screen is above the focus. */
  lookOverDeg: number;
}

export interface Pose {
  eye: GeoPoint;
  headingDeg: number;
  pitchDeg: number;
}

interface Lift {
  /** How far the eye is over its focus where the terrain asks for no more. */
  riseM: number;
  loops: boolean;
}

export const STATIONS_PER_S = 4;

/** More than a standing eye is ever raised, so the eye stays put when a flight ends. */
const CLEARANCE_M = 80;
/** The sightline passes this far over the ground beside the eye, and less towards the focus. */
const SIGHT_MARGIN_M = 30;
/** Nearer to the focus than this share of the way, a mere bump would send the eye sky-high. */
const NEAREST_OBSTACLE = 0.1;
const PROBE_EVERY_M = 40;
const MOST_PROBES = 32;
const CLIMB_REACH = 3 * STATIONS_PER_S;

export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: lerp(from.lat, to.lat, share),
    lon: wrap180(from.lon + wrap180(to.lon - from.lon) * share),
  };
}

/** Evenly spaced positions, both ends included. */
function probes(from: LatLon, to: LatLon): LatLon[] {
  const wanted = Math.ceil(distanceM(from, to) / PROBE_EVERY_M);
  const steps = clamp(wanted, 1, MOST_PROBES);
  return Array.from({ length: steps + 1 }, (_, step) =>
    between(from, to, step / steps),
  );
}

/** The lowest eye that sees the first of these evenly spaced heights from over the last. */
function seeingHeightM(groundsM: number[]): number {
  const [focusM] = groundsM;
  return groundsM.reduce((highestM, groundM, step) => {
    const share = step / (groundsM.length - 1);
    return share < NEAREST_OBSTACLE
      ? highestM
      : Math.max(
          highestM,
          focusM + (groundM - focusM) / share + SIGHT_MARGIN_M,
        );
  }, -Infinity);
}

/** Gives a flight over the map its heights: clear of the ground, with the focus in sight. */
export async function lifted(
  plan: Station<LatLon>[],
  { riseM, loops }: Lift,
  groundHeights: GroundHeights,
): Promise<Station[]> {
  const count = plan.length;
  const lines = plan.flatMap(({ eye, focus }, index) => {
    const next = loops ? (index + 1) % count : Math.min(index + 1, count - 1);
    return [probes(focus, eye), probes(eye, plan[next].eye)];
  });
  const heightsM = await groundHeights(lines.flat());
  let taken = 0;
  const groundsM = lines.map(line =>
    heightsM.slice(taken, (taken += line.length)),
  );
  const inSight = (index: number): number[] => groundsM[2 * index];
  const flownOver = (index: number): number[] => groundsM[2 * index + 1];
  const lowestM = plan.map((_, index) => {
    const before = index > 0 || !loops ? Math.max(0, index - 1) : count - 1;
    return Math.max(
      inSight(index)[0] + riseM,
      seeingHeightM(inSight(index)),
      Math.max(...flownOver(before), ...flownOver(index)) + CLEARANCE_M,
    );
  });
  const eyesM = smoothedOver(lowestM, CLIMB_REACH, loops);
  const focusesM = smoothed(
    plan.map((_, index) => inSight(index)[0]),
    CLIMB_REACH,
    loops,
  );
  return plan.map(({ eye, focus }, index) => ({
    eye: { ...eye, eleM: eyesM[index] },
    focus: { ...focus, eleM: focusesM[index] },
  }));
}

function stepsOf({ stations, loops }: Flight): number {
  return stations.length - (loops ? 0 : 1);
}

/** At normal speed. */
export function durationS(flight: Flight): number {
  return stepsOf(flight) / STATIONS_PER_S;
}

/** `share` runs from 0 at the start to 1 at the end. */
export function poseAt(flight: Flight, share: number): Pose {
  const { stations, cuts } = flight;
  const place = clamp(share, 0, 1) * stepsOf(flight);
  const index = Math.floor(place);
  const from = stations[index % stations.length];
  const to = stations[(index + 1) % stations.length];
  const onward = cuts.has(index + 1) ? 0 : place - index;
  const [eye, focus] = (['eye', 'focus'] as const).map(point => ({
    ...between(from[point], to[point], onward),
    eleM: lerp(from[point].eleM, to[point].eleM, onward),
  }));
  const { bearingDeg, elevationDeg } = directionTo(eye, focus);
  return {
    eye,
    headingDeg: bearingDeg,
    pitchDeg: elevationDeg + flight.lookOverDeg,
  };
}
