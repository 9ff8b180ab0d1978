import { VIEW_RANGE_M } from '../geodesy/earth';
import type { RayWalker } from './rayWalker';
import type { TerrainTile } from './terrainTile';

/** Steeper than any line that a ray can start with. */
const STRAIGHT_DOWN = -1e9;
/** A crest just over the highest slope still draws its line below it. */
const SPARE_SLOPE = 0.005;

/**
 * The terrain that an eye sees along one bearing, as a line from its feet to the
 * skyline. Where a crest hides ground, the line runs along the sightline to the
 * point at which ground appears again.
 */
export class Profile {
  count = 0;
  readonly rangesM: Float64Array;
  /** Apparent height over the eye's level. */
  readonly risesM: Float64Array;
  readonly tiles: TerrainTile[] = [];
  /** The points that hide what follows them; the last is the skyline. */
  readonly crests: Int32Array;
  crestCount = 0;

  constructor(private readonly walker: RayWalker) {
    const capacity = 2 * walker.ladder.rangesM.length;
    this.rangesM = new Float64Array(capacity);
    this.risesM = new Float64Array(capacity);
    this.crests = new Int32Array(capacity);
  }

  slopeAt(point: number): number {
    return this.risesM[point] / this.rangesM[point];
  }

  get skylineSlope(): number {
    return this.slopeAt(this.count - 1);
  }

  /** The first point from `from` on that reaches a sightline; `count` if that meets only sky. */
  firstReaching(slope: number, from: number): number {
    const { risesM, rangesM, count } = this;
    let point = from;
    while (point < count && risesM[point] < slope * rangesM[point]) {
      point++;
    }
    return point;
  }

  /** Where a sightline meets the ground, given the first point that reaches it. */
  rangeAt(slope: number, point: number): number {
    const { risesM, rangesM } = this;
    const underM = slope * rangesM[point - 1] - risesM[point - 1];
    const overM = risesM[point] - slope * rangesM[point];
    const stepM = rangesM[point] - rangesM[point - 1];
    return rangesM[point - 1] + (stepM * underM) / (underM + overM);
  }

  /** Stops early once the terrain has risen over `highestSlope`. */
  trace(bearingDeg: number, highestSlope: number = Infinity): void {
    const { walker } = this;
    const { rangesM, zooms } = walker.ladder;
    walker.aim(bearingDeg);
    this.count = 0;
    this.crestCount = 0;
    this.push(0, walker.riseAt(0, zooms[0]), walker.cursor.tile);
    let horizon = STRAIGHT_DOWN;
    let lastRung = -1;
    while (walker.nextAbove(horizon, VIEW_RANGE_M)) {
      const { rung, riseM } = walker;
      const { tile } = walker.cursor;
      const rangeM = rangesM[rung];
      if (rung > lastRung + 1) {
        horizon = this.closeCrest(lastRung);
        const aboveM = riseM - horizon * rangeM;
        if (aboveM <= 0) {
          this.crestCount--;
          continue;
        }
        const beforeM = rangesM[rung - 1];
        const belowM = horizon * beforeM - walker.riseAtRung(rung - 1);
        const share = aboveM / (aboveM + Math.max(belowM, 0));
        const emergesM = rangeM - share * (rangeM - beforeM);
        this.push(emergesM, horizon * emergesM, tile);
      }
      this.push(rangeM, riseM, tile);
      horizon = riseM / rangeM;
      lastRung = rung;
      if (horizon > highestSlope + SPARE_SLOPE) {
        return;
      }
    }
    this.closeCrest(lastRung);
  }

  /** Finds the crest's true top between rungs, or silhouettes would be scalloped. Returns its slope. */
  private closeCrest(rung: number): number {
    const { walker } = this;
    const { rangesM, zooms } = walker.ladder;
    const last = this.count - 1;
    if (
      rung > 0 &&
      rung + 1 < rangesM.length &&
      this.rangesM[last] === rangesM[rung]
    ) {
      const top = this.slopeAt(last);
      const before = walker.riseAtRung(rung - 1) / rangesM[rung - 1];
      const after = walker.riseAtRung(rung + 1) / rangesM[rung + 1];
      const bend = before - 2 * top + after;
      const shift = bend < 0 ? (before - after) / (2 * bend) : 0;
      const rangeM =
        rangesM[rung] + shift * (rangesM[rung + 1] - rangesM[rung]);
      const riseM =
        Math.abs(shift) < 1 ? walker.riseAt(rangeM, zooms[rung]) : -Infinity;
      if (riseM / rangeM > top && rangeM > this.rangesM[last - 1]) {
        this.count -= shift < 0 ? 1 : 0;
        this.push(rangeM, riseM, this.tiles[last]);
      }
    }
    this.crests[this.crestCount++] = this.count - 1;
    return this.skylineSlope;
  }

  private push(rangeM: number, riseM: number, tile: TerrainTile): void {
    this.rangesM[this.count] = rangeM;
    this.risesM[this.count] = riseM;
    this.tiles[this.count++] = tile;
  }
}
