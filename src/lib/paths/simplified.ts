import simplify from 'simplify-js';
import type { Breathe } from '../breather';
import {
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  wrap180,
  type LatLon,
} from '../geodesy/earth';

/** Douglas-Peucker is quadratic at worst, so it is given this many points at a time. */
const WINDOW_POINTS = 400;
const FINEST_M = 0.5;
const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;

export function pointCount(segments: unknown[][]): number {
  return segments.reduce((sum, { length }) => sum + length, 0);
}

function simplifyWindow<Point extends LatLon>(
  points: Point[],
  toleranceM: number,
): Point[] {
  const [origin] = points;
  const eastMPerDeg = M_PER_DEG * Math.cos(origin.lat * RAD_PER_DEG);
  const flat = points.map(point => ({
    x: wrap180(point.lon - origin.lon) * eastMPerDeg,
    y: point.lat * M_PER_DEG,
    point,
  }));
  return (simplify(flat, toleranceM) as typeof flat).map(({ point }) => point);
}

/**
 * Drops the points that matter least to the shape until `maxPoints` are left.
 * Each segment keeps its ends, even if those alone are more.
 */
export async function simplified<Point extends LatLon>(
  segments: Point[][],
  maxPoints: number,
  breathe: Breathe,
): Promise<Point[][]> {
  const reachable = Math.max(maxPoints, 2 * segments.length);
  const lines = [...segments];
  for (let errorM = FINEST_M; pointCount(lines) > reachable; errorM *= 2) {
    for (const [index, line] of lines.entries()) {
      const kept = line.slice(0, 1);
      for (let at = 0; at < line.length - 1; at += WINDOW_POINTS) {
        const stretch = line.slice(at, at + WINDOW_POINTS + 1);
        kept.push(...simplifyWindow(stretch, errorM).slice(1));
        await breathe();
      }
      lines[index] = kept;
    }
  }
  return lines;
}
