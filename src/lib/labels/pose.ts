import type { ScreenRect } from '../camera/look';
import type { Direction } from '../geodesy/earth';
import { linesOnPlate, type Caption, type Lines } from './caption';
import type { Chart } from './chart';
import { isInsistent, isSummit, type Subject } from './subject';

/** A label's box and the span of its leader, measured from its dot. */
export interface Figure {
  box: ScreenRect;
  leaderTopPt: number;
  leaderBottomPt: number;
}

/** One way to hang a label on its dot. */
export interface Pose extends Figure {
  /** Bare text in the sky, beside the leader or on top of it; or text on a plate. */
  form: 'left' | 'right' | 'centre' | 'plate';
  /** For text in the sky: its row, and the highest terrain beneath it. */
  sky: { rowDeg: number; crest: Direction } | null;
}

export const LEADER_TO_TEXT_PT = 5;
export const PLATE_WORD_GAP_PT = 5;
/** Text in the sky stays this far above its dot and the skyline. */
export const SKY_GAP_PT = 7;

/** Six rows of three forms, with the plates, stay within the 31 poses of a `PoseSet`. */
export const MAX_LEADER_PT = 185;
/** A summit this far below the skyline is named where it stands. */
const FOREGROUND_PT = 64;
/** Nearer the skyline than this, a plate would hide the range that is being named. */
const PLATE_DEPTH_PT = 16;
const PLATE_DEPTH_DEG = 1.6;
/** Leaders of plates, best first; a negative one hangs its plate below the dot. */
const PLATE_LEADERS_PT = [9, -9];
const MORE_PLATE_LEADERS_PT = [9, -9, -38, -67];
const BADGE_STEP_PT = 8;
const BADGE_STEPS = 24;

