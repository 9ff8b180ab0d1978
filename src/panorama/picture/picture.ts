import type { AngleRect } from '../../lib/picture/angleRect';
import type { Stage } from './stage';

/** Part of a texture, to be laid on the sphere round the eye. */
export interface Piece {
  texture: WebGLTexture;
  /** What the whole texture spans. */
  spans: AngleRect;
  shown: AngleRect;
  /** Its mesh has corners at multiples of this angle, so that neighbours meet exactly. */
  meshDeg: number;
}

/** Flat facets of this size stay within half a pixel of the sphere. */
export const MESH_DEG = 2.5;

/** Shaded terrain as seen from one stage, whole or in part. */
export interface Picture {
  readonly stage: Stage;
  /** Adds what it has of a region to `pieces`, and returns the parts that it lacks. */
  cover(region: AngleRect, pieces: Piece[]): AngleRect[];
  release(): void;
}

/** Fills a view from the first picture that has each part. Returns the pieces, and what none has. */
export function assemble(
  view: AngleRect,
  pictures: Picture[],
): { pieces: Piece[]; gaps: AngleRect[] } {
  const pieces: Piece[] = [];
  const gaps = pictures.reduce(
    (regions, picture) =>
      regions.flatMap(region => picture.cover(region, pieces)),
    [view],
  );
  return { pieces, gaps };
}
