import type { Caption, Captions } from './caption';
import type { Chart } from './chart';
import { clash } from './clash';
import { Poser, type Pose } from './pose';
import {
  acrossPt,
  leadersApartPt,
  spacingOf,
  spotOf,
  type Spacing,
  type Spot,
} from './spacing';
import { isSummit, type Subject } from './subject';
import { byRank, withMajors } from './subjects';

export interface PlannedLabel {
  subject: Subject;
  caption: Caption;
  pose: Pose;
  /** All that are open to it, best first. */
  poses: Pose[];
}

/** The labels of the whole circle, best first. */
export type Plan = PlannedLabel[];

export interface PlanRequest {
  subjects: Subject[];
  skylineDeg: Float32Array;
  chart: Chart;
  captions: Captions;
  earlier: Plan;
  /** Mid-journey or mid-tilt: keeping the earlier labels counts for more than the best choice. */
  calm: boolean;
}

interface Entry extends PlannedLabel {
  spot: Spot;
  /** No pose reaches further sideways from the dot. */
  widthPt: number;
  links: Link[];
  /** It is being fitted, so it can't be asked to make way. */
  pinned: boolean;
}

/** A label near enough to get in the way. */
interface Link {
  other: Entry;
  dx: number;
  dy: number;
  spacing: Spacing;
}

/** A stretch of bearings, so that neighbours are found without a search. */
interface Sector {
  entries: Entry[];
  /** Summits that found no room. */
  refused: Spot[];
}

const NONE: Entry[] = [];
const INCUMBENT_BONUS = 2;
const SECTOR_PT = 96;
const DOTS_APART_PT = 12;
const WIDEST_GAP_PT = 40;
/** How long a chain of labels may move for a newcomer, by the refusals in its sector so far. */
const CHAIN_BY_REFUSALS = [4, 3, 3, 2, 2, 1, 1, 1];

function clashes(pose: Pose, { other, dx, dy, spacing }: Link): boolean {
  const inSky = pose.sky !== null;
  let gaps = spacing.mixed;
  if (inSky === (other.pose.sky !== null)) {
    gaps = inSky ? spacing.bothInSky : spacing.bothOnPlates;
  }
  return clash(pose, other.pose, dx, dy, gaps);
}

/** The labels in a pose's way, or null if there are more than `most` or one is pinned. */
function blockersOf(entry: Entry, pose: Pose, most: number): Entry[] | null {
  let blockers = NONE;
  for (const link of entry.links) {
    if (clashes(pose, link)) {
      if (blockers.length === most || link.other.pinned) {
        return null;
      }
      blockers = [...blockers, link.other];
    }
  }
  return blockers;
}

/**
 * Finds the entry a pose, if need be by moving the one label in its way, and that
 * label's blocker in turn, `chain` deep. On failure everything is as it was.
 */
function fit(entry: Entry, poses: Pose[], chain: number): boolean {
  const before = entry.pose;
  const contested: [Pose, Entry][] = [];
  for (const pose of poses) {
    const blockers = blockersOf(entry, pose, chain > 0 ? 1 : 0);
    if (blockers?.length === 0) {
      entry.pose = pose;
      return true;
    }
    if (blockers) {
      contested.push([pose, blockers[0]]);
    }
  }
  entry.pinned = true;
  const fitted = contested.some(([pose, blocker]) => {
    entry.pose = pose;
    return fit(blocker, posesLike(blocker.poses, blocker.pose), chain - 1);
  });
  entry.pinned = false;
  if (!fitted) {
    entry.pose = before;
  }
  return fitted;
}

/** A label in the sky is never pushed onto a plate for a lesser one's sake. */
function posesLike(poses: Pose[], like: Pose): Pose[] {
  const inSky = like.sky !== null;
  return (poses[poses.length - 1].sky !== null) === inSky &&
    (poses[0].sky !== null) === inSky
    ? poses
    : poses.filter(pose => (pose.sky !== null) === inSky);
}

/** The poses, those nearest to the earlier one first. */
function nearestFirst(poses: Pose[], earlier: Pose): Pose[] {
  const movePt = ({ box }: Pose): number =>
    Math.abs(box.x - earlier.box.x) + Math.abs(box.y - earlier.box.y);
  return [...poses].sort((a, b) => movePt(a) - movePt(b));
}

class Planner {
  readonly entries: Entry[] = [];
  private readonly sectors: Sector[];
  private readonly poser: Poser;
  private widestPt = 0;

  constructor(private readonly request: PlanRequest) {
    const { chart, skylineDeg } = request;
    this.poser = new Poser(chart, skylineDeg);
    this.sectors = Array.from(
      { length: Math.ceil((360 * chart.ptPerDeg) / SECTOR_PT) },
      () => ({ entries: [], refused: [] }),
    );
  }

