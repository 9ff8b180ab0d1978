import type { Camera, ScreenPoint, ScreenRect } from '../../lib/camera/look';
import { unproject } from '../../lib/camera/projection';
import type { GeoPoint } from '../../lib/geodesy/earth';
import type { ShownLabel } from '../../lib/labels/arrange';
import { Fades, type FadingLabel } from '../../lib/labels/fades';
import { nearestTarget, type Target } from '../../lib/labels/hit';
import {
  glowTopDeg,
  inkFor,
  veilFor,
  type Backdrop,
  type Ink,
  type SkyLuminance,
} from '../../lib/labels/ink';
import { Labeller } from '../../lib/labels/labeller';
import { Room } from '../../lib/labels/room';
import { Stage } from '../../lib/labels/stage';
import type { PlacedPin } from '../../lib/labels/subject';
import type { Pin } from '../../lib/paths/markers';
import type { Place } from '../../lib/place';
import type { Outlook } from '../../lib/sightlines/sight';
import type { Display, ScreenLabel } from '../messages';
import type { PinOnScreen } from '../pins/messages';
import { Brush } from './brush';
import { loadHeadingFont } from './fonts';
import { paintInSky, paintOnPlate, paintVeil } from './paintLabel';

export interface LabelFrame {
  camera: Camera;
  eye: GeoPoint;
  pixelRatio: number;
  skyLuminance: SkyLuminance;
  nowMs: number;
}

export type LabelHit = { kind: 'place'; place: Place } | { kind: 'user' };

function backdropOf(
  { dot, box }: ShownLabel,
  { camera, skyLuminance }: LabelFrame,
): Backdrop {
  const level = { ...camera, rollDeg: 0 };
  const x = dot.x + box.x + box.width / 2;
  const behind = [box.y, box.y + box.height].map(y =>
    skyLuminance(unproject(level, { x, y: dot.y + y })),
  );
  return { dimmest: Math.min(...behind), brightest: Math.max(...behind) };
}

/** Draws labels, compass badges, markers and the user's mark over the finished picture. */
export class LabelLayer {
  /** Nothing is drawn before the font is in. */
  readonly ready: Promise<void>;
  private readonly brush: Brush;
  private readonly labeller: Labeller;
  private readonly fades = new Fades();
  private fontLoaded = false;
  private reducedMotion = false;
  private ink: Ink = 'dark';
  private drawn: { camera: Camera; labels: ShownLabel[] } | null = null;

  constructor(gl: WebGL2RenderingContext) {
    this.brush = new Brush(gl);
    this.labeller = new Labeller((text, font) =>
      this.brush.measure(text, font),
    );
    this.ready = loadHeadingFont().then(() => {
      this.fontLoaded = true;
      this.labeller.warmUp();
    });
  }

  setDisplay(display: Display): void {
    this.reducedMotion = display.reducedMotion;
    this.labeller.setSettings(display);
  }

  setOutlook(outlook: Outlook): void {
    this.labeller.setOutlook(outlook);
  }

  setUser(user: GeoPoint | null): void {
    this.labeller.setUser(user);
  }

  setPins(pins: PlacedPin[]): void {
    this.labeller.setPins(pins);
  }

  /** True while a fade wants another frame. */
  draw(frame: LabelFrame): boolean {
    if (!this.fontLoaded) {
      return false;
    }
    const { camera, eye, nowMs } = frame;
    this.brush.setPixelRatio(frame.pixelRatio);
    const glowDeg = glowTopDeg(frame.skyLuminance);
    this.labeller.setGlow(glowDeg ?? -90);
    const labels = this.labeller.labelsFor(camera, eye, nowMs);
    this.drawn = { camera, labels };
    const stage = new Stage(camera, eye, []);
    const fading = this.fades.advance(
      labels,
      nowMs,
      this.reducedMotion,
      subject => stage.dotOf(subject),
    );
    this.brush.frame(camera.rollDeg, () =>
      this.paint(fading, frame, glowDeg !== null),
    );
    return this.fades.moving || this.labeller.waiting;
  }

  hit(at: ScreenPoint): LabelHit | null {
    const subject = nearestTarget(this.targets(), at)?.label.subject;
    if (!subject || subject.pin) {
      return null;
    }
    return typeof subject.title === 'string'
      ? { kind: 'user' }
      : { kind: 'place', place: subject.title };
  }

  pinAt(at: ScreenPoint): Pin | null {
    return nearestTarget(this.targets(), at)?.label.subject.pin ?? null;
  }

  pinsOnScreen(): PinOnScreen[] {
    return this.targets().flatMap(({ label: { subject }, box }) =>
      subject.pin ? { id: subject.pin.id, name: subject.pin.name, box } : [],
    );
  }

  /** The places named in the last frame, best first. */
  onScreen(): ScreenLabel[] {
    return this.targets().flatMap(({ label, box, dot }) => {
      const place = label.subject.title;
      return typeof place === 'string'
        ? []
        : { place, spoken: label.caption.spoken, box, dot };
    });
  }

  /** Of everything drawn in the last frame, compass badges included. */
  boxesOnScreen(): ScreenRect[] {
    return this.placed().map(({ box }) => box);
  }

  private targets(): (Target & { label: ShownLabel })[] {
    return this.placed().filter(
      ({ label }) => label.subject.role !== 'compass',
    );
  }

  private placed(): (Target & { label: ShownLabel })[] {
    if (!this.drawn) {
      return [];
    }
    const room = new Room(this.drawn.camera, []);
    return this.drawn.labels.map(label => ({
      label,
      box: room.bounds(label.dot, label.box),
      dot: room.turned(label.dot),
    }));
  }

  private paint(
    fading: FadingLabel[],
    frame: LabelFrame,
    night: boolean,
  ): void {
    const { brush } = this;
    const inSky = fading.filter(({ label }) => label.pose.sky);
    const backdrops = inSky.map(({ label }) => backdropOf(label, frame));
    this.ink = inkFor(backdrops, this.ink);
    inSky.forEach(({ label, opacity, slidePt }, index) => {
      const veil = veilFor(this.ink, backdrops[index]);
      if (veil > 0) {
        brush.opacity = opacity;
        paintVeil(brush, label, slidePt, this.ink, veil);
      }
    });
    for (const { label, opacity, slidePt } of fading) {
      brush.opacity = opacity;
      if (label.pose.sky) {
        paintInSky(brush, label, slidePt, this.ink);
      } else {
        paintOnPlate(brush, label, night);
      }
    }
  }
}
