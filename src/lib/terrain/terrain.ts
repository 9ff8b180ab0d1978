import { wrapTileX, type TileId } from '../geodesy/mercator';
import { RELIEF_ZOOM } from '../pack/chunkKey';
import {
  COVER_AMOUNT,
  COVER_IS_WATER,
  FINEST_ZOOM,
  TILE_NODES,
} from '../pack/heightTile';
import { prepareTile, type TerrainTile } from './terrainTile';

/** Stands in wherever the device has no tile at all. */
const SEA = prepareTile(
  { z: 0, x: 0, y: 0 },
  {
    heightsM: new Int16Array(TILE_NODES ** 2),
    cover: new Uint8Array(TILE_NODES ** 2).fill(COVER_IS_WATER | COVER_AMOUNT),
  },
);

/** The coarsest zoom of a pack. It is loaded first, to learn what is hidden. */
const SCOUTING_ZOOM = 7;

const SIDE = 2 ** FINEST_ZOOM;

/** A tile on the device, in memory or not. */
export interface TileEntry {
  id: TileId;
  tile: TerrainTile | null;
  /** The value of `Terrain.clock` when it was last read. */
  usedAt: number;
}

function entryKey(z: number, x: number, y: number): number {
  return (z * SIDE + y) * SIDE + x;
}

/**
 * The tile pyramid. Reading never waits: it gives the best tile in memory, and
 * readers put the tile that they would have preferred into `wanted`.
 */
export class Terrain {
  readonly wanted = new Set<TileEntry>();
  /** After `tileFor`: the finest tile that is on the device but not in memory, and the one to load first. */
  best: TileEntry | null = null;
  better: TileEntry | null = null;
  finestZoom = RELIEF_ZOOM;
  clock = 0;
  private readonly entries = new Map<number, TileEntry>();

  add(id: TileId): void {
    const entry = { id, tile: null, usedAt: 0 };
    this.entries.set(entryKey(id.z, id.x, id.y), entry);
    this.finestZoom = Math.max(this.finestZoom, id.z);
  }

  remove({ z, x, y }: TileId): void {
    this.entries.delete(entryKey(z, x, y));
  }

  /** `x` may lie beyond the 180° meridian. */
  tileFor(z: number, x: number, y: number): TerrainTile {
    this.best = this.better = null;
    const column = wrapTileX(x, z);
    const onMap = y >= 0 && y < 1 << z;
    for (let zoom = z; onMap && zoom >= RELIEF_ZOOM; zoom--) {
      const up = z - zoom;
      const entry = this.entries.get(entryKey(zoom, column >> up, y >> up));
      if (entry?.tile) {
        entry.usedAt = this.clock;
        return entry.tile;
      }
      if (entry && (!this.better || zoom === SCOUTING_ZOOM)) {
        this.best ??= entry;
        this.better = entry;
      }
    }
    return SEA;
  }

  /** Frees the longest-unused tiles beyond `keep`, sparing those used since `spareSince`. */
  trim(keep: number, spareSince: number): void {
    const inMemory = [...this.entries.values()].filter(entry => entry.tile);
    inMemory.sort((a, b) => b.usedAt - a.usedAt);
    for (const entry of inMemory.slice(keep)) {
      if (entry.usedAt < spareSince) {
        entry.tile = null;
      }
    }
  }
}
