import type { Place } from '../place';
import { nameParts } from './compoundName';
import { foldName, foldWords } from './foldName';

export type Named = Pick<Place, 'kind' | 'name' | 'altNames' | 'names'>;

/** Leading words that only say what a summit or lake is, and that people leave out. */
const GENERIC_WORDS = new Set(
  (
    'mt mount mont monte munt piz pizzo pic pico pik puig cima punta pointe ' +
    'cerro nevado volcan gora jabal jebel gunung the ' +
    'lake lac lago lai lej loch estany'
  ).split(' '),
);
const LINKING_WORDS = new Set('de del della des di du da of la le'.split(' '));

const INTERCHANGEABLE_WORDS = [
  ['mt', 'mount'],
  ['st', 'saint', 'sankt'],
];

/** Shorter endings of a name, like the "am" of "Zell am See", would match too much. */
const MIN_WORD_LENGTH = 3;

function withoutGenericWord(words: string[]): string[] {
  if (!GENERIC_WORDS.has(words[0])) {
    return words;
  }
  const start = words.findIndex(
    (word, index) => index > 0 && !LINKING_WORDS.has(word),
  );
  return start < 0 ? words : words.slice(start);
}

/** German and Nordic letters as typed on other keyboards: "Moench". */
function spelledOut(name: string): string {
  return name.replace(/([äöüø])/gi, '$1e').replace(/å/gi, 'aa');
}

function ownNames({ name }: Named): Set<string> {
  const bare = name.replace(/\s*\(.*\)$/, '');
  return new Set([name, bare, ...nameParts(bare)]);
}

/** Every folded form that counts as the whole name of a place. */
export function wholeKeys(place: Named): Set<string> {
  const keys = new Set<string>();
  const own = ownNames(place);
  const others = [...Object.values(place.names), ...place.altNames];
  const hasGenericWord = place.kind === 'peak' || place.kind === 'lake';
  for (const name of [...own, ...others]) {
    const words = foldWords(name);
    keys.add(words.join(''));
    if (hasGenericWord) {
      keys.add(withoutGenericWord(words).join(''));
    }
  }
  for (const name of own) {
    keys.add(foldName(spelledOut(name)));
    const [first, ...rest] = foldWords(name);
    INTERCHANGEABLE_WORDS.find(group => group.includes(first))?.forEach(word =>
      keys.add(word + rest.join('')),
    );
  }
  keys.delete('');
  return keys;
}

/** The name from each later word on, so that "matterhorn" also finds Klein Matterhorn. */
export function laterWordKeys(place: Named): Set<string> {
  const keys = new Set<string>();
  for (const part of nameParts(place.name)) {
    // An elided article hides the start of a word: Dent d'Hérens.
    const words = foldWords(part.replace(/\b([dl])['’]/gi, '$1 '));
    words.forEach((word, index) => {
      if (index > 0 && word.length >= MIN_WORD_LENGTH) {
        keys.add(words.slice(index).join(''));
      }
    });
  }
  return keys;
}
