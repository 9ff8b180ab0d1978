import { tableAt } from '../maths';

export interface Climate {
  treeLineM: number;
  snowLineM: number;
  /** From 0 (green) to 1 (desert). */
  dryness: number;
}

/** Latitude, tree line, snow line, dryness: typical of each belt's big ranges. */
const BELTS = [
  [-65, -600, 0, 0],
  [-55, 400, 950, 0],
  [-44, 1100, 2000, 0],
  [-39, 1600, 2500, 0.1],
  [-33, 1700, 4300, 0.7],
  [-28, 1200, 5700, 1],
  [-21, 2000, 5900, 0.95],
  [-13, 3700, 5200, 0.3],
  [0, 3800, 4900, 0],
  [18, 3900, 5200, 0.2],
  [28, 3900, 5500, 0.35],
  [35, 3200, 4500, 0.35],
  [42.5, 2300, 3350, 0.1],
  [46, 2220, 3230, 0],
  [49, 1800, 2600, 0],
  [56, 1000, 2000, 0],
  [62, 950, 1750, 0],
  [69, 450, 1200, 0],
  [73, -200, 850, 0.1],
  [82, -800, 300, 0.2],
];

export function climateAt(lat: number): Climate {
  const [, treeLineM, snowLineM, dryness] = tableAt(BELTS, lat);
  return { treeLineM, snowLineM, dryness };
}
