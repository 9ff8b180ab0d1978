import { distanceM, VIEW_RANGE_M, type GeoPoint } from '../lib/geodesy/earth';
import { tileIsWithin } from '../lib/geodesy/mercator';
import { parseChunkKey, type Catalogue } from '../lib/pack/chunkKey';
import { frameNear } from '../lib/picture/groundFrame';
import { sunAt } from '../lib/sky/bodies';
import { daylightFor, type Daylight } from '../lib/sky/daylight';
import type { Stage } from './picture/stage';

/** The sun moves less than a degree in this time, or over this distance. */
const RELIGHT_MS = 180_000;
const RELIGHT_M = 40_000;
/** During a download, the picture is redone no more often than this. */
const REVISION_PAUSE_MS = 1200;

/** Keeps the stage: it makes a new one when the eye, the light or the terrain in range has changed. */
export class Stagehand {
  private stage: Stage | null = null;
  private epochMs: number | null = null;
  private daylight: Daylight | null = null;
  private litFrom: GeoPoint | null = null;
  private catalogue: Catalogue = {};
  private revision = 0;
  private paintwork = 0;
  private revisedAtMs = -Infinity;
  private revisionTimer: number | null = null;

  constructor(
    private readonly onRevision: () => void,
    private readonly wake: () => void,
  ) {
    setInterval(() => {
      if (this.epochMs === null) {
        this.daylight = null;
        wake();
      }
    }, RELIGHT_MS);
  }

  get revisionPending(): boolean {
    return this.revisionTimer !== null;
  }

  /** The moment that the view shows. */
  get nowEpochMs(): number {
    return this.epochMs ?? Date.now();
  }

  /** Has the terrain shaded again, because what lies on it has changed. */
  repaint(): void {
    this.paintwork++;
    this.wake();
  }

  setTime(epochMs: number | null): void {
    if (epochMs !== this.epochMs) {
      this.epochMs = epochMs;
      this.daylight = null;
    }
  }

  setCatalogue(catalogue: Catalogue): void {
    const before = this.catalogue;
    const eye = this.stage?.eye;
    this.catalogue = catalogue;
    const matters = (key: string): boolean =>
      catalogue[key] !== before[key] &&
      (!eye || tileIsWithin(parseChunkKey(key).tile, eye, VIEW_RANGE_M));
    if (
      this.revisionPending ||
      !Object.keys({ ...before, ...catalogue }).some(matters)
    ) {
      return;
    }
    const waitMs = this.revisedAtMs + REVISION_PAUSE_MS - performance.now();
    if (waitMs > 0 && eye) {
      this.revisionTimer = window.setTimeout(() => this.revise(), waitMs);
    } else {
      this.revise();
    }
  }

  stageFor(eye: GeoPoint): Stage {
    if (
      !this.daylight ||
      !this.litFrom ||
      distanceM(this.litFrom, eye) > RELIGHT_M
    ) {
      this.daylight = daylightFor(sunAt(this.nowEpochMs, eye));
      this.litFrom = eye;
    }
    const { stage, daylight, revision, paintwork } = this;
    if (
      stage?.eye === eye &&
      stage.daylight === daylight &&
      stage.revision === revision &&
      stage.paintwork === paintwork
    ) {
      return stage;
    }
    this.stage = {
      eye,
      daylight,
      revision,
      paintwork,
      frame: frameNear(eye, stage?.frame ?? null),
    };
    return this.stage;
  }

  private revise(): void {
    this.revisionTimer = null;
    this.revisedAtMs = performance.now();
    this.revision++;
    this.onRevision();
  }
}
