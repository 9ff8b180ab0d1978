import { dropM, VIEW_RANGE_M, type GeoPoint } from '../geodesy/earth';
import { worldWidthM } from '../geodesy/mercator';
import { clamp } from '../maths';
import { cellSizeM } from '../pack/heightTile';
import { GroundTrack } from './groundTrack';
import type { Terrain } from './terrain';
import { TerrainCursor, zoomForCell } from './terrainCursor';
import {
  NARROW_BLOCK_CELLS,
  NARROW_BLOCKS,
  UNKNOWN_TOP_M,
  WIDE_BLOCK_CELLS,
  WIDE_BLOCKS,
} from './terrainTile';

export interface Fineness {
  /** Terrain at distance d is read from cells of at most d / detail, where the device has them. */
  detail: number;
  /** Samples for each cell crossed. */
  samplesPerCell: number;
  /** Close to the eye, steps are this share of the distance. */
  nearStep: number;
}

/** Takes something off the near ground. */
export interface Carving {
  readonly reachM: number;
  aim(bearingDeg: number): void;
  depthM(cursor: TerrainCursor, rangeM: number, slope: number): number;
}

/** Sightlines, and the picture at ordinary zoom. */
export const STANDARD: Fineness = {
  detail: 600,
  samplesPerCell: 1.5,
  nearStep: 0.014,
};

const FINEST_DOUBLINGS = 3;

/** The detail that keeps cells within about three pixels. */
export function detailFor(pixelsPerRad: number): number {
  const doublings = Math.ceil(Math.log2(pixelsPerRad / 3 / STANDARD.detail));
  return STANDARD.detail * 2 ** clamp(doublings, 0, FINEST_DOUBLINGS);
}

const FIRST_RUNG_M = 2;
const SHORTEST_STEP_M = 1;
/** A coarse tile's ridges may be this many of its cells lower than the real ones. */
const STAND_IN_ERROR_CELLS = 0.4;

export function zoomAtRange(
  rangeM: number,
  detail: number,
  lat: number,
): number {
  return zoomForCell(rangeM / detail, lat);
}

/** The distances at which every ray samples, so that neighbouring rays agree. */
export interface Ladder {
  rangesM: Float64Array;
  zooms: Uint8Array;
}

export function ladderFor(
  terrain: Terrain,
  lat: number,
  { detail, samplesPerCell, nearStep }: Fineness,
): Ladder {
  const rangesM = [];
  const zooms = [];
  let zoom = terrain.finestZoom;
  let cellM = cellSizeM(zoom, lat);
  for (let rangeM = FIRST_RUNG_M; rangeM < VIEW_RANGE_M;) {
    if (rangeM >= 2 * cellM * detail) {
      zoom = zoomAtRange(rangeM, detail, lat);
      cellM = cellSizeM(zoom, lat);
    }
    rangesM.push(rangeM);
    zooms.push(zoom);
    rangeM += Math.min(
      Math.max(rangeM * nearStep, SHORTEST_STEP_M),
      cellM / samplesPerCell,
    );
  }
  return { rangesM: Float64Array.from(rangesM), zooms: Uint8Array.from(zooms) };
}

/** Walks outward from an eye along one bearing at a time. Pictures and sightlines share it. */
export class RayWalker {
  readonly track: GroundTrack;
  readonly cursor: TerrainCursor;
  /** The rung at which the last search stopped. */
  rung = -1;
  /** The terrain's apparent height over the eye's level there. */
  riseM = 0.5;
  private readonly worldM: number;

  /** With `wary`, land known only from the world relief stops every ray. */
  constructor(
    terrain: Terrain,
    readonly eye: GeoPoint,
    readonly ladder: Ladder,
    private readonly wary: boolean,
    private readonly carving: Carving | null = null,
  ) {
    this.track = new GroundTrack(eye);
    this.cursor = new TerrainCursor(terrain);
    this.worldM = worldWidthM(eye.lat);
  }

  aim(bearingDeg: number): void {
    this.track.aim(bearingDeg);
    this.carving?.aim(bearingDeg);
    this.rung = -1;
  }

