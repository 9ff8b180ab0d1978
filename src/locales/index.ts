// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { baseLanguage } from '../lib/notation';
import de from './de.json';
import { en } from './en';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import nb from './nb.json';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import sl from './sl.json';
import zh from './zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, de, es, fr, it, ja, ko, nb, pl, pt, ru, sl, zh },
  lng: 'en',
  fallbackLng: tag => [baseLanguage(tag ?? 'en'), 'en'],
  defaultNS: 'common',
  initAsync: false,
  // Texts go into Text elements, never into markup.
  interpolation: { escapeValue: false },
});
