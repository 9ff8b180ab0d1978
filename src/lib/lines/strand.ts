import { distanceM, type LatLon } from '../geodesy/earth';

/** How a line looks. */
export interface Pen {
  /** Red, green and blue, from 0 to 1. */
  rgb: number[];
  /** With its outline. */
  widthPt: number;
  /** It is gone at this range, and fades from a quarter of it. */
  rangeM: number;
  /** Higher layers cover lower ones. */
  layer: number;
}

/** A piece of a line, short enough for most pictures to skip it. */
export interface Strand {
  pen: Pen;
  points: LatLon[];
  centre: LatLon;
  radiusM: number;
}

const LEGS_PER_STRAND = 48;

export function rgbOf(hex: string): number[] {
  return [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255);
}

export function strandsOf(line: LatLon[], pen: Pen): Strand[] {
  const strands = [];
  for (let first = 0; first < line.length - 1; first += LEGS_PER_STRAND) {
    const points = line.slice(first, first + LEGS_PER_STRAND + 1);
    const centre = points[points.length >> 1];
    const radiusM = Math.max(...points.map(point => distanceM(centre, point)));
    strands.push({ pen, points, centre, radiusM });
  }
  return strands;
}
