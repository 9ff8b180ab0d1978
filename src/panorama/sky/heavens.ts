import type { Camera } from '../../lib/camera/look';
import {
  distanceM,
  EARTH_RADIUS_M,
  horizonDeg,
  RAD_PER_DEG,
  type GeoPoint,
} from '../../lib/geodesy/earth';
import {
  degreesPerPoint,
  SKY_DEG_PER_MS,
  skyStateAt,
  type SkyState,
} from '../../lib/sky/skyState';
import type { Feature, PageFrame, PageParts } from '../feature';
import type { ToPage } from '../messages';
import { gapToShowDeg, SunAndMoon } from './discs';
import { Grid } from './grid';
import { MilkyWay, milkyWayStrength } from './milkyWay';
import { Stars } from './stars';

const BRIGHTEST_STAR_MAGNITUDE = -1.45;

/** At most how far anything in the sky has moved since this state was worked out. */
function driftDeg(sky: SkyState, epochMs: number, eye: GeoPoint): number {
  return (
    Math.abs(epochMs - sky.epochMs) * SKY_DEG_PER_MS +
    distanceM(sky.eye, eye) / EARTH_RADIUS_M / RAD_PER_DEG +
    Math.abs(horizonDeg(eye.eleM) - horizonDeg(sky.eye.eleM))
  );
}

/** Sun, moon, stars and the grid. Each part is built when it first has something to show. */
export class Heavens implements Feature {
  private readonly sunAndMoon: SunAndMoon;
  private stars: Stars | null = null;
  private milkyWay: MilkyWay | null = null;
  private grid: Grid | null = null;
  private sky: SkyState | null = null;
  private gridShown = false;
  private followsClock = true;
  private tick: number | undefined;

  constructor(private readonly parts: PageParts) {
    this.sunAndMoon = new SunAndMoon(parts.gl);
  }

  hear(message: ToPage): void {
    if (message.type === 'time') {
      this.followsClock = message.epochMs === null;
      this.sky = null;
      this.parts.redraw();
    } else if (message.type === 'skyGrid') {
      this.gridShown = message.shown;
      this.parts.redraw();
    }
  }

  drawInSky(frame: PageFrame): void {
    const { gl } = this.parts;
    const { camera } = frame;
    const sky = this.skyFor(frame);
    const starry = sky.limitingMagnitude > BRIGHTEST_STAR_MAGNITUDE;
    const strength = milkyWayStrength(sky, camera.fovDeg);
    if (strength > 0) {
      (this.milkyWay ??= new MilkyWay(gl)).draw(frame, sky, strength);
    }
    if (this.gridShown) {
      (this.grid ??= new Grid(gl)).draw(frame, sky);
    }
    if (starry) {
      (this.stars ??= new Stars(gl)).draw(frame, sky);
    }
    this.sunAndMoon.draw(frame, sky);
    this.awaitVisibleChange(sky, camera, starry || this.gridShown);
  }

  private skyFor({ camera, eye }: PageFrame): SkyState {
    const epochMs = this.parts.stagehand.nowEpochMs;
    if (
      !this.sky ||
      driftDeg(this.sky, epochMs, eye) > degreesPerPoint(camera) / 2
    ) {
      this.sky = skyStateAt(epochMs, eye);
    }
    return this.sky;
  }

  /** Asks for a frame when something will have moved by a point: every 19 s or so, or each second zoomed in. */
  private awaitVisibleChange(
    sky: SkyState,
    camera: Camera,
    filled: boolean,
  ): void {
    clearTimeout(this.tick);
    if (this.followsClock) {
      const gapDeg = filled
        ? 0
        : Math.min(
            gapToShowDeg(sky.sun, camera),
            gapToShowDeg(sky.moon, camera),
          );
      this.tick = window.setTimeout(
        this.parts.redraw,
        Math.max(gapDeg, degreesPerPoint(camera)) / SKY_DEG_PER_MS,
      );
    }
  }
}
