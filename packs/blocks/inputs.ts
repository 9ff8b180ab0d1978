import { childTiles } from '../../src/lib/pack/coverage';
import { encloses } from '../boundsIndex';
import { lakeReach } from '../cover/lakes';
import { outlineOf, type Outline } from '../cover/outlines';
import { RELIEF_CREDIT } from '../elevation/credits';
import type { ElevationSource } from '../elevation/grid';
import { BORDERS_CREDIT, isExtract, type CoverPolygon } from '../features';
import { sha256, stampOf } from '../files';
import type { Supply } from '../supply';
import { aroundBlock, bucketOf, GROUND_MARGIN_M, type Job } from './block';
import type { Shelf } from './shelf';
import type { Shelves } from './sorting';

/** All that a block is made from. */
export interface Inputs {
  elevation: ElevationSource[];
  features: Shelf[];
  trails: Shelf[];
  lakes: Outline[];
  glaciers: Outline[];
  credits: string[];
  /** Equal for inputs that give the same chunks. */
  digest: string;
}

async function inTurn(
  files: string[],
  shelve: (file: string) => Promise<Shelf>,
): Promise<Shelf[]> {
  const shelves: Shelf[] = [];
  for (const file of files) shelves.push(await shelve(file));
  return shelves;
}

export async function inputsOf(
  { block, detail }: Job,
  supply: Supply,
  shelves: Shelves,
): Promise<Inputs> {
  const keys = [
    bucketOf('places', block),
    bucketOf('covers', block),
    ...childTiles(block).map(area => bucketOf('trails', area)),
  ];
  const bears = (shelf: Shelf): boolean => keys.some(key => shelf.digest(key));
  const files = await supply.featureFilesFor(block);
  const extracts = detail === 'near' ? files.filter(isExtract) : [];
  const features = (await inTurn(files, shelves.features)).filter(bears);
  const trails = (await inTurn(extracts, shelves.trails)).filter(bears);

  const covers = (detail === 'places' ? [] : features).flatMap(shelf =>
    shelf.read<CoverPolygon>(bucketOf('covers', block)),
  );
  const [lakes, glaciers] = ['water', 'ice'].map(wanted =>
    covers
      .filter(({ kind }) => kind === wanted)
      .map(({ rings }) => outlineOf(rings)),
  );
  // A lake has one level in all its blocks only if each of them sees all of it.
  const ground = aroundBlock(block, GROUND_MARGIN_M);
  const elevation = await supply.elevationWithin([
    ground,
    ...lakes.map(lakeReach).filter(reach => !encloses(ground, reach)),
  ]);

  const credits = [
    ...new Set([
      ...elevation.flatMap(source => source.credits ?? []),
      RELIEF_CREDIT,
      ...features.flatMap(shelf => shelf.credits),
      BORDERS_CREDIT,
    ]),
  ];
  const digest = sha256(
    JSON.stringify([
      detail,
      credits,
      elevation.map(({ file }) => stampOf(file)),
      [...features, ...trails].map(shelf => keys.map(key => shelf.digest(key))),
    ]),
  );
  return { elevation, features, trails, lakes, glaciers, credits, digest };
}
