import { distanceM, type LatLon } from '../geodesy/earth';
import { harderOf } from './grade';
import { positionOf, type Edge } from './network';
import type { Route, RouteSegment } from './route';

/** An unnamed link shorter than this, such as a crossing, counts to the segment before it. */
const SHORTEST_UNNAMED_M = 40;
/** About a cell of the terrain. Closer readings add its noise on steep flanks, not real climbs. */
const HEIGHT_STEP_M = 60;

function merged(
  segments: RouteSegment[],
  continues: (before: RouteSegment, next: RouteSegment) => boolean,
): RouteSegment[] {
  const kept: RouteSegment[] = [];
  for (const next of segments) {
    const before = kept[kept.length - 1];
    if (before && continues(before, next)) {
      before.distanceM += next.distanceM;
      before.grade = harderOf(before.grade, next.grade);
    } else {
      kept.push({ ...next });
    }
  }
  return kept;
}

function isUnnamed({ name, ref }: RouteSegment): boolean {
  return name === null && ref === null;
}

function isSameWay(a: RouteSegment, b: RouteSegment): boolean {
  return (
    a.name === b.name &&
    a.ref === b.ref &&
    (!isUnnamed(a) || a.isRoad === b.isRoad)
  );
}

/** Of edges that follow one another, each turned the way it is walked. */
export function describeRoute(edges: Edge[]): Omit<Route, 'ascentM'> {
  const points = [positionOf(edges[0].nodes[0])];
  const steps = edges.map(({ way, nodes, lengthM }): RouteSegment => {
    const firstPoint = points.length - 1;
    points.push(...nodes.slice(1).map(positionOf));
    const { name, ref, grade, kind } = way;
    const isRoad = kind !== 'trail';
    return { name, ref, grade, isRoad, distanceM: lengthM, firstPoint };
  });
  const segments = merged(
    merged(steps, isSameWay),
    (before, next) =>
      isSameWay(before, next) ||
      (isUnnamed(next) && next.distanceM < SHORTEST_UNNAMED_M),
  );
  return {
    points,
    segments,
    distanceM: edges.reduce((sum, { lengthM }) => sum + lengthM, 0),
  };
}

/** Where to read the terrain for a route's ascent: not over its tunnels or under its bridges. */
export function heightSpots(edges: Edge[]): LatLon[] {
  const onGround = edges
    .filter(({ way }) => !way.isOffGround)
    .flatMap(({ nodes }) => nodes.map(positionOf));
  const spots = onGround.slice(0, 1);
  onGround.forEach((point, index) => {
    const isLast = index === onGround.length - 1;
    if (isLast || distanceM(spots[spots.length - 1], point) >= HEIGHT_STEP_M) {
      spots.push(point);
    }
  });
  return spots;
}
