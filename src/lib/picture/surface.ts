import { tileCentre } from '../geodesy/mercator';
import {
  cellSizeM,
  COVER_AMOUNT,
  COVER_IS_WATER,
  TILE_NODES,
} from '../pack/heightTile';
import type { TerrainTile } from '../terrain/terrainTile';

/** How many tiles' surfaces the GPU holds at once. */
export const SURFACE_SLOTS = 112;

/** Slopes read from wider cells than this come out too gentle, and are steepened. */
const TRUE_SLOPE_CELL_M = 55;

/**
 * What shading needs of a tile, four bytes a node with 128 as zero: the normal's
 * east and north parts, convexity, and cover (ice above 128, water below).
 */
export function surfaceOf(tile: TerrainTile): Uint8Array {
  const { heightsM: h, cover } = tile;
  const cellM = cellSizeM(tile.z, tileCentre(tile).lat);
  const gain = Math.max(1, cellM / TRUE_SLOPE_CELL_M) ** 0.08 / cellM;
  const bytes = new Uint8ClampedArray(TILE_NODES ** 2 * 4);
  const last = TILE_NODES - 1;
  for (let row = 0; row <= last; row++) {
    const innerRow = Math.min(Math.max(row, 1), last - 1);
    for (let column = 0; column <= last; column++) {
      const node =
        innerRow * TILE_NODES + Math.min(Math.max(column, 1), last - 1);
      const west = h[node - 1];
      const east = h[node + 1];
      const north = h[node - TILE_NODES];
      const south = h[node + TILE_NODES];
      const fallEast = (west - east) * 0.5 * gain;
      const fallNorth = (south - north) * 0.5 * gain;
      const unit =
        127 / Math.sqrt(1 + fallEast * fallEast + fallNorth * fallNorth);
      const bulge = (4 * h[node] - west - east - north - south) * gain;
      const own = row * TILE_NODES + column;
      const amount = ((cover[own] & COVER_AMOUNT) * 127) / COVER_AMOUNT;
      bytes[own * 4] = 128 + fallEast * unit;
      bytes[own * 4 + 1] = 128 + fallNorth * unit;
      bytes[own * 4 + 2] = 128 + bulge * 127;
      bytes[own * 4 + 3] =
        cover[own] & COVER_IS_WATER ? 128 - amount : 128 + amount;
    }
  }
  return new Uint8Array(bytes.buffer);
}
