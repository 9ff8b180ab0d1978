import {
  destination,
  RAD_PER_DEG,
  type LatLon,
} from '../../src/lib/geodesy/earth';

export const TRAILHEAD = { lat: 46, lon: 7.7 };

/** Ridges about 3 km apart and up to 1,200 m high, with slopes of 50°. */
export function hillsM({ lat, lon }: LatLon) {
  const north = Math.sin(lat * RAD_PER_DEG * 12_000);
  const east = Math.sin(lon * RAD_PER_DEG * 9000);
  return 1500 + 600 * north * east;
}

export const overHills = async (positions: LatLon[]) => positions.map(hillsM);

export function walk(
  start: LatLon,
  steps: [headingDeg: number, lengthM: number][],
) {
  const line = [start];
  for (const [headingDeg, lengthM] of steps) {
    line.push(destination(line[line.length - 1], headingDeg, lengthM));
  }
  return line;
}
