import Flatbush from 'flatbush';
import { EARTH_RADIUS_M, RAD_PER_DEG } from '../src/lib/geodesy/earth';
import type { LatLon } from '../src/lib/geodesy/earth';
import {
  MAX_LAT,
  tileAt,
  wrapTileX,
  type Bounds,
  type TileId,
} from '../src/lib/geodesy/mercator';

export const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;

/** Longitudes here may run past ±180°, so a box is also looked for a turn away. */
export const TURNS_DEG = [0, -360, 360];

export function shifted(bounds: Bounds, eastDeg: number): Bounds {
  return {
    ...bounds,
    minLon: bounds.minLon + eastDeg,
    maxLon: bounds.maxLon + eastDeg,
  };
}

export function widened(bounds: Bounds, byM: number): Bounds {
  const latDeg = byM / M_PER_DEG;
  const poleward = Math.max(-bounds.minLat, bounds.maxLat) + latDeg;
  const lonDeg = latDeg / Math.cos(Math.min(poleward, MAX_LAT) * RAD_PER_DEG);
  return {
    minLat: bounds.minLat - latDeg,
    maxLat: bounds.maxLat + latDeg,
    minLon: bounds.minLon - lonDeg,
    maxLon: bounds.maxLon + lonDeg,
  };
}

export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  return widened(
    { minLat: lat, maxLat: lat, minLon: lon, maxLon: lon },
    radiusM,
  );
}

export function centreOf({ minLat, maxLat, minLon, maxLon }: Bounds): LatLon {
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

export function encloses(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minLat >= outer.minLat &&
    inner.maxLat <= outer.maxLat &&
    TURNS_DEG.some(
      turn =>
        inner.minLon + turn >= outer.minLon &&
        inner.maxLon + turn <= outer.maxLon,
    )
  );
}

export function tilesMeeting(bounds: Bounds, z: number): TileId[] {
  const columnOf = (lon: number): number =>
    Math.floor(((lon + 180) / 360) * 2 ** z);
  const west = columnOf(bounds.minLon);
  const east = Math.min(columnOf(bounds.maxLon), west + 2 ** z - 1);
  const south = tileAt({ lat: bounds.minLat, lon: 0 }, z).y;
  const tiles: TileId[] = [];
  for (let y = tileAt({ lat: bounds.maxLat, lon: 0 }, z).y; y <= south; y++) {
    for (let x = west; x <= east; x++) tiles.push({ z, x: wrapTileX(x, z), y });
  }
  return tiles;
}

const REGION_ZOOM = 9;

/** Region by region, so that each elevation source is loaded about once. */
export function inRegionOrder<T>(items: T[], at: (item: T) => LatLon): T[] {
  return items
    .map(item => ({ item, tile: tileAt(at(item), REGION_ZOOM) }))
    .sort((a, b) => a.tile.y - b.tile.y || a.tile.x - b.tile.x)
    .map(({ item }) => item);
}

/** Finds the items whose bounds meet a box, across the 180° meridian too. */
export class BoundsIndex<T> {
  private readonly items: T[];
  private readonly tree: Flatbush | null;

  /** How far any item reaches past ±180°. */
  private readonly overhangDeg: number;

  constructor(items: T[], boundsOf: (item: T) => Bounds) {
    this.items = items;
    this.tree = items.length > 0 ? new Flatbush(items.length) : null;
    for (const item of items) {
      const { minLon, minLat, maxLon, maxLat } = boundsOf(item);
      this.tree?.add(minLon, minLat, maxLon, maxLat);
    }
    this.tree?.finish();
    const { minX = 0, maxX = 0 } = this.tree ?? {};
    this.overhangDeg = Math.max(-minX, maxX, 180) - 180;
  }

  /** In the order in which the items were given. */
  within(box: Bounds): T[] {
    return this.withinAny([box]);
  }

  withinAny(boxes: Bounds[]): T[] {
    if (!this.tree) return [];
    const found = new Set<number>();
    for (const { minLon, minLat, maxLon, maxLat } of boxes) {
      const isNear180 = Math.max(-minLon, maxLon) >= 180 - this.overhangDeg;
      for (const turn of isNear180 ? TURNS_DEG : [0]) {
        this.tree
          .search(minLon + turn, minLat, maxLon + turn, maxLat)
          .forEach(i => found.add(i));
      }
    }
    return [...found].sort((a, b) => a - b).map(i => this.items[i]);
  }
}
