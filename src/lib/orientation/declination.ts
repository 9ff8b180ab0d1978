/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import { distanceM, type LatLon } from '../geodesy/earth';

/** Away from the magnetic poles, this far changes it by hundredths of a degree. */
const REUSE_WITHIN_M = 2000;

/** The World Magnetic Model's declination, which is too slow to work out for each reading. */
export class Declination {
  private known: { position: LatLon; eastDeg: number } | null = null;

  eastDegAt(position: LatLon): number {
    if (
      !this.known ||
      distanceM(this.known.position, position) > REUSE_WITHIN_M
    ) {
      const eastDeg = magvar(position.lat, position.lon, 0, new Date());
      this.known = { position, eastDeg };
    }
    return this.known.eastDeg;
  }
}
