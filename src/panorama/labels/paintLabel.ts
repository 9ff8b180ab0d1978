import type { ScreenPoint, ScreenRect } from '../../lib/camera/look';
import type { ShownLabel } from '../../lib/labels/arrange';
import { linesOnPlate, type Lines } from '../../lib/labels/caption';
import type { Ink } from '../../lib/labels/ink';
import {
  LEADER_TO_TEXT_PT,
  PLATE_WORD_GAP_PT,
  type Pose,
} from '../../lib/labels/pose';
import type { Role } from '../../lib/labels/subject';
import { presetFor, type Pin } from '../../lib/paths/markers';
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
const DUSK = tint('#141A55');
const WATER = tint('#0B3F73', 0.74);

const DAY_PLATE: PlateColours = {
  plate: faded(WHITE, 0.9),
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
  marker: [
    [13, faded(DARK, 0.35)],
    [11, WHITE],
  ],
  user: [
    [22, faded(TURQUOISE, 0.3)],
    [13, WHITE],
    [9, tint(dayPalette.secondary)],
  ],
};

const LEADER_WIDTH_PT = 0.75;
const VEIL_FEATHER_PT = 18;
const PLATE_SHADOW_PT = 2;
const BADGE_RIM_PT = 1;
const PIN_HEAD_PT = 8;

function pinColours({ colour }: Pin): PlateColours {
  const { hex, ink } = presetFor(colour);
  return { plate: tint(hex), name: tint(ink), height: tint(ink) };
}

function boxOf({ dot, box }: ShownLabel, slidePt: number): ScreenRect {
  return { ...box, x: dot.x + box.x, y: dot.y + box.y + slidePt };
}

function grown({ x, y, width, height }: ScreenRect, byPt: number): ScreenRect {
  return {
    x: x - byPt,
    y: y - byPt,
    width: width + 2 * byPt,
    height: height + 2 * byPt,
  };
}

function paintDot(brush: Brush, { subject, dot }: ShownLabel): void {
  for (const [diameterPt, colour] of DOTS[subject.role]) {
    brush.disc(dot, diameterPt, colour);
  }
  if (subject.pin) {
    brush.disc(dot, PIN_HEAD_PT, pinColours(subject.pin).plate);
  }
}

/** A soft shadow or glow behind text in the sky. */
export function paintVeil(
  brush: Brush,
  label: ShownLabel,
  slidePt: number,
  ink: Ink,
  opacity: number,
): void {
  const box = grown(boxOf(label, slidePt), VEIL_FEATHER_PT - 2);
  brush.pill(
    box,
    faded(ink === 'dark' ? WHITE : DUSK, opacity),
    VEIL_FEATHER_PT,
  );
}

function textLeftPt({ form }: Pose, dotX: number, widthPt: number): number {
  if (form === 'centre') {
    return dotX - widthPt / 2;
  }
  return form === 'right'
    ? dotX + LEADER_TO_TEXT_PT
    : dotX - LEADER_TO_TEXT_PT - widthPt;
}

/** Name above height, beside the leader. */
export function paintInSky(
  brush: Brush,
  label: ShownLabel,
  slidePt: number,
  ink: Ink,
): void {
  const { dot, caption, pose } = label;
  const colour = ink === 'dark' ? DARK : WHITE;
  const box = boxOf(label, slidePt);
  const leaderTopY = dot.y + label.leaderTopPt + slidePt + 1;
  brush.upright(dot.x, leaderTopY, dot.y, LEADER_WIDTH_PT, faded(colour, 0.66));
  let { y } = box;
  for (const line of [caption.name, caption.height]) {
    if (line) {
      const x = textLeftPt(pose, dot.x, line.widthPt);
      brush.text(line, { x, y }, colour);
      y += line.heightPt;
    }
  }
  paintDot(brush, label);
}

function paintInOneLine(
  brush: Brush,
  { name, height }: Lines,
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
  const colours = subject.pin
    ? pinColours(subject.pin)
    : (OWN_PLATES[subject.role] ?? (night ? NIGHT_PLATE : DAY_PLATE));
  if (subject.role === 'compass') {
    brush.pill(box, faded(WHITE, 0.85));
    brush.pill(grown(box, -BADGE_RIM_PT), colours.plate);
  } else {
    const [top, bottom] =
      box.y < dot.y ? [box.y + box.height, dot.y] : [dot.y, box.y];
    // The dark edging keeps white leaders and plates in sight on snow.
    brush.upright(dot.x, top, bottom, 2, faded(DARK, 0.3));
    brush.upright(dot.x, top, bottom, 1, WHITE);
    brush.pill(
      grown(box, PLATE_SHADOW_PT),
      faded(DARK, 0.22),
      PLATE_SHADOW_PT + 1,
    );
    paintDot(brush, label);
    if (subject.pin) {
      brush.pill(grown(box, BADGE_RIM_PT), WHITE);
    }
    brush.pill(box, colours.plate);
  }
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  paintInOneLine(brush, linesOnPlate(caption), middle, colours);
}
