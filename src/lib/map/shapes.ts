import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LatLon } from '../geodesy/earth';
import { fromMercator, type TileId } from '../geodesy/mercator';
import { areaIdAt, areaTile, type AreaId } from '../pack/area';
import type { Area } from '../records';

/** Each shape's `role` property picks its layers. */
export type ShapeRole =
  'ready' | 'stripes' | 'unfinished' | 'selected' | PointRole;
export type PointRole = 'user' | 'viewpoint' | 'chosen';
export type MapMarks = Record<PointRole, LatLon | null>;

type LonLat = [lon: number, lat: number];
export type Corners = [LonLat, LonLat, LonLat, LonLat];

const STRIPES_PER_SIDE = 12;

/** `east` and `south` are shares of the tile's side. */
function inTile({ z, x, y }: TileId, east: number, south: number): LonLat {
  const count = 2 ** z;
  const { lat } = fromMercator(0, (y + south) / count);
  return [((x + east) / count) * 360 - 180, lat];
}

/** Clockwise from the north-west. */
export function cornersOf(tile: TileId): Corners {
  return [
    inTile(tile, 0, 0),
    inTile(tile, 1, 0),
    inTile(tile, 1, 1),
    inTile(tile, 0, 1),
  ];
}

function shape(role: ShapeRole, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { role }, geometry };
}

function cell(role: ShapeRole, id: AreaId): Feature {
  const corners = cornersOf(areaTile(id));
  return shape(role, {
    type: 'Polygon',
    coordinates: [[...corners, corners[0]]],
  });
}

/** Diagonals that carry on into the neighbouring cells. As lines, they need no sprite. */
function stripes(id: AreaId): Feature {
  const tile = areaTile(id);
  const coordinates = Array.from({ length: 2 * STRIPES_PER_SIDE }, (_, i) => {
    const sum = (i + 0.5) / STRIPES_PER_SIDE;
    const far = Math.min(1, sum);
    return [inTile(tile, sum - far, far), inTile(tile, far, sum - far)];
  });
  return shape('stripes', { type: 'MultiLineString', coordinates });
}

export function areaShapes(
  areas: Pick<Area, 'id' | 'status'>[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: areas.flatMap(({ id, status }) =>
      status === 'ready'
        ? [cell('ready', id), stripes(id)]
        : cell('unfinished', id),
    ),
  };
}

/** The chosen point also selects its area's cell. */
export function markShapes(marks: MapMarks): FeatureCollection {
  const dots = Object.entries(marks).flatMap(([role, point]) =>
    point
      ? shape(role as PointRole, {
          type: 'Point',
          coordinates: [point.lon, point.lat],
        })
      : [],
  );
  return {
    type: 'FeatureCollection',
    features: marks.chosen
      ? [cell('selected', areaIdAt(marks.chosen)), ...dots]
      : dots,
  };
}
