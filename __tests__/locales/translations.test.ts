import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { en } from '../../src/locales/en';

const FOLDER = join(__dirname, '../../src/locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT = '{{count}}';

function flatten(tree: object, prefix = ''): [string, unknown][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'object' && value !== null
      ? flatten(value, `${prefix}${key}.`)
      : [[prefix + key, value]],
  );
}

const english = new Map(flatten(en) as [string, string][]);

/** The English text behind each key that the language needs, with its own plural forms. */
function sourcesFor(language: string) {
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories;
  const sources = new Map<string, string>();
  for (const [key, text] of english) {
    if (!PLURAL_SUFFIX.test(key)) sources.set(key, text);
    else if (key.endsWith('_other'))
      forms.forEach(form => sources.set(key.replace(/other$/, form), text));
  }
  return sources;
}

/** A form may leave its count out only if it stands for one number: Russian "one" is also 21. */
function standsForOneNumber(language: string, key: string) {
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, index) => index + 1);
  return (
    counts.filter(count => key.endsWith(`_${rules.select(count)}`)).length === 1
  );
}

function placeholders(text: string, ignored?: string) {
  return [...new Set(text.match(/\{+[^{}]*\}+/g))]
    .filter(found => found !== ignored)
    .sort()
    .join(' ');
}

function problemsIn(language: string, translation: object) {
  const texts = new Map(flatten(translation));
  const sources = sourcesFor(language);
  const problems = [...texts.keys()]
    .filter(key => !sources.has(key))
    .map(key => `extra: ${key}`);
  for (const [key, source] of sources) {
    const text = texts.get(key);
    const optional = standsForOneNumber(language, key) ? COUNT : undefined;
    if (text === undefined) problems.push(`missing: ${key} = ${source}`);
    else if (typeof text !== 'string' || text.trim() === '')
      problems.push(`empty: ${key}`);
    else if (placeholders(text, optional) !== placeholders(source, optional))
      problems.push(
        `placeholders: ${key} needs ${placeholders(source) || 'none'}`,
      );
  }
  return problems;
}

const files = readdirSync(FOLDER).filter(name => name.endsWith('.json'));

test.each(files)(
  '%s has every text, placeholder and plural form, and nothing else',
  file => {
    const translation = JSON.parse(readFileSync(join(FOLDER, file), 'utf8'));
    expect(problemsIn(basename(file, '.json'), translation)).toEqual([]);
  },
);

test('English has its own plural forms and no empty text', () => {
  expect(problemsIn('en', en)).toEqual([]);
});

test('each kind of mistake is found', () => {
  const flawed = {
    ...en,
    common: {
      ...en.common,
      back: ' ',
      close: '{{x}}',
      cancel: undefined,
      spare: 'x',
    },
  };
  expect(problemsIn('ru', flawed)).toEqual(
    expect.arrayContaining([
      'empty: common.back',
      'placeholders: common.close needs none',
      'missing: common.cancel = Cancel',
      'extra: common.spare',
      expect.stringContaining('missing: paths.imported.tracks_few'),
      expect.stringContaining('placeholders: paths.imported.tracks_one'),
    ]),
  );
});
