import {
  destination,
  distanceM,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { COVER_IS_ROUGH, nodeIndex } from '../pack/heightTile';
import type { Place } from '../place';
import type { Standpoint, Viewpoint } from '../viewpoint';
import type { TerrainCursor } from './terrainCursor';

// Heights are known every 30 to 90 m, so an eye at head height is often walled
// in by ground that is not really there. These clear it.
const NEAR_GROUND_M = 100;
const OVER_NEAR_GROUND_M = 20;
const MAX_OVER_GROUND_M = 60;

/** No eye comes closer to the ground than this. */
export const MIN_CLEARANCE_M = 3;

function highestNearbyM(cursor: TerrainCursor, centre: LatLon): number {
  let highestM = cursor.heightAt(centre);
  for (let ring = 1; ring <= 5; ring++) {
    for (let bearing = 0; bearing < 360; bearing += 15) {
      const point = destination(centre, bearing, (ring * NEAR_GROUND_M) / 5);
      highestM = Math.max(highestM, cursor.heightAt(point));
    }
  }
  return highestM;
}

function summitUnder(viewpoint: Viewpoint, places: Place[]): Place | null {
  let nearest = null;
  let nearestM = viewpoint.snapM;
  for (const place of viewpoint.height.kind === 'altitude' ? [] : places) {
    const awayM =
      place.kind === 'peak' ? distanceM(viewpoint, place) : Infinity;
    if (awayM <= nearestM && viewpoint.snapM > 0) {
      nearest = place;
      nearestM = awayM;
    }
  }
  return nearest;
}

export function standOn(
  cursor: TerrainCursor,
  viewpoint: Viewpoint,
  placesNearby: Place[],
): Standpoint {
  const summit = summitUnder(viewpoint, placesNearby);
  const { lat, lon } = summit ?? viewpoint;
  const highestM = highestNearbyM(cursor, { lat, lon });
  const terrainM = cursor.heightAt({ lat, lon });
  const node = nodeIndex(Math.round(cursor.column), Math.round(cursor.row));
  const rough = (cursor.tile.cover[node] & COVER_IS_ROUGH) !== 0;
  const groundM = summit?.elevationM ?? terrainM;
  const standingM = Math.min(
    highestM + OVER_NEAR_GROUND_M,
    Math.max(groundM, terrainM) + MAX_OVER_GROUND_M,
  );
  const { height } = viewpoint;
  const askedM =
    height.kind === 'altitude'
      ? height.eleM
      : groundM + (height.kind === 'aboveGround' ? height.heightM : 0);
  const eye: GeoPoint = { lat, lon, eleM: Math.max(standingM, askedM) };
  return { eye, groundM, shownEleM: Math.max(groundM, askedM), summit, rough };
}
