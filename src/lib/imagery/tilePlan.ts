import type { LatLon } from '../geodesy/earth';
import {
  mercatorX,
  mercatorY,
  wrapTileX,
  type TileId,
} from '../geodesy/mercator';
import { AREA_ZOOM, areaTile, type AreaId } from '../pack/area';

/** The zooms that are draped, coarsest first. */
export const DRAPE_ZOOMS = [7, 8, 9, 10, 11, 12, 13, 14];

/** The side of a window, in tiles. It divides the width of the world at each zoom. */
export const WINDOW_TILES = 4;

/** For each stored zoom, the rings of tiles kept round an area. 406 tiles in all. */
const AREA_MARGINS = { 7: 2, 8: 1, 9: 1, 10: 1, 11: 0, 12: 0 };

function square(corner: TileId, side: number): TileId[] {
  const { z } = corner;
  return Array.from({ length: side * side }, (_, index) => ({
    z,
    x: wrapTileX(corner.x + (index % side), z),
    y: corner.y + Math.floor(index / side),
  })).filter(({ y }) => y >= 0 && y < 2 ** z);
}

/** The tile under the point at each zoom, then ring by ring, so that a few tiles cover a lot. */
function outwardsFrom(point: LatLon, tiles: TileId[]): TileId[] {
  const fromX = mercatorX(point.lon);
  const fromY = mercatorY(point.lat);
  const ringOf = ({ z, x, y }: TileId): number => {
    const across = Math.abs(x - Math.floor(fromX * 2 ** z));
    const down = Math.abs(y - Math.floor(fromY * 2 ** z));
    return Math.max(Math.min(across, 2 ** z - across), down);
  };
  return tiles
    .map(tile => ({ tile, ring: ringOf(tile) }))
    .sort((a, b) => a.ring - b.ring || a.tile.z - b.tile.z)
    .map(({ tile }) => tile);
}

/** The tile of the coarsest draped zoom that holds this one. */
export function regionOf({ z, x, y }: TileId): TileId {
  const [coarsest] = DRAPE_ZOOMS;
  return { z: coarsest, x: x >> (z - coarsest), y: y >> (z - coarsest) };
}

/** The north-west tile of the window centred on the eye. It may lie off the world's edge. */
export function windowCorner(eye: LatLon, z: number): TileId {
  return {
    z,
    x: Math.round(mercatorX(eye.lon) * 2 ** z) - WINDOW_TILES / 2,
    y: Math.round(mercatorY(eye.lat) * 2 ** z) - WINDOW_TILES / 2,
  };
}

/** What the view drapes from there, most urgent first. */
export function tilesInView(eye: LatLon): TileId[] {
  return outwardsFrom(
    eye,
    DRAPE_ZOOMS.flatMap(z => square(windowCorner(eye, z), WINDOW_TILES)),
  );
}

/** What is stored with an area, most urgent first. */
export function tilesOfArea(id: AreaId, viewer: LatLon): TileId[] {
  const area = areaTile(id);
  const tiles = Object.entries(AREA_MARGINS).flatMap(([zoom, margin]) => {
    const z = Number(zoom);
    const scale = 2 ** (z - AREA_ZOOM);
    const x = Math.floor(area.x * scale) - margin;
    const y = Math.floor(area.y * scale) - margin;
    return square({ z, x, y }, Math.ceil(scale) + 2 * margin);
  });
  return outwardsFrom(viewer, tiles);
}
