import { existsSync, statSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { AreaId } from '../src/lib/pack/area';
import { FEATURES_VERSION } from './features';
import { sha256 } from './output/bundles';
import { withLock } from './output/lock';
import { publish, readRecord, type BuildRecord } from './output/publish';
import { listFiles, PROJECT_ROOT } from './sources';
import { PLACES_FILE, writePacks, type BuildOptions } from './writePacks';

export type { Progress } from './writePacks';

/** Raised whenever the same sources would give other packs. */
const BUILDER_VERSION = 1;

const SOURCE_PARTS = /^(elevation|features|names)[\\/]|^credits\.txt$/;

export interface PackOptions extends BuildOptions {
  /** The pack folder. Default: one for these sources under `build/packs/`. */
  outDir?: string;
  /** Builds even if nothing is stale. */
  force?: boolean;
}

export interface Packs {
  packDir: string;
  /** JSON: every `Place`, for the name index. */
  placesFile: string;
  areas: AreaId[];
}

function fingerprintOf(sourcesDir: string, worldTowns: boolean): string {
  const files = listFiles(sourcesDir)
    .filter(name => SOURCE_PARTS.test(name))
    .map(name => {
      const { size, mtimeMs } = statSync(path.join(sourcesDir, name));
      return [name, size, mtimeMs];
    });
  return sha256(
    JSON.stringify([BUILDER_VERSION, FEATURES_VERSION, worldTowns, files]),
  );
}

function defaultPackDir(sourcesDir: string): string {
  const id = `${path.basename(sourcesDir)}-${sha256(sourcesDir).slice(0, 8)}`;
  return path.join(PROJECT_ROOT, 'build', 'packs', id);
}

/** Builds the packs unless they are up to date. If the build fails, the last good one stays. */
export async function ensurePacks(
  sourcesDir: string,
  options: PackOptions = {},
): Promise<Packs> {
  const sources = path.resolve(sourcesDir);
  const packDir = path.resolve(options.outDir ?? defaultPackDir(sources));
  const fingerprint = fingerprintOf(sources, options.worldTowns ?? true);

  function upToDate(): BuildRecord | null {
    const record = options.force ? null : readRecord(packDir);
    return record?.fingerprint === fingerprint &&
      record.files.every(file => existsSync(path.join(packDir, file)))
      ? record
      : null;
  }

  async function build(): Promise<BuildRecord> {
    const stagingDir = path.join(packDir, '.staging');
    await rm(stagingDir, { recursive: true, force: true });
    try {
      const areas = await writePacks(sources, stagingDir, options);
      return await publish(stagingDir, packDir, { fingerprint, areas });
    } finally {
      await rm(stagingDir, { recursive: true, force: true });
    }
  }

  async function buildInTurn(): Promise<BuildRecord> {
    await mkdir(packDir, { recursive: true });
    const waiting = { step: 'Waiting for another build', done: 0, total: 1 };
    return withLock(
      path.join(packDir, '.lock'),
      () => options.onProgress?.(waiting),
      async () => upToDate() ?? build(),
    );
  }

  const { areas } = upToDate() ?? (await buildInTurn());
  return { packDir, placesFile: path.join(packDir, PLACES_FILE), areas };
}
