import { existsSync, readFileSync, rmSync } from 'node:fs';
import { NAME_INDEX_VERSION } from '../../src/lib/names/indexFormat';
import { replaceFile, sha256 } from '../files';
import { buildNameIndex } from './buildIndex';
import { readChiefTowns } from './chiefTowns';

/** How the id of a worldwide index in the app's format begins. */
const WORLD_ID = `world-${NAME_INDEX_VERSION}-`;

/** The small file beside an index that names its content. Android ships it too. */
function nameIndexIdFile(indexFile: string): string {
  return `${indexFile}.id`;
}

/** Empty if there is no whole index. */
function idOf(indexFile: string): string {
  const idFile = nameIndexIdFile(indexFile);
  return [indexFile, idFile].every(existsSync)
    ? readFileSync(idFile, 'utf8')
    : '';
}

function writeIndex(indexFile: string, bytes: Uint8Array, id: string): void {
  rmSync(nameIndexIdFile(indexFile), { force: true });
  replaceFile(indexFile, bytes);
  replaceFile(nameIndexIdFile(indexFile), id);
}

export function copyNameIndex(from: string, to: string): void {
  if (idOf(from) !== idOf(to)) writeIndex(to, readFileSync(from), idOf(from));
}

export function writeWorldIndex(indexFile: string, bytes: Uint8Array): void {
  writeIndex(indexFile, bytes, WORLD_ID + sha256(bytes).slice(0, 40));
}

export function isWorldIndex(indexFile: string): boolean {
  return idOf(indexFile).startsWith(WORLD_ID);
}

/** Builds the index from a JSON list of places, unless `outFile` already holds just those. */
export async function ensureNameIndex(
  placesFile: string,
  outFile: string,
): Promise<void> {
  const placesJson = readFileSync(placesFile);
  const id = `${NAME_INDEX_VERSION}-${sha256(placesJson).slice(0, 40)}`;
  if (idOf(outFile) === id) return;
  const places = JSON.parse(placesJson.toString());
  writeIndex(outFile, await buildNameIndex(places, await readChiefTowns()), id);
}
