import { Watched } from '../lib/signals';
import type { ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';
import type { Progress } from './progress';

/**
 * A piece of state that the page draws: sent when it changes, and again to each
 * new page. Pieces are replayed in the order in which they were made.
 */
export class Retained<Value> {
  /** Undefined until it is first set. */
  readonly value = new Watched<Value | undefined>(undefined);
  private message: ToPage | null = null;

  /** With `progress`, a change keeps the view busy until the page says that it is drawn. */
  constructor(
    private readonly toMessage: (value: Value) => ToPage,
    private readonly link: PageLink,
    private readonly progress?: Progress,
  ) {
    link.on('ready', () => this.message && this.send(this.message));
  }

  set(value: Value): void {
    const message = this.toMessage(value);
    if (JSON.stringify(message) !== JSON.stringify(this.message)) {
      this.message = message;
      this.send(message);
      this.value.set(value);
    }
  }

  private send(message: ToPage): void {
    if (this.progress) {
      this.progress.change([message]);
    } else {
      this.link.send(message);
    }
  }
}
