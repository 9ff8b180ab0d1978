import { DEFAULT_LOOK, type Look } from '../camera/look';
import { destination, directionTo, type LatLon } from '../geodesy/earth';
import { MAX_LAT } from '../geodesy/mercator';
import { clamp } from '../maths';
import type { Viewpoint } from '../viewpoint';

export interface Vantage {
  viewpoint: Viewpoint;
  look: Partial<Look>;
}

const AWAY_M = 1200;
const ABOVE_M = 250;
/** The spot sits this far below the middle, which leaves room for the skyline. */
const LOW_IN_VIEW_DEG = 4;
const BEARINGS_DEG = [180, 135, 225, 90, 270, 45, 315, 0];

/** Where to see a spot from: a little above it, on the side where the ground falls away. */
export async function vantageOn(
  { lat, lon }: LatLon,
  groundHeightsM: (positions: LatLon[]) => Promise<number[]>,
): Promise<Vantage> {
  const spot = { lat: clamp(lat, 1 - MAX_LAT, MAX_LAT - 1), lon };
  const ring = (rangeM: number): LatLon[] =>
    BEARINGS_DEG.map(bearing => destination(spot, bearing, rangeM));
  const sides = ring(AWAY_M);
  const [[spotM], sidesM, halfwayM] = await Promise.all(
    [[spot], sides, ring(AWAY_M / 2)].map(groundHeightsM),
  );
  const clearingM = sidesM.map((sideM, at) =>
    Math.max(sideM, 2 * halfwayM[at] - spotM),
  );
  const best = clearingM.indexOf(Math.min(...clearingM));
  const eyeM = Math.max(spotM, clearingM[best]) + ABOVE_M;
  const { bearingDeg, elevationDeg } = directionTo(
    { ...sides[best], eleM: eyeM },
    { ...spot, eleM: spotM },
  );
  return {
    viewpoint: {
      ...sides[best],
      height: { kind: 'aboveGround', heightM: Math.round(eyeM - sidesM[best]) },
      snapM: 0,
    },
    look: {
      headingDeg: bearingDeg,
      pitchDeg: elevationDeg + LOW_IN_VIEW_DEG,
      fovDeg: DEFAULT_LOOK.fovDeg,
    },
  };
}
