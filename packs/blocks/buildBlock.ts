import { tileBounds, type TileId } from '../../src/lib/geodesy/mercator';
import { AREA_ZOOM, areaIdAt, areaIdOf } from '../../src/lib/pack/area';
import { chunkKey } from '../../src/lib/pack/chunkKey';
import { childTiles } from '../../src/lib/pack/coverage';
import { encodePlaces } from '../../src/lib/pack/placesCodec';
import type { Place } from '../../src/lib/place';
import { centreOf, inRegionOrder, widened } from '../boundsIndex';
import { surveyLake, type Lake } from '../cover/lakes';
import type { Outline } from '../cover/outlines';
import { Mosaic } from '../elevation/mosaic';
import type { RasterCache } from '../elevation/rasterCache';
import { reconcile, type SourcePlace } from '../features';
import { writeBundles, type Chunk } from '../output/bundles';
import { packHeights } from '../output/packHeights';
import { settlePlaces } from '../settlePlaces';
import { TileMaker } from '../tileMaker';
import { trailChunksOf, type Stretch } from '../trails/stretches';
import { bucketOf, FAR_ZOOM, type Job } from './block';
import type { Inputs } from './inputs';
import type { BlockRecord } from './records';

/** The finest zoom that the sources in a tile deserve; -1 where none reaches into it. */
function finestZoomIn(tile: TileId, mosaic: Mosaic): number {
  const bounds = tileBounds(tile);
  const reaching = mosaic
    .layersWithin(bounds)
    .filter(layer =>
      mosaic.layersWithin(widened(bounds, -2 * layer.cellM)).includes(layer),
    );
  return reaching.reduce((z, layer) => Math.max(z, layer.finestZoom), -1);
}

/** A tile and its descendants, as far as the sources deserve; each before its own. */
function tilesFrom(tile: TileId, mosaic: Mosaic): TileId[] {
  const finest = finestZoomIn(tile, mosaic);
  return finest >= 0 && tile.z <= Math.max(finest, AREA_ZOOM)
    ? [tile, ...childTiles(tile).flatMap(child => tilesFrom(child, mosaic))]
    : [];
}

async function surveyLakes(
  outlines: Outline[],
  mosaic: Mosaic,
): Promise<Lake[]> {
  const lakes: Lake[] = [];
  const ordered = inRegionOrder(outlines, ({ bounds }) => centreOf(bounds));
  for (const outline of ordered) {
    const lake = await surveyLake(outline, mosaic);
    if (lake) lakes.push(lake);
  }
  return lakes;
}

async function heightChunks(
  tiles: TileId[],
  maker: TileMaker,
): Promise<Chunk[]> {
  const made: { z: number; chunk: Chunk }[] = [];
  for (const tile of tiles) {
    const bytes = packHeights(await maker.make(tile));
    made.push({
      z: tile.z,
      chunk: { key: chunkKey('elevation', tile), bytes },
    });
  }
  // Coarse ones first, as a download asks for them.
  return made.sort((a, b) => a.z - b.z).map(({ chunk }) => chunk);
}

/** Writes a block's bundles. Those seen from afar are apart, and so the same at either detail. */
export async function buildBlock(
  { block, detail }: Job,
  inputs: Inputs,
  rasters: RasterCache,
  packDir: string,
): Promise<Omit<BlockRecord, 'fingerprint'> & { places: Place[] }> {
  const mosaic = await Mosaic.over(inputs.elevation, rasters);
  const sourcePlaces = reconcile(
    inputs.features.map(shelf =>
      shelf.read<SourcePlace>(bucketOf('places', block)),
    ),
  );
  const { all, labelled, lifts } = await settlePlaces(
    sourcePlaces,
    mosaic,
    block,
  );
  const lakes = await surveyLakes(inputs.lakes, mosaic);
  const { glaciers, credits } = inputs;
  const maker = new TileMaker(mosaic, { lifts, lakes, glaciers });
  const tiles = detail === 'places' ? [] : tilesFrom(block, mosaic);
  const areaTiles = tiles.filter(({ z }) => z === AREA_ZOOM);

  const areas: BlockRecord['areas'] = {};
  const names: Chunk[] = [];
  labelled.sort((a, b) => b.importance - a.importance);
  for (const area of areaTiles) {
    const id = areaIdOf(area);
    const named = labelled.filter(place => areaIdAt(place) === id);
    areas[id] = named[0]?.name ?? null;
    if (named.length > 0) {
      names.push({ key: chunkKey('names', area), bytes: encodePlaces(named) });
    }
  }
  const farTiles = tiles.filter(({ z }) => z <= FAR_ZOOM);
  const chunks = writeBundles(packDir, [
    ...names,
    ...(await heightChunks(farTiles, maker)),
  ]);
  for (const area of detail === 'near' ? areaTiles : []) {
    const nearTiles = tilesFrom(area, mosaic).filter(({ z }) => z > FAR_ZOOM);
    const stretches = inputs.trails.map(shelf =>
      shelf.read<Stretch>(bucketOf('trails', area)),
    );
    chunks.push(
      ...writeBundles(packDir, await heightChunks(nearTiles, maker)),
      ...writeBundles(packDir, trailChunksOf(area, stretches)),
    );
  }
  return {
    areas,
    credits: tiles.length > 0 ? credits : [],
    chunks,
    places: all,
  };
}
