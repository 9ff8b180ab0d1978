import fc from 'fast-check';
import { destination } from '../../src/lib/geodesy/earth';
import { tickDelayMs } from '../../src/lib/locating/machine';
import {
  isGranted,
  userPosition,
  type Access,
  type Effect,
  type LocatingEvent,
} from '../../src/lib/locating/state';
import { isCentred } from '../../src/lib/locating/status';
import { GORNERGRAT, NIESEN, Simulation } from './simulation';

const answers = fc.constantFrom<Access>(
  'precise',
  'precise',
  'precise',
  'approximate',
  'denied',
  'blocked',
);
const position = fc
  .tuple(
    fc.integer({ min: 0, max: 359 }),
    fc.constantFrom(0, 10, 60, 5000, 900_000),
  )
  .map(([headingDeg, rangeM]) => destination(GORNERGRAT, headingDeg, rangeM));

const fixAction = fc.record({
  type: fc.constant('fix'),
  at: position,
  ageMs: fc.constantFrom(0, 0, 0, 59_000, 60_000, 10_800_000, -5000),
  accuracyM: fc.constantFrom(4, 8, 70, 3000),
  altitudeM: fc.constantFrom(null, 3100, 11_000),
  speedMps: fc.constantFrom(null, 0, 240),
});
const action = fc.oneof(
  { arbitrary: fixAction, weight: 4 },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      ms: fc.constantFrom(200, 1000, 4000, 11_000, 61_000),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'buttonTapped',
        'buttonTapped',
        'statusTapped',
        'promptDismissed',
        'receiverRefused',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('offer'), index: fc.nat(3) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('accessAnswered'),
      access: answers,
    }),
  },
  fc.record({
    type: fc.constant('accessChecked'),
    access: fc.oneof(answers, fc.constant<Access>('unasked')),
  }),
  fc.record({ type: fc.constant('wentElsewhere'), to: position }),
  fc.record({
    type: fc.constant('estimated'),
    estimate: fc.constantFrom(null, { ...NIESEN, source: 'network' as const }),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('surroundings'),
      change: fc
        .tuple(
          fc.constantFrom('foreground', 'viewOnTop', 'online', 'pointing'),
          fc.constantFrom(true, true, false),
        )
        .map(([name, value]) => ({ [name]: value })),
    }),
  },
);
const story = fc.record({
  opening: fc.constantFrom('none', 'restored', 'link'),
  following: fc.boolean(),
  canOpenSettings: fc.boolean(),
  actions: fc.array(action, { maxLength: 50, size: 'max' }),
});
type Story = typeof story extends fc.Arbitrary<infer Value> ? Value : never;
type Observer = (
  phone: Simulation,
  event: LocatingEvent,
  effects: Effect[],
) => void;

function play(
  { opening, following, canOpenSettings, actions }: Story,
  observe: Observer = () => {},
) {
  const phone: Simulation = new Simulation(
    { canOpenSettings },
    (event, effects) => observe(phone, event, effects),
  );
  phone.send({
    type: 'started',
    opening,
    memory: { following, estimate: null },
  });
  for (const next of actions) {
    if (next.type === 'wait') {
      phone.wait(next.ms);
    } else if (next.type === 'fix') {
      const { at, ageMs, accuracyM, altitudeM, speedMps } = next;
      phone.fix(at, {
        accuracyM,
        altitudeM,
        speedMps,
        atMs: phone.nowMs - ageMs,
      });
    } else if (next.type === 'offer') {
      const offers = phone.shown.prompt?.offers ?? ['estimate'];
      phone.send({
        type: 'offerTaken',
        offer: offers[next.index % offers.length],
      });
    } else if (next.type !== 'accessAnswered' || phone.state.asking) {
      phone.send(next);
    }
  }
  return phone;
}

const forAllStories = (check: (told: Story) => void) =>
  fc.assert(fc.property(story, check), { numRuns: 400 });

// Called at every tick of every story, where `expect` would take most of the time.
function insist(holds: boolean, rule: string) {
  if (!holds) throw new Error(`Broken: ${rule}`);
}

const isTap = ({ type }: LocatingEvent) =>
  type === 'buttonTapped' || type === 'statusTapped';
const has = (effects: Effect[], type: Effect['type']) =>
  effects.some(effect => effect.type === type);

