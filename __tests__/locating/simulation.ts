import { destination, type LatLon } from '../../src/lib/geodesy/earth';
import type { Fix } from '../../src/lib/locating/fix';
import { advance, tickDelayMs } from '../../src/lib/locating/machine';
import { readoutOf } from '../../src/lib/locating/readout';
import {
  initialState,
  type Access,
  type Effect,
  type LocatingEvent,
  type Surroundings,
} from '../../src/lib/locating/state';

export const GORNERGRAT = { lat: 45.9835, lon: 7.7845 };
export const NIESEN = { lat: 46.6453, lon: 7.6524 };
export const north = (rangeM: number) => destination(GORNERGRAT, 0, rangeM);

/** The state machine with a clock of its own and a record of its effects. */
export class Simulation {
  nowMs = Date.UTC(2027, 0, 1);
  effects: Effect[] = [];
  state;

  constructor(
    surroundings: Partial<Surroundings> = {},
    private readonly onStep = (_event: LocatingEvent, _effects: Effect[]) => {},
  ) {
    this.state = initialState({
      foreground: true,
      viewOnTop: true,
      online: true,
      pointing: false,
      canOpenSettings: true,
      ...surroundings,
    });
  }

  send(event: LocatingEvent) {
    const { state, effects } = advance(this.state, event, this.nowMs);
    this.state = state;
    this.effects.push(...effects);
    this.onStep(event, effects);
    return effects;
  }

  /** Ticks only when the machine asks to be woken. */
  wait(ms: number) {
    const endMs = this.nowMs + ms;
    for (;;) {
      const dueMs = this.state.nowMs + (tickDelayMs(this.state) ?? Infinity);
      this.nowMs = Math.min(dueMs, endMs);
      if (dueMs > endMs) return;
      this.send({ type: 'tick' });
    }
  }

  fix(at: LatLon, details: Partial<Fix> = {}) {
    return this.send({
      type: 'fix',
      fix: {
        lat: at.lat,
        lon: at.lon,
        accuracyM: 8,
        altitudeM: null,
        altitudeAccuracyM: null,
        speedMps: null,
        atMs: this.nowMs,
        ...details,
      },
    });
  }

  nextFix(at: LatLon, details: Partial<Fix> = {}) {
    this.wait(1000);
    return this.fix(at, details);
  }

  tap = () => this.send({ type: 'buttonTapped' });

  change(change: Partial<Surroundings>) {
    return this.send({ type: 'surroundings', change });
  }

  all<Type extends Effect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is Extract<Effect, { type: Type }> =>
        effect.type === type,
    );
  }

  get moves() {
    return this.all('moveView');
  }

  get view() {
    return this.effects.findLast(effect => effect.type === 'moveView')!
      .viewpoint;
  }

  get shown() {
    return readoutOf(this.state);
  }
}

export function firstStart(
  access: Access,
  surroundings?: Partial<Surroundings>,
) {
  const phone = new Simulation(surroundings);
  phone.send({ type: 'started', opening: 'none', memory: null });
  phone.send({ type: 'accessAnswered', access });
  return phone;
}

export function locatedAt(at: LatLon, details: Partial<Fix> = {}) {
  const phone = firstStart('precise');
  phone.fix(at, details);
  return phone;
}
