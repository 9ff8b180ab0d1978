import type { GeoPoint, LatLon } from '../lib/geodesy/earth';
import { clamp } from '../lib/maths';
import { Watched, type StopListening } from '../lib/signals';
import { thinned, type Course } from '../lib/tours/course';
import { standingAt, type Viewpoint } from '../lib/viewpoint';
import type { ToPage } from '../panorama/messages';
import type { PanoramaHost } from './panoramaHost';

export const TOUR_SPEEDS = [1, 2, 4] as const;

export interface Tour {
  name: string;
  segments: LatLon[][];
}

export interface Ride {
  kind: Course['kind'];
  /** Empty for an orbit. */
  name: string;
  playing: boolean;
  speed: number;
}

type HostParts = Pick<PanoramaHost, 'link' | 'progress' | 'viewer' | 'input'>;

/** The app's side of tours and orbits. It knows where a flight has got to, so a new page can take it up. */
export class TourGuide {
  /** Null when nothing is being flown. */
  readonly ride = new Watched<Ride | null>(null);
  /** From 0 to 1. */
  readonly share = new Watched(0);

  private course: Course | null = null;
  private visible = true;
  private scrubbing = false;
  /** Reports with an earlier one crossed the last order, and would undo it. */
  private serial = 0;

  constructor(private readonly host: HostParts) {}

  connect(): StopListening {
    const { link, viewer, input } = this.host;
    const stops = [
      link.on('ready', () => this.sendCourse()),
      link.on('flown', ({ share, serial }) => this.hearFlown(share, serial)),
      viewer.onTaken(this.stop),
      input.onTouch(() => this.course?.kind === 'orbit' && this.stop()),
    ];
    return () => stops.forEach(stop => stop());
  }

  /** A tour without a point does nothing. */
  play({ name, segments }: Tour, playing: boolean): void {
    const lines = thinned(segments);
    if (lines.length > 0) {
      this.start(
        { kind: 'tour', segments: lines },
        { name, playing, speed: 1 },
        standingAt(lines[0][0], 0),
      );
    }
  }

  orbit({ lat, lon, eleM }: GeoPoint, speed: number): void {
    const target = { lat, lon, eleM };
    this.start(
      { kind: 'orbit', target },
      { name: '', playing: true, speed },
      this.host.viewer.viewpoint.get() ?? standingAt(target, 0),
    );
  }

  /** The eye stays where it is. */
  readonly stop = (): void => {
    if (this.course) {
      this.course = null;
      this.ride.set(null);
      this.host.progress.change([{ type: 'course', course: null }]);
    }
  };

  /** At the end, playing starts over. */
  setPlaying(playing: boolean): void {
    this.change({ playing }, playing && this.share.get() === 1 ? 0 : null);
  }

  setSpeed(speed: number): void {
    this.change({ speed });
  }

  seek(share: number): void {
    this.change({}, clamp(share, 0, 1));
  }

  /** The flight waits while a finger holds the seek bar. */
  setScrubbing(scrubbing: boolean): void {
    this.scrubbing = scrubbing;
    this.change({});
  }

  /** Out of sight a tour is paused, and an orbit only waits. */
  setVisible(visible: boolean): void {
    const hides = this.visible && !visible;
    this.visible = visible;
    this.change(
      hides && this.course?.kind === 'tour' ? { playing: false } : {},
    );
  }

  private start(
    course: Course,
    ride: Omit<Ride, 'kind'>,
    viewpoint: Viewpoint,
  ): void {
    this.host.viewer.handOver(viewpoint);
    this.course = course;
    this.scrubbing = false;
    this.share.set(0);
    this.ride.set({ ...ride, kind: course.kind });
    this.sendCourse();
  }

  private sendCourse(): void {
    const { course } = this;
    const ride = this.ride.get();
    if (course && ride) {
      // An orbit starts from wherever the eye is.
      const share = course.kind === 'tour' ? this.share.get() : 0;
      this.host.progress.change([
        { type: 'course', course },
        this.throttle(ride, share),
      ]);
    }
  }

  private change(changes: Partial<Ride>, share: number | null = null): void {
    const before = this.ride.get();
    if (before) {
      const ride = { ...before, ...changes };
      this.ride.set(ride);
      this.share.set(share ?? this.share.get());
      this.host.progress.change([this.throttle(ride, share)]);
    }
  }

  private throttle({ playing, speed }: Ride, share: number | null): ToPage {
    const runs = playing && this.visible && !this.scrubbing;
    const serial = ++this.serial;
    return { type: 'throttle', speed: runs ? speed : 0, share, serial };
  }

  private hearFlown(share: number, serial: number): void {
    const ride = this.ride.get();
    if (ride && serial === this.serial) {
      this.share.set(share);
      if (share === 1 && ride.playing && !this.scrubbing) {
        this.ride.set({ ...ride, playing: false });
      }
    }
  }
}
