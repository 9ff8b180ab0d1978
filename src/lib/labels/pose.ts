import type { ScreenRect } from '../camera/look';
import type { Direction } from '../geodesy/earth';
import type { Caption } from './caption';
import type { Chart } from './chart';
import { isSummit, type Subject } from './subject';

/** A label's box and the span of its leader, measured from its dot. */
export interface Figure {
  box: ScreenRect;
  leaderTopPt: number;
  leaderBottomPt: number;
}

/** One way to hang a label on its dot. */
export interface Pose extends Figure {
  /** Bare text in the sky, to one side of the leader; or text on a plate. */
  form: 'left' | 'right' | 'plate';
  /** For text in the sky: its row, and the highest terrain beneath it. */
  sky: { rowDeg: number; crest: Direction } | null;
}

export const LEADER_TO_TEXT_PT = 5;
export const PLATE_WORD_GAP_PT = 5;
/** Text in the sky stays this far above its dot and the skyline. */
export const SKY_GAP_PT = 7;

const MAX_LEADER_PT = 175;
const MAX_TELESCOPE_LEADER_PT = 320;
/** A summit this far below the skyline is named where it stands. */
const FOREGROUND_PT = 64;
/** Nearer the skyline than this, a plate would hide the range behind it. */
const PLATE_ROOM_PT = 34;
/** Leaders of plates, best first; a negative one hangs its plate below the dot. */
const PLATE_LEADERS_PT = [9, -9];
const MORE_PLATE_LEADERS_PT = [9, -9, -38, 38, -67, -96];
const BADGE_STEP_PT = 8;
const BADGE_STEPS = 24;

/** The highest point of the skyline from one bearing clockwise to another. */
function crestBetween(
  skylineDeg: Float32Array,
  fromDeg: number,
  toDeg: number,
): Direction {
  const count = skylineDeg.length;
  const perDeg = count / 360;
  let elevationDeg = -90;
  let bearingDeg = fromDeg;
  const last = Math.ceil(toDeg * perDeg);
  for (let step = Math.floor(fromDeg * perDeg); step <= last; step++) {
    const here = skylineDeg[(step + count) % count];
    if (here > elevationDeg) {
      elevationDeg = here;
      bearingDeg = step / perDeg;
    }
  }
  return { bearingDeg, elevationDeg };
}

/** Lists the poses open to each subject on one chart. */
export class Poser {
  constructor(
    private readonly chart: Chart,
    private readonly skylineDeg: Float32Array,
  ) {}

  /** Whether a plate is out of the question, because there is sky just above. */
  needsSky(subject: Subject): boolean {
    const { ptPerDeg, rowPt, topRow, telescope } = this.chart;
    const depthPt = this.depthPt(subject);
    const skylinePt = subject.direction.elevationDeg * ptPerDeg + depthPt;
    return (
      subject.role === 'summit' &&
      !telescope &&
      depthPt < PLATE_ROOM_PT &&
      skylinePt + SKY_GAP_PT <= (topRow - 1) * rowPt
    );
  }

  /** Best first. */
  posesOf(subject: Subject, caption: Caption): Pose[] {
    if (subject.role === 'compass') {
      return badgePoses(caption);
    }
    if (!isSummit(subject)) {
      return this.platePoses(subject, caption);
    }
    const inSky = this.skyPoses(subject, caption);
    if (this.needsSky(subject) && inSky.length > 0) {
      return inSky;
    }
    const plates = this.platePoses(subject, caption);
    return this.depthPt(subject) > FOREGROUND_PT && subject.role !== 'major'
      ? plates.concat(this.chart.telescope ? inSky : [])
      : inSky.concat(plates);
  }

  /** How far below the skyline the subject's dot lies. */
  private depthPt({ direction }: Subject): number {
    const { bearingDeg, elevationDeg } = direction;
    const crest = crestBetween(this.skylineDeg, bearingDeg, bearingDeg);
    return Math.max(0, crest.elevationDeg - elevationDeg) * this.chart.ptPerDeg;
  }

