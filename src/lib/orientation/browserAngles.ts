import { vec3 } from 'gl-matrix';
import { toDirection } from '../camera/projection';
import { wrap180 } from '../geodesy/earth';
import {
  about,
  attitudeOf,
  compose,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Rotation,
} from './rotation';

/** What a `deviceorientation` or `deviceorientationabsolute` event carries. */
export interface BrowserAngles {
  alpha: number | null;
  beta: number | null;
  gamma: number | null;
  absolute: boolean;
  /** Safari's, whose `alpha` starts anywhere. Negative while unknown. */
  webkitCompassHeading?: number;
}

/** The sine of the tilt, sideways or face down, past which Safari's heading is unsure. */
const TRUSTED_TILT = 0.3;
/** Its compass trails the gyroscope in a turn, so each event counts for little. */
const COMPASS_SHARE = 0.02;

/** Turns a browser's angles into a rotation from magnetic north. */
export class BrowserCompass {
  private northDeg: number | null = null;

  /** Null for an event that does not know where north is. */
  rotationOf(angles: BrowserAngles): Rotation | null {
    const { alpha, beta, gamma, webkitCompassHeading = -1 } = angles;
    if (alpha === null || beta === null || gamma === null) {
      return null;
    }
    const rotation = compose(
      about(Z_AXIS, alpha),
      about(X_AXIS, beta),
      about(Y_AXIS, gamma),
    );
    if (angles.absolute) {
      return rotation;
    }
    if (webkitCompassHeading >= 0) {
      this.findNorth(rotation, webkitCompassHeading);
    }
    return this.northDeg === null
      ? null
      : compose(about(Z_AXIS, this.northDeg), rotation);
  }

  private findNorth(rotation: Rotation, compassDeg: number): void {
    const right = vec3.transformQuat([0, 0, 0], X_AXIS, rotation);
    const glass = vec3.transformQuat([0, 0, 0], Z_AXIS, rotation);
    const level = Math.abs(right[2]) < TRUSTED_TILT;
    // The right edge keeps its bearing as the phone rises from flat to upright.
    const facingDeg = level
      ? toDirection(right).bearingDeg - 90
      : attitudeOf(rotation).headingDeg;
    const northDeg = facingDeg - compassDeg;
    if (this.northDeg === null) {
      this.northDeg = northDeg;
    } else if (level && glass[2] > -TRUSTED_TILT) {
      this.northDeg += wrap180(northDeg - this.northDeg) * COMPASS_SHARE;
    }
  }
}
