import { formatHeight } from '../format';
import { clamp } from '../maths';
import { displayName } from '../names/displayName';
import type { Units } from '../units';
import { isSummit, type Role, type Subject } from './subject';

export interface Font {
  face: 'heading' | 'body';
  style: 'normal' | 'italic';
  weight: number;
  sizePt: number;
}

/** The width of a text in points. */
export type MeasureText = (text: string, font: Font) => number;

export interface Wording {
  units: Units;
  language: string;
  fontScale: number;
}

export interface TextLine {
  text: string;
  font: Font;
  widthPt: number;
  heightPt: number;
}

export interface Lines {
  name: TextLine;
  /** Only summits show their height. */
  height: TextLine | null;
}

export interface Caption extends Lines {
  /** In full, even where the name is shortened. */
  spoken: string;
}

const NAME_FONTS: Record<Role, Font> = {
  major: { face: 'heading', style: 'normal', weight: 700, sizePt: 16 },
  summit: { face: 'heading', style: 'normal', weight: 700, sizePt: 12 },
  town: { face: 'body', style: 'normal', weight: 400, sizePt: 11 },
  lake: { face: 'body', style: 'italic', weight: 400, sizePt: 11 },
  compass: { face: 'body', style: 'normal', weight: 600, sizePt: 11 },
  user: { face: 'heading', style: 'normal', weight: 700, sizePt: 12 },
  marker: { face: 'heading', style: 'normal', weight: 700, sizePt: 12 },
};
const LINE_SPACING = 1.06;
const MAX_TEXT_SCALE = 1.5;
/** A longer name is shortened; the cap in points fits it on a small phone at any text size. */
const MAX_NAME_EMS = 19;
const MAX_NAME_PT = 280;
/** A marker without room for its name is not drawn, so the name must fit between a small phone's controls. */
const MAX_MARKER_PT = 140;
/** A plate stands out by itself, so a summit's text on it is smaller. */
const PLATE_TEXT_SHARE = 0.9;
/** Captions kept; a long flight passes any number of places. */
const MAX_KEPT = 8_000;

/** Words and measures each subject once. */
export class Captions {
  /** The system's text size, as far as labels follow it. */
  readonly textScale: number;
  private readonly kept = new Map<string, Caption>();
  private readonly heightWidthsPt = new Map<string, number>();

  constructor(
    private readonly wording: Wording,
    private readonly measure: MeasureText,
  ) {
    this.textScale = clamp(wording.fontScale, 1, MAX_TEXT_SCALE);
  }

  /** The first number formatted and the first use of each font take tens of milliseconds. */
  warmUp(): void {
    const text = formatHeight(0, this.wording.units, this.wording.language);
    Object.values(NAME_FONTS).forEach(font =>
      this.measure(text, this.scaled(font)),
    );
  }

  of(subject: Subject): Caption {
    const key = subject.role + subject.id;
    let caption = this.kept.get(key);
    if (!caption) {
      if (this.kept.size >= MAX_KEPT) {
        this.kept.clear();
      }
      caption = this.write(subject);
      this.kept.set(key, caption);
    }
    return caption;
  }

  private write(subject: Subject): Caption {
    const { title, role, anchor } = subject;
    const { language, units } = this.wording;
    const font = this.scaled(NAME_FONTS[role]);
    if (typeof title === 'string') {
      const roomPt = role === 'marker' ? MAX_MARKER_PT : MAX_NAME_PT;
      return {
        name: this.nameLine(title, font, roomPt),
        height: null,
        spoken: title,
      };
    }
    const name = displayName(title, language);
    const eleM = title.elevationM ?? anchor?.eleM;
    const height =
      isSummit(subject) && eleM !== undefined
        ? this.heightLine(formatHeight(eleM, units, language), role)
        : null;
    return {
      name: this.nameLine(name, font),
      height,
      spoken: height ? `${name}, ${height.text}` : name,
    };
  }

  private scaled(font: Font): Font {
    return { ...font, sizePt: font.sizePt * this.textScale };
  }

  private nameLine(name: string, font: Font, roomPt = MAX_NAME_PT): TextLine {
    const maxPt = Math.min(roomPt, MAX_NAME_EMS * font.sizePt);
    let text = name;
    let widthPt = this.measure(text, font);
    while (widthPt > maxPt) {
      const letters = Array.from(text);
      const fitting = Math.floor((letters.length * maxPt) / widthPt) - 1;
      text = `${letters.slice(0, Math.max(0, fitting)).join('').trimEnd()}…`;
      widthPt = this.measure(text, font);
    }
    return line(text, font, widthPt);
  }

  private heightLine(text: string, role: Role): TextLine {
    const weight = role === 'major' ? 600 : 400;
    const font = this.scaled({ ...NAME_FONTS.town, weight });
    // No digit is wider than a zero, so a handful of measurements serves every height.
    const pattern = text.replace(/\d/g, '0');
    const widthPt =
      this.heightWidthsPt.get(role + pattern) ?? this.measure(pattern, font);
    this.heightWidthsPt.set(role + pattern, widthPt);
    return line(text, font, widthPt);
  }
}

export function linesOnPlate({ name, height }: Lines): Lines {
  const shrunk = ({ text, font, widthPt }: TextLine): TextLine =>
    line(
      text,
      { ...font, sizePt: font.sizePt * PLATE_TEXT_SHARE },
      widthPt * PLATE_TEXT_SHARE,
    );
  return height
    ? { name: shrunk(name), height: shrunk(height) }
    : { name, height };
}

function line(text: string, font: Font, widthPt: number): TextLine {
  return {
    text,
    font,
    widthPt,
    heightPt: font.sizePt * LINE_SPACING,
  };
}
