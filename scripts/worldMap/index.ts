import { writeFile } from 'node:fs/promises';
import type { WorldMap } from '../../src/lib/map/worldMap';
import { fromRoot } from '../paths';
import { worldOutlines } from './outlines';
import { worldShading } from './shading';

export async function writeWorldMap(): Promise<void> {
  const map: WorldMap = {
    outlines: Buffer.from(JSON.stringify(worldOutlines())).toString('base64'),
    shading: await worldShading(),
  };
  await writeFile(fromRoot('src/generated/worldMap.json'), JSON.stringify(map));
}
