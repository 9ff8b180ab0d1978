import type { Direction, GeoPoint } from '../geodesy/earth';
import type { Pin } from '../paths/markers';
import type { Place } from '../place';

/** A `major` summit outranks every other within half a screen of it. */
export type Role =
  'major' | 'summit' | 'town' | 'lake' | 'compass' | 'user' | 'marker';

/** Something that wants a label. */
export interface Subject {
  id: string;
  role: Role;
  rank: number;
  /** From the eye that the plan was made for. */
  direction: Direction;
  /** Null for a compass point, which has only a direction. */
  anchor: GeoPoint | null;
  /** The place, or the words for what is not a place. */
  title: Place | string;
  /** Only for a marker. */
  pin?: Pin;
}

export interface PlacedPin {
  pin: Pin;
  anchor: GeoPoint;
}

export function isSummit({ role }: Subject): boolean {
  return role === 'major' || role === 'summit';
}

/** It may push others about, and hang far from its dot, to be shown. */
export function isInsistent({ role }: Subject): boolean {
  return role === 'major' || role === 'user' || role === 'marker';
}
