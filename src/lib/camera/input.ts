import type { Attitude, Look, ScreenPoint } from './look';

export type GesturePhase = 'start' | 'move' | 'end';

export type Input =
  /** The finger's position; at `end`, also its speed in pt/s. */
  | { type: 'drag'; phase: GesturePhase; at: ScreenPoint; speed: ScreenPoint }
  /** `scale` is the fingers' spread since `start`, `at` their midpoint. */
  | { type: 'pinch'; phase: GesturePhase; at: ScreenPoint; scale: number }
  /** Buttons and the wheel. Above 1 zooms in, about `at` or the middle. */
  | { type: 'zoomBy'; factor: number; at: ScreenPoint | null }
  /** Arrow keys, in screen widths and heights: right and up are positive. */
  | { type: 'turnBy'; right: number; up: number }
  /** The phone's pointing; null leaves sensor mode. `smoothing` runs from 0 to 1. */
  | { type: 'attitude'; attitude: Attitude | null; smoothing: number }
  /** Sets the correction that dragging makes in sensor mode. */
  | { type: 'compassOffset'; offsetDeg: number }
  | { type: 'look'; look: Partial<Look>; animate: boolean };

function allFinite(...values: unknown[]): boolean {
  return values.every(Number.isFinite);
}

/** Gesture libraries report NaN for fingers that coincide; one would spoil the view for good. */
export function isWellFormed(input: Input): boolean {
  switch (input.type) {
    case 'drag':
      return allFinite(input.at.x, input.at.y, input.speed.x, input.speed.y);
    case 'pinch':
      return allFinite(input.at.x, input.at.y, Math.log(input.scale));
    case 'zoomBy':
      return allFinite(
        Math.log(input.factor),
        ...Object.values(input.at ?? {}),
      );
    case 'turnBy':
      return allFinite(input.right, input.up);
    case 'attitude':
      return allFinite(input.smoothing, ...Object.values(input.attitude ?? {}));
    case 'compassOffset':
      return allFinite(input.offsetDeg);
    case 'look':
      return allFinite(...Object.values(input.look).map(deg => deg ?? 0));
  }
}
