import type { LatLon } from '../geodesy/earth';
import type { TileId } from '../geodesy/mercator';
import {
  lastNode,
  positionOf,
  tileOf,
  type Edge,
  type TrailNode,
  type Way,
} from './network';

/** A trail as it is drawn: edges of one way, joined end to end. */
export interface Course {
  way: Way;
  points: LatLon[];
}

export function indexByEnds(edges: Edge[]): Map<TrailNode, Edge[]> {
  const index = new Map<TrailNode, Edge[]>();
  const add = (node: TrailNode, edge: Edge): unknown =>
    index.get(node)?.push(edge) ?? index.set(node, [edge]);
  for (const edge of edges) {
    add(edge.nodes[0], edge);
    add(lastNode(edge), edge);
  }
  return index;
}

function coursesOf(edges: Edge[]): Course[] {
  const courses: Course[] = [];
  const endingAt = new Map<TrailNode, Course>();
  for (const edge of edges) {
    const [first, ...rest] = edge.nodes;
    let course = endingAt.get(first);
    if (course?.way === edge.way) {
      endingAt.delete(first);
    } else {
      course = { way: edge.way, points: [positionOf(first)] };
      courses.push(course);
    }
    course.points.push(...rest.map(positionOf));
    endingAt.set(lastNode(edge), course);
  }
  return courses;
}

/** One chunk's trails. What drawing or routing needs of them is worked out on first use. */
export class TrailTile {
  /** Those that begin here. The others are also in a neighbour, which owns them. */
  readonly ownEdges: Edge[];
  private byEnd: Map<TrailNode, Edge[]> | null = null;
  private drawn: Course[] | null = null;

  constructor(
    id: TileId,
    private readonly edges: Edge[],
  ) {
    this.ownEdges = edges.filter(({ nodes }) => {
      const { x, y } = tileOf(nodes[0]);
      return x === id.x && y === id.y;
    });
  }

  get courses(): Course[] {
    return (this.drawn ??= coursesOf(
      this.ownEdges.filter(({ way }) => way.isDrawn),
    ));
  }

  /** For a node in this tile. */
  edgesAt(node: TrailNode): Edge[] {
    return (this.byEnd ??= indexByEnds(this.edges)).get(node) ?? [];
  }
}
