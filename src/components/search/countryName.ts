import countryNames from '../../generated/countryNames.json';
import { baseLanguage } from '../../lib/notation';

const BY_LANGUAGE: Partial<Record<string, Record<string, string>>> =
  countryNames;

/** In English where the app lacks the language; empty where the country is unknown. */
export function countryName(countryCode: string, language: string): string {
  const names = BY_LANGUAGE[baseLanguage(language)] ?? BY_LANGUAGE.en;
  return names?.[countryCode] ?? countryCode;
}
