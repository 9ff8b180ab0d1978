import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { fromRoot } from '../../scripts/paths';
import {
  formatBytes,
  formatCoordinates,
  formatDistance,
  formatHeight,
} from '../../src/lib/format';
import { displayName } from '../../src/lib/names/displayName';
import { parseCoordinates } from '../../src/lib/names/parseCoordinates';
import { formatWall } from '../../src/lib/sky/localTime';
import { i18n } from '../../src/locales';
import { offeredLanguages } from '../../src/locales/languages';

const TAGS = offeredLanguages().map(({ tag }) => tag);

test('Settings offers English and every translation, each by its own name', () => {
  const translated = readdirSync(fromRoot('src/locales'))
    .filter(file => file.endsWith('.json'))
    .map(file => file.replace('.json', ''));
  expect([...TAGS].sort()).toEqual(['en', ...translated].sort());
  expect(
    offeredLanguages().filter(({ tag, ownName }) => tag === ownName),
  ).toEqual([]);
});

test.each([
  ['de-CH', 'de'],
  ['pt-BR', 'pt'],
  ['es-419', 'es'],
  ['no', 'nb'],
  ['nn-NO', 'nb'],
  ['nb-NO', 'nb'],
  ['zh-Hans-CN', 'zh'],
  ['zh-TW', 'zh'],
  ['zh-Hant-HK', 'zh'],
  ['fi-FI', 'en'],
])('a phone set to %s gets the texts of %s', async (tag, language) => {
  await i18n.changeLanguage(tag);
  expect(i18n.t('cancel')).toBe(i18n.getResource(language, 'common', 'cancel'));
  expect(i18n.t('paths:imported.tracks', { count: 7 })).toBe(
    i18n.t('paths:imported.tracks', { count: 7, lng: language }),
  );
});

test('without Intl.PluralRules, as on Hermes, each count still finds its form', () => {
  const native = Intl.PluralRules;
  Object.assign(Intl, { PluralRules: undefined });
  try {
    jest.isolateModules(() => {
      const onHermes = require('../../src/locales').i18n;
      expect(Intl.PluralRules).toHaveProperty('polyfill', true);
      for (const lng of TAGS) {
        for (const count of [0, 1, 2, 3, 5, 11, 21, 22, 101, 102, 1001, 1002]) {
          const form = i18n.getResource(
            lng,
            'map',
            `spoken.map_${new native(lng).select(count)}`,
          );
          expect(onHermes.t('map:spoken.map', { lng, count })).toBe(
            form.replace('{{count}}', count),
          );
        }
      }
    });
  } finally {
    Object.assign(Intl, { PluralRules: native });
  }
});

test.each([
  ['de', '4.478 m | 2,4 km | 4,2 MB | 45,9835° N, 7,7845° O'],
  ['fr-FR', '4 478 m | 2,4 km | 4,2 Mo | 45,9835° N, 7,7845° E'],
  ['nn-NO', '4 478 m | 2,4 km | 4,2 MB | 45,9835° N, 7,7845° Ø'],
  ['ru', '4 478 м | 2,4 км | 4,2 МБ | 45,9835° С, 7,7845° В'],
  ['ja', '4,478 m | 2.4 km | 4.2 MB | 北緯 45.9835°, 東経 7.7845°'],
])('figures in %s', (language, text) => {
  const figures = [
    formatHeight(4478, 'metric', language),
    formatDistance(2440, 'metric', language),
    formatBytes(4_240_000, language),
    formatCoordinates({ lat: 45.9835, lon: 7.7845 }, language),
  ];
  expect(figures.join(' | ').replace(/\s/g, ' ')).toBe(text);
});

test('dates follow the language', () => {
  expect(formatWall(Date.UTC(2027, 2, 22, 21), 'de')).toBe(
    '22. März 2027, 21:00',
  );
});

test('Search reads back a position as the language or as English writes it', () => {
  const degrees = (limit: number) =>
    fc
      .integer({ min: -limit * 1e4, max: limit * 1e4 })
      .map(steps => steps / 1e4);
  fc.assert(
    fc.property(
      fc.constantFrom(...TAGS, 'de-CH', 'ar-EG'),
      degrees(90),
      degrees(180),
      (language, lat, lon) => {
        for (const writtenIn of [language, 'en']) {
          expect(
            parseCoordinates(
              formatCoordinates({ lat, lon }, writtenIn),
              language,
            ),
          ).toEqual({ lat, lon });
        }
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ['ru-RU', 'Эльбрус', { en: 'Elbrus' }, 'Эльбрус'],
  ['de', 'Эльбрус', { en: 'Elbrus' }, 'Elbrus'],
  ['ja', '富士山', { en: 'Mount Fuji' }, '富士山'],
  ['ru', '富士山', { en: 'Mount Fuji' }, 'Mount Fuji'],
  ['ko', '한라산', { 'ko-Latn': 'Hallasan' }, '한라산'],
  ['zh-Hans-CN', '한라산', { 'ko-Latn': 'Hallasan' }, 'Hallasan'],
  ['nb', 'Háldi', { no: 'Halti' }, 'Halti'],
])(
  'a reader of %s is shown %s in a script they read',
  (language, name, names, shown) => {
    expect(
      displayName({ kind: 'peak', name, names, altNames: [] }, language),
    ).toBe(shown);
  },
);
