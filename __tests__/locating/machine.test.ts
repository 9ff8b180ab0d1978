import { easeLook } from '../../src/lib/locating/easeLook';
import { DEFAULT_LOOK } from '../../src/lib/camera/look';
import type { Memory, Offer } from '../../src/lib/locating/state';
import type { Place } from '../../src/lib/place';
import {
  firstStart,
  GORNERGRAT,
  locatedAt,
  NIESEN,
  north,
  Simulation,
} from './simulation';

const HOUR_MS = 3_600_000;
const take = (phone: Simulation, offer: Offer) =>
  phone.send({ type: 'offerTaken', offer });
const goTo = (phone: Simulation, to = NIESEN) =>
  phone.send({ type: 'wentElsewhere', to });

function leaveAndReturn(phone: Simulation, awayMs = 5000) {
  phone.change({ foreground: false });
  phone.wait(awayMs);
  return phone.change({ foreground: true });
}

function laterStart(opening: 'restored' | 'link', memory: Memory) {
  const phone = new Simulation();
  phone.send({ type: 'started', opening, memory });
  phone.send({ type: 'accessChecked', access: 'precise' });
  return phone;
}

describe('starting', () => {
  it('asks at a first start, and opens on the first fix', () => {
    const phone = locatedAt(GORNERGRAT);
    expect(phone.all('requestAccess')).toHaveLength(1);
    expect(phone.moves).toMatchObject([
      { viewpoint: GORNERGRAT, travel: 'jump', tapped: false },
    ]);
    expect(phone.shown).toMatchObject({
      button: 'centred',
      status: { kind: 'located', accuracyM: 8 },
      prompt: null,
    });
  });

  it('offers the other ways while the system prompt goes unanswered', () => {
    const phone = new Simulation();
    phone.send({ type: 'started', opening: 'none', memory: null });
    phone.wait(10_000);
    expect(phone.shown.prompt).toMatchObject({
      offers: ['estimate', 'search'],
      dismissible: false,
    });
  });

  it('returns to a user who was being followed', () => {
    const phone = laterStart('restored', { following: true, estimate: null });
    phone.fix(GORNERGRAT);
    expect(phone.moves).toMatchObject([{ travel: 'fly', tapped: false }]);
  });

  it.each([
    ['restored', false],
    ['link', true],
  ] as const)(
    'leaves a %s view alone, with the receiver off',
    (opening, following) => {
      const phone = laterStart(opening, { following, estimate: null });
      expect(phone.effects.map(effect => effect.type)).toEqual([
        'checkAccess',
        'remember',
      ]);
      expect(phone.shown.status.kind).toBe('idle');
    },
  );

  it('does not return next time to a user who was last shown a link', () => {
    const phone = new Simulation();
    phone.send({
      type: 'started',
      opening: 'link',
      memory: { following: true, estimate: null },
    });
    expect(phone.all('remember')).toMatchObject([
      { memory: { following: false } },
    ]);
  });

  it('still marks an estimate after a restart', () => {
    const phone = laterStart('restored', {
      following: true,
      estimate: 'network',
    });
    expect(phone.shown.status).toEqual({
      kind: 'estimated',
      source: 'network',
    });
  });
});

