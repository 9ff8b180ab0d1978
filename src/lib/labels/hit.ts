import type { ScreenPoint, ScreenRect } from '../camera/look';

export interface Target {
  box: ScreenRect;
  dot: ScreenPoint;
}

/** Half of a thumb's 44 points. */
const REACH_PT = 22;

/** Infinite beyond a thumb-sized target round the box. */
function missPt({ x, y, width, height }: ScreenRect, at: ScreenPoint): number {
  const across = Math.abs(at.x - x - width / 2);
  const down = Math.abs(at.y - y - height / 2);
  const reaches =
    across <= Math.max(REACH_PT, width / 2 + REACH_PT / 2) &&
    down <= Math.max(REACH_PT, height / 2 + REACH_PT / 2);
  return reaches
    ? Math.hypot(
        Math.max(0, across - width / 2),
        Math.max(0, down - height / 2),
      )
    : Infinity;
}

/** The target whose text or dot is nearest to a tap, if any is within a thumb's reach. */
export function nearestTarget<T extends Target>(
  targets: T[],
  at: ScreenPoint,
): T | null {
  let nearest: T | null = null;
  let leastPt = Infinity;
  for (const target of targets) {
    const offPt = Math.min(
      missPt(target.box, at),
      missPt({ ...target.dot, width: 0, height: 0 }, at),
    );
    if (offPt < leastPt) {
      nearest = target;
      leastPt = offPt;
    }
  }
  return nearest;
}
