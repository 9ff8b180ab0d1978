import path from 'node:path';
import { listFiles } from '../sources';
import { openGeoTiff } from './geoTiff';
import type { ElevationSource } from './grid';
import { openGzippedHgt, openHgt, openZippedHgt } from './hgt';
import { MIN_SAMPLES } from './raster';

type Opener = (file: string) => Promise<ElevationSource[]>;

const OPENERS: [RegExp, Opener][] = [
  [/\.hgt$/i, openHgt],
  [/\.hgt\.gz$/i, openGzippedHgt],
  [/\.zip$/i, openZippedHgt],
  [/\.tiff?$/i, openGeoTiff],
];

/** Any failure of `work` names the file. */
export async function naming<T>(
  file: string,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot read ${file}: ${reason}`, { cause });
  }
}

function checked(source: ElevationSource): ElevationSource {
  if (Math.min(source.grid.columns, source.grid.rows) < MIN_SAMPLES) {
    throw new Error(`it has fewer than ${MIN_SAMPLES} samples along a side`);
  }
  return { ...source, read: () => naming(source.file, source.read) };
}

/** Finds out where each elevation file in a folder lies, without loading its heights. */
export async function openElevation(dir: string): Promise<ElevationSource[]> {
  const sources: ElevationSource[] = [];
  for (const name of listFiles(dir)) {
    const file = path.join(dir, name);
    const open = OPENERS.find(([ending]) => ending.test(name))?.[1];
    if (open) {
      sources.push(
        ...(await naming(file, async () => (await open(file)).map(checked))),
      );
    }
  }
  return sources;
}