describe('the tap', () => {
  it('flies at once to a fix under a minute old', () => {
    const phone = locatedAt(GORNERGRAT);
    goTo(phone);
    phone.wait(59_000);
    expect(phone.tap()).toContainEqual(
      expect.objectContaining({
        type: 'moveView',
        travel: 'fly',
        tapped: true,
      }),
    );
    expect(phone.shown.status.kind).toBe('located');
  });

  it('only offers an older one, as last known', () => {
    const phone = firstStart('precise');
    phone.fix(NIESEN, { atMs: phone.nowMs - 3 * HOUR_MS });
    phone.wait(10_000);
    expect(phone.moves).toEqual([]);
    take(phone, 'lastKnown');
    expect(phone.view).toMatchObject({ ...NIESEN, snapM: 0 });
    expect(phone.shown.status).toEqual({
      kind: 'lastKnown',
      ageMs: 3 * HOUR_MS + 10_000,
    });
    phone.fix(GORNERGRAT);
    expect(phone.view).toMatchObject(GORNERGRAT);
  });

  it('does not restart a search', () => {
    const phone = firstStart('precise');
    phone.wait(9000);
    expect(phone.tap()).toEqual([]);
    phone.wait(999);
    expect(phone.shown).toMatchObject({ button: 'searching', prompt: null });
    phone.wait(1);
    expect(phone.shown.prompt).toMatchObject({
      reason: 'noFix',
      offers: ['estimate', 'search'],
    });
  });

  it('switches pointing on and off once centred', () => {
    const phone = locatedAt(GORNERGRAT);
    expect(phone.tap()).toEqual([{ type: 'setPointing', on: true }]);
    phone.change({ pointing: true });
    expect(phone.shown.button).toBe('pointing');
    expect(phone.tap()).toEqual([{ type: 'setPointing', on: false }]);
  });

  it('eases only an extreme pitch or zoom, and never the heading', () => {
    expect(
      easeLook({ ...DEFAULT_LOOK, headingDeg: 90, pitchDeg: 10, fovDeg: 40 }),
    ).toEqual({});
    expect(
      easeLook({ ...DEFAULT_LOOK, headingDeg: 90, pitchDeg: -70, fovDeg: 4 }),
    ).toEqual({ pitchDeg: 0, fovDeg: 60 });
  });
});

describe('the right spot', () => {
  it.each([
    [8, 30],
    [65, 65],
    [100, 100],
    [101, 0],
  ])('with ±%d m, stands on a summit within %d m', (accuracyM, snapM) => {
    expect(locatedAt(NIESEN, { accuracyM }).view.snapM).toBe(snapM);
  });

  it('names the summit under the user, and not that of an earlier view', () => {
    const phone = locatedAt(NIESEN);
    const summit = { name: 'Niesen' } as Place;
    const standpoint = {
      eye: { ...NIESEN, eleM: 2364 },
      groundM: 2362,
      shownEleM: 2362,
      summit,
      rough: false,
    };
    phone.send({
      type: 'stood',
      viewpoint: { ...phone.view, ...GORNERGRAT },
      standpoint,
    });
    expect(phone.shown.status).toMatchObject({ summit: null });
    phone.send({ type: 'stood', viewpoint: phone.view, standpoint });
    expect(phone.shown.status).toMatchObject({ summit });
  });
});

describe('away from the user', () => {
  it('marks their position until it goes stale', () => {
    const phone = locatedAt(GORNERGRAT);
    goTo(phone, north(5000));
    expect(phone.shown.status).toMatchObject({
      kind: 'away',
      distanceM: expect.closeTo(5000),
    });
    phone.wait(60_000);
    expect(phone.all('markUser')).toMatchObject([
      { position: GORNERGRAT },
      { position: null },
    ]);
  });

  it('rests the receiver when the mark would be beyond the horizon', () => {
    expect(goTo(locatedAt(GORNERGRAT), north(400_000))).toContainEqual({
      type: 'stopWatch',
    });
  });

  it('uses a cold fix at 90 s, from one unbroken watch, unless the user has gone elsewhere', () => {
    const [waited, left] = [firstStart('precise'), firstStart('precise')];
    goTo(left);
    for (const phone of [waited, left]) {
      phone.wait(90_000);
      phone.fix(GORNERGRAT);
    }
    expect(waited.view).toMatchObject(GORNERGRAT);
    expect(waited.all('startWatch')).toHaveLength(1);
    expect(left.moves).toEqual([]);
  });
});

