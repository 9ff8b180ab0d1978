import {
  bearingDeg,
  distanceM,
  RAD_PER_DEG,
  type GeoPoint,
  type LatLon,
} from '../geodesy/earth';
import { smoothstep } from '../maths';
import { COVER_AMOUNT, nodeIndex, TILE_NODES } from '../pack/heightTile';
import type { Carving } from '../terrain/rayWalker';
import type { TerrainCursor } from '../terrain/terrainCursor';
import { eastM, northM, type GroundFrame } from './groundFrame';
import { noiseValue } from './noise';

/**
 * Near ground would look like a carpet at the data's resolution, so hollows are cut
 * into it. They are cut only well below the eye, never raise the ground and spare
 * named places, so that the far skyline, sightlines and label dots stay true.
 * The shader lights them from the same numbers.
 */
export const HUMMOCKS = {
  octaves: 5,
  widestM: 190,
  ratio: 0.44,
  /** Depth for each metre of width. */
  depth: 0.13,
  fullWithinM: 1800,
  noneBeyondM: 3800,
  /** Slopes of the sightline between which they fade in. */
  noneAbove: -0.025,
  fullBelow: -0.07,
  /** Widths, as shares of their distance, between which they fade in. */
  tooSmall: 0.008,
  largeEnough: 0.025,
};

const SPARED_M = 260;

/** Ice and water are smooth: how much of them is under the cursor. */
function coverShare({ tile, column, row }: TerrainCursor): number {
  const node = nodeIndex(column | 0, row | 0);
  const across = column % 1;
  const along = (first: number): number =>
    (tile.cover[first] & COVER_AMOUNT) * (1 - across) +
    (tile.cover[first + 1] & COVER_AMOUNT) * across;
  const down = row % 1;
  return (
    (along(node) * (1 - down) + along(node + TILE_NODES) * down) / COVER_AMOUNT
  );
}

export class Hummocks implements Carving {
  readonly reachM = HUMMOCKS.noneBeyondM;
  private readonly places: { bearingDeg: number; awayM: number }[];
  private beside: { alongM: number; acrossM: number }[] = [];

  constructor(
    private readonly noise: Uint8Array,
    private readonly frame: GroundFrame,
    eye: GeoPoint,
    places: LatLon[],
  ) {
    this.places = places
      .map(place => ({
        bearingDeg: bearingDeg(eye, place),
        awayM: distanceM(eye, place),
      }))
      .filter(
        ({ awayM }) => awayM > SPARED_M / 4 && awayM < this.reachM + SPARED_M,
      );
  }

  aim(bearing: number): void {
    this.beside = [];
    for (const place of this.places) {
      const turn = (place.bearingDeg - bearing) * RAD_PER_DEG;
      const acrossM = place.awayM * Math.sin(turn);
      if (Math.abs(acrossM) < SPARED_M) {
        this.beside.push({ alongM: place.awayM * Math.cos(turn), acrossM });
      }
    }
  }

  depthM(cursor: TerrainCursor, rangeM: number, slope: number): number {
    let share =
      smoothstep(HUMMOCKS.noneAbove, HUMMOCKS.fullBelow, slope) *
      smoothstep(HUMMOCKS.noneBeyondM, HUMMOCKS.fullWithinM, rangeM);
    if (share === 0) {
      return 0;
    }
    share *= 1 - coverShare(cursor);
    for (const { alongM, acrossM } of this.beside) {
      const offM = Math.sqrt((alongM - rangeM) ** 2 + acrossM ** 2);
      share *= smoothstep(SPARED_M / 5, SPARED_M, offM);
    }
    let x = eastM(this.frame, cursor.x) / HUMMOCKS.widestM;
    let y = northM(this.frame, cursor.y) / HUMMOCKS.widestM;
    let widthM = HUMMOCKS.widestM;
    let depthM = 0;
    for (let octave = 0; octave < HUMMOCKS.octaves; octave++) {
      const weight = smoothstep(
        HUMMOCKS.tooSmall,
        HUMMOCKS.largeEnough,
        widthM / rangeM,
      );
      if (weight === 0) {
        break;
      }
      const value = noiseValue(this.noise, x, y);
      depthM += weight * widthM * Math.sqrt(value * value + 0.005);
      const turnedX = (0.8 * x - 0.6 * y) / HUMMOCKS.ratio;
      y = (0.6 * x + 0.8 * y) / HUMMOCKS.ratio;
      x = turnedX;
      widthM *= HUMMOCKS.ratio;
    }
    return share * HUMMOCKS.depth * depthM;
  }
}
