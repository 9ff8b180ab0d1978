import { wrap360 } from '../geodesy/earth';
import { clamp } from '../maths';
import type { SkyPoint } from './sphere';

export interface Star {
  at: SkyPoint;
  /** Smaller is brighter; the eye reaches about 6. */
  magnitude: number;
  /** B − V: 0 is blue-white, 1.5 orange. */
  colourIndex: number;
}

/** A picture of the Milky Way in galactic coordinates: all the way round, and this far to each side. */
export const MILKY_WAY = { columns: 512, rows: 80, reachDeg: 30 } as const;

const STAR_BYTES = 6;
const STEPS_PER_DEG = 2 ** 16 / 360;
const STEPS_PER_MAGNITUDE = 20;
const STEPS_PER_COLOUR = 50;

/** Positions are kept to 0.003°. */
export function packStars(stars: Star[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(stars.length * STAR_BYTES));
  stars.forEach(({ at, magnitude, colourIndex }, index) => {
    const start = index * STAR_BYTES;
    view.setUint16(start, Math.round(wrap360(at[0]) * STEPS_PER_DEG));
    view.setInt16(start + 2, Math.round(at[1] * STEPS_PER_DEG));
    view.setInt8(start + 4, Math.round(magnitude * STEPS_PER_MAGNITUDE));
    view.setInt8(
      start + 5,
      Math.round(clamp(colourIndex, -2, 2) * STEPS_PER_COLOUR),
    );
  });
  return new Uint8Array(view.buffer);
}

export function unpackStars(bytes: Uint8Array): Star[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: bytes.length / STAR_BYTES }, (_, index) => {
    const start = index * STAR_BYTES;
    return {
      at: [
        view.getUint16(start) / STEPS_PER_DEG,
        view.getInt16(start + 2) / STEPS_PER_DEG,
      ],
      magnitude: view.getInt8(start + 4) / STEPS_PER_MAGNITUDE,
      colourIndex: view.getInt8(start + 5) / STEPS_PER_COLOUR,
    };
  });
}
