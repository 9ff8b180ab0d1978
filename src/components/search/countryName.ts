import countryNames from '../../generated/countryNames.json';

const BY_LANGUAGE: Partial<Record<string, Record<string, string>>> =
  countryNames;

/** In English where the app lacks the language; empty where the country is unknown. */
export function countryName(countryCode: string, language: string): string {
  const subtags = language.split('-');
  const tags = [subtags.slice(0, 2).join('-'), subtags[0], 'en'];
  const names = tags.map(tag => BY_LANGUAGE[tag]).find(Boolean);
  return names?.[countryCode] ?? countryCode;
}
