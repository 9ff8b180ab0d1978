import {
  bearingDeg,
  destination,
  distanceM,
  wrap180,
  type LatLon,
} from '../geodesy/earth';
import { clamp } from '../maths';
import {
  between,
  lifted,
  STATIONS_PER_S,
  type Flight,
  type GroundHeights,
  type Station,
} from './flight';
import { smoothed } from './smoothing';

/** A tour lasts as the root of its length: 25 s for 1 km, 3 min for 50 km. */
const SECONDS_PER_ROOT_M = 0.8;
const LONGEST_S = 600;
/** The eye trails by this much of the flight, so that the ground passes at one pace on every tour. */
const TRAILING_S = 8;
const TRAILING_M = { least: 800, most: 12_000 };
const RISE_PER_TRAILING = 0.25;
/** Leaves room for the skyline and its names. */
const LOOK_OVER_DEG = 8;

/** Shorter gaps between segments are flown across. */
const SHORTEST_CUT_M = 1000;
const MOST_CUTS = 20;

/** In stations: bends shorter than this are smoothed away, and a leg eases in and out over it. */
const BEND_REACH = 2 * STATIONS_PER_S;
/** In stations: the stretch of the way whose general direction the eye faces. */
const BEHIND = 2 * STATIONS_PER_S;
const AHEAD = 8 * STATIONS_PER_S;
const TURN_REACH = 3 * STATIONS_PER_S;
export const FASTEST_TURN_DEG_PER_S = 12;

/** Joins the segments, but for the widest gaps. */
function legsOf(segments: LatLon[][]): LatLon[][] {
  const starts = segments
    .slice(1)
    .map((segment, before) => ({
      index: before + 1,
      gapM: distanceM(
        segments[before][segments[before].length - 1],
        segment[0],
      ),
    }))
    .filter(({ gapM }) => gapM >= SHORTEST_CUT_M)
    .sort((a, b) => b.gapM - a.gapM)
    .slice(0, MOST_CUTS)
    .map(({ index }) => index)
    .sort((a, b) => a - b);
  return [0, ...starts].map((start, leg) =>
    segments.slice(start, starts[leg]).flat(),
  );
}

/** How far along the line each of its points is. */
function mileposts(line: LatLon[]): number[] {
  let alongM = 0;
  return line.map(
    (point, index) => (alongM += distanceM(line[index - 1] ?? point, point)),
  );
}

function lengthM(line: LatLon[]): number {
  return mileposts(line)[line.length - 1];
}

/** Evenly spaced along the line, with a wait at each end. */
function paced(line: LatLon[], stepM: number): LatLon[] {
  const postsM = mileposts(line);
  const last = line.length - 1;
  const steps = Math.max(1, Math.round(postsM[last] / stepM));
  let next = 0;
  return Array.from({ length: steps + 1 + 2 * BEND_REACH }, (_, station) => {
    const alongM = postsM[last] * clamp((station - BEND_REACH) / steps, 0, 1);
    while (postsM[next] < alongM) {
      next++;
    }
    if (next === 0) {
      return line[0];
    }
    const share =
      (alongM - postsM[next - 1]) / (postsM[next] - postsM[next - 1]);
    return between(line[next - 1], line[next], share);
  });
}

function withoutBends(points: LatLon[]): LatLon[] {
  // Longitudes run on past 180°, so that they can be averaged.
  let runningLon = points[0].lon;
  const lons = smoothed(
    points.map(({ lon }) => (runningLon += wrap180(lon - runningLon))),
    BEND_REACH,
  );
  return smoothed(
    points.map(({ lat }) => lat),
    BEND_REACH,
  ).map((lat, index) => ({ lat, lon: wrap180(lons[index]) }));
}

/** Turns towards where the way leads, and the less the more it only winds on the spot. */
function headingsDeg(focuses: LatLon[], trailingM: number): number[] {
  let headingDeg: number | null = null;
  const headings = focuses.map((_, index) => {
    const from = focuses[Math.max(0, index - BEHIND)];
    const to = focuses[Math.min(focuses.length - 1, index + AHEAD)];
    const wantedDeg = bearingDeg(from, to);
    const resolve = Math.min(1, distanceM(from, to) / trailingM) ** 2;
    const mostDeg = (resolve * FASTEST_TURN_DEG_PER_S) / STATIONS_PER_S;
    headingDeg ??= wantedDeg;
    headingDeg += clamp(wrap180(wantedDeg - headingDeg), -mostDeg, mostDeg);
    return headingDeg;
  });
  return smoothed(headings, TURN_REACH);
}

function trailing(focuses: LatLon[], trailingM: number): Station<LatLon>[] {
  return headingsDeg(focuses, trailingM).map((headingDeg, index) => ({
    eye: destination(focuses[index], headingDeg + 180, trailingM),
    focus: focuses[index],
  }));
}

/** A flight along the segments, from behind and above. None of them may be empty. */
export async function planTour(
  segments: LatLon[][],
  groundHeights: GroundHeights,
): Promise<Flight> {
  const legs = legsOf(segments);
  const totalM = Math.max(
    1,
    legs.reduce((sumM, leg) => sumM + lengthM(leg), 0),
  );
  const speedMPerS =
    totalM / Math.min(SECONDS_PER_ROOT_M * Math.sqrt(totalM), LONGEST_S);
  const trailingM = clamp(
    speedMPerS * TRAILING_S,
    TRAILING_M.least,
    TRAILING_M.most,
  );
  const lift = { riseM: trailingM * RISE_PER_TRAILING, loops: false };
  const flown = await Promise.all(
    legs.map(leg => {
      const focuses = withoutBends(paced(leg, speedMPerS / STATIONS_PER_S));
      return lifted(trailing(focuses, trailingM), lift, groundHeights);
    }),
  );
  let count = 0;
  const cuts = flown.slice(0, -1).map(leg => (count += leg.length));
  return {
    stations: flown.flat(),
    cuts: new Set(cuts),
    loops: false,
    lookOverDeg: LOOK_OVER_DEG,
  };
}
