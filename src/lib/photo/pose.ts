import { halfHeight, limitFov, limitPitch } from '../camera/grip';
import type { Look } from '../camera/look';
import { axesOf, type Vector } from '../camera/projection';
import { RAD_PER_DEG, wrap360 } from '../geodesy/earth';

export interface PhotoPose {
  /**
   * A pinned photo stays on the terrain. A loose one stays on the screen: its
   * angles are added to the view's, and its height is a share of the screen's.
   */
  pinned: boolean;
  headingDeg: number;
  pitchDeg: number;
  /** The tangent of half the vertical angle. */
  halfHeight: number;
}

export type Adjustment = 'heading' | 'pitch' | 'zoom';

export const NUDGE_DEG = 0.5;
export const NUDGE_SHARE = 0.01;

/** Where the photo lies on the terrain, while the view is at `look`. */
export function pinnedAt(pose: PhotoPose, look: Look): PhotoPose {
  return pose.pinned
    ? pose
    : {
        pinned: true,
        headingDeg: wrap360(look.headingDeg + pose.headingDeg),
        pitchDeg: limitPitch(look.pitchDeg + pose.pitchDeg),
        halfHeight: pose.halfHeight * halfHeight(look.fovDeg),
      };
}

/** The same photo in the middle of a view of `fovDeg`. */
export function loosened(pinned: PhotoPose, fovDeg: number): PhotoPose {
  return {
    pinned: false,
    headingDeg: 0,
    pitchDeg: 0,
    halfHeight: pinned.halfHeight / halfHeight(fovDeg),
  };
}

/** A step up is right, up or larger. A step down undoes it. */
export function nudged(
  pose: PhotoPose,
  adjustment: Adjustment,
  step: 1 | -1,
): PhotoPose {
  switch (adjustment) {
    case 'heading':
      return {
        ...pose,
        headingDeg: wrap360(pose.headingDeg + step * NUDGE_DEG),
      };
    case 'pitch':
      return {
        ...pose,
        pitchDeg: limitPitch(pose.pitchDeg + step * NUDGE_DEG),
      };
    case 'zoom':
      return {
        ...pose,
        halfHeight: pose.halfHeight * (1 + NUDGE_SHARE) ** step,
      };
  }
}

/** The field of view that just holds the photo. Both aspects are width over height. */
export function fovToHold(
  pinned: PhotoPose,
  photoAspect: number,
  screenAspect: number,
): number {
  const tangent = pinned.halfHeight * Math.max(1, photoAspect / screenAspect);
  return limitFov((2 * Math.atan(tangent)) / RAD_PER_DEG);
}

/** The photo as a flat pane before the eye: its middle, and from there to its right and top edges. */
export function paneOf(
  pinned: PhotoPose,
  aspect: number,
): Record<'middle' | 'toRight' | 'toTop', Vector> {
  const { forward, right, up } = axesOf({ ...pinned, rollDeg: 0 });
  const scaled = (axis: Vector, by: number): Vector =>
    axis.map(part => part * by) as Vector;
  return {
    middle: forward,
    toRight: scaled(right, pinned.halfHeight * aspect),
    toTop: scaled(up, pinned.halfHeight),
  };
}
