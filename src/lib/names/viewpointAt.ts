import type { Place } from '../place';
import { standingAt, type Viewpoint } from '../viewpoint';

/** Packs move a summit to the terrain's own top, up to 150 m from where it is mapped. */
const SUMMIT_SNAP_M = 200;

/** Where to stand for a chosen place: on a summit's top, and otherwise just there. */
export function viewpointAt(place: Place): Viewpoint {
  return standingAt(place, place.kind === 'peak' ? SUMMIT_SNAP_M : 0);
}
