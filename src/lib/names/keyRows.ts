import type { Place } from '../place';
import { onGlobe } from './indexFormat';
import { laterWordKeys, wholeKeys } from './nameKeys';

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) {
    length++;
  }
  return length;
}

/** A place's rows of a name index's `keys` table. */
export function keyRowsOf(place: Place, rank: number): (string | number)[][] {
  const position = onGlobe(place);
  return [wholeKeys(place), laterWordKeys(place)].flatMap((keys, isLaterWord) =>
    [...keys]
      .sort()
      .map((key, index, sorted) => [
        isLaterWord,
        key,
        rank,
        sharedLength(sorted[index - 1] ?? '', key),
        ...position,
      ]),
  );
}
