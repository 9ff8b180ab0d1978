import { vec3, type ReadonlyVec3 } from 'gl-matrix';
import { RAD_PER_DEG, wrap360, type Direction } from '../geodesy/earth';
import type { Attitude, Camera, ScreenPoint } from './look';

/** East, north, up. */
export type Vector = [number, number, number];

export interface Axes {
  forward: Vector;
  right: Vector;
  up: Vector;
}

export function toVector({ bearingDeg, elevationDeg }: Direction): Vector {
  const bearing = bearingDeg * RAD_PER_DEG;
  const elevation = elevationDeg * RAD_PER_DEG;
  const level = Math.cos(elevation);
  return [
    Math.sin(bearing) * level,
    Math.cos(bearing) * level,
    Math.sin(elevation),
  ];
}

export function toDirection(vector: ReadonlyVec3): Direction {
  const level = Math.hypot(vector[0], vector[1]);
  return {
    bearingDeg: wrap360(Math.atan2(vector[0], vector[1]) / RAD_PER_DEG),
    elevationDeg: Math.atan2(vector[2], level) / RAD_PER_DEG,
  };
}

function combine(a: Vector, aShare: number, b: Vector, bShare: number): Vector {
  return [
    a[0] * aShare + b[0] * bShare,
    a[1] * aShare + b[1] * bShare,
    a[2] * aShare + b[2] * bShare,
  ];
}

export function axesOf({ headingDeg, pitchDeg, rollDeg }: Attitude): Axes {
  const right = toVector({ bearingDeg: headingDeg + 90, elevationDeg: 0 });
  const up = toVector({ bearingDeg: headingDeg, elevationDeg: pitchDeg + 90 });
  const cos = Math.cos(rollDeg * RAD_PER_DEG);
  const sin = Math.sin(rollDeg * RAD_PER_DEG);
  return {
    forward: toVector({ bearingDeg: headingDeg, elevationDeg: pitchDeg }),
    right: combine(right, cos, up, -sin),
    up: combine(right, sin, up, cos),
  };
}

/** Points for each radian at the middle of the screen. */
export function focalLengthPt({ fovDeg, heightPt }: Camera): number {
  return heightPt / 2 / Math.tan((fovDeg * RAD_PER_DEG) / 2);
}

/** Projects many directions through one camera. Null means behind the viewer. */
export function projector(
  camera: Camera,
): (direction: Direction) => ScreenPoint | null {
  const { forward, right, up } = axesOf(camera);
  const focalPt = focalLengthPt(camera);
  return direction => {
    const vector = toVector(direction);
    const depth = vec3.dot(vector, forward);
    if (depth < 1e-3) {
      return null;
    }
    return {
      x: camera.widthPt / 2 + (focalPt * vec3.dot(vector, right)) / depth,
      y: camera.heightPt / 2 - (focalPt * vec3.dot(vector, up)) / depth,
    };
  };
}

export function unproject(camera: Camera, { x, y }: ScreenPoint): Direction {
  const { forward, right, up } = axesOf(camera);
  const across = combine(
    right,
    x - camera.widthPt / 2,
    up,
    camera.heightPt / 2 - y,
  );
  return toDirection(combine(forward, focalLengthPt(camera), across, 1));
}
