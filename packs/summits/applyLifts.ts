import { lerp } from '../../src/lib/maths';
import { Lattice } from '../lattice';
import type { Lift } from './lift';

/** A higher neighbour's lift may rise no more steeply than this from a summit. */
const MAX_CLIMB = 0.8;

/** Visits the lattice's nodes that a lift reaches. */
function forRises(
  { summit, radiusM, z, reach, risesM }: Lift,
  lattice: Lattice,
  visit: (node: number, riseM: number) => void,
): void {
  const side = 2 * reach + 1;
  const scale = 2 ** (z - lattice.z);
  const origin = Lattice.around(summit, z, 0).offsetOf(lattice);
  const riseAt = (column: number, row: number): number =>
    Math.min(column, row) < 0 || Math.max(column, row) >= side
      ? 0
      : risesM[row * side + column];
  lattice.forNodesWithin(summit, radiusM, node => {
    const x = reach + origin.columns + scale * (node % lattice.size);
    const y = reach + origin.rows + scale * Math.floor(node / lattice.size);
    const column = Math.floor(x);
    const along = (row: number): number =>
      lerp(riseAt(column, row), riseAt(column + 1, row), x - column);
    const row = Math.floor(y);
    visit(node, lerp(along(row), along(row + 1), y - row));
  });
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
    forRises(lift, lattice, (node, riseM) => {
      if (water[node] >= 0.5) return;
      raisedM[node] = Math.max(raisedM[node], riseM);
      loweredM[node] = Math.min(loweredM[node], riseM);
    });
  }
  for (let node = 0; node < heightsM.length; node++) {
    heightsM[node] += loweredM[node];
  }
  for (const { summit, radiusM, z } of lifts) {
    const top = Lattice.around(summit, z, 0).positionOf(0);
    lattice.forNodesWithin(top, radiusM, (node, rangeM) => {
      const roomM = summit.eleM + MAX_CLIMB * rangeM - heightsM[node];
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
