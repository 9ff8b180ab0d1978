import type { ChunkKey } from '../lib/pack/chunkKey';

/** Base64 by key. Required here, not imported, so that starting the app does not load it. */
export async function loadWorldRelief(): Promise<Record<ChunkKey, string>> {
  return require('../generated/worldRelief.json');
}
