import { strToU8 } from 'fflate';
import {
  damaged,
  isTextOrNull,
  seal,
  unsealJson,
  type ChunkFormat,
} from '../pack/envelope';
import { GRADES } from './grade';
import {
  columnOf,
  GRID_STEPS,
  nodeOf,
  rowOf,
  type Edge,
  type Way,
} from './network';

const FORMAT: ChunkFormat = {
  name: 'trails chunk',
  tag: 0x54,
  version: 1,
  maxContentBytes: 32 * 1024 * 1024,
};

interface Content {
  ways: Way[];
  /** The way's index, the length in decimetres, then each node's columns and rows from the node before. */
  edges: number[][];
}

export function encodeTrails(edges: Edge[]): Uint8Array {
  const content: Content = { ways: [], edges: [] };
  const wayIndexes = new Map<string, number>();
  let before = 0;
  for (const { way, nodes, lengthM } of edges) {
    const wayKey = JSON.stringify(way);
    const index = wayIndexes.get(wayKey) ?? content.ways.push(way) - 1;
    wayIndexes.set(wayKey, index);
    const numbers = [index, Math.round(lengthM * 10)];
    for (const node of nodes) {
      numbers.push(
        columnOf(node) - columnOf(before),
        rowOf(node) - rowOf(before),
      );
      before = node;
    }
    content.edges.push(numbers);
  }
  return seal(FORMAT, strToU8(JSON.stringify(content)));
}

const WAY_KINDS: Way['kind'][] = ['trail', 'street', 'road'];

function isSoundWay(way: Way | null): boolean {
  return (
    way !== null &&
    isTextOrNull(way.name) &&
    isTextOrNull(way.ref) &&
    GRADES.includes(way.grade) &&
    WAY_KINDS.includes(way.kind) &&
    typeof way.isDrawn === 'boolean' &&
    typeof way.isOffGround === 'boolean'
  );
}

/** A negative length would send the route search round in circles. */
function isSound(content: Content | null): content is Content {
  return (
    Array.isArray(content?.ways) &&
    content.ways.every(isSoundWay) &&
    Array.isArray(content.edges) &&
    content.edges.every(
      numbers =>
        Array.isArray(numbers) &&
        numbers.length >= 6 &&
        numbers.length % 2 === 0 &&
        numbers.every(Number.isSafeInteger) &&
        numbers[0] in content.ways &&
        numbers[1] >= 0,
    )
  );
}

export function decodeTrails(bytes: Uint8Array): Edge[] {
  const content = unsealJson(FORMAT, bytes) as Content | null;
  if (!isSound(content)) {
    throw damaged(FORMAT, 'it holds something other than trails');
  }
  let node = 0;
  return content.edges.map(numbers => {
    const nodes = [];
    for (let at = 2; at < numbers.length; at += 2) {
      node += nodeOf(numbers[at], numbers[at + 1]);
      if (node < 0 || node >= GRID_STEPS * GRID_STEPS) {
        throw damaged(FORMAT, 'a trail leaves the map');
      }
      nodes.push(node);
    }
    return { way: content.ways[numbers[0]], nodes, lengthM: numbers[1] / 10 };
  });
}
