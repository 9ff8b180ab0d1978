import path from 'node:path';
import { listFiles } from '../sources';
import { countryAt } from './countries';
import { readGeoJson } from './geoJson';
import { readGeoNames } from './geoNames';
import { mendHeights } from './heightsInFeet';
import { isAtlasScale } from './mapScale';
import { mergePlaces } from './mergePlaces';
import { readOsmPbf } from './osmPbf';
import { coverOf, isWanted, placeOf } from './osmTags';
import { keepSubSummitNamesWhole } from './subSummits';
import type { FeatureSink, SourcePlace, TaggedFeature } from './types';

export type { CoverPolygon, SourcePlace } from './types';

/** Raised whenever the same files would give other places, which makes packs stale. */
export const FEATURES_VERSION = 4;

const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';
const GEONAMES_CREDIT = 'GeoNames (CC BY 4.0)';
export const BORDERS_CREDIT = 'Natural Earth (public domain)';
/** The notes and checksums that come with data. */
const NOT_DATA =
  /^(readme|licen[cs]e|credits|thumbs\.db|desktop\.ini)|\.(md5?|sha\d*)$/i;

/** A file's first features wait until its scale is known. No atlas has more. */
const SCALE_SAMPLE = 50_000;

export function isExtract(file: string): boolean {
  return /\.pbf$/i.test(file);
}

async function readTagged(file: string, sink: FeatureSink): Promise<string[]> {
  const waiting: TaggedFeature[] = [];
  let isAtlas: boolean | undefined;
  let isOsm = false;
  function passOn(): void {
    isAtlas ??= isAtlasScale(waiting);
    for (const feature of waiting.splice(0)) {
      const [place, cover] = [placeOf(feature), coverOf(feature)];
      if (place) sink.place({ ...place, rough: place.rough || isAtlas });
      if (cover) sink.cover(cover);
    }
  }
  const read = isExtract(file) ? readOsmPbf : readGeoJson;
  await read(file, isWanted, feature => {
    // An export that dropped its ids still shows its origin by this tag.
    isOsm ||= Boolean(feature.ref || feature.tags.wikidata);
    waiting.push(feature);
    if (feature.ref || isAtlas !== undefined || waiting.length > SCALE_SAMPLE) {
      passOn();
    }
  });
  passOn();
  return isOsm ? [OSM_CREDIT] : [];
}

/** Streams a file's places, glaciers and lakes, and resolves to its credits. */
export async function readSourceFile(
  file: string,
  sink: FeatureSink,
): Promise<string[]> {
  if (isExtract(file) || /\.(geo)?json(\.gz)?$/i.test(file)) {
    return readTagged(file, sink);
  }
  if (/\.(zip|(txt|tsv)(\.gz)?)$/i.test(file)) {
    await readGeoNames(file, ({ place }) => sink.place(place));
    return [GEONAMES_CREDIT];
  }
  throw new Error(
    'expected .osm.pbf, .geojson, .geojson.gz, or a GeoNames .zip or .txt',
  );
}

/** The data in a sources folder's `features/` and `names/`. */
export function featureFilesIn(sourcesDir: string): string[] {
  return ['features', 'names'].flatMap(folder =>
    listFiles(path.join(sourcesDir, folder))
      .filter(file => !NOT_DATA.test(path.basename(file)))
      .map(file => path.join(sourcesDir, folder, file)),
  );
}

/** Each place once, with its country and a sound height, from the places of each file. */
export function reconcile(files: SourcePlace[][]): SourcePlace[] {
  const places = mergePlaces(files);
  for (const place of places) {
    place.countryCode ||= countryAt(place);
  }
  mendHeights(places);
  keepSubSummitNamesWhole(places);
  return places;
}
