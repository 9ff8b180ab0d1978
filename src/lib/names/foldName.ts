/** Accents, Hebrew points and Arabic vowel signs. Other scripts' marks tell words apart. */
const DIACRITICS = /[\u0300-\u036f\u05b0-\u05c7\u064b-\u065f]/g;
const PLAIN_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['`´ʹʻʼʾʿ‘’′]/g;
const QUOTES = /[“”„«»]/g;
const SEPARATORS = /[\s\0\-.,;:/()·・\u200b-\u2015]+/;

/** Letters that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ŋ: 'n',
  ŧ: 't',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

function foldLetters(name: string): string {
  return name
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter])
    .normalize('NFC');
}

/** The words of a name, without case, diacritics or apostrophes. */
export function foldWords(name: string): string[] {
  const bare = name.replace(APOSTROPHES, '');
  return (PLAIN_ASCII.test(bare) ? bare.toLowerCase() : foldLetters(bare))
    .split(SEPARATORS)
    .filter(word => word !== '');
}

/**
 * The form in which names and queries are compared. Word breaks are dropped,
 * so "Groß-Glockner" equals "grossglockner". Changing it changes the index's format.
 */
export function foldName(name: string): string {
  return foldWords(name).join('');
}
