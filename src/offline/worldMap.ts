import type { WorldMap } from '../lib/map/worldMap';

/** Required here, not imported, so that starting the app does not load it. */
export async function loadWorldMap(): Promise<WorldMap> {
  return require('../generated/worldMap.json');
}
