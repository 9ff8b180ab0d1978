import { PlaceGrid } from './placeGrid';
import {
  Evidence,
  forgetKeys,
  isFromAtlas,
  repeatEvidence,
  SAME_TOP_M,
  twinEvidence,
  twinRangeM,
} from './samePlace';
import type { SourcePlace } from './types';

interface Entry {
  place: SourcePlace;
  /** The publisher whose position it has. */
  origin: string;
}

const OSM = 'osm';
const GEONAMES = 'geonames';

/** Files of one publisher count as one source; a file without ids is its own. */
function originOf({ sourceRef }: SourcePlace, fileIndex: number): string {
  if (sourceRef) {
    return sourceRef.startsWith(GEONAMES) ? GEONAMES : OSM;
  }
  return `file ${fileIndex}`;
}

/** Lower wins the position. */
function distrust({ place, origin }: Entry): number {
  if (place.rough) {
    return isFromAtlas(place) ? 4 : 3;
  }
  return origin === GEONAMES ? 2 : Number(origin !== OSM);
}

function absorb(kept: SourcePlace, twin: SourcePlace): void {
  kept.names = { ...twin.names, ...kept.names };
  const known = new Set([kept.name, ...Object.values(kept.names)]);
  const spellings = new Set([
    ...kept.altNames,
    twin.name,
    ...Object.values(twin.names),
    ...twin.altNames,
  ]);
  kept.altNames = [...spellings].filter(name => !known.has(name));
  kept.elevationM ??= twin.elevationM;
  kept.countryCode ||= twin.countryCode;
  kept.wikidata ??= twin.wikidata;
  kept.wikipedia ??= twin.wikipedia;
  kept.importance = Math.max(kept.importance, twin.importance);
  forgetKeys(kept);
}

function findTwin(
  { place, origin }: Entry,
  grid: PlaceGrid<Entry>,
): SourcePlace | undefined {
  let twin: SourcePlace | undefined;
  let best: number = Evidence.none;
  for (const { item, rangeM } of grid.within(place, twinRangeM(place))) {
    if (item.origin === OSM && origin === OSM && place.kind === 'peak') {
      continue;
    }
    const judge = item.origin === origin ? repeatEvidence : twinEvidence;
    const evidence = judge(item.place, place, rangeM);
    if (evidence > best) {
      best = evidence;
      twin = item.place;
    }
  }
  return twin;
}

/** A gazetteer's other name beside a mapped summit would put a second label on one top. */
function crowdsMappedSummit(
  { place, origin }: Entry,
  grid: PlaceGrid<Entry>,
): boolean {
  return (
    place.kind === 'peak' &&
    origin === GEONAMES &&
    grid.within(place, SAME_TOP_M).some(({ item }) => item.origin !== GEONAMES)
  );
}

/**
 * One place for each thing in the world, from the places of each file. The most
 * trusted source gives its position, name and id; the others add what it lacks.
 * Two summits that OpenStreetMap tells apart stay apart.
 */
export function mergePlaces(files: SourcePlace[][]): SourcePlace[] {
  const entries = files
    .flatMap((places, index) =>
      places.map(place => ({ place, origin: originOf(place, index) })),
    )
    .sort((a, b) => distrust(a) - distrust(b));
  const settlements = new PlaceGrid<Entry>();
  const grids = {
    peak: new PlaceGrid<Entry>(),
    lake: new PlaceGrid<Entry>(),
    town: settlements,
    village: settlements,
  };
  const byId = new Map<string, SourcePlace>();
  const merged: SourcePlace[] = [];
  for (const entry of entries) {
    const { place } = entry;
    const twin = byId.get(place.id) ?? findTwin(entry, grids[place.kind]);
    byId.set(place.id, twin ?? place);
    if (twin) {
      absorb(twin, place);
    } else {
      place.rough ||= crowdsMappedSummit(entry, grids.peak);
      grids[place.kind].add(place, entry);
      merged.push(place);
    }
  }
  return merged;
}
