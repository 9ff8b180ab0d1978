import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { withScratchDir } from '../files';
import { scan } from './pbfScan';
import type { LonLat } from './types';

export interface NodeLimits {
  /** Of the items that are in memory together. */
  nodesPerBatch: number;
  /** Whose positions one pass over the file looks for, at 24 bytes a node. */
  batchesPerPass: number;
}

const LIMITS: NodeLimits = { nodesPerBatch: 1e6, batchesPerPass: 30 };

/** Null for a node that the file lacks. */
export type Locate = (nodeId: number) => LonLat | null;

/** The first place of an id in a sorted list, or -1. */
function indexIn(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) low = middle + 1;
    else high = middle;
  }
  return sortedIds[low] === id ? low : -1;
}

/** Typed arrays, since a country has more nodes than a Map may hold. */
async function findNodes(file: string, lists: Float64Array[]): Promise<Locate> {
  const ids = new Float64Array(lists.reduce((n, list) => n + list.length, 0));
  let end = 0;
  for (const list of lists) {
    ids.set(list, end);
    end += list.length;
  }
  ids.sort();
  const degrees = new Float64Array(2 * ids.length).fill(NaN);
  await scan(file, false, element => {
    if (element.type !== 'node') return;
    const index = indexIn(ids, element.id);
    if (index < 0) return;
    degrees[2 * index] = element.lon;
    degrees[2 * index + 1] = element.lat;
  });
  return id => {
    const at = 2 * indexIn(ids, id);
    return Number.isNaN(degrees[at]) ? null : [degrees[at], degrees[at + 1]];
  };
}

/**
 * Gives ways and outlines their nodes' positions, in bounded memory. What `collect` adds waits on
 * disk, and is then visited in the same order, a share of it for each further pass over the file.
 */
export function withNodes<Item>(
  file: string,
  collect: (add: (item: Item, nodeIds: number[]) => void) => Promise<void>,
  visit: (item: Item, locate: Locate) => void,
  { nodesPerBatch, batchesPerPass }: NodeLimits = LIMITS,
): Promise<void> {
  return withScratchDir(async dir => {
    const load = <T>(name: string): T =>
      deserialize(readFileSync(path.join(dir, name)));
    const items: Item[] = [];
    const ids: number[] = [];
    const batches: number[] = [];
    function flush(): void {
      const stem = path.join(dir, String(batches.length));
      batches.push(batches.length);
      writeFileSync(`${stem}.items`, serialize(items.splice(0)));
      writeFileSync(`${stem}.ids`, serialize(Float64Array.from(ids.splice(0))));
    }
    await collect((item, nodeIds) => {
      items.push(item);
      nodeIds.forEach(id => ids.push(id));
      if (ids.length >= nodesPerBatch) flush();
    });
    if (items.length > 0) flush();
    while (batches.length > 0) {
      const pass = batches.splice(0, batchesPerPass);
      const lists = pass.map(batch => load<Float64Array>(`${batch}.ids`));
      const locate = await findNodes(file, lists);
      for (const batch of pass) {
        load<Item[]>(`${batch}.items`).forEach(item => visit(item, locate));
      }
    }
  });
}
