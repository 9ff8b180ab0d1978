/** Finer sources keep their crests, and coarser ones have lost them for good. */
const ROUNDED_CELL_M = { min: 50, max: 150 };

/** Smaller bulges are as likely to be noise. */
const NOISE_M = 5;
const RESTORED_SHARE = 0.4;
const MAX_RESTORED_M = 25;

/**
 * A 3″ sample is an average over its cell, which planes the edge off every ridge. This gives back
 * a share of how far each sample bulges over its neighbours across the ridge. Nothing is lowered.
 */
export function restoreCrests(
  heightsM: Float32Array,
  columns: number,
  cellM: number,
): void {
  if (cellM < ROUNDED_CELL_M.min || cellM > ROUNDED_CELL_M.max) return;
  const before = heightsM.slice();
  const bulgeM = (at: number, step: number): number =>
    before[at] - (before[at - step] + before[at + step]) / 2;
  for (let start = columns; start < before.length - columns; start += columns) {
    for (let at = start + 1; at < start + columns - 1; at++) {
      const sharpestM = Math.max(
        bulgeM(at, 1),
        bulgeM(at, columns),
        bulgeM(at, columns - 1) / 2,
        bulgeM(at, columns + 1) / 2,
      );
      if (sharpestM > NOISE_M && before[at] > sharpestM) {
        heightsM[at] += Math.min(
          MAX_RESTORED_M,
          RESTORED_SHARE * (sharpestM - NOISE_M),
        );
      }
    }
  }
}
