import * as v from 'valibot';
import type { AreaId } from './area';
import { CHUNK_KINDS } from './chunkKey';

export const MANIFEST_VERSION = 1;

const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const MAX_CHUNKS = 20_000;

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const chunkEntrySchema = v.object({
  key: v.pipe(
    v.string(),
    v.regex(new RegExp(`^(${CHUNK_KINDS.join('|')})(/\\d{1,7}){3}$`)),
  ),
  /** The host file that holds the chunk, relative to the pack host's root. */
  file: v.pipe(v.string(), v.regex(/^[\w-]+(\/[\w-]+)*\.\w+$/)),
  offset: count,
  length: v.pipe(count, v.minValue(1), v.maxValue(MAX_CHUNK_BYTES)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export const manifestSchema = v.object({
  version: v.literal(MANIFEST_VERSION),
  areaId: v.string(),
  /** The area's best-known place, for lists; null where it has none. */
  name: v.nullable(v.string()),
  credits: v.array(v.string()),
  chunks: v.pipe(v.array(chunkEntrySchema), v.maxLength(MAX_CHUNKS)),
});

export type ChunkEntry = v.InferOutput<typeof chunkEntrySchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;

/** Relative to the pack host's root. */
export function manifestPath(areaId: AreaId): string {
  return `areas/${areaId}.json`;
}
