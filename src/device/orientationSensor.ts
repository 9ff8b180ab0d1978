import { Platform } from 'react-native';
import {
  isAvailable,
  orientation,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import {
  READING_INTERVAL_MS,
  type OrientationSensor,
} from '../lib/orientation/reading';

/** `isAvailable`, `screenRotation` and north on iOS come from our patch to the library. */
export const orientationSensor: OrientationSensor = {
  exists: () =>
    isAvailable('orientation').then(
      () => true,
      () => false,
    ),

  watch(onReading, onTrouble) {
    const worldAxes = Platform.OS === 'ios' ? 'northWestUp' : 'eastNorthUp';
    // Android reads the interval only as the sensor starts.
    setUpdateIntervalForType('orientation', READING_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: ({ qx, qy, qz, qw, screenRotation }) =>
        onReading({
          rotation: [qx, qy, qz, qw],
          worldAxes,
          screenRotationDeg: screenRotation,
        }),
      error: () => onTrouble('missing'),
    });
    return () => subscription.unsubscribe();
  },
};
