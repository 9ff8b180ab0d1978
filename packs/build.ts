import path from 'node:path';
import { runBuild, type BuildOptions, type Packs } from './blocks/runBuild';
import { sha256 } from './files';
import { folderSupply } from './folderSupply';
import { PACKS_ROOT } from './sources';

export type { Packs } from './blocks/runBuild';

export interface PackOptions extends BuildOptions {
  /** False leaves out the world's towns, which otherwise join the sources' places. */
  worldTowns?: boolean;
}

/** Builds the packs of a sources folder, where they are not up to date. */
export async function ensurePacks(
  sourcesDir: string,
  options: PackOptions = {},
): Promise<Packs> {
  const sources = path.resolve(sourcesDir);
  const id = `${path.basename(sources)}-${sha256(sources).slice(0, 8)}`;
  return runBuild(
    folderSupply(sources, options.worldTowns ?? true),
    path.resolve(options.outDir ?? path.join(PACKS_ROOT, id)),
    options,
  );
}
