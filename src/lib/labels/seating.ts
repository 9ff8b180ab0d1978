import { clash } from './clash';
import type { Pose } from './pose';
import type { Spacing } from './spacing';

/** Some of a label's poses: bit n stands for the nth, so all are tried at once. At most 31. */
export type PoseSet = number;

/** A label near enough to get in the way, and where its dot is from here. */
interface Link {
  other: Seat;
  dx: number;
  dy: number;
  spacing: Spacing;
  /** For each pose of the other, the poses here that it blocks; filled in on demand. */
  blocked: PoseSet[];
}

interface Search {
  effort: number;
  undo: { seat: Seat; at: number }[];
}

const UNKNOWN = -1;
const MAX_CHAIN = 3;

function firstOf(set: PoseSet): number {
  return 31 - Math.clz32(set & -set);
}

/** A label on the chart, which can change its pose to make way for another. */
export class Seat {
  /** The poses it may be pushed to. */
  moves: PoseSet = 0;
  /** It can't be asked to make way just now. */
  pinned = false;
  private at = 0;
  private links: Link[] = [];

  /** Poses come best first. */
  constructor(readonly poses: Pose[]) {}

  get pose(): Pose {
    return this.poses[this.at];
  }

  where(test: (pose: Pose) => boolean): PoseSet {
    return this.poses.reduce(
      (set, pose, index) => (test(pose) ? set | (1 << index) : set),
      0,
    );
  }

  link(other: Seat, dx: number, dy: number, spacing: Spacing): void {
    const unknown = (seat: Seat): PoseSet[] =>
      new Array(seat.poses.length).fill(UNKNOWN);
    this.links.push({ other, dx, dy, spacing, blocked: unknown(other) });
    other.links.push({
      other: this,
      dx: -dx,
      dy: -dy,
      spacing,
      blocked: unknown(this),
    });
  }

  leave(): void {
    for (const { other } of this.links) {
      other.links = other.links.filter(link => link.other !== this);
    }
  }

  /**
   * Takes the best free pose of a set, or else asks others to move, up to `effort`
   * times and the shortest chain of moves first. On failure everything is as it was.
   */
  take(set: PoseSet, effort: number): boolean {
    const search: Search = { effort, undo: [] };
    for (let chain = 1; chain <= MAX_CHAIN; chain++) {
      if (this.fit(set, chain, search)) {
        return true;
      }
      if (search.effort <= 0) {
        break;
      }
    }
    return false;
  }

  private blockedBy(link: Link): PoseSet {
    const { other, dx, dy, spacing, blocked } = link;
    if (blocked[other.at] === UNKNOWN) {
      const theirs = other.pose;
      const alike = theirs.sky ? spacing.bothInSky : spacing.bothOnPlates;
      let set = 0;
      for (let index = 0; index < this.poses.length; index++) {
        const pose = this.poses[index];
        const gaps = !pose.sky === !theirs.sky ? alike : spacing.mixed;
        set |= clash(pose, theirs, dx, dy, gaps) ? 1 << index : 0;
      }
      blocked[other.at] = set;
    }
    return blocked[other.at];
  }

  private fit(set: PoseSet, chain: number, search: Search): boolean {
    let once = 0;
    let twice = 0;
    // A new leader often has to pass between two labels; three are too many to move.
    let hopeless = chain > 0 ? 0 : set;
    for (let index = 0; index < this.links.length; index++) {
      const link = this.links[index];
      const blocked = this.blockedBy(link);
      hopeless |= link.other.pinned ? blocked : twice & blocked;
      twice |= once & blocked;
      once |= blocked;
    }
    search.effort--;
    if (set & ~once) {
      search.undo.push({ seat: this, at: this.at });
      this.at = firstOf(set & ~once);
      return true;
    }
    return (
      this.forceOneOf(set & ~hopeless & ~twice, chain, search) ||
      this.forceOneOf(set & ~hopeless & twice, chain, search)
    );
  }

  private forceOneOf(set: PoseSet, chain: number, search: Search): boolean {
    const { undo } = search;
    const mark = undo.length;
    for (let left = set; left && search.effort > 0; left &= left - 1) {
      undo.push({ seat: this, at: this.at });
      this.at = firstOf(left);
      this.pinned = true;
      const cleared = this.links.every(
        link =>
          !(this.blockedBy(link) & (1 << this.at)) ||
          link.other.fit(link.other.moves, chain - 1, search),
      );
      this.pinned = false;
      if (cleared) {
        return true;
      }
      for (const { seat, at } of undo.splice(mark).reverse()) {
        seat.at = at;
      }
    }
    return false;
  }
}
