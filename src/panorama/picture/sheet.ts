import { overlap, type AngleRect } from '../../lib/picture/angleRect';
import type { PixelGrid } from '../../lib/picture/depthMap';
import {
  PATCH_INNER_PX,
  PATCH_PX,
  spotRect,
  spotsIn,
  type PatchSpot,
} from '../../lib/picture/patchGrid';
import type { Fineness } from '../../lib/terrain/rayWalker';
import type { Patch, PatchPool } from './patchPool';
import { MESH_DEG, type Picture, type Piece } from './picture';
import type { Stage } from './stage';

/** Patches above each other in one strip, which share their rays. */
export interface Run extends PatchSpot {
  rows: number;
}

/** Keeps a depth map within the smallest texture size that phones allow. */
const MAX_RUN_ROWS = 8;

export interface SheetPlan {
  strips: number;
  fineness: Fineness;
  rowsPerPt: number;
}

function withGutter(rect: AngleRect, rows: number): AngleRect {
  const pixelDeg = (rect.top - rect.bottom) / rows / PATCH_INNER_PX;
  return {
    left: rect.left - pixelDeg,
    right: rect.right + pixelDeg,
    bottom: rect.bottom - pixelDeg,
    top: rect.top + pixelDeg,
  };
}

/** The whole panorama of a standing eye at one resolution, shaded patch by patch as it is needed. */
export class Sheet implements Picture {
  released = false;
  private readonly patches = new Map<number, Patch>();
  private readonly seen = new Set<number>();
  private readonly ordered = new Set<number>();
  /** For each strip where it is known, the first row that is all sky. */
  private readonly skyRows = new Map<number, number>();

  constructor(
    private readonly pool: PatchPool,
    readonly stage: Stage,
    readonly plan: SheetPlan,
  ) {}

  get size(): number {
    return this.patches.size;
  }

  get stripsSeen(): number {
    return this.seen.size;
  }

  cover(region: AngleRect, pieces: Piece[]): AngleRect[] {
    const { strips } = this.plan;
    const sideDeg = 360 / strips;
    const meshDeg = sideDeg / Math.max(2, Math.ceil(sideDeg / MESH_DEG));
    const gaps = [];
    for (const spot of spotsIn(strips, region)) {
      const rect = spotRect(strips, spot);
      const shown = overlap(rect, region);
      const patch = this.patches.get(this.keyOf(spot));
      if (shown && patch) {
        this.pool.touch(patch);
        pieces.push({
          texture: patch.texture,
          spans: withGutter(rect, 1),
          shown,
          meshDeg,
        });
      } else if (shown && !this.isSky(spot)) {
        gaps.push(shown);
      }
    }
    return gaps;
  }

  /** The share of a region's patches that are finished. */
  readiness(region: AngleRect): number {
    const spots = spotsIn(this.plan.strips, region);
    const isDone = (spot: PatchSpot): boolean =>
      this.patches.has(this.keyOf(spot)) || this.isSky(spot);
    return spots.filter(isDone).length / spots.length;
  }

  /** Claims the missing patches of the strip nearest to a bearing, or returns null if none is missing. */
  order(region: AngleRect, bearingDeg: number): Run | null {
    const { strips } = this.plan;
    const middle = (bearingDeg / 360) * strips - 0.5;
    const missing = spotsIn(strips, region)
      .filter(spot => this.isMissing(spot))
      .sort((a, b) => Math.abs(a.strip - middle) - Math.abs(b.strip - middle));
    if (missing.length === 0) {
      return null;
    }
    const run = { ...missing[0], rows: 0 };
    for (const spot of missing) {
      if (
        spot.strip === run.strip &&
        spot.row === run.row + run.rows &&
        run.rows < MAX_RUN_ROWS
      ) {
        this.ordered.add(this.keyOf(spot));
        run.rows++;
      }
    }
    return run;
  }

  gridOf(run: Run): PixelGrid {
    const { strips, rowsPerPt } = this.plan;
    const { top } = spotRect(strips, { ...run, row: run.row + run.rows - 1 });
    return {
      rect: withGutter({ ...spotRect(strips, run), top }, run.rows),
      columns: PATCH_PX,
      rows: run.rows * PATCH_INNER_PX + 2,
      rowsPerPt,
    };
  }

  /** Notes where a run's sky begins, and returns how many of its patches have ground. */
  receive(run: Run, skyRow: number): number {
    const withGround = Math.min(
      run.rows,
      Math.ceil((skyRow - 1) / PATCH_INNER_PX),
    );
    // A higher run must not take back the sky that a lower one found.
    if (withGround < run.rows && !this.isSky(run)) {
      this.skyRows.set(this.wrapped(run.strip), run.row + withGround);
    }
    return withGround;
  }

  /** The texture to shade a patch into. */
  place(spot: PatchSpot): WebGLTexture {
    const key = this.keyOf(spot);
    const patch = this.pool.take(() => this.patches.delete(key));
    this.patches.set(key, patch);
    this.ordered.delete(key);
    this.seen.add(this.wrapped(spot.strip));
    return patch.texture;
  }

  release(): void {
    this.released = true;
    this.patches.forEach(patch => this.pool.giveBack(patch));
    this.patches.clear();
  }

  private isMissing(spot: PatchSpot): boolean {
    const key = this.keyOf(spot);
    const patch = this.patches.get(key);
    if (patch) {
      this.pool.touch(patch);
    }
    return !patch && !this.ordered.has(key) && !this.isSky(spot);
  }

  private isSky({ strip, row }: PatchSpot): boolean {
    return row >= (this.skyRows.get(this.wrapped(strip)) ?? Infinity);
  }

  private wrapped(strip: number): number {
    const { strips } = this.plan;
    return ((strip % strips) + strips) % strips;
  }

  private keyOf({ strip, row }: PatchSpot): number {
    return row * this.plan.strips + this.wrapped(strip);
  }
}
