import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { fixFromReading, type PositionListener } from './positionReading';

type RequestSettings = Parameters<typeof Geolocation.getCurrentPosition>[2];

const android = Platform.OS === 'android';

const INDOOR_EVERY_MS = 10_000;
/** A single request cannot be cancelled, so it is kept short. */
const INDOOR_REQUEST: RequestSettings = {
  enableHighAccuracy: false,
  maximumAge: INDOOR_EVERY_MS,
  timeout: 5000,
};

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

function report(
  { coords }: GeolocationResponse,
  atMs: number,
  listener: PositionListener,
): void {
  const fix = fixFromReading(coords, atMs, android ? 'ellipsoid' : 'seaLevel');
  if (fix) {
    listener.onFix(fix);
  }
}

/** Android only: on iOS a single request stops the watch. Its failure changes nothing. */
function requestOnce(
  options: RequestSettings,
  listener: PositionListener,
): void {
  Geolocation.getCurrentPosition(
    reading => report(reading, reading.timestamp, listener),
    () => undefined,
    options,
  );
}

/** Reports the system's last fix, however old, then each new one. Returns the function that stops. */
export function watchFixes(
  precise: boolean,
  listener: PositionListener,
): () => void {
  const gpsOnly = android && precise;
  let heardMs = 0;
  const watchId = Geolocation.watchPosition(
    reading => {
      heardMs = Date.now();
      // Android's GPS reports are live, but stamped with the satellites' time, from
      // which the clock of a phone without a network may be minutes off.
      report(
        reading,
        gpsOnly ? heardMs : Math.min(heardMs, reading.timestamp),
        listener,
      );
    },
    error => isRefusal(error) && listener.onRefused(),
    // Under an approximate grant, Android refuses high accuracy outright.
    { enableHighAccuracy: precise, distanceFilter: 0 },
  );
  // An iOS watch begins with the cached fix; Android's has to be fetched.
  if (android) {
    requestOnce({ enableHighAccuracy: precise, timeout: 1 }, listener);
  }

  // GPS is silent indoors, where Wi-Fi and masts often know the position.
  const fillSilence = (): void => {
    if (Date.now() - heardMs >= INDOOR_EVERY_MS) {
      requestOnce(INDOOR_REQUEST, listener);
    }
  };
  const indoors = gpsOnly
    ? setInterval(fillSilence, INDOOR_EVERY_MS)
    : undefined;
  if (gpsOnly) {
    fillSilence();
  }

  return () => {
    clearInterval(indoors);
    Geolocation.clearWatch(watchId);
  };
}