describe('in any order of taps, fixes, errors, permissions, backgrounding and navigation', () => {
  it('never has two watchers, and leaves none behind', () =>
    forAllStories(told => {
      let watchers = 0;
      const ended = play(told, ({ state }, _event, effects) => {
        for (const { type } of effects) {
          watchers +=
            Number(type === 'startWatch') - Number(type === 'stopWatch');
          insist(watchers === 0 || watchers === 1, 'one watcher at most');
        }
        const inUse =
          state.mode === 'seeking' ||
          (state.mode !== 'idle' && state.viewOnTop);
        insist(
          watchers === 0 ||
            (state.foreground && isGranted(state.access) && inUse),
          'the receiver runs only in the foreground while in use',
        );
      });
      ended.change({ foreground: false });
      expect(watchers).toBe(0);
      expect(tickDelayMs(ended.state)).toBeNull();
    }));

  it('never shows a stale fix as current', () =>
    forAllStories(told => {
      let newestMs = -Infinity;
      play(told, (phone, event, effects) => {
        if (event.type === 'fix' && event.fix.atMs <= phone.nowMs) {
          newestMs = Math.max(newestMs, event.fix.atMs);
        }
        const claimsCurrent =
          isCentred(phone.shown.status) ||
          userPosition(phone.state) !== null ||
          (has(effects, 'moveView') && phone.state.standIn === null);
        insist(
          !claimsCurrent || phone.nowMs - newestMs < 60_000,
          'current means under a minute old',
        );
      });
    }));

  it('says "here" only while the view is on the user', () =>
    forAllStories(told => {
      let view: unknown = null;
      play(told, (phone, event, effects) => {
        if (event.type === 'wentElsewhere') view = event.to;
        if (has(effects, 'moveView')) view = phone.view;
        insist(
          !isCentred(phone.shown.status) || view === userPosition(phone.state),
          'the pill matches the view',
        );
      });
    }));

  it('never takes the view from the user', () =>
    forAllStories(told => {
      let theirs =
        told.opening === 'link' ||
        (told.opening === 'restored' && !told.following);
      play(told, (_phone, event, effects) => {
        theirs = event.type === 'wentElsewhere' || (theirs && !isTap(event));
        insist(
          !theirs || !has(effects, 'moveView'),
          'a chosen view stays until a tap',
        );
      });
    }));

  it('prompts and asks for an estimate only when the user does', () =>
    forAllStories(told => {
      let inSettings = false;
      play(told, (_phone, event, effects) => {
        inSettings ||= has(effects, 'openSettings');
        const isFirstStart =
          event.type === 'started' && event.opening === 'none';
        const mayAsk =
          isTap(event) ||
          event.type === 'offerTaken' ||
          isFirstStart ||
          (inSettings && event.type === 'surroundings');
        insist(mayAsk || !has(effects, 'requestAccess'), 'no unbidden prompt');
        insist(
          !has(effects, 'requestEstimate') ||
            (event.type === 'offerTaken' && event.offer === 'estimate'),
          'no unbidden estimate',
        );
      });
    }));

  it('has a way out if no fix ever comes: a tap leads to Search', () =>
    forAllStories(told => {
      const phone = play(told);
      phone.change({ foreground: true, viewOnTop: true });
      phone.wait(60_000);
      phone.tap();
      phone.wait(10_000);
      expect(phone.shown.prompt?.offers).toContain('search');
    }));

  it('never leaves a first start with neither a view, a search nor a card', () =>
    forAllStories(told => {
      play({ ...told, opening: 'none' }, ({ state, shown }) =>
        insist(
          state.hasView ||
            shown.prompt !== null ||
            shown.status.kind === 'searching',
          'something to wait for or to do',
        ),
      );
    }));

  it('finds the user after one tap, once the phone cooperates', () =>
    forAllStories(told => {
      const phone = play(told);
      phone.change({ foreground: true, viewOnTop: true });
      phone.send({ type: 'statusTapped' });
      phone.send({
        type: phone.state.asking ? 'accessAnswered' : 'accessChecked',
        access: 'precise',
      });
      for (let second = 0; second < 7; second++) phone.nextFix(NIESEN);
      expect(phone.shown).toMatchObject({
        status: { kind: 'located' },
        prompt: null,
      });
      expect(phone.view.lat).toBeCloseTo(NIESEN.lat, 3);
    }));
});
