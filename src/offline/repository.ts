import type { ContentId } from '../lib/downloads/contentId';
import type { AreaId } from '../lib/pack/area';
import type { Catalogue } from '../lib/pack/chunkKey';
import type {
  Area,
  AreaChunk,
  AreaState,
  Marker,
  PlaceInfo,
  TileSource,
  Track,
  TrackSummary,
} from '../lib/records';

/** The origin of chunks from the pack host. Imagery has its tile source's id. */
export const PACK_ORIGIN = 'pack';

export type ListedChunk = Pick<AreaChunk, 'key' | 'contentId' | 'bytes'>;

export interface StorageUse {
  /** Each stored chunk counted once. */
  totalBytes: number;
  /** What deleting that area alone would free. */
  freeableBytes: Record<AreaId, number>;
}

export interface AreaRecords {
  /** In the order in which they were first saved. */
  list(): Promise<Area[]>;
  save(area: AreaState): Promise<void>;
  /** Also forgets the chunks that no other area needs. */
  remove(id: AreaId): Promise<void>;
}

/** What each area needs, and which of that is on the device. Content is shared. */
export interface ChunkRecords {
  /**
   * Replaces what the area needs from that origin. Stored chunks that the new list
   * lacks stay in use as outdated ones, until `dropOutdated`.
   */
  setNeeded(
    areaId: AreaId,
    origin: string,
    chunks: ListedChunk[],
  ): Promise<void>;
  needed(areaId: AreaId): Promise<AreaChunk[]>;
  /** Adds chunks whose files are written to what the area has from that origin. */
  addStored(
    areaId: AreaId,
    origin: string,
    chunks: ListedChunk[],
  ): Promise<void>;
  /** Forgets it in every area. Returns the content that no area needs any more. */
  dropOrigin(origin: string): Promise<ContentId[]>;
  /** Returns the content that no area needs any more. */
  dropOutdated(areaId: AreaId): Promise<ContentId[]>;
  /** Imagery is listed only while it is stored, so that its loss leaves an area whole. */
  setDone(ids: ContentId[], done: boolean): Promise<void>;
  /** Content that this area alone lists, done or not. */
  exclusiveTo(areaId: AreaId): Promise<ContentId[]>;
  onShelf(shelf: string): Promise<{ id: ContentId; done: boolean }[]>;
  /**
   * The stored content of each key from an origin, by default the pack host, in one
   * area or in all. Where areas differ, that of the latest list.
   */
  catalogue(origin?: string, areaId?: AreaId): Promise<Catalogue>;
  storageUse(): Promise<StorageUse>;
}

export interface TrackRecords {
  /** Newest first, without their points. */
  list(): Promise<TrackSummary[]>;
  get(id: string): Promise<Track | null>;
  save(track: Track): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface MarkerRecords {
  /** Newest first. */
  list(): Promise<Marker[]>;
  /** All of them or none. */
  save(markers: Marker[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface TileSourceRecords {
  /** In the order in which they were first saved. */
  list(): Promise<TileSource[]>;
  /** Leaves the selection as it is. */
  save(source: Omit<TileSource, 'selected'>): Promise<void>;
  /** At most one is selected; null is the plain terrain. */
  select(id: string | null): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface PlaceInfoRecords {
  get(placeId: string, language: string): Promise<PlaceInfo | null>;
  save(info: PlaceInfo): Promise<void>;
}

/** Each write is one transaction. `save` adds a record or replaces it. */
export interface Repository {
  areas: AreaRecords;
  chunks: ChunkRecords;
  tracks: TrackRecords;
  markers: MarkerRecords;
  tileSources: TileSourceRecords;
  placeInfo: PlaceInfoRecords;
  /** All of them or none. */
  saveTogether(tracks: Track[], markers: Marker[]): Promise<void>;
}

export type RepositoryProblem = 'tooNew' | 'unreadable';

/** Every call rejects with this when the database cannot be used. Its file is untouched. */
export class RepositoryUnavailable extends Error {
  constructor(
    readonly problem: RepositoryProblem,
    detail: string,
  ) {
    super(`The saved data cannot be opened: ${detail}`);
  }
}
