import initSqlJs from 'sql.js';
import { buildNameIndex } from '../../packs/nameIndex/buildIndex';
import { overSqlJs } from '../../src/device/sqlJs';
import type { Place } from '../../src/lib/place';
import { readNameIndex } from '../../src/offline/nameIndex';

export async function openBytes(bytes: Uint8Array) {
  return overSqlJs(new (await initSqlJs()).Database(bytes));
}

export async function indexOf(places: Place[]) {
  return readNameIndex(await openBytes(await buildNameIndex(places)));
}
