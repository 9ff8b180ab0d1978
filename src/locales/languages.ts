import { i18n } from '.';

export interface Language {
  tag: string;
  /** In the language itself, so that its readers can find it in any other. */
  ownName: string;
}

const OWN_NAMES: Record<string, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nb: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  sl: 'Slovenščina',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  zh: '中文',
};

/** The languages that have texts, in the order of their own names. */
export function offeredLanguages(): Language[] {
  return Object.keys(i18n.store.data)
    .map(tag => ({ tag, ownName: OWN_NAMES[tag.split('-')[0]] ?? tag }))
    .sort((a, b) => (a.ownName < b.ownName ? -1 : 1));
}
