import type { TileId } from '../geodesy/mercator';
import type { TileAnswer } from './sourceHealth';
import type { Catalogue, ChunkKey } from '../pack/chunkKey';
import type { TileSource } from '../records';
import type { StopListening, Watched } from '../signals';

/** The selected source, and its tiles on the device. */
export interface CachedImagery {
  source: TileSource;
  catalogue: Catalogue;
  /** A picture file as base64. Rejects if it cannot be read. */
  read(key: ChunkKey): Promise<string>;
}

/** Imagery as the 3D view reads it. */
export interface TileSupply {
  /** Replaced when the selection or the stored tiles change. Null is the plain terrain. */
  readonly cached: Watched<CachedImagery | null>;
  /** Never rejects. */
  fetch(
    source: TileSource,
    tile: TileId,
    signal: AbortSignal,
  ): Promise<TileAnswer>;
  /** Drops a tile of the selected source that began like a picture and is none. */
  discard(tile: TileId): void;
}

export interface ConnectionWatch {
  onConnectionChange(listener: (online: boolean) => void): StopListening;
}
