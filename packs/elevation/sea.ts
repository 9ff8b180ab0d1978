import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { wrap180 } from '../../src/lib/geodesy/earth';
import { TURNS_DEG } from '../boundsIndex';
import { forSpansInside, type Ring } from '../scanlines';
import { gridColumnAt, gridLat, gridRowAt, type Grid } from './grid';

/** How far the world map's coast may be from the real one. */
const COAST_SLACK_M = 2000;

const CASPIAN = { minLat: 36, maxLat: 48, minLon: 46, maxLon: 55.5, m: -28 };

/** The one sea that is not at 0 m is the Caspian. */
export function seaLevelM(lat: number, lon: number): number {
  const { minLat, maxLat, minLon, maxLon, m } = CASPIAN;
  return lat > minLat && lat < maxLat && lon > minLon && lon < maxLon ? m : 0;
}

/** The map's rings jump across the 180° meridian; these run on past it. */
function unbroken(ring: Ring): Ring {
  let lastLon = ring[0][0];
  const points = ring.map(([lon, lat]) => {
    lastLon += wrap180(lon - lastLon);
    return [lastLon, lat];
  });
  // A continent must end up in the same turn as its inland seas.
  const meanLon = points.reduce((sum, [lon]) => sum + lon, 0) / points.length;
  const turnDeg = wrap180(meanLon) - meanLon;
  return points.map(([lon, lat]) => [lon + turnDeg, lat]);
}

let coasts: Ring[] | undefined;

function worldCoasts(): Ring[] {
  if (!coasts) {
    const file = require.resolve('world-atlas/land-10m.json');
    const atlas = JSON.parse(readFileSync(file, 'utf8'));
    const land = feature(atlas, atlas.objects.land) as unknown;
    coasts = (land as FeatureCollection<MultiPolygon>).features
      .flatMap(({ geometry }) => geometry.coordinates.flat())
      .map(unbroken)
      // Antarctica's coast circles the pole and never closes.
      .filter(ring => Math.abs(ring[0][0] - ring[ring.length - 1][0]) < 180);
  }
  return coasts;
}

/** Says whether a sample is land on the world map, and not near its coast. */
function inlandTest(
  grid: Grid,
  cellM: number,
): (column: number, row: number) => boolean {
  const { columns, rows } = grid;
  const slack = Math.round(COAST_SLACK_M / cellM);
  const spans: number[][] = Array.from({ length: rows }, () => []);
  forSpansInside(
    worldCoasts(),
    lon => gridColumnAt(grid, lon),
    lat => gridRowAt(grid, lat),
    rows,
    (row, from, until) => {
      for (const turn of TURNS_DEG) {
        const shift = turn / grid.stepLon;
        if (until + shift > 0 && from + shift < columns) {
          spans[row].push(from + shift + slack, until + shift - slack);
        }
      }
    },
  );
  function isLand(column: number, row: number): boolean {
    const edges = spans[Math.max(0, Math.min(rows - 1, row))];
    for (let i = 0; i < edges.length; i += 2) {
      if (column >= edges[i] && column <= edges[i + 1]) return true;
    }
    return false;
  }
  return (column, row) =>
    isLand(column, row) &&
    isLand(column, row - slack) &&
    isLand(column, row + slack);
}

/**
 * Marks the sea with 1 and levels it, in place. Low ground is sea off the world map's coast, and
 * also where it is dead level at sea level, as in a fjord too narrow for that map.
 */
export function levelSea(
  heightsM: Float32Array,
  grid: Grid,
  cellM: number,
): Uint8Array {
  const { columns, rows } = grid;
  const sea = new Uint8Array(heightsM.length);
  let isInland: ReturnType<typeof inlandTest> | undefined;
  const levelAround = [-1, 1, -columns, columns];
  for (let row = 0; row < rows; row++) {
    const lat = gridLat(grid, row);
    for (let column = 0; column < columns; column++) {
      const at = row * columns + column;
      if (heightsM[at] > 0) continue;
      const levelM = seaLevelM(lat, grid.westLon + column * grid.stepLon);
      if (heightsM[at] > levelM) continue;
      isInland ??= inlandTest(grid, cellM);
      if (!isInland(column, row)) {
        sea[at] = 1;
        heightsM[at] = levelM;
      } else if (
        heightsM[at] === levelM &&
        levelAround.every(step => heightsM[at + step] === levelM)
      ) {
        sea[at] = 1;
        for (const step of levelAround) sea[at + step] = 1;
      }
    }
  }
  return sea;
}
