import { separationM, SAME_SPOT_M } from '../../lib/camera/eyePath';
import type { Camera } from '../../lib/camera/look';
import { focalLengthPt } from '../../lib/camera/projection';
import {
  grown,
  rectOnScreen,
  type AngleRect,
} from '../../lib/picture/angleRect';
import {
  densityFor,
  PATCH_INNER_PX,
  spotsIn,
  stripsWithin,
} from '../../lib/picture/patchGrid';
import { detailFor, STANDARD } from '../../lib/terrain/rayWalker';
import type { Gl } from '../gl';
import type { TerrainWorker } from '../worker/client';
import { Compositor } from './compositor';
import { Darkroom } from './darkroom';
import { glimpseGrid, type Glimpse } from './glimpse';
import { Lighting } from './lighting';
import { Pace } from './pace';
import { PatchPool } from './patchPool';
import { assemble, type Picture, type Piece } from './picture';
import { Sheet, type SheetPlan } from './sheet';
import type { Stage } from './stage';
import { TerrainShader } from './terrainShader';

export interface SceneryFrame {
  stage: Stage;
  camera: Camera;
  pixelRatio: number;
  nowMs: number;
  eyeMoves: boolean;
  turning: boolean;
  reducedMotion: boolean;
  /** False while a first look at a new place matters more than a fine one. */
  mayRefine: boolean;
}

interface Fade {
  old: Picture[];
  startMs: number;
  /** From another place: the new picture fades in as the old fades out. */
  elsewhere: boolean;
}

const PATCHES_ON_SCREEN = 100;
const PATCHES_AHEAD = 200;
/** A viewer who has looked half way round gets the rest of the circle, if it fits. */
const STRIPS_KEPT_ALL_ROUND = 56;
const PATCHES_ALL_ROUND = 360;
const RUNS_AT_ONCE = 2;
const FADE_MS = 240;
const GLIMPSED = { ...STANDARD, samplesPerCell: 0.6, nearStep: 0.035 };

/** A coarse picture all round, so that a fast turn never meets a blank. */
const RING: SheetPlan = {
  strips: 6,
  fineness: { detail: 150, samplesPerCell: 1, nearStep: 0.05 },
  rowsPerPt: 0.3,
};
const ALL_ROUND: AngleRect = { left: 0, right: 360, bottom: -90, top: 60 };

/**
 * Decides which pictures of the terrain to make and to show. A moving eye gets one
 * glimpse after another. A standing eye gets a glimpse, then a sheet at the screen's
 * resolution, which takes over once it covers the view and from then on serves every turn.
 */
export class Scenery {
  readonly shader: TerrainShader;
  private readonly pool: PatchPool;
  private readonly darkroom: Darkroom;
  private readonly lighting: Lighting;
  private readonly compositor: Compositor;
  private readonly pace = new Pace();
  private glimpse: Glimpse | null = null;
  private shown: Sheet | null = null;
  private coming: Sheet | null = null;
  private ring: Sheet | null = null;
  private fade: Fade | null = null;
  private pieces: Piece[] = [];
  private view = ALL_ROUND;
  /** Everything on screen is at full quality. */
  complete = false;

  constructor(gl: Gl, worker: TerrainWorker, wake: () => void) {
    const shader = new TerrainShader(gl);
    this.shader = shader;
    this.pool = new PatchPool(gl);
    this.darkroom = new Darkroom(gl, worker, shader, wake);
    this.lighting = new Lighting(worker, shader, wake);
    this.compositor = new Compositor(gl);
  }

  /** The stage of what is on screen, which can lag behind the one asked for. */
  get stage(): Stage | null {
    return this.pictures[0]?.stage ?? null;
  }

  get wantsFrame(): boolean {
    return this.fade !== null || this.darkroom.hasWork;
  }

  /** Does a frame's share of the work. True if the screen has to be drawn again. */
  advance(frame: SceneryFrame): boolean {
    const before = this.pieces;
    const fading = this.fade !== null;
    this.view = rectOnScreen(frame.camera);
    const glimpse = this.darkroom.develop(
      this.pace.patchBudget(frame.nowMs, frame.turning),
    );
    if (glimpse) {
      this.showGlimpse(glimpse, frame);
    }
    if (this.fade && frame.nowMs > this.fade.startMs + FADE_MS) {
      this.endFade();
    }
    const here =
      this.stage !== null &&
      separationM(this.stage.eye, frame.stage.eye) < SAME_SPOT_M;
    const lit =
      frame.mayRefine && this.lighting.prepare(frame.stage, frame.eyeMoves);
    const sheet = here && lit && !frame.eyeMoves ? this.sheetFor(frame) : null;
    if (sheet) {
      this.promote(frame);
    }
    const { pieces, gaps } = assemble(this.view, this.pictures);
    this.pieces = pieces;
    if (frame.eyeMoves || !here || gaps.length > 0) {
      this.orderGlimpse(frame, frame.eyeMoves || here);
    }
    if (sheet) {
      this.orderRuns(sheet, frame);
    }
    this.complete =
      sheet !== null &&
      sheet === this.shown &&
      !this.fade &&
      sheet.readiness(this.view) === 1;
    return (
      fading ||
      pieces.length !== before.length ||
      pieces.some(({ texture }, index) => texture !== before[index].texture)
    );
  }

