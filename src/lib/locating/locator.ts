import type { LatLon } from '../geodesy/earth';
import { Watched } from '../signals';
import { advance, tickDelayMs } from './machine';
import { readoutOf, type Readout } from './readout';
import {
  initialState,
  userPosition,
  type Effect,
  type LocatingEvent,
  type LocatingState,
  type Surroundings,
} from './state';

export type Send = (event: LocatingEvent) => void;
export type Perform = (effect: Effect, send: Send) => void;

/** Runs the state machine: keeps its clock, performs its effects and tells the screen. */
export class Locator {
  /** The same object until something on screen has to change. */
  readonly readout: Watched<Readout>;
  readonly position = new Watched<LatLon | null>(null);

  private state: LocatingState;
  private readonly perform: Perform;
  private readonly queue: LocatingEvent[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(surroundings: Surroundings, perform: Perform) {
    this.state = initialState(surroundings);
    this.readout = new Watched(readoutOf(this.state));
    this.perform = perform;
  }

  /** An event sent from inside an effect waits until that step's effects are done. */
  readonly send: Send = event => {
    if (this.queue.push(event) > 1) {
      return;
    }
    try {
      while (this.queue.length > 0) {
        const { state, effects } = advance(
          this.state,
          this.queue[0],
          Date.now(),
        );
        this.state = state;
        effects.forEach(effect => this.perform(effect, this.send));
        this.queue.shift();
      }
    } finally {
      this.queue.length = 0;
      this.scheduleTick();
      this.publish();
    }
  };

  private scheduleTick(): void {
    clearTimeout(this.timer);
    const delayMs = tickDelayMs(this.state);
    if (delayMs !== null) {
      this.timer = setTimeout(() => this.send({ type: 'tick' }), delayMs);
    }
  }

  private publish(): void {
    const readout = readoutOf(this.state);
    if (JSON.stringify(readout) !== JSON.stringify(this.readout.get())) {
      this.readout.set(readout);
    }
    this.position.set(userPosition(this.state));
  }
}
