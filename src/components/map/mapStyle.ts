import type { FlatMapProps, MapOverlay } from '../../device/flatMapApi';
import { MAX_MAP_ZOOM } from '../../lib/map/frame';
import type { PointRole, ShapeRole } from '../../lib/map/shapes';
import type { Theme } from '../../styles/theme';

type Layers = MapOverlay['layers'];

export interface MapInks {
  sea: string;
  land: string;
  border: string;
  summit: string;
  shadingOpacity: number;
}

const DAY: MapInks = {
  sea: '#BCD7EA',
  land: '#E6EBDC',
  border: '#8E7F99',
  summit: '#7A4A21',
  shadingOpacity: 0.4,
};
const NIGHT: MapInks = {
  sea: '#0C1824',
  land: '#262E2D',
  border: '#9388A3',
  summit: '#EBC9A0',
  shadingOpacity: 0.22,
};
/** The blue that both phone systems give the user's position. */
const USER_BLUE = '#1A73E8';

export function mapInks({ dark }: Theme): MapInks {
  return dark ? NIGHT : DAY;
}

/** Pictures of a zoom go under this empty layer, so that sharper ones always lie on top. */
export function shelfFor(tileZoom: number): string {
  return `pictures-${tileZoom}`;
}

/** It names no glyphs, sprite or server. */
export function baseStyle(
  theme: Theme,
  outlinesUrl: string,
): FlatMapProps['baseStyle'] {
  const { sea, land, border } = mapInks(theme);
  const shelves = Array.from(
    { length: MAX_MAP_ZOOM + 2 },
    (_, z): Layers[number] => ({
      id: shelfFor(z),
      type: 'background',
      layout: { visibility: 'none' },
    }),
  );
  return {
    version: 8,
    sources: { world: { type: 'geojson', data: outlinesUrl, maxzoom: 9 } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': sea } },
      {
        id: 'land',
        type: 'fill',
        source: 'world',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': land },
      },
      ...shelves,
      {
        id: 'borders',
        type: 'line',
        source: 'world',
        filter: ['==', ['geometry-type'], 'LineString'],
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': border,
          'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.4, 7, 1.3],
        },
      },
    ],
  };
}

function drawing(
  source: string,
  role: ShapeRole,
  look: string,
): { id: string; source: string; filter: ['==', ['get', string], string] } {
  return {
    id: `${role}-${look}`,
    source,
    filter: ['==', ['get', 'role'], role],
  };
}

export function areaLayers(
  source: string,
  { palette }: Theme,
  isOverImagery: boolean,
): Layers {
  // Teal is lost on a satellite's forests.
  const ink = isOverImagery ? palette.primary : palette.secondary;
  return [
    {
      ...drawing(source, 'stripes', 'line'),
      type: 'line',
      paint: {
        'line-color': ink,
        'line-opacity': 0.45,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 1, 6, 3, 9, 9],
      },
    },
    {
      ...drawing(source, 'ready', 'edge'),
      type: 'line',
      paint: { 'line-color': ink, 'line-width': 1.5 },
    },
    {
      ...drawing(source, 'unfinished', 'edge'),
      type: 'line',
      paint: { 'line-color': ink, 'line-width': 2, 'line-dasharray': [2, 2] },
    },
  ];
}

export function markLayers(source: string, { palette }: Theme): Layers {
  const dot = (
    role: PointRole,
    radius: number,
    fill: string,
    ring: string,
  ): Layers[number] => ({
    ...drawing(source, role, 'dot'),
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': fill,
      'circle-stroke-width': 2,
      'circle-stroke-color': ring,
    },
  });
  return [
    {
      ...drawing(source, 'selected', 'fill'),
      type: 'fill',
      paint: { 'fill-color': palette.primary, 'fill-opacity': 0.14 },
    },
    {
      ...drawing(source, 'selected', 'edge'),
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.accentText, 'line-width': 3 },
    },
    dot('viewpoint', 9, palette.background, palette.text),
    dot('user', 6, USER_BLUE, '#FFFFFF'),
    dot('chosen', 6, palette.primary, palette.onPrimary),
  ];
}
