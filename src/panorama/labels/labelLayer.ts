import type { Camera, ScreenPoint } from '../../lib/camera/look';
import { projector, unproject } from '../../lib/camera/projection';
import type { Direction, GeoPoint } from '../../lib/geodesy/earth';
import { dotOf, type ShownLabel } from '../../lib/labels/arrange';
import { Fades, type FadingLabel } from '../../lib/labels/fades';
import { nearestTarget, type Target } from '../../lib/labels/hit';
import { inkFor, type Ink } from '../../lib/labels/ink';
import { Labeller } from '../../lib/labels/labeller';
import { Room } from '../../lib/labels/room';
import type { Place } from '../../lib/place';
import type { Outlook } from '../../lib/sightlines/sight';
import type { Display, ScreenLabel } from '../messages';
import { Brush } from './brush';
import { loadHeadingFont } from './fonts';
import { paintInSky, paintOnPlate } from './paintLabel';

export interface LabelFrame {
  camera: Camera;
  eye: GeoPoint;
  pixelRatio: number;
  /** Relative luminance, from 0 to 1. */
  skyLuminance(direction: Direction): number;
  nowMs: number;
}

export type LabelHit = { kind: 'place'; place: Place } | { kind: 'user' };

/** Under a sky this dim, white plates would glare. */
const NIGHT_LUMINANCE = 0.25;

function isNight({ skyLuminance }: LabelFrame): boolean {
  const total = [0, 90, 180, 270].reduce(
    (sum, bearingDeg) => sum + skyLuminance({ bearingDeg, elevationDeg: 10 }),
    0,
  );
  return total / 4 < NIGHT_LUMINANCE;
}

/** Draws labels, compass badges and the user's mark over the finished picture. */
export class LabelLayer {
  /** Nothing is drawn before the font is in. */
  readonly ready: Promise<void>;
  private readonly brush: Brush;
  private readonly labeller: Labeller;
  private readonly fades = new Fades();
  private fontLoaded = false;
  private reducedMotion = false;
  private inks = new Map<string, Ink>();
  private drawn: { camera: Camera; labels: ShownLabel[] } | null = null;

  constructor(gl: WebGL2RenderingContext) {
    this.brush = new Brush(gl);
    this.labeller = new Labeller((text, font) =>
      this.brush.measure(text, font),
    );
    this.ready = loadHeadingFont().then(() => {
      this.fontLoaded = true;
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

  /** True while a fade wants another frame. */
  draw(frame: LabelFrame): boolean {
    if (!this.fontLoaded) {
      return false;
    }
    const { camera, eye, nowMs } = frame;
    this.brush.setPixelRatio(frame.pixelRatio);
    const labels = this.labeller.labelsFor(camera, eye);
    this.drawn = { camera, labels };
    const project = projector({ ...camera, rollDeg: 0 });
    const fading = this.fades.advance(
      labels,
      nowMs,
      this.reducedMotion,
      subject => dotOf(subject, eye, project),
    );
    this.brush.frame(camera.rollDeg, () => this.paint(fading, frame));
    return this.fades.moving;
  }

  hit(at: ScreenPoint): LabelHit | null {
    const subject = nearestTarget(this.targets(), at)?.label.subject;
    if (!subject) {
      return null;
    }
    return typeof subject.title === 'string'
      ? { kind: 'user' }
      : { kind: 'place', place: subject.title };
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

  private targets(): (Target & { label: ShownLabel })[] {
    if (!this.drawn) {
      return [];
    }
    const room = new Room(this.drawn.camera, []);
    return this.drawn.labels
      .filter(({ subject }) => subject.role !== 'compass')
      .map(label => ({
        label,
        box: room.bounds(label.dot, label.box),
        dot: room.turned(label.dot),
      }));
  }

  private paint(fading: FadingLabel[], frame: LabelFrame): void {
    const night = isNight(frame);
    const inks = new Map<string, Ink>();
    for (const { label, opacity, slidePt } of fading) {
      this.brush.opacity = opacity;
      if (label.pose.sky) {
        const ink = this.inkOf(label, frame);
        inks.set(label.subject.id, ink);
        paintInSky(this.brush, label, slidePt, ink);
      } else {
        paintOnPlate(this.brush, label, night);
      }
    }
    this.inks = inks;
  }

  private inkOf({ subject, dot, box }: ShownLabel, frame: LabelFrame): Ink {
    const level = { ...frame.camera, rollDeg: 0 };
    const x = dot.x + box.x + box.width / 2;
    const behind = [box.y, box.y + box.height].map(y =>
      frame.skyLuminance(unproject(level, { x, y: dot.y + y })),
    );
    return inkFor(
      Math.min(...behind),
      Math.max(...behind),
      this.inks.get(subject.id),
    );
  }
}
