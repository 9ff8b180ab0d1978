import type { LatLon } from '../geodesy/earth';
import {
  fromMercator,
  MAX_LAT,
  mercatorX,
  mercatorY,
  wrapTileX,
  type Bounds,
  type TileId,
} from '../geodesy/mercator';
import { clamp } from '../maths';

/** MapLibre's zoom: at 0 the world is 512 points wide. */
export interface MapCamera {
  centre: LatLon;
  zoom: number;
}

/** What the 2D map shows. North is always up. */
export interface MapFrame extends MapCamera {
  widthPt: number;
  heightPt: number;
}

export const MIN_MAP_ZOOM = 0;
export const MAX_MAP_ZOOM = 11;

function worldPt(zoom: number): number {
  return 512 * 2 ** zoom;
}

/** On the unit square; `left` and `right` run past it rather than jump. */
function edgesOf({
  centre,
  zoom,
  widthPt,
  heightPt,
}: MapFrame): Record<'left' | 'right' | 'top' | 'bottom', number> {
  const halfWidth = Math.min(0.5, widthPt / worldPt(zoom) / 2);
  const halfHeight = heightPt / worldPt(zoom) / 2;
  return {
    left: mercatorX(centre.lon) - halfWidth,
    right: mercatorX(centre.lon) + halfWidth,
    top: clamp(mercatorY(centre.lat) - halfHeight, 0, 1),
    bottom: clamp(mercatorY(centre.lat) + halfHeight, 0, 1),
  };
}

/** Across 180°, a longitude runs past it. */
export function boundsOf(frame: MapFrame): Bounds {
  const { left, right, top, bottom } = edgesOf(frame);
  return {
    minLon: left * 360 - 180,
    maxLon: right * 360 - 180,
    minLat: fromMercator(0, bottom).lat,
    maxLat: fromMercator(0, top).lat,
  };
}

export function tilesIn(frame: MapFrame, z: number): TileId[] {
  const { left, right, top, bottom } = edgesOf(frame);
  const count = 2 ** z;
  const firstX = Math.floor(left * count);
  const endX = Math.min(Math.ceil(right * count), firstX + count);
  const tiles: TileId[] = [];
  for (let y = Math.floor(top * count); y < bottom * count; y++) {
    for (let x = firstX; x < endX; x++) {
      tiles.push({ z, x: wrapTileX(x, z), y });
    }
  }
  return tiles;
}

/** Points from the frame's top left corner, by the shorter way round the world. */
export function pointIn(
  { centre, zoom, widthPt, heightPt }: MapFrame,
  { lat, lon }: LatLon,
): { x: number; y: number } {
  const east = mercatorX(lon - centre.lon) - 0.5;
  const south = mercatorY(lat) - mercatorY(centre.lat);
  return {
    x: widthPt / 2 + east * worldPt(zoom),
    y: heightPt / 2 + south * worldPt(zoom),
  };
}

const WHOLE_WORLD: MapCamera = { centre: { lat: 30, lon: 10 }, zoom: 0.5 };
/** An area's cell is then 128 points wide, and fits wherever in it the point lies. */
const AREA_OVERVIEW_ZOOM = 6;

export function cameraOn(point: LatLon | null): MapCamera {
  return point
    ? {
        centre: { lat: clamp(point.lat, -MAX_LAT, MAX_LAT), lon: point.lon },
        zoom: AREA_OVERVIEW_ZOOM,
      }
    : WHOLE_WORLD;
}
