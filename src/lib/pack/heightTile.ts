import { worldWidthM } from '../geodesy/mercator';

/** Cells along a tile's side. Node 0 lies on its west (north) edge, node 256 on the next tile's. */
export const TILE_CELLS = 256;

/** Nodes repeated from each neighbour, so that a tile can be interpolated alone. */
export const TILE_APRON = 2;

/** Nodes along a stored row: -2 to 258. */
export const TILE_NODES = TILE_CELLS + 1 + 2 * TILE_APRON;

/** Packs hold no zoom finer than this. */
export const FINEST_ZOOM = 13;

/** A download gives terrain at distance d cells of at most d / 300, or the source's own. */
export const GUARANTEED_DETAIL = 300;

/** Bits of a cover byte: how much of the cell is covered, from 0 to 31. */
export const COVER_AMOUNT = 0x1f;
/** The cover is water; otherwise it is ice. */
export const COVER_IS_WATER = 0x20;
/** Land known only from the world relief: nothing is named through it. */
export const COVER_IS_ROUGH = 0x40;

/** Rows run north to south, `TILE_NODES` to a row. */
export interface HeightTile {
  /** Whole metres above sea level. */
  heightsM: Int16Array;
  cover: Uint8Array;
}

export function nodeIndex(column: number, row: number): number {
  return (row + TILE_APRON) * TILE_NODES + column + TILE_APRON;
}

export function cellSizeM(z: number, lat: number): number {
  return worldWidthM(lat) / (TILE_CELLS * 2 ** z);
}
