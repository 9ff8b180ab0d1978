import { separationM } from '../../lib/camera/eyePath';
import { DEFAULT_LOOK, type Look } from '../../lib/camera/look';
import { wrap180, type LatLon } from '../../lib/geodesy/earth';
import type { Course } from '../../lib/tours/course';
import {
  durationS,
  poseAt,
  type Flight,
  type GroundHeights,
  type Pose,
} from '../../lib/tours/flight';
import { planOrbit } from '../../lib/tours/orbit';
import { planTour } from '../../lib/tours/tour';
import type { Feature, PageParts } from '../feature';
import type { ToPage } from '../messages';
import { hoveringAt } from '../traveller';

const REPORT_EVERY_MS = 250;
/** A stall delays the flight rather than skip a part of it. */
const LONGEST_FRAME_MS = 250;

type Parts = Pick<
  PageParts,
  'worker' | 'look' | 'traveller' | 'toApp' | 'redraw'
>;

interface Trip {
  plan(): Promise<Flight>;
  /** Null until it is first planned. */
  flight: Flight | null;
  planning: boolean;
  /** The terrain has changed since planning began. */
  outdated: boolean;
  /** The last one shown. */
  pose: Pose | null;
}

/** Flies tours and orbits. It turns the view by differences, so the user can look around meanwhile. */
export class Pilot implements Feature {
  private trip: Trip | null = null;
  private speed = 0;
  private share = 0;
  private serial = 0;
  private advancedAtMs: number | null = null;
  private reportedAtMs = 0;
  /** The app waits for the page to be busy and then done. */
  private owesFrame = false;

  constructor(private readonly parts: Parts) {}

  get busy(): boolean {
    return this.trip?.planning ?? false;
  }

  hear(message: ToPage): void {
    switch (message.type) {
      case 'course':
        this.stand();
        this.trip = message.course && this.setOut(message.course);
        break;
      case 'throttle':
        this.serial = message.serial;
        this.throttle(message.speed, message.share);
        break;
      case 'viewpoint':
        this.trip = null;
        return;
      case 'catalogue':
        if (this.trip) {
          this.plan(this.trip);
        }
        return;
      default:
        return;
    }
    this.owesFrame = true;
    this.parts.redraw();
  }

  advance(nowMs: number): boolean {
    const { trip, owesFrame } = this;
    const { traveller } = this.parts;
    const elapsedMs = nowMs - (this.advancedAtMs ?? nowMs);
    this.owesFrame = false;
    this.advancedAtMs = null;
    if (!trip?.flight || this.speed === 0) {
      return owesFrame;
    }
    if (traveller.deciding || traveller.landing) {
      return true;
    }
    const flownS = (Math.min(elapsedMs, LONGEST_FRAME_MS) / 1000) * this.speed;
    const share = this.share + flownS / durationS(trip.flight);
    this.share = trip.flight.loops ? share % 1 : Math.min(share, 1);
    this.speed = this.share === 1 ? 0 : this.speed;
    this.advancedAtMs = nowMs;
    this.show(trip);
    return true;
  }

  private setOut(course: Course): Trip {
    const { worker, traveller } = this.parts;
    const groundHeights: GroundHeights = positions =>
      worker.call('heights', positions);
    const seenFrom: LatLon | null = traveller.viewpoint;
    const trip: Trip = {
      plan: () =>
        course.kind === 'tour'
          ? planTour(course.segments, groundHeights)
          : planOrbit(course.target, seenFrom ?? course.target, groundHeights),
      flight: null,
      planning: false,
      outdated: false,
      pose: null,
    };
    this.plan(trip);
    return trip;
  }

  private async plan(trip: Trip): Promise<void> {
    trip.outdated = trip.planning;
    if (trip.planning) {
      return;
    }
    trip.planning = true;
    trip.flight = await trip.plan();
    trip.planning = false;
    if (trip !== this.trip) {
      return;
    }
    const { traveller, look, redraw } = this.parts;
    const pose = poseAt(trip.flight, this.share);
    if (!trip.pose) {
      trip.pose = pose;
      traveller.goTo(hoveringAt(pose.eye), 'fly');
      const ahead = { ...aimOf(pose), fovDeg: DEFAULT_LOOK.fovDeg };
      look.handle(
        { type: 'look', look: ahead, animate: true },
        performance.now(),
      );
    } else if (this.speed === 0 && separationM(pose.eye, trip.pose.eye) > 0) {
      this.show(trip);
    }
    if (trip.outdated) {
      this.plan(trip);
    }
    redraw();
  }

  /** Seeking and setting off both face along the way again. */
  private throttle(speed: number, share: number | null): void {
    const { trip } = this;
    const setsOff = this.speed === 0 && speed > 0;
    const stops = this.speed > 0 && speed === 0;
    this.speed = speed;
    this.share = share ?? this.share;
    if (!trip?.pose) {
      return;
    }
    if (share !== null) {
      this.show(trip);
    } else if (stops) {
      this.stand();
    }
    if (share !== null || setsOff) {
      this.parts.look.handle(
        { type: 'look', look: aimOf(trip.pose), animate: share === null },
        performance.now(),
      );
    }
  }

  private show(trip: Trip): void {
    const { traveller, look } = this.parts;
    if (!trip.flight || !trip.pose) {
      return;
    }
    const pose = poseAt(trip.flight, this.share);
    look.steer({
      headingDeg: wrap180(pose.headingDeg - trip.pose.headingDeg),
      pitchDeg: pose.pitchDeg - trip.pose.pitchDeg,
    });
    trip.pose = pose;
    traveller.carry(pose.eye);
    if (this.speed === 0) {
      this.stand();
    } else if (performance.now() > this.reportedAtMs + REPORT_EVERY_MS) {
      this.report();
    }
  }

  private stand(): void {
    if (this.trip?.pose) {
      this.parts.traveller.setDown();
      this.report();
    }
  }

  private report(): void {
    const { share, serial } = this;
    this.reportedAtMs = performance.now();
    this.parts.toApp({ type: 'flown', share, serial });
    this.parts.traveller.tellWhere();
  }
}

function aimOf({ headingDeg, pitchDeg }: Pose): Partial<Look> {
  return { headingDeg, pitchDeg };
}
