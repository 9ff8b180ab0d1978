import { distanceM, type LatLon } from '../geodesy/earth';
import { standingAt, type Travel, type Viewpoint } from '../viewpoint';
import { GROUNDED, hasFlyingSpeed, judgeAirborne } from './airborne';
import { anchorAt, dragAnchor, type Anchor } from './anchor';
import { isCurrent, type Fix } from './fix';
import { filterFix, motionFrom, type Motion } from './fixFilter';
import { stepTo, type LocatingState, type StandIn, type Step } from './state';

/** A longer step is a correction or a gap in the signal, and is flown. */
const MAX_GLIDE_M = 2000;

function flyTo(state: LocatingState, viewpoint: Viewpoint): Step {
  const travel: Travel = state.hasView ? 'fly' : 'jump';
  return stepTo(
    {
      ...state,
      hasView: true,
      tapped: false,
      summit: null,
      estimating: 'no',
    },
    { type: 'moveView', viewpoint, travel, tapped: state.tapped },
  );
}

/** Takes the view to a current fix, and follows from there. */
export function arrive(state: LocatingState, motion: Motion): Step {
  const anchor = anchorAt(motion.fix, state.airborne.altitudeM);
  // A stand-in put the card away, but a poor fix in its place deserves one.
  const promptWanted = state.promptWanted || state.standIn !== null;
  return flyTo(
    {
      ...state,
      motion,
      anchor,
      promptWanted,
      mode: 'following',
      standIn: null,
    },
    anchor.viewpoint,
  );
}

/** Takes the view to the next best thing, and keeps seeking. */
export function showStandIn(
  state: LocatingState,
  standIn: StandIn,
  position: LatLon,
): Step {
  return flyTo(
    { ...state, mode: 'seeking', standIn, promptWanted: false, tapped: true },
    standingAt(position, 0),
  );
}

function follow(state: LocatingState, from: Anchor, to: Anchor): Step {
  const { viewpoint } = to;
  if (to === from) {
    return stepTo(state);
  }
  return distanceM(from.viewpoint, viewpoint) > MAX_GLIDE_M
    ? flyTo(state, viewpoint)
    : stepTo(state, {
        type: 'moveView',
        viewpoint,
        travel: 'glide',
        tapped: false,
      });
}

/** An old fix, such as the system's cached one, is kept only to be offered as last known. */
function keepOldFix(state: LocatingState, fix: Fix): Step {
  const isNewest =
    fix.atMs <= state.nowMs && fix.atMs > (state.motion?.fix.atMs ?? -Infinity);
  const isShown = state.standIn === 'lastKnown' || state.mode === 'following';
  return stepTo(
    isNewest && !isShown ? { ...state, motion: motionFrom(fix) } : state,
  );
}

export function takeFix(before: LocatingState, fix: Fix): Step {
  if (!isCurrent(fix, before.nowMs)) {
    return keepOldFix(before, fix);
  }
  const known =
    before.motion && isCurrent(before.motion.fix, before.nowMs)
      ? before.motion
      : null;
  const motion = filterFix(known, fix);
  const heard = { ...before, motion, heardMs: before.nowMs, refusedMs: null };
  if (motion.fix === known?.fix) {
    return stepTo(heard);
  }

  // After a gap the user may have landed.
  const flight = known || hasFlyingSpeed(fix) ? before.airborne : GROUNDED;
  const airborne = judgeAirborne(flight, fix, before.ground);
  const state: LocatingState = { ...heard, airborne, estimating: 'no' };
  if (state.mode === 'seeking') {
    return arrive(state, motion);
  }
  const from = before.anchor;
  const anchor = from
    ? dragAnchor(from, motion.fix, airborne.altitudeM)
    : anchorAt(motion.fix, airborne.altitudeM);
  return from && state.mode === 'following'
    ? follow({ ...state, anchor }, from, anchor)
    : stepTo({ ...state, anchor });
}
