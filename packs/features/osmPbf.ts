import { withNodes, type NodeLimits } from './nodeUsers';
import { scan } from './pbfScan';
import { joinRings } from './rings';
import type { TaggedFeature, Tags } from './types';

interface Relation {
  ref: string;
  tags: Tags;
  wayIds: number[];
}

interface Outline {
  ref: string;
  tags: Tags;
  /** Node ids. */
  rings: number[][];
}

const RING_ROLES = ['outer', 'inner', ''];

/** Their members' node ids are in memory together. */
const RELATIONS_PER_PASS = 200_000;

function isComplete<Item>(items: (Item | null | undefined)[]): items is Item[] {
  return items.every(Boolean);
}

async function readMembers(
  file: string,
  relations: Relation[],
): Promise<Map<number, number[] | null>> {
  const ways = new Map<number, number[] | null>(
    relations.flatMap(({ wayIds }) => wayIds.map(id => [id, null])),
  );
  await scan(file, false, element => {
    if (element.type === 'way' && ways.has(element.id)) {
      ways.set(element.id, element.refs);
    }
  });
  return ways;
}

/**
 * Streams the nodes, closed ways and multipolygons that have wanted tags.
 * Outlines that the extract holds only in part are left out.
 */
export function readOsmPbf(
  file: string,
  isWanted: (tags: Tags) => boolean,
  visit: (feature: TaggedFeature) => void,
  limits?: NodeLimits,
): Promise<void> {
  async function collect(
    add: (outline: Outline, nodeIds: number[]) => void,
  ): Promise<void> {
    function addWays(
      ref: string,
      tags: Tags,
      ways: (number[] | null | undefined)[],
    ): void {
      const rings = isComplete(ways) ? joinRings(ways) : null;
      if (rings?.length) add({ ref, tags, rings }, rings.flat());
    }
    const relations: Relation[] = [];
    await scan(file, true, element => {
      const { tags } = element;
      if (!tags || !isWanted(tags)) return;
      const ref = `${element.type}/${element.id}`;
      if (element.type === 'node') {
        const { lon, lat } = element;
        visit({ ref, tags, shape: { type: 'point', at: [lon, lat] } });
      } else if (element.type === 'way') {
        addWays(ref, tags, [element.refs]);
      } else if (tags.type === 'multipolygon') {
        const wayIds = element.members
          .filter(
            ({ type, role }) => type === 'way' && RING_ROLES.includes(role),
          )
          .map(member => member.ref);
        relations.push({ ref, tags, wayIds });
      }
    });
    while (relations.length > 0) {
      const pass = relations.splice(0, RELATIONS_PER_PASS);
      const members = await readMembers(file, pass);
      for (const { ref, tags, wayIds } of pass) {
        addWays(
          ref,
          tags,
          wayIds.map(id => members.get(id)),
        );
      }
    }
  }

  return withNodes(
    file,
    collect,
    ({ ref, tags, rings: idRings }, locate) => {
      const rings = idRings.map(ring => ring.map(locate));
      if (rings.every(isComplete)) {
        visit({ ref, tags, shape: { type: 'area', rings } });
      }
    },
    limits,
  );
}
