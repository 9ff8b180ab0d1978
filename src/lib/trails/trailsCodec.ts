import { strFromU8, strToU8 } from 'fflate';
import { seal, unseal, type ChunkFormat } from '../pack/envelope';
import { columnOf, nodeOf, rowOf, type Edge, type Way } from './network';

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

export function decodeTrails(bytes: Uint8Array): Edge[] {
  const { ways, edges }: Content = JSON.parse(strFromU8(unseal(FORMAT, bytes)));
  let node = 0;
  return edges.map(numbers => {
    const nodes = [];
    for (let at = 2; at < numbers.length; at += 2) {
      node += nodeOf(numbers[at], numbers[at + 1]);
      nodes.push(node);
    }
    return { way: ways[numbers[0]], nodes, lengthM: numbers[1] / 10 };
  });
}
