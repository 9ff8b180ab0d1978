import type { Attitude, Look } from '../lib/camera/look';
import type { GeoPoint, LatLon } from '../lib/geodesy/earth';
import type { Place } from '../lib/place';
import type { Standpoint, Travel, Viewpoint } from '../lib/viewpoint';

/** `locating` is the location button at work; any other move takes the view from it. */
export type MoveCause = 'locating' | 'choice';

export interface Move {
  viewpoint: Viewpoint;
  travel: Travel;
  cause: MoveCause;
  look?: Partial<Look>;
}

export interface PanoramaEvents {
  moved: Move;
  /** The eye has found its place on the terrain. */
  stood: { viewpoint: Viewpoint; standpoint: Standpoint };
  userTapped: undefined;
  /** A label was tapped, or activated by a screen reader. */
  placeTapped: Place;
  /** A long press on the terrain. */
  groundPressed: GeoPoint;
}

/** The 3D view as the rest of the app drives it. Stable, and outside React's rendering. */
export interface PanoramaApi {
  /** Null on a first start, until something chooses a place. */
  readonly viewpoint: Viewpoint | null;
  readonly look: Look;
  /** Where the first viewpoint came from: nowhere yet, the last run, or a link. */
  readonly opening: 'none' | 'restored' | 'link';
  move(move: Move): void;
  /** Null leaves sensor mode. */
  point(attitude: Attitude | null): void;
  markUser(position: LatLon | null): void;
  /** Returns the function that stops listening. */
  on<Name extends keyof PanoramaEvents>(
    name: Name,
    listener: (event: PanoramaEvents[Name]) => void,
  ): () => void;
}
