import Flatbush from 'flatbush';
import { EARTH_RADIUS_M, RAD_PER_DEG } from '../src/lib/geodesy/earth';
import type { LatLon } from '../src/lib/geodesy/earth';
import { MAX_LAT, type Bounds } from '../src/lib/geodesy/mercator';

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
  within({ minLon, minLat, maxLon, maxLat }: Bounds): T[] {
    const isNear180 = Math.max(-minLon, maxLon) >= 180 - this.overhangDeg;
    const found = (isNear180 ? TURNS_DEG : [0]).flatMap(
      turn =>
        this.tree?.search(minLon + turn, minLat, maxLon + turn, maxLat) ?? [],
    );
    return [...new Set(found)].sort((a, b) => a - b).map(i => this.items[i]);
  }
}
