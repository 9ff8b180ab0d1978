import { distanceM, wrap180 } from '../../src/lib/geodesy/earth';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { AREA_ZOOM } from '../../src/lib/pack/area';
import { parseChunkKey } from '../../src/lib/pack/chunkKey';
import {
  nodeAt,
  positionOf,
  type TrailNode,
  type Way,
} from '../../src/lib/trails/network';
import { tilesMeeting, widened } from '../boundsIndex';
import { outlineOf } from '../cover/outlines';
import { withNodes, type Locate } from '../features/nodeUsers';
import { scan } from '../features/pbfScan';
import type { Tags } from '../features/types';
import type { Chunk } from '../output/bundles';
import { chunksOf } from '.';
import { edgesOf } from './edges';
import { blocksWalkers, isHikingRoute, isWalkable, wayOf } from './wayTags';

/** Ways are cut this short, so that every area which has a stretch knows all its junctions. */
const LONGEST_STRETCH_M = 3000;

/** A part of a way that can be walked from end to end: short, or else a single leg. */
export interface Stretch {
  wayId: number;
  /** How many of the whole way's nodes its extract holds. */
  heldNodes: number;
  way: Way;
  nodes: [id: number, at: TrailNode][];
}

/** Breaks a way where a node cannot be located, and wherever a stretch would grow too long. */
function cutUp(refs: number[], locate: Locate): Stretch['nodes'][] {
  const parts: Stretch['nodes'][] = [[]];
  let runM = 0;
  for (const id of refs) {
    const found = locate(id);
    if (!found) {
      parts.push([]);
      continue;
    }
    const at = nodeAt({ lon: found[0], lat: found[1] });
    const last = parts.at(-1)!.at(-1);
    const legM = last ? distanceM(positionOf(last[1]), positionOf(at)) : 0;
    runM = last ? runM + legM : 0;
    if (last && runM > LONGEST_STRETCH_M) {
      parts.push([last]);
      runM = legM;
    }
    parts.at(-1)!.push([id, at]);
  }
  return parts.filter(part => part.length > 1);
}

/** Streams the walkable ways of an OpenStreetMap extract, broken at closed gates. */
export function readStretches(
  file: string,
  visit: (stretch: Stretch) => void,
): Promise<void> {
  const routesOn = new Map<number, Tags[]>();
  const closedGates = new Set<number>();
  return withNodes<{ id: number; tags: Tags; refs: number[] }>(
    file,
    add =>
      scan(file, true, element => {
        const { id, tags } = element;
        if (!tags) return;
        if (element.type === 'node' && blocksWalkers(tags)) {
          closedGates.add(id);
        } else if (element.type === 'way' && isWalkable(tags)) {
          add({ id, tags, refs: element.refs }, element.refs);
        } else if (element.type === 'relation' && isHikingRoute(tags)) {
          for (const { type, ref } of element.members) {
            const routes = routesOn.get(ref) ?? [];
            if (type === 'way' && !routes.includes(tags)) {
              routesOn.set(ref, [...routes, tags]);
            }
          }
        }
      }),
    ({ id, tags, refs }, locate) => {
      const way = wayOf(tags, routesOn.get(id) ?? []);
      const heldNodes = refs.filter(locate).length;
      const open: Locate = ref => (closedGates.has(ref) ? null : locate(ref));
      for (const nodes of cutUp(refs, open)) {
        visit({ wayId: id, heldNodes, way, nodes });
      }
    },
  );
}

/** The areas that have this stretch, or one that it may join. */
export function areasNear({ nodes }: Stretch): TileId[] {
  const points = nodes.map(([, at]) => positionOf(at));
  const [{ lon: startLon }] = points;
  const { bounds } = outlineOf([
    points.map(({ lat, lon }) => [startLon + wrap180(lon - startLon), lat]),
  ]);
  return tilesMeeting(widened(bounds, 1.1 * LONGEST_STRETCH_M), AREA_ZOOM);
}

/** Where extracts overlap, a way comes from the first that holds the most of it. */
function eachWayOnce(extracts: Stretch[][]): Stretch[] {
  const best = new Map<number, { extract: Stretch[]; heldNodes: number }>();
  for (const extract of extracts) {
    for (const { wayId, heldNodes } of extract) {
      if (heldNodes > (best.get(wayId)?.heldNodes ?? 0)) {
        best.set(wayId, { extract, heldNodes });
      }
    }
  }
  return extracts.flatMap(extract =>
    extract.filter(({ wayId }) => best.get(wayId)?.extract === extract),
  );
}

/** An area's trail chunks, from the stretches near it in each extract. */
export function trailChunksOf(area: TileId, extracts: Stretch[][]): Chunk[] {
  const stretches = eachWayOnce(extracts);
  const isShared = new Map<number, boolean>();
  for (const { nodes } of stretches) {
    for (const [id] of nodes) isShared.set(id, isShared.has(id));
  }
  const edges = stretches.flatMap(({ way, nodes }) =>
    edgesOf({
      way,
      nodes: nodes.map(([id, at]) => ({ at, isJunction: isShared.get(id)! })),
    }),
  );
  return chunksOf(edges).filter(({ key }) => {
    const { z, x, y } = parseChunkKey(key).tile;
    return x >> (z - area.z) === area.x && y >> (z - area.z) === area.y;
  });
}
