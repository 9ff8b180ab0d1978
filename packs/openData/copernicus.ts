import { readFile } from 'node:fs/promises';
import { wrap180 } from '../../src/lib/geodesy/earth';
import type { Bounds } from '../../src/lib/geodesy/mercator';
import { openElevationFile } from '../elevation/catalogue';
import type { ElevationSource } from '../elevation/grid';
import { remembered } from '../remembered';
import type { Supply } from '../supply';
import { cacheFolder, download, type Fetching } from './download';

function degrees(deg: number, [plus, minus]: string, digits: number): string {
  return (deg < 0 ? minus : plus) + String(Math.abs(deg)).padStart(digits, '0');
}

/** Each is one degree square, and named for its south-west corner. */
export function cellsMeeting({
  minLat,
  maxLat,
  minLon,
  maxLon,
}: Bounds): string[] {
  const names: string[] = [];
  for (let lat = Math.floor(minLat); lat < maxLat; lat++) {
    for (let lon = Math.floor(minLon); lon < maxLon; lon++) {
      names.push(
        `Copernicus_DSM_COG_10_${degrees(lat, 'NS', 2)}_00_${degrees(wrap180(lon), 'EW', 3)}_00_DEM`,
      );
    }
  }
  return names;
}

/** Fetches whole cells of GLO-30. */
export function copernicus(fetching: Fetching): Supply['elevationWithin'] {
  const { copernicusUrl } = fetching.settings;
  const folder = cacheFolder('copernicus', copernicusUrl);
  // The open sea has no cells. With the list, a 404 is never mistaken for it.
  const listAt = remembered(async url => {
    const file = await download(
      { url, file: `${folder}/tileList.txt`, kind: 'a list of tiles' },
      fetching,
    );
    return new Set((await readFile(file, 'utf8')).split(/\s+/));
  });
  const openCell = remembered(async name => {
    const url = `${copernicusUrl}/${name}/${name}.tif`;
    return openElevationFile(
      await download(
        { url, file: `${folder}/${name}.tif`, kind: 'a GeoTIFF' },
        fetching,
      ),
    );
  });
  return async boxes => {
    const published = await listAt(`${copernicusUrl}/tileList.txt`);
    const sources: ElevationSource[] = [];
    for (const name of new Set(boxes.flatMap(cellsMeeting).sort())) {
      if (published.has(name)) sources.push(...(await openCell(name)));
    }
    return sources;
  };
}
