const MAX_DEPTH_CELLS = 255;
const RELAX_SWEEPS = 12;

/** Averages of the known samples in each 2 × 2 block. */
function halved(
  heightsM: Float32Array,
  columns: number,
  rows: number,
): Float32Array {
  const halfColumns = Math.ceil(columns / 2);
  const sums = new Float32Array(halfColumns * Math.ceil(rows / 2));
  const counts = new Uint8Array(sums.length);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const heightM = heightsM[row * columns + column];
      if (Number.isNaN(heightM)) continue;
      const block = (row >> 1) * halfColumns + (column >> 1);
      sums[block] += heightM;
      counts[block]++;
    }
  }
  return sums.map((sum, block) => sum / counts[block]);
}

function voidsOf(heightsM: Float32Array): Int32Array {
  let count = 0;
  for (let i = 0; i < heightsM.length; i++) {
    if (Number.isNaN(heightsM[i])) count++;
  }
  const voids = new Int32Array(count);
  for (let i = 0, found = 0; found < count; i++) {
    if (Number.isNaN(heightsM[i])) voids[found++] = i;
  }
  return voids;
}

/** Stretches a membrane over each void, in place: first on a coarser grid, then relaxed on this one. */
export function fillVoids(heightsM: Float32Array, columns: number): void {
  const voids = voidsOf(heightsM);
  if (voids.length === 0) return;
  if (voids.length === heightsM.length) {
    heightsM.fill(0);
    return;
  }
  const halfColumns = Math.ceil(columns / 2);
  const coarse = halved(heightsM, columns, heightsM.length / columns);
  fillVoids(coarse, halfColumns);
  for (const at of voids) {
    const row = Math.floor(at / columns);
    heightsM[at] = coarse[(row >> 1) * halfColumns + ((at % columns) >> 1)];
  }
  for (let sweep = 0; sweep < RELAX_SWEEPS; sweep++) {
    for (let i = 0; i < voids.length; i++) {
      const at = voids[i];
      const column = at % columns;
      heightsM[at] =
        (heightsM[column > 0 ? at - 1 : at] +
          heightsM[column < columns - 1 ? at + 1 : at] +
          heightsM[at >= columns ? at - columns : at] +
          heightsM[at + columns < heightsM.length ? at + columns : at]) /
        4;
    }
  }
}

/** For each sample in a void, the cells to its rim; 0 for the others. */
export function voidDepths(
  heightsM: Float32Array,
  columns: number,
): Uint8Array {
  const voids = voidsOf(heightsM);
  const depths = new Uint8Array(heightsM.length);
  for (const at of voids) depths[at] = MAX_DEPTH_CELLS;
  // One sweep from the north-west, one back.
  for (const step of [-1, 1]) {
    for (const at of voids) {
      const column = (at % columns) + step;
      const beside = column >= 0 && column < columns ? at + step : at;
      const nearest = Math.min(
        depths[beside],
        depths[at + step * columns] ?? Infinity,
      );
      depths[at] = Math.min(depths[at], nearest + 1);
    }
    voids.reverse();
  }
  return depths;
}
