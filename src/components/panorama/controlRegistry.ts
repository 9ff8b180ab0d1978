import type { ScreenRect } from '../../lib/camera/look';

interface Measurable {
  measure(
    done: (
      x: number,
      y: number,
      width: number,
      height: number,
      pageX: number,
      pageY: number,
    ) => void,
  ): void;
}

function rectOf(view: Measurable): Promise<ScreenRect> {
  return new Promise(resolve =>
    view.measure((_x, _y, width, height, pageX, pageY) =>
      resolve({
        x: Math.round(pageX),
        y: Math.round(pageY),
        width: Math.round(width),
        height: Math.round(height),
      }),
    ),
  );
}

/** Knows where on the screen the controls over the 3D view are. */
export class ControlRegistry {
  private readonly views = new Set<Measurable>();
  private scheduled = false;

  constructor(private readonly report: (rects: ScreenRect[]) => void) {}

  /** Returns the function that removes the view. */
  add(view: Measurable): () => void {
    this.views.add(view);
    this.measureSoon();
    return () => {
      this.views.delete(view);
      this.measureSoon();
    };
  }

  /** Measures them all: a control that is pushed aside by another hears nothing of it. */
  measureSoon(): void {
    if (this.scheduled) {
      return;
    }
    this.scheduled = true;
    setTimeout(async () => {
      this.scheduled = false;
      const rects = await Promise.all([...this.views].map(rectOf));
      this.report(rects.filter(rect => rect.width > 0 && rect.height > 0));
    }, 0);
  }
}
