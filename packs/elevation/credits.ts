import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { tidy } from '../features/sourceText';
import { naming } from '../files';
import type { ElevationSource } from './grid';

export const RELIEF_CREDIT = 'ETOPO5 (NOAA, public domain)';

/** The licence prescribes both notices word for word. */
export const COPERNICUS_CREDITS = [
  'Produced using Copernicus WorldDEM-30 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved',
  'The organisations in charge of the Copernicus programme by law or by delegation do not incur any liability for any use of the Copernicus WorldDEM-30',
];

/** Mapterhorn lays its finer sources over Copernicus GLO-30. */
export const MAPTERHORN_CREDITS = [
  '© Mapterhorn (sources: https://mapterhorn.com/attribution)',
  ...COPERNICUS_CREDITS,
];

/** All that the kind of a file tells. */
function creditByKind(file: string): string {
  if (/\.pmtiles$/i.test(file)) {
    return 'Elevation: Terrarium tiles of unstated origin';
  }
  return /\.tiff?$/i.test(file)
    ? 'Elevation: GeoTIFF of unstated origin'
    : 'Elevation: cells in the format of SRTM (NASA, USGS)';
}

async function statedCredits(sourcesDir: string): Promise<string[]> {
  const file = path.join(sourcesDir, 'credits.txt');
  if (!existsSync(file)) return [];
  const text = await naming(file, async () =>
    new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)),
  );
  return text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(line => line !== '');
}

/** Credits each source with the lines of `credits.txt` and with what the file itself says. */
export async function withCredits(
  sources: ElevationSource[],
  sourcesDir: string,
): Promise<ElevationSource[]> {
  const stated = await statedCredits(sourcesDir);
  return sources.map(source => {
    const known = [...stated, ...(source.credits ?? [])];
    const credits = known.length > 0 ? known : [creditByKind(source.file)];
    return { ...source, credits };
  });
}
