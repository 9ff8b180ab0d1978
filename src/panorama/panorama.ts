import {
  DEFAULT_LOOK,
  type Camera,
  type ScreenPoint,
} from '../lib/camera/look';
import { LookController } from '../lib/camera/lookController';
import { focalLengthPt, unproject } from '../lib/camera/projection';
import { horizonDeg, type LatLon } from '../lib/geodesy/earth';
import type { Outlook } from '../lib/sightlines/sight';
import { luminanceOf, skyColour } from '../lib/sky/daylight';
import { detailFor } from '../lib/terrain/rayWalker';
import type { Feature, PageFrame } from './feature';
import { FEATURES } from './features';
import type { Gl } from './gl';
import { LabelLayer } from './labels/labelLayer';
import { Lookout } from './lookout';
import type { FromPage, ToPage } from './messages';
import { Scenery } from './picture/scenery';
import { Reporter } from './reporter';
import { SkyDome } from './sky/skyDome';
import { Stagehand } from './stagehand';
import { Traveller } from './traveller';
import type { TerrainWorker } from './worker/client';

/** More pixels than this cost battery, and cannot be told apart at arm's length. */
const MAX_PIXEL_RATIO = 2;
/** What shows until the first picture, as the page's own background does. */
const EMPTY_SKY = [0.5, 0.7, 0.9, 1] as const;

/** The page: it takes the app's messages, and draws a frame only when something has changed. */
export class Panorama {
  private readonly look = new LookController(DEFAULT_LOOK);
  private readonly sky: SkyDome;
  private readonly scenery: Scenery;
  private readonly labels: LabelLayer;
  private readonly traveller: Traveller;
  private readonly lookout: Lookout;
  private readonly stagehand: Stagehand;
  private readonly reporter: Reporter;
  private readonly features: Feature[];
  private pixelRatio = 1;
  private frameRequested = false;
  private mustDraw = true;
  private fontLoaded = false;
  private drawnCamera: Camera | null = null;
  private labelled: Outlook | null = null;
  private user: LatLon | null = null;

  constructor(
    private readonly gl: Gl,
    private readonly worker: TerrainWorker,
    private readonly toApp: (message: FromPage) => void,
  ) {
    this.traveller = new Traveller(worker, toApp, this.wake);
    this.lookout = new Lookout(worker, this.wake);
    this.reporter = new Reporter(toApp);
    this.stagehand = new Stagehand(() => {
      this.traveller.resettle();
      this.markUser(this.user);
      this.wake();
    }, this.wake);
    this.sky = new SkyDome(gl);
    this.scenery = new Scenery(gl, worker, this.wake);
    this.labels = new LabelLayer(gl);
    this.labels.ready.then(() => {
      this.fontLoaded = true;
      this.redraw();
    });
    const { look, traveller, stagehand, labels, redraw } = this;
    const parts = {
      gl,
      worker,
      look,
      traveller,
      stagehand,
      labels,
      terrain: this.scenery.shader,
      toApp,
      redraw,
    };
    this.features = FEATURES.map(Kind => new Kind(parts));
  }

  resize(widthPt: number, heightPt: number, devicePixelRatio: number): void {
    if (widthPt > 0 && heightPt > 0) {
      this.pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
      this.look.resize(widthPt, heightPt);
      this.redraw();
    }
  }

  handle(message: ToPage): void {
    switch (message.type) {
      case 'ping':
        return this.toApp({ type: 'pong' });
      case 'chunk':
      case 'chunkUnreadable':
        return this.worker.forward(message);
      default:
        this.obey(message);
        this.features.forEach(feature => feature.hear(message));
    }
  }

  private obey(message: ToPage): void {
    switch (message.type) {
      case 'catalogue':
        this.worker.forward(message);
        this.stagehand.setCatalogue(message.catalogue);
        this.reporter.expectAnswer();
        return this.wake();
      case 'viewpoint':
        this.traveller.goTo(message.viewpoint, message.travel);
        this.reporter.expectAnswer();
        return this.wake();
      case 'time':
        this.stagehand.setTime(message.epochMs);
        this.reporter.expectAnswer();
        return this.wake();
      case 'imagery':
        this.reporter.expectAnswer();
        return this.wake();
      case 'display':
        this.look.reducedMotion = message.display.reducedMotion;
        this.traveller.reducedMotion = message.display.reducedMotion;
        this.labels.setDisplay(message.display);
        this.reporter.expectAnswer();
        return this.redraw();
      case 'user':
        this.markUser(message.position);
        return;
      case 'tap':
        return this.tap(message.at);
      case 'longPress':
        this.pressGround(message.at);
        return;
      case 'drag':
      case 'pinch':
      case 'zoomBy':
      case 'turnBy':
      case 'attitude':
      case 'compassOffset':
      case 'look':
        this.look.handle(message, performance.now());
        return this.wake();
    }
  }

  private readonly wake = (): void => {
    if (!this.frameRequested) {
      this.frameRequested = true;
      requestAnimationFrame(() => this.frame(performance.now()));
    }
  };

  private readonly redraw = (): void => {
    this.mustDraw = true;
    this.wake();
  };

  private get detail(): number {
    return detailFor(focalLengthPt(this.look.camera) * this.pixelRatio);
  }

