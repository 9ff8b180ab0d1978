import type { Pose } from './pose';
import type { Seat } from './seating';
import type { Subject } from './subject';

/**
 * Why labels are planned anew.
 * - `afresh`: a new place, zoom step or wording. The best choice is what counts.
 * - `adjust`: a row of sky has come or gone, or a summit is aimed at. Labels stay, and the sky is filled.
 * - `travel`: the eye or a mark has moved a little. Labels stay, and few are moved.
 */
export type Occasion = 'afresh' | 'adjust' | 'travel';

/** What a label brings to the contest for a place. */
export interface Claim {
  subject: Subject;
  /** The poses that suit the screen as it is now, best first. */
  suitable: Pose[];
  /** Its pose in the last plan. */
  earlier: Pose | undefined;
  occasion: Occasion;
  /** It may push others about even for a plate. */
  insistent: boolean;
  /** How many summits near it have already found no room. */
  refusals: number;
}

/** How often others may be asked to move for one label; it falls as the sky fills up. */
const FULL_EFFORT = 80;
const TRAVEL_EFFORT = 3;
/** A major summit's label stays near it: it rises no more than this for others. */
const MAJOR_RISE_PT = 65;

function areAlike(a: Pose, b: Pose): boolean {
  return !a.sky === !b.sky;
}

function keepSeat(seat: Seat, earlier: Pose): boolean {
  const movePt = ({ box }: Pose): number =>
    Math.abs(box.x - earlier.box.x) + Math.abs(box.y - earlier.box.y);
  const nearest = seat.poses.reduce((a, b) => (movePt(b) < movePt(a) ? b : a));
  return (
    seat.take(
      seat.where(pose => pose === nearest),
      0,
    ) ||
    seat.take(
      seat.where(pose => pose.form === earlier.form),
      0,
    ) ||
    seat.take(
      seat.where(() => true),
      FULL_EFFORT,
    )
  );
}

function findSeat(
  seat: Seat,
  { suitable, earlier, occasion, insistent, refusals }: Claim,
): boolean {
  const [best] = suitable;
  const effort =
    occasion === 'travel' ? TRAVEL_EFFORT : FULL_EFFORT / (1 + refusals);
  const take = (test: (pose: Pose) => boolean, tries: number): boolean => {
    const set = seat.where(pose => test(pose) && suitable.includes(pose));
    return set !== 0 && seat.take(set, tries);
  };
  return (
    take(pose => pose.form === earlier?.form && areAlike(pose, best), 0) ||
    take(pose => areAlike(pose, best), insistent || best.sky ? effort : 0) ||
    take(pose => !areAlike(pose, best), insistent ? effort : 0) ||
    (suitable !== seat.poses &&
      seat.take(
        seat.where(() => true),
        0,
      ))
  );
}

/** A label is never pushed from the sky onto a plate, nor off the screen. */
function allowMoves(seat: Seat, { subject, suitable }: Claim): void {
  const taken = seat.pose;
  const moves = (suitable.includes(taken) ? suitable : seat.poses).filter(
    pose => areAlike(pose, taken),
  );
  const isModest = ({ box, form }: Pose): boolean =>
    form !== 'centre' && box.y >= moves[0].box.y - MAJOR_RISE_PT;
  seat.moves = seat.where(
    pose =>
      pose === taken ||
      (moves.includes(pose) && (subject.role !== 'major' || isModest(pose))),
  );
}

/** Seats a label among its neighbours, or takes it out from among them. */
export function claimSeat(seat: Seat, claim: Claim): boolean {
  const { occasion, earlier, suitable, subject } = claim;
  const wantsSky =
    !earlier?.sky &&
    suitable[0].sky &&
    (occasion === 'adjust' || subject.role === 'major');
  const seated =
    earlier && occasion !== 'afresh' && !wantsSky
      ? keepSeat(seat, earlier)
      : findSeat(seat, claim);
  if (seated) {
    allowMoves(seat, claim);
  } else {
    seat.leave();
  }
  return seated;
}
