import { JSONParser } from '@streamparser/json';
import * as v from 'valibot';
import { decodeText, openBytes } from './sourceText';
import type { LonLat, Shape, TaggedFeature, Tags } from './types';

const OSM_TYPES: Record<string, string> = {
  n: 'node',
  w: 'way',
  r: 'relation',
};
/** As Overpass writes ids (`node/1`), or osmium (`n1`). */
const OSM_ID = /^(?:(n)(?:ode\/)?|(w)(?:ay\/)?|(r)(?:elation\/)?)(\d+)$/;

const Position = v.pipe(
  v.looseTuple([v.number(), v.number()]),
  v.check(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    ({ input }) =>
      `${input.join(', ')} is not a longitude and a latitude in degrees`,
  ),
  v.transform(([lon, lat]): LonLat => [lon, lat]),
);
const Rings = v.array(
  v.pipe(
    v.array(Position),
    v.minLength(3, 'a ring needs three points'),
    v.transform(closed),
  ),
);
const Feature = v.object({
  id: v.optional(v.unknown()),
  properties: v.nullish(v.record(v.string(), v.unknown())),
  geometry: v.nullable(
    v.object({ type: v.string(), coordinates: v.optional(v.unknown()) }),
  ),
});
type Geometry = v.InferOutput<typeof Feature>['geometry'];

function closed(ring: LonLat[]): LonLat[] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]];
}

function shapeOf(geometry: Geometry): Shape | null {
  const area = (rings: LonLat[][]): Shape | null =>
    rings.length > 0 ? { type: 'area', rings } : null;
  switch (geometry?.type) {
    case 'Point':
      return { type: 'point', at: v.parse(Position, geometry.coordinates) };
    case 'MultiPoint':
      return {
        type: 'point',
        at: v.parse(v.looseTuple([Position]), geometry.coordinates)[0],
      };
    case 'Polygon':
      return area(v.parse(Rings, geometry.coordinates));
    case 'MultiPolygon':
      return area(v.parse(v.array(Rings), geometry.coordinates).flat());
    default:
      return null;
  }
}

/** GIS programs write numbers as numbers, and null or "" for the tags that a feature lacks. */
function tagsOf(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    const text =
      typeof value === 'string' || typeof value === 'number'
        ? String(value).trim()
        : '';
    if (text) {
      tags[key] = text;
    }
  }
  return tags;
}

function osmRef(id: unknown): string {
  const match = OSM_ID.exec(String(id));
  return match
    ? `${OSM_TYPES[match[1] ?? match[2] ?? match[3]]}/${match[4]}`
    : '';
}

/** Streams a FeatureCollection whose properties are OpenStreetMap tags. */
export async function readGeoJson(
  file: string,
  isWanted: (tags: Tags) => boolean,
  visit: (feature: TaggedFeature) => void,
): Promise<void> {
  let isCollection = false;
  let count = 0;
  const take = (value: unknown): void => {
    const { id, properties, geometry } = v.parse(Feature, value);
    const tags = tagsOf(properties ?? {});
    const shape = isWanted(tags) && shapeOf(geometry);
    if (shape) {
      visit({
        ref: osmRef(id) || osmRef(tags['@id'] ?? tags.id),
        tags,
        shape,
      });
    }
  };
  const parser = new JSONParser({
    paths: ['$.type', '$.features.*'],
    keepStack: false,
  });
  parser.onValue = ({ key, value }): void => {
    if (key === 'type') {
      isCollection = value === 'FeatureCollection';
      return;
    }
    count++;
    try {
      take(value);
    } catch (cause) {
      throw new Error(`feature ${count}: ${(cause as Error).message}`, {
        cause,
      });
    }
  };
  for await (const text of decodeText(openBytes(file))) {
    parser.write(text);
  }
  if (!parser.isEnded) {
    throw new Error('its JSON is cut short');
  }
  if (!isCollection) {
    throw new Error('it is not a GeoJSON FeatureCollection');
  }
}
