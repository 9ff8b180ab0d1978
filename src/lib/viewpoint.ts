import type { GeoPoint, LatLon } from './geodesy/earth';
import type { Place } from './place';

export type EyeHeight =
  /** On the terrain, high enough to see over the near ground. */
  | { kind: 'ground' }
  | { kind: 'aboveGround'; heightM: number }
  /** Above sea level, but never under the terrain. */
  | { kind: 'altitude'; eleM: number }
  /**
   * Where a photo was taken: as low as the ground ahead allows, or at `eleM` if
   * that is in the air. Null is what the photo does not tell.
   */
  | { kind: 'camera'; eleM: number | null; headingDeg: number | null };

/** Where the view is asked to be. */
export interface Viewpoint extends LatLon {
  height: EyeHeight;
  /** A summit within this distance is stood on; 0 never snaps. */
  snapM: number;
}

/** Where the eye is, once the terrain has had its say. */
export interface Standpoint {
  eye: GeoPoint;
  groundM: number;
  /** For the overlay: the ground, a summit's surveyed height, or the altitude in the air. */
  shownEleM: number;
  summit: Place | null;
  /** The ground here is known only from the world relief. */
  rough: boolean;
}

/**
 * - `jump` is immediate.
 * - `fly` takes about a second; far flights cross-fade, and reduced motion jumps.
 * - `glide` follows a moving user smoothly from one fix to the next.
 */
export type Travel = 'jump' | 'fly' | 'glide';

export const MIN_SNAP_M = 30;

export function standingAt(
  { lat, lon }: LatLon,
  snapM: number = MIN_SNAP_M,
): Viewpoint {
  return { lat, lon, height: { kind: 'ground' }, snapM };
}
