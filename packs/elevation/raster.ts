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
  /** The first of four samples, and their weights. */
  first: number;
  weights: number[];
}

export const MIN_SAMPLES = 4;

/** Catmull-Rom, with the samples continued in a straight line past each end. */
export function tapsAt(position: number, samples: number): Taps {
  const cell = Math.max(0, Math.min(samples - 2, Math.floor(position)));
  const t = position - cell;
  const cubic =
    t < 0 || t > 1
      ? [0, 1 - t, t, 0]
      : [
          (t * (t * (2 - t) - 1)) / 2,
          (t * t * (3 * t - 5) + 2) / 2,
          (t * (t * (4 - 3 * t) + 1)) / 2,
          (t * t * (t - 1)) / 2,
        ];
  if (cell > 0 && cell < samples - 2) {
    return { cell, share: t, first: cell - 1, weights: cubic };
  }
  const first = clamp(cell - 1, 0, samples - MIN_SAMPLES);
  const weights = [0, 0, 0, 0];
  cubic.forEach((weight, i) => {
    const sample = cell - 1 + i;
    const inside = clamp(sample, 0, samples - 1);
    weights[inside - first] += 2 * weight;
    weights[2 * inside - sample - first] -= weight;
  });
  return { cell, share: clamp(t, 0, 1), first, weights };
}

function unlessBlank(mask: Uint8Array): Uint8Array | null {
  return mask.some(value => value > 0) ? mask : null;
}

/** A source's heights, mended and ready to be sampled. */
export class Raster {
  readonly cellM: number;
  private readonly columns: number;
  private readonly heightsM: Float32Array;
  private readonly sea: Uint8Array | null;
  private readonly voidDepths: Uint8Array | null;

  /** Takes `heightsM` over. */
  constructor(grid: Grid, heightsM: Float32Array) {
    const cellM = gridCellM(grid);
    this.cellM = cellM;
    this.columns = grid.columns;
    this.heightsM = heightsM;
    voidSpikes(heightsM, grid.columns, cellM);
    this.voidDepths = unlessBlank(voidDepths(heightsM, grid.columns));
    fillVoids(heightsM, grid.columns);
    this.sea = unlessBlank(levelSea(heightsM, grid, cellM));
    restoreCrests(heightsM, grid.columns, cellM);
  }

  heightM(across: Taps, down: Taps): number {
    const { heightsM, columns } = this;
    const { weights } = across;
    let sum = 0;
    for (let i = 0; i < 4; i++) {
      const at = (down.first + i) * columns + across.first;
      sum +=
        down.weights[i] *
        (weights[0] * heightsM[at] +
          weights[1] * heightsM[at + 1] +
          weights[2] * heightsM[at + 2] +
          weights[3] * heightsM[at + 3]);
    }
    // A cubic's overshoot sharpens a crest, but would dig a moat along a shore.
    const at = down.cell * columns + across.cell;
    const floorM = Math.min(
      Math.min(heightsM[at], heightsM[at + 1]),
      Math.min(heightsM[at + columns], heightsM[at + columns + 1]),
    );
    return Math.max(sum, floorM);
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
