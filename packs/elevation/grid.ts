import {
  fromMercator,
  mercatorY,
  type Bounds,
} from '../../src/lib/geodesy/mercator';
import { cellSizeM, FINEST_ZOOM } from '../../src/lib/pack/heightTile';
import { M_PER_DEG } from '../boundsIndex';

/** Where a source's samples lie. Rows run north to south. */
export interface Grid {
  projection: 'geographic' | 'mercator';
  columns: number;
  rows: number;
  /** Of the first column's samples, not of a pixel's edge. */
  westLon: number;
  stepLon: number;
  /** Of the first row's samples: degrees south, or `mercatorY`. */
  northY: number;
  stepY: number;
}

/** A file, or a block of a large one. Only `read` loads its heights. */
export interface ElevationSource {
  file: string;
  grid: Grid;
  /** Whom to credit, where that is known. */
  credits?: string[];
  /** Metres, row by row; NaN in voids. */
  read(): Promise<Float32Array>;
}

export function gridRowAt(grid: Grid, lat: number): number {
  const y = grid.projection === 'mercator' ? mercatorY(lat) : -lat;
  return (y - grid.northY) / grid.stepY;
}

export function gridColumnAt(grid: Grid, lon: number): number {
  return (lon - grid.westLon) / grid.stepLon;
}

export function gridLat(grid: Grid, row: number): number {
  const y = grid.northY + row * grid.stepY;
  return grid.projection === 'mercator' ? fromMercator(0, y).lat : -y;
}

/** The box of the samples, and `marginCells` beyond them. */
export function gridBounds(grid: Grid, marginCells: number): Bounds {
  return {
    minLon: grid.westLon - marginCells * grid.stepLon,
    maxLon: grid.westLon + (grid.columns - 1 + marginCells) * grid.stepLon,
    minLat: gridLat(grid, grid.rows - 1 + marginCells),
    maxLat: gridLat(grid, -marginCells),
  };
}

/** From north to south, in the grid's middle. */
export function gridCellM(grid: Grid): number {
  const row = grid.rows / 2;
  return (gridLat(grid, row - 0.5) - gridLat(grid, row + 0.5)) * M_PER_DEG;
}

/** Cells this much coarser at the equator are accepted, so that 1″ ends at zoom 12. */
const EQUATOR_SLACK = 1.25;

/** The first zoom that shows all of a source's detail. */
export function finestZoomOf(grid: Grid): number {
  const sourceM = gridCellM(grid);
  const lat = gridLat(grid, grid.rows / 2);
  let z = 0;
  while (
    z < FINEST_ZOOM &&
    cellSizeM(z, lat) > sourceM * 1.001 &&
    cellSizeM(z, 0) > sourceM * EQUATOR_SLACK
  ) {
    z++;
  }
  return z;
}
