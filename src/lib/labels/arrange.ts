import type { Camera, ScreenPoint, ScreenRect } from '../camera/look';
import { projector } from '../camera/projection';
import {
  directionTo,
  RAD_PER_DEG,
  type Direction,
  type GeoPoint,
} from '../geodesy/earth';
import { lerp } from '../maths';
import type { Caption } from './caption';
import { clash, type Gaps } from './clash';
import type { PlannedLabel } from './plan';
import { SKY_GAP_PT, type Figure, type Pose } from './pose';
import { Room } from './room';
import type { Subject } from './subject';

/** A label on the level screen (see `Room`). */
export interface ShownLabel extends Figure {
  subject: Subject;
  caption: Caption;
  pose: Pose;
  dot: ScreenPoint;
}

export interface View {
  camera: Camera;
  eye: GeoPoint;
  keepClear: ScreenRect[];
}

interface Candidate {
  label: PlannedLabel;
  /** In the planned pose. */
  planned: ShownLabel;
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
  beyondLeaderPt: 4,
  leadersPt: 6,
};
/** A label comes, or comes back, only with this much to spare, so a shaky hand can't toggle it. */
const HYSTERESIS_PT = 8;
/** This many of the best labels on screen look for another pose as soon as their dot appears. */
const EAGER_COUNT = 5;
/** A displaced major summit takes the place of lesser ones this near: they would pass for it. */
const OUSTING_REACH_PT = 24;
/** Labels this far off the screen still hold up the ones above them. */
const OFFSTAGE_PT = 240;
const STACK_GAP_PT = 1;

export function dotOf(
  { anchor, direction }: Subject,
  eye: GeoPoint,
  project: (direction: Direction) => ScreenPoint | null,
): ScreenPoint | null {
  return project(anchor ? directionTo(eye, anchor) : direction);
}

function raisedTo(label: ShownLabel, bottomPt: number): ShownLabel {
  const y = bottomPt - label.box.height - label.dot.y;
  return { ...label, box: { ...label.box, y }, leaderTopPt: y };
}

function bottomOf({ dot, box }: ShownLabel): number {
  return dot.y + box.y + box.height;
}

/** Towards the sides the lens lifts the skyline into the lowest row; the rows above give way. */
function stack(candidates: Candidate[]): void {
  const rowOf = ({ planned }: Candidate): number =>
    planned.pose.sky?.rowDeg ?? planned.subject.direction.elevationDeg;
  const upwards = candidates
    .filter(({ planned }) => planned.subject.anchor)
    .sort((a, b) => rowOf(a) - rowOf(b));
  for (const upper of upwards.filter(({ planned }) => planned.pose.sky)) {
    const { dot, box } = upper.planned;
    let bottomPt = bottomOf(upper.planned);
    for (const lower of upwards) {
      if (rowOf(lower) >= rowOf(upper)) {
        break;
      }
      const under = lower.planned;
      const left = under.dot.x + under.box.x - dot.x - box.x;
      const apartPt = Math.max(left - box.width, -left - under.box.width);
      // Easing off with distance keeps the movement smooth.
      const easePt = 4 * Math.max(0, apartPt - TOUCHING.acrossPt);
      bottomPt = Math.min(
        bottomPt,
        under.dot.y + under.box.y - STACK_GAP_PT + easePt,
      );
    }
    upper.planned = raisedTo(upper.planned, bottomPt);
  }
}

function ousts(label: ShownLabel, other: ShownLabel): boolean {
  return (
    label.subject.role === 'major' &&
    other.subject.rank < label.subject.rank &&
    Math.abs(other.dot.x - label.dot.x) < OUSTING_REACH_PT
  );
}

class Arrangement {
  shown: ShownLabel[] = [];
  private readonly room: Room;
  private readonly project: (direction: Direction) => ScreenPoint | null;

  constructor(
    private readonly view: View,
    /** Null on the first frame of a plan made afresh. */
    private readonly earlier: Map<string, ShownLabel> | null,
  ) {
    this.room = new Room(view.camera, view.keepClear);
    this.project = projector({ ...view.camera, rollDeg: 0 });
  }

  candidates(plan: PlannedLabel[]): Candidate[] {
    const { camera, eye } = this.view;
    const reachPt =
      Math.hypot(camera.widthPt, camera.heightPt) / 2 + OFFSTAGE_PT;
    const isNear = (dot: ScreenPoint | null): dot is ScreenPoint =>
      dot !== null &&
      Math.abs(dot.x - camera.widthPt / 2) < reachPt &&
      Math.abs(dot.y - camera.heightPt / 2) < reachPt;
    const candidates: Candidate[] = [];
    for (const label of plan) {
      const dot = dotOf(label.subject, eye, this.project);
      if (isNear(dot)) {
        candidates.push({ label, planned: this.posed(label, label.pose, dot) });
      }
    }
    stack(candidates);
    return candidates;
  }

