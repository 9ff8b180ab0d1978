import { RAD_PER_DEG, wrap180 } from '../geodesy/earth';
import { clamp } from '../maths';
import {
  MAX_FOV_DEG,
  MIN_FOV_DEG,
  type Camera,
  type ScreenPoint,
} from './look';
import { focalLengthPt, toVector, unproject } from './projection';

/** Short of the vertical, where a level view has no heading. */
const MAX_PITCH_DEG = 89;

export interface Turn {
  headingDeg: number;
  pitchDeg: number;
}

export function limitPitch(pitchDeg: number): number {
  return clamp(pitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG);
}

export function limitFov(fovDeg: number): number {
  return clamp(fovDeg, MIN_FOV_DEG, MAX_FOV_DEG);
}

export function halfHeight(fovDeg: number): number {
  return Math.tan((fovDeg * RAD_PER_DEG) / 2);
}

/** The field of view that makes the picture `factor` times larger. */
export function magnifiedFov(fovDeg: number, factor: number): number {
  return limitFov((2 * Math.atan(halfHeight(fovDeg) / factor)) / RAD_PER_DEG);
}

export function magnification(fromFovDeg: number, toFovDeg: number): number {
  return halfHeight(fromFovDeg) / halfHeight(toFovDeg);
}

/**
 * The turn that carries what `camera` shows at `from` to the point `to`, in a
 * view of `fovDeg`, without rolling the horizon.
 */
export function carry(
  camera: Camera,
  from: ScreenPoint,
  to: ScreenPoint,
  fovDeg: number = camera.fovDeg,
): Turn {
  const held = unproject(camera, from);
  const [right, ahead, above] = toVector(
    unproject({ ...camera, headingDeg: 0, pitchDeg: 0, fovDeg }, to),
  );
  // Pitching swings the finger's ray on a circle: find where it has the held height.
  const sine = toVector(held)[2] / Math.hypot(ahead, above);
  if (Math.abs(sine) > 1) {
    // No level view puts a spot so near the vertical that far to the side.
    const pointDeg = 1 / focalLengthPt(camera) / RAD_PER_DEG;
    return {
      headingDeg: (from.x - to.x) * pointDeg,
      pitchDeg: (to.y - from.y) * pointDeg,
    };
  }
  const swingDeg = Math.asin(sine) / RAD_PER_DEG;
  const pastVertical =
    Math.abs(wrap180(held.bearingDeg - camera.headingDeg)) > 90;
  const pitchDeg = limitPitch(
    wrap180(pastVertical ? 180 - swingDeg : swingDeg) -
      Math.atan2(above, ahead) / RAD_PER_DEG,
  );
  const pitch = pitchDeg * RAD_PER_DEG;
  const level = ahead * Math.cos(pitch) - above * Math.sin(pitch);
  const asideDeg = Math.atan2(right, level) / RAD_PER_DEG;
  return {
    headingDeg: wrap180(held.bearingDeg - asideDeg - camera.headingDeg),
    pitchDeg: pitchDeg - camera.pitchDeg,
  };
}
