import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { PMTiles, type RangeResponse } from 'pmtiles';
import {
  tileBounds,
  type Bounds,
  type TileId,
} from '../../src/lib/geodesy/mercator';
import { areaIdOf, areaTile } from '../../src/lib/pack/area';
import { BLOCK_ZOOM } from '../blocks/block';
import { BoundsIndex, tilesMeeting } from '../boundsIndex';
import { checked } from '../elevation/catalogue';
import { MAPTERHORN_CREDITS } from '../elevation/credits';
import type { ElevationSource } from '../elevation/grid';
import { tileBytes, tilesInside } from '../elevation/pmTiles';
import { terrariumSource, terrariumZoomAt } from '../elevation/terrarium';
import { readOwnJson, replaceFile } from '../files';
import { remembered } from '../remembered';
import type { Supply } from '../supply';
import { cacheFolder, type Fetching } from './download';
import { persistently, rangeOf, Refusal, versionOf } from './http';
import type { OpenDataSettings } from './settings';

const TILE_PIXELS = 512;
const REQUESTS_AT_ONCE = 4;
const BLOCKS_REMEMBERED = 200;

interface Tile {
  id: TileId;
  source: ElevationSource;
}

function remoteArchive(settings: OpenDataSettings): PMTiles {
  const url = settings.mapterhornUrl;
  let version: string | undefined;
  const getBytes = (offset: number, length: number): Promise<RangeResponse> =>
    persistently(url, settings, async exchange => {
      const response = await exchange.get({
        Range: `bytes=${offset}-${offset + length - 1}`,
      });
      const { first, total } = rangeOf(response);
      if (response.status !== 206 || first !== offset) {
        throw new Refusal('the server did not answer with the range asked for');
      }
      version ??= versionOf(response);
      if (versionOf(response) !== version) {
        throw new Refusal('it was replaced just now. Run the command again.');
      }
      const parts: Uint8Array[] = [];
      for await (const bytes of exchange.body(response)) parts.push(bytes);
      const bytes = Buffer.concat(parts);
      if (bytes.length !== length && offset + bytes.length !== total) {
        throw new Error('the answer was cut short');
      }
      if (offset === 0 && bytes.toString('latin1', 0, 7) !== 'PMTiles') {
        throw new Refusal('it is not a PMTiles archive');
      }
      return { data: new Uint8Array(bytes).buffer };
    });
  return new PMTiles({ getKey: () => url, getBytes });
}

/** Fetches single tiles of the planet's archive. What is cached needs no connection. */
export function mapterhorn({
  settings,
  report,
}: Fetching): Supply['elevationWithin'] {
  const archive = remoteArchive(settings);
  const dir = path.join(
    settings.cacheDir,
    cacheFolder('mapterhorn', settings.mapterhornUrl),
  );

  /** The open sea has no tiles. */
  async function listTiles(block: TileId): Promise<TileId[]> {
    const file = path.join(dir, `${areaIdOf(block)}.json`);
    let ids = readOwnJson<TileId[]>(file);
    if (!ids) {
      const { maxZoom } = await archive.getHeader();
      const zoom = Math.min(maxZoom, terrariumZoomAt(block, TILE_PIXELS));
      ids = await tilesInside(archive, block, zoom);
      replaceFile(file, JSON.stringify(ids));
    }
    return ids;
  }

  const tilesOf = remembered(async blockId => {
    const tiles = (await listTiles(areaTile(blockId))).map((id): Tile => {
      const file = path.join(dir, blockId, `${areaIdOf(id)}.webp`);
      const source = terrariumSource(file, id, TILE_PIXELS, () =>
        readFile(file),
      );
      return {
        id,
        source: checked({ ...source, credits: MAPTERHORN_CREDITS }),
      };
    });
    return new BoundsIndex(tiles, ({ id }) => tileBounds(id));
  }, BLOCKS_REMEMBERED);

  async function fetchTiles(tiles: Tile[]): Promise<void> {
    const limit = pLimit(REQUESTS_AT_ONCE);
    const total = tiles.length;
    let done = 0;
    async function fetchTile({ id, source }: Tile): Promise<void> {
      replaceFile(source.file, await tileBytes(archive, id));
      report({
        step: `Downloading ${total} terrain tiles`,
        done: ++done,
        total,
      });
    }
    await Promise.all(tiles.map(tile => limit(fetchTile, tile))).finally(
      limit.clearQueue,
    );
  }

  return async (boxes: Bounds[]) => {
    const blocks = boxes.flatMap(box => tilesMeeting(box, BLOCK_ZOOM));
    const tiles: Tile[] = [];
    for (const blockId of new Set(blocks.map(areaIdOf).sort())) {
      tiles.push(...(await tilesOf(blockId)).withinAny(boxes));
    }
    await fetchTiles(tiles.filter(({ source }) => !existsSync(source.file)));
    return tiles.map(({ source }) => source);
  };
}