/** Poses of different plans are the same if they hang the label the same way. */
export function isSamePose(a: Pose, b: Pose): boolean {
  return (
    a.form === b.form &&
    a.box.x === b.box.x &&
    (a.sky ? a.sky.rowDeg === b.sky?.rowDeg : a.box.y === b.box.y)
  );
}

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
    /** White text keeps above this elevation where it can. */
    private readonly glowTopDeg: number,
    /** A lesser summit is not worth the terrain that a plate hides. */
    private readonly leastPlateRank: number,
  ) {}

  /** Where a subject's label may go, as far as that is known without measuring it. */
  homeOf(subject: Subject): 'sky' | 'plate' | 'either' | 'nowhere' {
    const { ptPerDeg, rowPt, topRow, telescope } = this.chart;
    if (!isSummit(subject)) {
      return 'plate';
    }
    if (telescope || subject.role === 'major') {
      return 'either';
    }
    const depthPt = this.depthPt(subject);
    const skylinePt = subject.direction.elevationDeg * ptPerDeg + depthPt;
    const worthPlate = subject.rank >= this.leastPlateRank;
    if (depthPt > FOREGROUND_PT || skylinePt + SKY_GAP_PT > topRow * rowPt) {
      return worthPlate ? 'plate' : 'nowhere';
    }
    const skyIsScant = skylinePt + SKY_GAP_PT > (topRow - 1) * rowPt;
    return worthPlate &&
      (depthPt >= Math.min(PLATE_DEPTH_PT, PLATE_DEPTH_DEG * ptPerDeg) ||
        skyIsScant)
      ? 'either'
      : 'sky';
  }

  /** Best first; there may be none. */
  posesOf(subject: Subject, caption: Caption): Pose[] {
    if (subject.role === 'compass') {
      return badgePoses(caption);
    }
    const home = this.homeOf(subject);
    const inSky = home === 'plate' ? [] : this.skyPoses(subject, caption);
    const plates = home === 'sky' ? [] : this.platePoses(subject, caption);
    return this.depthPt(subject) > FOREGROUND_PT && subject.role !== 'major'
      ? plates.concat(inSky)
      : inSky.concat(plates);
  }

  /** How far below the skyline the subject's dot lies. */
  private depthPt({ direction }: Subject): number {
    const { bearingDeg, elevationDeg } = direction;
    const crest = crestBetween(this.skylineDeg, bearingDeg, bearingDeg);
    return Math.max(0, crest.elevationDeg - elevationDeg) * this.chart.ptPerDeg;
  }

  private skyPoses(subject: Subject, caption: Caption): Pose[] {
    const { ptPerDeg, rowPt, topRow } = this.chart;
    const { bearingDeg, elevationDeg } = subject.direction;
    const width =
      LEADER_TO_TEXT_PT +
      Math.max(caption.name.widthPt, caption.height?.widthPt ?? 0);
    const height = caption.name.heightPt + (caption.height?.heightPt ?? 0);
    const dotPt = elevationDeg * ptPerDeg;
    const lastRow = Math.min(topRow, (dotPt + MAX_LEADER_PT - height) / rowPt);
    const darkRow = this.lowestDarkRow(
      dotPt + this.depthPt(subject) + MAX_LEADER_PT - height,
    );
    const poses: Pose[] = [];
    for (const form of ['right', 'left', 'centre'] as const) {
      const x = { right: 0, left: -width, centre: -width / 2 }[form];
      const crest = crestBetween(
        this.skylineDeg,
        bearingDeg + x / ptPerDeg,
        bearingDeg + (x + width) / ptPerDeg,
      );
      const floorPt = Math.max(crest.elevationDeg * ptPerDeg, dotPt);
      const firstRow = Math.max(
        darkRow,
        Math.ceil((floorPt + SKY_GAP_PT) / rowPt),
      );
      for (let row = firstRow; row <= lastRow; row++) {
        const y = dotPt - row * rowPt - height;
        poses.push({
          box: { x, y, width, height },
          leaderTopPt: form === 'centre' ? y + height : y,
          leaderBottomPt: 0,
          form,
          sky: { rowDeg: (row * rowPt) / ptPerDeg, crest },
        });
      }
    }
    // Text on top of its leader is the least tidy, so it comes last.
    return poses.sort(
      (a, b) =>
        Number(a.form === 'centre') - Number(b.form === 'centre') ||
        b.box.y - a.box.y,
    );
  }

  /** Three rows are always left. Where the glow fills them all, the ink turns dark instead. */
  private lowestDarkRow(highestPt: number): number {
    const { ptPerDeg, rowPt, topRow } = this.chart;
    const lastRow = Math.min(topRow, Math.floor(highestPt / rowPt));
    const glowRow = Math.round((this.glowTopDeg * ptPerDeg) / rowPt);
    return glowRow > lastRow ? -Infinity : Math.min(glowRow, lastRow - 2);
  }

  private platePoses(subject: Subject, caption: Caption): Pose[] {
    const { ptPerDeg, rowPt, topRow, telescope } = this.chart;
    const { width, height } = plateSize(subject, linesOnPlate(caption));
    const headroomPt =
      (topRow + 1) * rowPt - subject.direction.elevationDeg * ptPerDeg;
    const insistent = telescope || isInsistent(subject);
    const leadersPt = insistent ? MORE_PLATE_LEADERS_PT : PLATE_LEADERS_PT;
    const depthPt = this.depthPt(subject);
    const inset = height / 2;
    const poses: Pose[] = [];
    for (const leaderPt of leadersPt) {
      const y = leaderPt > 0 ? -leaderPt - height : -leaderPt;
      const hidesRange = !insistent && depthPt + y < PLATE_DEPTH_PT;
      if (leaderPt < 0 || (-y <= headroomPt && !hidesRange)) {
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
  caption: Lines,
): { width: number; height: number } {
  const paddingPt = role === 'town' || role === 'lake' ? 2.5 : 3.5;
  const height = caption.name.heightPt + 2 * paddingPt;
  const detailPt = caption.height
    ? PLATE_WORD_GAP_PT + caption.height.widthPt
    : 0;
  return { width: caption.name.widthPt + detailPt + height * 0.75, height };
}

/** On the horizon, or stepping down from it. A badge has no leader. */
function badgePoses({ name }: Caption): Pose[] {
  const height = name.heightPt + 7;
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
