/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import { distanceM, type LatLon } from '../geodesy/earth';

/** Away from the magnetic poles, this far changes it by hundredths of a degree. */
const REUSE_WITHIN_M = 2000;

/** East of true north. Before the model's own years, its yearly drift is run backwards. */
export function declinationDeg({ lat, lon }: LatLon, epochMs: number): number {
  return magvar(lat, lon, 0, new Date(epochMs));
}

/** The World Magnetic Model's declination, which is too slow to work out for each reading. */
export class Declination {
  private known: { position: LatLon; eastDeg: number } | null = null;

  eastDegAt(position: LatLon): number {
    if (
      !this.known ||
      distanceM(this.known.position, position) > REUSE_WITHIN_M
    ) {
      this.known = { position, eastDeg: declinationDeg(position, Date.now()) };
    }
    return this.known.eastDeg;
  }
}
