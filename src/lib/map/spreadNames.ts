import type { ScreenRect } from '../camera/look';
import type { LatLon } from '../geodesy/earth';
import { displayName } from '../names/displayName';
import type { Place } from '../place';
import { pointIn, type MapFrame } from './frame';

export interface MapName {
  place: Place;
  text: string;
}

/** Each is a native view that moves with the map. */
const MOST_NAMES = 20;
/** Generous, since text is not measured. Letters from U+2E80 on are twice as wide. */
const LETTER_PT = 7;
const WIDE_LETTERS = /[\u2e80-\uffff]/g;
const SYMBOL_PT = 22;
const LINE_PT = 30;
const BUTTON_CORNER = { width: 56, height: 100 };

function overlap(a: ScreenRect, b: ScreenRect): boolean {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

/** The best summit, then the best other place, and so on: their importance is not comparable. */
function takingTurns(places: Place[]): Place[] {
  const turns = { summits: 0, others: 0 };
  return [...places]
    .sort((a, b) => b.importance - a.importance)
    .map(place => ({
      place,
      turn: turns[place.kind === 'peak' ? 'summits' : 'others']++,
    }))
    .sort((a, b) => a.turn - b.turn)
    .map(({ place }) => place);
}

/**
 * The names that fit in the frame and keep clear of each other, of the marks and of the
 * zoom buttons. Each is written to the right of its place.
 */
export function spreadNames(
  places: Place[],
  frame: MapFrame,
  marks: LatLon[],
  language: string,
): MapName[] {
  const boxes: ScreenRect[] = [
    { x: frame.widthPt - BUTTON_CORNER.width, y: 0, ...BUTTON_CORNER },
    ...marks.map(mark => ({ ...pointIn(frame, mark), width: 0, height: 0 })),
  ];
  const names: MapName[] = [];
  for (const place of takingTurns(places)) {
    const text = displayName(place, language);
    const letters = text.length + (text.match(WIDE_LETTERS)?.length ?? 0);
    const { x, y } = pointIn(frame, place);
    const box = {
      x: x - SYMBOL_PT / 2,
      y: y - LINE_PT / 2,
      width: SYMBOL_PT + letters * LETTER_PT,
      height: LINE_PT,
    };
    const fits =
      Math.min(box.x, box.y) >= 0 &&
      box.x + box.width <= frame.widthPt &&
      box.y + box.height <= frame.heightPt;
    if (fits && !boxes.some(other => overlap(box, other))) {
      boxes.push(box);
      names.push({ place, text });
    }
  }
  return names.slice(0, MOST_NAMES);
}
