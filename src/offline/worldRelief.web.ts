import type { ChunkKey } from '../lib/pack/chunkKey';

export async function loadWorldRelief(): Promise<Record<ChunkKey, string>> {
  return (await import('../generated/worldRelief.json')).default;
}
