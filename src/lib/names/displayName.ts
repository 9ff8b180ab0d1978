import { baseLanguage } from '../notation';
import type { Place } from '../place';
import { nameParts } from './compoundName';
import { foldName } from './foldName';
import type { Named } from './nameKeys';

const SCRIPTS = {
  latin: /[a-z\u00c0-\u024f\u1e00-\u1eff]/i,
  greek: /[\u0370-\u03ff]/,
  cyrillic: /[\u0400-\u052f]/,
  armenian: /[\u0530-\u058f]/,
  hebrew: /[\u0590-\u05ff]/,
  arabic: /[\u0600-\u06ff]/,
  devanagari: /[\u0900-\u097f]/,
  thai: /[\u0e00-\u0e7f]/,
  georgian: /[\u10a0-\u10ff]/,
  kana: /[\u3040-\u30ff]/,
  han: /[\u3400-\u9fff]/,
  hangul: /[\uac00-\ud7af]/,
};
type Script = keyof typeof SCRIPTS;

/** Languages that are not written in Latin letters. */
const READERS: Record<Exclude<Script, 'latin'>, string[]> = {
  greek: ['el'],
  cyrillic: ['ru', 'uk', 'be', 'bg', 'sr', 'mk', 'kk', 'ky', 'mn', 'tg'],
  armenian: ['hy'],
  hebrew: ['he'],
  arabic: ['ar', 'fa', 'ur', 'ps'],
  devanagari: ['hi', 'ne', 'mr'],
  thai: ['th'],
  georgian: ['ka'],
  kana: ['ja'],
  han: ['zh', 'ja'],
  hangul: ['ko'],
};

/** A character that is neither a Latin letter, a digit nor punctuation. */
const BEYOND_LATIN = /[\u0370-\u1dff\u1f00-\u1fff\u2c00-\uffff]/;

function isLatin(text: string): boolean {
  return SCRIPTS.latin.test(text) && !BEYOND_LATIN.test(text);
}

function isInScriptOf(language: string, text: string): boolean {
  return Object.entries(READERS).some(
    ([script, languages]) =>
      languages.includes(language) && SCRIPTS[script as Script].test(text),
  );
}

/** "zh-Hant-TW" is looked up as itself, then as "zh-Hant", then as "zh". */
function translation(
  names: Place['names'],
  subtags: string[],
): string | undefined {
  return subtags.length === 0
    ? undefined
    : (names[subtags.join('-')] ?? translation(names, subtags.slice(0, -1)));
}

function nameForReader(
  { name, names, altNames }: Named,
  language: string,
): string {
  const subtags = language.split('-');
  // Map data tags most Norwegian names `no`, where phones say `nb`.
  const translated =
    translation(names, subtags) ??
    (baseLanguage(language) === 'nb' ? (names.nb ?? names.no) : undefined);
  const parts = nameParts(name);
  if (translated) {
    // Some translations are only the local name typed carelessly: "monch".
    const [first] = nameParts(translated);
    return parts.find(part => foldName(part) === foldName(first)) ?? first;
  }
  const local =
    parts.find(part => isInScriptOf(subtags[0], part)) ?? parts.find(isLatin);
  if (local) {
    return local;
  }
  const romanised = Object.keys(names)
    .filter(tag => tag.includes('-Latn'))
    .map(tag => names[tag]);
  const foreign = [names.en ?? '', ...romanised, ...altNames];
  return [...foreign, ...Object.values(names)].find(isLatin) ?? parts[0];
}

/**
 * The one name to show a reader: their language's, else the local name in their
 * script, else one in Latin letters, else the local name as it is.
 */
export function displayName(place: Named, language: string): string {
  const name = nameForReader(place, language);
  if (place.kind !== 'peak') {
    return name;
  }
  // A top and its massif may be joined by a mere space: "Dufourspitze Monte Rosa".
  const first = place.altNames.find(
    alt =>
      name.startsWith(`${alt} `) &&
      place.altNames.includes(name.slice(alt.length + 1)),
  );
  return first ?? name;
}
