import {
  bearingDeg,
  distanceM,
  RAD_PER_DEG,
  VIEW_RANGE_M,
  wrap180,
  type GeoPoint,
} from '../geodesy/earth';
import { tileCentre, tileRadiusM, type TileId } from '../geodesy/mercator';
import type { Landscape } from '../terrain/landscape';
import { ladderFor, RayWalker, STANDARD } from '../terrain/rayWalker';
import type { Outlook } from './sight';
import {
  SECTOR_DEG,
  SECTORS,
  sharpnessOf,
  sightsAmong,
  SKYLINE_STEPS_PER_SECTOR,
  targetsBySector,
  traceSkyline,
  type BareSight,
} from './sightlines';

export interface Wedge {
  headingDeg: number;
  halfWidthDeg: number;
}

export const WHOLE_CIRCLE: Wedge = { headingDeg: 0, halfWidthDeg: 180 };

export interface SurveyOptions {
  wedge: Wedge;
  /** The detail of the picture, where zooming has made it finer than standard. */
  detail?: number;
  /** Awaited between sectors, so that other work can run. False abandons the survey. */
  pause?: () => Promise<boolean>;
}

/** The skyline only tells labels where the sky is. It reads the picture's tiles, but sparsely. */
const SKYLINE_FINENESS = { ...STANDARD, samplesPerCell: 0.2, nearStep: 0.2 };

/** How much further than the farthest skyline a first look searches for names. */
const BEYOND_SKYLINE = 1.2;

/** Sightlines meet no invented detail, so the near ground needs few samples. */
const NEAR_STEP = 0.1;

function overlaps(
  wedge: Wedge,
  bearing: number,
  halfWidthDeg: number,
): boolean {
  const offDeg = Math.abs(wrap180(bearing - wedge.headingDeg));
  return offDeg <= wedge.halfWidthDeg + halfWidthDeg;
}

function reaches(
  eye: GeoPoint,
  wedge: Wedge,
  reachM: number,
  tile: TileId,
): boolean {
  const centre = tileCentre(tile);
  const radiusM = tileRadiusM(tile);
  const awayM = distanceM(eye, centre);
  const halfWidthDeg =
    awayM > radiusM ? Math.asin(radiusM / awayM) / RAD_PER_DEG : 180;
  return (
    awayM < reachM + radiusM &&
    overlaps(wedge, bearingDeg(eye, centre), halfWidthDeg)
  );
}

/**
 * Finds the places in sight within a wedge. Null if it was abandoned. Less than the
 * whole circle is a first look, which may miss a far summit that only just shows.
 */
export async function survey(
  landscape: Landscape,
  eye: GeoPoint,
  { wedge, detail = STANDARD.detail, pause = async () => true }: SurveyOptions,
): Promise<Outlook | null> {
  const { terrain } = landscape;
  const sectors = Array.from({ length: SECTORS }, (_, sector) => sector).filter(
    sector => overlaps(wedge, (sector + 0.5) * SECTOR_DEG, SECTOR_DEG / 2),
  );
  const skylineDeg = new Float32Array(SECTORS * SKYLINE_STEPS_PER_SECTOR);
  const skylineLadder = ladderFor(terrain, eye.lat, SKYLINE_FINENESS);
  let farthestM = 0;
  for (const sector of sectors) {
    if (!(await pause())) {
      return null;
    }
    const sectorM = await landscape.settle(() =>
      traceSkyline(
        new RayWalker(terrain, eye, skylineLadder, false),
        sector,
        skylineDeg,
      ),
    );
    farthestM = Math.max(farthestM, sectorM);
  }

  const reachM =
    wedge.halfWidthDeg < 180 ? farthestM * BEYOND_SKYLINE : VIEW_RANGE_M;
  const places = await landscape.placesIn(tile =>
    reaches(eye, wedge, reachM, tile),
  );
  const targets = targetsBySector(eye, places);
  const ladder = ladderFor(terrain, eye.lat, {
    ...STANDARD,
    detail,
    nearStep: NEAR_STEP,
  });
  const found: BareSight[] = [];
  for (const sector of sectors) {
    if (!(await pause())) {
      return null;
    }
    const inWedge = targets[sector].filter(
      target =>
        target.distanceM < reachM && overlaps(wedge, target.bearingDeg, 0),
    );
    const sights = await landscape.settle(() =>
      sightsAmong(new RayWalker(terrain, eye, ladder, true), inWedge, detail),
    );
    found.push(...sights);
  }
  const sights = found.map(sight => ({
    ...sight,
    sharpness: sharpnessOf(eye, sight, skylineDeg),
  }));
  return { eye, sights, skylineDeg };
}
