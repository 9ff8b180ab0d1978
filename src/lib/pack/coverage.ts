import {
  distanceM,
  RAD_PER_DEG,
  VIEW_RANGE_M,
  wrap180,
} from '../geodesy/earth';
import { tileBounds, type Bounds, type TileId } from '../geodesy/mercator';
import { clamp } from '../maths';
import { cellSizeM, GUARANTEED_DETAIL } from './heightTile';

/** Packs hold no zoom coarser than this. */
export const COARSEST_ZOOM = 7;

/** From a point to the nearest point of a box's side that lies `lonGapDeg` away. */
function rangeToSideM(lat: number, lonGapDeg: number, box: Bounds): number {
  const abeamLat =
    Math.atan2(Math.tan(lat * RAD_PER_DEG), Math.cos(lonGapDeg * RAD_PER_DEG)) /
    RAD_PER_DEG;
  return distanceM(
    { lat, lon: 0 },
    { lat: clamp(abeamLat, box.minLat, box.maxLat), lon: lonGapDeg },
  );
}

/** The shortest distance between two tiles; 0 where they touch. */
export function tileGapM(first: TileId, second: TileId): number {
  const a = tileBounds(first);
  const b = tileBounds(second);
  const centresDeg = wrap180((a.minLon + a.maxLon - b.minLon - b.maxLon) / 2);
  const halvesDeg = (a.maxLon - a.minLon + b.maxLon - b.minLon) / 2;
  const lonGapDeg = Math.max(0, Math.abs(centresDeg) - halvesDeg);
  return Math.min(
    rangeToSideM(a.minLat, lonGapDeg, b),
    rangeToSideM(a.maxLat, lonGapDeg, b),
    rangeToSideM(b.minLat, lonGapDeg, a),
    rangeToSideM(b.maxLat, lonGapDeg, a),
  );
}

export function childTiles({ z, x, y }: TileId): TileId[] {
  return [0, 1, 2, 3].map(quarter => ({
    z: z + 1,
    x: 2 * x + (quarter % 2),
    y: 2 * y + Math.floor(quarter / 2),
  }));
}

/** Every tile from `COARSEST_ZOOM` on that passes the test, as do its ancestors; each before its descendants. */
export function tilesWhere(test: (tile: TileId) => boolean): TileId[] {
  const tiles: TileId[] = [];
  function descend(tile: TileId): void {
    if (!test(tile)) return;
    if (tile.z >= COARSEST_ZOOM) tiles.push(tile);
    childTiles(tile).forEach(descend);
  }
  descend({ z: 0, x: 0, y: 0 });
  return tiles;
}

export function isInViewRange(area: TileId, tile: TileId): boolean {
  return tileGapM(area, tile) <= VIEW_RANGE_M;
}

/** Whether someone in the area can be near enough to a tile for its parent to be too coarse. */
export function areaNeedsTile(area: TileId, tile: TileId): boolean {
  if (tile.z <= COARSEST_ZOOM) return isInViewRange(area, tile);
  const { minLat, maxLat } = tileBounds(tile);
  const parentCellM = cellSizeM(tile.z - 1, clamp(0, minLat, maxLat));
  return (
    tileGapM(area, tile) <
    Math.min(VIEW_RANGE_M, parentCellM * GUARANTEED_DETAIL)
  );
}
