import { lerp } from '../maths';

/** Short spans notice a quick turn early; long ones notice a slow creep. */
const DRIFT_SPANS_MS = [80, 350, 1500];
/** Drift within this many standard deviations is taken for noise. */
const CHANCE_SIGMAS = 3.3;
/** Each sigma beyond chance shortens the memory by a factor of e in this time. */
const FORGETTING_MS = 12;
const NOISE_READINGS = 90;
/** The mean size of the second difference of white noise, in its sigmas. */
const JERK_PER_SIGMA = Math.sqrt(12 / Math.PI);

export interface FilterTuning {
  shortestMemoryMs: number;
  longestMemoryMs: number;
  /** Tremor this small is smoothed even when the sensor itself is cleaner. */
  leastNoiseDeg: number;
}

/** `smoothing` runs from 0 (nearly raw) to 1. */
export function tuningFor(smoothing: number): FilterTuning {
  const strength = smoothing * smoothing;
  return {
    shortestMemoryMs: lerp(0, 60, strength),
    longestMemoryMs: lerp(100, 24_000, strength),
    leastNoiseDeg: lerp(0.02, 1, strength),
  };
}

/**
 * A running mean about one axis, whose memory grows while the readings scatter
 * evenly around it and collapses when they drift to one side by more than the
 * measured noise explains. No fixed filter is both still at rest and quick.
 */
export class AxisFilter {
  memoryMs = 0;
  /** How far noise alone is likely to have put the mean from the truth. */
  uncertaintyDeg = 0;

  private readonly drifts = DRIFT_SPANS_MS.map(spanMs => ({
    spanMs,
    meanDeg: 0,
    varianceShare: 0,
  }));
  private noiseDeg = 0;
  private readings = 0;
  private lastStepDeg = 0;

  /**
   * `stepDeg` runs from the last reading to this one, and `errorDeg` from the
   * mean to this one. Returns how far to move the mean.
   */
  correctionDeg(
    stepDeg: number,
    errorDeg: number,
    elapsedMs: number,
    tuning: FilterTuning,
  ): number {
    const noiseDeg = this.measureNoiseDeg(stepDeg, tuning.leastNoiseDeg);
    const excess = this.driftSigmas(errorDeg, noiseDeg, elapsedMs);
    const kept = Math.exp((-excess * elapsedMs) / FORGETTING_MS);
    this.memoryMs = Math.max(
      tuning.shortestMemoryMs,
      Math.min(tuning.longestMemoryMs, this.memoryMs + elapsedMs) * kept,
    );
    const gain = elapsedMs / (this.memoryMs + elapsedMs);
    this.uncertaintyDeg = noiseDeg * Math.sqrt(gain);
    return errorDeg * gain;
  }

  /** Second differences are blind to a steady turn. */
  private measureNoiseDeg(stepDeg: number, leastDeg: number): number {
    const jerkDeg = Math.abs(stepDeg - this.lastStepDeg) / JERK_PER_SIGMA;
    this.lastStepDeg = stepDeg;
    this.readings = Math.min(NOISE_READINGS, this.readings + 1);
    // One jolt must not pass for lasting noise.
    const believedDeg = Math.min(jerkDeg, 4 * (this.noiseDeg + leastDeg));
    this.noiseDeg += (believedDeg - this.noiseDeg) / this.readings;
    return Math.max(this.noiseDeg, leastDeg);
  }

  /** By how many sigmas the strongest drift exceeds chance; 0 when none does. */
  private driftSigmas(
    errorDeg: number,
    noiseDeg: number,
    elapsedMs: number,
  ): number {
    let strongest = 0;
    for (const drift of this.drifts) {
      const gain = elapsedMs / (drift.spanMs + elapsedMs);
      drift.varianceShare = (1 - gain) ** 2 * drift.varianceShare + gain ** 2;
      drift.meanDeg = lerp(drift.meanDeg, errorDeg, gain);
      const sigmaDeg = noiseDeg * Math.sqrt(drift.varianceShare);
      const sigmas = Math.abs(drift.meanDeg) / sigmaDeg;
      // Capped, so that a long turn is forgotten as soon as a short one.
      const cap = CHANCE_SIGMAS + 3;
      if (sigmas > cap) {
        drift.meanDeg *= cap / sigmas;
      }
      strongest = Math.max(strongest, sigmas);
    }
    return Math.max(0, strongest - CHANCE_SIGMAS);
  }
}
