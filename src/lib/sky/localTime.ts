import zoneNameAt from '@photostructure/tz-lookup';
import type { LatLon } from '../geodesy/earth';

// A `wallMs` is what a clock on the wall reads, held as the moment at which a clock on UTC reads the same.

export interface Zone {
  /** Such as `Europe/Zurich`. Null at sea, and where the phone does not know the zone. */
  name: string | null;
  /** Ahead of UTC. */
  offsetMsAt(epochMs: number): number;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2099;
export const FIRST_WALL_MS = Date.UTC(FIRST_YEAR, 0);
export const LAST_WALL_MS = Date.UTC(LAST_YEAR + 1, 0) - MINUTE_MS;

/** Hermes knows only the names that the system lists, and many phones list these older ones. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

function clockIn(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Reads text like "Fri 9:00 PM", since Hermes' parts and zone names are wrong on iPhones. */
function offsetMsOf(clock: Intl.DateTimeFormat, epochMs: number): number {
  const utc = new Date(epochMs);
  const text = clock.format(utc);
  const [hour, minute] = text.match(/\d+/g)!.map(Number);
  const weekday = WEEKDAYS.findIndex(name => text.includes(name));
  // An iPhone set to 24 hours may drop the AM and PM.
  const hourOfDay = /[AP]M/.test(text)
    ? (hour % 12) + (text.includes('PM') ? 12 : 0)
    : hour % 24;
  return (
    (((weekday - utc.getUTCDay() + 8) % 7) - 1) * DAY_MS +
    (hourOfDay - utc.getUTCHours()) * HOUR_MS +
    (minute - utc.getUTCMinutes()) * MINUTE_MS
  );
}

export function zoneNamed(name: string): Zone | null {
  const clock = clockIn(name) ?? clockIn(OLDER_NAMES[name] ?? name);
  return clock && { name, offsetMsAt: epochMs => offsetMsOf(clock, epochMs) };
}

/** Where no named zone serves, the time is that of ships: an hour for each 15° of longitude. */
export function zoneAt({ lat, lon }: LatLon): Zone {
  const name = zoneNameAt(lat, lon);
  const named = name.startsWith('Etc/') ? null : zoneNamed(name);
  return (
    named ?? { name: null, offsetMsAt: () => Math.round(lon / 15) * HOUR_MS }
  );
}

export function wallOf(epochMs: number, zone: Zone): number {
  return epochMs + zone.offsetMsAt(epochMs);
}

/** A time that the clocks skip is moved on by the skip. Of one that comes twice, the first is taken. */
export function epochOf(wallMs: number, zone: Zone): number {
  const candidates = [-DAY_MS, DAY_MS].map(
    awayMs => wallMs - zone.offsetMsAt(wallMs + awayMs),
  );
  return (
    candidates.find(epochMs => wallOf(epochMs, zone) === wallMs) ??
    candidates[0]
  );
}

/** "UTC", "UTC+5:45" or "UTC−3". */
export function formatOffset(offsetMs: number): string {
  const [hours, minutes] = new Date(Math.abs(offsetMs))
    .toISOString()
    .slice(11)
    .split(':');
  const size = `${Number(hours)}${minutes === '00' ? '' : `:${minutes}`}`;
  return offsetMs === 0 ? 'UTC' : `UTC${offsetMs < 0 ? '−' : '+'}${size}`;
}

/** "22 Jan 2027, 21:00", as the language writes it. */
export function formatWall(wallMs: number, language: string): string {
  return new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  }).format(wallMs);
}
