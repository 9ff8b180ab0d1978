import { distanceM } from '../../src/lib/geodesy/earth';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { lerp, smoothstep } from '../../src/lib/maths';
import { cellSizeM } from '../../src/lib/pack/heightTile';
import { boundsAround, centreOf, widened } from '../boundsIndex';
import type { Ground, Mosaic } from '../elevation/mosaic';
import { Lattice } from '../lattice';
import { forPatchNodes, type Patch } from '../patch';
import { forCoveredNodes, typicalEdgeM, type Outline } from './outlines';

export interface Lake {
  levelM: number;
  bounds: Bounds;
  /** A precise outline, or else the water that the terrain shows near a rough one. */
  shape: Outline | Patch;
}

const PRECISE_EDGE_M = 200;
const ROUGH_SLACK_M = 2000;
const MAX_REACH_CELLS = 512;

/** An outline is believed if this share of it lies within so many metres of one level. */
const LEVEL_SHARE = 0.25;
const PRECISE_TOLERANCE_M = 30;
const ROUGH_TOLERANCE_M = 12;

/** Elevation data that knows a lake has it dead level. */
const DEAD_LEVEL_M = 0.1;

/** A patch's value for open water. */
const OPEN_WATER = 100;

function surveyRadiusM(bounds: Bounds, slackM: number): number {
  const corner = { lat: bounds.minLat, lon: bounds.minLon };
  return distanceM(centreOf(bounds), corner) + slackM;
}

/** The ground that decides a lake's level and shore. */
export function lakeReach(outline: Outline): Bounds {
  const { bounds } = outline;
  return typicalEdgeM(outline) <= PRECISE_EDGE_M
    ? widened(bounds, ROUGH_SLACK_M)
    : boundsAround(centreOf(bounds), surveyRadiusM(bounds, 2 * ROUGH_SLACK_M));
}

function surveyLattice(
  bounds: Bounds,
  finestZoom: number,
  slackM: number,
): Lattice {
  const centre = centreOf(bounds);
  const radiusM = surveyRadiusM(bounds, slackM);
  const reachAt = (z: number): number =>
    Math.ceil(radiusM / cellSizeM(z, centre.lat));
  let z = finestZoom;
  while (z > 0 && reachAt(z) > MAX_REACH_CELLS) z--;
  return Lattice.around(centre, z, reachAt(z));
}

/** The middle of the band of this width that holds the most heights, and how many it holds. */
function commonestLevel(
  heightsM: number[],
  widthM: number,
): { levelM: number; count: number } {
  const sorted = Float32Array.from(heightsM).sort();
  const best = { levelM: 0, count: 0 };
  for (let low = 0, high = 0; high < sorted.length; high++) {
    while (sorted[high] - sorted[low] > widthM) low++;
    if (high - low >= best.count) {
      best.levelM = sorted[(low + high) >> 1];
      best.count = high - low + 1;
    }
  }
  return best;
}

/** Ground near the level inside the outline, and the dead level ground that joins it outside. */
function levelWater(
  inside: number[],
  levelM: number,
  lattice: Lattice,
  { heightsM }: Ground,
): Patch {
  const { size } = lattice;
  const offM = (node: number): number => Math.abs(heightsM[node] - levelM);
  const values = new Int16Array(size * size);
  const wet = inside.filter(node => offM(node) <= ROUGH_TOLERANCE_M);
  for (const node of wet) values[node] = OPEN_WATER;
  for (const node of wet) {
    for (const next of [node - 1, node + 1, node - size, node + size]) {
      const isOnRim =
        (next + 1) % size < 2 || next < size || next >= values.length - size;
      if (!isOnRim && values[next] === 0 && offM(next) <= DEAD_LEVEL_M) {
        values[next] = OPEN_WATER;
        wet.push(next);
      }
    }
  }
  return { lattice, values };
}

/** Finds a lake's level. Null where the terrain is unknown or contradicts the outline. */
export async function surveyLake(
  outline: Outline,
  mosaic: Mosaic,
): Promise<Lake | null> {
  const [layer] = mosaic.layersWithin(outline.bounds);
  if (!layer) return null;
  const isPrecise = typicalEdgeM(outline) <= PRECISE_EDGE_M;
  const slackM = isPrecise ? 0 : ROUGH_SLACK_M;
  const lattice = surveyLattice(outline.bounds, layer.finestZoom, slackM);
  const ground = await mosaic.sample(lattice);
  const touched = new Set<number>();
  forCoveredNodes(outline, lattice, node => touched.add(node));
  const inside = [...touched].filter(node => ground.roughShare[node] === 0);
  const { levelM, count } = commonestLevel(
    inside.map(node => ground.heightsM[node]),
    isPrecise ? PRECISE_TOLERANCE_M : ROUGH_TOLERANCE_M,
  );
  if (count <= LEVEL_SHARE * inside.length) return null;
  const shape = isPrecise
    ? outline
    : levelWater(inside, levelM, lattice, ground);
  return { levelM, bounds: lattice.bounds, shape };
}

/** Adds a lake to the water and levels the ground under it, in place. */
export function floodLake(
  { levelM, shape }: Lake,
  lattice: Lattice,
  heightsM: Float32Array,
  water: Float32Array,
): void {
  const shares = new Map<number, number>();
  const add = (node: number, share: number): void => {
    shares.set(node, share + (shares.get(node) ?? 0));
  };
  if ('rings' in shape) forCoveredNodes(shape, lattice, add);
  else
    forPatchNodes(shape, lattice, (node, value) =>
      add(node, value / OPEN_WATER),
    );
  shares.forEach((share, node) => {
    water[node] += share;
    heightsM[node] = lerp(heightsM[node], levelM, smoothstep(0, 0.5, share));
  });
}
