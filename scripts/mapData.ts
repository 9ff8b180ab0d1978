import path from 'node:path';
import { ensurePacks, type Packs } from '../packs/build';
import { ensureNameIndex } from '../packs/nameIndex';
import { progressPrinter } from '../packs/progress';
import type { AreaId } from '../src/lib/pack/area';
import { fromRoot } from './paths';

/** Everything that is built from one folder of sources. */
export interface MapData {
  packDir: string;
  placesFile: string;
  nameIndexFile: string;
  areas: AreaId[];
}

/** Adds the name index of the packs' places. */
export async function mapDataOf({
  packDir,
  placesFile,
  areas,
}: Packs): Promise<MapData> {
  const nameIndexFile = fromRoot(
    'build/names',
    `${path.basename(packDir)}.sqlite`,
  );
  await ensureNameIndex(placesFile, nameIndexFile);
  return { packDir, placesFile, nameIndexFile, areas };
}

export async function ensureMapData(sourcesDir: string): Promise<MapData> {
  return mapDataOf(
    await ensurePacks(sourcesDir, { onProgress: progressPrinter() }),
  );
}
