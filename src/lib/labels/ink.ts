import { smoothstep } from '../maths';

export interface Ink {
  dark: boolean;
  /** The opacity of a rim in the opposite tone, where the sky alone gives under 4.5:1. */
  halo: number;
}

/** Dark ink has 4.5:1 on skies brighter than this; white has it on skies darker than the next. */
const DARK_INK_FROM = 0.217;
const WHITE_INK_UP_TO = 0.183;
/** The halo lets an ink last this far beyond its limit, so that a label keeps it while turning. */
const HYSTERESIS = 0.05;
const HALO_RAMP = 0.015;
const FULL_HALO = 0.55;

/** The ink for text on a sky whose relative luminance runs from `dimmest` to `brightest`. */
export function inkFor(
  dimmest: number,
  brightest: number,
  earlier: Ink | undefined,
): Ink {
  const darkShortfall = DARK_INK_FROM - dimmest;
  const whiteShortfall = brightest - WHITE_INK_UP_TO;
  const keeps =
    earlier && (earlier.dark ? darkShortfall : whiteShortfall) < HYSTERESIS;
  const dark = keeps ? earlier.dark : darkShortfall <= whiteShortfall;
  const shortfall = dark ? darkShortfall : whiteShortfall;
  const strength = Math.min(0.9, FULL_HALO + Math.max(0, shortfall));
  return {
    dark,
    halo: strength * smoothstep(-HALO_RAMP, HALO_RAMP, shortfall),
  };
}
