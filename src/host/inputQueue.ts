import { Emitter, type StopListening } from '../lib/signals';
import type { ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';

/** A finger that rests this long is no longer steering. */
const STEERING_MS = 250;
/** Android passes a script on at its next frame, so one at a time would halve the rate. */
const STEPS_UNDER_WAY = 3;

/** One step of a stream, which the next step makes worthless. */
function isStep(input: ToPage): boolean {
  return input.type === 'attitude'
    ? input.attitude !== null
    : 'phase' in input && input.phase === 'move';
}

/** Sends input at the pace at which the page takes it, so that no backlog can build up. */
export class InputQueue {
  private readonly latestSteps = new Map<ToPage['type'], ToPage>();
  private readonly events = new Emitter<{ touched: undefined }>();
  private unconfirmed = 0;
  private lastInputMs = -Infinity;

  constructor(private readonly link: PageLink) {
    link.on('lost', () => {
      this.latestSteps.clear();
      this.unconfirmed = 0;
    });
  }

  get isSteering(): boolean {
    return Date.now() - this.lastInputMs < STEERING_MS;
  }

  /** A finger has come down on the view, which closes whatever menu is open. */
  onTouch(listener: () => void): StopListening {
    return this.events.on('touched', listener);
  }

  push(input: ToPage): void {
    if (input.type === 'drag' && input.phase === 'start') {
      this.events.emit('touched', undefined);
    }
    if (!this.link.isReady) {
      return;
    }
    this.lastInputMs = Date.now();
    if (!isStep(input)) {
      return this.flush(input);
    }
    this.latestSteps.set(input.type, input);
    if (this.unconfirmed < STEPS_UNDER_WAY) {
      this.flush();
    }
  }

  private flush(...after: ToPage[]): void {
    const inputs = [...this.latestSteps.values(), ...after];
    this.latestSteps.clear();
    this.unconfirmed += 1;
    this.link.sendAndConfirm(inputs, () => {
      this.unconfirmed -= 1;
      if (this.latestSteps.size > 0) {
        this.flush();
      }
    });
  }
}
