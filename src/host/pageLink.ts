import type { Deliver, PageConnection } from '../device/panoramaFrameApi';
import { Emitter, Watched, type StopListening } from '../lib/signals';
import type { FromPage, ToPage } from '../panorama/messages';
import { Watchdog } from './watchdog';

type PageEvents = { [Message in FromPage as Message['type']]: Message } & {
  /** The page is gone, and with it all that was sent to it. */
  lost: undefined;
};

export type StopReason = 'noWebGl' | 'keepsFailing';

export type PageState =
  /** A frame is mounted anew for each `life`. */
  | { kind: 'mounted'; life: number; connection: PageConnection }
  /** Lost in the background, where a new page would only be killed again. */
  | { kind: 'waiting' }
  | { kind: 'stopped'; reason: StopReason };

const LOADING_PATIENCE_S = 20;
const ANSWER_PATIENCE_S = 8;
const MOST_RESTARTS = 3;
const RESTART_WINDOW_MS = 120_000;

/** The line to the renderer page. It replaces a page that dies or falls silent. */
export class PageLink {
  readonly state = new Watched<PageState>({ kind: 'waiting' });

  private readonly events = new Emitter<PageEvents>();
  private readonly watchdog = new Watchdog(() => this.restart());
  private life = 0;
  private deliver: Deliver | null = null;
  private ready = false;
  private foreground = true;
  /** The page answers pings in order. */
  private awaitingPong: (() => void)[] = [];
  private restartTimesMs: number[] = [];

  constructor() {
    this.mount();
  }

  get isReady(): boolean {
    return this.ready;
  }

  /** A feature sends its state again on `ready`, and drops what was under way on `lost`. */
  on<Name extends keyof PageEvents>(
    name: Name,
    listener: (event: PageEvents[Name]) => void,
  ): StopListening {
    return this.events.on(name, listener);
  }

  /** Dropped while no page is ready. */
  send(...messages: ToPage[]): void {
    if (this.ready) {
      this.deliver?.(messages);
    }
  }

  /**
   * Calls back when the page gets to these messages: what it says from then on,
   * it says knowing them. Never calls back if the page is lost first.
   */
  sendAndConfirm(messages: ToPage[], onReached: () => void): void {
    if (!this.ready) {
      return;
    }
    if (this.awaitingPong.push(onReached) === 1) {
      this.watchForSilence();
    }
    this.send({ type: 'ping' }, ...messages);
  }

  setForeground(foreground: boolean): void {
    this.foreground = foreground;
    this.watchForSilence();
    if (foreground && this.state.get().kind === 'waiting') {
      this.mount();
    } else if (foreground) {
      // The system may have killed the page without a word.
      this.sendAndConfirm([], () => {});
    }
  }

  /** The user's wish to try again after `stopped`. */
  retry(): void {
    this.restartTimesMs = [];
    this.drop();
    this.mount();
  }

  private mount(): void {
    const { life } = this;
    const whileAlive =
      <Args extends unknown[]>(act: (...args: Args) => void) =>
      (...args: Args): void => {
        if (life === this.life) {
          act(...args);
        }
      };
    const connection: PageConnection = {
      attach: whileAlive(deliver => {
        this.deliver = deliver;
        this.watchForSilence();
      }),
      receive: whileAlive(text => this.receive(JSON.parse(text) as FromPage)),
      killed: whileAlive(() => this.restart()),
    };
    this.state.set({ kind: 'mounted', life, connection });
  }

  private receive(message: FromPage): void {
    if (message.type === 'failed') {
      return message.failure === 'noWebGl'
        ? this.stop('noWebGl')
        : this.restart();
    }
    if (message.type === 'ready') {
      // The system may reload a page in its frame.
      this.forgetPage();
      this.ready = true;
    } else if (message.type === 'pong') {
      this.awaitingPong.shift()?.();
    }
    this.watchForSilence();
    this.events.emit(message.type, message);
  }

  private watchForSilence(): void {
    const owesAnswer = !this.ready || this.awaitingPong.length > 0;
    if (owesAnswer && this.foreground && this.deliver) {
      this.watchdog.wait(this.ready ? ANSWER_PATIENCE_S : LOADING_PATIENCE_S);
    } else {
      this.watchdog.stop();
    }
  }

  private restart(): void {
    if (!this.foreground) {
      this.drop();
      return this.state.set({ kind: 'waiting' });
    }
    const nowMs = Date.now();
    this.restartTimesMs = this.restartTimesMs.filter(
      timeMs => nowMs - timeMs < RESTART_WINDOW_MS,
    );
    if (this.restartTimesMs.push(nowMs) > MOST_RESTARTS) {
      return this.stop('keepsFailing');
    }
    this.drop();
    this.mount();
  }

  private stop(reason: StopReason): void {
    this.drop();
    this.state.set({ kind: 'stopped', reason });
  }

  private drop(): void {
    this.life += 1;
    this.deliver = null;
    this.watchdog.stop();
    this.forgetPage();
  }

  private forgetPage(): void {
    this.ready = false;
    this.awaitingPong = [];
    this.events.emit('lost', undefined);
  }
}
