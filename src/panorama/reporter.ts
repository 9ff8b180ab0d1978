import type { FromPage } from './messages';

type View = Extract<FromPage, { type: 'view' }>;

const TURNING_REPORT_MS = 250;

/** Tells the app what is on screen and whether it is finished, without flooding it. */
export class Reporter {
  /** Null when the app has to be told again, either way. */
  private busy: boolean | null = null;
  private asked = false;
  private viewIsStale = true;
  private viewSentAtMs = -Infinity;

  constructor(private readonly toApp: (message: FromPage) => void) {}

  /** The app has asked for something, and waits to hear that it is done. */
  expectAnswer(): void {
    this.asked = true;
    this.busy = null;
    this.viewIsStale = true;
  }

  report(
    frame: { drawn: boolean; busy: boolean; animating: boolean; nowMs: number },
    view: () => View,
  ): void {
    const { drawn, busy, animating, nowMs } = frame;
    if (!this.asked) {
      return;
    }
    this.viewIsStale ||= drawn;
    const due = !animating || nowMs > this.viewSentAtMs + TURNING_REPORT_MS;
    if (this.viewIsStale && due) {
      this.toApp(view());
      this.viewIsStale = false;
      this.viewSentAtMs = nowMs;
    }
    if (busy !== this.busy) {
      this.busy = busy;
      this.toApp({ type: 'busy', busy });
    }
  }
}
