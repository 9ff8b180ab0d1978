import type { LatLon } from '../geodesy/earth';
import type { Place } from '../place';
import type { Standpoint, Travel, Viewpoint } from '../viewpoint';
import { GROUNDED, type Airborne, type Ground } from './airborne';
import type { Anchor } from './anchor';
import { isCurrent, type Fix } from './fix';
import type { Motion } from './fixFilter';

/** `unasked` is also what Android's check says after a refusal; only a request tells more. */
export type Access =
  'unasked' | 'denied' | 'blocked' | 'approximate' | 'precise';

/**
 * - `idle`: nobody has asked for the position.
 * - `seeking`: the next current fix takes the view.
 * - `following`: the view moves with the user.
 * - `away`: the user chose another place; their position is only marked.
 */
export type Mode = 'idle' | 'seeking' | 'following' | 'away';

export type EstimateSource = 'network' | 'timeZone';

export interface Estimate extends LatLon {
  source: EstimateSource;
}

/** What the view shows for want of a current fix. */
export type StandIn = EstimateSource | 'lastKnown';

/** A way forward on the prompt card. */
export type Offer =
  | 'estimate'
  | 'search'
  | 'lastKnown'
  | 'askAgain'
  | 'precise'
  | 'retry'
  | 'appSettings'
  | 'deviceSettings';

export type SettingsPage = 'appSettings' | 'deviceSettings';

/** What is kept between runs. It holds no position. */
export interface Memory {
  following: boolean;
  estimate: EstimateSource | null;
}

export interface Surroundings {
  foreground: boolean;
  viewOnTop: boolean;
  online: boolean;
  /** Sensor mode is on. */
  pointing: boolean;
  canOpenSettings: boolean;
}

export interface Watch {
  precise: boolean;
  openedMs: number;
}

export interface LocatingState extends Surroundings {
  nowMs: number;
  mode: Mode;
  /** Null until the system has said. */
  access: Access | null;
  /** A permission request is unanswered. */
  asking: boolean;
  preciseRefused: boolean;
  sentToSettings: boolean;
  watch: Watch | null;
  /** When the receiver last refused to run; null once it runs. */
  refusedMs: number | null;
  /** When the present wait for a fix began. */
  waitingSinceMs: number;
  /** When the receiver last spoke; null once its silence has been looked into. */
  heardMs: number | null;
  motion: Motion | null;
  airborne: Airborne;
  anchor: Anchor | null;
  ground: Ground | null;
  summit: Place | null;
  standIn: StandIn | null;
  estimating: 'no' | 'pending' | 'failed';
  /** The place that the user went to, while `away`. */
  chosen: LatLon | null;
  hasView: boolean;
  /** The next arrival answers a tap, and not just the app's start. */
  tapped: boolean;
  promptWanted: boolean;
}

export type LocatingEvent =
  | {
      type: 'started';
      opening: 'none' | 'restored' | 'link';
      memory: Memory | null;
    }
  | { type: 'buttonTapped' }
  | { type: 'statusTapped' }
  | { type: 'offerTaken'; offer: Offer }
  | { type: 'promptDismissed' }
  | { type: 'accessChecked'; access: Access }
  | { type: 'accessAnswered'; access: Access }
  | { type: 'fix'; fix: Fix }
  /** Location is switched off, or the permission has gone. */
  | { type: 'receiverRefused' }
  | { type: 'estimated'; estimate: Estimate | null }
  | { type: 'wentElsewhere'; to: LatLon }
  | { type: 'stood'; viewpoint: Viewpoint; standpoint: Standpoint }
  | { type: 'surroundings'; change: Partial<Surroundings> }
  | { type: 'tick' };

export type Effect =
  | { type: 'checkAccess' }
  | { type: 'requestAccess' }
  | { type: 'requestPrecise' }
  | { type: 'openSettings'; page: SettingsPage }
  | { type: 'startWatch'; precise: boolean }
  | { type: 'stopWatch' }
  | { type: 'requestEstimate' }
  | { type: 'openSearch' }
  /** After a tap, the look is eased and a way back is offered. */
  | { type: 'moveView'; viewpoint: Viewpoint; travel: Travel; tapped: boolean }
  | { type: 'markUser'; position: LatLon | null }
  | { type: 'setPointing'; on: boolean }
  | { type: 'remember'; memory: Memory };

export interface Step {
  state: LocatingState;
  effects: Effect[];
}

export function stepTo(state: LocatingState, ...effects: Effect[]): Step {
  return { state, effects };
}

export function initialState(surroundings: Surroundings): LocatingState {
  return {
    ...surroundings,
    nowMs: 0,
    mode: 'idle',
    access: null,
    asking: false,
    preciseRefused: false,
    sentToSettings: false,
    watch: null,
    refusedMs: null,
    waitingSinceMs: 0,
    heardMs: null,
    motion: null,
    airborne: GROUNDED,
    anchor: null,
    ground: null,
    summit: null,
    standIn: null,
    estimating: 'no',
    chosen: null,
    hasView: false,
    tapped: false,
    promptWanted: false,
  };
}

export function isGranted(access: Access | null): boolean {
  return access === 'precise' || access === 'approximate';
}

/** Whether the view is the button's to move. */
export function holdsView({ mode }: LocatingState): boolean {
  return mode === 'seeking' || mode === 'following';
}

export function currentFix(state: LocatingState): Fix | null {
  const fix = state.motion?.fix;
  const usable = isGranted(state.access) && state.refusedMs === null;
  return fix && usable && isCurrent(fix, state.nowMs) ? fix : null;
}

/** Where the user is now, steady against noise; null if that is not known. */
export function userPosition(state: LocatingState): LatLon | null {
  return currentFix(state) && state.anchor ? state.anchor.viewpoint : null;
}
