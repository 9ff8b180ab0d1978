import type { Place } from '../../src/lib/place';

/** So that a flat country keeps its hills, and a thinly settled one its villages. */
const KEPT_PER_COUNTRY = 200;

/** Each country's best, then the world's. The most important first, in whatever order they came. */
export function notable<P extends Place>(places: P[], limit: number): P[] {
  const ranked = [...places].sort(
    (a, b) => b.importance - a.importance || (a.id < b.id ? -1 : 1),
  );
  if (ranked.length <= limit) return ranked;
  const counts = new Map<string, number>();
  const turns = ranked.map(({ countryCode }, rank) => {
    const turn = counts.get(countryCode) ?? 0;
    counts.set(countryCode, turn + 1);
    return { rank, turn: Math.min(turn, KEPT_PER_COUNTRY) };
  });
  return turns
    .sort((a, b) => a.turn - b.turn)
    .slice(0, limit)
    .sort((a, b) => a.rank - b.rank)
    .map(({ rank }) => ranked[rank]);
}

/** The notable ones among any number of places, in bounded memory. */
export class Shortlist<P extends Place = Place> {
  private places: P[] = [];

  constructor(private readonly limit: number) {}

  add(place: P): void {
    if (this.places.push(place) > 2 * this.limit) this.places = this.best();
  }

  best(): P[] {
    return notable(this.places, this.limit);
  }
}
