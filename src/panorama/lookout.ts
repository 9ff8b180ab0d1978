import { SAME_SPOT_M, separationM } from '../lib/camera/eyePath';
import type { Camera } from '../lib/camera/look';
import type { GeoPoint } from '../lib/geodesy/earth';
import { rectOnScreen } from '../lib/picture/angleRect';
import type { Outlook } from '../lib/sightlines/sight';
import { WHOLE_CIRCLE, type Wedge } from '../lib/sightlines/survey';
import type { TerrainWorker } from './worker/client';

export interface Watch {
  eye: GeoPoint;
  detail: number;
  revision: number;
}

/** Labels found from this close are still good enough to show. */
const STILL_TRUE_M = 400;
/** A fast eye outruns that between two surveys, and its labels would blink. */
const STILL_SHOWN_TRAVELLING_M = 1500;
/** While the eye travels, sightlines take turns with the picture. */
const TRAVELLING_PAUSE_MS = 350;
const WEDGE_MARGIN_DEG = 4;

function isSame(a: Watch | null, b: Watch): boolean {
  return a?.eye === b.eye && a.detail === b.detail && a.revision === b.revision;
}

function wedgeOnScreen(camera: Camera): Wedge {
  const { left, right } = rectOnScreen(camera);
  return {
    headingDeg: (left + right) / 2,
    halfWidthDeg: (right - left) / 2 + WEDGE_MARGIN_DEG,
  };
}

/** Keeps track of what is in sight. At a new place, the bearings on screen come first. */
export class Lookout {
  private found: Outlook[] = [];
  private asked: Watch | null = null;
  private whole: Watch | null = null;
  private underWay = false;
  private travelling = false;
  private foundAtMs = 0;

  constructor(
    private readonly worker: TerrainWorker,
    private readonly wake: () => void,
  ) {}

  /** The latest outlook that holds for this eye. */
  outlookFrom(eye: GeoPoint): Outlook | null {
    return this.foundWithin(
      eye,
      this.travelling ? STILL_SHOWN_TRAVELLING_M : STILL_TRUE_M,
    );
  }

  isCompleteFor(watch: Watch): boolean {
    return isSame(this.whole, watch);
  }

  /** `mayGoRound` is false while the first picture of a place is still wanted. */
  advance(
    watch: Watch,
    camera: Camera,
    travelling: boolean,
    mayGoRound: boolean,
  ): void {
    this.travelling = travelling;
    // It has to hold for the eye on screen too, which may have stopped a little short.
    const known =
      this.foundWithin(watch.eye, STILL_TRUE_M - SAME_SPOT_M) !== null;
    const resting = performance.now() < this.foundAtMs + TRAVELLING_PAUSE_MS;
    const mustWait = travelling
      ? this.underWay || resting
      : this.underWay && isSame(this.asked, watch);
    if (!mustWait && !this.isCompleteFor(watch) && (!known || mayGoRound)) {
      this.survey(watch, known ? WHOLE_CIRCLE : wedgeOnScreen(camera));
    }
  }

  private foundWithin(eye: GeoPoint, rangeM: number): Outlook | null {
    return (
      this.found.find(outlook => separationM(outlook.eye, eye) < rangeM) ?? null
    );
  }

  private async survey(watch: Watch, wedge: Wedge): Promise<void> {
    this.asked = watch;
    this.underWay = true;
    const outlook = await this.worker.call(
      'outlook',
      watch.eye,
      wedge,
      watch.detail,
    );
    if (outlook && this.asked === watch) {
      // The one before is kept for the eye on screen, which may not have arrived yet.
      this.found = [outlook, ...this.found.slice(0, 1)];
      this.whole = wedge === WHOLE_CIRCLE ? watch : null;
      this.foundAtMs = performance.now();
      this.underWay = false;
      this.wake();
    }
  }
}
