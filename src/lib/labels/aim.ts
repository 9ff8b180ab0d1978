import { wrap180 } from '../geodesy/earth';
import type { Stage } from './stage';
import { isSummit, type Subject } from './subject';

const AIM_RADIUS_PT = 24;
const DWELL_MS = 400;

/** The summit nearest to the middle of the screen, if any is near it. */
function summitInMiddle(places: Subject[], stage: Stage): Subject | null {
  const { widthPt, heightPt, headingDeg, fovDeg } = stage.camera;
  let nearest: Subject | null = null;
  let leastPt = AIM_RADIUS_PT;
  for (const place of places) {
    const dot =
      isSummit(place) &&
      Math.abs(wrap180(place.direction.bearingDeg - headingDeg)) < fovDeg &&
      stage.dotOf(place);
    const offPt = dot
      ? Math.hypot(dot.x - widthPt / 2, dot.y - heightPt / 2)
      : Infinity;
    if (offPt < leastPt) {
      nearest = place;
      leastPt = offPt;
    }
  }
  return nearest;
}

/**
 * A far horizon can hold more summits than labels fit even at full zoom. There,
 * resting the middle of the screen on one asks for its name.
 */
export class Aim {
  /** The summit last asked for. */
  id: string | null = null;
  private dwell: { id: string; sinceMs: number } | null = null;

  /** An unnamed summit is in the middle, and time must pass to tell if it is meant. */
  get waiting(): boolean {
    return this.dwell !== null;
  }

  /** True when another summit has just been asked for. */
  follow(
    places: Subject[],
    stage: Stage,
    isNamed: (id: string) => boolean,
    nowMs: number,
  ): boolean {
    const id = summitInMiddle(places, stage)?.id;
    if (id === undefined || id === this.id || isNamed(id)) {
      this.dwell = null;
    } else if (id !== this.dwell?.id) {
      this.dwell = { id, sinceMs: nowMs };
    } else if (nowMs - this.dwell.sinceMs >= DWELL_MS) {
      this.id = id;
      this.dwell = null;
      return true;
    }
    return false;
  }
}
