import type { Figure } from './pose';

/** The least room between the parts of two labels. */
export interface Gaps {
  /** Between boxes side by side, and one above the other. */
  acrossPt: number;
  downPt: number;
  /** Beside a leader, and beyond either of its ends. */
  besideLeaderPt: number;
  beyondLeaderPt: number;
  /** Between two leaders that run alongside each other. */
  leadersPt: number;
}

function crossesBox(
  line: Figure,
  { box }: Figure,
  lineX: number,
  lineY: number,
  gaps: Gaps,
): boolean {
  return (
    lineX > box.x - gaps.besideLeaderPt &&
    lineX < box.x + box.width + gaps.besideLeaderPt &&
    lineY + line.leaderBottomPt > box.y - gaps.beyondLeaderPt &&
    lineY + line.leaderTopPt < box.y + box.height + gaps.beyondLeaderPt
  );
}

/** Whether two labels get in each other's way, with b's dot at (dx, dy) from a's. */
export function clash(
  a: Figure,
  b: Figure,
  dx: number,
  dy: number,
  gaps: Gaps,
): boolean {
  const left = dx + b.box.x - a.box.x;
  const top = dy + b.box.y - a.box.y;
  return (
    (left < a.box.width + gaps.acrossPt &&
      -left < b.box.width + gaps.acrossPt &&
      top < a.box.height + gaps.downPt &&
      -top < b.box.height + gaps.downPt) ||
    crossesBox(b, a, dx, dy, gaps) ||
    crossesBox(a, b, -dx, -dy, gaps) ||
    (Math.abs(dx) < gaps.leadersPt &&
      dy + b.leaderTopPt < a.leaderBottomPt &&
      dy + b.leaderBottomPt > a.leaderTopPt)
  );
}
