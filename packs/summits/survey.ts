import type { GeoPoint, LatLon } from '../../src/lib/geodesy/earth';
import { cellSizeM } from '../../src/lib/pack/heightTile';
import type { Mosaic } from '../elevation/mosaic';
import { M_PER_FOOT } from '../features/elevationTag';
import { Lattice } from '../lattice';

/** How fine the terrain is at a summit. */
export interface Detail {
  cellM: number;
  finestZoom: number;
  voidDepthM: number;
}

/** How far the top in the data may lie from the real one, and how far a summit may be moved. */
const nearM = (cellM: number): number => 60 + cellM;
const farM = (cellM: number): number => 300 + cellM;

/** Trees, and a slope seen through coarse cells, put the data above the ground. */
const maxExcessM = (cellM: number): number => 25 + 0.6 * cellM;

/** Data misses more of a steep summit than of a gentle one, and more in coarse cells. */
function maxMissingM(cellM: number, reliefM: number): number {
  return Math.min(220 + 0.9 * cellM, 20 + 0.6 * cellM + reliefM);
}

/** Radar leaves its voids on the steepest ground, so a whole mountain top may be hiding in one. */
const MAX_VOID_SLOPE = 2;

interface Surroundings {
  /** The highest node. */
  top: number;
  topM: number;
  topRangeM: number;
  lowestM: number;
}

function surroundings(
  lattice: Lattice,
  heightsM: Float32Array,
  centre: LatLon,
  radiusM: number,
): Surroundings {
  const found = { top: 0, topM: -Infinity, topRangeM: 0, lowestM: Infinity };
  lattice.forNodesWithin(centre, radiusM, (node, rangeM) => {
    found.lowestM = Math.min(found.lowestM, heightsM[node]);
    if (heightsM[node] > found.topM) {
      found.top = node;
      found.topM = heightsM[node];
      found.topRangeM = rangeM;
    }
  });
  return found;
}

/**
 * Keeps a summit's position and height where the terrain bears them out. Failing that it tries the
 * height as feet, then a top nearby, then the terrain's height. Null: it cannot be placed here.
 */
export async function surveySummit(
  position: LatLon,
  statedM: number | null,
  mosaic: Mosaic,
  { cellM, finestZoom, voidDepthM }: Detail,
): Promise<GeoPoint | null> {
  const { lat, lon } = position;
  const nodeM = cellSizeM(finestZoom, lat);
  const reach = Math.ceil(farM(cellM) / nodeM);
  const lattice = Lattice.around(position, finestZoom, reach);
  const { heightsM, seaShare, roughShare } = await mosaic.sample(lattice);
  const centre = heightsM.length >> 1;
  const groundM = heightsM[centre];
  const near = surroundings(lattice, heightsM, position, nearM(cellM));
  const far = surroundings(lattice, heightsM, position, farM(cellM));
  const missingM =
    maxMissingM(cellM, far.topM - far.lowestM) + MAX_VOID_SLOPE * voidDepthM;
  const fits = (eleM: number, dataM: number): boolean =>
    eleM - dataM <= missingM && dataM - eleM <= maxExcessM(cellM);

  const candidatesM = statedM === null ? [] : [statedM, statedM * M_PER_FOOT];
  const hasTopNearby = far.topRangeM < farM(cellM) - nodeM;
  for (const eleM of candidatesM) {
    if (fits(eleM, groundM)) return { lat, lon, eleM };
    // Where the sources fade into the world relief, the terrain can contradict nothing.
    if (roughShare[centre] > 0) return null;
    if (fits(eleM, near.topM) && eleM > groundM) {
      return { ...lattice.positionOf(near.top), eleM };
    }
    if (fits(eleM, far.topM) && (hasTopNearby || eleM > far.topM)) {
      return { ...lattice.positionOf(far.top), eleM };
    }
  }
  const standsOut = near.topM - groundM <= groundM - near.lowestM;
  const isOnTop = far.topM - near.topM <= maxExcessM(cellM);
  const isBelievable = statedM === null ? standsOut || isOnTop : isOnTop;
  return isBelievable && seaShare[centre] < 1
    ? { lat, lon, eleM: Math.round(near.topM) }
    : null;
}
