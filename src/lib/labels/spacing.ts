import { RAD_PER_DEG, wrap180 } from '../geodesy/earth';
import { clamp, smoothstep } from '../maths';
import type { Chart } from './chart';
import type { Gaps } from './clash';
import type { Subject } from './subject';

/** A subject's dot on the chart. */
export interface Spot {
  subject: Subject;
  /** Bearings crowd together away from the horizon. */
  acrossPtPerDeg: number;
  yPt: number;
  /** The steepest slope that the lens gives a level line here, on its way across the screen. */
  sway: number;
  /** It had a label in the last plan. */
  incumbent: boolean;
}

/** How far apart two labels must be on the chart, by where they hang. */
export interface Spacing {
  bothInSky: Gaps;
  bothOnPlates: Gaps;
  mixed: Gaps;
}

export const MAX_DOTS_APART_PT = 48;
const MIN_DOTS_APART_PT = 9;
const DOTS_APART_PT_PER_RANK = 9;
/** Summits this close in rank count as equals. */
const EVEN_LEAD = 4;
const LEADERS_APART_PT = 7;
/** Plates are heavy, so they keep well apart. */
const PLATES_APART_PT = { across: 28, down: 20 };
/** No gap below is wider. */
export const MAX_GAP_PT = PLATES_APART_PT.across + 8;
/** Labels already shown together may come this much closer before one has to go. */
const INCUMBENT_SHARE = 0.6;

export function spotOf(
  subject: Subject,
  { ptPerDeg, halfWidthDeg }: Chart,
  incumbent: boolean,
): Spot {
  const { elevationDeg } = subject.direction;
  const level = Math.cos(elevationDeg * RAD_PER_DEG);
  const turn = Math.min(90, halfWidthDeg / level) * RAD_PER_DEG;
  const steepness = Math.abs(Math.tan(elevationDeg * RAD_PER_DEG));
  return {
    subject,
    acrossPtPerDeg: ptPerDeg * level,
    yPt: -elevationDeg * ptPerDeg,
    sway: Math.min(1, steepness * Math.sin(turn)),
    incumbent,
  };
}

/** How far to the right of `from` the spot `to` lies. */
export function acrossPt(from: Spot, to: Spot): number {
  return (
    wrap180(
      to.subject.direction.bearingDeg - from.subject.direction.bearingDeg,
    ) * Math.min(from.acrossPtPerDeg, to.acrossPtPerDeg)
  );
}

/** The further a summit trails a neighbour, the more room it leaves it, until the next zoom step. */
export function dotsApartPt(better: Spot, lesser: Spot): number {
  const lead = better.subject.rank - lesser.subject.rank;
  const apartPt = clamp(
    (lead - EVEN_LEAD) * DOTS_APART_PT_PER_RANK,
    MIN_DOTS_APART_PT,
    MAX_DOTS_APART_PT,
  );
  return lesser.incumbent ? apartPt / 2 : apartPt;
}

export function leadersApartPt(a: Spot, b: Spot): number {
  return LEADERS_APART_PT * (a.incumbent && b.incumbent ? INCUMBENT_SHARE : 1);
}

export function spacingOf(
  a: Spot,
  b: Spot,
  meanWidthPt: number,
  { telescope }: Chart,
): Spacing {
  const share = a.incumbent && b.incumbent ? INCUMBENT_SHARE : 1;
  const sway = Math.max(a.sway, b.sway);
  // Far below or above the horizon, turning spins the picture, so labels need room all round.
  const swayPt =
    sway * Math.min(Math.abs(acrossPt(a, b)), meanWidthPt) +
    smoothstep(0.4, 1, sway) * meanWidthPt;
  // Tilting the view leans upright lines, which shifts dots at different heights sideways.
  const leanPt = telescope ? 0 : Math.min(8, Math.abs(a.yPt - b.yPt) * 0.06);
  const leadersPt = telescope ? 2 : leadersApartPt(a, b) + leanPt;
  const bothInSky: Gaps = {
    acrossPt: 9 * share,
    downPt: 0.5,
    besideLeaderPt: (telescope ? 4 : 5 * share) + leanPt,
    beyondLeaderPt: 0.5,
    leadersPt,
  };
  const mixed: Gaps = {
    acrossPt: bothInSky.acrossPt + leanPt,
    downPt: 5 * share + swayPt,
    besideLeaderPt: bothInSky.besideLeaderPt,
    beyondLeaderPt: 4 + 3 * share + swayPt,
    leadersPt,
  };
  const airy = !telescope && [a, b].every(({ subject }) => subject.anchor);
  return {
    bothInSky,
    mixed,
    bothOnPlates: airy
      ? {
          acrossPt: PLATES_APART_PT.across * share + leanPt,
          downPt: PLATES_APART_PT.down * share + swayPt,
          besideLeaderPt: mixed.besideLeaderPt,
          beyondLeaderPt: mixed.beyondLeaderPt,
          leadersPt,
        }
      : mixed,
  };
}
