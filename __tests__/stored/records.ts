// What the files beside this one hold. They are never written again: a later format adds its own.
import type {
  AreaState,
  Marker,
  PlaceInfo,
  TileSource,
  Track,
} from '../../src/lib/records';

const AT = '2026-08-12T09:00:00.000Z';

export const MARKERS: Marker[] = [
  {
    id: 'm1',
    name: 'Hütte "Eins" 山',
    colour: '#DC143C',
    lat: 46.0123456,
    lon: 7.7654321,
    eleM: 3135.5,
    createdAt: AT,
  },
  {
    id: 'm2',
    name: "Camp O'Two",
    colour: '#1A5FE0',
    lat: -33.5,
    lon: -70.25,
    eleM: null,
    createdAt: AT,
  },
];

export const TRACK: Track = {
  id: 't1',
  name: 'Ridge walk',
  importedAt: AT,
  distanceM: 1234.5,
  ascentM: 67,
  segments: [
    [
      { lat: 46, lon: 7.7, eleM: 2000, timeMs: 1786525200000 },
      { lat: 46.001, lon: 7.701, eleM: 2067, timeMs: 1786525260000 },
    ],
    [{ lat: 46.01, lon: 7.71, eleM: null, timeMs: null }],
  ],
};

export const TILE_SOURCE: TileSource = {
  id: 'custom',
  name: 'Hut map',
  urlTemplate: 'https://tiles.example.org/{z}/{x}/{y}.png',
  builtIn: false,
  selected: true,
};

export const AREA: AreaState = {
  id: '8-133-91',
  name: 'Made-up Horn',
  credits: ['Made-up heights'],
  status: 'paused',
  failureReason: null,
  updatedAt: AT,
};

/** Only the first is on the device. */
export const CHUNKS = [
  { key: 'elevation/8/133/91', contentId: '0123456789abcdef', bytes: 1000 },
  { key: 'names/8/133/91', contentId: 'fedcba9876543210', bytes: 200 },
];

export const IMAGERY = {
  key: 'imagery/8/133/91',
  contentId: 'aaaabbbbccccdddd',
  bytes: 30,
};

export const ARTICLE: PlaceInfo = {
  placeId: 'node/1',
  language: 'en',
  summary: 'A made-up summit.',
  imageUrl: null,
  articleUrl: 'https://en.wikipedia.org/wiki/Made-up_Horn',
  fetchedAt: AT,
};

export const PREFERENCES = {
  settings: {
    units: 'imperial',
    language: 'de',
    gridOn: true,
    trailsOn: false,
    sensorSmoothing: 0.25,
    forceDark: true,
  },
  lastView: {
    viewpoint: {
      lat: 45.9833,
      lon: 7.7833,
      height: { kind: 'aboveGround', heightM: 100 },
      snapM: 0,
    },
    look: { headingDeg: 265, pitchDeg: 2, fovDeg: 40 },
  },
  recentSearches: ['Made-up Horn', '46.1, 7.9'],
  locating: { following: true, estimate: 'timeZone' },
};
