import type { LatLon } from '../geodesy/earth';
import { tileAt, type TileId } from '../geodesy/mercator';

export const AREA_ZOOM = 8;

/** `8-x-y`: the zoom-8 tile that the area is. */
export type AreaId = string;

export function areaIdOf({ z, x, y }: TileId): AreaId {
  return `${z}-${x}-${y}`;
}

export function areaIdAt(position: LatLon): AreaId {
  return areaIdOf(tileAt(position, AREA_ZOOM));
}

export function areaTile(id: AreaId): TileId {
  const [z, x, y] = id.split('-').map(Number);
  return { z, x, y };
}
