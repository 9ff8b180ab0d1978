import type { WorldMap } from '../lib/map/worldMap';

export async function loadWorldMap(): Promise<WorldMap> {
  return (await import('../generated/worldMap.json')).default;
}
