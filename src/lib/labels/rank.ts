import type { Sight } from '../sightlines/sight';

const SHARPNESS_WEIGHT = 3;
const LOSS_PER_DOUBLING = 1.3;
const NEUTRAL_DISTANCE_M = 10_000;
/** Nearer than this, being near earns no more: a knoll must not beat a giant. */
const NEAREST_DISTANCE_M = 4_000;
/** Stands in for the isolation and height that only summits score. */
const LOWLAND_BONUS = 7;

/** How likely a person is to ask about this place from here. Higher wins. */
export function rankOf({ place, sharpness, distanceM }: Sight): number {
  const doublings = Math.log2(
    Math.max(distanceM, NEAREST_DISTANCE_M) / NEUTRAL_DISTANCE_M,
  );
  const shape =
    place.kind === 'peak' ? SHARPNESS_WEIGHT * sharpness : LOWLAND_BONUS;
  return place.importance + shape - LOSS_PER_DOUBLING * doublings;
}
