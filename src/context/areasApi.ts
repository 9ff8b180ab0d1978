import type { LatLon } from '../lib/geodesy/earth';
import type { AreaId } from '../lib/pack/area';
import type { Catalogue, ChunkKey } from '../lib/pack/chunkKey';

/** The chunks on the device, as the 3D view reads them. */
export interface ChunkSource {
  catalogue(): Catalogue;
  /** Called a few times a second at most. Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
  /** The file's bytes as base64. Rejects if it cannot be read. */
  read(key: ChunkKey): Promise<string>;
  /** Drops the chunk, and marks the areas that need it as to be downloaded again. */
  reportDamaged(key: ChunkKey): void;
}

export interface Downloads {
  /** Starts or resumes. Chunks near `viewer` come before far ones. */
  start(areaId: AreaId, viewer?: LatLon): void;
  stop(areaId: AreaId): void;
  remove(areaId: AreaId): Promise<void>;
}
