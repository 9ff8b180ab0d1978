import type { Course } from '../../lib/tours/course';

export type TourToPage =
  /** Null ends the flight where it is, and so does any `viewpoint`. */
  | { type: 'course'; course: Course | null }
  /** `speed` 0 holds still. `share` seeks, from 0 to 1. `serial` comes back in `flown`. */
  | { type: 'throttle'; speed: number; share: number | null; serial: number };

/** A few times a second during a flight. The eye's place comes as `standpoint`. */
export type TourFromPage = { type: 'flown'; share: number; serial: number };
