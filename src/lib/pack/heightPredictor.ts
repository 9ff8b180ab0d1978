import { clamp } from '../maths';
import { TILE_NODES } from './heightTile';

const ROW = TILE_NODES;

/** West, north-west, north-east, two west, two north, and the two knight's moves. */
const NEIGHBOURS = [1, ROW + 1, ROW - 1, 2, 2 * ROW, ROW + 2, 2 * ROW + 1];

export const WEIGHT_COUNT = NEIGHBOURS.length;

const WEIGHT_BITS = 8;
const MAX_WEIGHT = 4 << WEIGHT_BITS;
const FIT_STRIDE = 4;
const FIT_SWEEPS = 200;

/** A node's height as guessed from earlier ones, where it lacks some neighbours. */
function predictAtEdge(heights: Int16Array, at: number): number {
  if (at < ROW) {
    return at === 0 ? 0 : heights[at - 1];
  }
  return at % ROW === 0
    ? heights[at - ROW]
    : heights[at - ROW] + heights[at - 1] - heights[at - ROW - 1];
}

/**
 * Sets each node of `target` to its value in `source` plus `sign` times its prediction from the
 * nodes before it in `heights`. Sums wrap at 16 bits, so every tile comes back exactly.
 */
function addPredictions(
  heights: Int16Array,
  source: Int16Array,
  target: Int16Array,
  weights: number[],
  sign: number,
): void {
  const [w0, w1, w2, w3, w4, w5, w6] = weights;
  const northWeight = (1 << WEIGHT_BITS) - (w0 + w1 + w2 + w3 + w4 + w5 + w6);
  const half = 1 << (WEIGHT_BITS - 1);
  let at = 0;
  for (let rowEnd = 3 * ROW - 1; at < heights.length; rowEnd += ROW) {
    const edgeEnd = Math.min(rowEnd - ROW + 3, heights.length);
    for (; at < edgeEnd; at++) {
      target[at] = source[at] + sign * predictAtEdge(heights, at);
    }
    for (const end = Math.min(rowEnd, heights.length); at < end; at++) {
      const north = at - ROW;
      const sum =
        northWeight * heights[north] +
        w0 * heights[at - 1] +
        w1 * heights[north - 1] +
        w2 * heights[north + 1] +
        w3 * heights[at - 2] +
        w4 * heights[north - ROW] +
        w5 * heights[north - 2] +
        w6 * heights[north - ROW - 1];
      target[at] = source[at] + sign * ((sum + half) >> WEIGHT_BITS);
    }
  }
}

export function toResiduals(
  heights: Int16Array,
  weights: number[],
): Int16Array {
  const residuals = new Int16Array(heights.length);
  addPredictions(heights, heights, residuals, weights, -1);
  return residuals;
}

/** Turns residuals back into heights, in place. */
export function restoreHeights(nodes: Int16Array, weights: number[]): void {
  addPredictions(nodes, nodes, nodes, weights, 1);
}

/** The neighbours' weights that predict this tile best, by least squares. */
export function fitWeights(heights: Int16Array): number[] {
  const count = WEIGHT_COUNT;
  // Normal equations, each row ending in its right-hand side.
  const normal = NEIGHBOURS.map(() => new Float64Array(count + 1));
  const rises = new Float64Array(count + 1);
  for (let row = 2; row < ROW; row += FIT_STRIDE) {
    for (let column = 2; column < ROW - 1; column += FIT_STRIDE) {
      const at = row * ROW + column;
      for (let i = 0; i < count; i++) {
        rises[i] = heights[at - NEIGHBOURS[i]] - heights[at - ROW];
      }
      rises[count] = heights[at] - heights[at - ROW];
      for (let i = 0; i < count; i++) {
        for (let j = 0; j <= count; j++) {
          normal[i][j] += rises[i] * rises[j];
        }
      }
    }
  }
  // Gauss-Seidel; the 1 keeps flat tiles solvable.
  const weights = NEIGHBOURS.map(() => 0);
  for (let sweep = 0; sweep < FIT_SWEEPS; sweep++) {
    normal.forEach((terms, i) => {
      const fitted = weights.reduce((sum, w, j) => sum + w * terms[j], 0);
      weights[i] += (terms[count] - fitted) / (terms[i] + 1);
    });
  }
  return weights.map(weight =>
    clamp(Math.round(weight * 2 ** WEIGHT_BITS), -MAX_WEIGHT, MAX_WEIGHT),
  );
}
