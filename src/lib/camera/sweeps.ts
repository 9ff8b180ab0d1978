import { clamp, smoothstep } from '../maths';

export interface Pace {
  durationMs: number;
  /** From the share of the time to the share of the way. */
  ease(time: number): number;
}

export function gentle(durationMs: number): Pace {
  return { durationMs, ease: time => smoothstep(0, 1, time) };
}

/** Starts at this many times its mean speed. */
export const COASTING_POWER = 3;

export function coasting(durationMs: number): Pace {
  return { durationMs, ease: time => 1 - (1 - time) ** COASTING_POWER };
}

interface Sweep extends Pace {
  startMs: number;
  done: number;
  apply(share: number): void;
}

/**
 * Changes that are handed out in shares over time. They add up, so a second
 * press of a button loses nothing of the first, at any frame rate.
 */
export class Sweeps {
  private running: Sweep[] = [];

  /** A null pace applies the whole change at once. */
  start(
    pace: Pace | null,
    startMs: number,
    apply: (share: number) => void,
  ): void {
    if (pace) {
      this.running.push({ ...pace, startMs, done: 0, apply });
    } else {
      apply(1);
    }
  }

  stop(): void {
    this.running = [];
  }

  /** True while any is unfinished. */
  advance(nowMs: number): boolean {
    for (const sweep of this.running) {
      const time = clamp((nowMs - sweep.startMs) / sweep.durationMs, 0, 1);
      const done = sweep.ease(time);
      sweep.apply(done - sweep.done);
      sweep.done = done;
    }
    this.running = this.running.filter(({ done }) => done < 1);
    return this.running.length > 0;
  }
}