  private frame(nowMs: number): void {
    this.frameRequested = false;
    const { look, traveller, scenery, features } = this;
    const featureMoves =
      features.filter(feature => feature.advance?.(nowMs)).length > 0;
    const lookMoves = look.advance(nowMs);
    traveller.advance(nowMs);
    const { camera } = look;
    const turning = camera !== this.drawnCamera;
    const finished =
      this.advanceScene(camera, turning, nowMs) &&
      !features.some(feature => feature.busy);
    const drawn = this.mustDraw || turning;
    if (drawn) {
      this.mustDraw = this.draw(camera, nowMs);
    }
    const animating =
      lookMoves || featureMoves || traveller.moving || this.mustDraw;
    const { headingDeg, pitchDeg, rollDeg, fovDeg } = camera;
    this.reporter.report(
      { drawn, animating, busy: animating || !finished, nowMs },
      () => ({
        type: 'view',
        look: { headingDeg, pitchDeg, rollDeg, fovDeg },
        compassOffsetDeg: look.compassOffsetDeg,
        labels: this.labels.onScreen(),
      }),
    );
    if (animating || scenery.wantsFrame) {
      this.wake();
    }
  }

  /** Moves the picture and the sightlines on. True once both are complete. */
  private advanceScene(
    camera: Camera,
    turning: boolean,
    nowMs: number,
  ): boolean {
    const { traveller, scenery, lookout, stagehand } = this;
    const { eye, moving, landing } = traveller;
    if (!eye) {
      return !traveller.deciding;
    }
    const stage = stagehand.stageFor(eye);
    // A flight is over too soon to be labelled, so its destination is surveyed meanwhile.
    const watch = {
      eye: landing ?? eye,
      detail: this.detail,
      revision: stage.revision,
    };
    const shownEye = scenery.stage?.eye;
    const firstLookDone =
      shownEye !== undefined &&
      this.labelled !== null &&
      this.labelled === lookout.outlookFrom(eye) &&
      !landing;
    const changed = scenery.advance({
      stage,
      camera,
      pixelRatio: this.pixelRatio,
      nowMs,
      eyeMoves: moving,
      turning,
      reducedMotion: traveller.reducedMotion,
      mayRefine: firstLookDone,
    });
    lookout.advance(watch, camera, moving && !landing, firstLookDone);
    this.mustDraw = this.showOutlook() || changed || this.mustDraw;
    return (
      scenery.complete &&
      lookout.isCompleteFor(watch) &&
      this.fontLoaded &&
      !traveller.deciding &&
      !stagehand.revisionPending
    );
  }

  /** Gives the labels what is in sight from the eye on screen. True if that has changed. */
  private showOutlook(): boolean {
    const eye = this.scenery.stage?.eye;
    const outlook = eye ? this.lookout.outlookFrom(eye) : null;
    if (!eye || outlook === this.labelled) {
      return false;
    }
    this.labelled = outlook;
    this.labels.setOutlook(
      outlook ?? { eye, sights: [], skylineDeg: new Float32Array(1) },
    );
    this.wake();
    return true;
  }

  /** True if a fade wants another frame. */
  private draw(camera: Camera, nowMs: number): boolean {
    const { gl, pixelRatio } = this;
    const width = Math.round(camera.widthPt * pixelRatio);
    const height = Math.round(camera.heightPt * pixelRatio);
    if (gl.canvas.width !== width || gl.canvas.height !== height) {
      gl.canvas.width = width;
      gl.canvas.height = height;
    }
    this.drawnCamera = camera;
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, width, height);
    const { stage } = this.scenery;
    if (!stage) {
      gl.clearColor(...EMPTY_SKY);
      gl.clear(gl.COLOR_BUFFER_BIT);
      return false;
    }
    const { daylight } = stage;
    const horizon = horizonDeg(stage.eye.eleM);
    this.sky.draw(camera, daylight, horizon);
    const frame: PageFrame = {
      camera,
      stage,
      eye: stage.eye,
      pixelRatio,
      skyLuminance: direction =>
        luminanceOf(skyColour(daylight, direction, horizon)),
      nowMs,
    };
    this.features.forEach(feature => feature.drawInSky?.(frame));
    this.scenery.draw(camera, nowMs);
    this.features.forEach(feature => feature.drawOnLand?.(frame));
    const fading = this.labels.draw(frame);
    this.features.forEach(feature => feature.drawn?.(frame));
    return fading;
  }

  private async markUser(position: LatLon | null): Promise<void> {
    this.user = position;
    const point = position && (await this.worker.call('ground', position));
    if (position === this.user) {
      this.labels.setUser(point);
      this.redraw();
    }
  }

  private tap(at: ScreenPoint): void {
    const hit = this.labels.hit(at);
    if (hit) {
      this.toApp(
        hit.kind === 'user'
          ? { type: 'userTapped' }
          : { type: 'placeTapped', place: hit.place },
      );
    }
  }

  private async pressGround(at: ScreenPoint): Promise<void> {
    const eye = this.scenery.stage?.eye;
    const direction = unproject(this.look.camera, at);
    const point =
      eye && (await this.worker.call('pick', eye, direction, this.detail));
    if (point) {
      this.toApp({ type: 'groundPressed', point });
    }
  }
}
