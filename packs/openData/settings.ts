import path from 'node:path';
import { asTyped, PROJECT_ROOT } from '../sources';

export interface OpenDataSettings {
  cacheDir: string;
  /** A PMTiles archive. */
  mapterhornUrl: string;
  /** The folder that holds `tileList.txt`. */
  copernicusUrl: string;
  /** The index of extracts. */
  geofabrikUrl: string;
  /** The folder that holds `allCountries.zip`. */
  geoNamesUrl: string;
  /** Before the second try; it doubles with each further one. */
  retryMs: number;
  /** A silence this long ends a try. */
  stallMs: number;
}

export function openDataSettings(
  env: Record<string, string | undefined> = process.env,
): OpenDataSettings {
  function address(name: string, usual: string): string {
    const url = env[name] || usual;
    if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
      throw new Error(`${name} must be an http or https address, not "${url}"`);
    }
    return url.replace(/\/+$/, '');
  }
  return {
    cacheDir: env.MOUNTAIN_CACHE
      ? asTyped(env.MOUNTAIN_CACHE)
      : path.join(PROJECT_ROOT, 'build', 'open-data'),
    mapterhornUrl: address(
      'MOUNTAIN_MAPTERHORN_URL',
      'https://download.mapterhorn.com/planet.pmtiles',
    ),
    copernicusUrl: address(
      'MOUNTAIN_COPERNICUS_URL',
      'https://copernicus-dem-30m.s3.amazonaws.com',
    ),
    geofabrikUrl: address(
      'MOUNTAIN_GEOFABRIK_URL',
      'https://download.geofabrik.de/index-v1.json',
    ),
    geoNamesUrl: address(
      'MOUNTAIN_GEONAMES_URL',
      'https://download.geonames.org/export/dump',
    ),
    retryMs: 2000,
    stallMs: 60_000,
  };
}
