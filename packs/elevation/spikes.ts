const HIGHEST_M = 8900;
const DEEPEST_M = -11_100;

/** No real needle or shaft stands out from all around it by more than this. */
const SPIKE_BASE_M = 60;
const SPIKE_PER_CELL = 1.5;

/** East and south to each of a sample's neighbours. */
const RING = [-1, 0, 1]
  .flatMap(south => [-1, 0, 1].map(east => [east, south]))
  .filter(([east, south]) => east !== 0 || south !== 0);

/** Turns impossible heights, and lone or paired spikes and pits, into voids. */
export function voidSpikes(
  heightsM: Float32Array,
  columns: number,
  cellM: number,
): void {
  const limitM = SPIKE_BASE_M + SPIKE_PER_CELL * cellM;
  const ring = RING.map(([east, south]) => east + south * columns);
  const spikes: number[] = [];
  for (let at = 0; at < heightsM.length; at++) {
    const heightM = heightsM[at];
    if (heightM > HIGHEST_M || heightM < DEEPEST_M) {
      heightsM[at] = NaN;
      continue;
    }
    const column = at % columns;
    let above = 0;
    let below = 0;
    let level = 0;
    for (let i = 0; i < ring.length && level < 2; i++) {
      const beside = column + RING[i][0];
      if (beside < 0 || beside >= columns) continue;
      const riseM = heightM - heightsM[at + ring[i]];
      if (riseM > limitM) above++;
      else if (riseM < -limitM) below++;
      else if (!Number.isNaN(riseM)) level++;
    }
    const known = above + below + level;
    if (level < 2 && Math.max(above, below) >= Math.max(known - 1, 3)) {
      spikes.push(at);
    }
  }
  for (const at of spikes) heightsM[at] = NaN;
}
