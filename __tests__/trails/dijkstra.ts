import TinyQueue from 'tinyqueue';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';
import { costOf } from '../../src/lib/trails/findWay';
import { positionOf, type Edge } from '../../src/lib/trails/network';

/** The plainest search: one graph of every node, no chunks, no estimate. */
export function plainRouter(edges: Edge[]) {
  const graph = new Map<number, [number, number][]>();
  const link = (from: number, to: number, cost: number) =>
    graph.set(from, [...(graph.get(from) ?? []), [to, cost]]);
  for (const { way, nodes } of edges) {
    nodes.slice(1).forEach((node, before) => {
      const lengthM = distanceM(positionOf(nodes[before]), positionOf(node));
      const cost = costOf({ way, nodes, lengthM });
      link(nodes[before], node, cost);
      link(node, nodes[before], cost);
    });
  }
  const points = [...graph.keys()].map(positionOf);

  function cheapest(start: number, goal: number) {
    const done = new Set<number>();
    const queue = new TinyQueue([[0, start]], (a, b) => a[0] - b[0]);
    while (queue.length > 0) {
      const [cost, node] = queue.pop()!;
      if (node === goal) return cost;
      if (done.has(node)) continue;
      done.add(node);
      graph
        .get(node)!
        .forEach(([next, step]) => queue.push([cost + step, next]));
    }
    return null;
  }

  const nearestM = (to: LatLon) =>
    points.reduce(
      (least, point) => Math.min(least, distanceM(point, to)),
      Infinity,
    );

  return { nodes: [...graph.keys()], cheapest, nearestM };
}

/** Lengths are stored rounded up, so a found way may cost a little more for each edge. */
export function expectAsCheap(found: Edge[] | string, cheapest: number | null) {
  if (cheapest === null || typeof found === 'string') {
    return expect([found, cheapest]).toEqual(['notConnected', null]);
  }
  const cost = found.reduce((sum, edge) => sum + costOf(edge), 0);
  expect(cost).toBeGreaterThanOrEqual(cheapest - 1e-6);
  expect(cost).toBeLessThanOrEqual(cheapest * 1.003 + 0.5);
  found
    .slice(1)
    .forEach((edge, before) =>
      expect(edge.nodes[0]).toBe(found[before].nodes.at(-1)),
    );
}
