import { clamp } from '../maths';

function neighbours(
  values: number[],
  centre: number,
  reach: number,
  loops: boolean,
): number[] {
  const count = values.length;
  return Array.from({ length: 2 * reach + 1 }, (_, step) => {
    const index = centre - reach + step;
    return values[loops ? (index + count) % count : clamp(index, 0, count - 1)];
  });
}

/** Each value blended with those up to `reach` places either side, under a bell curve. */
export function smoothed(
  values: number[],
  reach: number,
  loops: boolean = false,
): number[] {
  const weightAt = (step: number): number =>
    (1 - Math.cos((Math.PI * (step + 1)) / (reach + 1))) / (2 * (reach + 1));
  return values.map((_, centre) =>
    neighbours(values, centre, reach, loops).reduce(
      (sum, value, step) => sum + value * weightAt(step),
      0,
    ),
  );
}

/** A smooth curve that is nowhere below the values. */
export function smoothedOver(
  values: number[],
  reach: number,
  loops: boolean,
): number[] {
  const highest = values.map((_, centre) =>
    Math.max(...neighbours(values, centre, reach, loops)),
  );
  return smoothed(highest, reach, loops);
}
