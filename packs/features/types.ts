import type { Place } from '../../src/lib/place';

export type LonLat = [lon: number, lat: number];
export type Tags = Record<string, string>;

/** `importance` holds only the part that comes from fame or size. */
export type SourcePlace = Place & {
  /** The position is good enough for search, but not for a label. */
  rough: boolean;
};

export interface CoverPolygon {
  kind: 'ice' | 'water';
  /** Closed rings, filled even-odd. */
  rings: LonLat[][];
}

export type Shape =
  { type: 'point'; at: LonLat } | { type: 'area'; rings: LonLat[][] };

/** A feature with OpenStreetMap tags, whichever format it came in. */
export interface TaggedFeature {
  /** Like `node/26863664`; empty if the source has no OpenStreetMap ids. */
  ref: string;
  tags: Tags;
  shape: Shape;
}

/** Takes what a file holds, as it is read. */
export interface FeatureSink {
  place(place: SourcePlace): void;
  cover(cover: CoverPolygon): void;
}
