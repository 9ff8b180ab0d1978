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

/** The skyline only tells labels where the sky is. */
const SKYLINE_FINENESS = { detail: 150, samplesPerCell: 1, nearStep: 0.2 };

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

function reaches(eye: GeoPoint, wedge: Wedge, tile: TileId): boolean {
  const centre = tileCentre(tile);
  const radiusM = tileRadiusM(tile);
  const awayM = distanceM(eye, centre);
  const halfWidthDeg =
    awayM > radiusM ? Math.asin(radiusM / awayM) / RAD_PER_DEG : 180;
  return (
    awayM < VIEW_RANGE_M + radiusM &&
    overlaps(wedge, bearingDeg(eye, centre), halfWidthDeg)
  );
}

/** Finds the places in sight within a wedge. Null if it was abandoned. */
export async function survey(
  landscape: Landscape,
  eye: GeoPoint,
  { wedge, detail = STANDARD.detail, pause }: SurveyOptions,
): Promise<Outlook | null> {
  const { terrain } = landscape;
  const places = await landscape.placesIn(tile => reaches(eye, wedge, tile));
  const targets = targetsBySector(eye, places);
  const skylineDeg = new Float32Array(SECTORS * SKYLINE_STEPS_PER_SECTOR);
  const skylineLadder = ladderFor(terrain, eye.lat, SKYLINE_FINENESS);
  const ladder = ladderFor(terrain, eye.lat, {
    ...STANDARD,
    detail,
    nearStep: NEAR_STEP,
  });
  const found: BareSight[] = [];
  for (let sector = 0; sector < SECTORS; sector++) {
    if (!overlaps(wedge, (sector + 0.5) * SECTOR_DEG, SECTOR_DEG / 2)) {
      continue;
    }
    if (pause && !(await pause())) {
      return null;
    }
    const inWedge = targets[sector].filter(t =>
      overlaps(wedge, t.bearingDeg, 0),
    );
    await landscape.settle(() => {
      const walker = new RayWalker(terrain, eye, skylineLadder, false);
      traceSkyline(walker, sector, skylineDeg);
    });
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
