import { BUILT_IN_SOURCES } from '../../lib/imagery/sources';
import type { en } from '../../locales/en';

export interface Credit {
  /** What the app takes from it. */
  use: keyof typeof en.sky.info.use;
  /** In its owner's words, which are not translated. */
  text: string;
  url: string;
}

export const INCLUDED_CREDITS: Credit[] = [
  {
    use: 'names',
    text: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    use: 'towns',
    text: 'GeoNames (CC BY 4.0)',
    url: 'https://www.geonames.org/',
  },
  {
    use: 'worldMap',
    text: 'Natural Earth (public domain)',
    url: 'https://www.naturalearthdata.com/',
  },
  {
    use: 'relief',
    text: 'ETOPO5 (NOAA, public domain)',
    url: 'https://www.ngdc.noaa.gov/mgg/global/etopo5.HTML',
  },
  {
    use: 'stars',
    text: 'XHIP (Anderson & Francis) and the Milky Way Outline Catalog (Jose R. Vieira), from d3-celestial, © 2015 Olaf Frohn (BSD 3-Clause)',
    url: 'https://github.com/ofrohn/d3-celestial',
  },
  {
    use: 'ephemeris',
    text: 'Astronomy Engine, © Don Cross (MIT)',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    use: 'zones',
    text: 'tz-lookup (CC0), from timezone-boundary-builder, © OpenStreetMap contributors (ODbL)',
    url: 'https://github.com/photostructure/tz-lookup',
  },
  {
    use: 'north',
    text: 'World Magnetic Model 2025 (NOAA and BGS, public domain)',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    use: 'seaLevel',
    text: 'EGM96 (NASA and NGA, public domain)',
    url: 'https://earth-info.nga.mil/',
  },
  {
    use: 'mapRenderer',
    text: 'MapLibre (BSD and MIT)',
    url: 'https://maplibre.org/',
  },
  {
    use: 'font',
    text: 'Comfortaa, © The Comfortaa Project Authors (SIL Open Font License 1.1)',
    url: 'https://github.com/alexeiva/comfortaa',
  },
  { use: 'icons', text: 'Lucide (ISC)', url: 'https://lucide.dev/license' },
];

export const SERVICE_CREDITS: Credit[] = [
  ...BUILT_IN_SOURCES.map(({ id, credit, licence, homeUrl }) => ({
    use: id,
    text: credit.includes(licence) ? credit : `${credit}, ${licence}`,
    url: homeUrl,
  })),
  {
    use: 'articles',
    text: 'Wikipedia (CC BY-SA 4.0), Wikimedia Commons',
    url: 'https://www.wikipedia.org/',
  },
  {
    use: 'estimate',
    text: 'beaconDB, IP Geolocation by DB-IP (CC BY 4.0)',
    url: 'https://beacondb.net/',
  },
];
