const TICK_MS = 1000;

/**
 * Calls back after a silence. It counts ticks rather than reading the clock, so
 * that time in which the app itself was suspended or busy is not held against the page.
 */
export class Watchdog {
  private timer: ReturnType<typeof setInterval> | null = null;
  private ticksLeft = 0;

  constructor(private readonly onSilence: () => void) {}

  /** Starts the wait, or starts it over. */
  wait(patienceS: number): void {
    this.ticksLeft = patienceS;
    this.timer ??= setInterval(() => {
      this.ticksLeft -= 1;
      if (this.ticksLeft <= 0) {
        this.stop();
        this.onSilence();
      }
    }, TICK_MS);
  }

  stop(): void {
    if (this.timer !== null) {
      clearInterval(this.timer);
      this.timer = null;
    }
  }
}
