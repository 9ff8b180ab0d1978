import type { LookController } from '../lib/camera/lookController';
import type { Gl } from './gl';
import type { LabelFrame, LabelLayer } from './labels/labelLayer';
import type { FromPage, ToPage } from './messages';
import type { Stage } from './picture/stage';
import type { TerrainShader } from './picture/terrainShader';
import type { Stagehand } from './stagehand';
import type { Traveller } from './traveller';
import type { TerrainWorker } from './worker/client';

/** The parts of the page that a feature may use. */
export interface PageParts {
  gl: Gl;
  worker: TerrainWorker;
  look: LookController;
  traveller: Traveller;
  stagehand: Stagehand;
  labels: LabelLayer;
  terrain: TerrainShader;
  toApp(message: FromPage): void;
  redraw(): void;
}

export interface PageFrame extends LabelFrame {
  /** Of the picture on screen. */
  stage: Stage;
}

/** Something that the page shows or does beside the labelled terrain. */
export interface Feature {
  /** Sees every message but pings and chunk bytes. */
  hear(message: ToPage): void;
  /** Before each frame. True while it wants another. */
  advance?(nowMs: number): boolean;
  /** True while it still waits for something that belongs on screen. */
  readonly busy?: boolean;
  /** Over the sky and behind the terrain. */
  drawInSky?(frame: PageFrame): void;
  /** Over the terrain and under the labels. */
  drawOnLand?(frame: PageFrame): void;
  /** When the canvas holds the whole frame. */
  drawn?(frame: PageFrame): void;
}
