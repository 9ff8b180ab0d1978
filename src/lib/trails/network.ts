import { distanceM, type LatLon } from '../geodesy/earth';
import {
  fromMercator,
  mercatorX,
  mercatorY,
  type TileId,
} from '../geodesy/mercator';
import type { Grade } from './grade';

/** The zoom of `features` chunks. */
export const TRAILS_ZOOM = 11;

/** Trails are drawn up to this far from the eye. */
export const TRAIL_RANGE_M = 12_000;

/** The builder cuts longer ways, so an edge never reaches far out of its chunk. */
export const LONGEST_EDGE_M = 500;

/** Nodes lie on a Mercator grid of this many steps a side: 0.6 m each, at most. */
export const GRID_STEPS = 2 ** 26;
const STEPS_PER_TILE = GRID_STEPS / 2 ** TRAILS_ZOOM;

/** A node is known by its place on the grid, so chunks join wherever they were built. */
export type TrailNode = number;

export interface Way {
  name: string | null;
  /** Its number, like "GR 11". */
  ref: string | null;
  grade: Grade;
  /** Streets and roads only link trails. */
  kind: 'trail' | 'street' | 'road';
  isDrawn: boolean;
  /** A bridge or tunnel, whose height is not the terrain's. */
  isOffGround: boolean;
}

/** A stretch of a way that others meet only at its ends. It can be walked in both directions. */
export interface Edge {
  way: Way;
  nodes: TrailNode[];
  lengthM: number;
}

export function nodeOf(column: number, row: number): TrailNode {
  return row * GRID_STEPS + column;
}

export function rowOf(node: TrailNode): number {
  return Math.floor(node / GRID_STEPS);
}

export function columnOf(node: TrailNode): number {
  return node - rowOf(node) * GRID_STEPS;
}

export function nodeAt({ lat, lon }: LatLon): TrailNode {
  return nodeOf(
    Math.floor(mercatorX(lon) * GRID_STEPS),
    Math.floor(mercatorY(lat) * GRID_STEPS),
  );
}

export function positionOf(node: TrailNode): LatLon {
  return fromMercator(
    (columnOf(node) + 0.5) / GRID_STEPS,
    (rowOf(node) + 0.5) / GRID_STEPS,
  );
}

export function tileOf(node: TrailNode): TileId {
  return {
    z: TRAILS_ZOOM,
    x: Math.floor(columnOf(node) / STEPS_PER_TILE),
    y: Math.floor(rowOf(node) / STEPS_PER_TILE),
  };
}

export function lastNode({ nodes }: Edge): TrailNode {
  return nodes[nodes.length - 1];
}

/** Its length is rounded up to a decimetre: no route may be shorter than the straight line. */
export function edgeAlong(way: Way, nodes: TrailNode[]): Edge {
  const points = nodes.map(positionOf);
  const lengthM = points
    .slice(1)
    .reduce((sum, point, before) => sum + distanceM(points[before], point), 0);
  return { way, nodes, lengthM: Math.ceil(lengthM * 10) / 10 };
}

/** Maps write the same number as "GR11" and as "GR 11". */
function unspaced(text: string): string {
  return text.replace(/\s/g, '');
}

/** "GR 11 · Camí de la Muntanya", with no number twice; empty for a way with neither. */
export function trailTitle({ name, ref }: Pick<Way, 'name' | 'ref'>): string {
  const numbers = new Map(ref?.split(', ').map(one => [unspaced(one), one]));
  const beforeName = [...numbers]
    .filter(forms => !forms.some(form => `${name} `.startsWith(`${form} `)))
    .map(([, one]) => one);
  return [beforeName.join(', '), name].filter(Boolean).join(' · ');
}
