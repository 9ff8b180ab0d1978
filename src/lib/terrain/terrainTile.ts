import type { TileId } from '../geodesy/mercator';
import {
  COVER_IS_ROUGH,
  nodeIndex,
  TILE_CELLS,
  TILE_NODES,
  type HeightTile,
} from '../pack/heightTile';

/** Rays skip whole blocks that they pass above: first wide ones, then narrow ones. */
export const NARROW_BLOCK_CELLS = 8;
export const WIDE_BLOCK_CELLS = 64;
export const NARROW_BLOCKS = TILE_CELLS / NARROW_BLOCK_CELLS;
export const WIDE_BLOCKS = TILE_CELLS / WIDE_BLOCK_CELLS;

/** The top of a block whose real height is not known. */
export const UNKNOWN_TOP_M = 32767;

export interface BlockTops {
  narrowM: Int16Array;
  wideM: Int16Array;
}

export interface TerrainTile extends TileId, HeightTile {
  tops: BlockTops;
  /** As `tops`, but unknown wherever the land comes from the world relief. */
  trustedTops: BlockTops;
}

/** A cubic can rise a little above its highest node. */
const OVERSHOOT_SHARE = 0.03;

function withWideBlocks(narrowM: Int16Array): BlockTops {
  const wideM = new Int16Array(WIDE_BLOCKS ** 2).fill(-UNKNOWN_TOP_M);
  const ratio = NARROW_BLOCKS / WIDE_BLOCKS;
  for (let block = 0; block < narrowM.length; block++) {
    const column = Math.floor((block % NARROW_BLOCKS) / ratio);
    const row = Math.floor(block / NARROW_BLOCKS / ratio);
    const wide = row * WIDE_BLOCKS + column;
    wideM[wide] = Math.max(wideM[wide], narrowM[block]);
  }
  return { narrowM, wideM };
}

export function prepareTile(id: TileId, tile: HeightTile): TerrainTile {
  const { heightsM, cover } = tile;
  const topsM = new Int16Array(NARROW_BLOCKS ** 2);
  const trustedM = new Int16Array(NARROW_BLOCKS ** 2);
  for (let block = 0; block < topsM.length; block++) {
    const corner = nodeIndex(
      (block % NARROW_BLOCKS) * NARROW_BLOCK_CELLS,
      Math.floor(block / NARROW_BLOCKS) * NARROW_BLOCK_CELLS,
    );
    let highM = heightsM[corner];
    let lowM = highM;
    let flags = 0;
    for (let row = 0; row <= NARROW_BLOCK_CELLS; row++) {
      const first = corner + row * TILE_NODES;
      for (let node = first; node <= first + NARROW_BLOCK_CELLS; node++) {
        const heightM = heightsM[node];
        highM = heightM > highM ? heightM : highM;
        lowM = heightM < lowM ? heightM : lowM;
        flags |= cover[node];
      }
    }
    topsM[block] = highM + Math.ceil((highM - lowM) * OVERSHOOT_SHARE) + 1;
    trustedM[block] = flags & COVER_IS_ROUGH ? UNKNOWN_TOP_M : topsM[block];
  }
  return {
    z: id.z,
    x: id.x,
    y: id.y,
    heightsM,
    cover,
    tops: withWideBlocks(topsM),
    trustedTops: withWideBlocks(trustedM),
  };
}

/** The drawn surface: Catmull-Rom, which passes through every node. */
export function surfaceHeightM(
  heightsM: Int16Array,
  column: number,
  row: number,
): number {
  const cellColumn = column | 0;
  const cellRow = row | 0;
  const u = column - cellColumn;
  const v = row - cellRow;
  const u0 = u * (u * (1 - 0.5 * u) - 0.5);
  const u1 = 1 + u * u * (1.5 * u - 2.5);
  const u3 = 0.5 * u * u * (u - 1);
  const u2 = 1 - u0 - u1 - u3;
  let node = nodeIndex(cellColumn - 1, cellRow - 1);
  const h = heightsM;
  const a =
    u0 * h[node] + u1 * h[node + 1] + u2 * h[node + 2] + u3 * h[node + 3];
  node += TILE_NODES;
  const b =
    u0 * h[node] + u1 * h[node + 1] + u2 * h[node + 2] + u3 * h[node + 3];
  node += TILE_NODES;
  const c =
    u0 * h[node] + u1 * h[node + 1] + u2 * h[node + 2] + u3 * h[node + 3];
  node += TILE_NODES;
  const d =
    u0 * h[node] + u1 * h[node + 1] + u2 * h[node + 2] + u3 * h[node + 3];
  return (
    b +
    0.5 *
      v *
      (c - a + v * (2 * a - 5 * b + 4 * c - d + v * (3 * (b - c) + d - a)))
  );
}
