import { distanceM, VIEW_RANGE_M } from '../geodesy/earth';
import { isGranted, stepTo, type LocatingState, type Step } from './state';

/** Android says nothing when location is switched on, so a refused watch is tried again. */
const RETRY_REFUSED_MS = 3000;
/** A refusal comes at once: a watch that has lasted this long is running. */
const ACCEPTED_AFTER_MS = 1000;
/**
 * Android says nothing when location is switched off either, and a phone at rest
 * may stop reporting. Reopening the watch tells both from a lost signal.
 */
const REOPEN_SILENT_MS = 15_000;
const REOPEN_SUSPECT_MS = 5000;

export function needsPosition(state: LocatingState): boolean {
  switch (state.mode) {
    case 'idle':
      return false;
    case 'seeking':
      // A cold receiver keeps warming up while the user looks at Search.
      return true;
    case 'following':
      return state.viewOnTop;
    case 'away': {
      const { anchor, chosen } = state;
      const markOutOfSight =
        anchor && chosen && distanceM(anchor.viewpoint, chosen) > VIEW_RANGE_M;
      return state.viewOnTop && !markOutOfSight;
    }
  }
}

/** Only once for each silence: a cold receiver must be left to read the satellites' orbits. */
function isSilent({ heardMs, nowMs, motion }: LocatingState): boolean {
  const limitMs = motion?.suspect ? REOPEN_SUSPECT_MS : REOPEN_SILENT_MS;
  return heardMs !== null && nowMs - heardMs >= limitMs;
}

export function closeWatch(state: LocatingState): Step {
  return state.watch
    ? stepTo({ ...state, watch: null, heardMs: null }, { type: 'stopWatch' })
    : stepTo(state);
}

/** The one place where a watch is opened, so that there is never a second. */
export function tendReceiver(state: LocatingState): Step {
  const { watch, refusedMs, nowMs } = state;
  if (!state.foreground || !isGranted(state.access) || !needsPosition(state)) {
    return closeWatch(state);
  }
  const precise = state.access === 'precise';
  if (watch?.precise === precise && !isSilent(state)) {
    return refusedMs !== null && nowMs - watch.openedMs >= ACCEPTED_AFTER_MS
      ? stepTo({ ...state, refusedMs: null })
      : stepTo(state);
  }
  if (refusedMs !== null && Math.abs(nowMs - refusedMs) < RETRY_REFUSED_MS) {
    return closeWatch(state);
  }
  const closed = closeWatch(state);
  return stepTo(
    {
      ...closed.state,
      watch: { precise, openedMs: nowMs },
      waitingSinceMs: watch ? state.waitingSinceMs : nowMs,
    },
    ...closed.effects,
    { type: 'startWatch', precise },
  );
}
