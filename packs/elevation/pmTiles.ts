import { statSync } from 'node:fs';
import { PMTiles, tileIdToZxy, TileType, zxyToTileId } from 'pmtiles';
import * as v from 'valibot';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { areaIdOf } from '../../src/lib/pack/area';
import { childTiles, COARSEST_ZOOM } from '../../src/lib/pack/coverage';
import { tidy } from '../features/sourceText';
import { readRange } from '../files';
import { MAPTERHORN_CREDITS } from './credits';
import type { ElevationSource } from './grid';
import { decodePicture, terrariumSource, terrariumZoomAt } from './terrarium';

const MAX_TILES = 400_000;

/** The format allows a root directory and three levels of leaves. */
const MAX_DEPTH = 3;

const WORLD = { z: 0, x: 0, y: 0 };

const Metadata = v.object({
  attribution: v.optional(v.string(), ''),
  encoding: v.optional(v.string(), 'terrarium'),
});

/** The tiles of one zoom that an archive has inside a tile. Their ids form one range. */
export async function tilesInside(
  archive: PMTiles,
  { z, x, y }: TileId,
  zoom: number,
): Promise<TileId[]> {
  const header = await archive.getHeader();
  const count = 4 ** (zoom - z);
  const first =
    zxyToTileId(zoom, 0, 0) +
    (zxyToTileId(z, x, y) - zxyToTileId(z, 0, 0)) * count;
  const tiles: TileId[] = [];
  async function walk(at: number, length: number, depth = 0): Promise<void> {
    if (depth > MAX_DEPTH) throw new Error('its directories are damaged');
    const { cache, source } = archive;
    const entries = await cache.getDirectory(source, at, length, header);
    for (const [i, entry] of entries.entries()) {
      const { tileId, runLength, offset } = entry;
      const end = runLength ? tileId + runLength : entries[i + 1]?.tileId;
      const from = Math.max(first, tileId);
      const until = Math.min(first + count, end ?? Infinity);
      if (from >= until) continue;
      if (runLength === 0) {
        const leafAt = header.leafDirectoryOffset + offset;
        await walk(leafAt, entry.length, depth + 1);
        continue;
      }
      if (tiles.length + until - from > MAX_TILES) {
        throw new Error(
          `it has over ${MAX_TILES} tiles at zoom ${zoom}; cut it up with "pmtiles extract"`,
        );
      }
      for (let id = from; id < until; id++) {
        const [, column, row] = tileIdToZxy(id);
        tiles.push({ z: zoom, x: column, y: row });
      }
    }
  }
  await walk(header.rootDirectoryOffset, header.rootDirectoryLength);
  return tiles;
}

export async function tileBytes(
  archive: PMTiles,
  { z, x, y }: TileId,
): Promise<Buffer> {
  const tile = await archive.getZxy(z, x, y);
  if (!tile) throw new Error(`tile ${z}/${x}/${y} is missing`);
  return Buffer.from(tile.data);
}

async function openArchive(file: string): Promise<PMTiles> {
  const { size } = statSync(file);
  if (size < 127 || readRange(file, 0, 7).toString() !== 'PMTiles') {
    throw new Error('it is not a PMTiles archive');
  }
  const archive = new PMTiles({
    getKey: () => file,
    getBytes: async (offset, length) => ({
      data: new Uint8Array(readRange(file, offset, length)).buffer,
    }),
  });
  const header = await archive.getHeader();
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > size) {
    throw new Error(`it is cut short at ${size} bytes`);
  }
  if (![TileType.Webp, TileType.Png].includes(header.tileType)) {
    throw new Error('its tiles are not WebP or PNG pictures of heights');
  }
  return archive;
}

async function creditsOf(archive: PMTiles): Promise<string[]> {
  const { attribution, encoding } = v.parse(
    Metadata,
    await archive.getMetadata(),
  );
  if (encoding !== 'terrarium') {
    throw new Error(`its heights are encoded as "${encoding}", not Terrarium`);
  }
  const text = tidy(attribution.replace(/<[^>]*>/g, ''));
  return /mapterhorn/i.test(text) ? MAPTERHORN_CREDITS : text ? [text] : [];
}

/** An archive's tiles of about 30 m cells, and the coarser ones that reach beyond them. */
export async function openPmTiles(file: string): Promise<ElevationSource[]> {
  const archive = await openArchive(file);
  const credits = await creditsOf(archive);
  const { minZoom, maxZoom } = await archive.getHeader();
  const coarsest = Math.max(minZoom, Math.min(maxZoom, COARSEST_ZOOM));
  let tiles = await tilesInside(archive, WORLD, coarsest);
  if (tiles.length === 0) throw new Error(`it has no tile at zoom ${coarsest}`);
  const pixels = decodePicture(await tileBytes(archive, tiles[0])).width;

  const kept: TileId[] = [];
  for (let z = coarsest; tiles.length > 0; z++) {
    const wanted = new Set(
      tiles
        .filter(tile => z < Math.min(maxZoom, terrariumZoomAt(tile, pixels)))
        .flatMap(childTiles)
        .map(areaIdOf),
    );
    const finer = (
      wanted.size > 0 ? await tilesInside(archive, WORLD, z + 1) : []
    ).filter(tile => wanted.has(areaIdOf(tile)));
    const present = new Set(finer.map(areaIdOf));
    for (const tile of tiles) {
      const isHidden = childTiles(tile).every(child =>
        present.has(areaIdOf(child)),
      );
      if (!isHidden) kept.push(tile);
    }
    tiles = finer;
  }
  return kept.map(tile => ({
    ...terrariumSource(file, tile, pixels, () => tileBytes(archive, tile)),
    credits,
  }));
}
