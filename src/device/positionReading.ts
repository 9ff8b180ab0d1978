import { toByteArray } from 'base64-js';
import geoidGrid from '../generated/geoidGrid.json';
import type { Fix } from '../lib/locating/fix';
import { geoidHeightM } from '../lib/locating/geoid';

export interface PositionListener {
  onFix(fix: Fix): void;
  /** Location is switched off, or the permission has gone. */
  onRefused(): void;
}

/** The W3C shape, which the phones' library also uses. Unknown values are null, absent or negative. */
export interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
  altitude: number | null;
  altitudeAccuracy?: number | null;
  speed: number | null;
}

/** Android reports an unknown accuracy as 0, and no phone really does better than this. */
const BEST_ACCURACY_M = 3;

let geoid: Int8Array | null = null;

function known(value: number | null | undefined): number | null {
  return typeof value === 'number' && value >= 0 ? value : null;
}

/** Null if the reading holds no position, which iOS says with a negative accuracy. */
export function fixFromReading(
  coords: Coordinates,
  atMs: number,
  datum: 'ellipsoid' | 'seaLevel',
): Fix | null {
  const { latitude: lat, longitude: lon, accuracy, altitude } = coords;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracy >= 0)) {
    return null;
  }
  let altitudeM = (coords.altitudeAccuracy ?? 0) < 0 ? null : altitude;
  if (altitudeM !== null && datum === 'ellipsoid') {
    geoid ??= new Int8Array(toByteArray(geoidGrid.base64));
    // Android's getAltitude() is exactly 0 when it has none.
    altitudeM =
      altitudeM === 0 ? null : altitudeM - geoidHeightM(geoid, { lat, lon });
  }
  return {
    lat,
    lon,
    accuracyM: Math.max(BEST_ACCURACY_M, accuracy),
    altitudeM,
    altitudeAccuracyM: known(coords.altitudeAccuracy),
    speedMps: known(coords.speed),
    atMs,
  };
}
