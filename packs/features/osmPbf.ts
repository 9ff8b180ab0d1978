import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { joinRings } from './rings';
import type { LonLat, TaggedFeature, Tags } from './types';

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

interface Outline {
  ref: string;
  tags: Tags;
  wayIds: number[];
}

const RING_ROLES = ['outer', 'inner', ''];

/** The library throws on damaged input, which inside a stream would end the process. */
class PbfParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

export async function scan(
  file: string,
  withTags: boolean,
  visit: (element: OsmElement) => void,
): Promise<void> {
  const parser = new PbfParser({ withTags });
  parser.on('data', (block: OsmElement[]) => block.forEach(visit));
  await pipeline(createReadStream(file), parser).catch((cause: unknown) => {
    throw new Error('it is cut short, damaged or not an OSM PBF file', {
      cause,
    });
  });
}

/** Fills in the node ids of the ways that are still without them. */
async function readWays(
  file: string,
  ways: Map<number, number[] | null>,
): Promise<void> {
  if ([...ways.values()].includes(null)) {
    await scan(file, false, element => {
      if (element.type === 'way' && ways.has(element.id)) {
        ways.set(element.id, element.refs);
      }
    });
  }
}

async function readNodes(
  file: string,
  ids: Set<number>,
): Promise<Map<number, LonLat>> {
  const positions = new Map<number, LonLat>();
  if (ids.size > 0) {
    await scan(file, false, element => {
      if (element.type === 'node' && ids.has(element.id)) {
        positions.set(element.id, [element.lon, element.lat]);
      }
    });
  }
  return positions;
}

function isComplete<Item>(items: (Item | null | undefined)[]): items is Item[] {
  return items.every(Boolean);
}

/**
 * The nodes, closed ways and multipolygons that have wanted tags. The file is
 * streamed up to three times, so that only their own nodes are ever in memory.
 * Outlines that the extract holds only in part are left out.
 */
export async function readOsmPbf(
  file: string,
  isWanted: (tags: Tags) => boolean,
): Promise<TaggedFeature[]> {
  const features: TaggedFeature[] = [];
  const outlines: Outline[] = [];
  const ways = new Map<number, number[] | null>();
  await scan(file, true, element => {
    const { tags } = element;
    if (!tags || !isWanted(tags)) {
      return;
    }
    const ref = `${element.type}/${element.id}`;
    if (element.type === 'node') {
      features.push({
        ref,
        tags,
        shape: { type: 'point', at: [element.lon, element.lat] },
      });
    } else if (element.type === 'way') {
      ways.set(element.id, element.refs);
      outlines.push({ ref, tags, wayIds: [element.id] });
    } else if (tags.type === 'multipolygon') {
      const wayIds = element.members
        .filter(({ type, role }) => type === 'way' && RING_ROLES.includes(role))
        .map(member => member.ref);
      wayIds.forEach(id => ways.set(id, ways.get(id) ?? null));
      outlines.push({ ref, tags, wayIds });
    }
  });
  await readWays(file, ways);
  const positions = await readNodes(
    file,
    new Set([...ways.values()].flatMap(ids => ids ?? [])),
  );

  for (const { ref, tags, wayIds } of outlines) {
    const members = wayIds.map(id => ways.get(id));
    const joined = isComplete(members) ? joinRings(members) : null;
    const rings = (joined ?? []).map(ring => ring.map(id => positions.get(id)));
    if (rings.length > 0 && rings.every(isComplete)) {
      features.push({ ref, tags, shape: { type: 'area', rings } });
    }
  }
  return features;
}
