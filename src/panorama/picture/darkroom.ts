import type { PixelGrid } from '../../lib/picture/depthMap';
import { PATCH_INNER_PX, PATCH_PX } from '../../lib/picture/patchGrid';
import type { Fineness } from '../../lib/terrain/rayWalker';
import type { Gl } from '../gl';
import { StrokePainter } from '../trails/strokePainter';
import type { TerrainWorker } from '../worker/client';
import type { DepthReply } from '../worker/protocol';
import { Glimpse } from './glimpse';
import type { Run, Sheet } from './sheet';
import type { Stage } from './stage';
import type { TerrainShader } from './terrainShader';

/** A depth map that waits for the GPU. */
interface Negative {
  reply: DepthReply;
  grid: PixelGrid;
  stage: Stage;
  /** Null for a glimpse. */
  target: { sheet: Sheet; run: Run } | null;
  /** Patches shaded so far; null until it is loaded. */
  done: number | null;
}

/** Orders depth maps from the worker and shades them in the order they come, a few patches a frame. */
export class Darkroom {
  /** Ordered and not yet shaded. */
  runsUnderWay = 0;
  glimpseUnderWay = false;
  private readonly queue: Negative[] = [];
  private readonly lines: StrokePainter;

  constructor(
    private readonly gl: Gl,
    private readonly worker: TerrainWorker,
    private readonly shader: TerrainShader,
    private readonly wake: () => void,
  ) {
    this.lines = new StrokePainter(gl);
  }

  get hasWork(): boolean {
    return this.queue.length > 0;
  }

  orderGlimpse(
    stage: Stage,
    grid: PixelGrid,
    fineness: Fineness,
    patient: boolean,
  ): void {
    this.glimpseUnderWay = true;
    this.order({ stage, grid, target: null }, fineness, patient);
  }

  orderRun(sheet: Sheet, run: Run): void {
    this.runsUnderWay++;
    const job = {
      stage: sheet.stage,
      grid: sheet.gridOf(run),
      target: { sheet, run },
    };
    this.order(job, sheet.plan.fineness, true);
  }

  /** Shades up to `budget` patches. A glimpse does not wait, so all before it is shaded too. */
  develop(budget: number): Glimpse | null {
    let left = this.queue.some(({ target }) => !target) ? Infinity : budget;
    while (this.queue.length > 0 && left > 0) {
      const negative = this.queue[0];
      const { reply, grid, stage, target } = negative;
      if (negative.done === null) {
        negative.done = 0;
        this.shader.uploadSurfaces(reply);
        if (!target?.sheet.released) {
          this.shader.load(reply, grid, stage);
        }
      }
      if (!target) {
        const glimpse = new Glimpse(
          this.gl,
          { ...stage, eye: reply.eye },
          grid,
        );
        this.print(negative, glimpse.texture, [grid.columns, grid.rows], 0);
        this.queue.shift();
        this.glimpseUnderWay = false;
        return glimpse;
      }
      const { sheet, run } = target;
      const patches = sheet.released ? 0 : sheet.receive(run, reply.skyRow);
      for (; negative.done < patches && left > 0; negative.done++, left--) {
        const texture = sheet.place({
          strip: run.strip,
          row: run.row + negative.done,
        });
        this.print(
          negative,
          texture,
          [PATCH_PX, PATCH_PX],
          negative.done * PATCH_INNER_PX,
        );
      }
      if (negative.done >= patches) {
        this.queue.shift();
        this.runsUnderWay--;
      }
    }
    return null;
  }

  /** The terrain, then the lines on it, so that they cost a turn nothing. */
  private print(
    { reply, stage }: Negative,
    picture: WebGLTexture,
    sizePx: [number, number],
    firstRow: number,
  ): void {
    this.shader.shade(picture, ...sizePx, firstRow);
    this.lines.paint(reply.strokes, stage, sizePx, firstRow);
  }

  private async order(
    job: Pick<Negative, 'stage' | 'grid' | 'target'>,
    fineness: Fineness,
    patient: boolean,
  ): Promise<void> {
    const { eye, frame } = job.stage;
    const reply = await this.worker.call('depth', {
      eye,
      frame,
      grid: job.grid,
      fineness,
      patient,
    });
    this.queue.push({ ...job, reply, done: null });
    this.wake();
  }
}
