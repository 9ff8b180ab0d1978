import { RAD_PER_DEG, wrap180 } from '../geodesy/earth';
import { clamp, lerp, smoothstep } from '../maths';
import {
  WORDS_PER_PIXEL,
  type DepthMap,
  type PixelGrid,
} from '../picture/depthMap';
import type { Stitch } from './drape';
import type { Pen } from './strand';

/**
 * Strokes are a list of corners: column, row, a column's width in rows, half the line's
 * width in rows, then red, green, blue and opacity. Zeros come before and after each stroke.
 */
export const FLOATS_PER_CORNER = 8;

export interface DrapedStrand {
  pen: Pen;
  stitches: Stitch[];
}

/** Ground this little nearer than a line is the ground that it lies on. */
const OWN_GROUND = 0.985;
const MOST_TESTS_PER_LEG = 64;
const LIFT_PEN = new Array<number>(FLOATS_PER_CORNER).fill(0);

interface Spot {
  column: number;
  row: number;
  rangeM: number;
}

/** How far outside a grid a line can run and still colour it. */
export function marginPx({ widthPt }: Pen, { rowsPerPt }: PixelGrid): number {
  return widthPt * rowsPerPt + 2;
}

function between(from: Spot, to: Spot, share: number): Spot {
  return {
    column: lerp(from.column, to.column, share),
    row: lerp(from.row, to.row, share),
    rangeM: lerp(from.rangeM, to.rangeM, share),
  };
}

class Tracer {
  readonly corners = [...LIFT_PEN];
  private readonly rangesM: Float32Array;
  private readonly columnDeg: number;
  private readonly rowDeg: number;
  private isDown = false;

  constructor(
    private readonly grid: PixelGrid,
    { words }: DepthMap,
  ) {
    this.rangesM = new Float32Array(words.buffer);
    this.columnDeg = (grid.rect.right - grid.rect.left) / grid.columns;
    this.rowDeg = (grid.rect.top - grid.rect.bottom) / grid.rows;
  }

  trace({ pen, stitches }: DrapedStrand): void {
    const { columns, rows } = this.grid;
    const margin = marginPx(pen, this.grid);
    const misses = (a: number, b: number, size: number): boolean =>
      Math.max(a, b) < -margin || Math.min(a, b) > size + margin;
    let from = this.spotOf(stitches[0]);
    for (let index = 1; index < stitches.length; index++) {
      const to = this.spotOf(stitches[index]);
      const passesBehind =
        Math.abs(to.column - from.column) * this.columnDeg > 180;
      if (
        passesBehind ||
        from.rangeM > pen.rangeM ||
        misses(from.column, to.column, columns) ||
        misses(from.row, to.row, rows)
      ) {
        this.lift();
      } else {
        this.traceLeg(from, to, pen);
      }
      from = to;
    }
    this.lift();
  }

  private traceLeg(from: Spot, to: Spot, pen: Pen): void {
    const lengthPx = Math.max(
      Math.abs(to.column - from.column),
      Math.abs(to.row - from.row),
    );
    const tests = clamp(Math.ceil(lengthPx), 1, MOST_TESTS_PER_LEG);
    for (let test = 0; test < tests; test++) {
      const isSeen = this.sees(between(from, to, (test + 0.5) / tests));
      if (isSeen !== this.isDown) {
        if (isSeen || test > 0) {
          this.addCorner(between(from, to, test / tests), pen);
        }
        if (!isSeen) {
          this.lift();
        }
      }
    }
    if (this.isDown) {
      this.addCorner(to, pen);
    }
  }

  /** Asks the pixel above: on ground seen at a flat angle, a spot's own may show ground well before it. */
  private sees({ column, row, rangeM }: Spot): boolean {
    const { columns, rows } = this.grid;
    const pixel =
      clamp(Math.floor(column), 0, columns - 1) * rows +
      clamp(Math.floor(row + 1), 0, rows - 1);
    const groundM = this.rangesM[pixel * WORDS_PER_PIXEL];
    return groundM === 0 || groundM >= rangeM * OWN_GROUND;
  }

  private spotOf({ bearingDeg, slope, rangeM }: Stitch): Spot {
    const { rect, columns } = this.grid;
    const turnDeg = wrap180(bearingDeg - (rect.left + rect.right) / 2);
    return {
      column: columns / 2 + turnDeg / this.columnDeg,
      row: (Math.atan(slope) / RAD_PER_DEG - rect.bottom) / this.rowDeg,
      rangeM,
    };
  }

  private addCorner({ column, row, rangeM }: Spot, pen: Pen): void {
    const { rect, rowsPerPt } = this.grid;
    const level = Math.cos((rect.bottom + row * this.rowDeg) * RAD_PER_DEG);
    this.corners.push(
      column,
      row,
      (Math.max(level, 0.02) * this.columnDeg) / this.rowDeg,
      (pen.widthPt * rowsPerPt) / 2,
      ...pen.rgb,
      smoothstep(pen.rangeM, pen.rangeM / 4, rangeM),
    );
    this.isDown = true;
  }

  private lift(): void {
    if (this.isDown) {
      this.corners.push(...LIFT_PEN);
      this.isDown = false;
    }
  }
}

/** The parts of lines that a depth map's terrain does not hide, in its pixels. */
export function strokesOn(
  strands: DrapedStrand[],
  grid: PixelGrid,
  depthMap: DepthMap,
): Float32Array {
  const tracer = new Tracer(grid, depthMap);
  strands.forEach(strand => tracer.trace(strand));
  return new Float32Array(tracer.corners);
}
