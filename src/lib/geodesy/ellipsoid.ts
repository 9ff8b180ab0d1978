import {
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  wrap180,
  type LatLon,
} from './earth';

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.006_694_379_99;

/** A step's length on WGS84, as receivers count it. The sphere is up to 0.5 % off. */
export function ellipsoidDistanceM(from: LatLon, to: LatLon): number {
  const cosLat = Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG);
  const north2 = (to.lat - from.lat) ** 2;
  const east2 = (wrap180(to.lon - from.lon) * cosLat) ** 2;
  if (north2 + east2 === 0) {
    return 0;
  }
  const flatness = 1 - ECCENTRICITY_SQUARED * (1 - cosLat * cosLat);
  const eastRadiusM = EQUATOR_RADIUS_M / Math.sqrt(flatness);
  const northRadiusM = (eastRadiusM * (1 - ECCENTRICITY_SQUARED)) / flatness;
  const radiusM = Math.sqrt(
    (north2 * northRadiusM ** 2 + east2 * eastRadiusM ** 2) / (north2 + east2),
  );
  return (distanceM(from, to) * radiusM) / EARTH_RADIUS_M;
}
