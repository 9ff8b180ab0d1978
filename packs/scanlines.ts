/** A closed outline as [x, y] points. */
export type Ring = number[][];

/**
 * Visits the stretches inside the rings (even-odd) on each of the lines y = 0, 1, … `lines` - 1.
 * The projections take the rings' coordinates to that frame.
 */
export function forSpansInside(
  rings: Ring[],
  toX: (x: number) => number,
  toY: (y: number) => number,
  lines: number,
  visit: (line: number, fromX: number, untilX: number) => void,
): void {
  const crossings: number[][] = [];
  for (const ring of rings.filter(points => points.length > 2)) {
    let lastX = toX(ring[ring.length - 1][0]);
    let lastY = toY(ring[ring.length - 1][1]);
    for (const point of ring) {
      const x = toX(point[0]);
      const y = toY(point[1]);
      const first = Math.max(0, Math.ceil(Math.min(y, lastY)));
      const end = Math.min(lines, Math.max(y, lastY));
      for (let line = first; line < end; line++) {
        crossings[line] ??= [];
        crossings[line].push(x + ((line - y) / (lastY - y)) * (lastX - x));
      }
      lastX = x;
      lastY = y;
    }
  }
  crossings.forEach((xs, line) => {
    xs.sort((a, b) => a - b);
    for (let i = 1; i < xs.length; i += 2) visit(line, xs[i - 1], xs[i]);
  });
}
