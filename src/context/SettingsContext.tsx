import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import * as v from 'valibot';
import { deviceLanguage, deviceUnits } from '../device/locale';
import { loadPreference, savePreference } from '../device/preferences';
import { useProvided } from '../hooks/useProvided';
import { UNIT_SYSTEMS } from '../lib/units';
import { i18n } from '../locales';
import { ForceDarkContext } from '../styles/theme';

const SettingsSchema = v.object({
  units: v.picklist(UNIT_SYSTEMS),
  /** A language tag. Numbers and place names follow it even where texts fall back to English. */
  language: v.string(),
  gridOn: v.boolean(),
  trailsOn: v.boolean(),
  /** From 0, none, to 1. */
  sensorSmoothing: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  forceDark: v.boolean(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

interface SettingsAccess {
  settings: Settings;
  /** Applies at once. Resolves to whether the change was also stored. */
  change(partial: Partial<Settings>): Promise<boolean>;
}

const STORAGE_KEY = 'settings';

const SettingsContext = createContext<SettingsAccess | null>(null);

function defaultSettings(): Settings {
  return {
    units: deviceUnits(),
    language: deviceLanguage(),
    gridOn: false,
    trailsOn: true,
    sensorSmoothing: 0.5,
    forceDark: false,
  };
}

/** Only the user's own choices are stored, so the rest keep following the phone. */
export function SettingsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [settings, setSettings] = useState(defaultSettings);
  const [loading] = useState(() =>
    loadPreference(STORAGE_KEY, v.partial(SettingsSchema)),
  );
  const chosen = useRef<Partial<Settings>>({});

  useEffect(() => {
    loading.then(stored => {
      if (stored) {
        chosen.current = { ...stored, ...chosen.current };
        setSettings(current => ({ ...current, ...chosen.current }));
      }
    });
  }, [loading]);

  useEffect(() => {
    i18n.changeLanguage(settings.language);
  }, [settings.language]);

  const access = useMemo<SettingsAccess>(
    () => ({
      settings,
      async change(partial) {
        chosen.current = { ...chosen.current, ...partial };
        setSettings(current => ({ ...current, ...partial }));
        await loading;
        return savePreference(STORAGE_KEY, chosen.current);
      },
    }),
    [settings, loading],
  );

  return (
    <SettingsContext value={access}>
      <ForceDarkContext value={settings.forceDark}>{children}</ForceDarkContext>
    </SettingsContext>
  );
}

export function useSettings(): SettingsAccess {
  return useProvided(SettingsContext, 'SettingsProvider');
}
