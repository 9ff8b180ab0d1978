import type { ScreenPoint, ScreenRect } from '../../lib/camera/look';
import { focalLengthPt, projector } from '../../lib/camera/projection';
import {
  destination,
  directionTo,
  dropM,
  RAD_PER_DEG,
  type GeoPoint,
} from '../../lib/geodesy/earth';
import type { Font } from '../../lib/labels/caption';
import type { Stitch } from '../../lib/lines/drape';
import {
  chooseSigns,
  plateOfRect,
  plateOver,
  platesMeet,
  type Plate,
  type Sign,
} from '../../lib/trails/signs';
import type { Stretch } from '../../lib/trails/stretches';
import type { PageFrame } from '../feature';
import type { Gl } from '../gl';
import { Brush } from '../labels/brush';

/** The named trails in sight from an eye. */
export interface Signage {
  eye: GeoPoint;
  stretches: Stretch[];
}

const TEXT_PT = 10.5;
const MAX_TEXT_SCALE = 1.5;
const PLATE_EMS = 1.45;
const PADDING_EMS = 0.5;
const CLEARANCE_PT = 2;
/** Signpost brown, unlike a town's plate. White on it keeps 4.5:1 over sunlit snow. */
const PLATE_TINT = [0.27, 0.15, 0.06, 0.78] as const;
const TEXT_TINT = [1, 1, 1, 1] as const;

function groundOf(
  { bearingDeg, slope, rangeM }: Stitch,
  eye: GeoPoint,
): GeoPoint {
  const eleM = eye.eleM + slope * rangeM + dropM(rangeM);
  return { ...destination(eye, bearingDeg, rangeM), eleM };
}

/** Draws trails' names and numbers along their course. */
export class SignPainter {
  private readonly brush: Brush;
  private layout: { signage: Signage; key: string; signs: Sign[] } | null =
    null;

  constructor(gl: Gl) {
    this.brush = new Brush(gl);
  }

  draw(
    signage: Signage,
    frame: PageFrame,
    fontScale: number,
    taken: ScreenRect[],
  ): void {
    const { camera, eye, pixelRatio } = frame;
    const sizePt = TEXT_PT * Math.min(fontScale, MAX_TEXT_SCALE);
    const font: Font = { face: 'body', style: 'normal', weight: 500, sizePt };
    const project = projector(camera);
    const { widthPt: width, heightPt: height } = camera;
    const screen = plateOfRect({ x: 0, y: 0, width, height });
    const obstacles = taken.map(plateOfRect);
    this.brush.setPixelRatio(pixelRatio);
    for (const sign of this.signsFor(signage, focalLengthPt(camera), font)) {
      const [left, right] = [sign.left, sign.right].map(stitch =>
        project(directionTo(eye, groundOf(stitch, signage.eye))),
      );
      const plate =
        left &&
        right &&
        plateOver(left, right, sign.widthPt, sizePt * PLATE_EMS);
      if (
        plate &&
        platesMeet(plate, screen, 0) &&
        !obstacles.some(other => platesMeet(plate, other, CLEARANCE_PT))
      ) {
        obstacles.push(plate);
        this.paint(sign.text, font, plate, screen.centre);
      }
    }
  }

  /** Laid out for the next wider half-octave of zoom, so that a pinch seldom changes them. */
  private signsFor(signage: Signage, focalPt: number, font: Font): Sign[] {
    const ptPerRad = 2 ** (Math.floor(2 * Math.log2(focalPt)) / 2);
    const key = `${ptPerRad} ${font.sizePt}`;
    if (this.layout?.signage !== signage || this.layout.key !== key) {
      const signs = chooseSigns(signage.stretches, {
        ptPerRad,
        heightPt: font.sizePt * PLATE_EMS,
        widthOf: text =>
          this.brush.measure(text, font) + 2 * PADDING_EMS * font.sizePt,
      });
      this.layout = { signage, key, signs };
    }
    return this.layout.signs;
  }

  /** The brush turns what it draws about the screen's middle, so the plate is first turned back. */
  private paint(
    text: string,
    font: Font,
    plate: Plate,
    middle: ScreenPoint,
  ): void {
    const { centre, turnRad, widthPt, heightPt } = plate;
    const [cos, sin] = [Math.cos(turnRad), Math.sin(turnRad)];
    const [across, down] = [centre.x - middle.x, centre.y - middle.y];
    const x = middle.x + across * cos + down * sin - widthPt / 2;
    const y = middle.y - across * sin + down * cos - heightPt / 2;
    const paddingPt = PADDING_EMS * font.sizePt;
    this.brush.frame(-turnRad / RAD_PER_DEG, () => {
      this.brush.pill({ x, y, width: widthPt, height: heightPt }, PLATE_TINT);
      this.brush.text(
        { text, font, widthPt: widthPt - 2 * paddingPt, heightPt },
        { x: x + paddingPt, y },
        TEXT_TINT,
      );
    });
  }
}
