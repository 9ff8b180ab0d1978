import type { ScreenPoint, ScreenRect } from '../../lib/camera/look';
import type { Font, TextLine } from '../../lib/labels/caption';
import { smoothstep } from '../../lib/maths';
import { cssFont } from './fonts';
import { SpriteAtlas, type Sprite } from './spriteAtlas';
import { SpriteBatch, type Tint } from './spriteBatch';

/** Room round a line of text for accents and tall scripts, in ems. */
const TEXT_RIM_EMS = 0.4;
/** From the middle of a line down to its baseline, in ems. */
const BASELINE_EMS = 0.36;
const FEATHER_STOPS = 6;

function feathered(
  canvas: CanvasRenderingContext2D,
  radius: number,
  featherPx: number,
): CanvasGradient {
  const middle = radius + 1;
  const fill = canvas.createRadialGradient(
    middle,
    middle,
    radius - featherPx,
    middle,
    middle,
    radius,
  );
  for (let stop = 0; stop <= FEATHER_STOPS; stop++) {
    const share = stop / FEATHER_STOPS;
    fill.addColorStop(share, `rgba(255, 255, 255, ${smoothstep(1, 0, share)})`);
  }
  return fill;
}

/** Draws tinted text and shapes, given in points, on whole device pixels. */
export class Brush {
  /** Multiplies every tint. */
  opacity = 1;
  private readonly atlas: SpriteAtlas;
  private readonly batch: SpriteBatch;
  private pixelRatio = 1;
  private rollDeg = 0;
  private font = '';

  constructor(gl: WebGL2RenderingContext) {
    this.atlas = new SpriteAtlas(gl);
    this.batch = new SpriteBatch(gl);
  }

  measure(text: string, font: Font): number {
    this.setFont(font);
    return this.atlas.canvas.measureText(text).width / this.pixelRatio;
  }

  setPixelRatio(pixelRatio: number): void {
    if (pixelRatio !== this.pixelRatio) {
      this.pixelRatio = pixelRatio;
      this.atlas.clear();
    }
  }

  /** Draws what `paint` does with this brush, turned about the middle of the screen. */
  frame(rollDeg: number, paint: () => void): void {
    this.rollDeg = rollDeg;
    this.batch.clear();
    paint();
    if (this.atlas.overflowed) {
      this.atlas.clear();
      this.batch.clear();
      paint();
    }
    this.batch.draw(this.atlas.texture, rollDeg);
  }

  /** `at` is the top left of the line. */
  text(line: TextLine, at: ScreenPoint, tint: Tint): void {
    const { text, font, widthPt, heightPt } = line;
    const ratio = this.pixelRatio;
    const rim = Math.ceil(font.sizePt * TEXT_RIM_EMS * ratio);
    const baseline =
      rim + Math.round((heightPt / 2 + font.sizePt * BASELINE_EMS) * ratio);
    const key = `${font.face} ${font.style} ${font.weight} ${font.sizePt} ${text}`;
    const sprite = this.atlas.sprite(key, () => ({
      width: Math.ceil(widthPt * ratio) + 2 * rim,
      height: Math.ceil(heightPt * ratio) + 2 * rim,
      paint: canvas => {
        this.setFont(font);
        canvas.fillStyle = 'white';
        canvas.fillText(text, rim, baseline);
        if (font.face === 'heading') {
          // Its strokes are thin for a bold; a second coat holds up better in glare.
          canvas.fillText(text, rim, baseline);
        }
      },
    }));
    this.stamp(sprite, this.snap(at.x) - rim, this.snap(at.y) - rim, tint);
  }

  /** Exactly at `centre`, between pixels if need be. */
  disc(centre: ScreenPoint, diameterPt: number, tint: Tint): void {
    const sprite = this.circle(Math.round(diameterPt * this.pixelRatio));
    this.stamp(
      sprite,
      centre.x * this.pixelRatio - sprite.width / 2,
      centre.y * this.pixelRatio - sprite.height / 2,
      tint,
    );
  }

  /**
   * A box with round ends: the two halves of a disc, and its middle stretched
   * between them. Its outer `featherPt` fade away.
   */
  pill(box: ScreenRect, tint: Tint, featherPt: number = 0): void {
    const sprite = this.circle(
      Math.round(box.height * this.pixelRatio),
      featherPt * this.pixelRatio,
    );
    const { height } = sprite;
    const half = sprite.width / 2;
    const x = this.snap(box.x) - 1;
    const y = this.snap(box.y) - 1;
    const span = Math.max(
      0,
      Math.round(box.width * this.pixelRatio) + 2 - 2 * half,
    );
    const slices = [
      [0, half, 0, half],
      [half, 0, half, span],
      [half, half, half + span, half],
    ];
    for (const [from, fromWidth, to, width] of slices) {
      this.batch.add(
        { x: sprite.x + from, y: sprite.y, width: fromWidth, height },
        { x: x + to, y, width, height },
        tint,
        this.opacity,
      );
    }
  }

  /** An upright line, as many whole pixels wide as `widthPt` needs, and paler to match. */
  upright(
    x: number,
    topY: number,
    bottomY: number,
    widthPt: number,
    tint: Tint,
  ): void {
    const exactPx = widthPt * this.pixelRatio;
    const widthPx = Math.ceil(exactPx);
    const sprite = this.atlas.sprite(`line ${widthPx}`, () => ({
      width: widthPx + 2,
      height: 4,
      paint: canvas => {
        canvas.fillStyle = 'white';
        canvas.fillRect(1, 1, widthPx, 2);
      },
    }));
    const y = this.snap(topY);
    this.batch.add(
      { ...sprite, y: sprite.y + 2, height: 0 },
      {
        x: this.snap(x - widthPx / 2 / this.pixelRatio) - 1,
        y,
        width: sprite.width,
        height: this.snap(bottomY) - y,
      },
      tint,
      (this.opacity * exactPx) / widthPx,
    );
  }

  private circle(diameterPx: number, featherPx: number = 0): Sprite {
    return this.atlas.sprite(`disc ${diameterPx} ${featherPx}`, () => ({
      width: diameterPx + 2,
      height: diameterPx + 2,
      paint: canvas => {
        const radius = diameterPx / 2;
        canvas.fillStyle =
          featherPx > 0 ? feathered(canvas, radius, featherPx) : 'white';
        canvas.beginPath();
        canvas.arc(radius + 1, radius + 1, radius, 0, 2 * Math.PI);
        canvas.fill();
      },
    }));
  }

  private stamp(sprite: Sprite, x: number, y: number, tint: Tint): void {
    this.batch.add(sprite, { ...sprite, x, y }, tint, this.opacity);
  }

  /** Into pixels. On a rolled screen nothing lines up with them, and rounding would only jitter. */
  private snap(pt: number): number {
    const px = pt * this.pixelRatio;
    return this.rollDeg === 0 ? Math.round(px) : px;
  }

  /** Setting a canvas's font is slow, even to the same one. */
  private setFont(font: Font): void {
    const css = cssFont(font, this.pixelRatio);
    if (css !== this.font) {
      this.font = css;
      this.atlas.canvas.font = css;
    }
  }
}