describe('obstacles', () => {
  it.each([
    ['denied', {}, ['askAgain', 'estimate', 'search']],
    ['blocked', {}, ['appSettings', 'estimate', 'search']],
    ['blocked', { canOpenSettings: false }, ['askAgain', 'estimate', 'search']],
    ['denied', { online: false }, ['askAgain', 'search']],
  ] as const)('%s %j offers %j at once', (access, surroundings, offers) => {
    expect(firstStart(access, surroundings).shown).toMatchObject({
      button: 'off',
      prompt: { reason: access, offers },
    });
  });

  it('keeps "blocked" when Android\'s check, which cannot tell, follows its prompt', () => {
    const phone = firstStart('blocked');
    leaveAndReturn(phone);
    phone.send({ type: 'accessChecked', access: 'unasked' });
    expect(phone.shown.status.kind).toBe('blocked');
  });

  it('carries on after a visit to the settings', () => {
    const phone = firstStart('blocked');
    take(phone, 'appSettings');
    expect(leaveAndReturn(phone)).toEqual([{ type: 'requestAccess' }]);
    phone.send({ type: 'accessAnswered', access: 'precise' });
    phone.fix(GORNERGRAT);
    expect(phone.shown.status.kind).toBe('located');
  });

  it('notices by itself when location is switched on, without flickering before', () => {
    const phone = firstStart('precise');
    for (let attempt = 0; attempt < 3; attempt++) {
      phone.send({ type: 'receiverRefused' });
      phone.wait(3000);
      expect(phone.state.watch).not.toBeNull();
      expect(phone.shown.prompt).toMatchObject({
        reason: 'servicesOff',
        offers: ['deviceSettings', 'estimate', 'search'],
      });
    }
    phone.wait(1000);
    expect(phone.shown.status.kind).toBe('searching');
  });

  it('goes to an approximate fix, and offers precise location, then the settings', () => {
    const phone = firstStart('approximate');
    phone.fix(north(900), { accuracyM: 2000 });
    expect(phone.shown).toMatchObject({
      status: { kind: 'approximate' },
      prompt: { offers: ['precise', 'search'] },
    });
    take(phone, 'precise');
    phone.send({ type: 'accessAnswered', access: 'approximate' });
    take(phone, 'appSettings');
    leaveAndReturn(phone);
    phone.send({ type: 'accessChecked', access: 'precise' });
    phone.fix(GORNERGRAT);
    expect(phone.view).toMatchObject(GORNERGRAT);
    expect(phone.all('startWatch').map(({ precise }) => precise)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('raises a card for a poor fix only if it lasts', () => {
    const phone = locatedAt(north(900), { accuracyM: 1400 });
    expect(phone.shown).toMatchObject({
      status: { kind: 'poor' },
      prompt: null,
    });
    phone.wait(3000);
    expect(phone.shown.prompt?.offers).toEqual(['retry', 'search']);
  });

  it('gives the age of a lost signal with no card, and recovers by itself', () => {
    const phone = locatedAt(GORNERGRAT);
    phone.wait(125_000);
    expect(phone.shown).toMatchObject({
      status: { kind: 'lost', ageMs: 120_000 },
      prompt: null,
    });
    expect(phone.all('startWatch')).toHaveLength(2);
    phone.fix(north(300));
    expect(phone.shown.status.kind).toBe('located');
    expect(phone.view).toMatchObject(north(300));
  });

  it('searches afresh after hours in the background, and offers an estimate if that fails', () => {
    const phone = locatedAt(GORNERGRAT);
    leaveAndReturn(phone, 3 * HOUR_MS);
    expect(phone.shown.status.kind).toBe('searching');
    phone.wait(10_000);
    phone.tap();
    expect(phone.shown.prompt).toMatchObject({
      reason: 'lost',
      offers: ['estimate', 'search'],
    });
  });
});

describe('the estimate', () => {
  const estimated = {
    type: 'estimated',
    estimate: { ...NIESEN, source: 'network' },
  } as const;
  let phone: Simulation;
  beforeEach(() => {
    phone = firstStart('precise');
    phone.wait(10_000);
    take(phone, 'estimate');
  });

  it('is marked as one until a real fix replaces it', () => {
    phone.send(estimated);
    expect(phone.view).toMatchObject({ ...NIESEN, snapM: 0 });
    expect(phone.shown).toMatchObject({
      status: { kind: 'estimated' },
      prompt: null,
    });
    phone.fix(GORNERGRAT);
    expect(phone.shown.status.kind).toBe('located');
  });

  it('is dropped if a real fix came first', () => {
    phone.fix(GORNERGRAT);
    expect(phone.send(estimated)).toEqual([]);
  });

  it('is requested once however often it is tapped, and again after a failure', () => {
    expect(take(phone, 'estimate')).toEqual([]);
    phone.send({ type: 'estimated', estimate: null });
    expect(phone.shown.prompt?.estimating).toBe('failed');
    expect(take(phone, 'estimate')).toEqual([{ type: 'requestEstimate' }]);
  });
});
