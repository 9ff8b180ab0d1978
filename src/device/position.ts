import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { fixFromReading, type PositionListener } from './positionReading';

const android = Platform.OS === 'android';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The system's own provider needs neither Play Services nor a connection.
  locationProvider: 'android',
});

/** Other errors only say that there is no fix just now; the watch carries on. */
function isRefusal(error: GeolocationError): boolean {
  return (
    error.code === error.PERMISSION_DENIED ||
    error.message === 'No location provider available.'
  );
}

/** Reports the system's last fix, however old, then each new one. Returns the function that stops. */
export function watchFixes(
  precise: boolean,
  listener: PositionListener,
): () => void {
  const report = ({ coords }: GeolocationResponse, atMs: number): void => {
    const fix = fixFromReading(
      coords,
      atMs,
      android ? 'ellipsoid' : 'seaLevel',
    );
    if (fix) {
      listener.onFix(fix);
    }
  };
  // Android's GPS reports are live, but stamped with the satellites' time, from
  // which the clock of a phone without a network may be minutes off.
  const live = android && precise;
  // Under an approximate grant, Android refuses high accuracy outright.
  const options = { enableHighAccuracy: precise, distanceFilter: 0 };

  const watchId = Geolocation.watchPosition(
    reading =>
      report(
        reading,
        Math.min(Date.now(), live ? Infinity : reading.timestamp),
      ),
    error => isRefusal(error) && listener.onRefused(),
    options,
  );
  // An iOS watch begins with the cached fix, and a single request would stop it.
  if (android) {
    Geolocation.getCurrentPosition(
      reading => report(reading, reading.timestamp),
      () => undefined,
      { ...options, timeout: 1 },
    );
  }
  return () => Geolocation.clearWatch(watchId);
}
