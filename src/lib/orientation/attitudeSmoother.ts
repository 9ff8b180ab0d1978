import type { Attitude } from '../camera/look';
import { clamp } from '../maths';
import { AxisFilter, tuningFor } from './axisFilter';
import {
  attitudeOf,
  rotationOf,
  turnBetweenDeg,
  turned,
  type Rotation,
} from './rotation';

/** Readings that reach the page in a bunch were still taken apart. */
const LEAST_READING_GAP_MS = 4;
const LONGEST_FRAME_MS = 50;
const QUICKEST_EASE_MS = 8;
const SLOWEST_EASE_MS = 100;
/** A still view stays still until the mean is this many of its own errors away. */
const WAKING_SIGMAS = 1.5;
/** With a shorter memory than this, an axis is following a turn. */
const RESTING_MEMORY_MS = 250;

/**
 * Turns noisy readings into a steady attitude. It filters about the world's
 * axes, so nothing is special about the vertical, and the compass's noise does
 * not slow the tilt.
 */
export class AttitudeSmoother {
  attitude: Attitude;

  private readonly filters = [0, 1, 2].map(() => new AxisFilter());
  private reading: Rotation;
  private mean: Rotation;
  private shown: Rotation;
  private readAtMs: number;
  private shownAtMs: number;
  private following = false;

  constructor(first: Attitude, nowMs: number) {
    this.reading = this.mean = this.shown = rotationOf(first);
    this.attitude = attitudeOf(this.shown);
    this.readAtMs = this.shownAtMs = nowMs;
  }

  add(attitude: Attitude, smoothing: number, nowMs: number): void {
    const reading = rotationOf(attitude);
    const stepDeg = turnBetweenDeg(this.reading, reading);
    const errorDeg = turnBetweenDeg(this.mean, reading);
    const elapsedMs = Math.max(nowMs - this.readAtMs, LEAST_READING_GAP_MS);
    const tuning = tuningFor(clamp(smoothing, 0, 1));
    this.mean = turned(
      this.mean,
      this.filters.map((filter, axis) =>
        filter.correctionDeg(stepDeg[axis], errorDeg[axis], elapsedMs, tuning),
      ),
    );
    this.reading = reading;
    this.readAtMs = nowMs;
  }

  /** Eases `attitude` on. `pointDeg` is the angle of one point on the screen. */
  advance(nowMs: number, pointDeg: number): boolean {
    const elapsedMs = clamp(nowMs - this.shownAtMs, 0, LONGEST_FRAME_MS);
    this.shownAtMs = nowMs;
    const gapDeg = turnBetweenDeg(this.shown, this.mean);
    const worthShowing = (sigmas: number, points: number): boolean =>
      this.filters.some(({ memoryMs, uncertaintyDeg }, axis) => {
        const doubtDeg = memoryMs < RESTING_MEMORY_MS ? 0 : uncertaintyDeg;
        const leastDeg = Math.max(points * pointDeg, sigmas * doubtDeg);
        return Math.abs(gapDeg[axis]) > leastDeg;
      });
    this.following = this.following
      ? worthShowing(WAKING_SIGMAS / 3, 0.1)
      : worthShowing(WAKING_SIGMAS, 0.5);
    if (this.following) {
      const stepDeg = this.filters.map(({ memoryMs }, axis) => {
        const easeMs = clamp(memoryMs / 2, QUICKEST_EASE_MS, SLOWEST_EASE_MS);
        return gapDeg[axis] * (1 - Math.exp(-elapsedMs / easeMs));
      });
      this.shown = turned(this.shown, stepDeg);
      this.attitude = attitudeOf(this.shown);
    }
    return this.following;
  }
}
