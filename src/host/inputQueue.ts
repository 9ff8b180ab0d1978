import type { ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';

/** A finger that rests this long is no longer steering. */
const STEERING_MS = 250;

/** One step of a stream, which the next step makes worthless. */
function isStep(input: ToPage): boolean {
  return input.type === 'attitude'
    ? input.attitude !== null
    : 'phase' in input && input.phase === 'move';
}

/** Sends input at the pace at which the page takes it, so that no backlog can build up. */
export class InputQueue {
  private readonly latestSteps = new Map<ToPage['type'], ToPage>();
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

  push(input: ToPage): void {
    if (!this.link.isReady) {
      return;
    }
    this.lastInputMs = Date.now();
    if (!isStep(input)) {
      return this.flush(input);
    }
    this.latestSteps.set(input.type, input);
    if (this.unconfirmed === 0) {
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
