import { strToU8 } from 'fflate';
import type { Place, PlaceKind } from '../place';
import {
  damaged,
  isText,
  isTextOrNull,
  seal,
  unsealJson,
  type ChunkFormat,
} from './envelope';

const FORMAT: ChunkFormat = {
  name: 'names chunk',
  tag: 0x4e,
  version: 1,
  maxContentBytes: 32 * 1024 * 1024,
};

export function encodePlaces(places: Place[]): Uint8Array {
  return seal(FORMAT, strToU8(JSON.stringify(places)));
}

const KINDS: PlaceKind[] = ['peak', 'town', 'village', 'lake'];

function isWithin(value: number, limit: number): boolean {
  return typeof value === 'number' && Math.abs(value) <= limit;
}

/** By hand, since the first picture waits for tens of thousands of these. */
function isSound(place: Place | null): boolean {
  return (
    place !== null &&
    isText(place.id) &&
    KINDS.includes(place.kind) &&
    isText(place.name) &&
    Array.isArray(place.altNames) &&
    place.altNames.every(isText) &&
    typeof place.names === 'object' &&
    place.names !== null &&
    Object.values(place.names).every(isText) &&
    isWithin(place.lat, 90) &&
    isWithin(place.lon, 360) &&
    (place.elevationM === null || Number.isFinite(place.elevationM)) &&
    isText(place.countryCode) &&
    isText(place.sourceRef) &&
    Number.isFinite(place.importance) &&
    isTextOrNull(place.wikipedia) &&
    isTextOrNull(place.wikidata)
  );
}

export function decodePlaces(bytes: Uint8Array): Place[] {
  const places = unsealJson(FORMAT, bytes);
  if (!Array.isArray(places) || !places.every(isSound)) {
    throw damaged(FORMAT, 'it holds something other than places');
  }
  return places;
}
