import path from 'node:path';
import {
  chunkKey,
  RELIEF_ZOOM,
  type Catalogue,
  type ChunkKey,
} from '../src/lib/pack/chunkKey';
import { COVER_IS_ROUGH } from '../src/lib/pack/heightTile';
import { Mosaic } from './elevation/mosaic';
import { replaceFile, sha256 } from './files';
import { packHeights } from './output/packHeights';
import { PROJECT_ROOT } from './sources';
import { TileMaker } from './tileMaker';

const GENERATED_DIR = path.join(PROJECT_ROOT, 'src', 'generated');

/** Writes the relief that ships with the app as base64 chunks, and its catalogue apart. */
export async function writeWorldRelief(): Promise<void> {
  const nothing = { lifts: [], lakes: [], glaciers: [] };
  const maker = new TileMaker(await Mosaic.over([]), nothing);
  const chunks: Record<ChunkKey, string> = {};
  const catalogue: Catalogue = {};
  for (let y = 0; y < 2 ** RELIEF_ZOOM; y++) {
    for (let x = 0; x < 2 ** RELIEF_ZOOM; x++) {
      const tile = { z: RELIEF_ZOOM, x, y };
      const heights = await maker.make(tile);
      const hasLand = heights.cover.some(cover => cover & COVER_IS_ROUGH);
      if (!hasLand) continue;
      const bytes = packHeights(heights);
      const key = chunkKey('elevation', tile);
      chunks[key] = Buffer.from(bytes).toString('base64');
      catalogue[key] = sha256(bytes).slice(0, 8);
    }
  }
  replaceFile(
    path.join(GENERATED_DIR, 'worldRelief.json'),
    JSON.stringify(chunks),
  );
  replaceFile(
    path.join(GENERATED_DIR, 'worldReliefIndex.json'),
    JSON.stringify(catalogue),
  );
}
