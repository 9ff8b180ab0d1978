import { RAD_PER_DEG } from '../geodesy/earth';
import { smoothstep } from '../maths';
import { Profile } from '../terrain/profile';
import type { RayWalker } from '../terrain/rayWalker';
import type { TerrainTile } from '../terrain/terrainTile';
import type { AngleRect } from './angleRect';
import { eastM, northM, type GroundFrame } from './groundFrame';

/** Pixels spread evenly over bearings and elevations. */
export interface PixelGrid {
  rect: AngleRect;
  columns: number;
  rows: number;
  /** Rows to a screen point, which sets the width of ridge lines. */
  rowsPerPt: number;
}

/**
 * What each pixel sees, column by column from the bottom up, in four 32-bit words:
 * the range in metres (0 is sky), metres east and north in the ground frame, and
 * four bytes: surface slot, ridge line, mist, and the share that a nearer crest covers.
 */
export interface DepthMap {
  words: Uint32Array;
  /** Rows from this one up are all sky. */
  skyRow: number;
}

export const WORDS_PER_PIXEL = 4;

const INK_SHIFT = 8;
const MIST_SHIFT = 16;
const CREST_SHIFT = 24;
const RIDGE_LINE_PT = 0.75;
const MIST_PT = 22;
/** A crest that hides less than this share of its range is not an edge. */
const SMALLEST_JUMP = 1.012;
const STEEPEST_DEG = 89.98;

function raiseByte(
  words: Uint32Array,
  at: number,
  shift: number,
  share: number,
): void {
  const value = (share * 255 + 0.5) | 0;
  if (value > ((words[at] >>> shift) & 255)) {
    words[at] = (words[at] & ~(255 << shift)) | (value << shift);
  }
}

class DepthPainter {
  readonly words: Uint32Array;
  skyRow = 0;
  private readonly floats: Float32Array;
  private readonly profile: Profile;
  private readonly rowSlopes: Float64Array;
  private readonly rowDeg: number;

  constructor(
    private readonly walker: RayWalker,
    private readonly grid: PixelGrid,
    private readonly frame: GroundFrame,
    private readonly slotOf: (tile: TerrainTile) => number,
  ) {
    const { rect, rows, columns } = grid;
    this.words = new Uint32Array(rows * columns * WORDS_PER_PIXEL);
    this.floats = new Float32Array(this.words.buffer);
    this.profile = new Profile(walker);
    this.rowDeg = (rect.top - rect.bottom) / rows;
    this.rowSlopes = new Float64Array(rows).map((_, row) => {
      const deg = rect.bottom + (row + 0.5) * this.rowDeg;
      return Math.tan(
        Math.max(-STEEPEST_DEG, Math.min(STEEPEST_DEG, deg)) * RAD_PER_DEG,
      );
    });
  }

  paintColumn(column: number): void {
    const { profile, grid } = this;
    profile.trace(columnBearing(grid, column), this.rowSlopes[grid.rows - 1]);
    const first = column * grid.rows * WORDS_PER_PIXEL;
    this.paintGround(first);
    for (let crest = 0; crest < profile.crestCount; crest++) {
      this.paintCrest(first, profile.crests[crest]);
    }
  }

  private paintGround(first: number): void {
    const { profile, rowSlopes } = this;
    const { tiles, count } = profile;
    let point = 1;
    let tile = null;
    let slot = 0;
    for (let row = 0; row < rowSlopes.length; row++) {
      const slope = rowSlopes[row];
      point = profile.firstReaching(slope, point);
      if (point === count) {
        this.skyRow = Math.max(this.skyRow, row + 1);
        return;
      }
      const rangeM = profile.rangeAt(slope, point);
      if (tiles[point] !== tile) {
        tile = tiles[point];
        slot = this.slotOf(tile);
      }
      this.setGround(first + row * WORDS_PER_PIXEL, rangeM, slot);
    }
    this.skyRow = rowSlopes.length;
  }

  private setGround(at: number, rangeM: number, slot: number): void {
    const { track } = this.walker;
    this.floats[at] = rangeM;
    this.floats[at + 1] = eastM(this.frame, track.x.at(rangeM));
    this.floats[at + 2] = northM(this.frame, track.y.at(rangeM));
    this.words[at + 3] = (this.words[at + 3] & ~255) | slot;
  }

  /** Smooths a crest's edge, with a thin line under it and mist behind it. */
  private paintCrest(first: number, point: number): void {
    const { profile, words, floats } = this;
    const { rect, rows, rowsPerPt } = this.grid;
    const nearM = profile.rangesM[point];
    const againstSky = point === profile.count - 1;
    const farM = againstSky ? 0 : profile.rangesM[point + 1];
    if (!againstSky && farM < nearM * SMALLEST_JUMP) {
      return;
    }
    const crestDeg = Math.atan(profile.slopeAt(point)) / RAD_PER_DEG;
    const edge = (crestDeg - rect.bottom) / this.rowDeg;
    const edgeRow = Math.floor(edge);
    const at = (row: number): number => first + row * WORDS_PER_PIXEL;
    if (edgeRow >= 0 && edgeRow < rows) {
      if (edge - edgeRow >= 0.5) {
        const behind = profile.tiles[againstSky ? point : point + 1];
        this.setGround(at(edgeRow), farM, this.slotOf(behind));
      }
      raiseByte(words, at(edgeRow) + 3, CREST_SHIFT, edge - edgeRow);
    }

    const ink = againstSky ? 0.6 : smoothstep(1.025, 1.18, farM / nearM);
    const lineFoot = edge - RIDGE_LINE_PT * rowsPerPt;
    for (
      let row = Math.max(0, Math.floor(lineFoot));
      row <= edgeRow && row < rows;
      row++
    ) {
      const rowTop = Math.min(edge, row + 1);
      const share = (rowTop - Math.max(lineFoot, row)) / (rowTop - row + 1e-6);
      raiseByte(words, at(row) + 3, INK_SHIFT, ink * share);
    }

    const mistRows = MIST_PT * rowsPerPt;
    const mistEnd =
      againstSky || farM < nearM + 1000 ? 0 : Math.min(rows, edge + mistRows);
    const hidden = smoothstep(1000, 2500, farM - nearM);
    for (let row = Math.max(0, edgeRow); row < mistEnd; row++) {
      const behindM = floats[at(row)];
      const left = 1 - Math.max(0, row - edge) / mistRows;
      const depth =
        smoothstep(1.2, 2, behindM / nearM) *
        smoothstep(1500, 9000, behindM - nearM);
      raiseByte(words, at(row) + 3, MIST_SHIFT, hidden * depth * left * left);
    }
  }
}

export function columnBearing(
  { rect, columns }: PixelGrid,
  column: number,
): number {
  return rect.left + ((column + 0.5) * (rect.right - rect.left)) / columns;
}

/** `slotOf` says where the GPU keeps a tile's surface. */
export function paintDepthMap(
  walker: RayWalker,
  grid: PixelGrid,
  frame: GroundFrame,
  slotOf: (tile: TerrainTile) => number,
): DepthMap {
  const painter = new DepthPainter(walker, grid, frame, slotOf);
  for (let column = 0; column < grid.columns; column++) {
    painter.paintColumn(column);
  }
  return { words: painter.words, skyRow: Math.min(painter.skyRow, grid.rows) };
}
