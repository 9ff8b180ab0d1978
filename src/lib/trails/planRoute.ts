import { ascentM } from '../ascent';
import type { LatLon } from '../geodesy/earth';
import type { Landscape } from '../terrain/landscape';
import { TerrainCursor } from '../terrain/terrainCursor';
import { describeRoute, heightSpots } from './describeRoute';
import { findWay } from './findWay';
import type { RouteOutcome } from './route';
import type { TrailStore } from './trailStore';

/** The route between two points, with its figures. */
export async function planRoute(
  landscape: Landscape,
  trails: TrailStore,
  from: LatLon,
  to: LatLon,
): Promise<RouteOutcome> {
  const edges = await findWay(trails, from, to);
  if (typeof edges === 'string') {
    return { cause: edges };
  }
  const spots = heightSpots(edges);
  const heightsM = await landscape.settle(() => {
    const cursor = new TerrainCursor(landscape.terrain);
    return spots.map(spot => cursor.heightAt(spot));
  });
  return { route: { ...describeRoute(edges), ascentM: ascentM(heightsM) } };
}
