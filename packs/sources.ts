import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PACKS_ROOT = path.join(PROJECT_ROOT, 'build', 'packs');

/** A corner of the Cumberland Mountains, so that a bare clone has something to show. */
export const SAMPLE_SOURCES = path.join(PROJECT_ROOT, 'packs', 'sample');

const SHARED_SOURCES = path.resolve(PROJECT_ROOT, '../shared/data/sources');

/** npm runs scripts in the project's root, but a path is meant from where it was typed. */
export function asTyped(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}

/** The option, else `$MOUNTAIN_SOURCES`, else `../shared/data/sources`, else the embedded sample. */
export function resolveSources(option?: string): {
  dir: string;
  isSample: boolean;
} {
  const dir = path.resolve(
    option ||
      process.env.MOUNTAIN_SOURCES ||
      (existsSync(SHARED_SOURCES) ? SHARED_SOURCES : SAMPLE_SOURCES),
  );
  if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`The sources folder ${dir} does not exist`);
  }
  return { dir, isSample: dir === SAMPLE_SOURCES };
}

/** The files under a folder, relative to it and sorted, without hidden ones. */
export function listFiles(dir: string): string[] {
  return (existsSync(dir) ? readdirSync(dir) : [])
    .filter(name => !name.startsWith('.'))
    .sort()
    .flatMap(name =>
      statSync(path.join(dir, name)).isDirectory()
        ? listFiles(path.join(dir, name)).map(inner => path.join(name, inner))
        : [name],
    );
}