  offer(subject: Subject, earlier: Pose | undefined): void {
    const { chart, captions, calm } = this.request;
    const spot = spotOf(subject, chart, calm && earlier !== undefined);
    if (!chart.telescope && isSummit(subject) && this.isCrowdedOut(spot)) {
      return;
    }
    const caption = captions.of(subject);
    const poses = this.poser.posesOf(subject, caption);
    const entry: Entry = {
      subject,
      caption,
      pose: poses[0],
      poses,
      spot,
      widthPt: Math.max(poses[0].box.width, poses[poses.length - 1].box.width),
      links: [],
      pinned: false,
    };
    this.link(entry);
    const [home] = this.sectorsAround(spot, 0);
    if (this.seat(entry, earlier, home.refused.length)) {
      home.entries.push(entry);
      this.entries.push(entry);
      this.widestPt = Math.max(this.widestPt, entry.widthPt);
    } else {
      entry.links.forEach(({ other }) => other.links.pop());
      if (isSummit(subject)) {
        home.refused.push(spot);
      }
    }
  }

  private seat(
    entry: Entry,
    earlier: Pose | undefined,
    refusals: number,
  ): boolean {
    const { calm, chart } = this.request;
    const { poses, subject } = entry;
    const preferred = posesLike(poses, poses[0]);
    let chain = CHAIN_BY_REFUSALS[chart.telescope ? 0 : refusals] ?? 0;
    if (!isSummit(subject) && !chart.telescope) {
      chain = 0;
    } else if (calm && !earlier) {
      chain = Math.min(chain, 1);
    }
    if (earlier && calm) {
      return (
        fit(
          entry,
          nearestFirst(earlier.sky ? poses : preferred, earlier),
          chain,
        ) || fit(entry, poses, 0)
      );
    }
    const sameSide = preferred.filter(pose => pose.form === earlier?.form);
    return (
      fit(entry, sameSide, 0) ||
      fit(entry, preferred, chain) ||
      (preferred !== poses && fit(entry, poses, Math.min(chain, 2)))
    );
  }

  /**
   * Settles, before any text is measured, that a summit is too close to a better one.
   * That includes a better one without a label: a shoulder must not stand in for it.
   */
  private isCrowdedOut(spot: Spot): boolean {
    const touches = (other: Spot): boolean =>
      Math.hypot(acrossPt(spot, other), other.yPt - spot.yPt) <
      (spot.incumbent ? DOTS_APART_PT / 2 : DOTS_APART_PT);
    const needsSky = this.poser.needsSky(spot.subject);
    return this.sectorsAround(spot, DOTS_APART_PT).some(
      ({ entries, refused }) =>
        refused.some(touches) ||
        entries.some(
          other =>
            isSummit(other.subject) &&
            (touches(other.spot) ||
              (needsSky &&
                other.pose.sky !== null &&
                Math.abs(acrossPt(spot, other.spot)) <
                  leadersApartPt(spot, other.spot))),
        ),
    );
  }

  private link(entry: Entry): void {
    const { spot, widthPt } = entry;
    const reachPt = widthPt + WIDEST_GAP_PT;
    for (const sector of this.sectorsAround(spot, reachPt + this.widestPt)) {
      for (const other of sector.entries) {
        const dx = acrossPt(spot, other.spot);
        if (Math.abs(dx) < reachPt + other.widthPt) {
          const dy = other.spot.yPt - spot.yPt;
          const spacing = spacingOf(
            spot,
            other.spot,
            (widthPt + other.widthPt) / 2,
            this.request.chart,
          );
          entry.links.push({ other, dx, dy, spacing });
          other.links.push({ other: entry, dx: -dx, dy: -dy, spacing });
        }
      }
    }
  }

  private sectorsAround(spot: Spot, reachPt: number): Sector[] {
    const count = this.sectors.length;
    const middle = (spot.subject.direction.bearingDeg * count) / 360;
    const reach = ((reachPt / spot.acrossPtPerDeg) * count) / 360;
    if (2 * reach + 2 > count) {
      return this.sectors;
    }
    const around: Sector[] = [];
    for (let at = Math.floor(middle - reach); at <= middle + reach; at++) {
      around.push(this.sectors[(at + count) % count]);
    }
    return around;
  }
}

/** Chooses and places labels round the whole circle, best first. */
export function planLabels(request: PlanRequest): Plan {
  const { subjects, earlier, calm, chart } = request;
  const earlierPoses = new Map(
    earlier.map(({ subject, pose }) => [subject.id, pose]),
  );
  const earlierMajors = new Set(
    earlier.flatMap(({ subject }) =>
      subject.role === 'major' ? subject.id : [],
    ),
  );
  const favoured = (subject: Subject): Subject =>
    calm && earlierPoses.has(subject.id)
      ? {
          ...subject,
          rank:
            subject.rank +
            INCUMBENT_BONUS * (earlierMajors.has(subject.id) ? 1.25 : 1),
        }
      : subject;
  const planner = new Planner(request);
  for (const subject of withMajors(
    subjects.map(favoured).sort(byRank),
    chart,
  )) {
    planner.offer(subject, earlierPoses.get(subject.id));
  }
  return planner.entries;
}
