import { clamp } from '../../src/lib/maths';

const MAX_SIZE_SCORE = 8;

export function summitFame(hasArticle: boolean, translations: number): number {
  return (hasArticle ? 1 : 0) + Math.min(2, translations / 4);
}

/** 0 at 100 people, 8 at ten million. */
export function townFame(population: number): number {
  return clamp(1.6 * Math.log10(population / 100), 0, MAX_SIZE_SCORE);
}

/** 0 at a hectare, 8 at 1,000 km². */
export function lakeFame(areaM2: number): number {
  return clamp(1.6 * Math.log10(areaM2 / 1e4), 0, MAX_SIZE_SCORE);
}
