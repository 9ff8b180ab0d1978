import type { GeoPoint } from '../../lib/geodesy/earth';
import type { GroundFrame } from '../../lib/picture/groundFrame';
import type { Daylight } from '../../lib/sky/daylight';

/** All that a picture of the terrain depends on. A new stage makes older pictures stale. */
export interface Stage {
  eye: GeoPoint;
  frame: GroundFrame;
  daylight: Daylight;
  /** Counts changes to the terrain on the device. */
  revision: number;
  /** Counts changes to what is drawn on the terrain, such as lines and imagery. */
  paintwork: number;
}
