import {
  destination,
  VIEW_RANGE_M,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { tileAt, tileIsWithin, type TileId } from '../geodesy/mercator';
import {
  parseChunkKey,
  chunkKey,
  NAMES_ZOOM,
  type Catalogue,
  type ChunkKey,
} from '../pack/chunkKey';
import { decodeHeightTile } from '../pack/heightCodec';
import { decodePlaces } from '../pack/placesCodec';
import type { Place } from '../place';
import type { Standpoint, Viewpoint } from '../viewpoint';
import { standOn } from './standing';
import { Terrain, type TileEntry } from './terrain';
import { TerrainCursor } from './terrainCursor';
import { prepareTile } from './terrainTile';

export interface ChunkReader {
  /** Null if the chunk cannot be read. */
  read(key: ChunkKey): Promise<Uint8Array | null>;
  reportDamaged(key: ChunkKey): void;
}

/** About 200 KB each. */
const TILES_IN_MEMORY = 300;
/** Tiles read this recently belong to work in progress. */
const SPARED_MS = 1500;

/** The terrain and places on the device, loaded as questions about them need it. */
export class Landscape {
  readonly terrain = new Terrain();
  private catalogue: Catalogue = {};
  private readonly nameTiles = new Map<ChunkKey, TileId>();
  private readonly places = new Map<ChunkKey, Promise<Place[]>>();
  private readonly loading = new Map<TileEntry, Promise<void>>();

  constructor(private readonly chunks: ChunkReader) {}

  setCatalogue(catalogue: Catalogue): void {
    const before = this.catalogue;
    this.catalogue = { ...catalogue };
    for (const key of Object.keys(before)) {
      if (catalogue[key] !== before[key]) {
        this.forget(key);
      }
    }
    for (const key of Object.keys(catalogue)) {
      if (catalogue[key] !== before[key]) {
        const { kind, tile } = parseChunkKey(key);
        if (kind === 'elevation') {
          this.terrain.add(tile);
        } else if (kind === 'names') {
          this.nameTiles.set(key, tile);
        }
      }
    }
  }

  /** Runs `read` on the tiles in memory, and starts loading those that it lacked. */
  peek<Result>(read: () => Result): { result: Result; loads: Promise<void>[] } {
    this.terrain.clock = Date.now();
    this.terrain.wanted.clear();
    const result = read();
    return { result, loads: [...this.terrain.wanted].map(e => this.load(e)) };
  }

  /** Repeats `read` until it has had the best tile on the device everywhere it looked. */
  async settle<Result>(read: () => Result): Promise<Result> {
    for (;;) {
      const { result, loads } = this.peek(read);
      if (loads.length === 0) {
        return result;
      }
      await Promise.all(loads);
    }
  }

  /** Lets go of tiles and places that the eye has left behind. */
  tidy(eye: LatLon): void {
    this.terrain.trim(TILES_IN_MEMORY, Date.now() - SPARED_MS);
    for (const key of this.places.keys()) {
      if (!tileIsWithin(parseChunkKey(key).tile, eye, VIEW_RANGE_M)) {
        this.places.delete(key);
      }
    }
  }

  /** The places of every names chunk that `isNeeded` picks. */
  async placesIn(isNeeded: (tile: TileId) => boolean): Promise<Place[]> {
    const needed = [...this.nameTiles].filter(([, tile]) => isNeeded(tile));
    const lists = await Promise.all(needed.map(([key]) => this.placesOf(key)));
    return ([] as Place[]).concat(...lists);
  }

  async stand(viewpoint: Viewpoint): Promise<Standpoint> {
    const cursor = (): TerrainCursor => new TerrainCursor(this.terrain);
    const reach = [0, 90, 180, 270].map(bearing =>
      destination(viewpoint, bearing, viewpoint.snapM),
    );
    const [places] = await Promise.all([
      this.placesIn(tile => reach.some(point => holds(tile, point))),
      this.settle(() => cursor().heightAt(viewpoint)),
    ]);
    return this.settle(() => standOn(cursor(), viewpoint, places));
  }

  groundAt(position: LatLon): Promise<GeoPoint> {
    return this.settle(() => ({
      lat: position.lat,
      lon: position.lon,
      eleM: new TerrainCursor(this.terrain).heightAt(position),
    }));
  }

  private placesOf(key: ChunkKey): Promise<Place[]> {
    let places = this.places.get(key);
    if (!places) {
      places = this.decode(key, decodePlaces).then(found => found ?? []);
      this.places.set(key, places);
    }
    return places;
  }

  private load(entry: TileEntry): Promise<void> {
    let loading = this.loading.get(entry);
    if (!loading) {
      const key = chunkKey('elevation', entry.id);
      loading = this.decode(key, decodeHeightTile).then(tile => {
        entry.tile = tile && prepareTile(entry.id, tile);
        entry.usedAt = Date.now();
        this.loading.delete(entry);
      });
      this.loading.set(entry, loading);
    }
    return loading;
  }

  /** A chunk that fails is dropped until a catalogue lists it again. */
  async decode<Content>(
    key: ChunkKey,
    decoder: (bytes: Uint8Array) => Content,
  ): Promise<Content | null> {
    const revision = this.catalogue[key];
    const bytes = await this.chunks.read(key);
    try {
      if (bytes) {
        return decoder(bytes);
      }
    } catch {
      this.chunks.reportDamaged(key);
    }
    if (this.catalogue[key] === revision) {
      delete this.catalogue[key];
      this.forget(key);
    }
    return null;
  }

  private forget(key: ChunkKey): void {
    const { kind, tile } = parseChunkKey(key);
    if (kind === 'elevation') {
      this.terrain.remove(tile);
    }
    this.nameTiles.delete(key);
    this.places.delete(key);
  }
}

function holds(tile: TileId, point: LatLon): boolean {
  const { x, y } = tileAt(point, NAMES_ZOOM);
  return tile.x === x && tile.y === y;
}
