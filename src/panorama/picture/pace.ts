import { clamp } from '../../lib/maths';

const SMOOTH_FRAME_MS = 22;
const SMOOTH_GLIMPSE_MS = 40;
const MOST_PATCHES = 8;
const FEWEST_PIXELS = 130_000;
const MOST_PIXELS = 900_000;

/** Fits the work of a frame to the device, from how long the last ones took. */
export class Pace {
  glimpsePixels = FEWEST_PIXELS;
  private patches = 1;
  private frameAtMs = 0;
  private glimpseAtMs = 0;

  /** The patches that this frame may shade. A still view has no smoothness to lose. */
  patchBudget(nowMs: number, turning: boolean): number {
    const smooth = nowMs - this.frameAtMs < SMOOTH_FRAME_MS;
    this.frameAtMs = nowMs;
    this.patches = clamp(
      smooth ? this.patches + 0.1 : this.patches / 2,
      1,
      MOST_PATCHES,
    );
    return turning ? Math.floor(this.patches) : MOST_PATCHES;
  }

  /** Called for each glimpse of a moving eye. */
  glimpsed(nowMs: number): void {
    const tookMs = nowMs - this.glimpseAtMs;
    this.glimpseAtMs = nowMs;
    const isFirstOfMove = tookMs > 500;
    if (!isFirstOfMove) {
      const factor = tookMs < SMOOTH_GLIMPSE_MS ? 1.06 : 0.88;
      this.glimpsePixels = clamp(
        this.glimpsePixels * factor,
        FEWEST_PIXELS,
        MOST_PIXELS,
      );
    }
  }
}
