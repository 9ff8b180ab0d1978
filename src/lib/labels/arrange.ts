import type { Camera, ScreenPoint } from '../camera/look';
import type { Caption } from './caption';
import { clash, type Gaps } from './clash';
import type { PlannedLabel } from './plan';
import { isSamePose, type Figure, type Pose } from './pose';
import { raisedTo, type Stage } from './stage';
import type { Subject } from './subject';

/** A label on the level screen (see `Room`). */
export interface ShownLabel extends Figure {
  subject: Subject;
  caption: Caption;
  pose: Pose;
  /** All that are open to it, best first. */
  poses: Pose[];
  dot: ScreenPoint;
}

const TOUCHING: Gaps = {
  acrossPt: 2,
  downPt: 0.25,
  besideLeaderPt: 1.5,
  beyondLeaderPt: 0.25,
  leadersPt: 1,
};
const COMFORTABLE: Gaps = {
  acrossPt: 10,
  downPt: 0.25,
  besideLeaderPt: 6,
  beyondLeaderPt: 0.25,
  leadersPt: 6,
};
/** A label comes, or comes back, only with this much to spare, so a shaky hand can't toggle it. */
const HYSTERESIS_PT = 8;
/** This many of the best labels on screen look for another pose as soon as their dot appears. */
const EAGER_COUNT = 5;
/** A displaced major summit takes the place of lesser ones this near: they would pass for it. */
const OUSTING_REACH_PT = 32;
/** Labels this far off the screen still hold up the ones above them. */
const OFFSTAGE_PT = 240;
const STACK_GAP_PT = 4;

function posed(
  { subject, caption, poses }: PlannedLabel,
  pose: Pose,
  dot: ScreenPoint,
  stage: Stage,
): ShownLabel {
  const { box, leaderTopPt, leaderBottomPt } = stage.figureOf(
    subject,
    pose,
    dot,
  );
  return {
    subject,
    caption,
    pose,
    poses,
    dot,
    box,
    leaderTopPt,
    leaderBottomPt,
  };
}

function nearScreen(plan: PlannedLabel[], stage: Stage): ShownLabel[] {
  const { widthPt, heightPt } = stage.camera;
  const reachPt = Math.hypot(widthPt, heightPt) / 2 + OFFSTAGE_PT;
  return plan.flatMap(label => {
    const dot = stage.dotOf(label.subject);
    return dot &&
      Math.hypot(dot.x - widthPt / 2, dot.y - heightPt / 2) < reachPt
      ? posed(label, label.pose, dot, stage)
      : [];
  });
}

function levelDeg({ pose, subject }: ShownLabel): number {
  return pose.sky?.rowDeg ?? subject.direction.elevationDeg;
}

/** Towards the sides the lens lifts the terrain into the lowest row; the rows above give way. */
function stack(labels: ShownLabel[]): void {
  const upwards = labels
    .filter(({ subject }) => subject.anchor)
    .sort((a, b) => levelDeg(a) - levelDeg(b));
  for (const upper of upwards.filter(({ pose }) => pose.sky)) {
    const { dot, box } = upper;
    let bottomPt = box.y + box.height;
    for (const under of upwards) {
      if (levelDeg(under) >= levelDeg(upper)) {
        break;
      }
      const left = under.dot.x + under.box.x - dot.x - box.x;
      const apartPt = Math.max(left - box.width, -left - under.box.width);
      // Easing off with distance keeps the movement smooth.
      const easePt = 4 * Math.max(0, apartPt - TOUCHING.acrossPt);
      const topPt = under.dot.y + under.box.y - dot.y;
      bottomPt = Math.min(bottomPt, topPt - STACK_GAP_PT + easePt);
    }
    Object.assign(upper, raisedTo(upper.pose, bottomPt));
  }
}

