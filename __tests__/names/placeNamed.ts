import type { Place } from '../../src/lib/place';

export function placeNamed(name: string, details: Partial<Place> = {}): Place {
  return {
    id: `peak/${name}`,
    kind: 'peak',
    name,
    altNames: [],
    names: {},
    lat: 46,
    lon: 8,
    elevationM: null,
    countryCode: '',
    sourceRef: '',
    importance: 0,
    wikipedia: null,
    wikidata: null,
    ...details,
  };
}
