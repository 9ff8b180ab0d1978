import type { Attitude } from '../lib/camera/look';
import { Watched } from '../lib/signals';
import type { InputQueue } from './inputQueue';
import type { PageLink } from './pageLink';

/** Sensor mode's side of the host: the phone's attitude, and the user's correction of it. */
export class Compass {
  readonly offsetDeg = new Watched(0);
  /** From 0, none, to 1. */
  smoothing = 0;

  /** A report sent before the page had this offset would undo it. */
  private offsetOnTheWay = false;

  constructor(
    private readonly link: PageLink,
    private readonly input: InputQueue,
  ) {
    link.on('ready', () => this.setOffset(this.offsetDeg.get()));
    link.on('view', ({ compassOffsetDeg }) => {
      if (!this.offsetOnTheWay) {
        this.offsetDeg.set(compassOffsetDeg);
      }
    });
  }

  /** Not replayed: the sensor's next reading is moments away. */
  point(attitude: Attitude | null): void {
    this.input.push({ type: 'attitude', attitude, smoothing: this.smoothing });
  }

  setOffset(offsetDeg: number): void {
    this.offsetDeg.set(offsetDeg);
    this.offsetOnTheWay = true;
    this.link.sendAndConfirm(
      [{ type: 'compassOffset', offsetDeg }],
      () => (this.offsetOnTheWay = false),
    );
  }
}
