import { DEFAULT_LOOK, type Look } from '../camera/look';

const STEEPEST_KEPT_DEG = 25;
const NARROWEST_KEPT_DEG = 20;
const WIDEST_KEPT_DEG = 85;

/** The changes that bring a view of sky, boots or one far summit back to a panorama. */
export function easeLook({ pitchDeg, fovDeg }: Look): Partial<Look> {
  return {
    ...(Math.abs(pitchDeg) > STEEPEST_KEPT_DEG && {
      pitchDeg: DEFAULT_LOOK.pitchDeg,
    }),
    ...((fovDeg < NARROWEST_KEPT_DEG || fovDeg > WIDEST_KEPT_DEG) && {
      fovDeg: DEFAULT_LOOK.fovDeg,
    }),
  };
}
