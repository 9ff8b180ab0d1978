import type { PlaceKind } from '../../src/lib/place';
import { parseElevationM } from './elevationTag';
import { lakeFame, summitFame, townFame } from './fame';
import { measureArea } from './rings';
import { tidy } from './sourceText';
import type { CoverPolygon, SourcePlace, TaggedFeature, Tags } from './types';

/** With the population assumed where none is tagged. */
const SETTLEMENTS = new Map<string, { kind: PlaceKind; population: number }>([
  ['city', { kind: 'town', population: 100_000 }],
  ['town', { kind: 'town', population: 10_000 }],
  ['village', { kind: 'village', population: 500 }],
  ['hamlet', { kind: 'village', population: 50 }],
]);
const STILL_WATER = ['lake', 'reservoir', 'pond', 'lagoon', 'oxbow'];
const ALT_NAME_KEY =
  /^(int|alt|loc|official|short|old|nat|reg)_name(:|$)|^name_\d$/;
const LANGUAGE_KEY = /^name:([a-z]{2,3}(?:-[A-Za-z]+)*)$/;

function coverKind(tags: Tags): CoverPolygon['kind'] | null {
  if (tags.natural === 'glacier') {
    return 'ice';
  }
  const isLake =
    tags.natural === 'water' && STILL_WATER.includes(tags.water ?? 'lake');
  return isLake || tags.landuse === 'reservoir' ? 'water' : null;
}

function placeKind(tags: Tags): PlaceKind | null {
  if (tags.natural === 'peak' || tags.natural === 'volcano') {
    return 'peak';
  }
  return (
    SETTLEMENTS.get(tags.place)?.kind ??
    (coverKind(tags) === 'water' ? 'lake' : null)
  );
}

/** Whether a feature with these tags can become a place or a cover. */
export function isWanted(tags: Tags): boolean {
  return placeKind(tags) !== null || coverKind(tags) !== null;
}

export function coverOf({ tags, shape }: TaggedFeature): CoverPolygon | null {
  const kind = coverKind(tags);
  return kind && shape.type === 'area' ? { kind, rings: shape.rings } : null;
}

function namesOf(tags: Tags): Pick<SourcePlace, 'name' | 'names' | 'altNames'> {
  const names: Record<string, string> = {};
  const altNames = new Set<string>();
  for (const [key, value] of Object.entries(tags)) {
    const language = LANGUAGE_KEY.exec(key)?.[1];
    if (language || ALT_NAME_KEY.test(key)) {
      const values = value.split(';').map(tidy).filter(Boolean);
      if (language && values.length > 0) {
        names[language] = values[0];
      }
      values.slice(language ? 1 : 0).forEach(name => altNames.add(name));
    }
  }
  const name =
    tidy(tags.name ?? '') || (names.en ?? Object.values(names)[0] ?? '');
  altNames.delete(name);
  return { name, names, altNames: [...altNames] };
}

function populationOf(tags: Tags): number {
  const digits = /^\d[\d\s,.']*/.exec(tags.population ?? '')?.[0];
  return Number(
    digits?.replace(/\D/g, '') ?? SETTLEMENTS.get(tags.place)?.population,
  );
}

/** Null for a feature that is no place, or has no name. */
export function placeOf({
  ref,
  tags,
  shape,
}: TaggedFeature): SourcePlace | null {
  const kind = placeKind(tags);
  const named = namesOf(tags);
  if (!kind || !named.name) {
    return null;
  }
  const { inside, areaM2 } =
    shape.type === 'area'
      ? measureArea(shape.rings)
      : { inside: { lon: shape.at[0], lat: shape.at[1] }, areaM2: 0 };
  const lat = Number(inside.lat.toFixed(6));
  const lon = Number(inside.lon.toFixed(6));
  const fame = {
    peak: () =>
      summitFame(
        Boolean(tags.wikidata ?? tags.wikipedia),
        Object.keys(named.names).length,
      ),
    lake: () => lakeFame(areaM2),
    town: () => townFame(populationOf(tags)),
    village: () => townFame(populationOf(tags)),
  };
  return {
    id: ref || `${kind}/${lat},${lon}`,
    kind,
    ...named,
    lat,
    lon,
    elevationM: parseElevationM(
      tags.ele ?? (tags['ele:ft'] && `${tags['ele:ft']} ft`),
    ),
    countryCode: '',
    sourceRef: ref,
    importance: fame[kind](),
    wikipedia: tags.wikipedia ?? null,
    wikidata: tags.wikidata ?? null,
    // The middle of a mountain's outline need not be its top.
    rough: kind === 'peak' && shape.type === 'area',
  };
}
