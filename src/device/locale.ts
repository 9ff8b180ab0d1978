import {
  getLocales,
  getTimeZone,
  usesMetricSystem,
} from 'react-native-localize';
import type { Units } from '../lib/units';

/** A language tag, such as `de-CH` or `zh-Hant-TW`. */
export function deviceLanguage(): string {
  return getLocales()[0].languageTag;
}

export function deviceUnits(): Units {
  return usesMetricSystem() ? 'metric' : 'imperial';
}

/** Such as `Europe/Zurich`. */
export function deviceTimeZone(): string {
  return getTimeZone();
}
