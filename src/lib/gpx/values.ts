import { wrap180, type LatLon } from '../geodesy/earth';
import { GpxRefusal } from './refusal';

/** Devices write −9999, −32768 or 1e25 for an unknown height. */
const LOWEST_M = -998;
const HIGHEST_M = 60_000;
const QUOTED_CHARACTERS = 24;

const NUMBER = /^\s*[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?\s*$/i;
const TIME =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,3})?)?)\d*(?:Z|([-+]\d\d):?(\d\d)?)?\s*$/i;

/** Some programs write their country's decimal comma. */
function numberIn(text: string): number {
  return NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function positionIn(latText: string, lonText: string): LatLon {
  const lat = numberIn(latText);
  const lon = numberIn(lonText);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    const quoted = (text: string): string => text.slice(0, QUOTED_CHARACTERS);
    throw new GpxRefusal({
      kind: 'badPosition',
      position: `lat="${quoted(latText)}" lon="${quoted(lonText)}"`,
    });
  }
  return { lat, lon: wrap180(lon) };
}

export function heightIn(text: string): number | null {
  const eleM = numberIn(text);
  return eleM >= LOWEST_M && eleM <= HIGHEST_M ? eleM : null;
}

/** GPX times are UTC unless they say otherwise. */
export function timeIn(text: string): number | null {
  const parts = TIME.exec(text);
  if (!parts) {
    return null;
  }
  const zone = parts[3] ? `${parts[3]}:${parts[4] ?? '00'}` : 'Z';
  const timeMs = Date.parse(`${parts[1]}T${parts[2]}${zone}`);
  return Number.isNaN(timeMs) ? null : timeMs;
}
