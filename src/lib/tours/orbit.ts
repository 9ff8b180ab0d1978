import {
  bearingDeg,
  destination,
  distanceM,
  type LatLon,
} from '../geodesy/earth';
import { clamp } from '../maths';
import {
  lifted,
  STATIONS_PER_S,
  type Flight,
  type GroundHeights,
} from './flight';

const LAP_S = 60;
const RADIUS_M = { least: 1500, most: 3500 };
const RISE_PER_RADIUS = 0.1;
/** A summit's top is above the middle, so that its flanks are clear of the controls. */
const LOOK_OVER_DEG = -3;

/** A circle round the target, which starts on the side that it is seen from. */
export async function planOrbit(
  { lat, lon }: LatLon,
  seenFrom: LatLon,
  groundHeights: GroundHeights,
): Promise<Flight> {
  const focus = { lat, lon };
  const awayM = distanceM(focus, seenFrom);
  const radiusM = clamp(awayM, RADIUS_M.least, RADIUS_M.most);
  const startDeg = bearingDeg(focus, seenFrom);
  const count = LAP_S * STATIONS_PER_S;
  const plan = Array.from({ length: count }, (_, index) => ({
    eye: destination(focus, startDeg + (360 * index) / count, radiusM),
    focus,
  }));
  const lift = { riseM: radiusM * RISE_PER_RADIUS, loops: true };
  const stations = await lifted(plan, lift, groundHeights);
  return { stations, cuts: new Set(), loops: true, lookOverDeg: LOOK_OVER_DEG };
}
