import {
  dropM,
  RAD_PER_DEG,
  type Direction,
  type LatLon,
} from '../geodesy/earth';
import { mercatorX, mercatorY, worldWidthM } from '../geodesy/mercator';
import { COVER_AMOUNT, COVER_IS_WATER, nodeIndex } from '../pack/heightTile';
import type { Terrain } from '../terrain/terrain';
import { TerrainCursor, zoomForCell } from '../terrain/terrainCursor';

/**
 * Light is worked out on nested square grids round the eye, whose rows run away from
 * the sun: one pass along a row then casts every shadow on it. Each cell has four
 * bytes: clearance over the shadow, height over the land around, and the share of ice near and far.
 */
export const LIGHT_SIDE = 512;
export const LIGHT_LEVELS = 3;
export const LIGHT_FINEST_CELL_M = 64;
export const LIGHT_LEVEL_RATIO = 4;

/** A shadow's edge widens by this much for each metre from what casts it. */
const PENUMBRA = 0.014;
const RELIEF_BLUR_CELLS = 7;
const NEAR_ICE_M = 170;
const FAR_ICE_M = 560;
const HALF = LIGHT_SIDE / 2;

export interface LightMap {
  centre: LatLon;
  sun: Direction;
  /** Finest level first. */
  bytes: Uint8Array;
}

function cellOf(level: number): number {
  return LIGHT_FINEST_CELL_M * LIGHT_LEVEL_RATIO ** level;
}

function blurLines(from: Float32Array, to: Float32Array, radius: number): void {
  const last = LIGHT_SIDE - 1;
  const share = 1 / (2 * radius + 1);
  for (let line = 0; line < LIGHT_SIDE; line++) {
    const first = line * LIGHT_SIDE;
    let sum = from[first] * (radius + 1);
    for (let step = 0; step < radius; step++) {
      sum += from[first + step];
    }
    for (let step = 0; step < LIGHT_SIDE; step++) {
      sum += from[first + Math.min(step + radius, last)];
      sum -= from[first + Math.max(step - radius - 1, 0)];
      // Written turned, so that a second pass blurs the other way and turns it back.
      to[step * LIGHT_SIDE + line] = sum * share;
    }
  }
}

export class LightMapper {
  private readonly bytes = new Uint8ClampedArray(
    LIGHT_LEVELS * LIGHT_SIDE ** 2 * 4,
  );
  private readonly heightsM = new Float32Array(LIGHT_SIDE ** 2);
  private readonly ice = new Float32Array(LIGHT_SIDE ** 2);
  private readonly halfBlurred = new Float32Array(LIGHT_SIDE ** 2);
  private readonly blurred = new Float32Array(LIGHT_SIDE ** 2);
  /** For each row of the level just cast: the shadow where the next finer level begins. */
  private enteringM = new Float32Array(LIGHT_SIDE).fill(-1e5);

  constructor(
    private readonly terrain: Terrain,
    private readonly centre: LatLon,
    private readonly sun: Direction,
  ) {}

  get map(): LightMap {
    return {
      centre: this.centre,
      sun: this.sun,
      bytes: new Uint8Array(this.bytes.buffer),
    };
  }

  /** Reads a level's terrain. A stride above 1 is a quick way to learn which tiles it needs. */
  read(level: number, stride: number): void {
    const { centre, heightsM, ice } = this;
    const cursor = new TerrainCursor(this.terrain);
    const zoom = zoomForCell(cellOf(level) * 1.4, centre.lat);
    const cell = cellOf(level) / worldWidthM(centre.lat);
    const sunX = Math.sin(this.sun.bearingDeg * RAD_PER_DEG) * cell;
    const sunY = -Math.cos(this.sun.bearingDeg * RAD_PER_DEG) * cell;
    const centreX = mercatorX(centre.lon);
    const centreY = mercatorY(centre.lat);
    for (let row = 0; row < LIGHT_SIDE; row += stride) {
      const across = row + 0.5 - HALF;
      for (let step = 0; step < LIGHT_SIDE; step += stride) {
        const sunward = HALF - step - 0.5;
        cursor.moveTo(
          centreX + sunward * sunX - across * sunY,
          centreY + sunward * sunY + across * sunX,
          zoom,
        );
        heightsM[row * LIGHT_SIDE + step] = cursor.heightM();
        const cover =
          cursor.tile.cover[
            nodeIndex((cursor.column + 0.5) | 0, (cursor.row + 0.5) | 0)
          ];
        ice[row * LIGHT_SIDE + step] =
          cover & COVER_IS_WATER ? 0 : (cover & COVER_AMOUNT) / COVER_AMOUNT;
      }
    }
  }

  /** Lights the level last read. Levels go from the coarsest to the finest. */
  cast(level: number): void {
    const { heightsM, bytes, blurred } = this;
    const cellM = cellOf(level);
    const base = level * LIGHT_SIDE ** 2 * 4;
    this.castShadows(base, cellM);
    this.blur(heightsM, RELIEF_BLUR_CELLS);
    const reliefGain = 127 / (130 * (cellM / LIGHT_FINEST_CELL_M) ** 0.8);
    for (let cell = 0; cell < blurred.length; cell++) {
      bytes[base + cell * 4 + 1] =
        128 + (heightsM[cell] - blurred[cell]) * reliefGain;
    }
    [NEAR_ICE_M, FAR_ICE_M].forEach((reachM, channel) => {
      this.blur(this.ice, Math.round(reachM / cellM));
      for (let cell = 0; cell < blurred.length; cell++) {
        bytes[base + cell * 4 + 2 + channel] = blurred[cell] * 255;
      }
    });
  }

  private castShadows(base: number, cellM: number): void {
    const { heightsM, bytes, enteringM } = this;
    const fallM = cellM * Math.tan(this.sun.elevationDeg * RAD_PER_DEG);
    const finerBegins = HALF - HALF / LIGHT_LEVEL_RATIO;
    this.enteringM = new Float32Array(LIGHT_SIDE);
    for (let row = 0; row < LIGHT_SIDE; row++) {
      const across = row + 0.5 - HALF;
      const outerRow = across / LIGHT_LEVEL_RATIO + HALF - 0.5;
      const share = outerRow % 1;
      let shadowM =
        enteringM[outerRow | 0] * (1 - share) +
        enteringM[(outerRow | 0) + 1] * share;
      let casterM = 100 * cellM;
      for (let step = 0; step < LIGHT_SIDE; step++) {
        if (step === finerBegins) {
          this.enteringM[row] = shadowM - fallM / 2;
        }
        const cell = row * LIGHT_SIDE + step;
        const groundM = heightsM[cell] - dropM((HALF - step - 0.5) * cellM);
        shadowM -= fallM;
        casterM += cellM;
        // The bias keeps gentle slopes from shadowing themselves.
        const clearM = groundM - shadowM + 0.2 * cellM;
        bytes[base + cell * 4] =
          128 + (64 * clearM) / (PENUMBRA * casterM + 0.25 * cellM);
        if (groundM > shadowM) {
          shadowM = groundM;
          casterM = 0;
        }
      }
    }
  }

  private blur(values: Float32Array, radius: number): void {
    blurLines(values, this.halfBlurred, radius);
    blurLines(this.halfBlurred, this.blurred, radius);
  }
}
