import type { GeoPoint, LatLon } from '../geodesy/earth';

/** What the camera is asked to fly. */
export type Course =
  { kind: 'tour'; segments: LatLon[][] } | { kind: 'orbit'; target: GeoPoint };

/** The camera's path is smoothed, so more points than these would not show. */
const ENOUGH_POINTS = 4000;

/**
 * Bare positions, few enough to send to the page at once. Each segment keeps its
 * ends. Lone points are stray fixes, unless they are all there is.
 */
export function thinned(segments: LatLon[][]): LatLon[][] {
  const lines = segments.filter(segment => segment.length > 1);
  const kept =
    lines.length > 0 ? lines : segments.filter(segment => segment.length > 0);
  const points = kept.reduce((sum, segment) => sum + segment.length, 0);
  const stride = Math.ceil(points / ENOUGH_POINTS);
  return kept.map(segment => {
    const last = segment.length - 1;
    return Array.from({ length: Math.ceil(last / stride) + 1 }, (_, step) => {
      const { lat, lon } = segment[Math.min(step * stride, last)];
      return { lat, lon };
    });
  });
}
