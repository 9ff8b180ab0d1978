import { RAD_PER_DEG, wrap180, type LatLon } from '../src/lib/geodesy/earth';
import {
  fromMercator,
  mercatorY,
  type Bounds,
  type TileId,
} from '../src/lib/geodesy/mercator';
import { TILE_APRON, TILE_CELLS, TILE_NODES } from '../src/lib/pack/heightTile';
import { M_PER_DEG } from './boundsIndex';

/**
 * A square of the nodes of one zoom. Everything that the builder computes for a node depends on
 * that node's position alone, which is why a tile's apron equals its neighbour's nodes.
 */
export class Lattice {
  readonly z: number;
  /** Nodes along a side. */
  readonly size: number;
  /** West to east; they run past ±180° rather than jump. */
  readonly lons: number[] = [];
  /** North to south. */
  readonly lats: number[] = [];
  readonly bounds: Bounds;
  private readonly firstColumn: number;
  private readonly firstRow: number;
  private readonly worldCells: number;

  constructor(z: number, firstColumn: number, firstRow: number, size: number) {
    this.z = z;
    this.size = size;
    this.firstColumn = firstColumn;
    this.firstRow = firstRow;
    this.worldCells = TILE_CELLS * 2 ** z;
    for (let i = 0; i < size; i++) {
      this.lons.push(((firstColumn + i) / this.worldCells) * 360 - 180);
      this.lats.push(fromMercator(0, (firstRow + i) / this.worldCells).lat);
    }
    this.bounds = {
      minLon: this.lons[0],
      maxLon: this.lons[size - 1],
      minLat: this.lats[size - 1],
      maxLat: this.lats[0],
    };
  }

  static ofTile({ z, x, y }: TileId): Lattice {
    return new Lattice(
      z,
      x * TILE_CELLS - TILE_APRON,
      y * TILE_CELLS - TILE_APRON,
      TILE_NODES,
    );
  }

  /** Centred on the node nearest to a position. */
  static around({ lat, lon }: LatLon, z: number, reachCells: number): Lattice {
    const worldCells = TILE_CELLS * 2 ** z;
    return new Lattice(
      z,
      Math.round(((lon + 180) / 360) * worldCells) - reachCells,
      Math.round(mercatorY(lat) * worldCells) - reachCells,
      2 * reachCells + 1,
    );
  }

  /** The whole turns that bring a longitude next to the lattice. */
  turnDeg(lon: number): number {
    return 360 * Math.round((this.lons[this.size >> 1] - lon) / 360);
  }

  /** Fractional. The longitude is taken as it is: add `turnDeg` first. */
  columnAt(lon: number): number {
    return ((lon + 180) / 360) * this.worldCells - this.firstColumn;
  }

  rowAt(lat: number): number {
    return mercatorY(lat) * this.worldCells - this.firstRow;
  }

  /** Where another lattice's first node lies, exactly, in this one's cells. */
  offsetOf(other: Lattice): { columns: number; rows: number } {
    const scale = 2 ** (this.z - other.z);
    const columns = other.firstColumn * scale - this.firstColumn;
    return {
      columns:
        columns - this.worldCells * Math.round(columns / this.worldCells),
      rows: other.firstRow * scale - this.firstRow,
    };
  }

  /** The index of the nearest node, or null where that is outside. */
  nodeAt({ lat, lon }: LatLon): number | null {
    const column = Math.round(this.columnAt(lon + this.turnDeg(lon)));
    const row = Math.round(this.rowAt(lat));
    const isInside =
      Math.min(column, row) >= 0 && Math.max(column, row) < this.size;
    return isInside ? row * this.size + column : null;
  }

  positionOf(node: number): LatLon {
    return {
      lat: this.lats[Math.floor(node / this.size)],
      lon: wrap180(this.lons[node % this.size]),
    };
  }

  forNodesWithin(
    centre: LatLon,
    radiusM: number,
    visit: (node: number, rangeM: number) => void,
  ): void {
    const { size, lons, lats } = this;
    const lon = centre.lon + this.turnDeg(centre.lon);
    const mPerLonDeg = M_PER_DEG * Math.cos(centre.lat * RAD_PER_DEG);
    const west = Math.floor(this.columnAt(lon - radiusM / mPerLonDeg));
    const east = Math.ceil(this.columnAt(lon + radiusM / mPerLonDeg));
    for (let row = 0; row < size; row++) {
      const northM = (lats[row] - centre.lat) * M_PER_DEG;
      if (Math.abs(northM) > radiusM) continue;
      for (let i = Math.max(west, 0); i <= Math.min(east, size - 1); i++) {
        const eastM = (lons[i] - lon) * mPerLonDeg;
        const rangeM = Math.sqrt(eastM * eastM + northM * northM);
        if (rangeM <= radiusM) visit(row * size + i, rangeM);
      }
    }
  }
}
