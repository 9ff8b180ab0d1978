export interface LatLon {
  lat: number;
  lon: number;
}

/** A point with its height above sea level. */
export interface GeoPoint extends LatLon {
  eleM: number;
}

/** Where something appears from an eye. Bearings run clockwise from true north. */
export interface Direction {
  bearingDeg: number;
  elevationDeg: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const VIEW_RANGE_M = 320_000;
export const RAD_PER_DEG = Math.PI / 180;

const REFRACTION = 0.13;
const DROP_PER_M2 = (1 - REFRACTION) / (2 * EARTH_RADIUS_M);

/** How far curvature, less refraction, lowers a point at this distance. */
export function dropM(rangeM: number): number {
  return DROP_PER_M2 * rangeM * rangeM;
}

/** Into [0, 360). */
export function wrap360(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** Into [-180, 180): a longitude, or the shorter turn between two bearings. */
export function wrap180(deg: number): number {
  return deg >= -180 && deg < 180 ? deg : wrap360(deg + 180) - 180;
}

export function distanceM(from: LatLon, to: LatLon): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const parallels =
    Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  const halfChord = Math.sqrt(halfLat ** 2 + parallels * halfLon ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const lonStep = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return wrap360(Math.atan2(east, north) / RAD_PER_DEG);
}

/** The point reached along the great circle that starts on this bearing. */
export function destination(
  from: LatLon,
  headingDeg: number,
  rangeM: number,
): LatLon {
  const lat = from.lat * RAD_PER_DEG;
  const heading = headingDeg * RAD_PER_DEG;
  const arc = rangeM / EARTH_RADIUS_M;
  const sinLat =
    Math.sin(lat) * Math.cos(arc) +
    Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
  const lonStep = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RAD_PER_DEG,
    lon: wrap180(from.lon + lonStep / RAD_PER_DEG),
  };
}

/** The tangent of the angle at which a height appears above the eye's level. */
export function apparentSlope(
  eyeM: number,
  eleM: number,
  rangeM: number,
): number {
  return (eleM - dropM(rangeM) - eyeM) / rangeM;
}

export function directionTo(eye: GeoPoint, target: GeoPoint): Direction {
  const rangeM = Math.max(distanceM(eye, target), 1e-3);
  return {
    bearingDeg: bearingDeg(eye, target),
    elevationDeg:
      Math.atan(apparentSlope(eye.eleM, target.eleM, rangeM)) / RAD_PER_DEG,
  };
}

/** The elevation of the sea's horizon: zero or below. */
export function horizonDeg(eyeM: number): number {
  return (
    -Math.atan(2 * Math.sqrt(DROP_PER_M2 * Math.max(0, eyeM))) / RAD_PER_DEG
  );
}
