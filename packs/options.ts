import { InvalidArgumentError, Option } from 'commander';
import type { LatLon } from '../src/lib/geodesy/earth';
import { MAX_LAT } from '../src/lib/geodesy/mercator';
import { parseCoordinates } from '../src/lib/names/parseCoordinates';
import { AREA_ZOOM, areaIdOf, type AreaId } from '../src/lib/pack/area';
import type { Shard } from './blocks/plan';
import { boundsAround, tilesMeeting } from './boundsIndex';
import { ELEVATION_SERVICES } from './openData';

/** So that a place near an area's edge comes with the area next to it. */
const AROUND_M = 10_000;

export function parsePosition(text: string): LatLon {
  const position = parseCoordinates(text, 'en');
  if (!position || Math.abs(position.lat) > MAX_LAT) {
    throw new InvalidArgumentError(
      'Give the latitude (to ±85) and then the longitude (to ±180), like -32.65,-70.01.',
    );
  }
  return position;
}

export function areasAround(position: LatLon): AreaId[] {
  return tilesMeeting(boundsAround(position, AROUND_M), AREA_ZOOM).map(
    areaIdOf,
  );
}

/** A box whose west is greater than its east crosses the 180° meridian. */
export function parseBox(text: string): AreaId[] {
  const numbers = text.split(',').map(part => Number(part.trim() || NaN));
  const [minLon, minLat, east, maxLat] = numbers;
  const isBox =
    numbers.length === 4 &&
    numbers.every((deg, i) => Math.abs(deg) <= (i % 2 ? 90 : 180)) &&
    minLat <= maxLat;
  if (!isBox) {
    throw new InvalidArgumentError(
      'Give west, south, east and north in degrees, like 6.5,45.5,8.5,46.5.',
    );
  }
  const maxLon = east < minLon ? east + 360 : east;
  return tilesMeeting({ minLat, maxLat, minLon, maxLon }, AREA_ZOOM).map(
    areaIdOf,
  );
}

export function parseShard(text: string): Shard {
  const [index, count] = (/^(\d+)\/(\d{1,5})$/.exec(text) ?? [])
    .slice(1)
    .map(Number);
  if (!(index >= 1 && index <= count)) {
    throw new InvalidArgumentError('Shards count from 1/N to N/N, like 3/8.');
  }
  return { index, count };
}

export const aroundOption = new Option(
  '--around <lat,lon>',
  'download open data and build the areas at this place',
)
  .argParser(parsePosition)
  .conflicts('sources');

export const elevationOption = new Option(
  '--elevation <service>',
  'whose heights to download (default: mapterhorn)',
)
  .choices(Object.keys(ELEVATION_SERVICES))
  .conflicts('sources');
