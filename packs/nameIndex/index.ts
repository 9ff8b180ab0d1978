import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { NAME_INDEX_VERSION } from '../../src/lib/names/indexFormat';
import { buildNameIndex } from './buildIndex';
import { readChiefTowns } from './chiefTowns';

/** The small file beside an index that names its content. Android ships it too. */
export function nameIndexIdFile(indexFile: string): string {
  return `${indexFile}.id`;
}

async function replaceFile(
  file: string,
  content: Uint8Array | string,
): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, content);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Builds the index from a JSON list of places, unless `outFile` already holds just those. */
export async function ensureNameIndex(
  placesFile: string,
  outFile: string,
): Promise<void> {
  const placesJson = await readFile(placesFile);
  const id = `${NAME_INDEX_VERSION}-${createHash('sha1').update(placesJson).digest('hex')}`;
  const idFile = nameIndexIdFile(outFile);
  if (
    [outFile, idFile].every(existsSync) &&
    (await readFile(idFile, 'utf8')) === id
  ) {
    return;
  }
  const bytes = await buildNameIndex(
    JSON.parse(placesJson.toString()),
    await readChiefTowns(),
  );
  await mkdir(path.dirname(outFile), { recursive: true });
  await rm(idFile, { force: true });
  await replaceFile(outFile, bytes);
  await replaceFile(idFile, id);
}
