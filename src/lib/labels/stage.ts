import type { Camera, ScreenPoint, ScreenRect } from '../camera/look';
import { focalLengthPt, projector } from '../camera/projection';
import {
  directionTo,
  RAD_PER_DEG,
  type Direction,
  type GeoPoint,
} from '../geodesy/earth';
import { lerp } from '../maths';
import { SKY_GAP_PT, type Figure, type Pose } from './pose';
import { Room } from './room';
import type { Subject } from './subject';

/** The same figure with the bottom of its box at `bottomPt` from the dot. */
export function raisedTo({ box, form }: Pose, bottomPt: number): Figure {
  const y = bottomPt - box.height;
  return {
    box: { x: box.x, y, width: box.width, height: box.height },
    leaderTopPt: form === 'centre' ? bottomPt : y,
    leaderBottomPt: 0,
  };
}

/** Takes labels from the chart to one camera's level screen (see `Room`). */
export class Stage {
  private readonly room: Room;
  private readonly ptPerDeg: number;
  private readonly project: (direction: Direction) => ScreenPoint | null;

  constructor(
    readonly camera: Camera,
    private readonly eye: GeoPoint,
    keepClear: ScreenRect[],
  ) {
    this.room = new Room(camera, keepClear);
    this.ptPerDeg = focalLengthPt(camera) * RAD_PER_DEG;
    this.project = projector({ ...camera, rollDeg: 0 });
  }

  /** Null behind the viewer. */
  dotOf({ anchor, direction }: Subject): ScreenPoint | null {
    return this.project(anchor ? directionTo(this.eye, anchor) : direction);
  }

  figureOf({ direction }: Subject, pose: Pose, dot: ScreenPoint): Figure {
    const { sky } = pose;
    if (!sky) {
      return pose;
    }
    // Rows are drawn straight and evenly spaced, where the lens would bend and spread them.
    const { headingDeg, pitchDeg, heightPt } = this.camera;
    const rowPt = heightPt / 2 - this.ptPerDeg * (sky.rowDeg - pitchDeg);
    // Towards the sides, the same box covers fewer degrees of the skyline.
    const { bearingDeg } = direction;
    const share = Math.cos((bearingDeg - headingDeg) * RAD_PER_DEG) ** 2;
    const crest = this.project({
      bearingDeg: lerp(bearingDeg, sky.crest.bearingDeg, share),
      elevationDeg: sky.crest.elevationDeg,
    });
    const floorPt = Math.min(dot.y, crest?.y ?? dot.y) - SKY_GAP_PT;
    return raisedTo(pose, Math.min(rowPt, floorPt) - dot.y);
  }

  shows(point: ScreenPoint): boolean {
    return this.room.holds(point, { x: 0, y: 0, width: 0, height: 0 }, 0);
  }

  /** Whether box and leader are clear of edges and controls, with `sparePt` to spare. */
  holds(figure: Figure, dot: ScreenPoint, sparePt: number): boolean {
    const { box, leaderTopPt, leaderBottomPt } = figure;
    const height = leaderBottomPt - leaderTopPt;
    return (
      this.room.holds(dot, box, sparePt) &&
      this.room.holds(dot, { x: 0, y: leaderTopPt, width: 0, height }, sparePt)
    );
  }

  /** The poses that fit this screen; for a dot just outside it, those that leave it free. */
  suitablePoses(subject: Subject, poses: Pose[]): Pose[] {
    const dot = this.dotOf(subject);
    if (!dot) {
      return poses;
    }
    const suitable = this.shows(dot)
      ? poses.filter(pose =>
          this.holds(this.figureOf(subject, pose, dot), dot, 0),
        )
      : poses.filter(
          ({ box }) =>
            !this.shows({ x: dot.x + box.x, y: dot.y }) &&
            !this.shows({ x: dot.x + box.x + box.width, y: dot.y }),
        );
    return suitable.length > 0 ? suitable : poses;
  }
}
