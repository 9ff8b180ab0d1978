import {
  AngleFromSun,
  Body,
  Equator,
  Horizon,
  KM_PER_AU,
  Observer,
} from 'astronomy-engine';
import { RAD_PER_DEG, type Direction, type LatLon } from '../geodesy/earth';

/** The sun or the moon as seen from a place, before refraction. */
export interface Disc extends Direction {
  radiusDeg: number;
}

const SUN_RADIUS_KM = 695_700;
const MOON_RADIUS_KM = 1737.4;

function discOf(
  body: Body,
  radiusKm: number,
  epochMs: number,
  { lat, lon }: LatLon,
): Disc {
  const date = new Date(epochMs);
  const observer = new Observer(lat, lon, 0);
  const { ra, dec, dist } = Equator(body, date, observer, true, true);
  const { azimuth, altitude } = Horizon(date, observer, ra, dec);
  return {
    bearingDeg: azimuth,
    elevationDeg: altitude,
    radiusDeg: radiusKm / (dist * KM_PER_AU) / RAD_PER_DEG,
  };
}

export function sunAt(epochMs: number, place: LatLon): Disc {
  return discOf(Body.Sun, SUN_RADIUS_KM, epochMs, place);
}

export function moonAt(epochMs: number, place: LatLon): Disc {
  return discOf(Body.Moon, MOON_RADIUS_KM, epochMs, place);
}

/** From 0 at new moon to 1 at full. */
export function moonLitFraction(epochMs: number): number {
  const elongationDeg = AngleFromSun(Body.Moon, new Date(epochMs));
  return (1 - Math.cos(elongationDeg * RAD_PER_DEG)) / 2;
}
