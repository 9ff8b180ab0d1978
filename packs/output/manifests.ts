import type { TileId } from '../../src/lib/geodesy/mercator';
import { areaIdOf } from '../../src/lib/pack/area';
import {
  chunkKey,
  NAMES_ZOOM,
  type ChunkKey,
} from '../../src/lib/pack/chunkKey';
import {
  areaNeedsTile,
  COARSEST_ZOOM,
  isInViewRange,
  tileGapM,
  tilesWhere,
} from '../../src/lib/pack/coverage';
import {
  MANIFEST_VERSION,
  type ChunkEntry,
  type Manifest,
} from '../../src/lib/pack/manifest';
import { trailTilesFor } from '../trails';

/** What someone in the area needs of the stored chunks: coarse ones first, then near ones. */
export function areaManifest(
  area: TileId,
  stored: Map<ChunkKey, ChunkEntry>,
  about: Pick<Manifest, 'name' | 'credits'>,
): Manifest {
  const heights = tilesWhere(
    tile =>
      (tile.z < COARSEST_ZOOM || stored.has(chunkKey('elevation', tile))) &&
      areaNeedsTile(area, tile),
  ).map(tile => ({ tile, key: chunkKey('elevation', tile) }));
  const names = tilesWhere(
    tile => tile.z <= NAMES_ZOOM && isInViewRange(area, tile),
  ).map(tile => ({ tile, key: chunkKey('names', tile) }));
  const trails = trailTilesFor(area).map(tile => ({
    tile,
    key: chunkKey('features', tile),
  }));
  const chunks = [...names, ...heights, ...trails]
    .map(({ tile, key }) => ({ key, z: tile.z, gapM: tileGapM(area, tile) }))
    .sort((a, b) => a.z - b.z || a.gapM - b.gapM)
    .flatMap(({ key }) => stored.get(key) ?? []);
  return {
    version: MANIFEST_VERSION,
    areaId: areaIdOf(area),
    ...about,
    chunks,
  };
}
