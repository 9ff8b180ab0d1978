import * as v from 'valibot';
import type { LatLon } from '../geodesy/earth';
import type { Marker } from '../records';

/** `ink` holds 4.5:1 on `hex`. */
export const MARKER_COLOURS = [
  { name: 'red', hex: '#DC143C', ink: '#FFFFFF' },
  { name: 'orange', hex: '#FF8C1A', ink: '#111827' },
  { name: 'yellow', hex: '#FFDD22', ink: '#111827' },
  { name: 'green', hex: '#1B8033', ink: '#FFFFFF' },
  { name: 'blue', hex: '#1A5FE0', ink: '#FFFFFF' },
  { name: 'purple', hex: '#8030B8', ink: '#FFFFFF' },
  { name: 'pink', hex: '#FF8AC2', ink: '#111827' },
  { name: 'black', hex: '#22262E', ink: '#FFFFFF' },
] as const;

export type MarkerColour = (typeof MARKER_COLOURS)[number];

/** What the 3D View needs of a marker. */
export type Pin = Pick<Marker, 'id' | 'name' | 'colour' | 'lat' | 'lon'>;

export const MAX_MARKER_NAME = 60;

/** Line breaks with their indentation, and what XML cannot hold. */
const BREAKS = / ?[^ -~\xa0-\ufffd][^!-~\xa0-\ufffd]*/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** One line that any GPX file can hold. */
export function tidyName(text: string): string {
  return text
    .replace(SURROGATES, found => (found.length === 2 ? found : ''))
    .replace(BREAKS, ' ')
    .trim();
}

/** Characters are code points, so none is cut in two. */
export function shortName(text: string, maxCharacters: number): string {
  const start = tidyName(text.trim().slice(0, 8 * maxCharacters));
  return Array.from(start).slice(0, maxCharacters).join('').trimEnd();
}

export const MarkerNameSchema = v.pipe(
  v.string(),
  v.transform(tidyName),
  v.nonEmpty(),
  v.check(name => Array.from(name).length <= MAX_MARKER_NAME),
);

function channels(hex: string): number[] {
  return [6, 4, 2].map(fromEnd =>
    parseInt(hex.slice(-fromEnd).slice(0, 2), 16),
  );
}

/** The preset nearest to `#RRGGBB` or `#AARRGGBB`; red for anything else. */
export function presetFor(colour: string): MarkerColour {
  const exact = MARKER_COLOURS.find(({ hex }) => hex === colour);
  if (exact || !/^#?([\da-f]{2}){3,4}$/i.test(colour)) {
    return exact ?? MARKER_COLOURS[0];
  }
  const wanted = channels(colour);
  const gaps = MARKER_COLOURS.map(({ hex }) =>
    Math.hypot(...channels(hex).map((value, at) => value - wanted[at])),
  );
  return MARKER_COLOURS[gaps.indexOf(Math.min(...gaps))];
}

/** About a centimetre. */
export const DEGREE_DECIMALS = 7;

/** Equal for a marker and its copy in an exported file. */
export function likenessOf({
  lat,
  lon,
  name,
}: LatLon & { name: string }): string {
  const rounded = (deg: number): number => Number(deg.toFixed(DEGREE_DECIMALS));
  return `${rounded(lat)} ${rounded(lon)} ${name}`;
}

let made = 0;

/** Ids sort in the order in which they were made. */
function newMarkerId(): string {
  const serial = (made++).toString(36).padStart(5, '0');
  const chance = Math.random().toString(36).slice(2, 8);
  return `${Date.now().toString(36)}-${serial}-${chance}`;
}

/** Red, and made now. */
export function newMarker(
  { lat, lon, eleM }: Pick<Marker, 'lat' | 'lon' | 'eleM'>,
  name: string,
): Marker {
  return {
    id: newMarkerId(),
    name: shortName(name, MAX_MARKER_NAME),
    colour: MARKER_COLOURS[0].hex,
    lat,
    lon,
    eleM,
    createdAt: new Date().toISOString(),
  };
}
