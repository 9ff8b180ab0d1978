import { useMemo, useSyncExternalStore } from 'react';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { deviceTimeZone } from '../../device/locale';
import { useWatched } from '../../hooks/useWatched';
import type { GeoPoint } from '../../lib/geodesy/earth';
import { zoneAt, zoneNamed, type Zone } from '../../lib/sky/localTime';
import type { PanoramaHost } from '../../host/panoramaHost';

const UTC: Zone = { name: null, offsetMsAt: () => 0 };

/** The moment that the user has set; null is now. */
export function useSetEpochMs(): number | null {
  return useWatched(usePanoramaHost().time.value) ?? null;
}

export function eyeOf({ viewer }: PanoramaHost): GeoPoint | null {
  const viewpoint = viewer.viewpoint.get();
  return (
    viewpoint && {
      lat: viewpoint.lat,
      lon: viewpoint.lon,
      eleM: viewer.standpoint.get()?.eye.eleM ?? 0,
    }
  );
}

/** The viewpoint to about a kilometre, so that following the user renders seldom, and its time zone. */
export function useLocality(): { eye: GeoPoint | null; zone: Zone } {
  const host = usePanoramaHost();
  const { viewpoint } = host.viewer;
  const square = useSyncExternalStore(viewpoint.watch, () => {
    const place = viewpoint.get();
    return place && `${place.lat.toFixed(2)} ${place.lon.toFixed(2)}`;
  });
  return useMemo(() => {
    const eye = square === null ? null : eyeOf(host);
    return {
      eye,
      zone: eye ? zoneAt(eye) : (zoneNamed(deviceTimeZone()) ?? UTC),
    };
  }, [host, square]);
}
