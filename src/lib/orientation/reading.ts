import type { Attitude } from '../camera/look';
import { about, attitudeOf, compose, Z_AXIS, type Rotation } from './rotation';

/** Android and browsers use the first, iOS the second. */
export type WorldAxes = 'eastNorthUp' | 'northWestUp';

export interface Reading {
  /** From the device's own axes to `worldAxes`, whose north is magnetic. */
  rotation: Rotation;
  worldAxes: WorldAxes;
  /** How far the device is turned anticlockwise for its interface to be upright. */
  screenRotationDeg: number;
}

export type SensorTrouble = 'missing' | 'refused' | 'silent';

export interface OrientationSensor {
  /** Answers without starting the sensor. */
  exists(): Promise<boolean>;
  /** Calls neither listener before it returns the function that stops the sensor. */
  watch(
    onReading: (reading: Reading) => void,
    onTrouble: (trouble: SensorTrouble) => void,
  ): () => void;
}

export const READING_INTERVAL_MS = 16;

/** A sensor that is still starting can report zeros or NaN. */
export function isUsable({ rotation, screenRotationDeg }: Reading): boolean {
  const isUnit = Math.abs(Math.hypot(...rotation) - 1) < 0.1;
  return isUnit && Number.isFinite(screenRotationDeg);
}

/** `declinationDeg` is how far east of true north the compass points. */
export function trueAttitude(
  { rotation, worldAxes, screenRotationDeg }: Reading,
  declinationDeg: number,
): Attitude {
  const axesTurnDeg = worldAxes === 'northWestUp' ? 90 : 0;
  return attitudeOf(
    compose(
      about(Z_AXIS, axesTurnDeg - declinationDeg),
      rotation,
      about(Z_AXIS, -screenRotationDeg),
    ),
  );
}
