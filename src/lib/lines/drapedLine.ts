import type { LatLon } from '../geodesy/earth';

/** A line to lay on the terrain, such as a track or a route. */
export interface DrapedLine {
  /** Nothing is drawn from one to the next. */
  segments: LatLon[][];
  /** `#RRGGBB`. */
  colour: string;
}
