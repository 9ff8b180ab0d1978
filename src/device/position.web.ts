import { CURRENT_FOR_MS } from '../lib/locating/fix';
import { fixFromReading, type PositionListener } from './positionReading';

/**
 * With `maximumAge: 0` a browser vouches for each position, yet repeats an unchanged
 * one with its first stamp. Only a stamp from before the page is a cache's leftover.
 */
function takenAtMs({ timestamp }: GeolocationPosition): number {
  return timestamp < performance.timeOrigin - CURRENT_FOR_MS
    ? timestamp
    : Date.now();
}

export function watchFixes(
  precise: boolean,
  listener: PositionListener,
): () => void {
  const watchId = navigator.geolocation.watchPosition(
    reading => {
      const fix = fixFromReading(
        reading.coords,
        takenAtMs(reading),
        'ellipsoid',
      );
      if (fix) {
        listener.onFix(fix);
      }
    },
    error => error.code === error.PERMISSION_DENIED && listener.onRefused(),
    { enableHighAccuracy: precise, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
