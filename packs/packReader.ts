import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { AreaId } from '../src/lib/pack/area';
import type { ChunkKey } from '../src/lib/pack/chunkKey';
import {
  manifestPath,
  manifestSchema,
  type ChunkEntry,
  type Manifest,
} from '../src/lib/pack/manifest';
import { readRange } from './files';

export interface AreaReader {
  manifest: Manifest;
  /** Null if the area's download has no such chunk. */
  read(key: ChunkKey): Uint8Array | null;
}

function readChunk(packDir: string, entry: ChunkEntry): Uint8Array {
  const file = path.join(packDir, entry.file);
  return new Uint8Array(readRange(file, entry.offset, entry.length));
}

/** Reads, straight from a pack folder, just what a phone has after downloading an area. */
export function openArea(packDir: string, areaId: AreaId): AreaReader {
  const file = path.join(packDir, manifestPath(areaId));
  if (!existsSync(file)) {
    throw new Error(`The packs in ${packDir} do not cover area ${areaId}`);
  }
  const manifest = v.parse(
    manifestSchema,
    JSON.parse(readFileSync(file, 'utf8')),
  );
  const entries = new Map(manifest.chunks.map(entry => [entry.key, entry]));
  return {
    manifest,
    read(key) {
      const entry = entries.get(key);
      return entry ? readChunk(packDir, entry) : null;
    },
  };
}
