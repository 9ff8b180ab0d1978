import { wrap180 } from '../geodesy/earth';
import type { Caption, Captions } from './caption';
import { bearingsInViewDeg, type Chart } from './chart';
import { claimSeat, type Occasion } from './claim';
import type { Pose, Poser } from './pose';
import { Ring } from './ring';
import { Seat } from './seating';
import {
  acrossPt,
  dotsApartPt,
  leadersApartPt,
  MAX_DOTS_APART_PT,
  MAX_GAP_PT,
  spacingOf,
  spotOf,
  type Spot,
} from './spacing';
import type { Stage } from './stage';
import { isInsistent, isSummit, type Subject } from './subject';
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
  chart: Chart;
  poser: Poser;
  captions: Captions;
  earlier: PlannedLabel[];
  /** A summit that must be named, whatever its rank. */
  aimedId: string | null;
  occasion: Occasion;
}

interface Entry {
  spot: Spot;
  caption: Caption;
  seat: Seat;
  /** No pose reaches further sideways from the dot. */
  widthPt: number;
}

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

/** What having had a label adds to the rank while the eye travels. */
const INCUMBENT_BONUS = 2;
const MAJOR_BONUS = 2.5;
const SECTOR_PT = 96;
/** Settled beyond what is on screen, so that a turn plans in few, small batches. */
const AHEAD_PT = SECTOR_PT;
/** Planned on trial beyond that, so that the best summits there still find room later. */
const TRIAL_PT = 1.5 * SECTOR_PT;
/** After this many refusals a sector's sky, or its ground, counts as full. */
const MAX_REFUSALS = 7;

/** Badges go early: summits can push them down, but a plate must find another place. */
function inTurn(subjects: Subject[], aimedId: string | null): Subject[] {
  const urgency = ({ id, role }: Subject): number =>
    Number(id === aimedId || role === 'compass');
  return subjects.sort((a, b) => urgency(b) - urgency(a) || byRank(a, b));
}

/** Lets labels that were pushed about come back as far as there is room, the lowest first. */
function tidy(seats: Seat[]): void {
  for (const seat of seats.sort((a, b) => b.pose.box.y - a.pose.box.y)) {
    seat.take(seat.moves, 0);
  }
}

/** Takes back a trial. */
function withdraw(sector: Sector): void {
  sector.entries.forEach(({ seat }) => seat.leave());
  Object.assign(sector, { entries: [], refused: [], skyRefusals: 0 });
}

function seatsIn(sectors: Sector[]): Seat[] {
  return sectors.flatMap(({ entries }) => entries.map(({ seat }) => seat));
}

/**
 * Chooses and places labels round the circle at one zoom step, best first. Each
 * stretch is worked out when it first comes near the screen, and then stays.
 */
export class Plan {
  /** All chosen so far, best first. */
  labels: PlannedLabel[] = [];
  private readonly ring: Ring<Sector>;
  private readonly earlier: Map<string, PlannedLabel>;
  private widestPt = 0;

  constructor(private readonly request: PlanRequest) {
    const { chart, earlier, subjects } = request;
    this.earlier = new Map(earlier.map(label => [label.subject.id, label]));
    this.ring = new Ring<Sector>(
      Math.ceil((360 * chart.ptPerDeg) / SECTOR_PT),
      () => ({
        subjects: [],
        settled: false,
        entries: [],
        refused: [],
        skyRefusals: 0,
      }),
    );
    for (const subject of subjects) {
      this.ring
        .at(subject.direction.bearingDeg)
        .subjects.push(this.favoured(subject));
    }
  }

  /** Makes sure of the labels for all bearings on screen, leaving those already there alone. */
  cover(stage: Stage): void {
    const { chart, occasion, aimedId } = this.request;
    const reachDeg = bearingsInViewDeg(stage.camera);
    const within = (marginPt: number): Sector[] =>
      this.ring.around(
        stage.camera.headingDeg,
        reachDeg + marginPt / chart.ptPerDeg,
      );
    const inView = within(0);
    if (inView.every(({ settled }) => settled)) {
      return;
    }
    const open = within(AHEAD_PT + TRIAL_PT).filter(({ settled }) => !settled);
    const fixed = seatsIn(inView);
    fixed.forEach(seat => (seat.pinned = true));
    for (const subject of inTurn(
      open.flatMap(({ subjects }) => subjects),
      aimedId,
    )) {
      this.offer(
        this.isMajor(subject) ? { ...subject, role: 'major' } : subject,
        stage,
      );
    }
    if (occasion !== 'travel') {
      tidy(seatsIn(open));
    }
    fixed.forEach(seat => (seat.pinned = false));
    within(AHEAD_PT).forEach(sector => (sector.settled = true));
    open.filter(({ settled }) => !settled).forEach(withdraw);
    this.labels = this.ring.all
      .flatMap(({ entries }) => entries)
      .map(({ spot: { subject }, caption, seat: { pose, poses } }) => ({
        subject,
        caption,
        pose,
        poses,
      }))
      .sort((a, b) => byRank(a.subject, b.subject));
  }

