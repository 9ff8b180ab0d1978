import {
  eyeOnPath,
  SAME_SPOT_M,
  separationM,
  type EyePath,
} from '../lib/camera/eyePath';
import type { GeoPoint } from '../lib/geodesy/earth';
import { clamp } from '../lib/maths';
import type { Travel, Viewpoint } from '../lib/viewpoint';
import type { FromPage } from './messages';
import type { TerrainWorker } from './worker/client';

const FLIGHT_MS = 1000;
/** Further than this, a one-second flight is only a blur. */
const LONGEST_FLIGHT_M = 30_000;
/** A glide lasts a little longer than the gap between fixes, so that the eye never stops. */
const GLIDE_STRETCH = 1.2;
const GLIDE_MS = { least: 400, most: 3000 };

/** The viewpoint of an eye in the air. */
export function hoveringAt({ lat, lon, eleM }: GeoPoint): Viewpoint {
  return { lat, lon, height: { kind: 'altitude', eleM }, snapM: 0 };
}

/** Finds where a viewpoint puts the eye, and takes the eye there. */
export class Traveller {
  reducedMotion = false;
  /** Null until the first viewpoint has been found. */
  eye: GeoPoint | null = null;
  /** The last one asked for, or the one that the eye has been carried to. */
  viewpoint: Viewpoint | null = null;
  private path: EyePath | null = null;
  private carried = false;
  private tellings = 0;
  private told = 0;
  private tickets = 0;
  private answered = 0;
  private askedAtMs = 0;

  constructor(
    private readonly worker: TerrainWorker,
    private readonly toApp: (message: FromPage) => void,
    private readonly wake: () => void,
  ) {}

  /** A viewpoint has been asked for, and the eye has not set out yet. */
  get deciding(): boolean {
    return this.answered !== this.tickets;
  }

  get moving(): boolean {
    return this.path !== null || this.carried;
  }

  /** Where the flight under way ends. */
  get landing(): GeoPoint | null {
    return this.path?.eased ? this.path.to : null;
  }

  async goTo(viewpoint: Viewpoint, travel: Travel): Promise<void> {
    const ticket = ++this.tickets;
    const sinceLastMs = performance.now() - this.askedAtMs;
    this.askedAtMs += sinceLastMs;
    this.viewpoint = viewpoint;
    this.carried = false;
    const standpoint = await this.worker.call('stand', viewpoint);
    const to = standpoint.eye;
    const awayM = this.eye ? separationM(this.eye, to) : Infinity;
    const animated =
      travel !== 'jump' &&
      !this.reducedMotion &&
      awayM >= SAME_SPOT_M &&
      awayM < LONGEST_FLIGHT_M;
    const arcM =
      animated && this.eye ? await this.worker.call('arc', this.eye, to) : 0;
    if (ticket !== this.tickets) {
      return;
    }
    this.answered = ticket;
    this.toApp({ type: 'standpoint', viewpoint, standpoint });
    const flies = travel === 'fly';
    if (animated && this.eye) {
      const glideMs = clamp(
        sinceLastMs * GLIDE_STRETCH,
        GLIDE_MS.least,
        GLIDE_MS.most,
      );
      const durationMs = flies || this.path?.eased ? FLIGHT_MS : glideMs;
      this.path = {
        from: this.eye,
        to,
        arcM,
        startMs: performance.now(),
        durationMs,
        eased: flies,
      };
    } else {
      this.path = null;
      this.eye = awayM < 0.01 ? this.eye : to;
    }
    this.wake();
  }

  /** Stands again on the same viewpoint, after the terrain has changed. */
  resettle(): void {
    if (this.viewpoint && !this.carried) {
      this.goTo(this.viewpoint, this.path ? 'glide' : 'jump');
    }
  }

  /** Puts the eye there for this frame. It counts as moving until it is set down. */
  carry(eye: GeoPoint): void {
    // Whatever `goTo` is still deciding has been overtaken.
    this.answered = this.deciding ? ++this.tickets : this.tickets;
    this.path = null;
    this.carried = true;
    this.eye = eye;
    this.viewpoint = hoveringAt(eye);
  }

  setDown(): void {
    this.carried = false;
  }

  /** Tells the app where the eye has been carried to. */
  async tellWhere(): Promise<void> {
    const { viewpoint, tickets } = this;
    const telling = ++this.tellings;
    const standpoint =
      viewpoint && (await this.worker.call('stand', viewpoint));
    if (standpoint && tickets === this.tickets && telling > this.told) {
      this.told = telling;
      this.toApp({ type: 'standpoint', viewpoint, standpoint });
    }
  }

  advance(nowMs: number): void {
    if (this.path) {
      this.eye = eyeOnPath(this.path, nowMs);
      this.path = this.eye === this.path.to ? null : this.path;
    }
  }
}
