import type { Direction, GeoPoint } from '../geodesy/earth';
import type { Place } from '../place';

/** A `major` summit outranks every other within half a screen of it. */
export type Role = 'major' | 'summit' | 'town' | 'lake' | 'compass' | 'user';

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
}

export function isSummit({ role }: Subject): boolean {
  return role === 'major' || role === 'summit';
}