  riseAt(rangeM: number, zoom: number): number {
    this.cursor.moveTo(this.track.x.at(rangeM), this.track.y.at(rangeM), zoom);
    return this.carved(
      rangeM,
      this.cursor.heightM() - dropM(rangeM) - this.eye.eleM,
    );
  }

  private carved(rangeM: number, riseM: number): number {
    const { carving } = this;
    return carving && rangeM > 0 && rangeM < carving.reachM
      ? riseM - carving.depthM(this.cursor, rangeM, riseM / rangeM)
      : riseM;
  }

  riseAtRung(rung: number): number {
    return this.riseAt(this.ladder.rangesM[rung], this.ladder.zooms[rung]);
  }

  /** Goes on to the next rung where terrain rises above a line of this slope. False if none does before `limitM`. */
  nextAbove(slope: number, limitM: number): boolean {
    const { cursor, track } = this;
    const { rangesM, zooms } = this.ladder;
    const eyeM = this.eye.eleM;
    const count = rangesM.length;
    let rung = this.rung + 1;
    while (rung < count && rangesM[rung] < limitM) {
      const rangeM = rangesM[rung];
      cursor.moveTo(track.x.at(rangeM), track.y.at(rangeM), zooms[rung]);
      const levelM = eyeM + dropM(rangeM);
      const lineM = levelM + slope * rangeM;
      const tops = this.wary ? cursor.tile.trustedTops : cursor.tile.tops;
      const topM =
        tops.narrowM[
          ((cursor.row / NARROW_BLOCK_CELLS) | 0) * NARROW_BLOCKS +
            ((cursor.column / NARROW_BLOCK_CELLS) | 0)
        ];
      const doubtM = cursor.better
        ? (STAND_IN_ERROR_CELLS * this.worldM) / cursor.cellsPerWorld
        : 0;
      if (topM + doubtM >= lineM) {
        const heightM = cursor.heightM();
        const riseM =
          heightM > lineM
            ? this.carved(rangeM, heightM - levelM)
            : heightM - levelM;
        if (riseM > slope * rangeM || topM === UNKNOWN_TOP_M) {
          this.rung = rung;
          this.riseM = riseM;
          return true;
        }
        rung++;
        continue;
      }
      const wideTopM =
        tops.wideM[
          ((cursor.row / WIDE_BLOCK_CELLS) | 0) * WIDE_BLOCKS +
            ((cursor.column / WIDE_BLOCK_CELLS) | 0)
        ];
      const wide = wideTopM + doubtM < lineM;
      let clearM = this.blockLeftM(
        rangeM,
        wide ? WIDE_BLOCK_CELLS : NARROW_BLOCK_CELLS,
      );
      if (slope < 0) {
        const headroomM = lineM - doubtM - (wide ? wideTopM : topM);
        clearM = Math.min(clearM, headroomM / -slope);
      }
      const resumeM = rangeM + clearM;
      const zoom = zooms[rung++];
      while (
        rung + 16 < count &&
        rangesM[rung + 16] < resumeM &&
        zooms[rung + 16] === zoom
      ) {
        rung += 16;
      }
      while (rung < count && rangesM[rung] < resumeM && zooms[rung] === zoom) {
        rung++;
      }
    }
    this.rung = rung;
    return false;
  }

  /** The distance from the cursor to where the ray leaves its block. */
  private blockLeftM(rangeM: number, cells: number): number {
    const { column, row, cellsPerWorld } = this.cursor;
    const east = this.track.x.slopeAt(rangeM) * cellsPerWorld;
    const south = this.track.y.slopeAt(rangeM) * cellsPerWorld;
    const intoColumn = column - ((column / cells) | 0) * cells;
    const intoRow = row - ((row / cells) | 0) * cells;
    return Math.min(
      (east > 0 ? cells - intoColumn : intoColumn) / (Math.abs(east) + 1e-12),
      (south > 0 ? cells - intoRow : intoRow) / (Math.abs(south) + 1e-12),
    );
  }
}