  private favoured(subject: Subject): Subject {
    const role = this.earlier.get(subject.id)?.subject.role;
    if (this.request.occasion !== 'travel' || !role) {
      return subject;
    }
    const bonus = role === 'major' ? MAJOR_BONUS : INCUMBENT_BONUS;
    return { ...subject, rank: subject.rank + bonus };
  }

  private isMajor(subject: Subject): boolean {
    const { bearingDeg } = subject.direction;
    const { halfWidthDeg } = this.request.chart;
    const holdsBetter = ({ subjects }: Sector): boolean =>
      subjects.some(
        other =>
          other.rank > subject.rank &&
          isSummit(other) &&
          Math.abs(wrap180(other.direction.bearingDeg - bearingDeg)) <
            halfWidthDeg,
      );
    return (
      isSummit(subject) &&
      !holdsBetter(this.ring.at(bearingDeg)) &&
      !this.ring.around(bearingDeg, halfWidthDeg).some(holdsBetter)
    );
  }

  private offer(subject: Subject, stage: Stage): void {
    const { chart, occasion, poser, aimedId } = this.request;
    const aimed = subject.id === aimedId;
    const earlier = aimed ? undefined : this.earlier.get(subject.id)?.pose;
    const sector = this.ring.at(subject.direction.bearingDeg);
    const home = poser.homeOf(subject);
    const needsSky = home === 'sky';
    const refusals = needsSky
      ? sector.skyRefusals
      : sector.refused.length - sector.skyRefusals;
    const insistent = chart.telescope || isInsistent(subject);
    const spot = spotOf(
      subject,
      chart,
      occasion !== 'afresh' && earlier !== undefined,
    );
    const hopeless =
      !insistent &&
      isSummit(subject) &&
      (home === 'nowhere' ||
        (refusals >= MAX_REFUSALS && !spot.incumbent) ||
        this.isCrowdedOut(spot, needsSky));
    const entry = hopeless ? null : this.entryAt(spot);
    if (!entry) {
      return;
    }
    const { poses } = entry.seat;
    // The summit aimed at hangs its label below, leaving the sky to its betters.
    const wanted = aimed ? poses.filter(({ box }) => box.y > 0) : poses;
    const suitable = stage.suitablePoses(subject, wanted);
    if (
      claimSeat(entry.seat, {
        subject,
        suitable,
        earlier,
        occasion,
        insistent,
        refusals,
      })
    ) {
      sector.entries.push(entry);
      this.widestPt = Math.max(this.widestPt, entry.widthPt);
    } else if (isSummit(subject)) {
      sector.refused.push(spot);
      sector.skyRefusals += Number(needsSky);
    }
  }

  /**
   * Settles, before any text is measured, that a summit is too close to a better one.
   * That includes a better one without a label: a shoulder must not stand in for it.
   */
  private isCrowdedOut(spot: Spot, needsSky: boolean): boolean {
    const touches = (other: Spot): boolean =>
      Math.hypot(acrossPt(spot, other), other.yPt - spot.yPt) <
      dotsApartPt(other, spot);
    const sharesLeader = ({ spot: other, seat }: Entry): boolean =>
      needsSky &&
      seat.pose.sky !== null &&
      Math.abs(acrossPt(spot, other)) < leadersApartPt(spot, other);
    return this.sectorsNear(spot, MAX_DOTS_APART_PT).some(
      ({ entries, refused }) =>
        entries.some(
          other =>
            isSummit(other.spot.subject) &&
            (sharesLeader(other) || touches(other.spot)),
        ) || refused.some(touches),
    );
  }

  /** Measures a label and introduces it to its neighbours. Null if it has no pose at all. */
  private entryAt(spot: Spot): Entry | null {
    const { captions, poser, chart } = this.request;
    const caption = captions.of(spot.subject);
    const poses = poser.posesOf(spot.subject, caption);
    if (poses.length === 0) {
      return null;
    }
    const seat = new Seat(poses);
    const widthPt = Math.max(
      poses[0].box.width,
      poses[poses.length - 1].box.width,
    );
    const reachPt = widthPt + MAX_GAP_PT;
    for (const { entries } of this.sectorsNear(spot, reachPt + this.widestPt)) {
      for (const other of entries) {
        const dx = acrossPt(spot, other.spot);
        if (Math.abs(dx) < reachPt + other.widthPt) {
          const meanWidthPt = (widthPt + other.widthPt) / 2;
          const spacing = spacingOf(spot, other.spot, meanWidthPt, chart);
          seat.link(other.seat, dx, other.spot.yPt - spot.yPt, spacing);
        }
      }
    }
    return { spot, caption, seat, widthPt };
  }

  private sectorsNear(spot: Spot, reachPt: number): Sector[] {
    return this.ring.around(
      spot.subject.direction.bearingDeg,
      reachPt / spot.acrossPtPerDeg,
    );
  }
}
