import { horizonDeg, RAD_PER_DEG, type Direction } from '../geodesy/earth';

/** The standard atmosphere thins to 1/e over this height, near the ground. */
const SCALE_HEIGHT_M = 9800;
/** Each step leaves under half of the error. */
const STEPS = 8;

/** Bennett's formula, for light that comes from above the level. */
function bendFromAboveDeg(seenDeg: number, eyeM: number): number {
  const arcMinutes =
    1 / Math.tan((seenDeg + 7.31 / (seenDeg + 4.4)) * RAD_PER_DEG);
  return (Math.max(0, arcMinutes) / 60) * Math.exp(-eyeM / SCALE_HEIGHT_M);
}

function bendDeg(seenDeg: number, eyeM: number): number {
  const dipDeg = Math.min(-seenDeg, -horizonDeg(eyeM));
  if (dipDeg <= 0) {
    return bendFromAboveDeg(Math.max(0, seenDeg), eyeM);
  }
  // Light from below the level has been through lower air, on a path symmetrical about its lowest point.
  const lowestM = eyeM * (1 - (dipDeg / horizonDeg(eyeM)) ** 2);
  return 2 * bendFromAboveDeg(0, lowestM) - bendFromAboveDeg(dipDeg, eyeM);
}

/** Where the air makes something beyond it appear, for an eye at this height. */
export function refracted(
  { bearingDeg, elevationDeg }: Direction,
  eyeM: number,
): Direction {
  let seenDeg = elevationDeg;
  for (let step = elevationDeg > 10 ? 1 : STEPS; step > 0; step--) {
    seenDeg = elevationDeg + bendDeg(seenDeg, eyeM);
  }
  return { bearingDeg, elevationDeg: seenDeg };
}
