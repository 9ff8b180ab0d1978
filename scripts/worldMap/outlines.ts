import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { wrap180 } from '../../src/lib/geodesy/earth';

function readAtlas(file: string): Topology<Record<string, GeometryCollection>> {
  return JSON.parse(
    readFileSync(require.resolve(`world-atlas/${file}.json`), 'utf8'),
  );
}

function rounded(deg: number): number {
  return Number(deg.toFixed(3));
}

/** The atlas is drawn on a sphere. On a flat map a line must run past 180°, not jump back. */
function unwound(line: Position[]): Position[] {
  let [lastLon] = line[0];
  const lons = line.map(([lon]) => (lastLon += wrap180(lon - lastLon)));
  // Whole turns bring most of it onto the map, and so a ring round its holes.
  const meanLon = lons.reduce((sum, lon) => sum + lon) / lons.length;
  const turnsDeg = 360 * Math.round(meanLon / 360);
  return line.map(([, lat], i) => [rounded(lons[i] - turnsDeg), rounded(lat)]);
}

/** A ring that has gone right round the world, as Antarctica's does, closes through the pole. */
function flatRing(ring: Position[]): Position[] {
  const flat = unwound(ring);
  const [first, last] = [flat[0], flat[flat.length - 1]];
  return Math.abs(first[0] - last[0]) < 180
    ? flat
    : [...flat, [last[0], -90], [first[0], -90], first];
}

/** Natural Earth's coasts at 1:50 million, and its borders, which follow ridges, at 1:10 million. */
export function worldOutlines(): FeatureCollection {
  const coasts = readAtlas('land-50m');
  const countries = readAtlas('countries-10m');
  const polygons = feature(coasts, coasts.objects.land).features.flatMap(
    ({ geometry }) => (geometry as MultiPolygon).coordinates,
  );
  const borders = mesh(
    countries,
    countries.objects.countries,
    (a, b) => a !== b,
  );
  return {
    type: 'FeatureCollection',
    features: [
      ...polygons.map(rings => ({
        type: 'Polygon' as const,
        // A ring along the map's southern edge only says that the pole is land.
        coordinates: rings
          .filter(ring => ring.some(([, lat]) => lat > -89))
          .map(flatRing),
      })),
      ...borders.coordinates.map(line => ({
        type: 'LineString' as const,
        coordinates: unwound(line),
      })),
    ].map(geometry => ({ type: 'Feature', properties: {}, geometry })),
  };
}
