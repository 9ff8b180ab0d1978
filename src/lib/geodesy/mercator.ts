import { clamp } from '../maths';
import {
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  wrap180,
  type LatLon,
} from './earth';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

export const MAX_LAT = 85.0511;

/** Web Mercator on the unit square: x grows east from 180° W. */
export function mercatorX(lon: number): number {
  return (wrap180(lon) + 180) / 360;
}

/** y grows south from 85° N. */
export function mercatorY(lat: number): number {
  const latRad = clamp(lat, -MAX_LAT, MAX_LAT) * RAD_PER_DEG;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

export function fromMercator(x: number, y: number): LatLon {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RAD_PER_DEG,
    lon: wrap180(x * 360 - 180),
  };
}

/** Ground metres across the whole unit square, at this latitude's scale. */
export function worldWidthM(lat: number): number {
  const latRad = clamp(lat, -MAX_LAT, MAX_LAT) * RAD_PER_DEG;
  return 2 * Math.PI * EARTH_RADIUS_M * Math.cos(latRad);
}

/** The same column, brought back across the 180° meridian. */
export function wrapTileX(x: number, z: number): number {
  return x & ((1 << z) - 1);
}

export function tileAt({ lat, lon }: LatLon, z: number): TileId {
  const columns = 2 ** z;
  return {
    z,
    x: wrapTileX(Math.floor(mercatorX(lon) * columns), z),
    y: Math.floor(mercatorY(lat) * columns),
  };
}

export function tileBounds({ z, x, y }: TileId): Bounds {
  const columns = 2 ** z;
  return {
    minLat: fromMercator(0, (y + 1) / columns).lat,
    maxLat: fromMercator(0, y / columns).lat,
    minLon: (x / columns) * 360 - 180,
    maxLon: ((x + 1) / columns) * 360 - 180,
  };
}

export function tileCentre({ z, x, y }: TileId): LatLon {
  return fromMercator((x + 0.5) / 2 ** z, (y + 0.5) / 2 ** z);
}

/** No part of the tile is further than this from its centre. */
export function tileRadiusM(tile: TileId): number {
  const centre = tileCentre(tile);
  const { minLat, maxLat, minLon: lon } = tileBounds(tile);
  return Math.max(
    distanceM(centre, { lat: minLat, lon }),
    distanceM(centre, { lat: maxLat, lon }),
  );
}

/** Whether any part of a tile may lie within `reachM` of a point. */
export function tileIsWithin(
  tile: TileId,
  of: LatLon,
  reachM: number,
): boolean {
  return distanceM(of, tileCentre(tile)) < reachM + tileRadiusM(tile);
}
