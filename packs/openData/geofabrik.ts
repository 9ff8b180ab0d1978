import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { boundsAround, BoundsIndex, encloses, TURNS_DEG } from '../boundsIndex';
import { outlineOf, type Outline } from '../cover/outlines';
import { naming } from '../files';
import { remembered } from '../remembered';
import { forSpansInside } from '../scanlines';
import { cacheFolder, download, type Fetching } from './download';

/** Shapes are compared at this many points along each side of a box. */
const GRID = 128;

/** An extract that smaller ones cover to this share only repeats them, like the Alps. */
const REPEATED_SHARE = 0.6;

const Rings = v.array(v.array(v.array(v.number())));
const Index = v.object({
  features: v.array(
    v.object({
      properties: v.object({
        id: v.string(),
        parent: v.optional(v.string()),
        urls: v.object({ pbf: v.optional(v.string()) }),
      }),
      geometry: v.nullable(
        v.variant('type', [
          v.object({ type: v.literal('Polygon'), coordinates: Rings }),
          v.object({
            type: v.literal('MultiPolygon'),
            coordinates: v.pipe(
              v.array(Rings),
              v.transform(polygons => polygons.flat()),
            ),
          }),
        ]),
      ),
    }),
  ),
});

export interface Extract {
  id: string;
  url: string;
  outline: Outline;
}

/** Which of a box's grid points lie inside an outline. */
function pointsInside({ rings }: Outline, box: Bounds): Set<number> {
  const points = new Set<number>();
  const columnsPerDeg = GRID / (box.maxLon - box.minLon);
  forSpansInside(
    rings,
    lon => (lon - box.minLon) * columnsPerDeg - 0.5,
    lat => ((lat - box.minLat) / (box.maxLat - box.minLat)) * GRID - 0.5,
    GRID,
    (row, from, until) => {
      for (const shift of TURNS_DEG.map(turn => turn * columnsPerDeg)) {
        const end = Math.min(GRID, until + shift);
        for (let x = Math.max(0, Math.ceil(from + shift)); x < end; x++) {
          points.add(row * GRID + x);
        }
      }
    },
  );
  return points;
}

export function meets({ outline }: Extract, box: Bounds): boolean {
  return (
    pointsInside(outline, box).size > 0 ||
    outline.rings.some(ring =>
      ring.some(([lon, lat]) => encloses(box, boundsAround({ lat, lon }, 0))),
    )
  );
}

function indexOf(extracts: Extract[]): BoundsIndex<Extract> {
  return new BoundsIndex(extracts, ({ outline }) => outline.bounds);
}

/** Its area in square degrees. */
function sizeOf({ outline }: Extract): number {
  const { minLat, maxLat, minLon, maxLon } = outline.bounds;
  const share = pointsInside(outline, outline.bounds).size / GRID ** 2;
  return share * (maxLat - minLat) * (maxLon - minLon);
}

/** The index's finest division of the world: no continent, and no country that has regions. */
export function smallestExtracts(index: unknown): Extract[] {
  const { features } = v.parse(Index, index);
  const parents = new Set(features.map(({ properties }) => properties.parent));
  const leaves = features.flatMap(({ properties: { id, urls }, geometry }) =>
    urls.pbf && geometry && !parents.has(id)
      ? [{ id, url: urls.pbf, outline: outlineOf(geometry.coordinates) }]
      : [],
  );
  const sizes = new Map(leaves.map(leaf => [leaf, sizeOf(leaf)]));
  const all = indexOf(leaves);
  function isRepeat(extract: Extract): boolean {
    const { bounds } = extract.outline;
    const unique = pointsInside(extract.outline, bounds);
    const { size } = unique;
    for (const other of all.within(bounds)) {
      if (sizes.get(other)! >= sizes.get(extract)!) continue;
      pointsInside(other.outline, bounds).forEach(at => unique.delete(at));
    }
    return unique.size < (1 - REPEATED_SHARE) * size;
  }
  return leaves
    .filter(leaf => !isRepeat(leaf))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Fetches the OpenStreetMap extracts that meet a box. */
export function geofabrik(
  fetching: Fetching,
): (box: Bounds) => Promise<string[]> {
  const { geofabrikUrl } = fetching.settings;
  const folder = cacheFolder('geofabrik', geofabrikUrl);
  const extractsAt = remembered(async url => {
    const file = await download(
      { url, file: `${folder}/index-v1.json`, kind: 'a JSON document' },
      fetching,
    );
    return naming(file, async () =>
      indexOf(smallestExtracts(JSON.parse(await readFile(file, 'utf8')))),
    );
  });
  return async box => {
    const files: string[] = [];
    for (const extract of (await extractsAt(geofabrikUrl)).within(box)) {
      if (!meets(extract, box)) continue;
      const { href: url } = new URL(extract.url, geofabrikUrl);
      const file = `${folder}/${encodeURIComponent(extract.id)}.osm.pbf`;
      files.push(
        await download({ url, file, kind: 'an OSM PBF file' }, fetching),
      );
    }
    return files;
  };
}
