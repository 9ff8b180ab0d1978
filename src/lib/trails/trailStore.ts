import type { LatLon } from '../geodesy/earth';
import { tileIsWithin, type TileId } from '../geodesy/mercator';
import {
  chunkKey,
  parseChunkKey,
  type Catalogue,
  type ChunkKey,
} from '../pack/chunkKey';
import type { Landscape } from '../terrain/landscape';
import { LONGEST_EDGE_M } from './network';
import { decodeTrails } from './trailsCodec';
import { TrailTile } from './trailTile';

interface Entry {
  id: TileId;
  revision: string;
  tile: TrailTile | null;
  loading: Promise<TrailTile | null> | null;
}

/** The trails on the device, whichever areas brought them, loaded as they are needed. */
export class TrailStore {
  private entries = new Map<ChunkKey, Entry>();

  constructor(private readonly chunks: Pick<Landscape, 'decode'>) {}

  setCatalogue(catalogue: Catalogue): void {
    const before = this.entries;
    this.entries = new Map();
    for (const [key, revision] of Object.entries(catalogue)) {
      if (key.startsWith('features/')) {
        const known = before.get(key);
        const id = parseChunkKey(key).tile;
        this.entries.set(
          key,
          known?.revision === revision
            ? known
            : { id, revision, tile: null, loading: null },
        );
      }
    }
  }

  /** Null if the device lacks it, or cannot read it. */
  async load(id: TileId): Promise<TrailTile | null> {
    const key = chunkKey('features', id);
    const entry = this.entries.get(key);
    if (!entry) {
      return null;
    }
    return (entry.loading ??= this.chunks
      .decode(key, decodeTrails)
      .then(edges => {
        if (!edges && this.entries.get(key) === entry) {
          this.entries.delete(key);
        }
        return (entry.tile = edges && new TrailTile(id, edges));
      }));
  }

  /** The tiles whose trails may come within reach of a point. */
  async loadNear(point: LatLon, reachM: number): Promise<TrailTile[]> {
    const tiles = await Promise.all(
      this.near(point, reachM).map(({ id }) => this.load(id)),
    );
    return tiles.filter(tile => tile !== null);
  }

  /** Those of them that are in memory. */
  peekNear(point: LatLon, reachM: number): TrailTile[] {
    return this.near(point, reachM).flatMap(({ tile }) => tile ?? []);
  }

  /** Lets go of the tiles beyond reach. */
  tidy(point: LatLon, reachM: number): void {
    for (const entry of this.entries.values()) {
      if (entry.tile && !tileIsWithin(entry.id, point, reachM)) {
        entry.tile = entry.loading = null;
      }
    }
  }

  private near(point: LatLon, reachM: number): Entry[] {
    return [...this.entries.values()].filter(({ id }) =>
      tileIsWithin(id, point, reachM + LONGEST_EDGE_M),
    );
  }
}
