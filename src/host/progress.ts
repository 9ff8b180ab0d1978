import { Watched } from '../lib/signals';
import type { ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';

/** Knows whether what is on screen is complete. */
export class Progress {
  readonly busy = new Watched(true);

  /** Until these reach the page, its "done" is about an older picture. */
  private changesOnTheWay = 0;

  constructor(private readonly link: PageLink) {
    link.on('busy', ({ busy }) =>
      this.busy.set(busy || this.changesOnTheWay > 0),
    );
    link.on('lost', () => {
      this.changesOnTheWay = 0;
      this.busy.set(true);
    });
  }

  /** Sends messages that give the page work, and is busy until that is done. */
  change(messages: ToPage[], onReached?: () => void): void {
    if (!this.link.isReady) {
      return;
    }
    this.changesOnTheWay += 1;
    this.busy.set(true);
    this.link.sendAndConfirm(messages, () => {
      this.changesOnTheWay -= 1;
      onReached?.();
    });
  }
}
