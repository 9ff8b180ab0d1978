import { lerp } from '../src/lib/maths';
import type { Lattice } from './lattice';

/** Values on a small lattice, worked out once and then laid on tiles of any zoom. Its rim is 0. */
export interface Patch {
  lattice: Lattice;
  values: Int16Array;
}

/** Visits the nodes of `target` at which a patch is not 0. */
export function forPatchNodes(
  { lattice, values }: Patch,
  target: Lattice,
  visit: (node: number, value: number) => void,
): void {
  const { size } = lattice;
  const scale = 2 ** (lattice.z - target.z);
  const { columns, rows } = lattice.offsetOf(target);
  const first = (offset: number): number =>
    Math.max(0, Math.ceil(-offset / scale));
  const end = (offset: number): number =>
    Math.min(target.size, (size - 1 - offset) / scale);
  for (let row = first(rows); row < end(rows); row++) {
    const y = rows + row * scale;
    for (let column = first(columns); column < end(columns); column++) {
      const x = columns + column * scale;
      const at = Math.floor(y) * size + Math.floor(x);
      const value = lerp(
        lerp(values[at], values[at + 1], x % 1),
        lerp(values[at + size], values[at + size + 1], x % 1),
        y % 1,
      );
      if (value !== 0) visit(row * target.size + column, value);
    }
  }
}
