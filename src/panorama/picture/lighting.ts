import { distanceM } from '../../lib/geodesy/earth';
import type { TerrainWorker } from '../worker/client';
import type { Stage } from './stage';
import type { TerrainShader } from './terrainShader';

/** The light map's finest level reaches 16 km, so it serves eyes this far from its centre. */
const SERVES_STANDING_M = 2500;
const SERVES_MOVING_M = 8000;

/** Keeps the shader's light map up to date, and brings in full shading with the first one. */
export class Lighting {
  private lit: Stage | null = null;
  private underWay = false;

  constructor(
    private readonly worker: TerrainWorker,
    private readonly shader: TerrainShader,
    private readonly wake: () => void,
  ) {}

  /** True if the stage can be shaded in full now. If not, the work is started. */
  prepare(stage: Stage, moving: boolean): boolean {
    const { lit } = this;
    const ready =
      lit !== null &&
      lit.daylight === stage.daylight &&
      lit.revision === stage.revision &&
      distanceM(lit.eye, stage.eye) <
        (moving ? SERVES_MOVING_M : SERVES_STANDING_M);
    if (!ready && !this.underWay) {
      this.relight(stage);
    }
    return ready;
  }

  private async relight(stage: Stage): Promise<void> {
    this.underWay = true;
    const noise = this.lit ? null : this.worker.call('noise');
    const map = this.worker.call('light', stage.eye, stage.daylight.sun);
    if (noise) {
      this.shader.enrich(await noise);
      this.shader.warmUp();
    }
    this.shader.setLightMap(await map);
    this.lit = stage;
    this.underWay = false;
    this.wake();
  }
}
