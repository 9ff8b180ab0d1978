import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { isForeground, onForegroundChange } from '../device/appState';
import { useProvided } from '../hooks/useProvided';
import { useWatched } from '../hooks/useWatched';
import { keepLastView } from '../host/lastView';
import { openFirstView } from '../host/opening';
import type { PanoramaHost } from '../host/panoramaHost';
import { areaIdAt } from '../lib/pack/area';
import type { Standpoint, Viewpoint } from '../lib/viewpoint';
import { i18n } from '../locales';
import { useChunkSource, useDownloads } from './AreasContext';
import type { PanoramaApi } from './panoramaApi';
import { useSettings } from './SettingsContext';
import { useToast } from './ToastContext';

interface PanoramaProviderProps {
  /** Made above the providers, so that the page loads while they start. */
  host: PanoramaHost;
  children: ReactNode;
}

const HostContext = createContext<PanoramaHost | null>(null);

/** Joins the host to the app. Its children start once the first view is known. */
export function PanoramaProvider({
  host,
  children,
}: PanoramaProviderProps): ReactElement {
  const [opened, setOpened] = useState(false);
  const chunkSource = useChunkSource();
  const downloads = useDownloads();
  const toast = useToast();
  const { sensorSmoothing } = useSettings().settings;

  useEffect(() => host.chunks.connect(chunkSource), [host, chunkSource]);
  useEffect(() => keepLastView(host.viewer), [host]);

  useEffect(() => {
    host.link.setForeground(isForeground());
    return onForegroundChange(foreground =>
      host.link.setForeground(foreground),
    );
  }, [host]);

  useEffect(() => {
    host.compass.smoothing = sensorSmoothing;
  }, [host, sensorSmoothing]);

  useEffect(() => {
    openFirstView(host).then(reading => {
      if ('badParameter' in reading) {
        toast.show(i18n.t('view:badLink', { name: reading.badParameter }));
      } else if (reading.link.download && reading.link.position) {
        const { position } = reading.link;
        downloads.start(areaIdAt(position), position);
      }
      setOpened(true);
    });
  }, [host, downloads, toast]);

  return <HostContext value={host}>{opened && children}</HostContext>;
}

/** For the 3D View's own parts; the rest of the app uses `usePanorama`. */
export function usePanoramaHost(): PanoramaHost {
  return useProvided(HostContext, 'PanoramaProvider');
}

export function usePanorama(): PanoramaApi {
  return usePanoramaHost();
}

export function useViewpoint(): Viewpoint | null {
  return useWatched(usePanoramaHost().viewer.viewpoint);
}

/** Null until the terrain at a new viewpoint is known. */
export function useStandpoint(): Standpoint | null {
  return useWatched(usePanoramaHost().viewer.standpoint);
}

export function useCompassOffset(): { offsetDeg: number; reset(): void } {
  const { compass } = usePanoramaHost();
  const offsetDeg = useWatched(compass.offsetDeg);
  return useMemo(
    () => ({ offsetDeg, reset: () => compass.setOffset(0) }),
    [compass, offsetDeg],
  );
}
