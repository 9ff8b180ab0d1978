import type { LatLon } from '../geodesy/earth';
import { showStandIn, takeFix } from './following';
import { closeWatch, needsPosition, tendReceiver } from './receiverDuty';
import {
  holdsView,
  isGranted,
  stepTo,
  userPosition,
  type Access,
  type Effect,
  type LocatingEvent,
  type LocatingState,
  type Memory,
  type Step,
  type Surroundings,
} from './state';
import { statusOf } from './status';
import { askForAccess, goToUser, takeOffer, tapButton } from './taps';

type EventOf<Type> = Extract<LocatingEvent, { type: Type }>;

function start(before: LocatingState, event: EventOf<'started'>): Step {
  const { opening, memory } = event;
  const state = { ...before, hasView: before.hasView || opening !== 'none' };
  // The user was quicker than the stored memory.
  if (state.mode !== 'idle') {
    return stepTo(state);
  }
  if (opening === 'none') {
    return askForAccess({ ...state, mode: 'seeking', promptWanted: true });
  }
  if (opening === 'restored' && memory?.following) {
    return stepTo(
      {
        ...state,
        mode: 'seeking',
        standIn: memory.estimate,
        waitingSinceMs: state.nowMs,
      },
      { type: 'checkAccess' },
    );
  }
  return stepTo(
    state,
    { type: 'checkAccess' },
    { type: 'remember', memory: memoryOf(state) },
  );
}

function takeCheck(state: LocatingState, access: Access): Step {
  const knownRefusal = state.access === 'denied' || state.access === 'blocked';
  const saysLess = access === 'unasked' && knownRefusal;
  return stepTo(state.asking || saysLess ? state : { ...state, access });
}

function takeAnswer(state: LocatingState, access: Access): Step {
  return stepTo({
    ...state,
    access,
    asking: false,
    preciseRefused: state.access === 'approximate' && access === 'approximate',
  });
}

function changeSurroundings(
  before: LocatingState,
  change: Partial<Surroundings>,
): Step {
  const state = { ...before, ...change };
  // Android's permission prompt also takes the app out of the foreground.
  if (before.foreground || !state.foreground || state.asking) {
    return stepTo(state);
  }
  const back = { ...state, sentToSettings: false, refusedMs: null };
  // "Ask next time" in the settings looks like a refusal until the app asks.
  return state.sentToSettings && holdsView(state) && !isGranted(state.access)
    ? askForAccess(back)
    : stepTo(back, { type: 'checkAccess' });
}

function leave(state: LocatingState, to: LatLon): Step {
  return stepTo({
    ...state,
    mode: state.mode === 'idle' ? 'idle' : 'away',
    chosen: to,
    hasView: true,
    standIn: null,
    summit: null,
    estimating: 'no',
    promptWanted: false,
  });
}

function stand(
  state: LocatingState,
  { viewpoint, standpoint }: EventOf<'stood'>,
): Step {
  const { lat, lon } = viewpoint;
  const user = state.anchor?.viewpoint;
  const onUser =
    state.mode === 'following' && user?.lat === lat && user.lon === lon;
  return stepTo({
    ...state,
    ground: { lat, lon, groundM: standpoint.groundM, rough: standpoint.rough },
    summit: onUser ? standpoint.summit : state.summit,
  });
}

function takeRefusal(state: LocatingState): Step {
  const closed = closeWatch({ ...state, refusedMs: state.nowMs });
  return stepTo(closed.state, ...closed.effects, { type: 'checkAccess' });
}

function takeEstimate(
  state: LocatingState,
  { estimate }: EventOf<'estimated'>,
): Step {
  if (state.estimating !== 'pending') {
    return stepTo(state);
  }
  return estimate
    ? showStandIn(state, estimate.source, estimate)
    : stepTo({ ...state, estimating: 'failed' });
}

function react(state: LocatingState, event: LocatingEvent): Step {
  switch (event.type) {
    case 'started':
      return start(state, event);
    case 'buttonTapped':
      return tapButton(state);
    case 'statusTapped':
      return goToUser(state);
    case 'offerTaken':
      return takeOffer(state, event.offer);
    case 'promptDismissed':
      return stepTo({ ...state, promptWanted: false, estimating: 'no' });
    case 'accessChecked':
      return takeCheck(state, event.access);
    case 'accessAnswered':
      return takeAnswer(state, event.access);
    case 'fix':
      return state.watch ? takeFix(state, event.fix) : stepTo(state);
    case 'receiverRefused':
      return state.watch ? takeRefusal(state) : stepTo(state);
    case 'estimated':
      return takeEstimate(state, event);
    case 'wentElsewhere':
      return leave(state, event.to);
    case 'stood':
      return stand(state, event);
    case 'surroundings':
      return changeSurroundings(state, event.change);
    case 'tick':
      return stepTo(state);
  }
}

function markOf(state: LocatingState): LatLon | null {
  return state.mode === 'away' ? userPosition(state) : null;
}

function memoryOf(state: LocatingState): Memory {
  return {
    following: holdsView(state),
    estimate: state.standIn === 'lastKnown' ? null : state.standIn,
  };
}

/** The effects that keep the mark and the stored memory in step with the state. */
function upkeep(before: LocatingState, after: LocatingState): Effect[] {
  const effects: Effect[] = [];
  if (markOf(after) !== markOf(before)) {
    effects.push({ type: 'markUser', position: markOf(after) });
  }
  const old = memoryOf(before);
  const memory = memoryOf(after);
  if (memory.following !== old.following || memory.estimate !== old.estimate) {
    effects.push({ type: 'remember', memory });
  }
  return effects;
}

/** The location button's whole behaviour: a state and an event give a state and effects. */
export function advance(
  before: LocatingState,
  event: LocatingEvent,
  nowMs: number,
): Step {
  const reaction = react(
    // A clock put back must not prolong the wait.
    {
      ...before,
      nowMs,
      waitingSinceMs: Math.min(before.waitingSinceMs, nowMs),
    },
    event,
  );
  const tended = tendReceiver(reaction.state);
  // Once the user is found, later trouble changes the pill but raises no card.
  const state =
    statusOf(tended.state).kind === 'located'
      ? { ...tended.state, promptWanted: false }
      : tended.state;
  return stepTo(
    state,
    ...reaction.effects,
    ...tended.effects,
    ...upkeep(before, state),
  );
}

const TICK_MS = 1000;

/** When the next `tick` is due, in step with the wait for a fix; null if time changes nothing. */
export function tickDelayMs(state: LocatingState): number | null {
  const ages =
    needsPosition(state) || holdsView(state) || markOf(state) !== null;
  return state.foreground && ages
    ? TICK_MS - ((state.nowMs - state.waitingSinceMs) % TICK_MS)
    : null;
}
