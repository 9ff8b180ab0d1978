import path from 'node:path';
import { BLOCK_ZOOM, type Job } from './blocks/block';
import { planOf } from './blocks/plan';
import { blocksWithPlaces } from './blocks/sorting';
import {
  boundsAround,
  BoundsIndex,
  centreOf,
  tilesMeeting,
} from './boundsIndex';
import { openElevation } from './elevation/catalogue';
import { withCredits } from './elevation/credits';
import { gridBounds, type ElevationSource } from './elevation/grid';
import { featureFilesIn } from './features';
import { WORLD_TOWNS_FILE } from './features/geoNames';
import { stampOf } from './files';
import { remembered } from './remembered';
import { listFiles } from './sources';
import type { Supply } from './supply';
import type { Bounds } from '../src/lib/geodesy/mercator';

const SOURCE_PARTS = /^(elevation|features|names)[\\/]|^credits\.txt$/;

const boundsOf = ({ grid }: ElevationSource): Bounds => gridBounds(grid, 1);

async function openTerrain(sourcesDir: string): Promise<{
  sources: ElevationSource[];
  index: BoundsIndex<ElevationSource>;
}> {
  const dir = path.join(sourcesDir, 'elevation');
  const sources = await withCredits(await openElevation(dir), sourcesDir);
  if (sources.length === 0) {
    throw new Error(`${dir} holds no .hgt, GeoTIFF or PMTiles file`);
  }
  return { sources, index: new BoundsIndex(sources, boundsOf) };
}

/** A sources folder, with the world's towns if asked for. */
export function folderSupply(sourcesDir: string, worldTowns: boolean): Supply {
  const terrainIn = remembered(openTerrain);
  const files = [
    ...featureFilesIn(sourcesDir),
    ...(worldTowns ? [WORLD_TOWNS_FILE] : []),
  ];
  const stamps = listFiles(sourcesDir)
    .filter(name => SOURCE_PARTS.test(name))
    .map(name => [name, stampOf(path.join(sourcesDir, name))]);
  return {
    origin: 'folder',
    stamp: [worldTowns, stamps],
    isStampComplete: true,
    wanted: null,
    async plan(shelves) {
      const { sources } = await terrainIn(sourcesDir);
      const jobs = sources
        .flatMap(source => tilesMeeting(boundsOf(source), BLOCK_ZOOM))
        .map((block): Job => ({ block, detail: 'near' }));
      for (const file of files) {
        for (const block of blocksWithPlaces(await shelves.features(file))) {
          jobs.push({ block, detail: 'places' });
        }
      }
      return planOf(jobs);
    },
    featureFilesFor: async () => files,
    async elevationWithin(boxes) {
      const { index } = await terrainIn(sourcesDir);
      // How a source fades out depends on what lies beneath its middle.
      const middles = index
        .withinAny(boxes)
        .map(source => boundsAround(centreOf(boundsOf(source)), 0));
      return index.withinAny([...boxes, ...middles]);
    },
  };
}
