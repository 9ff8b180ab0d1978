import { nodeAt, type TrailNode, type Way } from '../../src/lib/trails/network';
import { scan } from '../features/osmPbf';
import type { Tags } from '../features/types';
import { blocksWalkers, isHikingRoute, isWalkable, wayOf } from './wayTags';

/** A way, or a part of one, that can be walked from end to end. */
export interface Walk {
  way: Way;
  nodes: { at: TrailNode; isJunction: boolean }[];
}

/** The first place of an id in a sorted list, or -1. */
function indexIn(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedIds[low] === id ? low : -1;
}

/**
 * The walkable ways of OpenStreetMap extracts, each once where extracts overlap.
 * A way is broken at a closed gate, and at a node that no extract holds.
 */
export async function readWalks(files: string[]): Promise<Walk[]> {
  const ways = new Map<number, { tags: Tags; refs: number[] }>();
  const routesOn = new Map<number, Map<number, Tags>>();
  const closedGates = new Set<number>();
  const filesWithWays = new Set<string>();
  for (const file of files) {
    await scan(file, true, element => {
      const { id, tags } = element;
      if (!tags) {
        return;
      }
      if (element.type === 'node' && blocksWalkers(tags)) {
        closedGates.add(id);
      } else if (element.type === 'way' && isWalkable(tags)) {
        filesWithWays.add(file);
        // An extract may cut a way off at its border.
        if (element.refs.length > (ways.get(id)?.refs.length ?? 0)) {
          ways.set(id, { tags, refs: element.refs });
        }
      } else if (element.type === 'relation' && isHikingRoute(tags)) {
        for (const { type, ref } of element.members) {
          if (type === 'way') {
            routesOn.set(ref, (routesOn.get(ref) ?? new Map()).set(id, tags));
          }
        }
      }
    });
  }

  // A country has more nodes than a Map may hold. A junction is here more than once.
  const ids = Float64Array.from(
    [...ways.values()].flatMap(({ refs }) => refs),
  ).sort();
  const positions = new Float64Array(ids.length).fill(NaN);
  for (const file of filesWithWays) {
    await scan(file, false, element => {
      if (element.type === 'node' && !closedGates.has(element.id)) {
        const index = indexIn(ids, element.id);
        if (index >= 0) {
          positions[index] = nodeAt(element);
        }
      }
    });
  }

  return [...ways].flatMap(([id, { tags, refs }]) => {
    const way = wayOf(tags, [...(routesOn.get(id)?.values() ?? [])]);
    const parts: Walk['nodes'][] = [[]];
    for (const ref of refs) {
      const index = indexIn(ids, ref);
      if (Number.isNaN(positions[index])) {
        parts.push([]);
      } else {
        const isJunction = ids[index + 1] === ref;
        parts[parts.length - 1].push({ at: positions[index], isJunction });
      }
    }
    return parts.filter(part => part.length > 1).map(nodes => ({ way, nodes }));
  });
}
