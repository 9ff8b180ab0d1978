import type { Camera, ScreenPoint, ScreenRect } from '../camera/look';
import { RAD_PER_DEG } from '../geodesy/earth';

export const CLEARANCE_PT = 8;
/** What the top row always has to spare. */
const TOP_SPARE_PT = 2;

/**
 * The part of the screen that labels may use. Labels stay level with the horizon,
 * so they are laid out on a screen without roll and turned at the end.
 */
export class Room {
  private readonly cos: number;
  private readonly sin: number;

  constructor(
    private readonly camera: Camera,
    private readonly keepClear: ScreenRect[],
  ) {
    this.cos = Math.cos(camera.rollDeg * RAD_PER_DEG);
    this.sin = Math.sin(camera.rollDeg * RAD_PER_DEG);
  }

  /** Where a point of the level screen is on the real one. */
  turned({ x, y }: ScreenPoint): ScreenPoint {
    const { widthPt, heightPt } = this.camera;
    const across = x - widthPt / 2;
    const down = y - heightPt / 2;
    return {
      x: widthPt / 2 + across * this.cos + down * this.sin,
      y: heightPt / 2 - across * this.sin + down * this.cos,
    };
  }

  /** The upright rectangle, on the real screen, round a box that is measured from `origin`. */
  bounds(origin: ScreenPoint, box: ScreenRect): ScreenRect {
    const middle = this.turned({
      x: origin.x + box.x + box.width / 2,
      y: origin.y + box.y + box.height / 2,
    });
    const cos = Math.abs(this.cos);
    const sin = Math.abs(this.sin);
    const width = box.width * cos + box.height * sin;
    const height = box.width * sin + box.height * cos;
    return { x: middle.x - width / 2, y: middle.y - height / 2, width, height };
  }

  /** Whether the box is clear of edges and controls, with `sparePt` to spare. */
  holds(origin: ScreenPoint, box: ScreenRect, sparePt: number): boolean {
    const { x, y, width, height } = this.bounds(origin, box);
    const margin = CLEARANCE_PT + sparePt;
    const overhead = CLEARANCE_PT + Math.min(sparePt, TOP_SPARE_PT);
    return (
      x >= margin &&
      y >= overhead &&
      x + width <= this.camera.widthPt - margin &&
      y + height <= this.camera.heightPt - margin &&
      this.keepClear.every(
        rect =>
          x >= rect.x + rect.width + margin ||
          x + width <= rect.x - margin ||
          y >= rect.y + rect.height + overhead ||
          y + height <= rect.y - margin,
      )
    );
  }
}
