import { wrap360 } from '../geodesy/earth';

/** The circle of bearings cut into equal sectors, so that neighbours are found without a search. */
export class Ring<Sector> {
  readonly all: Sector[];

  constructor(count: number, make: () => Sector) {
    this.all = Array.from({ length: count }, make);
  }

  at(bearingDeg: number): Sector {
    return this.all[Math.floor((wrap360(bearingDeg) * this.all.length) / 360)];
  }

  /** Those that come within `reachDeg` of a bearing, each once. */
  around(bearingDeg: number, reachDeg: number): Sector[] {
    const count = this.all.length;
    const middle = (wrap360(bearingDeg) * count) / 360;
    const reach = (reachDeg * count) / 360;
    if (2 * reach + 1 >= count) {
      return this.all;
    }
    const sectors: Sector[] = [];
    for (let at = Math.floor(middle - reach); at <= middle + reach; at++) {
      sectors.push(this.all[(at + count) % count]);
    }
    return sectors;
  }
}
