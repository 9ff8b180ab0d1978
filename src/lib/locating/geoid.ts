import { wrap360, type LatLon } from '../geodesy/earth';
import { lerp } from '../maths';

/** The grid has a node at each whole degree, row by row from 90° S, 0° E. */
export const GEOID_COLUMNS = 360;
export const GEOID_ROWS = 181;

/** How far sea level lies above the WGS 84 ellipsoid, from a grid of whole metres. */
export function geoidHeightM(grid: Int8Array, { lat, lon }: LatLon): number {
  const x = wrap360(lon);
  const y = lat + 90;
  const west = Math.floor(x);
  const east = (west + 1) % GEOID_COLUMNS;
  const south = Math.min(Math.floor(y), GEOID_ROWS - 2);
  const alongRow = (row: number): number =>
    lerp(
      grid[row * GEOID_COLUMNS + west],
      grid[row * GEOID_COLUMNS + east],
      x - west,
    );
  return lerp(alongRow(south), alongRow(south + 1), y - south);
}
