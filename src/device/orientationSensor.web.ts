import { BrowserCompass } from '../lib/orientation/browserAngles';
import {
  READING_INTERVAL_MS,
  type OrientationSensor,
} from '../lib/orientation/reading';
import type { Rotation } from '../lib/orientation/rotation';

/** Longer than the gap between the events of a moving phone. */
const QUIET_MS = 3 * READING_INTERVAL_MS;

interface AskingOrientationEvent {
  requestPermission?(absolute: boolean): Promise<PermissionState>;
}

/** Safari asks, and only during a tap. */
async function isRefused(): Promise<boolean> {
  const asking = window.DeviceOrientationEvent as
    AskingOrientationEvent | undefined;
  const answer = await asking?.requestPermission?.(true).catch(() => 'denied');
  return answer === 'denied';
}

export const orientationSensor: OrientationSensor = {
  exists: async () => 'DeviceOrientationEvent' in window,

  watch(onReading, onTrouble) {
    const compass = new BrowserCompass();
    const watching = new AbortController();
    const { signal } = watching;
    let repeater: number | undefined;

    // Browsers fall silent while the phone is still; a phone's sensor does not.
    const report = (rotation: Rotation, repeatAfterMs: number): void => {
      window.clearTimeout(repeater);
      repeater = window.setTimeout(
        () => report(rotation, READING_INTERVAL_MS),
        repeatAfterMs,
      );
      onReading({
        rotation,
        worldAxes: 'eastNorthUp',
        screenRotationDeg: window.screen.orientation?.angle ?? 0,
      });
    };
    const onEvent = (event: DeviceOrientationEvent): void => {
      const rotation = compass.rotationOf(event);
      if (rotation) {
        report(rotation, QUIET_MS);
      }
    };
    window.addEventListener('deviceorientationabsolute', onEvent, { signal });
    window.addEventListener('deviceorientation', onEvent, { signal });
    isRefused().then(refused => {
      if (refused && !signal.aborted) {
        onTrouble('refused');
      }
    });

    return () => {
      watching.abort();
      window.clearTimeout(repeater);
    };
  },
};
