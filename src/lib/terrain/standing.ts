import {
  destination,
  distanceM,
  wrap180,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { TAKE_OFF_M } from '../locating/airborne';
import { COVER_IS_ROUGH, nodeIndex } from '../pack/heightTile';
import type { Place } from '../place';
import type { EyeHeight, Standpoint, Viewpoint } from '../viewpoint';
import type { TerrainCursor } from './terrainCursor';

// Heights are known every 30 to 90 m, so an eye at head height is often walled
// in by ground that is not really there. These clear it.
const NEAR_GROUND_M = 100;
const OVER_NEAR_GROUND_M = 20;
const MAX_OVER_GROUND_M = 60;
// A photo shows the real near ground, and each metre of lift shifts what is near.
const CAMERA_OVER_GROUND_M = 25;
const CAMERA_HALF_ANGLE_DEG = 45;

/** No eye comes closer to the ground than this. */
export const MIN_CLEARANCE_M = 3;

/** All round, or only ahead of a camera that faces `headingDeg`. */
function highestNearbyM(
  cursor: TerrainCursor,
  centre: LatLon,
  headingDeg: number | null = null,
): number {
  let highestM = cursor.heightAt(centre);
  for (let ring = 1; ring <= 5; ring++) {
    for (let bearing = 0; bearing < 360; bearing += 15) {
      if (
        Math.abs(wrap180(bearing - (headingDeg ?? bearing))) <=
        CAMERA_HALF_ANGLE_DEG
      ) {
        const point = destination(centre, bearing, (ring * NEAR_GROUND_M) / 5);
        highestM = Math.max(highestM, cursor.heightAt(point));
      }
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

/** The eye's elevation. Null is on the ground. */
function askedEleM(
  height: EyeHeight,
  groundM: number,
  highestM: number,
): number | null {
  switch (height.kind) {
    case 'ground':
      return null;
    case 'aboveGround':
      return groundM + height.heightM;
    case 'altitude':
      return height.eleM;
    case 'camera':
      return height.eleM !== null && height.eleM > highestM + TAKE_OFF_M
        ? height.eleM
        : null;
  }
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
  const { height } = viewpoint;
  const standingM =
    height.kind === 'camera'
      ? Math.min(
          highestNearbyM(cursor, viewpoint, height.headingDeg) +
            MIN_CLEARANCE_M,
          terrainM + CAMERA_OVER_GROUND_M,
        )
      : Math.min(
          highestM + OVER_NEAR_GROUND_M,
          Math.max(groundM, terrainM) + MAX_OVER_GROUND_M,
        );
  const askedM = askedEleM(height, groundM, highestM) ?? groundM;
  const eye: GeoPoint = { lat, lon, eleM: Math.max(standingM, askedM) };
  return { eye, groundM, shownEleM: Math.max(groundM, askedM), summit, rough };
}
