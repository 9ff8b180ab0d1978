import type { GeoPoint } from '../geodesy/earth';
import type { Place } from '../place';

/** A place with a free line of sight. */
export interface Sight {
  place: Place;
  /** The point of the drawn terrain that the label's dot belongs on. */
  anchor: GeoPoint;
  distanceM: number;
  /** From 0 (seen against other terrain, or flat) to 1 (a sharp peak against the sky). */
  sharpness: number;
}

/** What one eye sees. */
export interface Outlook {
  eye: GeoPoint;
  sights: Sight[];
  /** The skyline's elevation in degrees, at even steps of bearing from north round the circle. */
  skylineDeg: Float32Array;
}
