import type { ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';

/**
 * A piece of state that the page draws: sent when it changes, and again to each
 * new page. Pieces are replayed in the order in which they were made.
 */
export class Retained<Value> {
  private message: ToPage | null = null;

  constructor(
    link: PageLink,
    private readonly toMessage: (value: Value) => ToPage,
    private readonly send: (message: ToPage) => void = message =>
      link.send(message),
  ) {
    link.on('ready', () => this.message && send(this.message));
  }

  set(value: Value): void {
    const message = this.toMessage(value);
    if (JSON.stringify(message) !== JSON.stringify(this.message)) {
      this.message = message;
      this.send(message);
    }
  }
}
