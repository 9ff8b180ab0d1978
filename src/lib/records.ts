import type { ContentId } from './downloads/contentId';
import type { FailureReason } from './downloads/failure';
import type { LatLon } from './geodesy/earth';
import type { Bounds } from './geodesy/mercator';
import type { AreaId } from './pack/area';
import type { ChunkKey, ChunkKind } from './pack/chunkKey';

/** Like `2027-01-06T09:15:00.000Z`. */
export type IsoTime = string;

/** An area that has no record is `notDownloaded`. */
export type AreaStatus =
  'notDownloaded' | 'queued' | 'downloading' | 'paused' | 'failed' | 'ready';

/** The part of an area that is stored; the rest follows from its id and its chunks. */
export interface AreaState {
  id: AreaId;
  /** Its best-known place. */
  name: string | null;
  credits: string[];
  status: AreaStatus;
  /** Null unless the status is `failed`. */
  failureReason: FailureReason | null;
  updatedAt: IsoTime;
}

export interface Area extends AreaState, Bounds {
  /** 0 until the manifest has been read. */
  bytesTotal: number;
  /** Includes chunks that other areas brought. */
  bytesDone: number;
}

export interface AreaChunk {
  areaId: AreaId;
  kind: ChunkKind;
  /** Its place in the list that it came from. */
  index: number;
  key: ChunkKey;
  contentId: ContentId;
  bytes: number;
  done: boolean;
}

export interface TrackPoint extends LatLon {
  eleM: number | null;
  /** Since 1970, UTC. */
  timeMs: number | null;
}

export interface TrackSummary {
  id: string;
  name: string;
  importedAt: IsoTime;
  distanceM: number;
  ascentM: number;
}

export interface Track extends TrackSummary {
  /** Unbroken stretches; nothing is drawn or counted between two of them. */
  segments: TrackPoint[][];
}

export interface Marker extends LatLon {
  id: string;
  name: string;
  /** Like `#DC143C`. */
  colour: string;
  eleM: number | null;
  createdAt: IsoTime;
}

export interface TileSource {
  id: string;
  name: string;
  urlTemplate: string;
  builtIn: boolean;
  selected: boolean;
}

export interface PlaceInfo {
  placeId: string;
  /** The reader's language that it was fetched for. */
  language: string;
  summary: string;
  imageUrl: string | null;
  /** The article's page, which its licence requires a link to. */
  articleUrl: string;
  fetchedAt: IsoTime;
}
