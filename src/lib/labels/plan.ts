import { wrap180, wrap360 } from '../geodesy/earth';
import type { Caption, Captions } from './caption';
import { bearingsInViewDeg, type Chart } from './chart';
import type { Pose, Poser } from './pose';
import { takeSeat, type Seat } from './seating';
import {
  acrossPt,
  dotsApartPt,
  MAX_DOTS_APART_PT,
  leadersApartPt,
  spacingOf,
  spotOf,
  type Spot,
} from './spacing';
import type { Stage } from './stage';
import { isSummit, type Subject } from './subject';
import { byRank } from './subjects';

export interface PlannedLabel {
  subject: Subject;
  caption: Caption;
  pose: Pose;
  /** All that are open to it, best first. */
  poses: Pose[];
}

export interface PlanRequest {
  subjects: Subject[];
  poser: Poser;
  chart: Chart;
  captions: Captions;
  earlier: PlannedLabel[];
  /** Mid-journey or mid-tilt: keeping the earlier labels counts for more than the best choice. */
  calm: boolean;
}

interface Entry extends PlannedLabel, Seat {
  spot: Spot;
  /** No pose reaches further sideways from the dot. */
  widthPt: number;
}

/** A stretch of bearings, so that neighbours are found without a search. */
interface Sector {
  subjects: Subject[];
  /** Its labels are chosen for good. */
  settled: boolean;
  entries: Entry[];
  /** Summits that found no room. */
  refused: Spot[];
  /** How many of them had only the sky to go to. */
  skyRefusals: number;
}

/** What having had a label adds to the rank in a calm plan. */
const INCUMBENT_BONUS = 2;
const MAJOR_BONUS = 2.5;
/** A major summit's label stays near it: it rises no more than this for others. */
const MAJOR_RISE_PT = 65;
const SECTOR_PT = 96;
/** Settled beyond what is asked for, so that a turn plans in few, small batches. */
const AHEAD_PT = SECTOR_PT;
/** Planned on trial beyond that, so that the best summits there still find room later. */
const TRIAL_PT = 1.5 * SECTOR_PT;
const WIDEST_GAP_PT = 40;
/** How many labels may be asked to move for a newcomer; it falls as a sector fills up. */
const FULL_EFFORT = 16;
const CALM_EFFORT = 3;
/** After this many refusals a sector's sky, or its ground, counts as full. */
const MAX_REFUSALS = 5;

/** Those in the sky if `like` is, else those on plates. */
function posesLike(poses: Pose[], like: Pose): Pose[] {
  return poses.filter(pose => !pose.sky === !like.sky);
}

/** Where a label may be pushed: never from the sky onto a plate, nor off the screen. */
function movesOf({ subject, pose, poses }: Entry, suitable: Pose[]): Pose[] {
  const moves = posesLike(suitable.includes(pose) ? suitable : poses, pose);
  const highestPt = Math.min(pose.box.y, moves[0].box.y - MAJOR_RISE_PT);
  return subject.role === 'major'
    ? moves.filter(({ box }) => box.y >= highestPt)
    : moves;
}

/** The poses, those nearest to the earlier one first. */
function nearestFirst(poses: Pose[], earlier: Pose): Pose[] {
  const movePt = ({ box }: Pose): number =>
    Math.abs(box.x - earlier.box.x) + Math.abs(box.y - earlier.box.y);
  return [...poses].sort((a, b) => movePt(a) - movePt(b));
}

/** Badges go first: summits can push them down, but a plate must find another place. */
function byTurn(a: Subject, b: Subject): number {
  return (
    Number(b.role === 'compass') - Number(a.role === 'compass') || byRank(a, b)
  );
}

/** Lets labels that were pushed about come back as far as there is room, the lowest first. */
function tidy(entries: Entry[]): void {
  for (const entry of entries.sort((a, b) => b.pose.box.y - a.pose.box.y)) {
    takeSeat(entry, entry.moves, 0);
  }
}

