import TinyQueue from 'tinyqueue';
import { distanceM, type LatLon } from '../geodesy/earth';
import { worldWidthM } from '../geodesy/mercator';
import type { Grade } from './grade';
import {
  columnOf,
  edgeAlong,
  GRID_STEPS,
  lastNode,
  LONGEST_EDGE_M,
  nodeAt,
  positionOf,
  rowOf,
  tileOf,
  TRAILS_ZOOM,
  type Edge,
  type TrailNode,
  type Way,
} from './network';
import { LONGEST_SPAN_M, TRAIL_REACH_M, type NoRouteCause } from './route';
import type { TrailStore } from './trailStore';
import { indexByEnds, type TrailTile } from './trailTile';

/** What a metre counts as, so that a route shuns traffic and alpine short cuts. None is under 1. */
const KIND_WEIGHTS: Record<Way['kind'], number> = {
  trail: 1,
  street: 1.2,
  road: 2,
};
const GRADE_WEIGHTS: Partial<Record<Grade, number>> = {
  T4: 1.5,
  T5: 2.5,
  T6: 4,
};

/** The search gives up here, which bounds its time and memory. */
const HIGHEST_COST = 4 * LONGEST_SPAN_M;

const BACKWARD_EVERY = 10;

export function costOf({ way, lengthM }: Edge): number {
  return lengthM * KIND_WEIGHTS[way.kind] * (GRADE_WEIGHTS[way.grade] ?? 1);
}

/** A node anywhere along an edge. */
interface Foothold {
  edge: Edge;
  index: number;
}

interface Step {
  node: TrailNode;
  cost: number;
  /** With the straight line to the goal added. */
  estimate: number;
  via: { edge: Edge; from: Step } | null;
}

function nearestIn(tiles: TrailTile[], point: LatLon): Foothold | null {
  const spot = nodeAt(point);
  const [column, row] = [columnOf(spot), rowOf(spot)];
  const stepM = worldWidthM(point.lat) / GRID_STEPS;
  const awayM = (node: TrailNode): number => {
    const across = Math.abs(columnOf(node) - column);
    const wrapped = Math.min(across, GRID_STEPS - across);
    return stepM * Math.sqrt(wrapped ** 2 + (rowOf(node) - row) ** 2);
  };
  let nearest: Foothold | null = null;
  let nearestM = TRAIL_REACH_M;
  for (const edge of tiles.flatMap(tile => tile.ownEdges)) {
    if (awayM(edge.nodes[0]) < nearestM + LONGEST_EDGE_M) {
      edge.nodes.forEach((node, index) => {
        if (awayM(node) < nearestM) {
          nearestM = awayM(node);
          nearest = { edge, index };
        }
      });
    }
  }
  return nearest;
}

/** Edges that link two footholds to the ends of their own edges, and to each other on a shared one. */
function linksTo(start: Foothold, goal: Foothold): Edge[] {
  const part = ({ way, nodes }: Edge, from: number, to: number): Edge =>
    edgeAlong(way, nodes.slice(Math.min(from, to), Math.max(from, to) + 1));
  const links = [start, goal].flatMap(({ edge, index }) => [
    part(edge, 0, index),
    part(edge, index, edge.nodes.length - 1),
  ]);
  return start.edge === goal.edge
    ? [...links, part(start.edge, start.index, goal.index)]
    : links;
}

/** A* toward one node, a step at a time. */
class Search {
  private readonly queue = new TinyQueue<Step>(
    [],
    (a, b) => a.estimate - b.estimate,
  );
  private readonly costs = new Map<TrailNode, number>();
  private readonly target: LatLon;

  constructor(
    start: TrailNode,
    readonly goal: TrailNode,
  ) {
    this.target = positionOf(goal);
    this.offer(start, 0, null);
  }

  /** The most promising step; undefined when none is left. */
  next(): Step | undefined {
    let step = this.queue.pop();
    while (step && step.cost > this.costs.get(step.node)!) {
      step = this.queue.pop();
    }
    return step;
  }

  expand(from: Step, edges: Edge[] = []): void {
    for (const edge of edges) {
      const end = edge.nodes[0] === from.node ? lastNode(edge) : edge.nodes[0];
      this.offer(end, from.cost + costOf(edge), { edge, from });
    }
  }

  private offer(node: TrailNode, cost: number, via: Step['via']): void {
    if (cost < (this.costs.get(node) ?? Infinity)) {
      this.costs.set(node, cost);
      const estimate = cost + distanceM(positionOf(node), this.target);
      this.queue.push({ node, cost, estimate, via });
    }
  }
}

function reversed(edge: Edge): Edge {
  return { ...edge, nodes: [...edge.nodes].reverse() };
}

/** From a step back to where its search began. */
function wayBack(last: Step): Edge[] {
  const edges = [];
  for (let step = last; step.via; step = step.via.from) {
    const { edge } = step.via;
    edges.push(edge.nodes[0] === step.node ? edge : reversed(edge));
  }
  return edges;
}

/**
 * The cheapest edges from the node nearest one point to the node nearest another, each
 * turned the way it is walked. A slower search runs back from the goal, so a goal on an
 * island of trails is found out without crossing the mainland.
 */
export async function findWay(
  store: TrailStore,
  from: LatLon,
  to: LatLon,
): Promise<Edge[] | NoRouteCause> {
  if (distanceM(from, to) > LONGEST_SPAN_M) {
    return 'tooFar';
  }
  const [start, goal] = await Promise.all(
    [from, to].map(async end =>
      nearestIn(await store.loadNear(end, TRAIL_REACH_M), end),
    ),
  );
  if (!goal || !start) {
    return goal ? 'noTrailAtStart' : 'noTrailAtTarget';
  }
  const [first, last] = [start, goal].map(
    ({ edge, index }) => edge.nodes[index],
  );
  if (first === last) {
    return [edgeAlong(start.edge.way, [first])];
  }
  const links = indexByEnds(linksTo(start, goal));
  const forward = new Search(first, last);
  const backward = new Search(last, first);
  const tiles = new Map<number, TrailTile | null>();
  for (let turn = 1; ; turn++) {
    const search = turn % BACKWARD_EVERY === 0 ? backward : forward;
    const step = search.next();
    if (!step || step.estimate > HIGHEST_COST) {
      return 'notConnected';
    }
    if (step.node === search.goal) {
      const edges = wayBack(step);
      return step.node === first ? edges : edges.map(reversed).reverse();
    }
    const id = tileOf(step.node);
    const tileKey = (id.y << TRAILS_ZOOM) + id.x;
    if (!tiles.has(tileKey)) {
      tiles.set(tileKey, await store.load(id));
    }
    search.expand(step, tiles.get(tileKey)?.edgesAt(step.node));
    search.expand(step, links.get(step.node));
  }
}
