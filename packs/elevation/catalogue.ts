import path from 'node:path';
import { naming } from '../files';
import { listFiles } from '../sources';
import { openGeoTiff } from './geoTiff';
import type { ElevationSource } from './grid';
import { openGzippedHgt, openHgt, openZippedHgt } from './hgt';
import { openPmTiles } from './pmTiles';
import { MIN_SAMPLES } from './raster';

type Opener = (file: string) => Promise<ElevationSource[]>;

const OPENERS: [RegExp, Opener][] = [
  [/\.hgt$/i, openHgt],
  [/\.hgt\.gz$/i, openGzippedHgt],
  [/\.zip$/i, openZippedHgt],
  [/\.tiff?$/i, openGeoTiff],
  [/\.pmtiles$/i, openPmTiles],
];

export function checked(source: ElevationSource): ElevationSource {
  if (Math.min(source.grid.columns, source.grid.rows) < MIN_SAMPLES) {
    throw new Error(`it has fewer than ${MIN_SAMPLES} samples along a side`);
  }
  return { ...source, read: () => naming(source.file, source.read) };
}

/** Finds out where a file lies, without loading its heights. Nothing for a file of another kind. */
export function openElevationFile(file: string): Promise<ElevationSource[]> {
  const open = OPENERS.find(([ending]) => ending.test(file))?.[1];
  return naming(file, async () =>
    open ? (await open(file)).map(checked) : [],
  );
}

export async function openElevation(dir: string): Promise<ElevationSource[]> {
  const files: ElevationSource[][] = [];
  for (const name of listFiles(dir)) {
    files.push(await openElevationFile(path.join(dir, name)));
  }
  return files.flat();
}
