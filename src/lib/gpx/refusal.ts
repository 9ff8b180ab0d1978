export const GPX_LIMITS = {
  points: 1_000_000,
  waypoints: 5_000,
  /** Tracks and routes. */
  tracks: 500,
  segments: 10_000,
  depth: 32,
  textCharacters: 250_000,
  tagCharacters: 10_000,
} as const;

export type GpxProblem =
  | { kind: 'noTrack' | 'notGpx' | 'cutOff' | 'entities' }
  | { kind: 'malformed'; line: number }
  | { kind: 'badPosition'; position: string }
  | { kind: 'overLimit'; limit: keyof typeof GPX_LIMITS };

/** Why a file gives no record. */
export class GpxRefusal extends Error {
  constructor(readonly problem: GpxProblem) {
    super(`The GPX file is refused: ${JSON.stringify(problem)}`);
  }
}

export function keepWithin(
  limit: keyof typeof GPX_LIMITS,
  count: number,
): void {
  if (count > GPX_LIMITS[limit]) {
    throw new GpxRefusal({ kind: 'overLimit', limit });
  }
}
