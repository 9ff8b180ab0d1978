import type { RowBatch } from '../../lib/names/areaRows';
import type { ChunkKey } from '../../lib/pack/chunkKey';

/** Answered by any number of `nameRows`, then `namesIndexed`. */
export type ToNames = { type: 'indexNames'; key: ChunkKey; base64: string };

export type FromNames =
  | { type: 'nameRows'; batch: RowBatch }
  /** `problem` says why the chunk could not be read. */
  | { type: 'namesIndexed'; problem: string | null };
