import { quat, vec3, type ReadonlyVec3 } from 'gl-matrix';
import type { Attitude } from '../camera/look';
import { axesOf, toDirection, type Vector } from '../camera/projection';
import { RAD_PER_DEG } from '../geodesy/earth';

/**
 * A unit quaternion (x, y, z, w) that turns the screen's axes (right, up, out
 * of the glass) into the world's (east, north, up). Plain arrays keep the
 * doubles that gl-matrix's own Float32Arrays would round.
 */
export type Rotation = [number, number, number, number];

export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];
const INTO_THE_SCREEN: Vector = [0, 0, -1];

/** Anticlockwise, as seen from the tip of the unit axis. */
export function about(axis: ReadonlyVec3, angleDeg: number): Rotation {
  const rotation: Rotation = [0, 0, 0, 1];
  quat.setAxisAngle(rotation, axis, angleDeg * RAD_PER_DEG);
  return rotation;
}

/** The product, so the last rotation is applied first. */
export function compose(...rotations: Rotation[]): Rotation {
  const product: Rotation = [0, 0, 0, 1];
  rotations.forEach(rotation => quat.multiply(product, product, rotation));
  quat.normalize(product, product);
  return product;
}

/** The shortest turn between two rotations: its world axis, as long as its angle. */
export function turnBetweenDeg(from: Rotation, to: Rotation): Vector {
  const [x, y, z, w] = compose(to, [-from[0], -from[1], -from[2], from[3]]);
  const halfSine = Math.hypot(x, y, z);
  const angleDeg = (2 * Math.atan2(halfSine, Math.abs(w))) / RAD_PER_DEG;
  const scale = halfSine === 0 ? 0 : (w < 0 ? -angleDeg : angleDeg) / halfSine;
  return [x * scale, y * scale, z * scale];
}

/** The inverse of `turnBetweenDeg`. */
export function turned(from: Rotation, turnDeg: ReadonlyVec3): Rotation {
  const axis = vec3.normalize([0, 0, 0], turnDeg);
  return compose(about(axis, vec3.length(turnDeg)), from);
}

export function rotationOf(attitude: Attitude): Rotation {
  return compose(
    about(Z_AXIS, -attitude.headingDeg),
    about(X_AXIS, 90 + attitude.pitchDeg),
    about(Z_AXIS, -attitude.rollDeg),
  );
}

/**
 * Where the back of the phone points. Past the vertical, heading and roll both
 * change by 180°, which together leave the picture as it was.
 */
export function attitudeOf(rotation: Rotation): Attitude {
  const { bearingDeg: headingDeg, elevationDeg: pitchDeg } = toDirection(
    vec3.transformQuat([0, 0, 0], INTO_THE_SCREEN, rotation),
  );
  const level = axesOf({ headingDeg, pitchDeg, rollDeg: 0 });
  const up = vec3.transformQuat([0, 0, 0], Y_AXIS, rotation);
  const roll = Math.atan2(vec3.dot(up, level.right), vec3.dot(up, level.up));
  return { headingDeg, pitchDeg, rollDeg: roll / RAD_PER_DEG };
}
