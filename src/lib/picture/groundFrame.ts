import type { LatLon } from '../geodesy/earth';
import {
  fromMercator,
  mercatorX,
  mercatorY,
  worldWidthM,
} from '../geodesy/mercator';

/**
 * Flat metres east and north of a Mercator point near the eye. Shaders work in it
 * for precision, and invented detail is fixed to it so that it stays on the ground.
 */
export interface GroundFrame {
  x: number;
  y: number;
  worldM: number;
}

const ORIGINS_ROUND_WORLD = 1024;
const KEPT_WITHIN_M = 100_000;

export function eastM(frame: GroundFrame, x: number): number {
  const step = x - frame.x;
  return (step - Math.round(step)) * frame.worldM;
}

export function northM(frame: GroundFrame, y: number): number {
  return (frame.y - y) * frame.worldM;
}

/** Keeps the current frame while it serves, since a new one redraws all detail. */
export function frameNear(
  eye: LatLon,
  current: GroundFrame | null,
): GroundFrame {
  const eyeX = mercatorX(eye.lon);
  const eyeY = mercatorY(eye.lat);
  if (
    current &&
    Math.hypot(eastM(current, eyeX), northM(current, eyeY)) < KEPT_WITHIN_M
  ) {
    return current;
  }
  const x = Math.round(eyeX * ORIGINS_ROUND_WORLD) / ORIGINS_ROUND_WORLD;
  const y = Math.round(eyeY * ORIGINS_ROUND_WORLD) / ORIGINS_ROUND_WORLD;
  return { x, y, worldM: worldWidthM(fromMercator(x, y).lat) };
}
