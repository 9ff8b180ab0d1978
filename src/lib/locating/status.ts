import { distanceM } from '../geodesy/earth';
import type { Place } from '../place';
import { isPoor } from './fix';
import {
  currentFix,
  holdsView,
  userPosition,
  type EstimateSource,
  type LocatingState,
} from './state';

/** After this long without a fix, other ways forward are offered. */
const PATIENCE_MS = 10_000;
/** A running receiver that has given nothing for this long has lost the sky. */
const LOST_AFTER_MS = 30_000;

/** How the search for the user's position stands. */
export type Reception =
  | {
      kind:
        'idle' | 'searching' | 'noFix' | 'denied' | 'blocked' | 'servicesOff';
    }
  | { kind: 'located'; accuracyM: number; summit: Place | null; inAir: boolean }
  | { kind: 'poor' | 'approximate'; accuracyM: number }
  | { kind: 'lost' | 'approximateOld'; ageMs: number };

/** What the pill says. */
export type Status =
  | Reception
  | { kind: 'away'; distanceM: number | null }
  | { kind: 'estimated'; source: EstimateSource }
  | { kind: 'lastKnown'; ageMs: number };

/** Rounded down to ten seconds, so that the screen is not redrawn at every tick. */
export function fixAgeMs({ motion, nowMs }: LocatingState): number | null {
  return motion && motion.fix.atMs <= nowMs
    ? Math.floor((nowMs - motion.fix.atMs) / 10_000) * 10_000
    : null;
}

function obstacle(state: LocatingState): Reception | null {
  if (state.asking) {
    return null;
  }
  // A permission given "only this time" has lapsed: no trouble unless the user is waiting.
  if (state.access === 'unasked') {
    return { kind: state.promptWanted || !state.hasView ? 'denied' : 'idle' };
  }
  if (state.access === 'denied' || state.access === 'blocked') {
    return { kind: state.access };
  }
  return state.refusedMs === null ? null : { kind: 'servicesOff' };
}

function whileFollowing(state: LocatingState): Reception | null {
  const { nowMs, waitingSinceMs } = state;
  const approximate = state.access === 'approximate';
  const fix = currentFix(state);
  if (fix && nowMs - Math.max(fix.atMs, waitingSinceMs) < LOST_AFTER_MS) {
    const { accuracyM } = fix;
    if (approximate || isPoor(fix)) {
      return { kind: approximate ? 'approximate' : 'poor', accuracyM };
    }
    const inAir = state.airborne.altitudeM !== null;
    return { kind: 'located', accuracyM, summit: state.summit, inAir };
  }
  const ageMs = fixAgeMs(state);
  // Under an approximate grant both systems report only every few minutes.
  return ageMs !== null && nowMs - waitingSinceMs >= PATIENCE_MS
    ? { kind: approximate ? 'approximateOld' : 'lost', ageMs }
    : null;
}

export function receptionOf(state: LocatingState): Reception {
  if (!holdsView(state)) {
    return { kind: 'idle' };
  }
  const patient = state.nowMs - state.waitingSinceMs < PATIENCE_MS;
  return (
    obstacle(state) ??
    (state.mode === 'following' ? whileFollowing(state) : null) ?? {
      kind: patient ? 'searching' : 'noFix',
    }
  );
}

export function statusOf(state: LocatingState): Status {
  const { standIn, chosen } = state;
  const user = userPosition(state);
  if (state.mode === 'away' && state.anchor) {
    return {
      kind: 'away',
      distanceM: user && chosen ? distanceM(user, chosen) : null,
    };
  }
  if (standIn && standIn !== 'lastKnown') {
    return { kind: 'estimated', source: standIn };
  }
  const ageMs = fixAgeMs(state);
  return standIn && ageMs !== null
    ? { kind: 'lastKnown', ageMs }
    : receptionOf(state);
}

/** The view is on the user's current position. */
export function isCentred({ kind }: Status): boolean {
  return kind === 'located' || kind === 'poor' || kind === 'approximate';
}
