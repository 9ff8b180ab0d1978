import type { LatLon } from '../geodesy/earth';
import type { Grade } from './grade';

/** A part of a route that keeps one name and number. */
export interface RouteSegment {
  name: string | null;
  ref: string | null;
  /** Of its hardest graded part. */
  grade: Grade;
  isRoad: boolean;
  distanceM: number;
  /** Where it begins in the route's points. */
  firstPoint: number;
}

export interface Route {
  points: LatLon[];
  segments: RouteSegment[];
  distanceM: number;
  ascentM: number;
}

export type NoRouteCause =
  'noTrailAtStart' | 'noTrailAtTarget' | 'notConnected' | 'tooFar';

export type RouteOutcome = { route: Route } | { cause: NoRouteCause };

/** A route begins and ends on a trail within this distance of the places asked for. */
export const TRAIL_REACH_M = 500;

/** Between a route's ends, in a straight line. */
export const LONGEST_SPAN_M = 50_000;
