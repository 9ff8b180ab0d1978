import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ChunkKey } from '../../src/lib/pack/chunkKey';
import type { ChunkEntry } from '../../src/lib/pack/manifest';
import { replaceFile, sha256 } from '../files';

export interface Chunk {
  key: ChunkKey;
  bytes: Uint8Array;
}

/** A host that ignores Range sends a whole file, so files stay small. */
const BUNDLE_BYTES = 2 * 1024 * 1024;

/** A bundle is named for its content, so no rebuild changes the bytes under an old manifest. */
function writeBundle(dir: string, chunks: Chunk[]): ChunkEntry[] {
  const content = Buffer.concat(chunks.map(chunk => chunk.bytes));
  const file = `chunks/${sha256(content).slice(0, 20)}.bin`;
  if (!existsSync(path.join(dir, file)))
    replaceFile(path.join(dir, file), content);
  let end = 0;
  return chunks.map(({ key, bytes }) => {
    const offset = end;
    end += bytes.length;
    return { key, file, offset, length: bytes.length, sha256: sha256(bytes) };
  });
}

/** Stores chunks end to end, in the order given. */
export function writeBundles(dir: string, chunks: Chunk[]): ChunkEntry[] {
  const bundles: Chunk[][] = [];
  let room = 0;
  for (const chunk of chunks) {
    if (chunk.bytes.length > room) {
      bundles.push([]);
      room = BUNDLE_BYTES;
    }
    bundles[bundles.length - 1].push(chunk);
    room -= chunk.bytes.length;
  }
  return bundles.flatMap(bundle => writeBundle(dir, bundle));
}
