import type { ScreenRect } from '../../src/lib/camera/look';

/** Rectangles that only touch, or round into each other, do not count. */
export const overlap = (a: ScreenRect, b: ScreenRect) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.5;
