import {
  bearingDeg,
  destination,
  distanceM,
} from '../../src/lib/geodesy/earth';
import {
  edgeAlong,
  LONGEST_EDGE_M,
  nodeAt,
  positionOf,
  type Edge,
  type TrailNode,
  type Way,
} from '../../src/lib/trails/network';

/** A way, or a part of one, that can be walked from end to end. */
export interface Walk {
  way: Way;
  nodes: { at: TrailNode; isJunction: boolean }[];
}

/** Longer legs get more nodes, so that a route can begin close to any spot on them. */
const LONGEST_LEG_M = 100;

function withShortLegs(nodes: Walk['nodes']): Walk['nodes'] {
  return nodes.flatMap((node, index) => {
    const from = positionOf(nodes[Math.max(0, index - 1)].at);
    const to = positionOf(node.at);
    const legM = distanceM(from, to);
    const legs = Math.ceil(legM / LONGEST_LEG_M);
    const between = Array.from({ length: legs - 1 }, (_, leg) => ({
      at: nodeAt(
        destination(from, bearingDeg(from, to), (legM * (leg + 1)) / legs),
      ),
      isJunction: false,
    }));
    return [...between, node];
  });
}

/** Cuts a way at its junctions, and wherever an edge would grow too long. */
export function edgesOf({ way, nodes }: Walk): Edge[] {
  const edges: Edge[] = [];
  const [first, ...rest] = withShortLegs(nodes);
  let run: TrailNode[] = [first.at];
  let runM = 0;
  rest.forEach(({ at, isJunction }, index) => {
    const before = run[run.length - 1];
    if (at !== before) {
      runM += distanceM(positionOf(before), positionOf(at));
      run.push(at);
    }
    const isFull = runM > LONGEST_EDGE_M - 1.1 * LONGEST_LEG_M;
    if (run.length > 1 && (isJunction || isFull || index === rest.length - 1)) {
      edges.push(edgeAlong(way, run));
      run = [at];
      runM = 0;
    }
  });
  return edges;
}
