import { readFileSync } from 'node:fs';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import {
  destination,
  wrap180,
  wrap360,
  type LatLon,
} from '../../src/lib/geodesy/earth';

const STRIP_DEG = 0.05;
const STRIPS = 360 / STRIP_DEG;
/** Simplified coasts leave capes and islets in the sea, so a miss looks around. */
const SHORE_RANGES_M = [1_000, 4_000, 12_000, 25_000];
const SHORE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

interface BorderEdge {
  countryCode: string;
  west: number[];
  east: number[];
}

function stripOf(lon: number): number {
  return Math.floor(wrap360(lon) / STRIP_DEG) % STRIPS;
}

function readBorders(): BorderEdge[][] {
  const world: Topology<{ countries: GeometryCollection<{ name: string }> }> =
    JSON.parse(
      readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
    );
  const strips = Array.from({ length: STRIPS }, (): BorderEdge[] => []);
  for (const { id, properties, geometry } of feature(
    world,
    world.objects.countries,
  ).features) {
    // Intl turns ISO's numeric codes into letters. Kosovo has no number.
    const numbered = id ? new Intl.Locale(`und-${id}`).region : '';
    const countryCode = properties.name === 'Kosovo' ? 'XK' : numbered;
    if (!countryCode) {
      continue;
    }
    const shape = geometry as Polygon | MultiPolygon;
    for (const ring of shape.type === 'Polygon'
      ? shape.coordinates
      : shape.coordinates.flat()) {
      for (let i = 1; i < ring.length; i++) {
        const [a, b] = [ring[i - 1], ring[i]];
        const [west, east] = wrap180(b[0] - a[0]) > 0 ? [a, b] : [b, a];
        const edge = { countryCode, west, east };
        const first = stripOf(west[0]);
        const count = (stripOf(east[0]) - first + STRIPS) % STRIPS;
        for (let step = 0; step <= count; step++) {
          strips[(first + step) % STRIPS].push(edge);
        }
      }
    }
  }
  return strips;
}

let borders: BorderEdge[][] | undefined;

/** Counts borders due north, which also works across 180° and in Antarctica. */
function enclosingCountry({ lat, lon }: LatLon): string {
  borders ??= readBorders();
  const enclosing = new Set<string>();
  for (const { countryCode, west, east } of borders[stripOf(lon)]) {
    const pastWest = wrap180(lon - west[0]);
    if (pastWest >= 0 && wrap180(lon - east[0]) < 0) {
      const share = pastWest / wrap180(east[0] - west[0]);
      if (
        west[1] + (east[1] - west[1]) * share > lat &&
        !enclosing.delete(countryCode)
      ) {
        enclosing.add(countryCode);
      }
    }
  }
  return [...enclosing][0] ?? '';
}

/** ISO 3166-1 alpha-2, or empty at sea. Borders are good to about a kilometre. */
export function countryAt(point: LatLon): string {
  let code = enclosingCountry(point);
  for (const rangeM of SHORE_RANGES_M) {
    for (const bearingDeg of SHORE_BEARINGS_DEG) {
      code ||= enclosingCountry(destination(point, bearingDeg, rangeM));
    }
  }
  return code;
}
