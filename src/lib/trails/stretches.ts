import { distanceM, wrap180, type LatLon } from '../geodesy/earth';
import { drape, type Stitch } from '../lines/drape';
import type { RayWalker } from '../terrain/rayWalker';
import { GRADES, type Grade } from './grade';
import { TRAIL_RANGE_M } from './network';
import type { Course } from './trailTile';

/** A part of a named or numbered trail that is in sight from end to end. */
export interface Stretch {
  name: string | null;
  ref: string | null;
  stitches: Stitch[];
}

/** Beyond these, a trail has faded too far to need its colour explained, or to carry a name. */
const KEYED_WITHIN_M = 0.85 * TRAIL_RANGE_M;
const NAMED_WITHIN_M = 0.6 * TRAIL_RANGE_M;
/** A sightline is marched for about every so many degrees of trail. */
const TEST_STEP_DEG = 0.4;
const TEST_STEP_SLOPE = 0.007;
/** A sightline passes this far over a trail, and stops this share short of it. */
const SPARE_SLOPE = 0.001;
const SHORT_SHARE = 0.97;

function comesWithin({ points }: Course, eye: LatLon, rangeM: number): boolean {
  return points.some(point => distanceM(eye, point) < rangeM);
}

export function gradesNear(courses: Course[], eye: LatLon): Grade[] {
  const [unknown, ...graded] = GRADES;
  return [...graded, unknown].filter(grade =>
    courses.some(
      course =>
        course.way.grade === grade && comesWithin(course, eye, KEYED_WITHIN_M),
    ),
  );
}

function isInSight(stitch: Stitch, walker: RayWalker): boolean {
  const { bearingDeg, slope, rangeM } = stitch;
  walker.aim(bearingDeg);
  return (
    rangeM < NAMED_WITHIN_M &&
    !walker.nextAbove(slope + SPARE_SLOPE, rangeM * SHORT_SHARE)
  );
}

function partsInSight(stitches: Stitch[], walker: RayWalker): Stitch[][] {
  const parts: Stitch[][] = [];
  let tested: Stitch | null = null;
  let isSeen = false;
  for (const stitch of stitches) {
    if (
      !tested ||
      Math.abs(wrap180(stitch.bearingDeg - tested.bearingDeg)) >
        TEST_STEP_DEG ||
      Math.abs(stitch.slope - tested.slope) > TEST_STEP_SLOPE ||
      Math.abs(stitch.rangeM / tested.rangeM - 1) > 1 - SHORT_SHARE
    ) {
      const wasSeen = isSeen;
      tested = stitch;
      isSeen = isInSight(stitch, walker);
      if (isSeen && !wasSeen) {
        parts.push([]);
      }
    }
    if (isSeen) {
      parts[parts.length - 1].push(stitch);
    }
  }
  return parts.filter(part => part.length > 1);
}

/** All round the walker's eye. */
export function stretchesInSight(
  courses: Course[],
  walker: RayWalker,
  detail: number,
): Stretch[] {
  return courses.flatMap(course => {
    const { name, ref } = course.way;
    return (name || ref) && comesWithin(course, walker.eye, NAMED_WITHIN_M)
      ? partsInSight(drape(course.points, walker, detail), walker).map(
          stitches => ({ name, ref, stitches }),
        )
      : [];
  });
}
