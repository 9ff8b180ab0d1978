import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { AreaId } from '../../src/lib/pack/area';
import { RasterCache } from '../elevation/rasterCache';
import { FEATURES_VERSION } from '../features';
import { replaceFile, sha256 } from '../files';
import { withLock } from '../output/lock';
import { PLACES_FILE, publish, readRecord } from '../output/publish';
import { during, type Report } from '../progress';
import type { Supply } from '../supply';
import type { Job } from './block';
import { buildBlock } from './buildBlock';
import { inputsOf } from './inputs';
import { shareOf, type Shard } from './plan';
import { readBlock, workPath, writeBlock } from './records';
import { shelvesIn, type Shelves } from './sorting';

/** Raised whenever the same sources would give other packs. */
const BUILDER_VERSION = 3;

export interface BuildOptions {
  /** The pack folder. Default: one for these sources under `build/packs/`. */
  outDir?: string;
  /** Builds even what is up to date. */
  force?: boolean;
  shard?: Shard;
  onProgress?: Report;
}

export interface Packs {
  packDir: string;
  /** JSON: the places for the name index. */
  placesFile: string;
  /** Those that can be downloaded. */
  areas: AreaId[];
  /** How many blocks with terrain were not up to date. */
  blocksBuilt: number;
  /** Shards that have yet to finish. The last one writes the manifests. */
  awaitedShards: number[];
}

function allExist(packDir: string, files: string[]): boolean {
  return [...new Set(files)].every(file =>
    existsSync(path.join(packDir, file)),
  );
}

async function buildStale(
  jobs: Job[],
  supply: Supply,
  shelves: Shelves,
  packDir: string,
  { force, onProgress }: BuildOptions,
): Promise<number> {
  const rasters = new RasterCache();
  const terrainJobs = jobs.filter(({ detail }) => detail !== 'places').length;
  let blocksBuilt = 0;
  for (const [done, job] of jobs.entries()) {
    const inputs = await inputsOf(job, supply, shelves);
    const fingerprint = `${BUILDER_VERSION} ${FEATURES_VERSION} ${inputs.digest}`;
    const last = force ? null : readBlock(packDir, job.block);
    const bundles = last?.chunks.map(({ file }) => file) ?? [];
    if (last?.fingerprint === fingerprint && allExist(packDir, bundles)) {
      continue;
    }
    onProgress?.(
      done < terrainJobs
        ? { step: 'Making tiles', done, total: terrainJobs }
        : during('Listing the places beyond the terrain'),
    );
    const { places, ...built } = await buildBlock(
      job,
      inputs,
      rasters,
      packDir,
    );
    writeBlock(packDir, job.block, { fingerprint, ...built }, places);
    if (built.chunks.length > 0) blocksBuilt++;
  }
  return blocksBuilt;
}

/** Notes that a shard has finished, and lists those that have not. */
function signOff(dir: string, { index, count }: Shard): number[] {
  const fileOf = (shard: number): string => path.join(dir, `${shard}-${count}`);
  replaceFile(fileOf(index), '');
  return Array.from({ length: count }, (_, i) => i + 1).filter(
    shard => !existsSync(fileOf(shard)),
  );
}

/** Builds what is stale. Manifests change last, so a failed build leaves the last good packs. */
export async function runBuild(
  supply: Supply,
  packDir: string,
  options: BuildOptions,
): Promise<Packs> {
  const { force, shard = { index: 1, count: 1 } } = options;
  const report: Report = progress => options.onProgress?.(progress);
  const fingerprint = sha256(
    JSON.stringify([BUILDER_VERSION, FEATURES_VERSION, supply.stamp]),
  );
  const packs = (blocksBuilt = 0, awaitedShards: number[] = []): Packs => ({
    packDir,
    placesFile: path.join(packDir, PLACES_FILE),
    areas: readRecord(packDir)?.areas ?? [],
    blocksBuilt,
    awaitedShards,
  });
  const locked = (work: () => Promise<Packs>): Promise<Packs> =>
    withLock(
      path.join(packDir, '.lock'),
      () => report(during('Waiting for another build')),
      work,
    );

  function isUpToDate(): boolean {
    const record = supply.isStampComplete && !force && readRecord(packDir);
    return (
      !!record &&
      record.fingerprint === fingerprint &&
      allExist(packDir, record.files)
    );
  }

  /** Resolves to the last step, which needs the folder's lock. */
  async function buildShare(): Promise<() => Promise<Packs>> {
    const sortedDir = workPath(packDir, 'sorted');
    const shelves = shelvesIn(sortedDir, BUILDER_VERSION, report);
    const plan = await supply.plan(shelves);
    const share = shareOf(plan, shard);
    const built = await buildStale(share, supply, shelves, packDir, options);
    return async () => {
      const awaited = signOff(workPath(packDir, 'shards', fingerprint), shard);
      if (awaited.length === 0) {
        report(during('Writing manifests'));
        const { origin, wanted } = supply;
        const blocks = plan.map(job => job.block);
        publish(packDir, blocks, wanted, { fingerprint, origin });
        rmSync(workPath(packDir, 'shards'), { recursive: true });
      }
      return packs(built, awaited);
    };
  }

  if (isUpToDate()) return packs();
  if (shard.count > 1) return locked(await buildShare());
  return locked(async () => (isUpToDate() ? packs() : (await buildShare())()));
}
