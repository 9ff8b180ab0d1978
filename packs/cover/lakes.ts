import { distanceM } from '../../src/lib/geodesy/earth';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { lerp, smoothstep } from '../../src/lib/maths';
import { cellSizeM } from '../../src/lib/pack/heightTile';
import { widened } from '../boundsIndex';
import type { Mosaic } from '../elevation/mosaic';
import { Lattice } from '../lattice';
import { forCoveredNodes, typicalEdgeM, type Outline } from './outlines';

export interface Lake {
  outline: Outline;
  levelM: number;
  /** A rough outline only says where to look for level ground. */
  isPrecise: boolean;
  /** As far as its water can reach. */
  bounds: Bounds;
}

const PRECISE_EDGE_M = 200;
const ROUGH_SLACK_M = 3000;
const SURVEY_REACH_CELLS = 64;

/** An outline is believed if this share of it lies within so many metres of one level. */
const LEVEL_SHARE = 0.4;
const ROUGH_TOLERANCE_M = 1;
const PRECISE_TOLERANCE_M = 40;

/** A lake's level by the terrain; null where the terrain is unknown or contradicts the outline. */
export async function surveyLake(
  outline: Outline,
  mosaic: Mosaic,
): Promise<Lake | null> {
  const { minLat, maxLat, minLon, maxLon } = outline.bounds;
  const [layer] = mosaic.layersWithin(outline.bounds);
  if (!layer) return null;
  const centre = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
  const radiusM = distanceM(centre, { lat: minLat, lon: minLon });
  const reachAt = (z: number): number =>
    Math.ceil(radiusM / cellSizeM(z, centre.lat));
  let z = layer.finestZoom;
  while (reachAt(z) > SURVEY_REACH_CELLS) z--;
  const lattice = Lattice.around(centre, z, reachAt(z));
  const { heightsM, roughShare } = await mosaic.sample(lattice);
  const insideM: number[] = [];
  forCoveredNodes(outline, lattice, node => {
    if (roughShare[node] === 0) insideM.push(heightsM[node]);
  });
  if (insideM.length === 0) return null;

  // Shores only rise from a lake, so its level is in the lower part of what the outline holds.
  insideM.sort((a, b) => a - b);
  const levelM = insideM[Math.floor(insideM.length * 0.3)];
  const isPrecise = typicalEdgeM(outline) <= PRECISE_EDGE_M;
  const toleranceM = isPrecise ? PRECISE_TOLERANCE_M : ROUGH_TOLERANCE_M;
  const level = insideM.filter(eleM => Math.abs(eleM - levelM) <= toleranceM);
  if (level.length < LEVEL_SHARE * insideM.length) return null;
  const bounds = widened(outline.bounds, isPrecise ? 0 : ROUGH_SLACK_M);
  return { outline, levelM, isPrecise, bounds };
}

/** Adds a lake to the water and levels the ground under it, in place. */
export function floodLake(
  { outline, levelM, isPrecise }: Lake,
  lattice: Lattice,
  heightsM: Float32Array,
  water: Float32Array,
): void {
  const shares = new Map<number, number>();
  forCoveredNodes(outline, lattice, (node, share) =>
    shares.set(node, share + (shares.get(node) ?? 0)),
  );
  shares.forEach((share, node) => {
    if (!isPrecise && Math.abs(heightsM[node] - levelM) > ROUGH_TOLERANCE_M)
      return;
    water[node] += share;
    heightsM[node] = lerp(heightsM[node], levelM, smoothstep(0, 0.6, share));
  });
}
