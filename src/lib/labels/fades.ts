import type { ScreenPoint } from '../camera/look';
import { clamp } from '../maths';
import type { ShownLabel } from './arrange';
import { isSamePose } from './pose';
import type { Subject } from './subject';

export interface FadingLabel {
  label: ShownLabel;
  opacity: number;
  /** How far its box still is from its place, while it slides to another row. */
  slidePt: number;
}

const FADE_MS = 160;
const SLIDE_PT_PER_MS = 0.3;
/** No frames are drawn at rest, so the first one after it can be any time later. */
const FIRST_STEP_MS = 16;

/** Labels that differ in this cross-fade; others slide. */
function keyOf({ subject, pose }: ShownLabel): string {
  const hang = pose.sky ? '' : `${pose.box.x},${pose.box.y}`;
  return `${subject.id} ${subject.role} ${pose.form} ${hang}`;
}

/** Eases labels in, out and between rows. */
export class Fades {
  /** True while another frame is needed. */
  moving = false;
  private states = new Map<string, FadingLabel>();
  private lastMs = 0;

  /** `locate` finds the dot of a label that is on its way out. */
  advance(
    shown: ShownLabel[],
    nowMs: number,
    instant: boolean,
    locate: (subject: Subject) => ScreenPoint | null,
  ): FadingLabel[] {
    const stepMs = this.moving
      ? Math.max(0, nowMs - this.lastMs)
      : FIRST_STEP_MS;
    const hadPlaces = [...this.states.values()].some(
      ({ label }) => typeof label.subject.title !== 'string',
    );
    // The first names are what the user is waiting for.
    const step = instant || !hadPlaces ? Infinity : stepMs;
    const next = new Map<string, FadingLabel>();
    for (const label of shown) {
      const key = keyOf(label);
      const before = this.states.get(key);
      let slidePt = before?.slidePt ?? 0;
      if (before && !isSamePose(before.label.pose, label.pose)) {
        slidePt += before.label.box.y - label.box.y;
      }
      const stridePt = step * SLIDE_PT_PER_MS;
      next.set(key, {
        label,
        opacity: Math.min(1, (before?.opacity ?? 0) + step / FADE_MS),
        slidePt: slidePt - clamp(slidePt, -stridePt, stridePt),
      });
    }
    const staying = next.size;
    for (const [key, { label, opacity, slidePt }] of this.states) {
      const left = opacity - step / FADE_MS;
      const dot = !next.has(key) && left > 0 && locate(label.subject);
      if (dot) {
        next.set(key, { label: { ...label, dot }, opacity: left, slidePt });
      }
    }
    const labels = [...next.values()];
    this.states = next;
    this.lastMs = nowMs;
    this.moving =
      labels.length > staying ||
      labels.some(({ opacity, slidePt }) => opacity < 1 || slidePt !== 0);
    return labels;
  }
}
