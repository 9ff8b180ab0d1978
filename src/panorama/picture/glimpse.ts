import type { Camera } from '../../lib/camera/look';
import { focalLengthPt } from '../../lib/camera/projection';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import {
  grown,
  overlap,
  rectOnScreen,
  turned,
  without,
  type AngleRect,
} from '../../lib/picture/angleRect';
import type { PixelGrid } from '../../lib/picture/depthMap';
import { newPicture, type Gl } from '../gl';
import { MESH_DEG, type Picture, type Piece } from './picture';
import type { Stage } from './stage';

/** Room for the view to turn while the glimpse is on its way. */
const MARGIN = 0.08;

/** The view in about this many pixels, and no finer than the screen. */
export function glimpseGrid(
  camera: Camera,
  pixelRatio: number,
  pixels: number,
): PixelGrid {
  const rect = grown(rectOnScreen(camera), MARGIN, MARGIN / 2);
  const widthDeg = rect.right - rect.left;
  const heightDeg = rect.top - rect.bottom;
  const ptPerDeg = focalLengthPt(camera) * RAD_PER_DEG;
  const perDeg = Math.min(
    ptPerDeg * pixelRatio,
    Math.sqrt(pixels / (widthDeg * heightDeg)),
  );
  return {
    rect,
    columns: Math.ceil(widthDeg * perDeg),
    rows: Math.ceil(heightDeg * perDeg),
    rowsPerPt: perDeg / ptPerDeg,
  };
}

/** One screenful, shaded in one go: what is shown while the eye moves, and first on arrival. */
export class Glimpse implements Picture {
  readonly texture: WebGLTexture;
  private readonly rect: AngleRect;

  constructor(
    private readonly gl: Gl,
    readonly stage: Stage,
    grid: PixelGrid,
  ) {
    this.texture = newPicture(gl, grid.columns, grid.rows);
    this.rect = grid.rect;
  }

  cover(region: AngleRect, pieces: Piece[]): AngleRect[] {
    let gaps = [region];
    for (const turnDeg of [0, -360, 360]) {
      const spans = turned(this.rect, turnDeg);
      gaps = gaps.flatMap(gap => {
        const shown = overlap(gap, spans);
        if (!shown) {
          return [gap];
        }
        pieces.push({ texture: this.texture, spans, shown, meshDeg: MESH_DEG });
        return without(gap, shown);
      });
    }
    return gaps;
  }

  release(): void {
    this.gl.deleteTexture(this.texture);
  }
}
