import { trails } from './anchor';
import { isCurrent } from './fix';
import { motionFrom, type Motion } from './fixFilter';
import { arrive, showStandIn } from './following';
import { promptOf } from './prompt';
import { closeWatch } from './receiverDuty';
import {
  currentFix,
  holdsView,
  isGranted,
  stepTo,
  type LocatingState,
  type Offer,
  type Step,
} from './state';
import { isCentred, statusOf } from './status';

export function askForAccess(state: LocatingState): Step {
  return state.asking
    ? stepTo(state)
    : stepTo(
        { ...state, asking: true, waitingSinceMs: state.nowMs },
        { type: 'requestAccess' },
      );
}

/** What a tap would take the view to; null if it is there already, or no current fix is at hand. */
function betterBelief(state: LocatingState): Motion | null {
  const { motion, anchor, nowMs } = state;
  if (!motion || !currentFix(state)) {
    return null;
  }
  // A tap overrules the filter: the user may know that they have jumped.
  if (motion.suspect && isCurrent(motion.suspect, nowMs)) {
    return motionFrom(motion.suspect);
  }
  const isThere =
    state.mode === 'following' && anchor && !trails(anchor, motion.fix);
  return isThere ? null : motion;
}

/** Goes to the user if a current fix is at hand, and otherwise starts or carries on seeking. */
export function goToUser(before: LocatingState): Step {
  const state: LocatingState = {
    ...before,
    promptWanted: true,
    chosen: null,
    waitingSinceMs: holdsView(before) ? before.waitingSinceMs : before.nowMs,
  };
  const belief = betterBelief(state);
  if (belief) {
    return arrive({ ...state, tapped: true }, belief);
  }
  const seeking: LocatingState =
    state.mode === 'following'
      ? state
      : { ...state, mode: 'seeking', tapped: true };
  // Even when blocked: asking is harmless, and Android also says so of a dismissed prompt.
  return isGranted(state.access) ? stepTo(seeking) : askForAccess(seeking);
}

export function tapButton(state: LocatingState): Step {
  return isCentred(statusOf(state)) && !betterBelief(state)
    ? stepTo(state, { type: 'setPointing', on: !state.pointing })
    : goToUser(state);
}

export function takeOffer(state: LocatingState, offer: Offer): Step {
  // The card may have changed under the finger.
  if (!promptOf(state)?.offers.includes(offer)) {
    return stepTo(state);
  }
  switch (offer) {
    case 'search':
      return stepTo(state, { type: 'openSearch' });
    case 'estimate':
      return state.estimating === 'pending'
        ? stepTo(state)
        : stepTo(
            { ...state, estimating: 'pending' },
            { type: 'requestEstimate' },
          );
    case 'lastKnown':
      return state.motion
        ? showStandIn(state, 'lastKnown', state.motion.fix)
        : stepTo(state);
    case 'askAgain':
      return askForAccess(state);
    case 'precise':
      return state.asking
        ? stepTo(state)
        : stepTo({ ...state, asking: true }, { type: 'requestPrecise' });
    case 'retry':
      // A new watch picks up a GPS receiver that was off when the last one began.
      return closeWatch(state);
    case 'appSettings':
    case 'deviceSettings':
      return stepTo(
        { ...state, sentToSettings: true },
        { type: 'openSettings', page: offer },
      );
  }
}
