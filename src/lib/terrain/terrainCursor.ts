import type { LatLon } from '../geodesy/earth';
import { mercatorX, mercatorY } from '../geodesy/mercator';
import { clamp } from '../maths';
import { RELIEF_ZOOM } from '../pack/chunkKey';
import { cellSizeM, FINEST_ZOOM, TILE_CELLS } from '../pack/heightTile';
import type { Terrain, TileEntry } from './terrain';
import { surfaceHeightM, type TerrainTile } from './terrainTile';

/** The coarsest zoom whose cells are no larger than `cellM`. */
export function zoomForCell(cellM: number, lat: number): number {
  const zoom = Math.ceil(Math.log2(cellSizeM(0, lat) / cellM));
  return clamp(zoom, RELIEF_ZOOM, FINEST_ZOOM);
}

/** A position on the terrain that is cheap to move a little. */
export class TerrainCursor {
  /** On the Mercator unit square. */
  x = 0.5;
  y = 0.5;
  tile: TerrainTile;
  /** Within `tile`, in cells. */
  column = 0.5;
  row = 0.5;
  /** Cells of `tile`'s zoom across the unit square. */
  cellsPerWorld = 1.5;
  better: TileEntry | null = null;
  private best: TileEntry | null = null;
  private zoom = -1;
  private tileX = 0;
  private tileY = 0;
  private originColumn = 0;
  private originRow = 0;
  private betterIsWanted = false;

  constructor(private readonly terrain: Terrain) {
    this.tile = terrain.tileFor(0, 0, 0);
  }

  /** To a point of the Mercator unit square, in the best tile up to `zoom`. */
  moveTo(x: number, y: number, zoom: number): void {
    const tileX = Math.floor(x * (1 << zoom));
    const tileY = Math.floor(y * (1 << zoom));
    if (tileX !== this.tileX || tileY !== this.tileY || zoom !== this.zoom) {
      this.enter(tileX, tileY, zoom);
    }
    this.x = x;
    this.y = y;
    this.column = x * this.cellsPerWorld - this.originColumn;
    this.row = y * this.cellsPerWorld - this.originRow;
  }

  moveToPlace({ lat, lon }: LatLon, zoom: number = FINEST_ZOOM): void {
    this.moveTo(mercatorX(lon), mercatorY(lat), zoom);
  }

  heightM(): number {
    this.want();
    return surfaceHeightM(this.tile.heightsM, this.column, this.row);
  }

  heightAt(position: LatLon, zoom: number = FINEST_ZOOM): number {
    this.moveToPlace(position, zoom);
    // A given point needs its tile, hidden or not, so there is nothing to scout for.
    if (this.best) {
      this.terrain.wanted.add(this.best);
    }
    return this.heightM();
  }

  /** Asks for the better tile here, if there is one. */
  want(): void {
    if (this.better && !this.betterIsWanted) {
      this.terrain.wanted.add(this.better);
      this.betterIsWanted = true;
    }
  }

  private enter(tileX: number, tileY: number, zoom: number): void {
    this.tileX = tileX;
    this.tileY = tileY;
    this.zoom = zoom;
    this.tile = this.terrain.tileFor(zoom, tileX, tileY);
    this.best = this.terrain.best;
    this.better = this.terrain.better;
    this.betterIsWanted = false;
    const up = zoom - this.tile.z;
    this.cellsPerWorld = TILE_CELLS << this.tile.z;
    this.originColumn = (tileX >> up) * TILE_CELLS;
    this.originRow = (tileY >> up) * TILE_CELLS;
  }
}