  private skyPoses({ direction }: Subject, caption: Caption): Pose[] {
    const { ptPerDeg, rowPt, topRow, telescope } = this.chart;
    const { bearingDeg, elevationDeg } = direction;
    const width =
      LEADER_TO_TEXT_PT +
      Math.max(caption.name.widthPt, caption.height?.widthPt ?? 0);
    const height = caption.name.heightPt + (caption.height?.heightPt ?? 0);
    const dotPt = elevationDeg * ptPerDeg;
    const reachPt = telescope ? MAX_TELESCOPE_LEADER_PT : MAX_LEADER_PT;
    const lastRow = Math.min(topRow, (dotPt + reachPt - height) / rowPt);
    const poses: Pose[] = [];
    for (const form of ['right', 'left'] as const) {
      const x = form === 'right' ? 0 : -width;
      const crest = crestBetween(
        this.skylineDeg,
        bearingDeg + x / ptPerDeg,
        bearingDeg + (x + width) / ptPerDeg,
      );
      const floorPt = Math.max(crest.elevationDeg * ptPerDeg, dotPt);
      const firstRow = Math.ceil((floorPt + SKY_GAP_PT) / rowPt);
      for (let row = firstRow; row <= lastRow; row++) {
        const y = dotPt - row * rowPt - height;
        poses.push({
          box: { x, y, width, height },
          leaderTopPt: y,
          leaderBottomPt: 0,
          form,
          sky: { rowDeg: (row * rowPt) / ptPerDeg, crest },
        });
      }
    }
    return poses.sort((a, b) => b.box.y - a.box.y);
  }

  private platePoses(subject: Subject, caption: Caption): Pose[] {
    const { ptPerDeg, rowPt, topRow, telescope } = this.chart;
    const { width, height } = plateSize(subject, caption);
    const headroomPt =
      (topRow + 1) * rowPt - subject.direction.elevationDeg * ptPerDeg;
    const insistent =
      telescope || subject.role === 'major' || subject.role === 'user';
    const leadersPt = insistent ? MORE_PLATE_LEADERS_PT : PLATE_LEADERS_PT;
    const inset = height / 2;
    const poses: Pose[] = [];
    for (const leaderPt of leadersPt) {
      const y = leaderPt > 0 ? -leaderPt - height : -leaderPt;
      if (leaderPt < 0 || -y <= headroomPt) {
        for (const x of [-width / 2, -inset, inset - width]) {
          poses.push(plate({ x, y, width, height }));
        }
      }
    }
    // The user may stand on a summit, whose own label needs the space above.
    return subject.role === 'user'
      ? poses.sort((a, b) => Math.sign(b.box.y) - Math.sign(a.box.y))
      : poses;
  }
}

function plate(box: ScreenRect): Pose {
  return {
    box,
    leaderTopPt: Math.min(0, box.y),
    leaderBottomPt: Math.max(0, box.y),
    form: 'plate',
    sky: null,
  };
}

function plateSize(
  { role }: Subject,
  caption: Caption,
): { width: number; height: number } {
  const paddingPt = role === 'town' || role === 'lake' ? 2 : 4;
  const height = caption.name.heightPt + 2 * paddingPt;
  const detailPt = caption.height
    ? PLATE_WORD_GAP_PT + caption.height.widthPt
    : 0;
  return { width: caption.name.widthPt + detailPt + height * 0.75, height };
}

/** On the horizon, or stepping down from it. A badge has no leader. */
function badgePoses({ name }: Caption): Pose[] {
  const height = name.heightPt + 6;
  const width = Math.max(height, name.widthPt + height / 2);
  return Array.from({ length: BADGE_STEPS }, (_, step): Pose => {
    const middle = step * BADGE_STEP_PT;
    return {
      box: { x: -width / 2, y: middle - height / 2, width, height },
      leaderTopPt: middle,
      leaderBottomPt: middle,
      form: 'plate',
      sky: null,
    };
  });
}
