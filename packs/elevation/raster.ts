import { clamp } from '../../src/lib/maths';
import { restoreCrests } from './crests';
import { gridCellM, type Grid } from './grid';
import { levelSea } from './sea';
import { voidSpikes } from './spikes';
import { fillVoids, voidDepths } from './voids';

/** How to interpolate at one position along an axis. */
export interface Taps {
  /** The sample before the position, and the share of the way to the next. */
  cell: number;
  share: number;
  /** In the half cell past the last sample. */
  isBeyond: boolean;
  /** The first of four samples, and their weights. */
  first: number;
  weights: number[];
}

export const MIN_SAMPLES = 4;

/** Catmull-Rom, with the samples continued in a straight line past each end. */
export function tapsAt(position: number, samples: number): Taps {
  const cell = Math.max(0, Math.min(samples - 2, Math.floor(position)));
  const t = position - cell;
  const isBeyond = t < 0 || t > 1;
  const cubic = isBeyond
    ? [0, 1 - t, t, 0]
    : [
        (t * (t * (2 - t) - 1)) / 2,
        (t * t * (3 * t - 5) + 2) / 2,
        (t * (t * (4 - 3 * t) + 1)) / 2,
        (t * t * (t - 1)) / 2,
      ];
  if (cell > 0 && cell < samples - 2) {
    return { cell, share: t, isBeyond, first: cell - 1, weights: cubic };
  }
  const first = clamp(cell - 1, 0, samples - MIN_SAMPLES);
  const weights = [0, 0, 0, 0];
  cubic.forEach((weight, i) => {
    const sample = cell - 1 + i;
    const inside = clamp(sample, 0, samples - 1);
    weights[inside - first] += 2 * weight;
    weights[2 * inside - sample - first] -= weight;
  });
  return { cell, share: clamp(t, 0, 1), isBeyond, first, weights };
}

function unlessBlank(mask: Uint8Array): Uint8Array | null {
  return Buffer.alloc(mask.length).equals(mask) ? null : mask;
}

/** A source's heights, mended and ready to be sampled. */
export class Raster {
  readonly cellM: number;
  private readonly columns: number;
  private readonly heightsM: Float32Array;
  private readonly blendedRow: Float64Array;
  private readonly sea: Uint8Array | null;
  private readonly voidDepths: Uint8Array | null;

  /** Takes `heightsM` over. */
  constructor(grid: Grid, heightsM: Float32Array) {
    const cellM = gridCellM(grid);
    this.cellM = cellM;
    this.columns = grid.columns;
    this.heightsM = heightsM;
    this.blendedRow = new Float64Array(grid.columns);
    voidSpikes(heightsM, grid.columns, cellM);
    this.voidDepths = unlessBlank(voidDepths(heightsM, grid.columns));
    fillVoids(heightsM, grid.columns);
    this.sea = unlessBlank(levelSea(heightsM, grid, cellM));
    restoreCrests(heightsM, grid.columns, cellM);
  }

  /** Fills `out` with the heights where each of `acrosses` meets one row. */
  heightsAlong(acrosses: Taps[], down: Taps, out: Float64Array): void {
    const { heightsM, columns } = this;
    const [d0, d1, d2, d3] = down.weights;
    // Going down first lets the positions between the same columns share the work.
    const blended = this.blendedRow;
    let ready = 0;
    for (let i = 0; i < acrosses.length; i++) {
      const { first, cell, isBeyond, weights } = acrosses[i];
      if (first + MIN_SAMPLES < ready) ready = 0;
      for (let x = Math.max(ready, first); x < first + MIN_SAMPLES; x++) {
        const at = down.first * columns + x;
        blended[x] =
          d0 * heightsM[at] +
          d1 * heightsM[at + columns] +
          d2 * heightsM[at + 2 * columns] +
          d3 * heightsM[at + 3 * columns];
      }
      ready = first + MIN_SAMPLES;
      // A cubic's overshoot sharpens a crest, but would dig a moat along a shore.
      // Past the last sample a slope must run on, to meet the next tile's.
      const at = down.cell * columns + cell;
      const north = heightsM[at] < heightsM[at + 1] ? at : at + 1;
      const below = at + columns;
      const south = heightsM[below] < heightsM[below + 1] ? below : below + 1;
      out[i] = Math.max(
        weights[0] * blended[first] +
          weights[1] * blended[first + 1] +
          weights[2] * blended[first + 2] +
          weights[3] * blended[first + 3],
        isBeyond || down.isBeyond
          ? -Infinity
          : Math.min(heightsM[north], heightsM[south]),
      );
    }
  }

  /** With no sea and no void. */
  get isPlain(): boolean {
    return !this.sea && !this.voidDepths;
  }

  seaShare(across: Taps, down: Taps): number {
    return this.sea ? this.bilinear(this.sea, across, down) : 0;
  }

  voidDepthCells(across: Taps, down: Taps): number {
    return this.voidDepths ? this.bilinear(this.voidDepths, across, down) : 0;
  }

  private bilinear(values: Uint8Array, across: Taps, down: Taps): number {
    const at = down.cell * this.columns + across.cell;
    const below = at + this.columns;
    const north = values[at] + (values[at + 1] - values[at]) * across.share;
    const south =
      values[below] + (values[below + 1] - values[below]) * across.share;
    return north + (south - north) * down.share;
  }
}
