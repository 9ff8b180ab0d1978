import type { LatLon } from '../geodesy/earth';
import { notationOf } from '../notation';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then minutes and seconds if they carry their marks. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const BETWEEN = String.raw`(?:\s*[,;/]\s*|\s+)`;
const LETTERS_AFTER = new RegExp(
  `^${ANGLE}\\s*([NSEW]?)${BETWEEN}${ANGLE}\\s*([NSEW]?)$`,
);
const LETTERS_BEFORE = /^([NSEW])\s*([^NSEW]+?)[\s,;]*([NSEW])\s*([^NSEW]+)$/;
/** "45,98 7,78" and "45,98, 7,78": a space shows which comma divides. */
const DECIMAL_COMMAS = /^([^,.]*\d),(\d[^,.]*?)[,;]?\s+([^,.]*\d),(\d[^,.]*)$/;

/** "O" is east in German and west in French, so only the reader's own letters are understood beside N, S, E and W. */
function withInternationalLetters(text: string, language: string): string {
  return Object.entries(notationOf(language).hemispheres).reduce(
    (rewritten, [letter, own]) => rewritten.replace(own, letter),
    text,
  );
}

function normalise(text: string, language: string): string {
  return withInternationalLetters(text.toUpperCase(), language)
    .replace(/[()]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .trim()
    .replace(DECIMAL_COMMAS, '$1.$2 $3.$4')
    .replace(LETTERS_BEFORE, '$2$1 $4$3');
}

function degreesOf([
  sign,
  whole,
  minutes = '0',
  seconds = '0',
  letter,
]: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60 || (sign && letter)) {
    return NaN;
  }
  const deg = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || letter === 'S' || letter === 'W' ? -deg : deg;
}

/**
 * A position as people type or paste it: "45.9835, 7.7845", "45.9835° N, 7.7845° E"
 * or 45°59'01"N 7°47'04"E. Latitude comes first unless letters say otherwise.
 */
export function parseCoordinates(
  text: string,
  language: string,
): LatLon | null {
  const match = LETTERS_AFTER.exec(normalise(text, language));
  if (!match) {
    return null;
  }
  const angles = [match.slice(1, 6), match.slice(6, 11)];
  const [latParts, lonParts] = /[EW]/.test(match[5])
    ? angles.reverse()
    : angles;
  const lat = degreesOf(latParts);
  const lon = degreesOf(lonParts);
  const lettersFit = !/[EW]/.test(latParts[4]) && !/[NS]/.test(lonParts[4]);
  return lettersFit && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? { lat, lon }
    : null;
}
