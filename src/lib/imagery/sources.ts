import type { TileSource } from '../records';

export interface BuiltInSource extends Pick<
  TileSource,
  'name' | 'urlTemplate'
> {
  id: 'satellite' | 'topographic';
  /** Worded as the publisher asks, so never translated. */
  credit: string;
  licence: string;
  homeUrl: string;
}

/** The built-in servers' limit, kept by the view and the downloads together. */
export const REQUESTS_AT_ONCE = 2;

export const BUILT_IN_SOURCES: BuiltInSource[] = [
  {
    id: 'satellite',
    name: 'EOxCloudless',
    // The 2016 mosaic: later years may not be used commercially.
    urlTemplate:
      'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg',
    credit:
      'EOxCloudless https://cloudless.eox.at by EOX IT Services GmbH (Contains modified Copernicus Sentinel data 2016 & 2017)',
    licence: 'CC BY 4.0',
    homeUrl: 'https://cloudless.eox.at',
  },
  {
    id: 'topographic',
    name: 'OpenTopoMap',
    urlTemplate: 'https://a.tile.opentopomap.org/{z}/{x}/{y}.png',
    credit: '© OpenTopoMap (CC BY-SA), © OpenStreetMap contributors, SRTM',
    licence: 'CC BY-SA',
    homeUrl: 'https://opentopomap.org',
  },
];

export function builtInSource(id: string): BuiltInSource | undefined {
  return BUILT_IN_SOURCES.find(source => source.id === id);
}
