import type { Move, PanoramaEvents } from '../context/panoramaApi';
import { DEFAULT_LOOK, type Look } from '../lib/camera/look';
import { distanceM } from '../lib/geodesy/earth';
import { Emitter, Watched, type StopListening } from '../lib/signals';
import type {
  EyeHeight,
  Standpoint,
  Travel,
  Viewpoint,
} from '../lib/viewpoint';
import type { ScreenLabel, ToPage } from '../panorama/messages';
import type { PageLink } from './pageLink';
import type { Progress } from './progress';

/** Within this the old elevation stays up until the new one is known, rather than blink. */
const SAME_SPOT_M = 100;
const NO_LABELS: ScreenLabel[] = [];

/** Where the viewer is, which way they look and what they see there. */
export class Viewer {
  readonly viewpoint = new Watched<Viewpoint | null>(null);
  readonly standpoint = new Watched<Standpoint | null>(null);
  readonly look = new Watched<Look>(DEFAULT_LOOK);
  readonly labels = new Watched(NO_LABELS);

  /** The user's own choice of height, which outlasts position updates. */
  private lift: EyeHeight | null = null;
  /** Until these reach the page, its reports are about the place that was left. */
  private leapsOnTheWay = 0;
  /** The page chooses the viewpoint, as on a tour. */
  handedOver = false;
  private readonly takings = new Emitter<{ taken: undefined }>();

  constructor(
    private readonly link: PageLink,
    private readonly progress: Progress,
    private readonly events: Emitter<PanoramaEvents>,
  ) {
    link.on('lost', () => this.labels.set(NO_LABELS));
    link.on('ready', () => {
      this.leapsOnTheWay = 0;
      this.send(this.viewpoint.get(), 'jump', this.look.get());
    });
    link.on('view', ({ look, labels }) => {
      if (this.leapsOnTheWay === 0) {
        this.look.set(look);
        this.labels.set(labels);
      }
    });
    link.on('standpoint', ({ viewpoint, standpoint }) => {
      if (this.leapsOnTheWay === 0) {
        if (this.handedOver) {
          this.viewpoint.set(viewpoint);
        }
        this.standpoint.set(standpoint);
        events.emit('stood', { viewpoint, standpoint });
      }
    });
  }

  move(move: Move): void {
    if (move.cause === 'choice') {
      this.lift = null;
    }
    const viewpoint = this.lift
      ? { ...move.viewpoint, height: this.lift }
      : move.viewpoint;
    this.show(viewpoint, move.travel, move.look);
    this.events.emit('moved', { ...move, viewpoint });
  }

  /** Not a move: following goes on, at this height. */
  setEyeHeight(height: EyeHeight): void {
    const viewpoint = this.viewpoint.get();
    if (viewpoint) {
      this.lift = height.kind === 'ground' ? null : height;
      this.show({ ...viewpoint, height }, 'fly');
    }
  }

  /** A move after which the viewpoint follows the page's eye, until the view is taken back. */
  handOver(viewpoint: Viewpoint): void {
    this.lift = null;
    this.handedOver = true;
    this.forgetIfFar(viewpoint);
    this.viewpoint.set(viewpoint);
    this.events.emit('moved', { viewpoint, travel: 'fly', cause: 'choice' });
  }

  /** Called just before the app moves or turns the view. */
  onTaken(listener: () => void): StopListening {
    return this.takings.on('taken', listener);
  }

  /** Changes the view without telling of a move, as when the app opens. */
  show(
    viewpoint: Viewpoint | null,
    travel: Travel,
    look?: Partial<Look>,
  ): void {
    this.handedOver &&= !viewpoint;
    this.takings.emit('taken', undefined);
    this.send(viewpoint, travel, look);
  }

  private forgetIfFar(viewpoint: Viewpoint): void {
    const left = this.viewpoint.get();
    if (left && distanceM(left, viewpoint) > SAME_SPOT_M) {
      this.standpoint.set(null);
      this.labels.set(NO_LABELS);
    }
  }

  private send(
    viewpoint: Viewpoint | null,
    travel: Travel,
    look?: Partial<Look>,
  ): void {
    const messages: ToPage[] = [];
    if (look) {
      this.look.set({ ...this.look.get(), ...look });
      messages.push({ type: 'look', look, animate: travel !== 'jump' });
    }
    if (viewpoint) {
      if (travel !== 'glide') {
        this.forgetIfFar(viewpoint);
      }
      this.viewpoint.set(viewpoint);
      messages.push({ type: 'viewpoint', viewpoint, travel });
    }
    const leaps = travel === 'glide' ? 0 : 1;
    this.leapsOnTheWay += leaps;
    const onReached = (): void => {
      this.leapsOnTheWay -= leaps;
    };
    if (viewpoint) {
      this.progress.change(messages, onReached);
    } else {
      this.link.sendAndConfirm(messages, onReached);
    }
  }
}
