import path from 'node:path';
import { tileBounds, type TileId } from '../src/lib/geodesy/mercator';
import {
  AREA_ZOOM,
  areaIdAt,
  areaIdOf,
  type AreaId,
} from '../src/lib/pack/area';
import { chunkKey, type ChunkKey } from '../src/lib/pack/chunkKey';
import { tilesWhere } from '../src/lib/pack/coverage';
import { manifestPath, type ChunkEntry } from '../src/lib/pack/manifest';
import { encodePlaces } from '../src/lib/pack/placesCodec';
import type { Place } from '../src/lib/place';
import { widened } from './boundsIndex';
import { surveyLake, type Lake } from './cover/lakes';
import { outlineOf, type Outline } from './cover/outlines';
import { openElevation } from './elevation/catalogue';
import { elevationCredits } from './elevation/credits';
import { Mosaic } from './elevation/mosaic';
import { readFeatures, type CoverPolygon } from './features';
import { writeBundles, writeUnder, type Chunk } from './output/bundles';
import { areaManifest } from './output/manifests';
import { packHeights } from './output/packHeights';
import { settlePlaces } from './settlePlaces';
import { TileMaker } from './tileMaker';

export const PLACES_FILE = 'places.json';

export interface Progress {
  step: string;
  done: number;
  total: number;
}

export interface BuildOptions {
  onProgress?: (progress: Progress) => void;
  /** False leaves out the world's towns, which otherwise join the sources' places. */
  worldTowns?: boolean;
}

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

/** An area's tiles follow one another, coarse ones first, as a download asks for them. */
function tilesByArea(mosaic: Mosaic): TileId[][] {
  const groups: TileId[][] = [];
  const tiles = tilesWhere(tile => {
    const finest = finestZoomIn(tile, mosaic);
    return finest >= 0 && tile.z <= Math.max(finest, AREA_ZOOM);
  });
  for (const tile of tiles) {
    if (tile.z <= AREA_ZOOM) groups.push([]);
    groups[groups.length - 1].push(tile);
  }
  return groups.map(group => group.sort((a, b) => a.z - b.z));
}

/** The most important first. */
function placesByArea(places: Place[]): Map<AreaId, Place[]> {
  const areas = new Map<AreaId, Place[]>();
  for (const place of [...places].sort((a, b) => b.importance - a.importance)) {
    const id = areaIdAt(place);
    const inArea = areas.get(id) ?? [];
    inArea.push(place);
    areas.set(id, inArea);
  }
  return areas;
}

async function surveyCovers(
  covers: CoverPolygon[],
  mosaic: Mosaic,
): Promise<{ lakes: Lake[]; glaciers: Outline[] }> {
  const outlines = (kind: CoverPolygon['kind']): Outline[] =>
    covers
      .filter(cover => cover.kind === kind)
      .map(cover => outlineOf(cover.rings));
  const lakes: Lake[] = [];
  for (const outline of outlines('water')) {
    const lake = await surveyLake(outline, mosaic);
    if (lake) lakes.push(lake);
  }
  return { lakes, glaciers: outlines('ice') };
}

/** Builds everything into an empty folder, and returns the areas that can be downloaded. */
export async function writePacks(
  sourcesDir: string,
  dir: string,
  { onProgress, worldTowns }: BuildOptions,
): Promise<AreaId[]> {
  const report = (step: string, done: number, total: number): void =>
    onProgress?.({ step, done, total });

  report('Reading sources', 0, 1);
  const elevationDir = path.join(sourcesDir, 'elevation');
  const sources = await openElevation(elevationDir);
  if (sources.length === 0) {
    throw new Error(`${elevationDir} holds no .hgt or GeoTIFF file`);
  }
  const terrainCredits = await elevationCredits(sourcesDir);
  const mosaic = await Mosaic.over(sources);
  const features = await readFeatures(sourcesDir, { worldTowns });
  const places = await settlePlaces(features.places, mosaic, (done, total) =>
    report('Surveying places', done, total),
  );
  await writeUnder(dir, PLACES_FILE, JSON.stringify(places.all));
  const maker = new TileMaker(mosaic, {
    lifts: places.lifts,
    ...(await surveyCovers(features.covers, mosaic)),
  });

  const placesIn = placesByArea(places.labelled);
  const groups = tilesByArea(mosaic);
  const total = groups.flat().length;
  const stored = new Map<ChunkKey, ChunkEntry>();
  let done = 0;
  for (const group of groups) {
    const named = placesIn.get(areaIdOf(group[0]));
    const chunks: Chunk[] = named
      ? [{ key: chunkKey('names', group[0]), bytes: encodePlaces(named) }]
      : [];
    for (const tile of group) {
      const bytes = packHeights(await maker.make(tile));
      chunks.push({ key: chunkKey('elevation', tile), bytes });
      report('Making tiles', ++done, total);
    }
    for (const entry of await writeBundles(dir, chunks)) {
      stored.set(entry.key, entry);
    }
  }

  const credits = [...terrainCredits, ...features.credits];
  const areas = groups.map(([tile]) => tile).filter(({ z }) => z === AREA_ZOOM);
  for (const area of areas) {
    const id = areaIdOf(area);
    const name = placesIn.get(id)?.[0].name ?? null;
    const manifest = areaManifest(area, stored, { name, credits });
    await writeUnder(dir, manifestPath(id), JSON.stringify(manifest));
  }
  return areas.map(areaIdOf);
}
