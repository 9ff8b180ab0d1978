import {
  bearingDeg,
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  wrap180,
  type LatLon,
} from '../geodesy/earth';
import { lerp } from '../maths';
import { zoomAtRange, type RayWalker } from '../terrain/rayWalker';

/** A point of a line, on the ground as one eye's pictures draw it. */
export interface Stitch {
  bearingDeg: number;
  /** The tangent of its elevation. */
  slope: number;
  rangeM: number;
}

const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;
/** In units of range / detail, which is two or three pixels. */
const SHORTEST_STEP = 1.5;
const LONGEST_STEP = 6;
/** Steps shrink toward the eye's feet, but no further than they are at this range. */
const UNDERFOOT_M = 15;

/**
 * Lays a line on the terrain. Long legs are divided, so that they follow the ground,
 * and bends too small to see are left out.
 */
export function drape(
  points: LatLon[],
  walker: RayWalker,
  detail: number,
): Stitch[] {
  const { eye } = walker;
  const eastShare = Math.cos(points[0].lat * RAD_PER_DEG);
  const stitches: Stitch[] = [];
  let last = points[0];
  let unitM = 0;

  function stitchAt(point: LatLon): void {
    const rangeM = Math.max(distanceM(eye, point), 0.01);
    const bearing = bearingDeg(eye, point);
    walker.aim(bearing);
    const riseM = walker.riseAt(rangeM, zoomAtRange(rangeM, detail, eye.lat));
    stitches.push({ bearingDeg: bearing, slope: riseM / rangeM, rangeM });
    last = point;
    unitM = Math.max(rangeM, UNDERFOOT_M) / detail;
  }

  function leftM({ lat, lon }: LatLon): number {
    const east = wrap180(lon - last.lon) * eastShare;
    return M_PER_DEG * Math.sqrt((lat - last.lat) ** 2 + east ** 2);
  }

  stitchAt(last);
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    let awayM = leftM(point);
    while (awayM > (LONGEST_STEP + SHORTEST_STEP) * unitM) {
      const share = (LONGEST_STEP * unitM) / awayM;
      stitchAt({
        lat: lerp(last.lat, point.lat, share),
        lon: last.lon + wrap180(point.lon - last.lon) * share,
      });
      awayM = leftM(point);
    }
    if (awayM > SHORTEST_STEP * unitM || index === points.length - 1) {
      stitchAt(point);
    }
  }
  return stitches;
}
