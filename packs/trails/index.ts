import type { TileId } from '../../src/lib/geodesy/mercator';
import { chunkKey, type ChunkKey } from '../../src/lib/pack/chunkKey';
import { tileGapM, tilesWhere } from '../../src/lib/pack/coverage';
import {
  lastNode,
  tileOf,
  TRAIL_RANGE_M,
  TRAILS_ZOOM,
  type Edge,
} from '../../src/lib/trails/network';
import { encodeTrails } from '../../src/lib/trails/trailsCodec';
import type { Chunk } from '../output/bundles';

/** An edge goes into the chunks of both its ends, so a node's chunk knows every way out of it. */
export function chunksOf(edges: Edge[]): Chunk[] {
  const edgesIn = new Map<ChunkKey, Edge[]>();
  for (const edge of edges) {
    const ends = [edge.nodes[0], lastNode(edge)];
    for (const key of new Set(
      ends.map(end => chunkKey('features', tileOf(end))),
    )) {
      const inChunk = edgesIn.get(key) ?? [];
      inChunk.push(edge);
      edgesIn.set(key, inChunk);
    }
  }
  return [...edgesIn.keys()]
    .sort()
    .map(key => ({ key, bytes: encodeTrails(edgesIn.get(key)!) }));
}

/** Those whose trails can be seen from inside an area. */
export function trailTilesFor(area: TileId): TileId[] {
  return tilesWhere(
    tile => tile.z <= TRAILS_ZOOM && tileGapM(area, tile) <= TRAIL_RANGE_M,
  ).filter(({ z }) => z === TRAILS_ZOOM);
}
