import type { ScreenPoint, ScreenRect } from '../camera/look';
import { RAD_PER_DEG, wrap180 } from '../geodesy/earth';
import type { Stitch } from '../lines/drape';
import { trailTitle } from './network';
import type { Stretch } from './stretches';

/** A trail's name, set level with the line between two of its points, over their middle. */
export interface Sign {
  text: string;
  widthPt: number;
  left: Stitch;
  right: Stitch;
}

export interface SignStyle {
  ptPerRad: number;
  heightPt: number;
  widthOf(text: string): number;
}

/** A straight piece of text. */
export interface Plate {
  centre: ScreenPoint;
  /** Clockwise, so its cosine is positive while the text is upright. */
  turnRad: number;
  widthPt: number;
  heightPt: number;
}

const LONGEST_TEXT = 34;
const STEEPEST_RAD = 50 * RAD_PER_DEG;
/** The share of a sign that its trail must run under, and how far it may stray meanwhile. */
const LEAST_BACKING = 0.5;
const MOST_BEND_PT = 7;
const OVER_LINE_PT = 3;
const GAP_PT = 22;
const REPEAT_GAP_PT = 260;

function shortened(text: string): string {
  const letters = [...text];
  const start = letters.slice(0, LONGEST_TEXT - 1).join('');
  return letters.length > LONGEST_TEXT ? `${start.trimEnd()}…` : text;
}

/** The fullest first. */
function textsOf(stretch: Stretch): string[] {
  const title = trailTitle(stretch);
  const number = trailTitle({ name: null, ref: stretch.ref });
  return [...new Set([title, number || title])].map(shortened);
}

/** On a flat chart round `origin`, with y down as on a screen. */
function charted(
  stitch: Stitch,
  origin: Stitch,
  ptPerRad: number,
): ScreenPoint {
  const level = 1 / Math.hypot(1, origin.slope);
  const turnRad = wrap180(stitch.bearingDeg - origin.bearingDeg) * RAD_PER_DEG;
  return {
    x: turnRad * level * ptPerRad,
    y: (Math.atan(origin.slope) - Math.atan(stitch.slope)) * ptPerRad,
  };
}

export function plateOver(
  left: ScreenPoint,
  right: ScreenPoint,
  widthPt: number,
  heightPt: number,
): Plate {
  const turnRad = Math.atan2(right.y - left.y, right.x - left.x);
  const liftPt = OVER_LINE_PT + heightPt / 2;
  const centre = {
    x: (left.x + right.x) / 2 + liftPt * Math.sin(turnRad),
    y: (left.y + right.y) / 2 - liftPt * Math.cos(turnRad),
  };
  return { centre, turnRad, widthPt, heightPt };
}

export function plateOfRect({ x, y, width, height }: ScreenRect): Plate {
  const centre = { x: x + width / 2, y: y + height / 2 };
  return { centre, turnRad: 0, widthPt: width, heightPt: height };
}

/** Whether two plates come within `gapPt`: no side of either has a gap that wide beside it. */
export function platesMeet(a: Plate, b: Plate, gapPt: number): boolean {
  const reach = (plate: Plate, axisRad: number): number =>
    (Math.abs(plate.widthPt * Math.cos(plate.turnRad - axisRad)) +
      Math.abs(plate.heightPt * Math.sin(plate.turnRad - axisRad))) /
    2;
  return [a, b]
    .flatMap(({ turnRad }) => [turnRad, turnRad + Math.PI / 2])
    .every(
      axisRad =>
        Math.abs(
          (b.centre.x - a.centre.x) * Math.cos(axisRad) +
            (b.centre.y - a.centre.y) * Math.sin(axisRad),
        ) <
        reach(a, axisRad) + reach(b, axisRad) + gapPt,
    );
}

/** The sign that begins at a stitch, if the trail runs long, straight and level enough from there. */
function signFrom(
  stitches: Stitch[],
  first: number,
  text: string,
  widthPt: number,
  ptPerRad: number,
): Sign | null {
  const passed: ScreenPoint[] = [];
  for (let index = first + 1; index < stitches.length; index++) {
    const end = charted(stitches[index], stitches[first], ptPerRad);
    const lengthPt = Math.hypot(end.x, end.y);
    if (lengthPt >= LEAST_BACKING * widthPt) {
      const isStraight = passed.every(
        ({ x, y }) => Math.abs(x * end.y - y * end.x) < MOST_BEND_PT * lengthPt,
      );
      const ends = [stitches[first], stitches[index]];
      const [left, right] = end.x > 0 ? ends : ends.reverse();
      return isStraight && Math.abs(end.y) < lengthPt * Math.sin(STEEPEST_RAD)
        ? { text, widthPt, left, right }
        : null;
    }
    passed.push(end);
  }
  return null;
}

function clash(a: Sign, b: Sign, gapPt: number, style: SignStyle): boolean {
  const chart = (stitch: Stitch): ScreenPoint =>
    charted(stitch, a.left, style.ptPerRad);
  const { x, y } = chart(b.left);
  const plateOf = ({ left, right, widthPt }: Sign): Plate =>
    plateOver(chart(left), chart(right), widthPt, style.heightPt);
  return (
    Math.hypot(x, y) < 2 * (a.widthPt + b.widthPt) + gapPt &&
    platesMeet(plateOf(a), plateOf(b), gapPt)
  );
}

/**
 * Signs for the whole circle, chosen by angle so that turning changes nothing.
 * Numbered trails come first, then near ones; a number alone goes where its name does not fit.
 */
export function chooseSigns(stretches: Stretch[], style: SignStyle): Sign[] {
  const chosen: { sign: Sign; trail: string | null }[] = [];
  const ranked = [...stretches].sort(
    (a, b) =>
      Number(!a.ref) - Number(!b.ref) ||
      a.stitches[0].rangeM - b.stitches[0].rangeM,
  );
  for (const stretch of ranked) {
    const trail = stretch.ref ?? stretch.name;
    const isClear = (sign: Sign): boolean =>
      !chosen.some(other =>
        clash(
          sign,
          other.sign,
          other.trail === trail ? REPEAT_GAP_PT : GAP_PT,
          style,
        ),
      );
    for (const text of textsOf(stretch)) {
      const widthPt = style.widthOf(text);
      stretch.stitches.forEach((_, first) => {
        const sign = signFrom(
          stretch.stitches,
          first,
          text,
          widthPt,
          style.ptPerRad,
        );
        if (sign && isClear(sign)) {
          chosen.push({ sign, trail });
        }
      });
    }
  }
  return chosen.map(({ sign }) => sign);
}
