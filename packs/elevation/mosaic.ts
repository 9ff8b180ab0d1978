import path from 'node:path';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { BoundsIndex } from '../boundsIndex';
import type { Lattice } from '../lattice';
import { remembered } from '../remembered';
import { openElevation } from './catalogue';
import {
  finestZoomOf,
  gridBounds,
  gridCellM,
  gridColumnAt,
  gridRowAt,
  type ElevationSource,
} from './grid';
import { tapsAt, type Raster, type Taps } from './raster';
import { RasterCache } from './rasterCache';
import { fadeOf, type Fade, type Footprint } from './seams';

const RELIEF_DIR = path.join(__dirname, '..', 'relief');

const openRelief = remembered(openElevation);

/** A sample speaks for half a cell around it; a little more closes hairline gaps. */
const REACH_CELLS = 0.51;

export interface Layer extends Footprint {
  source: ElevationSource;
  finestZoom: number;
}

/** The ground at each node of a lattice. */
export interface Ground {
  heightsM: Float32Array;
  seaShare: Float32Array;
  /** The share that only the world relief could supply. */
  roughShare: Float32Array;
  /** Of the sources that were needed, the world relief aside. */
  coarsestCellM: number;
  /** How far the worst node lies inside a void that was bridged. */
  voidDepthM: number;
}

function toLayer(source: ElevationSource): Layer {
  return {
    source,
    bounds: gridBounds(source.grid, REACH_CELLS),
    cellM: gridCellM(source.grid),
    finestZoom: finestZoomOf(source.grid),
  };
}

/** One of a lattice's columns or rows, where it crosses a source. */
interface Line {
  index: number;
  degrees: number;
  taps: Taps;
}

interface Crossing {
  size: number;
  columns: Line[];
  rows: Line[];
}

function crossingOf(lattice: Lattice, { bounds, source }: Layer): Crossing {
  const { grid } = source;
  const midLon = (bounds.minLon + bounds.maxLon) / 2;
  const crossing: Crossing = { size: lattice.size, columns: [], rows: [] };
  for (let index = 0; index < lattice.size; index++) {
    const lat = lattice.lats[index];
    const lon =
      lattice.lons[index] +
      360 * Math.round((midLon - lattice.lons[index]) / 360);
    if (lon >= bounds.minLon && lon <= bounds.maxLon) {
      const taps = tapsAt(gridColumnAt(grid, lon), grid.columns);
      crossing.columns.push({ index, degrees: lon, taps });
    }
    if (lat >= bounds.minLat && lat <= bounds.maxLat) {
      const taps = tapsAt(gridRowAt(grid, lat), grid.rows);
      crossing.rows.push({ index, degrees: lat, taps });
    }
  }
  return crossing;
}

/** Gives a source its share of what is still unfilled at each node. Returns how many it completes. */
function blendIn(
  raster: Raster,
  fade: Fade | undefined,
  { size, columns, rows }: Crossing,
  ground: Ground,
  unfilled: Float32Array,
): number {
  const { heightsM, seaShare } = ground;
  let completed = 0;
  const acrosses = columns.map(({ taps }) => taps);
  const lons = columns.map(({ degrees }) => degrees);
  const [minLon, maxLon] = [Math.min(...lons), Math.max(...lons)];
  const rowM = new Float64Array(columns.length);
  const { isPlain } = raster;
  for (const row of rows) {
    const start = row.index * size;
    let i = 0;
    while (i < columns.length && unfilled[start + columns[i].index] === 0) i++;
    if (i === columns.length) continue;
    raster.heightsAlong(acrosses, row.taps, rowM);
    const lat = row.degrees;
    const isWhole = fade?.isWholeIn({
      minLat: lat,
      maxLat: lat,
      minLon,
      maxLon,
    });
    for (; i < columns.length; i++) {
      const { index, degrees, taps } = columns[i];
      const node = start + index;
      let share = unfilled[node];
      if (share === 0) continue;
      const depth = isPlain ? 0 : raster.voidDepthCells(taps, row.taps);
      if (fade && (depth > 0 || !isWhole))
        share *= fade.at(lat, degrees, depth);
      if (depth > 0 && share > 0) {
        ground.voidDepthM = Math.max(ground.voidDepthM, depth * raster.cellM);
      }
      heightsM[node] += share * rowM[i];
      if (!isPlain) seaShare[node] += share * raster.seaShare(taps, row.taps);
      unfilled[node] -= share;
      if (unfilled[node] === 0) completed++;
    }
  }
  return completed;
}

/** All elevation sources as one surface: the finest wins, and the world relief lies under all. */
export class Mosaic {
  /** Finest first. */
  readonly layers: Layer[];
  private readonly index: BoundsIndex<Layer>;
  private readonly relief: BoundsIndex<Layer>;
  private readonly fades = new Map<Layer, Fade>();

  private constructor(
    sources: ElevationSource[],
    relief: ElevationSource[],
    private readonly rasters: RasterCache,
  ) {
    this.layers = sources
      .map(toLayer)
      .sort((a, b) => Math.round(a.cellM) - Math.round(b.cellM));
    this.index = new BoundsIndex(this.layers, layer => layer.bounds);
    this.relief = new BoundsIndex(relief.map(toLayer), layer => layer.bounds);
    for (const layer of this.layers) {
      this.fades.set(layer, fadeOf(layer, this.index));
    }
  }

  static async over(
    sources: ElevationSource[],
    rasters: RasterCache = new RasterCache(),
  ): Promise<Mosaic> {
    return new Mosaic(sources, await openRelief(RELIEF_DIR), rasters);
  }

  /** Finest first, without the world relief. */
  layersWithin(bounds: Bounds): Layer[] {
    return this.index.within(bounds);
  }

  async sample(lattice: Lattice): Promise<Ground> {
    const nodes = lattice.size ** 2;
    const ground: Ground = {
      heightsM: new Float32Array(nodes),
      seaShare: new Float32Array(nodes),
      roughShare: new Float32Array(nodes),
      coarsestCellM: 0,
      voidDepthM: 0,
    };
    const unfilled = new Float32Array(nodes).fill(1);
    let remaining = nodes;
    for (const index of [this.index, this.relief]) {
      if (remaining === 0) break;
      if (index === this.relief) ground.roughShare.set(unfilled);
      for (const layer of index.within(lattice.bounds)) {
        if (remaining === 0) break;
        const raster = await this.rasters.of(layer.source);
        const crossing = crossingOf(lattice, layer);
        remaining -= blendIn(
          raster,
          this.fades.get(layer),
          crossing,
          ground,
          unfilled,
        );
        if (index === this.index) ground.coarsestCellM = layer.cellM;
      }
    }
    return ground;
  }
}
