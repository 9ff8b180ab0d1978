import { type LocatingState, type Offer } from './state';
import { fixAgeMs, receptionOf, type Reception } from './status';

export type PromptReason = Exclude<
  Reception['kind'],
  'idle' | 'searching' | 'located' | 'approximateOld'
>;

/** The card that says what stands in the way, and what can be done. */
export interface Prompt {
  reason: PromptReason;
  /** The most useful first. Never empty. */
  offers: Offer[];
  offline: boolean;
  estimating: LocatingState['estimating'];
  lastKnownAgeMs: number | null;
  /** With no view behind it, the card is the only way forward. */
  dismissible: boolean;
}

/** Most first fixes are poor for a moment, which is not worth a card. */
const POOR_GRACE_MS = 3000;
/** An estimate is good to about 25 km, which a train covers in this time. */
const BEATS_ESTIMATE_MS = 15 * 60_000;

function reasonOf(state: LocatingState): PromptReason | null {
  const { kind } = receptionOf(state);
  switch (kind) {
    case 'idle':
    case 'searching':
    case 'located':
      return null;
    case 'approximateOld':
      return 'approximate';
    case 'poor':
      return state.nowMs - state.waitingSinceMs < POOR_GRACE_MS ? null : kind;
    default:
      return kind;
  }
}

function remedies(state: LocatingState, reason: PromptReason): Offer[] {
  const { canOpenSettings } = state;
  // Android without its network provider refuses an approximate grant as if
  // location were off, so precise location is offered whatever the reason.
  const sharpen: Offer[] =
    state.access === 'approximate'
      ? [state.preciseRefused && canOpenSettings ? 'appSettings' : 'precise']
      : [];
  switch (reason) {
    case 'denied':
      return ['askAgain'];
    case 'blocked':
      return [canOpenSettings ? 'appSettings' : 'askAgain'];
    case 'servicesOff':
      return canOpenSettings ? ['deviceSettings', ...sharpen] : sharpen;
    case 'poor':
      return ['retry'];
    default:
      return sharpen;
  }
}

function substitutes(state: LocatingState): Offer[] {
  const ageMs = fixAgeMs(state);
  const onRecentFix =
    state.mode === 'following' && (ageMs ?? Infinity) < BEATS_ESTIMATE_MS;
  if (onRecentFix) {
    return [];
  }
  const offers: Offer[] = [];
  const lastKnownShown =
    state.mode === 'following' || state.standIn === 'lastKnown';
  if (ageMs !== null && !lastKnownShown) {
    offers.push('lastKnown');
  }
  if (state.online && state.standIn !== 'network') {
    offers.push('estimate');
  }
  return offers;
}

export function promptOf(state: LocatingState): Prompt | null {
  const reason = reasonOf(state);
  if (!reason || (state.hasView && !state.promptWanted)) {
    return null;
  }
  const offers: Offer[] = [
    ...remedies(state, reason),
    ...substitutes(state),
    'search',
  ];
  return {
    reason,
    offers,
    offline: !state.online,
    estimating: state.estimating,
    lastKnownAgeMs: offers.includes('lastKnown') ? fixAgeMs(state) : null,
    dismissible: state.hasView,
  };
}
