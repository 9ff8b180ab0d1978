import type { Camera } from '../camera/look';
import { focalLengthPt } from '../camera/projection';
import type { AngleRect } from './angleRect';

/** A patch's side in pixels, with a gutter of one on each side for filtering. */
export const PATCH_PX = 256;
export const PATCH_INNER_PX = PATCH_PX - 2;

/** Grids come in steps of this ratio, so a picture is never much finer than the screen. */
const GRID_RATIO = 2 ** (1 / 4);

/** A square of the panorama. `strip` counts clockwise from north and does not wrap; `row` counts up from level. */
export interface PatchSpot {
  strip: number;
  row: number;
}

/** Filtering blurs a picture that is no finer than the screen. */
const OVERSAMPLING = 1.1;

/** The pixels to a radian that a sharp view needs. A wide one stretches toward its edges. */
export function densityFor(camera: Camera, pixelRatio: number): number {
  const halfPt = Math.max(camera.widthPt, camera.heightPt) / 2;
  return Math.hypot(focalLengthPt(camera), halfPt) * pixelRatio * OVERSAMPLING;
}

/** The number of strips round the circle that gives at least this many pixels to a radian. */
function stripsFor(pixelsPerRad: number): number {
  const exact = (2 * Math.PI * pixelsPerRad) / PATCH_INNER_PX;
  const step = Math.ceil(Math.log(exact) / Math.log(GRID_RATIO) - 0.25);
  return Math.max(4, Math.round(GRID_RATIO ** step));
}

export function spotRect(strips: number, { strip, row }: PatchSpot): AngleRect {
  const sideDeg = 360 / strips;
  return {
    left: strip * sideDeg,
    right: (strip + 1) * sideDeg,
    bottom: row * sideDeg,
    top: (row + 1) * sideDeg,
  };
}

export function spotsIn(strips: number, rect: AngleRect): PatchSpot[] {
  const sideDeg = 360 / strips;
  const spots = [];
  for (
    let strip = Math.floor(rect.left / sideDeg);
    strip * sideDeg < rect.right;
    strip++
  ) {
    for (
      let row = Math.floor(rect.bottom / sideDeg);
      row * sideDeg < rect.top;
      row++
    ) {
      spots.push({ strip, row });
    }
  }
  return spots;
}

/** As `stripsFor`, but coarser where the view would need more patches than this, as it does straight down. */
export function stripsWithin(
  pixelsPerRad: number,
  view: AngleRect,
  maxPatches: number,
): number {
  const patchesAt = (strips: number): number =>
    (((view.right - view.left) * strips) / 360 + 1) *
    (((view.top - view.bottom) * strips) / 360 + 1);
  let density = pixelsPerRad;
  while (patchesAt(stripsFor(density)) > maxPatches) {
    density /= GRID_RATIO;
  }
  return stripsFor(density);
}
