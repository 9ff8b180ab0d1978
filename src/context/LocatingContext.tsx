import {
  createContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { isForeground, onForegroundChange } from '../device/appState';
import { loadLocatingMemory } from '../device/locatingMemory';
import {
  CAN_OPEN_SETTINGS,
  onAccessChange,
} from '../device/locationPermission';
import { useOnline } from '../hooks/useOnline';
import { useProvided } from '../hooks/useProvided';
import { useWatched } from '../hooks/useWatched';
import type { LatLon } from '../lib/geodesy/earth';
import { Locator, type Send } from '../lib/locating/locator';
import type { Readout } from '../lib/locating/readout';
import { navigationRef, useViewOnTop } from '../navigation/routes';
import { effectPerformer, type LocatingPorts } from './locatingEffects';
import { useNameSearch } from './NameSearchContext';
import type { PanoramaApi } from './panoramaApi';
import { usePanorama } from './PanoramaContext';
import { useSensorMode } from './SensorModeContext';
import { useToast } from './ToastContext';

const LocatorContext = createContext<Locator | null>(null);

function usePorts(): LocatingPorts {
  const { t } = useTranslation('locating');
  const toast = useToast();
  const names = useNameSearch();
  return {
    panorama: usePanorama(),
    setPointing: useSensorMode().setActive,
    chiefTown: timeZone => names.chiefTown(timeZone),
    openSearch: () => navigationRef.navigate('Search'),
    offerWayBack: goBack =>
      toast.show(t('moved'), { label: t('back'), onPress: goBack }),
    reportSettingsFailure: () => toast.show(t('settingsFailed')),
  };
}

/** Passes on what happens in the view and on the device. Returns the function that stops. */
function connect(send: Send, panorama: PanoramaApi): () => void {
  let connected = true;
  const setForeground = (foreground: boolean): void =>
    send({ type: 'surroundings', change: { foreground } });
  const stops = [
    panorama.on('moved', ({ cause, viewpoint }) => {
      if (cause === 'choice') {
        send({ type: 'wentElsewhere', to: viewpoint });
      }
    }),
    panorama.on('stood', stood => send({ type: 'stood', ...stood })),
    panorama.on('userTapped', () => send({ type: 'statusTapped' })),
    onAccessChange(access => send({ type: 'accessChecked', access })),
    onForegroundChange(setForeground),
  ];
  setForeground(isForeground());
  void loadLocatingMemory().then(memory => {
    if (connected) {
      send({ type: 'started', opening: panorama.opening, memory });
    }
  });
  return () => {
    connected = false;
    stops.forEach(stop => stop());
    setForeground(false);
  };
}

export function LocatingProvider({
  children,
}: PropsWithChildren): ReactElement {
  const ports = usePorts();
  const latestPorts = useRef(ports);
  useLayoutEffect(() => {
    latestPorts.current = ports;
  });

  const online = useOnline();
  const viewOnTop = useViewOnTop();
  const { active: pointing, setUserPosition } = useSensorMode();
  const [locator] = useState(
    () =>
      new Locator(
        {
          foreground: isForeground(),
          canOpenSettings: CAN_OPEN_SETTINGS,
          online,
          viewOnTop,
          pointing,
        },
        effectPerformer(() => latestPorts.current),
      ),
  );

  useEffect(
    () => connect(locator.send, ports.panorama),
    [locator, ports.panorama],
  );
  useEffect(
    () =>
      locator.send({
        type: 'surroundings',
        change: { online, viewOnTop, pointing },
      }),
    [locator, online, viewOnTop, pointing],
  );
  // The compass needs the declination where the user is, or last was.
  useEffect(
    () =>
      locator.position.watch(position => position && setUserPosition(position)),
    [locator, setUserPosition],
  );

  return <LocatorContext value={locator}>{children}</LocatorContext>;
}

function useLocator(): Locator {
  return useProvided(LocatorContext, 'LocatingProvider');
}

/** What the button, the pill and the card show, and the way to tell of a tap on them. */
export function useLocating(): Readout & { send: Send } {
  const { readout, send } = useLocator();
  return { ...useWatched(readout), send };
}

/** Where the user is now; null without a current fix. It never starts the receiver. */
export function useUserPosition(): LatLon | null {
  return useWatched(useLocator().position);
}
