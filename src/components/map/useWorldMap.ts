import { useEffect, useState } from 'react';
import { discardMapFiles, mapFileUrl } from '../../device/mapFiles';
import type { WorldMap } from '../../lib/map/worldMap';
import { loadWorldMap } from '../../offline/worldMap';

export interface OpenWorldMap {
  outlinesUrl: string;
  shading: WorldMap['shading'];
}

async function open(): Promise<OpenWorldMap> {
  const { outlines, shading } = await loadWorldMap();
  return { shading, outlinesUrl: await mapFileUrl('outlines', outlines) };
}

/** Null until it is open. The files that the map reads last as long as the component. */
export function useWorldMap(onFailure: () => void): OpenWorldMap | null {
  const [world, setWorld] = useState<OpenWorldMap | null>(null);
  useEffect(() => {
    open().then(setWorld, onFailure);
    return discardMapFiles;
  }, [onFailure]);
  return world;
}
