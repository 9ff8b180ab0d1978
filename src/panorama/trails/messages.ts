import type { LatLon } from '../../lib/geodesy/earth';
import type { DrapedLine } from '../../lib/lines/drapedLine';
import type { Grade } from '../../lib/trails/grade';
import type { RouteOutcome } from '../../lib/trails/route';

export type TrailsToPage =
  /** They are on until the page is told otherwise. */
  | { type: 'trailsOn'; on: boolean }
  /** Null takes the line away. */
  | { type: 'drapedLine'; id: string; line: DrapedLine | null }
  | { type: 'findRoute'; request: number; from: LatLon; to: LatLon };

export type TrailsFromPage =
  | { type: 'routeFound'; request: number; outcome: RouteOutcome }
  /** The grades of the trails drawn round the eye. */
  | { type: 'gradesNear'; grades: Grade[] };
