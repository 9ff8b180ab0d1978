import type { Input } from '../lib/camera/input';
import type { Look, ScreenPoint, ScreenRect } from '../lib/camera/look';
import type { GeoPoint, LatLon } from '../lib/geodesy/earth';
import type { Catalogue, ChunkKey } from '../lib/pack/chunkKey';
import type { Place } from '../lib/place';
import type { Units } from '../lib/units';
import type { Standpoint, Travel, Viewpoint } from '../lib/viewpoint';
import type { ImageryFromPage, ImageryToPage } from './imagery/messages';
import type { FromNames, ToNames } from './names/messages';
import type { PhotoFromPage, PhotoToPage } from './photo/messages';
import type { PinsFromPage, PinsToPage } from './pins/messages';
import type { ToSky } from './sky/messages';
import type { SnapshotFromPage, SnapshotToPage } from './snapshot/messages';
import type { TourFromPage, TourToPage } from './tours/messages';
import type { TrailsFromPage, TrailsToPage } from './trails/messages';

/**
 * The app sends by calling `window.receive(message)` in the page. The page sends
 * JSON text through `window.ReactNativeWebView.postMessage` where that exists,
 * and otherwise through `parent.postMessage`. Its first message is `ready`.
 */
export const PAGE_RECEIVER = 'receive';

/** How the page words and arranges what it draws. */
export interface Display {
  units: Units;
  language: string;
  fontScale: number;
  reducedMotion: boolean;
  /** Eight compass points in the reader's language, clockwise from north. */
  compassPoints: string[];
  /** The caption of the user's position, when the view is elsewhere. */
  userCaption: string;
  /** Controls and unsafe edges, which labels stay out of. */
  keepClear: ScreenRect[];
}

export type ToPage =
  | PinsToPage
  | SnapshotToPage
  | PhotoToPage
  | TourToPage
  | ImageryToPage
  | ToSky
  | ToNames
  | TrailsToPage
  | Input
  | { type: 'viewpoint'; viewpoint: Viewpoint; travel: Travel }
  | { type: 'display'; display: Display }
  /** The moment that lights the view; null is now. */
  | { type: 'time'; epochMs: number | null }
  /** Marked on the terrain while the view is elsewhere; null hides the mark. */
  | { type: 'user'; position: LatLon | null }
  /** All chunks on the device, the world relief's included. */
  | { type: 'catalogue'; catalogue: Catalogue }
  /** One slice of a chunk. Slices come in order, and each decodes on its own. */
  | { type: 'chunk'; key: ChunkKey; base64: string; last: boolean }
  | { type: 'chunkUnreadable'; key: ChunkKey }
  | { type: 'tap'; at: ScreenPoint }
  | { type: 'longPress'; at: ScreenPoint }
  | { type: 'ping' };

/** A label as drawn, for screen readers. */
export interface ScreenLabel {
  place: Place;
  /** Like "Matterhorn, 4,478 m". */
  spoken: string;
  box: ScreenRect;
  dot: ScreenPoint;
}

export type PageFailure = 'noWebGl' | 'contextLost' | 'crashed';

export type FromPage =
  | PinsFromPage
  | SnapshotFromPage
  | PhotoFromPage
  | TourFromPage
  | ImageryFromPage
  | FromNames
  | TrailsFromPage
  | { type: 'ready' }
  /** Most urgent first. Each key is answered by `chunk` slices or `chunkUnreadable`. */
  | { type: 'needChunks'; keys: ChunkKey[] }
  | { type: 'chunkDamaged'; key: ChunkKey }
  /** Where the last viewpoint puts the eye; sent again when better terrain arrives. */
  | { type: 'standpoint'; viewpoint: Viewpoint; standpoint: Standpoint }
  /** Sent when the view comes to rest, and a few times a second while it turns. */
  | {
      type: 'view';
      look: Look;
      compassOffsetDeg: number;
      labels: ScreenLabel[];
    }
  /** True until what is on screen is complete. A `view` precedes each false. */
  | { type: 'busy'; busy: boolean }
  | { type: 'placeTapped'; place: Place }
  | { type: 'userTapped' }
  | { type: 'groundPressed'; point: GeoPoint }
  | { type: 'pong' }
  /** The page cannot go on. Except after `noWebGl`, a new page can. */
  | { type: 'failed'; failure: PageFailure; detail: string };
