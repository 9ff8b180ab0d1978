import {
  tileBounds,
  type Bounds,
  type TileId,
} from '../../src/lib/geodesy/mercator';
import { areaIdOf } from '../../src/lib/pack/area';
import { COARSEST_ZOOM } from '../../src/lib/pack/coverage';
import type { PlaceKind } from '../../src/lib/place';
import { widened } from '../boundsIndex';

/**
 * A block, four areas, is the builder's unit of work. Its chunks depend only on the sources within
 * the margins below, so every build that has those sources gives it the same bytes.
 */
export const BLOCK_ZOOM = COARSEST_ZOOM;

/** How far a place can alter another: as its twin, its neighbour or a higher summit. */
export const PLACE_MARGIN_M: Record<PlaceKind, number> = {
  peak: 45_000,
  lake: 45_000,
  town: 12_000,
  village: 12_000,
};

/** Summits this near are surveyed, since they may cut short the isolation of the block's own. */
export const RIVAL_MARGIN_M = 31_000;

/** A summit's lift or an outline this near can reach a tile's apron. */
export const LANDMARK_MARGIN_M = 10_000;

export const GROUND_MARGIN_M = 32_000;

/** The finest zoom of a block that is only seen from afar. */
export const FAR_ZOOM = 9;

export interface Job {
  block: TileId;
  /** Places for the name index; also names and heights to `FAR_ZOOM`; also finer ones and trails. */
  detail: 'places' | 'far' | 'near';
}

export function aroundBlock(block: TileId, marginM: number): Bounds {
  return widened(tileBounds(block), marginM);
}

/** The key of a shelf's bucket. */
export function bucketOf(
  kind: 'places' | 'covers' | 'trails',
  tile: TileId,
): string {
  return `${kind}/${areaIdOf(tile)}`;
}
