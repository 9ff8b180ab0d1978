import type { ScreenPoint, ScreenRect } from '../../lib/camera/look';
import type { ShownLabel } from '../../lib/labels/arrange';
import type { Caption } from '../../lib/labels/caption';
import type { Ink } from '../../lib/labels/ink';
import { LEADER_TO_TEXT_PT, PLATE_WORD_GAP_PT } from '../../lib/labels/pose';
import type { Role } from '../../lib/labels/subject';
import { dayPalette, nightPalette } from '../../styles/tokens';
import type { Brush } from './brush';
import type { Tint } from './spriteBatch';

interface PlateColours {
  plate: Tint;
  name: Tint;
  height: Tint;
}

function tint(hex: string, opacity: number = 1): Tint {
  const channel = (at: number): number =>
    parseInt(hex.slice(at, at + 2), 16) / 255;
  return [channel(1), channel(3), channel(5), opacity];
}

function faded([red, green, blue]: Tint, opacity: number): Tint {
  return [red, green, blue, opacity];
}

const WHITE = tint(dayPalette.background);
const DARK = tint(dayPalette.text);
const TURQUOISE = tint(dayPalette.primary);
const TEAL = tint(dayPalette.accentText);
const WATER = tint('#0B3F73', 0.74);

const DAY_PLATE: PlateColours = {
  plate: faded(WHITE, 0.92),
  name: DARK,
  height: TEAL,
};
const NIGHT_PLATE: PlateColours = {
  plate: tint(nightPalette.surface, 0.88),
  name: tint(nightPalette.text),
  height: tint(nightPalette.accentText),
};
/** The translucent ones keep 4.5:1 even over snow. */
const OWN_PLATES: Partial<Record<Role, PlateColours>> = {
  town: { plate: faded(DARK, 0.62), name: WHITE, height: WHITE },
  lake: { plate: WATER, name: WHITE, height: WHITE },
  compass: { plate: TEAL, name: WHITE, height: WHITE },
  user: { plate: TURQUOISE, name: DARK, height: DARK },
};

/** Rings from the outside in: diameter in points, and colour. */
const DOTS: Record<Role, [number, Tint][]> = {
  major: [
    [6.5, DARK],
    [5, TURQUOISE],
  ],
  summit: [
    [5, DARK],
    [3.5, WHITE],
  ],
  town: [
    [4.5, faded(DARK, 0.6)],
    [2.5, WHITE],
  ],
  lake: [
    [4.5, WATER],
    [2.5, WHITE],
  ],
  compass: [],
  user: [
    [22, faded(TURQUOISE, 0.3)],
    [13, WHITE],
    [9, tint(dayPalette.secondary)],
  ],
};

const LEADER_WIDTH_PT = 0.75;
const BADGE_RIM_PT = 1;

function boxOf({ dot, box }: ShownLabel, slidePt: number): ScreenRect {
  return { ...box, x: dot.x + box.x, y: dot.y + box.y + slidePt };
}

function paintDot(brush: Brush, { subject, dot }: ShownLabel): void {
  for (const [diameterPt, colour] of DOTS[subject.role]) {
    brush.disc(dot, diameterPt, colour);
  }
}

/** Name above height, beside the leader. */
export function paintInSky(
  brush: Brush,
  label: ShownLabel,
  slidePt: number,
  ink: Ink,
): void {
  const { dot, caption, pose } = label;
  const [colour, opposite] = ink.dark ? [DARK, WHITE] : [WHITE, DARK];
  let { y } = boxOf(label, slidePt);
  brush.upright(dot.x, y + 1, dot.y, LEADER_WIDTH_PT, faded(colour, 0.72));
  for (const line of [caption.name, caption.height]) {
    if (line) {
      const x =
        pose.form === 'right'
          ? dot.x + LEADER_TO_TEXT_PT
          : dot.x - LEADER_TO_TEXT_PT - line.widthPt;
      if (ink.halo > 0) {
        brush.text(line, { x, y }, faded(opposite, ink.halo), 'halo');
      }
      brush.text(line, { x, y }, colour);
      y += line.heightPt;
    }
  }
  paintDot(brush, label);
}

function paintInOneLine(
  brush: Brush,
  { name, height }: Caption,
  middle: ScreenPoint,
  colours: PlateColours,
): void {
  const heightPt = height ? PLATE_WORD_GAP_PT + height.widthPt : 0;
  const x = middle.x - (name.widthPt + heightPt) / 2;
  brush.text(name, { x, y: middle.y - name.heightPt / 2 }, colours.name);
  if (height) {
    const toBaselinePt = (name.font.sizePt - height.font.sizePt) / 3;
    const at = {
      x: x + name.widthPt + PLATE_WORD_GAP_PT,
      y: middle.y - height.heightPt / 2 + toBaselinePt,
    };
    brush.text(height, at, colours.height);
  }
}

export function paintOnPlate(
  brush: Brush,
  label: ShownLabel,
  night: boolean,
): void {
  const { subject, dot, caption } = label;
  const box = boxOf(label, 0);
  const colours = OWN_PLATES[subject.role] ?? (night ? NIGHT_PLATE : DAY_PLATE);
  if (subject.role === 'compass') {
    brush.pill(box, faded(WHITE, 0.85));
    const face = {
      x: box.x + BADGE_RIM_PT,
      y: box.y + BADGE_RIM_PT,
      width: box.width - 2 * BADGE_RIM_PT,
      height: box.height - 2 * BADGE_RIM_PT,
    };
    brush.pill(face, colours.plate);
  } else {
    const [top, bottom] =
      box.y < dot.y ? [box.y + box.height, dot.y] : [dot.y, box.y];
    brush.upright(dot.x, top, bottom, 1, faded(WHITE, 0.85));
    paintDot(brush, label);
    brush.pill(box, colours.plate);
  }
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  paintInOneLine(brush, caption, middle, colours);
}
