import {
  destination,
  RAD_PER_DEG,
  VIEW_RANGE_M,
  wrap180,
  type LatLon,
} from '../geodesy/earth';
import { mercatorX, mercatorY, worldWidthM } from '../geodesy/mercator';

const MIDDLE_M = VIEW_RANGE_M * 0.45;
const END_M = VIEW_RANGE_M * 0.9;

/** A cubic in range, given its start, its first slope and two later values. */
class Cubic {
  private linear = 0.5;
  private square = 0.5;
  private cube = 0.5;

  constructor(private readonly start: number) {}

  fit(slope: number, middleStep: number, endStep: number): void {
    const middleBend = (middleStep / MIDDLE_M - slope) / MIDDLE_M;
    const endBend = (endStep / END_M - slope) / END_M;
    this.linear = slope;
    this.cube = (endBend - middleBend) / (END_M - MIDDLE_M);
    this.square = middleBend - this.cube * MIDDLE_M;
  }

  at(m: number): number {
    return this.start + m * (this.linear + m * (this.square + m * this.cube));
  }

  slopeAt(m: number): number {
    return this.linear + m * (2 * this.square + 3 * m * this.cube);
  }
}

/**
 * A great circle from one point, on the Mercator unit square. Cubics follow it to
 * within metres, so that marching along it needs no trigonometry. `x` does not wrap.
 */
export class GroundTrack {
  readonly x: Cubic;
  readonly y: Cubic;
  private readonly worldM: number;
  private readonly startY: number;

  constructor(private readonly from: LatLon) {
    this.startY = mercatorY(from.lat);
    this.x = new Cubic(mercatorX(from.lon));
    this.y = new Cubic(this.startY);
    this.worldM = worldWidthM(from.lat);
  }

  aim(bearingDeg: number): void {
    const middle = destination(this.from, bearingDeg, MIDDLE_M);
    const end = destination(this.from, bearingDeg, END_M);
    this.x.fit(
      Math.sin(bearingDeg * RAD_PER_DEG) / this.worldM,
      wrap180(middle.lon - this.from.lon) / 360,
      wrap180(end.lon - this.from.lon) / 360,
    );
    this.y.fit(
      -Math.cos(bearingDeg * RAD_PER_DEG) / this.worldM,
      mercatorY(middle.lat) - this.startY,
      mercatorY(end.lat) - this.startY,
    );
  }
}
