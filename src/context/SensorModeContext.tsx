import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import * as v from 'valibot';
import { isForeground, onForegroundChange } from '../device/appState';
import { keepAwake } from '../device/keepAwake';
import { orientationSensor } from '../device/orientationSensor';
import { loadPreference, savePreference } from '../device/preferences';
import { useProvided } from '../hooks/useProvided';
import { useWatched } from '../hooks/useWatched';
import {
  SensorMode,
  type SensorModeState,
} from '../lib/orientation/sensorMode';
import { i18n } from '../locales';
import { useViewOnTop } from '../navigation/routes';
import { usePanorama } from './PanoramaContext';
import { useToast } from './ToastContext';

type SensorModeApi = SensorModeState &
  Pick<SensorMode, 'setActive' | 'setUserPosition'>;

const PREFERENCE_KEY = 'sensorMode';

const SensorModeContext = createContext<SensorMode | null>(null);

/** The mode is part of the last view, and comes back with it. */
function useRememberedMode(mode: SensorMode, viewRestored: boolean): void {
  useEffect(() => {
    let chosen: boolean | null = null;
    loadPreference(PREFERENCE_KEY, v.boolean()).then(wasActive => {
      if (wasActive && chosen === null) {
        mode.setActive(viewRestored);
      }
    });
    return mode.state.watch(({ active }) => {
      if (active !== chosen) {
        chosen = active;
        savePreference(PREFERENCE_KEY, active);
      }
    });
  }, [mode, viewRestored]);
}

export function SensorModeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const panorama = usePanorama();
  const toast = useToast();
  const [mode] = useState(
    () =>
      new SensorMode({
        sensor: orientationSensor,
        point: attitude => panorama.point(attitude),
        viewpoint: () => panorama.viewpoint,
        keepAwake,
        hint: trouble => toast.show(i18n.t(`sensor:hint.${trouble}`)),
      }),
  );
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  const visible = useViewOnTop() && foreground;

  useEffect(() => {
    mode.setVisible(visible);
    return () => mode.setVisible(false);
  }, [mode, visible]);

  useEffect(() => {
    mode.checkSensor();
  }, [mode]);

  useRememberedMode(mode, panorama.opening === 'restored');

  return <SensorModeContext value={mode}>{children}</SensorModeContext>;
}

export function useSensorMode(): SensorModeApi {
  const mode = useProvided(SensorModeContext, 'SensorModeProvider');
  const state = useWatched(mode.state);
  const { setActive, setUserPosition } = mode;
  return useMemo(
    () => ({ ...state, setActive, setUserPosition }),
    [state, setActive, setUserPosition],
  );
}
