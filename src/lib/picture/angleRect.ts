import type { Camera } from '../camera/look';
import { projector, unproject } from '../camera/projection';
import { wrap180 } from '../geodesy/earth';

/** Part of the panorama, in degrees. `left` and `right` are bearings, and do not wrap. */
export interface AngleRect {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

const EDGE_STEPS = 8;

/** The bearings and elevations that a camera's screen spans. */
export function rectOnScreen(camera: Camera): AngleRect {
  const { widthPt, heightPt, headingDeg } = camera;
  const rect = { left: 0, right: 0, bottom: 90, top: -90 };
  const include = (x: number, y: number): void => {
    const { bearingDeg, elevationDeg } = unproject(camera, { x, y });
    const turnDeg = wrap180(bearingDeg - headingDeg);
    rect.left = Math.min(rect.left, turnDeg);
    rect.right = Math.max(rect.right, turnDeg);
    rect.bottom = Math.min(rect.bottom, elevationDeg);
    rect.top = Math.max(rect.top, elevationDeg);
  };
  for (let step = 0; step <= EDGE_STEPS; step++) {
    const share = step / EDGE_STEPS;
    include(share * widthPt, 0);
    include(share * widthPt, heightPt);
    include(0, share * heightPt);
    include(widthPt, share * heightPt);
  }
  const project = projector(camera);
  for (const elevationDeg of [-90, 90]) {
    const pole = project({ bearingDeg: 0, elevationDeg });
    if (
      pole &&
      pole.x >= 0 &&
      pole.x <= widthPt &&
      pole.y >= 0 &&
      pole.y <= heightPt
    ) {
      rect.left = -180;
      rect.right = 180;
      rect.bottom = Math.min(rect.bottom, elevationDeg);
      rect.top = Math.max(rect.top, elevationDeg);
    }
  }
  // With roll, an edge can bulge a little between the points that were tried.
  const spare = camera.rollDeg === 0 ? 0.002 : 0.02;
  return grown(turned(rect, headingDeg), spare, spare);
}

export function turned(rect: AngleRect, byDeg: number): AngleRect {
  return { ...rect, left: rect.left + byDeg, right: rect.right + byDeg };
}

/** Wider and taller by these shares on each side, up to the whole sphere. */
export function grown(
  rect: AngleRect,
  across: number,
  upDown: number,
): AngleRect {
  const width = rect.right - rect.left;
  const sideDeg = Math.min(width * across, (360 - width) / 2);
  const endDeg = (rect.top - rect.bottom) * upDown;
  return {
    left: rect.left - sideDeg,
    right: rect.right + sideDeg,
    bottom: Math.max(-90, rect.bottom - endDeg),
    top: Math.min(90, rect.top + endDeg),
  };
}

export function overlap(a: AngleRect, b: AngleRect): AngleRect | null {
  const left = Math.max(a.left, b.left);
  const right = Math.min(a.right, b.right);
  const bottom = Math.max(a.bottom, b.bottom);
  const top = Math.min(a.top, b.top);
  return right - left > 1e-9 && top - bottom > 1e-9
    ? { left, right, bottom, top }
    : null;
}

/** What is left of `whole` round `hole`, which lies inside it. */
export function without(whole: AngleRect, hole: AngleRect): AngleRect[] {
  return [
    { ...whole, right: hole.left },
    { ...whole, left: hole.right },
    { ...hole, bottom: whole.bottom, top: hole.bottom },
    { ...hole, bottom: hole.top, top: whole.top },
  ].filter(part => overlap(part, whole));
}
