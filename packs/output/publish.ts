import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { AreaId } from '../../src/lib/pack/area';
import { listFiles } from '../sources';
import { writeUnder } from './bundles';

const RECORD_FILE = '.build.json';

/** What the last finished build left in a pack folder. */
export interface BuildRecord {
  fingerprint: string;
  areas: AreaId[];
  files: string[];
  /** The build before's bundles, kept for downloads that are under way. */
  retired: string[];
}

export function readRecord(packDir: string): BuildRecord | null {
  const file = path.join(packDir, RECORD_FILE);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

const isBundle = (file: string): boolean => file.endsWith('.bin');

/**
 * Moves a finished build into the pack folder: bundles, then the manifests that name them, so that
 * a reader always finds a whole pack. Only files that an earlier build wrote are ever removed.
 */
export async function publish(
  stagingDir: string,
  packDir: string,
  built: Pick<BuildRecord, 'fingerprint' | 'areas'>,
): Promise<BuildRecord> {
  const last = readRecord(packDir);
  const files = listFiles(stagingDir);
  const current = new Set(files);
  const isGone = (file: string): boolean => !current.has(file);
  const replaced = last?.files.filter(isGone) ?? [];
  const record = { ...built, files, retired: replaced.filter(isBundle) };
  await writeUnder(stagingDir, RECORD_FILE, JSON.stringify(record));
  const others = files.filter(file => !isBundle(file));
  for (const file of [...files.filter(isBundle), ...others, RECORD_FILE]) {
    await mkdir(path.dirname(path.join(packDir, file)), { recursive: true });
    await rename(path.join(stagingDir, file), path.join(packDir, file));
  }
  for (const file of [
    ...replaced.filter(name => !isBundle(name)),
    ...(last?.retired.filter(isGone) ?? []),
  ]) {
    await rm(path.join(packDir, file), { force: true });
  }
  return record;
}
