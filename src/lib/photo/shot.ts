import { wrap360, type LatLon } from '../geodesy/earth';
import { declinationDeg } from '../orientation/declination';
import { epochOf, LAST_YEAR, zoneAt } from '../sky/localTime';
import type { Viewpoint } from '../viewpoint';
import type { PhotoTags } from './readTags';

/** Older dates are those of a clock that was never set. */
const FIRST_YEAR = 1981;
const DATE_AND_TIME =
  /^(\d{4})\D(\d\d)\D(\d\d)(?:\D(\d\d):(\d\d)(?::(\d\d))?)?/;

export function positionOf({ latitude, longitude }: PhotoTags): LatLon | null {
  const known = latitude !== undefined && longitude !== undefined;
  // Zeros are what is left where the position has been wiped.
  return known && (latitude !== 0 || longitude !== 0)
    ? { lat: latitude, lon: longitude }
    : null;
}

function wallMsOf(text: string = ''): number | null {
  const [year, month, ...rest] = (DATE_AND_TIME.exec(text) ?? [])
    .slice(1)
    .map(field => Number(field ?? 0));
  return year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12
    ? Date.UTC(year, month - 1, ...rest)
    : null;
}

function clockMs([hours, minutes, seconds = 0]: number[]): number {
  return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
}

/** By the camera's own offset from UTC, else by the satellites, else by the clocks of the place. */
export function momentOf(tags: PhotoTags, place: LatLon): number | null {
  const wallMs = wallMsOf(tags.DateTimeOriginal);
  const offset = /^([+-])(\d\d):(\d\d)$/.exec(tags.OffsetTimeOriginal ?? '');
  if (wallMs !== null && offset) {
    const offsetMs = clockMs(offset.slice(2).map(Number));
    return offset[1] === '+' ? wallMs - offsetMs : wallMs + offsetMs;
  }
  const gpsDayMs = wallMsOf(tags.GPSDateStamp?.slice(0, 10));
  if (gpsDayMs !== null && tags.GPSTimeStamp) {
    return gpsDayMs + clockMs(tags.GPSTimeStamp);
  }
  return wallMs === null ? null : epochOf(wallMs, zoneAt(place));
}

/** From true north. */
export function headingOf(tags: PhotoTags, place: LatLon): number | null {
  if (tags.GPSImgDirection === undefined) {
    return null;
  }
  const eastDeg =
    tags.GPSImgDirectionRef === 'M'
      ? declinationDeg(place, momentOf(tags, place) ?? Date.now())
      : 0;
  return wrap360(tags.GPSImgDirection + eastDeg);
}

export function cameraViewpoint(
  tags: PhotoTags,
  { lat, lon }: LatLon,
  headingDeg: number | null,
): Viewpoint {
  const belowSea = tags.GPSAltitudeRef?.[0] === 1;
  const eleM = belowSea ? null : (tags.GPSAltitude ?? null);
  return { lat, lon, height: { kind: 'camera', eleM, headingDeg }, snapM: 0 };
}
