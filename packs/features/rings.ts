import {
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  type LatLon,
} from '../../src/lib/geodesy/earth';
import type { LonLat } from './types';

const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
const SCAN_LINES = 9;

/**
 * Joins a multipolygon's ways, given as node ids, into closed rings.
 * Null if one stays open, as where an extract's edge cuts the outline.
 */
export function joinRings(ways: number[][]): number[][] | null {
  const unused = ways.filter(way => way.length > 1);
  const rings: number[][] = [];
  for (let ring = unused.pop(); ring; ring = unused.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const end: number | undefined = ring.at(-1);
      const index = unused.findIndex(
        way => way[0] === end || way.at(-1) === end,
      );
      if (index < 0) {
        return null;
      }
      const [next] = unused.splice(index, 1);
      ring = ring.concat(
        (next[0] === end ? next : [...next].reverse()).slice(1),
      );
    }
    rings.push(ring);
  }
  return rings;
}

function ringAreaM2(ring: LonLat[]): number {
  const [[lon0, lat0]] = ring;
  let twiceDeg2 = 0;
  for (let i = 1; i < ring.length; i++) {
    twiceDeg2 +=
      (ring[i - 1][0] - lon0) * (ring[i][1] - lat0) -
      (ring[i][0] - lon0) * (ring[i - 1][1] - lat0);
  }
  return (
    Math.abs(twiceDeg2 / 2) * M_PER_DEG ** 2 * Math.cos(lat0 * RAD_PER_DEG)
  );
}

function crossingLons(rings: LonLat[][], lat: number): number[] {
  const lons: number[] = [];
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [lonA, latA] = ring[i - 1];
      const [lonB, latB] = ring[i];
      if (latA > lat !== latB > lat) {
        lons.push(lonA + ((lonB - lonA) * (lat - latA)) / (latB - latA));
      }
    }
  }
  return lons.sort((a, b) => a - b);
}

/**
 * The size of an area's largest ring, and a point inside it: the middle of its
 * widest east-west stretch. A crescent lake's centroid would be on land.
 */
export function measureArea(rings: LonLat[][]): {
  inside: LatLon;
  areaM2: number;
} {
  const outline = rings.reduce((a, b) =>
    ringAreaM2(b) > ringAreaM2(a) ? b : a,
  );
  const south = outline.reduce((min, [, lat]) => Math.min(min, lat), 90);
  const north = outline.reduce((max, [, lat]) => Math.max(max, lat), -90);
  let inside = { lon: outline[0][0], lat: outline[0][1] };
  let bestScore = 0;
  for (let line = 1; line <= SCAN_LINES; line++) {
    const share = line / (SCAN_LINES + 1);
    const lat = south + (north - south) * share;
    const lons = crossingLons(rings, lat);
    for (let i = 1; i < lons.length; i += 2) {
      const score = (lons[i] - lons[i - 1]) * share * (1 - share);
      if (score > bestScore) {
        bestScore = score;
        inside = { lat, lon: (lons[i] + lons[i - 1]) / 2 };
      }
    }
  }
  return { inside, areaM2: ringAreaM2(outline) };
}
