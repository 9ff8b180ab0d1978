import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { areaIdOf, areaTile, type AreaId } from '../../src/lib/pack/area';
import { manifestPath } from '../../src/lib/pack/manifest';
import { blocksInView } from '../blocks/plan';
import {
  readBlock,
  readBlockPlaces,
  type BlockRecord,
} from '../blocks/records';
import { readOwnJson, replaceFile } from '../files';
import { Shortlist } from '../nameIndex/shortlist';
import { areaManifest } from './manifests';

export const PLACES_FILE = 'places.json';
const RECORD_FILE = '.build.json';

/** In the development builds' name index. */
const MAX_PLACES = 300_000;

/** What the last finished build left in a pack folder. */
export interface BuildRecord {
  fingerprint: string;
  origin: string;
  areas: AreaId[];
  files: string[];
  /** The build before's bundles, kept for downloads that are under way. */
  retired: string[];
}

export function readRecord(packDir: string): BuildRecord | null {
  return readOwnJson(path.join(packDir, RECORD_FILE));
}

const isBundle = (file: string): boolean => file.endsWith('.bin');

/** An unchanged file keeps its date, so that it is not uploaded again. */
function update(file: string, content: unknown): void {
  const json = JSON.stringify(content);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== json) {
    replaceFile(file, json);
  }
}

/** Only files that an earlier build wrote are ever removed. */
function replaceRecord(
  packDir: string,
  built: Omit<BuildRecord, 'retired'>,
): void {
  const last = readRecord(packDir);
  const current = new Set(built.files);
  const isGone = (file: string): boolean => !current.has(file);
  const replaced = last?.files.filter(isGone) ?? [];
  const older = last?.retired.filter(isGone) ?? [];
  const retired = replaced.some(isBundle) ? replaced.filter(isBundle) : older;
  update(path.join(packDir, RECORD_FILE), { ...built, retired });
  const kept = new Set(retired);
  for (const file of [...replaced, ...older]) {
    if (!kept.has(file)) rmSync(path.join(packDir, file), { force: true });
  }
}

/** Writes the manifests of finished blocks' areas: the wanted ones, or all. */
export function publish(
  packDir: string,
  blocks: TileId[],
  wanted: AreaId[] | null,
  about: Pick<BuildRecord, 'fingerprint' | 'origin'>,
): void {
  const planned = new Set(blocks.map(areaIdOf));
  const chosen = wanted && new Set(wanted);
  function recordOf(block: TileId): BlockRecord {
    const record = readBlock(packDir, block);
    if (record) return record;
    throw new Error(
      `Block ${areaIdOf(block)} is missing from ${packDir}. Run every shard again.`,
    );
  }

  const areas: AreaId[] = [];
  const files = [PLACES_FILE];
  const places = new Shortlist(MAX_PLACES);
  for (const block of blocks) {
    const own = recordOf(block);
    files.push(...new Set(own.chunks.map(({ file }) => file)));
    readBlockPlaces(packDir, block).forEach(place => places.add(place));
    for (const id of Object.keys(own.areas)) {
      if (chosen && !chosen.has(id)) continue;
      const around = blocksInView(areaTile(id))
        .filter(other => planned.has(areaIdOf(other)))
        .map(recordOf);
      const manifest = areaManifest(
        areaTile(id),
        new Map(around.flatMap(({ chunks }) => chunks.map(c => [c.key, c]))),
        {
          name: own.areas[id],
          credits: [...new Set([own, ...around].flatMap(b => b.credits))],
        },
      );
      update(path.join(packDir, manifestPath(id)), manifest);
      areas.push(id);
      files.push(manifestPath(id));
    }
  }
  update(path.join(packDir, PLACES_FILE), places.best());
  replaceRecord(packDir, { ...about, areas, files });
}
