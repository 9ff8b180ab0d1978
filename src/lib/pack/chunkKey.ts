import type { TileId } from '../geodesy/mercator';

export const CHUNK_KINDS = [
  'elevation',
  'features',
  'names',
  'imagery',
] as const;

export type ChunkKind = (typeof CHUNK_KINDS)[number];

/** `kind/z/x/y`: one tile's data, whichever area brought it. */
export type ChunkKey = string;

/** Each chunk on the device, with a text that changes when its content does. */
export type Catalogue = Record<ChunkKey, string>;

/** The zoom of `names` chunks. */
export const NAMES_ZOOM = 8;

/** The zoom of the world relief that ships with the app. Packs hold finer ones. */
export const RELIEF_ZOOM = 4;

export function chunkKey(kind: ChunkKind, { z, x, y }: TileId): ChunkKey {
  return `${kind}/${z}/${x}/${y}`;
}

export function parseChunkKey(key: ChunkKey): {
  kind: ChunkKind;
  tile: TileId;
} {
  const [kind, z, x, y] = key.split('/');
  return {
    kind: kind as ChunkKind,
    tile: { z: Number(z), x: Number(x), y: Number(y) },
  };
}
