import type { Direction, GeoPoint, LatLon } from '../../lib/geodesy/earth';
import type { DrapedLine } from '../../lib/lines/drapedLine';
import type { DepthMap, PixelGrid } from '../../lib/picture/depthMap';
import type { GroundFrame } from '../../lib/picture/groundFrame';
import type { LightMap } from '../../lib/picture/lightMap';
import type { Outlook } from '../../lib/sightlines/sight';
import type { Wedge } from '../../lib/sightlines/survey';
import type { Fineness } from '../../lib/terrain/rayWalker';
import type { Grade } from '../../lib/trails/grade';
import type { RouteOutcome } from '../../lib/trails/route';
import type { Stretch } from '../../lib/trails/stretches';
import type { Standpoint, Viewpoint } from '../../lib/viewpoint';
import type { FromPage, ToPage } from '../messages';

export interface DepthRequest {
  eye: GeoPoint;
  frame: GroundFrame;
  grid: PixelGrid;
  fineness: Fineness;
  /** Waits for the best tiles. A moving eye makes do with those in memory. */
  patient: boolean;
}

export interface SurfaceUpload {
  slot: number;
  bytes: Uint8Array;
}

export interface DepthReply extends DepthMap {
  /** The eye as drawn: raised, if it was asked to be under the ground. */
  eye: GeoPoint;
  /** To be applied in the order of the replies, also of those that are not shaded. */
  uploads: SurfaceUpload[];
  /** For each slot: the tile's west and north edges in the ground frame, its cell size, and a spare. */
  placements: Float32Array;
  /** The trails and other lines in sight. */
  strokes: Float32Array;
}

/** The trails round an eye. */
export interface TrailView {
  grades: Grade[];
  stretches: Stretch[];
}

/** What the page can ask of its worker. */
export interface Jobs {
  stand(viewpoint: Viewpoint): Promise<Standpoint>;
  ground(position: LatLon): Promise<GeoPoint>;
  /** The ground's height at each position. */
  heights(positions: LatLon[]): Promise<number[]>;
  arc(from: GeoPoint, to: GeoPoint): Promise<number>;
  /** Null when a later call has overtaken it. */
  outlook(eye: GeoPoint, wedge: Wedge, detail: number): Promise<Outlook | null>;
  depth(request: DepthRequest): Promise<DepthReply>;
  light(centre: LatLon, sun: Direction): Promise<LightMap>;
  noise(): Promise<Uint8Array>;
  /** The ground seen in a direction; null for sky. */
  pick(
    eye: GeoPoint,
    direction: Direction,
    detail: number,
  ): Promise<GeoPoint | null>;
  showTrails(on: boolean): Promise<void>;
  setLine(id: string, line: DrapedLine | null): Promise<void>;
  trailView(
    eye: GeoPoint,
    frame: GroundFrame,
    detail: number,
  ): Promise<TrailView>;
  route(from: LatLon, to: LatLon): Promise<RouteOutcome>;
}

export type ChunkMessage = Extract<
  ToPage,
  { type: 'catalogue' | 'chunk' | 'chunkUnreadable' }
>;

export type ToWorker =
  ChunkMessage | { type: 'call'; id: number; job: keyof Jobs; args: unknown[] };

export type FromWorker =
  | Extract<FromPage, { type: 'needChunks' | 'chunkDamaged' | 'failed' }>
  | { type: 'reply'; id: number; result: unknown };