/** Takes back a trial. */
function withdraw(sector: Sector): void {
  for (const entry of sector.entries) {
    for (const { other } of entry.links) {
      other.links = other.links.filter(link => link.other !== entry);
    }
  }
  Object.assign(sector, { entries: [], refused: [], skyRefusals: 0 });
}

/**
 * Chooses and places labels round the circle at one zoom step, best first. Each
 * stretch is worked out when it first comes near the screen, and then stays.
 */
export class Plan {
  /** Best first. */
  private entries: Entry[] = [];
  private readonly sectors: Sector[];
  private readonly earlier: Map<string, PlannedLabel>;
  private widestPt = 0;

  constructor(private readonly request: PlanRequest) {
    const { chart, earlier, subjects } = request;
    this.earlier = new Map(earlier.map(label => [label.subject.id, label]));
    this.sectors = Array.from(
      { length: Math.ceil((360 * chart.ptPerDeg) / SECTOR_PT) },
      () => ({
        subjects: [],
        settled: false,
        entries: [],
        refused: [],
        skyRefusals: 0,
      }),
    );
    for (const subject of subjects) {
      this.sectorOf(subject).subjects.push(this.favoured(subject));
    }
  }

  /** All labels chosen so far, best first. */
  get labels(): PlannedLabel[] {
    return this.entries;
  }

  /** Makes sure of the labels for all bearings on screen, leaving those already there alone. */
  cover(stage: Stage): void {
    const bearingDeg = stage.camera.headingDeg;
    const reachDeg = bearingsInViewDeg(stage.camera);
    const within = (marginPt: number): Sector[] =>
      this.sectorsAround(
        bearingDeg,
        reachDeg + marginPt / this.request.chart.ptPerDeg,
      );
    const inView = within(0);
    if (inView.every(({ settled }) => settled)) {
      return;
    }
    const open = within(AHEAD_PT + TRIAL_PT).filter(({ settled }) => !settled);
    const fixed = inView.flatMap(({ entries }) => entries);
    fixed.forEach(entry => (entry.pinned = true));
    for (const subject of open
      .flatMap(({ subjects }) => subjects)
      .sort(byTurn)) {
      this.offer(subject, stage);
    }
    if (!this.request.calm) {
      tidy(open.flatMap(({ entries }) => entries));
    }
    fixed.forEach(entry => (entry.pinned = false));
    within(AHEAD_PT).forEach(sector => (sector.settled = true));
    open.filter(({ settled }) => !settled).forEach(withdraw);
    this.entries = this.sectors
      .flatMap(({ entries }) => entries)
      .sort((a, b) => byRank(a.subject, b.subject));
  }

  private favoured(subject: Subject): Subject {
    const role = this.earlier.get(subject.id)?.subject.role;
    if (!this.request.calm || !role) {
      return subject;
    }
    const bonus = role === 'major' ? MAJOR_BONUS : INCUMBENT_BONUS;
    return { ...subject, rank: subject.rank + bonus };
  }

  private isMajor(subject: Subject): boolean {
    const { bearingDeg } = subject.direction;
    const { halfWidthDeg } = this.request.chart;
    const outranks = (other: Subject): boolean =>
      other.rank > subject.rank &&
      isSummit(other) &&
      Math.abs(wrap180(other.direction.bearingDeg - bearingDeg)) < halfWidthDeg;
    return (
      isSummit(subject) &&
      !this.sectorOf(subject).subjects.some(outranks) &&
      !this.sectorsAround(bearingDeg, halfWidthDeg).some(({ subjects }) =>
        subjects.some(outranks),
      )
    );
  }

