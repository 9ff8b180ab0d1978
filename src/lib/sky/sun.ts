import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import type { Direction, LatLon } from '../geodesy/earth';

/** Where the sun is, before refraction. */
export function sunAt(epochMs: number, { lat, lon }: LatLon): Direction {
  const date = new Date(epochMs);
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
  const { azimuth, altitude } = Horizon(date, observer, ra, dec);
  return { bearingDeg: azimuth, elevationDeg: altitude };
}
