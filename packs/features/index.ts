import path from 'node:path';
import { listFiles } from '../sources';
import { countryAt } from './countries';
import { readGeoJson } from './geoJson';
import { readGeoNames, WORLD_TOWNS_FILE } from './geoNames';
import { mendHeights } from './heightsInFeet';
import { isAtlasScale } from './mapScale';
import { mergePlaces } from './mergePlaces';
import { readOsmPbf } from './osmPbf';
import { coverOf, isWanted, placeOf } from './osmTags';
import { keepSubSummitNamesWhole } from './subSummits';
import type { SourceContent, SourcePlace, TaggedFeature } from './types';

export type { CoverPolygon, SourceContent, SourcePlace } from './types';

/** Raised whenever the same files would give other places, which makes packs stale. */
export const FEATURES_VERSION = 4;

const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';
const GEONAMES_CREDIT = 'GeoNames (CC BY 4.0)';
const BORDERS_CREDIT = 'Natural Earth (public domain)';
/** The notes and checksums that come with data. */
const NOT_DATA =
  /^(readme|licen[cs]e|credits|thumbs\.db|desktop\.ini)|\.(md5?|sha\d*)$/i;

function contentOf(features: TaggedFeature[]): SourceContent {
  const places = features.flatMap(feature => placeOf(feature) ?? []);
  if (isAtlasScale(features)) {
    places.forEach(place => (place.rough = true));
  }
  // An export that dropped its ids still shows its origin by these tags.
  const isOsm = features.some(({ ref, tags }) => ref || tags.wikidata);
  return {
    places,
    covers: features.flatMap(feature => coverOf(feature) ?? []),
    credits: isOsm ? [OSM_CREDIT] : [],
  };
}

async function readByFormat(file: string): Promise<SourceContent> {
  if (/\.pbf$/i.test(file)) {
    return contentOf(await readOsmPbf(file, isWanted));
  }
  if (/\.(geo)?json(\.gz)?$/i.test(file)) {
    return contentOf(await readGeoJson(file, isWanted));
  }
  if (/\.(zip|(txt|tsv)(\.gz)?)$/i.test(file)) {
    const places: SourcePlace[] = [];
    await readGeoNames(file, ({ place }) => places.push(place));
    return { places, covers: [], credits: [GEONAMES_CREDIT] };
  }
  throw new Error(
    'expected .osm.pbf, .geojson, .geojson.gz, or a GeoNames .zip or .txt',
  );
}

function readSourceFile(file: string): Promise<SourceContent> {
  return readByFormat(file).catch((cause: Error) => {
    throw new Error(`Cannot read ${file}: ${cause.message}`, { cause });
  });
}

export function dataFilesIn(dir: string): string[] {
  return listFiles(dir)
    .filter(file => !NOT_DATA.test(path.basename(file)))
    .map(file => path.join(dir, file));
}

/**
 * The places, glaciers and lakes in a sources folder's `features/` and `names/`,
 * with the world's towns unless `worldTowns` is false. Each place appears once.
 */
export async function readFeatures(
  sourcesDir: string,
  { worldTowns = true }: { worldTowns?: boolean } = {},
): Promise<SourceContent> {
  const files = ['features', 'names'].flatMap(folder =>
    dataFilesIn(path.join(sourcesDir, folder)),
  );
  const contents: SourceContent[] = [];
  for (const file of worldTowns ? [...files, WORLD_TOWNS_FILE] : files) {
    contents.push(await readSourceFile(file));
  }
  const places = mergePlaces(contents.map(content => content.places));
  for (const place of places) {
    place.countryCode ||= countryAt(place);
  }
  mendHeights(places);
  keepSubSummitNamesWhole(places);
  return {
    places,
    covers: contents.flatMap(content => content.covers),
    credits: [
      ...new Set([
        ...contents.flatMap(content => content.credits),
        BORDERS_CREDIT,
      ]),
    ],
  };
}
