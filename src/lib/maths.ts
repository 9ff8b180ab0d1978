export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** 0 at `from`, 1 at `to`, level at both ends. `from` may be the larger. */
export function smoothstep(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

/** Blends the two rows round `key`. Rows are sorted by their first number; the ends hold. */
export function tableAt(rows: number[][], key: number): number[] {
  const after = rows.findIndex(row => row[0] > key);
  if (after <= 0) {
    return rows[after === 0 ? 0 : rows.length - 1];
  }
  const [low, high] = [rows[after - 1], rows[after]];
  const share = (key - low[0]) / (high[0] - low[0]);
  return low.map((value, column) => lerp(value, high[column], share));
}
