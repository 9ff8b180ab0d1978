import path from 'node:path';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { areaIdOf, type AreaId } from '../../src/lib/pack/area';
import type { ChunkEntry } from '../../src/lib/pack/manifest';
import type { Place } from '../../src/lib/place';
import { readOwnJson, replaceFile } from '../files';

/** What the building of a block left in a pack folder. */
export interface BlockRecord {
  fingerprint: string;
  /** Those that the terrain reaches into, with their names. */
  areas: Record<AreaId, string | null>;
  credits: string[];
  chunks: ChunkEntry[];
}

/** Where a pack folder keeps what only the builder needs. */
export function workPath(packDir: string, ...parts: string[]): string {
  return path.join(packDir, '.work', ...parts);
}

function fileOf(packDir: string, folder: string, block: TileId): string {
  return workPath(packDir, folder, `${areaIdOf(block)}.json`);
}

export function readBlock(packDir: string, block: TileId): BlockRecord | null {
  return readOwnJson(fileOf(packDir, 'blocks', block));
}

export function readBlockPlaces(packDir: string, block: TileId): Place[] {
  return readOwnJson<Place[]>(fileOf(packDir, 'places', block)) ?? [];
}

export function writeBlock(
  packDir: string,
  block: TileId,
  record: BlockRecord,
  places: Place[],
): void {
  replaceFile(fileOf(packDir, 'places', block), JSON.stringify(places));
  replaceFile(fileOf(packDir, 'blocks', block), JSON.stringify(record));
}
