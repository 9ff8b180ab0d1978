import path from 'node:path';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { BoundsIndex } from '../boundsIndex';
import type { Lattice } from '../lattice';
import { openElevation } from './catalogue';
import {
  finestZoomOf,
  gridBounds,
  gridCellM,
  gridColumnAt,
  gridRowAt,
  type ElevationSource,
} from './grid';
import { Raster, tapsAt, type Taps } from './raster';
import { edgeFade, type Footprint } from './seams';

const RELIEF_DIR = path.join(__dirname, '..', 'relief');

/** Samples kept in memory, at 6 bytes each. */
const CACHED_SAMPLES = 110e6;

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
}

function toLayer(source: ElevationSource): Layer {
  return {
    source,
    bounds: gridBounds(source.grid, REACH_CELLS),
    cellM: gridCellM(source.grid),
    finestZoom: finestZoomOf(source.grid),
  };
}

/** The lattice's columns or rows that lie between two coordinates. */
function linesBetween(
  coordinates: Float64Array,
  min: number,
  max: number,
  tapsOf: (coordinate: number) => Taps,
): { index: number; coordinate: number; taps: Taps }[] {
  return Array.from(coordinates).flatMap((coordinate, index) =>
    coordinate >= min && coordinate <= max
      ? [{ index, coordinate, taps: tapsOf(coordinate) }]
      : [],
  );
}

/** All elevation sources as one surface: the finest wins, and the world relief lies under all. */
export class Mosaic {
  /** Finest first. */
  readonly layers: Layer[];
  private readonly index: BoundsIndex<Layer>;
  private readonly relief: BoundsIndex<Layer>;
  private readonly fades = new Map<Layer, ReturnType<typeof edgeFade>>();
  /** Least recently used first. */
  private readonly rasters = new Map<Layer, Raster>();
  private cachedSamples = 0;

  private constructor(sources: ElevationSource[], relief: ElevationSource[]) {
    this.layers = sources
      .map(toLayer)
      .sort((a, b) => Math.round(a.cellM) - Math.round(b.cellM));
    this.index = new BoundsIndex(this.layers, layer => layer.bounds);
    this.relief = new BoundsIndex(relief.map(toLayer), layer => layer.bounds);
    for (const layer of this.layers) {
      this.fades.set(layer, edgeFade(layer, this.index));
    }
  }

  static async over(sources: ElevationSource[]): Promise<Mosaic> {
    return new Mosaic(sources, await openElevation(RELIEF_DIR));
  }

  /** Finest first, without the world relief. */
  layersWithin(bounds: Bounds): Layer[] {
    return this.index.within(bounds);
  }

  async sample(lattice: Lattice): Promise<Ground> {
    const nodes = lattice.size ** 2;
    const ground = {
      heightsM: new Float32Array(nodes),
      seaShare: new Float32Array(nodes),
    };
    const unfilled = new Float32Array(nodes).fill(1);
    for (const layer of this.index.within(lattice.bounds)) {
      await this.blendIn(layer, lattice, ground, unfilled);
    }
    const roughShare = unfilled.slice();
    for (const layer of this.relief.within(lattice.bounds)) {
      await this.blendIn(layer, lattice, ground, unfilled);
    }
    return { ...ground, roughShare };
  }

  private async blendIn(
    layer: Layer,
    lattice: Lattice,
    { heightsM, seaShare }: Omit<Ground, 'roughShare'>,
    unfilled: Float32Array,
  ): Promise<void> {
    if (!unfilled.some(share => share > 0)) return;
    const { bounds } = layer;
    const { grid } = layer.source;
    const midLon = (bounds.minLon + bounds.maxLon) / 2;
    const columns = linesBetween(
      lattice.lons.map(lon => lon + 360 * Math.round((midLon - lon) / 360)),
      bounds.minLon,
      bounds.maxLon,
      lon => tapsAt(gridColumnAt(grid, lon), grid.columns),
    );
    const rows = linesBetween(lattice.lats, bounds.minLat, bounds.maxLat, lat =>
      tapsAt(gridRowAt(grid, lat), grid.rows),
    );
    const fade = this.fades.get(layer);
    const raster = await this.rasterOf(layer);
    for (const row of rows) {
      for (const { index, coordinate, taps } of columns) {
        const node = row.index * lattice.size + index;
        if (unfilled[node] === 0) continue;
        const share =
          unfilled[node] *
          raster.trust(taps, row.taps) *
          (fade ? fade(row.coordinate, coordinate) : 1);
        heightsM[node] += share * raster.heightM(taps, row.taps);
        seaShare[node] += share * raster.seaShare(taps, row.taps);
        unfilled[node] -= share;
      }
    }
  }

  private async rasterOf(layer: Layer): Promise<Raster> {
    const samplesOf = ({ source: { grid } }: Layer): number =>
      grid.columns * grid.rows;
    let raster = this.rasters.get(layer);
    this.rasters.delete(layer);
    if (!raster) {
      this.cachedSamples += samplesOf(layer);
      for (const oldest of this.rasters.keys()) {
        if (this.cachedSamples <= CACHED_SAMPLES) break;
        this.rasters.delete(oldest);
        this.cachedSamples -= samplesOf(oldest);
      }
      raster = new Raster(layer.source.grid, await layer.source.read());
    }
    this.rasters.set(layer, raster);
    return raster;
  }
}
