import { isCurrent } from './fix';
import { motionFrom } from './fixFilter';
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

/** Goes to the user if a current fix is at hand, and otherwise starts or carries on seeking. */
export function goToUser(before: LocatingState): Step {
  const state = { ...before, promptWanted: true, chosen: null };
  const { motion, nowMs } = state;
  const waitingSinceMs = holdsView(state) ? state.waitingSinceMs : nowMs;
  if (motion && currentFix(state)) {
    // A tap overrules the filter: the user may know that they have jumped.
    const { suspect } = motion;
    const believed =
      suspect && isCurrent(suspect, nowMs) ? motionFrom(suspect) : motion;
    if (believed !== motion || state.mode !== 'following') {
      return arrive({ ...state, tapped: true, waitingSinceMs }, believed);
    }
  }
  const seeking: LocatingState =
    state.mode === 'following'
      ? state
      : { ...state, mode: 'seeking', tapped: true, waitingSinceMs };
  // Even when blocked: asking is harmless, and Android also says so of a dismissed prompt.
  return isGranted(state.access) ? stepTo(seeking) : askForAccess(seeking);
}

export function tapButton(state: LocatingState): Step {
  return isCentred(statusOf(state)) && !state.motion?.suspect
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