  private offer(offered: Subject, stage: Stage): void {
    const { chart, calm } = this.request;
    const subject: Subject = this.isMajor(offered)
      ? { ...offered, role: 'major' }
      : offered;
    const earlier = this.earlier.get(subject.id)?.pose;
    const spot = spotOf(subject, chart, calm && earlier !== undefined);
    const home = this.sectorOf(subject);
    const where = this.request.poser.homeOf(subject);
    const needsSky = where === 'sky';
    const refusals = needsSky
      ? home.skyRefusals
      : home.refused.length - home.skyRefusals;
    if (
      subject.role === 'summit' &&
      !chart.telescope &&
      (where === 'nowhere' ||
        (refusals >= MAX_REFUSALS && !spot.incumbent) ||
        this.isCrowdedOut(spot, needsSky))
    ) {
      return;
    }
    const entry = this.entryAt(spot);
    if (!entry) {
      return;
    }
    const poses = stage.suitablePoses(subject, entry.poses);
    const seated =
      calm && earlier
        ? takeSeat(entry, nearestFirst(entry.poses, earlier), FULL_EFFORT)
        : this.seat(entry, poses, earlier, refusals) ||
          (poses.length < entry.poses.length &&
            takeSeat(entry, entry.poses, 0));
    if (seated) {
      entry.moves = movesOf(entry, poses);
      home.entries.push(entry);
      this.widestPt = Math.max(this.widestPt, entry.widthPt);
    } else {
      entry.links.forEach(({ other }) => other.links.pop());
      if (isSummit(subject)) {
        home.refused.push(spot);
        home.skyRefusals += Number(needsSky);
      }
    }
  }

  private entryAt(spot: Spot): Entry | null {
    const { subject } = spot;
    const caption = this.request.captions.of(subject);
    const poses = this.request.poser.posesOf(subject, caption);
    if (poses.length === 0) {
      return null;
    }
    const entry: Entry = {
      subject,
      caption,
      pose: poses[0],
      poses,
      moves: poses,
      spot,
      widthPt: Math.max(poses[0].box.width, poses[poses.length - 1].box.width),
      links: [],
      pinned: false,
    };
    this.link(entry);
    return entry;
  }

  private seat(
    entry: Entry,
    poses: Pose[],
    earlier: Pose | undefined,
    refusals: number,
  ): boolean {
    const { calm, chart } = this.request;
    const preferred = posesLike(poses, poses[0]);
    const sameSide = preferred.filter(({ form }) => form === earlier?.form);
    const insistent =
      chart.telescope ||
      entry.subject.role === 'major' ||
      entry.subject.role === 'user';
    const effort = calm ? CALM_EFFORT : FULL_EFFORT / (1 + refusals);
    return (
      takeSeat(entry, sameSide, 0) ||
      takeSeat(entry, preferred, insistent || poses[0].sky ? effort : 0) ||
      takeSeat(
        entry,
        poses.filter(pose => !preferred.includes(pose)),
        insistent ? effort : 0,
      )
    );
  }

  /**
   * Settles, before any text is measured, that a summit is too close to a better one.
   * That includes a better one without a label: a shoulder must not stand in for it.
   */
  private isCrowdedOut(spot: Spot, needsSky: boolean): boolean {
    const touches = (other: Spot): boolean =>
      Math.hypot(acrossPt(spot, other), other.yPt - spot.yPt) <
      dotsApartPt(other, spot);
    return this.sectorsNear(spot, MAX_DOTS_APART_PT).some(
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
    for (const sector of this.sectorsNear(spot, reachPt + this.widestPt)) {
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

  private sectorOf({ direction }: Subject): Sector {
    const count = this.sectors.length;
    return this.sectors[
      Math.floor((direction.bearingDeg * count) / 360) % count
    ];
  }

  private sectorsNear(spot: Spot, reachPt: number): Sector[] {
    return this.sectorsAround(
      spot.subject.direction.bearingDeg,
      reachPt / spot.acrossPtPerDeg,
    );
  }

  private sectorsAround(bearingDeg: number, reachDeg: number): Sector[] {
    const count = this.sectors.length;
    const middle = (wrap360(bearingDeg) * count) / 360;
    const reach = (reachDeg * count) / 360;
    if (2 * reach + 1 >= count) {
      return this.sectors;
    }
    const around: Sector[] = [];
    for (let at = Math.floor(middle - reach); at <= middle + reach; at++) {
      around.push(this.sectors[(at + count) % count]);
    }
    return around;
  }
}
