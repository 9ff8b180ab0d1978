/** Which way the view points. */
export interface Look {
  /** Clockwise from true north. */
  headingDeg: number;
  /** Positive looks up. */
  pitchDeg: number;
  /** Positive when the screen is turned clockwise, as its holder sees it. */
  rollDeg: number;
  /** Vertical field of view. */
  fovDeg: number;
}

/** A look on a screen. Points (pt) are CSS pixels, from the top left. */
export interface Camera extends Look {
  widthPt: number;
  heightPt: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

/** Where the phone points, from true north, before smoothing. */
export type Attitude = Omit<Look, 'fovDeg'>;

export const MIN_FOV_DEG = 3;
export const MAX_FOV_DEG = 100;

export const DEFAULT_LOOK: Look = {
  headingDeg: 0,
  pitchDeg: 0,
  rollDeg: 0,
  fovDeg: 60,
};
