import type { Lattice } from '../lattice';
import { forPatchNodes } from '../patch';
import type { Lift } from './lift';

/** How far a higher neighbour's lift may rise over a summit: not at all on it, freely further off. */
function maxClimbM(rangeM: number): number {
  return 0.6 * rangeM + rangeM ** 2 / 200;
}

/** Brings the summits to their heights, in place, and leaves water level. The order of the lifts makes no difference. */
export function applyLifts(
  heightsM: Float32Array,
  lattice: Lattice,
  lifts: Lift[],
  water: Float32Array,
): void {
  const raisedM = new Float32Array(heightsM.length);
  const loweredM = new Float32Array(heightsM.length);
  for (const lift of lifts) {
    forPatchNodes(lift.risesM, lattice, (node, riseM) => {
      if (water[node] >= 0.5) return;
      raisedM[node] = Math.max(raisedM[node], riseM);
      loweredM[node] = Math.min(loweredM[node], riseM);
    });
  }
  for (let node = 0; node < heightsM.length; node++) {
    heightsM[node] += loweredM[node];
  }
  for (const { summit, top, radiusM } of lifts) {
    lattice.forNodesWithin(top, radiusM, (node, rangeM) => {
      const roomM = summit.eleM + maxClimbM(rangeM) - heightsM[node];
      raisedM[node] = Math.min(raisedM[node], Math.max(0, roomM));
    });
  }
  for (let node = 0; node < heightsM.length; node++) {
    heightsM[node] += raisedM[node];
  }
  // A label's dot goes on the node nearest to its summit, at whichever zoom is drawn.
  for (const { summit } of lifts) {
    const node = lattice.nodeAt(summit);
    if (node === null) continue;
    heightsM[node] = Math.max(heightsM[node], summit.eleM);
    water[node] = 0;
  }
}
