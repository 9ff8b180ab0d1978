import { readFile, writeFile } from 'node:fs/promises';
import {
  RotateVector,
  Rotation_EQJ_GAL,
  SphereFromVector,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import { deflateSync } from 'fflate';
import type { FeatureCollection, MultiPolygon, Point, Position } from 'geojson';
import { wrap180 } from '../src/lib/geodesy/earth';
import { lerp } from '../src/lib/maths';
import { MILKY_WAY, packStars, type Star } from '../src/lib/sky/catalogue';
import type { SkyPoint } from '../src/lib/sky/sphere';
import { fromRoot } from './paths';

const { columns, rows, reachDeg } = MILKY_WAY;
const BLUR_PASSES = 3;
/** Fewer levels deflate better, and the band is too faint to show them. */
const LEVELS = 64;

async function readCelestial<Content>(name: string): Promise<Content> {
  const file = require.resolve(`d3-celestial/data/${name}`);
  return JSON.parse(await readFile(file, 'utf8')) as Content;
}

/** The stars to magnitude 6, brightest first. */
export async function readStars(): Promise<Star[]> {
  const { features } =
    await readCelestial<FeatureCollection<Point, { mag: number; bv: string }>>(
      'stars.6.json',
    );
  return features
    .map(({ geometry, properties }): Star => {
      const [raDeg, decDeg] = geometry.coordinates;
      const { mag, bv } = properties;
      return { at: [raDeg, decDeg], magnitude: mag, colourIndex: Number(bv) };
    })
    .sort((a, b) => a.magnitude - b.magnitude);
}

function toGalactic([raDeg, decDeg]: Position): SkyPoint {
  const vector = VectorFromSphere(new Spherical(decDeg, raDeg, 1), 0);
  const { lon, lat } = SphereFromVector(
    RotateVector(Rotation_EQJ_GAL(), vector),
  );
  return [lon, lat];
}

/** The latitudes at which a ring crosses a meridian. */
function crossings(ring: SkyPoint[], lonDeg: number): number[] {
  const found = [];
  for (let end = 1; end < ring.length; end++) {
    const from = wrap180(ring[end - 1][0] - lonDeg);
    const to = wrap180(ring[end][0] - lonDeg);
    if (from < 0 !== to < 0 && Math.abs(to - from) < 180) {
      found.push(lerp(ring[end - 1][1], ring[end][1], from / (from - to)));
    }
  }
  return found;
}

function blurred(cells: Float32Array, step: number): Float32Array {
  const at = (index: number): number => cells.at(index % cells.length)!;
  return cells.map(
    (cell, index) => (at(index - step) + 2 * cell + at(index + step)) / 4,
  );
}

/** Counts the contours of brightness round each cell. The galactic pole is outside them all. */
export async function readMilkyWay(): Promise<Uint8Array> {
  const { features } =
    await readCelestial<FeatureCollection<MultiPolygon>>('mw.json');
  let cells: Float32Array = new Float32Array(columns * rows);
  for (const { geometry } of features) {
    const rings = geometry.coordinates.flat().map(ring => ring.map(toGalactic));
    for (let column = 0; column < columns; column++) {
      const lonDeg = ((column + 0.5) / columns) * 360;
      const edges = rings.flatMap(ring => crossings(ring, lonDeg));
      for (let row = 0; row < rows; row++) {
        const latDeg = lerp(-reachDeg, reachDeg, (row + 0.5) / rows);
        const inside = edges.filter(edgeDeg => edgeDeg > latDeg).length % 2;
        cells[row * columns + column] += inside / features.length;
      }
    }
  }
  for (let pass = 0; pass < BLUR_PASSES; pass++) {
    cells = blurred(blurred(cells, 1), columns);
  }
  return Uint8Array.from(cells, cell =>
    Math.round((Math.round(cell * LEVELS) / LEVELS) * 255),
  );
}

export async function writeStarCatalogue(): Promise<void> {
  const base64 = (bytes: Uint8Array): string =>
    Buffer.from(bytes).toString('base64');
  await writeFile(
    fromRoot('src/generated/starCatalogue.json'),
    JSON.stringify({
      stars: base64(packStars(await readStars())),
      milkyWay: base64(deflateSync(await readMilkyWay(), { level: 9 })),
    }),
  );
}
