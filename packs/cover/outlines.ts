import { distanceM } from '../../src/lib/geodesy/earth';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import type { Lattice } from '../lattice';
import { forSpansInside, type Ring } from '../scanlines';

/** Scanlines across each node's cell. */
const SUBROWS = 4;

export interface Outline {
  /** [lon, lat], even-odd. */
  rings: Ring[];
  bounds: Bounds;
}

function boundsOf(rings: Ring[]): Bounds {
  const bounds = { minLat: 90, maxLat: -90, minLon: 360, maxLon: -360 };
  for (const [lon, lat] of rings.flat()) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return bounds;
}

/** The parts of an outline that is split along the 180° meridian are put side by side. */
export function outlineOf(parts: Ring[]): Outline {
  const bounds = boundsOf(parts);
  if (bounds.maxLon - bounds.minLon <= 180) return { rings: parts, bounds };
  const rings = parts.map(ring =>
    ring.every(([lon]) => lon < 0)
      ? ring.map(([lon, lat]) => [lon + 360, lat])
      : ring,
  );
  return { rings, bounds: boundsOf(rings) };
}

/** The median length of an outline's edges, which tells how finely it was drawn. */
export function typicalEdgeM({ rings }: Outline): number {
  const lengthsM = rings.flatMap(ring =>
    ring
      .slice(1)
      .map(([lon, lat], i) =>
        distanceM({ lat, lon }, { lat: ring[i][1], lon: ring[i][0] }),
      ),
  );
  return lengthsM.sort((a, b) => a - b)[lengthsM.length >> 1] ?? 0;
}

/** Visits the nodes that an outline touches, each with a part of the share of its cell inside. */
export function forCoveredNodes(
  { rings, bounds }: Outline,
  lattice: Lattice,
  visit: (node: number, share: number) => void,
): void {
  const { size } = lattice;
  const turnDeg = lattice.turnDeg(bounds.minLon);
  forSpansInside(
    rings,
    lon => lattice.columnAt(lon + turnDeg) + 0.5,
    lat => (lattice.rowAt(lat) + 0.5) * SUBROWS - 0.5,
    size * SUBROWS,
    (line, from, until) => {
      const rowStart = Math.floor(line / SUBROWS) * size;
      const end = Math.min(size, until);
      for (let column = Math.max(0, Math.floor(from)); column < end; column++) {
        const width = Math.min(column + 1, until) - Math.max(column, from);
        visit(rowStart + column, width / SUBROWS);
      }
    },
  );
}
