import type { GeoPoint, LatLon } from '../../src/lib/geodesy/earth';
import { clamp, lerp, smoothstep } from '../../src/lib/maths';
import { cellSizeM } from '../../src/lib/pack/heightTile';
import type { Mosaic } from '../elevation/mosaic';
import { Lattice } from '../lattice';
import type { Patch } from '../patch';
import type { Detail } from './survey';

/** What must be added to the ground around a summit to bring it to its height. */
export interface Lift {
  summit: GeoPoint;
  radiusM: number;
  /** The summit's node at its source's finest zoom. */
  top: LatLon;
  risesM: Patch;
}

const RADIUS_PER_MISSING_M = 6;
const MIN_RADIUS_PER_MISSING_M = 1.3;
const MIN_RADIUS_M = 300;
const MAX_RADIUS_M = 900;

/** Lifted ground falls away from the summit at least this steeply. */
const MIN_FALL = 0.3;

/** The share of a lift that follows the ridges rather than the distance below the top. */
const RIDGE_SHARE = 0.6;

/** Deep in a void the data shows no ridges to follow, and the summit becomes a hollow cone. */
const FORMLESS_VOID_DEPTH_M = 300;
const CONE_HOLLOWNESS = 1.5;

function pairM(heightsM: Float32Array, node: number, step: number): number {
  return (heightsM[node - step] + heightsM[node + step]) / 2;
}

/** How far a node bulges over the ground `span` nodes to either side, across the ridge it is on. */
function bulgeM(
  heightsM: Float32Array,
  size: number,
  node: number,
  span: number,
): number {
  const slant = Math.max(1, Math.round(span * Math.SQRT1_2));
  const lowestPairM = Math.min(
    pairM(heightsM, node, span),
    pairM(heightsM, node, span * size),
    pairM(heightsM, node, slant * (size - 1)),
    pairM(heightsM, node, slant * (size + 1)),
  );
  return Math.max(0, heightsM[node] - lowestPairM);
}

/**
 * Blurring turns a point into a hyperbola. This undoes that: the share of the `missingM` at the
 * top that is missing `belowM` under it.
 */
function unrounded(belowM: number, missingM: number): number {
  const below = belowM / missingM;
  return below + 1 - Math.sqrt(below * (below + 2));
}

/**
 * Data that misses a summit has lost the edges of its ridges too, but little of its faces. So the
 * missing height goes to the top and along the ridges, which keeps the mountain's own form.
 */
export async function planLift(
  summit: GeoPoint,
  mosaic: Mosaic,
  { cellM, finestZoom: z, voidDepthM }: Detail,
): Promise<Lift> {
  const nodeM = cellSizeM(z, summit.lat);
  const [groundM] = (await mosaic.sample(Lattice.around(summit, z, 0)))
    .heightsM;
  const missingM = summit.eleM - groundM;
  const radiusM = Math.max(
    2 * cellM,
    MIN_RADIUS_PER_MISSING_M * missingM,
    clamp(RADIUS_PER_MISSING_M * missingM, MIN_RADIUS_M, MAX_RADIUS_M),
  );
  const reach = Math.ceil(radiusM / nodeM);
  const span = Math.max(1, Math.round(Math.max(cellM, missingM) / nodeM));
  const lattice = Lattice.around(summit, z, reach + span);
  const { heightsM } = await mosaic.sample(lattice);
  const centre = heightsM.length >> 1;
  const topBulgeM = Math.max(
    bulgeM(heightsM, lattice.size, centre, span),
    missingM / 4,
  );

  const formlessness = smoothstep(0, FORMLESS_VOID_DEPTH_M, voidDepthM);

  function riseM(node: number, rangeM: number): number {
    const fade = smoothstep(radiusM, 0, rangeM);
    if (missingM <= 0 || node === centre) return missingM * fade;
    const belowM = Math.max(
      groundM - heightsM[node],
      Math.hypot(missingM, rangeM / 4) - missingM,
    );
    const ridge = bulgeM(heightsM, lattice.size, node, span) / topBulgeM;
    const share = lerp(
      unrounded(belowM, missingM) * fade,
      Math.min(1, ridge) ** 2 * (1 - rangeM / radiusM),
      RIDGE_SHARE,
    );
    const coneShare = (1 - rangeM / radiusM) ** CONE_HOLLOWNESS;
    const roomM = summit.eleM - MIN_FALL * rangeM - heightsM[node];
    return clamp(
      missingM * lerp(share, coneShare, formlessness),
      0,
      Math.max(0, roomM),
    );
  }

  const top = lattice.positionOf(centre);
  const values = new Int16Array(heightsM.length);
  lattice.forNodesWithin(top, radiusM, (node, rangeM) => {
    values[node] = Math.round(riseM(node, rangeM));
  });
  return { summit, radiusM, top, risesM: { lattice, values } };
}
