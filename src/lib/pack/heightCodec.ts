import {
  damaged,
  seal,
  unseal,
  viewOf,
  type ChunkFormat,
  type Deflate,
} from './envelope';
import {
  fitWeights,
  restoreHeights,
  toResiduals,
  WEIGHT_COUNT,
} from './heightPredictor';
import { TILE_NODES, type HeightTile } from './heightTile';

const NODES = TILE_NODES * TILE_NODES;

// The content: weights (2 bytes each), a byte for each residual, a byte for each node's cover,
// then 2 bytes for each residual that was too large for its byte.
const RESIDUALS_AT = 2 * WEIGHT_COUNT;
const COVER_AT = RESIDUALS_AT + NODES;
const LARGE_AT = COVER_AT + NODES;
const IS_LARGE = -128;

const FORMAT: ChunkFormat = {
  name: 'height tile',
  tag: 0x48,
  version: 1,
  maxContentBytes: LARGE_AT + 2 * NODES,
};

function smallResiduals(content: Uint8Array): Int8Array {
  return new Int8Array(
    content.buffer,
    content.byteOffset + RESIDUALS_AT,
    NODES,
  );
}

export function encodeHeightTile(
  { heightsM, cover }: HeightTile,
  deflate?: Deflate,
): Uint8Array {
  if (heightsM.length !== NODES || cover.length !== NODES) {
    throw new Error(
      `A height tile has ${NODES} nodes, not ${heightsM.length} heights and ${cover.length} covers`,
    );
  }
  const content = new Uint8Array(FORMAT.maxContentBytes);
  const view = viewOf(content);
  const weights = fitWeights(heightsM);
  weights.forEach((weight, i) => view.setInt16(2 * i, weight, true));
  const residuals = toResiduals(heightsM, weights);
  const small = smallResiduals(content);
  let end = LARGE_AT;
  for (let i = 0; i < NODES; i++) {
    if (Math.abs(residuals[i]) < -IS_LARGE) {
      small[i] = residuals[i];
    } else {
      small[i] = IS_LARGE;
      view.setInt16(end, residuals[i], true);
      end += 2;
    }
  }
  content.set(cover, COVER_AT);
  return seal(FORMAT, content.subarray(0, end), deflate);
}

export function decodeHeightTile(bytes: Uint8Array): HeightTile {
  const content = unseal(FORMAT, bytes);
  if (content.length < LARGE_AT) {
    throw damaged(FORMAT, 'it has too few nodes');
  }
  const view = viewOf(content);
  const small = smallResiduals(content);
  const heightsM = new Int16Array(small);
  let node = -1;
  for (let at = LARGE_AT; at + 2 <= content.length; at += 2) {
    node = small.indexOf(IS_LARGE, node + 1);
    if (node < 0) {
      throw damaged(FORMAT, 'it has too many heights');
    }
    heightsM[node] = view.getInt16(at, true);
  }
  const weights = Array.from({ length: WEIGHT_COUNT }, (_, i) =>
    view.getInt16(2 * i, true),
  );
  restoreHeights(heightsM, weights);
  return { heightsM, cover: content.slice(COVER_AT, LARGE_AT) };
}