  hasDotInView({ planned }: Candidate): boolean {
    const y = planned.subject.anchor ? 0 : planned.leaderTopPt;
    return this.room.holds(planned.dot, { x: 0, y, width: 0, height: 0 }, 0);
  }

  showAsPlanned({ planned }: Candidate): boolean {
    const fits =
      this.isInRoom(planned) && this.blockers(planned, TOUCHING).length === 0;
    if (fits) {
      this.shown.push(planned);
    }
    return fits;
  }

  /** Flips or drops a label that an edge or a control has displaced. */
  showOtherwise({ label, planned }: Candidate, eager: boolean): void {
    const before = this.earlier?.get(label.subject.id);
    if (this.earlier && !before && !eager) {
      return;
    }
    const options = label.poses
      .map(pose => this.posed(label, pose, planned.dot))
      .filter(option => this.isInRoom(option))
      .map(option => {
        const held = before !== undefined && isSamePose(before, option);
        const blockers = this.blockers(option, held ? TOUCHING : COMFORTABLE);
        return { option, held, blockers };
      })
      .filter(({ blockers }) => blockers.every(other => ousts(planned, other)))
      .sort(
        (a, b) =>
          Number(b.held) - Number(a.held) ||
          a.blockers.length - b.blockers.length,
      );
    if (options.length > 0) {
      const [{ option, blockers }] = options;
      this.shown = this.shown.filter(other => !blockers.includes(other));
      this.shown.push(option);
    }
  }

  private posed(
    { subject, caption }: PlannedLabel,
    pose: Pose,
    dot: ScreenPoint,
  ): ShownLabel {
    const { box, leaderTopPt, leaderBottomPt, sky } = pose;
    const label = {
      subject,
      caption,
      pose,
      dot,
      box,
      leaderTopPt,
      leaderBottomPt,
    };
    if (!sky) {
      return label;
    }
    // A row is drawn straight, at the height it has in the middle of the screen.
    const { headingDeg } = this.view.camera;
    const row = this.project({
      bearingDeg: headingDeg,
      elevationDeg: sky.rowDeg,
    });
    // Towards the sides, the same box covers fewer degrees of the skyline.
    const { bearingDeg } = subject.direction;
    const share = Math.cos((bearingDeg - headingDeg) * RAD_PER_DEG) ** 2;
    const crest = this.project({
      bearingDeg: lerp(bearingDeg, sky.crest.bearingDeg, share),
      elevationDeg: sky.crest.elevationDeg,
    });
    const floorPt = Math.min(dot.y, crest?.y ?? dot.y);
    return raisedTo(label, Math.min(row?.y ?? Infinity, floorPt - SKY_GAP_PT));
  }

  private isInRoom(label: ShownLabel): boolean {
    const before = this.earlier?.get(label.subject.id);
    const settled = !this.earlier || (before && isSamePose(before, label));
    const sparePt = settled ? 0 : HYSTERESIS_PT;
    const { dot, box, leaderTopPt, leaderBottomPt } = label;
    const height = leaderBottomPt - leaderTopPt;
    return (
      this.room.holds(dot, box, sparePt) &&
      this.room.holds(dot, { x: 0, y: leaderTopPt, width: 0, height }, sparePt)
    );
  }

  private blockers(label: ShownLabel, gaps: Gaps): ShownLabel[] {
    const { x, y } = label.dot;
    return this.shown.filter(other =>
      clash(label, other, other.dot.x - x, other.dot.y - y, gaps),
    );
  }
}

/** Poses of different plans are the same if they hang the label the same way. */
export function isSamePose(
  { pose: a }: ShownLabel,
  { pose: b }: ShownLabel,
): boolean {
  return (
    a.form === b.form &&
    a.box.x === b.box.x &&
    (a.sky ? a.sky.rowDeg === b.sky?.rowDeg : a.box.y === b.box.y)
  );
}

/** The part of a plan that one camera shows, best first, clear of edges, controls and each other. */
export function arrange(
  plan: PlannedLabel[],
  view: View,
  earlier: ShownLabel[] | null,
): ShownLabel[] {
  const arrangement = new Arrangement(
    view,
    earlier && new Map(earlier.map(label => [label.subject.id, label])),
  );
  const inView = arrangement
    .candidates(plan)
    .filter(candidate => arrangement.hasDotInView(candidate));
  const displaced = inView.filter(each => !arrangement.showAsPlanned(each));
  for (const candidate of displaced) {
    arrangement.showOtherwise(
      candidate,
      inView.indexOf(candidate) < EAGER_COUNT,
    );
  }
  return arrangement.shown.sort((a, b) => b.subject.rank - a.subject.rank);
}
