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
  /** What the user has set; the rest follows the phone or the defaults. */
  chosen: Partial<Settings>;
  /** Applies at once; `undefined` takes a choice back. Resolves to whether the change was also stored. */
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

function withoutUndefined(partial: Partial<Settings>): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(partial).filter(([, value]) => value !== undefined),
  );
}

/** Only the user's own choices are stored, so the rest keep following the phone. */
export function SettingsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [defaults] = useState(defaultSettings);
  const [chosen, setChosen] = useState<Partial<Settings>>({});
  const [loading] = useState(() =>
    loadPreference(STORAGE_KEY, v.partial(SettingsSchema)),
  );
  const latest = useRef(chosen);
  const settings = useMemo(
    () => ({ ...defaults, ...chosen }),
    [defaults, chosen],
  );

  useEffect(() => {
    loading.then(stored => {
      if (stored) {
        latest.current = { ...stored, ...latest.current };
        setChosen(withoutUndefined(latest.current));
      }
    });
  }, [loading]);

  useEffect(() => {
    i18n.changeLanguage(settings.language);
  }, [settings.language]);

  const access = useMemo<SettingsAccess>(
    () => ({
      settings,
      chosen,
      async change(partial) {
        latest.current = { ...latest.current, ...partial };
        setChosen(withoutUndefined(latest.current));
        await loading;
        return savePreference(STORAGE_KEY, latest.current);
      },
    }),
    [settings, chosen, loading],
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
