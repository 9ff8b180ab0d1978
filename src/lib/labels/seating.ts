import { clash } from './clash';
import type { Pose } from './pose';
import type { Spacing } from './spacing';

/** A label on the chart, which can change its pose to make way for another. */
export interface Seat {
  pose: Pose;
  /** The poses it may move to, best first. */
  moves: Pose[];
  links: Link[];
  /** It is being fitted, so it can't be asked to make way. */
  pinned: boolean;
}

/** A label near enough to get in the way, and where its dot is from here. */
export interface Link {
  other: Seat;
  dx: number;
  dy: number;
  spacing: Spacing;
}

/** A new leader often has to pass between two labels. */
const MAX_BLOCKERS = 2;
const MAX_CHAIN = 3;

function clashes(pose: Pose, { other, dx, dy, spacing }: Link): boolean {
  const inSky = pose.sky !== null;
  let gaps = spacing.mixed;
  if (inSky === (other.pose.sky !== null)) {
    gaps = inSky ? spacing.bothInSky : spacing.bothOnPlates;
  }
  return clash(pose, other.pose, dx, dy, gaps);
}

/** Infinite if there are more than `most`, or if one is pinned. */
function countBlockers({ links }: Seat, pose: Pose, most: number): number {
  let count = 0;
  for (let index = 0; index < links.length; index++) {
    const link = links[index];
    if (clashes(pose, link) && (++count > most || link.other.pinned)) {
      return Infinity;
    }
  }
  return count;
}

/** A depth-first search that moves blockers, and their blockers in turn. */
class Shuffle {
  private readonly undo: { seat: Seat; pose: Pose }[] = [];

  constructor(private effort: number) {}

  fit(seat: Seat, poses: Pose[], chain: number): boolean {
    const most = chain > 0 && this.effort > 0 ? MAX_BLOCKERS : 0;
    const counts: number[] = [];
    this.effort--;
    this.undo.push({ seat, pose: seat.pose });
    for (let index = 0; index < poses.length; index++) {
      counts.push(countBlockers(seat, poses[index], most));
      if (counts[index] === 0) {
        seat.pose = poses[index];
        return true;
      }
    }
    for (let blockers = 1; blockers <= most; blockers++) {
      for (let index = 0; index < poses.length && this.effort > 0; index++) {
        if (
          counts[index] === blockers &&
          this.force(seat, poses[index], chain)
        ) {
          return true;
        }
      }
    }
    return false;
  }

  private force(seat: Seat, pose: Pose, chain: number): boolean {
    const mark = this.undo.length;
    this.undo.push({ seat, pose: seat.pose });
    seat.pose = pose;
    seat.pinned = true;
    const cleared = seat.links.every(
      link =>
        !clashes(pose, link) ||
        this.fit(link.other, link.other.moves, chain - 1),
    );
    seat.pinned = false;
    if (!cleared) {
      for (const step of this.undo.splice(mark).reverse()) {
        step.seat.pose = step.pose;
      }
    }
    return cleared;
  }
}

/**
 * Gives the seat the first free pose, or else asks up to `effort` others to move,
 * the shortest chain of moves first. On failure everything is as it was.
 */
export function takeSeat(seat: Seat, poses: Pose[], effort: number): boolean {
  const shuffle = new Shuffle(effort);
  const longest = effort > 0 ? MAX_CHAIN : 1;
  for (let chain = 1; chain <= longest; chain++) {
    if (shuffle.fit(seat, poses, chain)) {
      return true;
    }
  }
  return false;
}
