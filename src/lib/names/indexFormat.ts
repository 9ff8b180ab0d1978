import { RAD_PER_DEG, type LatLon } from '../geodesy/earth';
import type { Place, PlaceKind } from '../place';

/** Stored as SQLite's `user_version`. Raise it with any change to the tables or the keys. */
export const NAME_INDEX_VERSION = 2;

/**
 * `places.rank` counts from the most important place down.
 *
 * A key row carries all that ordering needs, so only the winners are joined to
 * their places. `shared` is the length of the prefix that a key has in common
 * with its place's previous key: of a place's keys that start with a query,
 * exactly one has `shared` below the query's length, which saves a GROUP BY.
 */
export const NAME_INDEX_SCHEMA = `
  CREATE TABLE places (
    rank INTEGER PRIMARY KEY, id, hasRef, kind, name, microLat, microLon,
    elevationM, countryCode, centiImportance, altNames, names, wikipedia, wikidata
  );
  CREATE TABLE keys (
    isLaterWord, key, rank, shared, x, y, z,
    PRIMARY KEY (isLaterWord, key, rank)
  ) WITHOUT ROWID;
  CREATE TABLE chiefTowns (timeZone PRIMARY KEY, rank) WITHOUT ROWID;
  PRAGMA user_version = ${NAME_INDEX_VERSION};
`;

/** The columns of `places` after `rank`, in order. Whole numbers take SQLite the least room. */
export interface PlaceRow {
  /** A bare number is a GeoNames id, as most are. */
  id: string | number;
  hasRef: number;
  kind: number;
  name: string;
  microLat: number;
  microLon: number;
  elevationM: number | null;
  countryCode: string;
  centiImportance: number;
  altNames: string | null;
  names: string | null;
  wikipedia: string | null;
  wikidata: string | null;
}

const KINDS: PlaceKind[] = ['village', 'peak', 'town', 'lake'];
const GEONAMES_REF = 'geonames/';
const NAME_SEPARATOR = '\t';
/** The largest radius whose coordinates fit two bytes: steps of 200 m. */
const GLOBE_RADIUS = 32_767;

export function toPlaceRow(place: Place): PlaceRow {
  return {
    id: place.id.startsWith(GEONAMES_REF)
      ? Number(place.id.slice(GEONAMES_REF.length))
      : place.id,
    hasRef: Number(place.sourceRef !== ''),
    kind: KINDS.indexOf(place.kind),
    name: place.name,
    microLat: Math.round(place.lat * 1e6),
    microLon: Math.round(place.lon * 1e6),
    elevationM: place.elevationM,
    countryCode: place.countryCode,
    centiImportance: Math.round(place.importance * 100),
    altNames: place.altNames.join(NAME_SEPARATOR) || null,
    names:
      Object.keys(place.names).length > 0 ? JSON.stringify(place.names) : null,
    wikipedia: place.wikipedia,
    wikidata: place.wikidata,
  };
}

export function fromPlaceRow(row: PlaceRow): Place {
  const id = typeof row.id === 'number' ? GEONAMES_REF + row.id : row.id;
  return {
    id,
    sourceRef: row.hasRef ? id : '',
    kind: KINDS[row.kind],
    name: row.name,
    lat: row.microLat / 1e6,
    lon: row.microLon / 1e6,
    elevationM: row.elevationM,
    countryCode: row.countryCode,
    importance: row.centiImportance / 100,
    altNames: row.altNames?.split(NAME_SEPARATOR) ?? [],
    names: row.names ? JSON.parse(row.names) : {},
    wikipedia: row.wikipedia,
    wikidata: row.wikidata,
  };
}

/** Straight lines through a globe order places as great circles do, with no seam at 180°. */
export function onGlobe({
  lat,
  lon,
}: LatLon): [x: number, y: number, z: number] {
  const parallel = GLOBE_RADIUS * Math.cos(lat * RAD_PER_DEG);
  return [
    Math.round(parallel * Math.cos(lon * RAD_PER_DEG)),
    Math.round(parallel * Math.sin(lon * RAD_PER_DEG)),
    Math.round(GLOBE_RADIUS * Math.sin(lat * RAD_PER_DEG)),
  ];
}
