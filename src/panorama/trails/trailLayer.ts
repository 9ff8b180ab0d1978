import { SAME_SPOT_M, separationM } from '../../lib/camera/eyePath';
import { focalLengthPt } from '../../lib/camera/projection';
import { detailFor } from '../../lib/terrain/rayWalker';
import type { Grade } from '../../lib/trails/grade';
import type { Feature, PageFrame, PageParts } from '../feature';
import type { ToPage } from '../messages';
import type { Stage } from '../picture/stage';
import { SignPainter, type Signage } from './signPainter';

/** The page's side of trails, lines and routes. The darkroom draws the lines themselves. */
export class TrailLayer implements Feature {
  busy = false;
  private trailsOn = true;
  private fontScale = 1;
  private grades: Grade[] = [];
  private asked: { stage: Stage; detail: number } | null = null;
  private signage: Signage | null = null;
  private painter: SignPainter | null = null;
  private lastFrame: PageFrame | null = null;

  constructor(private readonly parts: PageParts) {}

  hear(message: ToPage): void {
    const { worker, stagehand, toApp } = this.parts;
    switch (message.type) {
      case 'display':
        this.fontScale = message.display.fontScale;
        return;
      case 'trailsOn':
        return this.switchTrails(message.on);
      case 'drapedLine':
        worker.call('setLine', message.id, message.line);
        return stagehand.repaint();
      case 'findRoute':
        worker
          .call('route', message.from, message.to)
          .then(outcome =>
            toApp({ type: 'routeFound', request: message.request, outcome }),
          );
    }
  }

  advance(): boolean {
    const { lastFrame, asked, parts } = this;
    if (lastFrame && this.trailsOn && !this.busy && !parts.traveller.moving) {
      const { stage, camera, pixelRatio } = lastFrame;
      const detail = detailFor(focalLengthPt(camera) * pixelRatio);
      if (
        asked?.stage.eye !== stage.eye ||
        asked.stage.revision !== stage.revision ||
        asked.detail !== detail
      ) {
        this.survey(stage, detail);
      }
    }
    return false;
  }

  /** After the summits' labels, to know where they are in this frame. */
  drawn(frame: PageFrame): void {
    const { signage, parts } = this;
    this.lastFrame = frame;
    this.advance();
    if (
      this.trailsOn &&
      signage?.stretches.length &&
      separationM(signage.eye, frame.eye) < SAME_SPOT_M
    ) {
      const taken = parts.labels.boxesOnScreen();
      this.painter ??= new SignPainter(parts.gl);
      this.painter.draw(signage, frame, this.fontScale, taken);
    }
  }

  private switchTrails(on: boolean): void {
    if (on !== this.trailsOn) {
      this.trailsOn = on;
      this.asked = null;
      this.tellGrades([]);
      this.parts.worker.call('showTrails', on);
      this.parts.stagehand.repaint();
      this.parts.redraw();
    }
  }

  private async survey(stage: Stage, detail: number): Promise<void> {
    const { eye, frame } = stage;
    this.asked = { stage, detail };
    this.busy = true;
    const { grades, stretches } = await this.parts.worker.call(
      'trailView',
      eye,
      frame,
      detail,
    );
    this.busy = false;
    this.signage = { eye, stretches };
    this.tellGrades(this.trailsOn ? grades : []);
    this.parts.redraw();
  }

  private tellGrades(grades: Grade[]): void {
    if (String(grades) !== String(this.grades)) {
      this.grades = grades;
      this.parts.toApp({ type: 'gradesNear', grades });
    }
  }
}