  draw(camera: Camera, nowMs: number): void {
    const { fade } = this;
    const share = fade ? Math.min(1, (nowMs - fade.startMs) / FADE_MS) : 1;
    this.compositor.draw(
      camera,
      this.pieces,
      fade?.elsewhere ? Math.sqrt(share) : 1,
    );
    if (fade) {
      this.compositor.draw(
        camera,
        assemble(this.view, fade.old).pieces,
        1 - share,
      );
    }
  }

  private get pictures(): Picture[] {
    return [this.shown, this.glimpse, this.ring].filter(
      picture => picture !== null,
    );
  }

  private orderGlimpse(frame: SceneryFrame, hurried: boolean): void {
    if (!this.darkroom.glimpseUnderWay) {
      const { stage, camera, pixelRatio } = frame;
      const grid = glimpseGrid(camera, pixelRatio, this.pace.glimpsePixels);
      this.darkroom.orderGlimpse(stage, grid, GLIMPSED, !hurried);
    }
  }

  private showGlimpse(glimpse: Glimpse, frame: SceneryFrame): void {
    const old = this.stage;
    const movedM = old ? separationM(old.eye, glimpse.stage.eye) : Infinity;
    if (frame.eyeMoves) {
      this.pace.glimpsed(frame.nowMs);
    }
    if (frame.eyeMoves || movedM >= SAME_SPOT_M) {
      const jumped = old !== null && !frame.eyeMoves && movedM > 1000;
      this.retire(this.pictures, jumped, true, frame);
      this.coming?.release();
      this.shown = this.coming = this.ring = null;
    } else {
      this.glimpse?.release();
    }
    this.glimpse = glimpse;
  }

  /** The sheet that suits the stage and the zoom, begun if need be. */
  private sheetFor({ stage, camera, pixelRatio }: SceneryFrame): Sheet {
    const focalPt = focalLengthPt(camera);
    const strips = stripsWithin(
      densityFor(camera, pixelRatio),
      this.view,
      PATCHES_ON_SCREEN,
    );
    const suits = (sheet: Sheet | null): sheet is Sheet =>
      sheet?.stage === stage && sheet.plan.strips === strips;
    if (!suits(this.coming)) {
      (this.coming as Sheet | null)?.release();
      this.coming = null;
    }
    if (suits(this.shown)) {
      return this.shown;
    }
    const pixelsPerRad = (strips * PATCH_INNER_PX) / (2 * Math.PI);
    this.coming ??= new Sheet(this.pool, stage, {
      strips,
      fineness: { ...STANDARD, detail: detailFor(focalPt * pixelRatio) },
      rowsPerPt: pixelsPerRad / focalPt,
    });
    return this.coming;
  }

  /** Shows the coming sheet once it has as much of the view as what it replaces. */
  private promote(frame: SceneryFrame): void {
    const { coming, shown, glimpse, view } = this;
    const glimpseCovers =
      glimpse !== null && glimpse.cover(view, []).length === 0;
    const toBeat =
      shown?.readiness(view) ?? (glimpseCovers && !frame.turning ? 1 : 0);
    if (!coming || coming.readiness(view) < Math.max(toBeat, 0.5)) {
      return;
    }
    const whole = coming.readiness(view) === 1;
    const old = [shown, whole ? glimpse : null].filter(
      picture => picture !== null,
    );
    this.retire(old, shown?.stage !== coming.stage, false, frame);
    this.glimpse = whole ? null : glimpse;
    this.shown = coming;
    this.coming = null;
  }

  /** The screen first, then the ring, then what a turn would meet next. */
  private orderRuns(sheet: Sheet, { stage, camera }: SceneryFrame): void {
    const { view, darkroom } = this;
    const wishes: [Sheet, AngleRect][] = [[sheet, view]];
    if (sheet === this.shown) {
      if (this.ring?.stage !== stage) {
        this.ring?.release();
        this.ring = new Sheet(this.pool, stage, RING);
      }
      const ahead = [1.5, 0.5, 0]
        .map(screens => grown(view, screens, 0))
        .find(rect => spotsIn(sheet.plan.strips, rect).length <= PATCHES_AHEAD);
      wishes.push([this.ring, ALL_ROUND], [sheet, ahead ?? view]);
      const { strips } = sheet.plan;
      if (
        strips <= STRIPS_KEPT_ALL_ROUND &&
        sheet.stripsSeen > strips / 2 &&
        sheet.size < PATCHES_ALL_ROUND
      ) {
        wishes.push([sheet, grown(view, Infinity, 0)]);
      }
    }
    for (const [wished, region] of wishes) {
      while (darkroom.runsUnderWay < RUNS_AT_ONCE) {
        const run = wished.order(region, camera.headingDeg);
        if (!run) {
          break;
        }
        darkroom.orderRun(wished, run);
      }
    }
  }

  private retire(
    old: Picture[],
    fades: boolean,
    elsewhere: boolean,
    frame: SceneryFrame,
  ): void {
    this.endFade();
    this.fade = { old, startMs: frame.nowMs, elsewhere };
    if (!fades || frame.reducedMotion) {
      this.endFade();
    }
  }

  private endFade(): void {
    this.fade?.old.forEach(picture => picture.release());
    this.fade = null;
  }
}
