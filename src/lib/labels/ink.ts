import type { Direction } from '../geodesy/earth';

/** Relative luminance, from 0 to 1. */
export type SkyLuminance = (direction: Direction) => number;

export type Ink = 'dark' | 'white';

/** The range of luminance behind one label. */
export interface Backdrop {
  dimmest: number;
  brightest: number;
}

/** The sky on which each ink has 4.5:1, with a little to spare for its hue. */
const DARK_INK_FROM = 0.225;
const WHITE_INK_UP_TO = 0.175;
const INK_HYSTERESIS = 0.04;
/** The veil behind each ink is white or deep blue, here as an sRGB grey. */
const VEIL_GREY: Record<Ink, number> = { dark: 1, white: 0.13 };
/** A coloured sky brightens under a veil more slowly than a grey one. */
const HUE_ALLOWANCE = 1.1;
/** Below this elevation the day sky is everywhere too bright for white ink. */
const TWILIGHT_UP_TO_DEG = 20;

/** One ink for all labels of a view, kept while the sky is near the turning point. */
export function inkFor(backdrops: Backdrop[], earlier: Ink): Ink {
  if (backdrops.length === 0) {
    return earlier;
  }
  const mean =
    backdrops.reduce((sum, each) => sum + each.dimmest + each.brightest, 0) /
    (2 * backdrops.length);
  const turningPoint = (DARK_INK_FROM + WHITE_INK_UP_TO) / 2;
  const bias = earlier === 'dark' ? -INK_HYSTERESIS : INK_HYSTERESIS;
  return mean > turningPoint + bias ? 'dark' : 'white';
}

function greyOf(luminance: number): number {
  return 1.055 * luminance ** (1 / 2.4) - 0.055;
}

/** The opacity of the faintest veil that gives the ink 4.5:1; mostly zero. */
export function veilFor(ink: Ink, { dimmest, brightest }: Backdrop): number {
  const [worst, limit] =
    ink === 'dark'
      ? [Math.min(dimmest, DARK_INK_FROM), DARK_INK_FROM]
      : [Math.max(brightest, WHITE_INK_UP_TO), WHITE_INK_UP_TO];
  return (
    (HUE_ALLOWANCE * Math.abs(greyOf(limit) - greyOf(worst))) /
    Math.abs(VEIL_GREY[ink] - greyOf(worst))
  );
}

/**
 * From dusk to dawn, the elevation above which the darker half of the sky takes
 * white ink: -90 once it all does. Null by day.
 */
export function glowTopDeg(skyLuminance: SkyLuminance): number | null {
  const isDark = (elevationDeg: number): boolean =>
    [0, 90, 180, 270].filter(
      bearingDeg =>
        skyLuminance({ bearingDeg, elevationDeg }) <= WHITE_INK_UP_TO,
    ).length >= 2;
  if (!isDark(TWILIGHT_UP_TO_DEG)) {
    return null;
  }
  let topDeg = TWILIGHT_UP_TO_DEG;
  while (topDeg > 0 && isDark(topDeg - 2)) {
    topDeg -= 2;
  }
  return topDeg > 0 ? topDeg : -90;
}
