import type { TileId } from '../../lib/geodesy/mercator';

export type ImageryToPage =
  /** Null is the plain terrain. The same source again has the page ask for the tiles it lacks. */
  | { type: 'imagery'; sourceId: string | null }
  /** A picture file, or null if none can be had. */
  | { type: 'tile'; sourceId: string; tile: TileId; base64: string | null };

export type ImageryFromPage =
  /** Most urgent first. Replaces the last list; each is answered by a `tile`. */
  | { type: 'needTiles'; sourceId: string; tiles: TileId[] }
  | { type: 'tileDecoded'; sourceId: string; tile: TileId; isPicture: boolean };