/** Never in the middle half of the screen, where a label must not come and go. */
function ousts(
  label: ShownLabel,
  other: ShownLabel,
  { widthPt }: Camera,
): boolean {
  return (
    Math.abs(other.dot.x - widthPt / 2) > widthPt / 4 &&
    label.subject.role === 'major' &&
    other.subject.role === 'summit' &&
    Math.abs(other.dot.x - label.dot.x) < OUSTING_REACH_PT
  );
}

class Arrangement {
  shown: ShownLabel[] = [];

  constructor(
    private readonly stage: Stage,
    /** As planned, on the screen or just off it. */
    private readonly planned: ShownLabel[],
    private readonly earlier: Map<string, ShownLabel> | null,
  ) {}

  showAsPlanned(label: ShownLabel): boolean {
    const fits =
      this.isInRoom(label) && this.blockers(label, TOUCHING).length === 0;
    if (fits) {
      this.shown.push(label);
    }
    return fits;
  }

  /** Flips or drops a label that an edge or a control has displaced. */
  showOtherwise(label: ShownLabel, eager: boolean): void {
    if (this.earlier && !this.earlier.has(label.subject.id) && !eager) {
      return;
    }
    const options = label.poses
      .map(pose => posed(label, pose, label.dot, this.stage))
      .filter(option => this.isInRoom(option) && !this.isPromised(option))
      .map(option => {
        const held = this.isHeld(option);
        const blockers = this.blockers(option, held ? TOUCHING : COMFORTABLE);
        const cost = held ? -1 : blockers.length + (option.pose.sky ? 0 : 1.5);
        return { option, blockers, cost };
      })
      .filter(({ blockers }) =>
        blockers.every(other => ousts(label, other, this.stage.camera)),
      )
      .sort((a, b) => a.cost - b.cost);
    if (options.length > 0) {
      const [{ option, blockers }] = options;
      this.shown = this.shown.filter(other => !blockers.includes(other));
      this.shown.push(option);
      blockers.forEach(other => this.showOtherwise(other, false));
    }
  }

  /** A lesser summit keeps out of room that is planned for another, or it would blink when that one comes. */
  private isPromised(label: ShownLabel): boolean {
    const { x, y } = label.dot;
    return (
      label.subject.role === 'summit' &&
      this.planned.some(
        other =>
          other.subject !== label.subject &&
          other.pose.sky &&
          clash(label, other, other.dot.x - x, other.dot.y - y, TOUCHING),
      )
    );
  }

  /** It hung this way in the last frame. */
  private isHeld({ subject, pose }: ShownLabel): boolean {
    const before = this.earlier?.get(subject.id);
    return before !== undefined && isSamePose(before.pose, pose);
  }

  private isInRoom(label: ShownLabel): boolean {
    const settled = !this.earlier || this.isHeld(label);
    return this.stage.holds(label, label.dot, settled ? 0 : HYSTERESIS_PT);
  }

  private blockers(label: ShownLabel, gaps: Gaps): ShownLabel[] {
    const { x, y } = label.dot;
    return this.shown.filter(other =>
      clash(label, other, other.dot.x - x, other.dot.y - y, gaps),
    );
  }
}

/**
 * The part of a plan that one camera shows, best first, clear of edges, controls and
 * each other. `earlier` is the last frame's, or null to start afresh.
 */
export function arrange(
  plan: PlannedLabel[],
  stage: Stage,
  earlier: ShownLabel[] | null,
): ShownLabel[] {
  const near = nearScreen(plan, stage);
  stack(near);
  const arrangement = new Arrangement(
    stage,
    near,
    earlier && new Map(earlier.map(label => [label.subject.id, label])),
  );
  const inView = near.filter(({ dot, leaderBottomPt }) =>
    stage.shows({ x: dot.x, y: dot.y + leaderBottomPt }),
  );
  for (const label of inView.filter(each => !arrangement.showAsPlanned(each))) {
    arrangement.showOtherwise(label, inView.indexOf(label) < EAGER_COUNT);
  }
  return arrangement.shown.sort((a, b) => b.subject.rank - a.subject.rank);
}
