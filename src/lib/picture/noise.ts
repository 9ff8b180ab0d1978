import { lerp } from '../maths';

/** The tileable texture from which shading invents detail. */
export const NOISE_SIDE = 512;
export const NOISE_CELLS = 32;

const CELL_PX = NOISE_SIDE / NOISE_CELLS;

/** The same fractions on every device. */
function fractions(count: number, seed: number): Float32Array {
  let state = seed;
  return new Float32Array(count).map(() => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  });
}

function cellIndex(x: number, y: number): number {
  return (y & (NOISE_CELLS - 1)) * NOISE_CELLS + (x & (NOISE_CELLS - 1));
}

/**
 * Four bytes a texel: gradient noise and its two slopes, with 128 as zero, and then
 * scattered mounds, which serve as tree crowns and boulders.
 */
export function noiseTexture(): Uint8Array {
  const angles = fractions(NOISE_CELLS ** 2, 1);
  const risesX = angles.map(turn => Math.cos(turn * 2 * Math.PI));
  const risesY = angles.map(turn => Math.sin(turn * 2 * Math.PI));
  const bytes = new Uint8ClampedArray(NOISE_SIDE ** 2 * 4);
  for (let py = 0; py < NOISE_SIDE; py++) {
    const y = Math.floor(py / CELL_PX);
    const v = py / CELL_PX - y;
    const easeV = v * v * (3 - 2 * v);
    for (let px = 0; px < NOISE_SIDE; px++) {
      const x = Math.floor(px / CELL_PX);
      const u = px / CELL_PX - x;
      const easeU = u * u * (3 - 2 * u);
      let value = 0;
      let slopeX = 0;
      let slopeY = 0;
      for (let corner = 0; corner < 4; corner++) {
        const right = corner & 1;
        const up = corner >> 1;
        const cell = cellIndex(x + right, y + up);
        const ramp = risesX[cell] * (u - right) + risesY[cell] * (v - up);
        const shareX = right ? easeU : 1 - easeU;
        const shareY = up ? easeV : 1 - easeV;
        value += ramp * shareX * shareY;
        slopeX +=
          shareY *
          (risesX[cell] * shareX + ramp * (2 * right - 1) * 6 * u * (1 - u));
        slopeY +=
          shareX *
          (risesY[cell] * shareY + ramp * (2 * up - 1) * 6 * v * (1 - v));
      }
      const at = (py * NOISE_SIDE + px) * 4;
      bytes[at] = 128 + value * 180;
      bytes[at + 1] = 128 + slopeX * 80;
      bytes[at + 2] = 128 + slopeY * 80;
    }
  }
  scatterMounds(bytes);
  return new Uint8Array(bytes.buffer);
}

function scatterMounds(bytes: Uint8ClampedArray): void {
  const draws = fractions(3 * NOISE_CELLS ** 2, 2);
  for (let cell = 0; cell < NOISE_CELLS ** 2; cell++) {
    const x = Math.floor(((cell % NOISE_CELLS) + draws[3 * cell]) * CELL_PX);
    const y = Math.floor(
      (Math.floor(cell / NOISE_CELLS) + draws[3 * cell + 1]) * CELL_PX,
    );
    const size = 0.45 + 0.55 * draws[3 * cell + 2];
    const reach = Math.ceil(size * CELL_PX * 0.8);
    for (let dy = -reach; dy <= reach; dy++) {
      for (let dx = -reach; dx <= reach; dx++) {
        const texel =
          ((y + dy) & (NOISE_SIDE - 1)) * NOISE_SIDE +
          ((x + dx) & (NOISE_SIDE - 1));
        const height = 255 * size * (1 - Math.sqrt(dx * dx + dy * dy) / reach);
        bytes[texel * 4 + 3] = Math.max(bytes[texel * 4 + 3], height);
      }
    }
  }
}

/** The noise at a position in cells, from about -1 to 1, read as the GPU reads it. */
export function noiseValue(texture: Uint8Array, x: number, y: number): number {
  const px = x * CELL_PX - 0.5;
  const py = y * CELL_PX - 0.5;
  const left = Math.floor(px);
  const low = Math.floor(py);
  const across = px - left;
  const west = (left & (NOISE_SIDE - 1)) * 4;
  const east = ((left + 1) & (NOISE_SIDE - 1)) * 4;
  const south = (low & (NOISE_SIDE - 1)) * NOISE_SIDE * 4;
  const north = ((low + 1) & (NOISE_SIDE - 1)) * NOISE_SIDE * 4;
  const below = lerp(texture[south + west], texture[south + east], across);
  const above = lerp(texture[north + west], texture[north + east], across);
  return (lerp(below, above, py - low) - 128) / 127;
}
