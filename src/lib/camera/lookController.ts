import { RAD_PER_DEG, wrap180, wrap360 } from '../geodesy/earth';
import { AttitudeSmoother } from '../orientation/attitudeSmoother';
import {
  carry,
  limitFov,
  limitPitch,
  magnification,
  magnifiedFov,
  type Turn,
} from './grip';
import { isWellFormed, type Input } from './input';
import {
  DEFAULT_LOOK,
  type Attitude,
  type Camera,
  type Look,
  type ScreenPoint,
} from './look';
import { focalLengthPt, unproject } from './projection';
import { coasting, COASTING_POWER, gentle, Sweeps, type Pace } from './sweeps';

type InputOf<Type> = Extract<Input, { type: Type }>;

const STEP = coasting(240);
const FLIGHT = gentle(900);
const HANDOVER = gentle(450);
/** A finger that leaves slower than this was placing the view, not throwing it. */
const LEAST_FLING_PT_PER_S = 80;
const FLING_MS_PER_DOUBLING = 200;
/** Two fingers never lift together, and the later one seems to flick. */
const FLING_PAUSE_AFTER_PINCH_MS = 200;
const NO_TURN: Attitude = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };

/** Turns gestures, buttons and the phone's attitude into the camera of each frame. */
export class LookController {
  reducedMotion = false;

  private shown: Camera = { ...DEFAULT_LOOK, widthPt: 1, heightPt: 1 };
  /** Where the hand has put the view. It is always level. */
  private aim: Turn = NO_TURN;
  private fovDeg = DEFAULT_LOOK.fovDeg;
  private readonly sweeps = new Sweeps();

  private sensor: AttitudeSmoother | null = null;
  private offsetDeg = 0;
  /** What is left of the jump between the hand's view and the sensor's. */
  private handover = { gap: NO_TURN, startMs: 0, left: 0 };

  private finger: ScreenPoint | null = null;
  private pinch: { at: ScreenPoint; scale: number } | null = null;
  private pinchEndedMs = -Infinity;

  constructor(look: Look) {
    this.handle({ type: 'look', look, animate: false }, 0);
  }

  /** The same object for as long as the view has not changed. */
  get camera(): Camera {
    return this.shown;
  }

  /** Added to the sensor's heading; from -180 to 180. */
  get compassOffsetDeg(): number {
    return this.offsetDeg;
  }

  resize(widthPt: number, heightPt: number): void {
    if (widthPt > 0 && heightPt > 0) {
      this.shown = { ...this.shown, widthPt, heightPt };
      this.finger = null;
    }
  }

  handle(input: Input, nowMs: number): void {
    if (!isWellFormed(input)) {
      return;
    }
    switch (input.type) {
      case 'drag':
        return this.onDrag(input, nowMs);
      case 'pinch':
        return this.onPinch(input, nowMs);
      case 'zoomBy':
        return this.sweeps.start(this.paced(STEP), nowMs, share =>
          this.zoom(input.factor ** share, input.at, input.at),
        );
      case 'turnBy':
        return this.onTurnBy(input, nowMs);
      case 'attitude':
        return this.onAttitude(input, nowMs);
      case 'compassOffset':
        return this.handOver(nowMs, () => {
          this.offsetDeg = wrap180(input.offsetDeg);
        });
      case 'look':
        return this.onLook(input, nowMs);
    }
  }

  /** Adds a tour's turn to whatever the user is doing. */
  steer(turn: Turn): void {
    this.coast(turn, 1);
  }

  /** Brings `camera` up to this moment. True while it wants another frame. */
  advance(nowMs: number): boolean {
    const sweeping = this.sweeps.advance(nowMs);
    const pointDeg = 1 / focalLengthPt(this.shown) / RAD_PER_DEG;
    const following = this.sensor?.advance(nowMs, pointDeg) ?? false;
    const { handover } = this;
    if (handover.left > 0) {
      const time = (nowMs - handover.startMs) / HANDOVER.durationMs;
      handover.left = 1 - HANDOVER.ease(time);
    }
    this.show();
    return sweeping || following || handover.left > 0;
  }

  private onDrag({ phase, at, speed }: InputOf<'drag'>, nowMs: number): void {
    const from = phase === 'start' ? null : this.finger;
    // A pinch moves the view by its own midpoint.
    this.finger = phase === 'end' || this.pinch ? null : at;
    if (this.pinch) {
      return;
    }
    if (phase === 'start') {
      this.sweeps.stop();
    }
    if (from && (from.x !== at.x || from.y !== at.y)) {
      this.turn(this.dragTurn(from, at));
    }
    if (phase === 'end') {
      this.fling(at, speed, nowMs);
    }
  }

  private dragTurn(from: ScreenPoint, to: ScreenPoint): Turn {
    if (!this.sensor) {
      return carry(this.shown, from, to);
    }
    const heldDeg = unproject(this.shown, from).bearingDeg;
    const reachedDeg = unproject(this.shown, to).bearingDeg;
    return { headingDeg: wrap180(heldDeg - reachedDeg), pitchDeg: 0 };
  }

  private fling(at: ScreenPoint, speed: ScreenPoint, nowMs: number): void {
    const ptPerS = Math.hypot(speed.x, speed.y);
    if (
      this.sensor ||
      this.reducedMotion ||
      ptPerS < LEAST_FLING_PT_PER_S ||
      nowMs - this.pinchEndedMs < FLING_PAUSE_AFTER_PINCH_MS
    ) {
      return;
    }
    const durationMs =
      FLING_MS_PER_DOUBLING * (1 + Math.log2(ptPerS / LEAST_FLING_PT_PER_S));
    const distancePt = (ptPerS * durationMs) / 1000 / COASTING_POWER;
    const onePointOn = {
      x: at.x + speed.x / ptPerS,
      y: at.y + speed.y / ptPerS,
    };
    const turnPerPt = carry(this.shown, at, onePointOn);
    // Beside the vertical one point is a large turn, which must not become a spin.
    const mostDegPerPt = 3 / focalLengthPt(this.shown) / RAD_PER_DEG;
    const damping = Math.min(1, mostDegPerPt / Math.abs(turnPerPt.headingDeg));
    this.sweeps.start(coasting(durationMs), nowMs, share =>
      this.coast(turnPerPt, share * distancePt * damping),
    );
  }

  private onPinch({ phase, at, scale }: InputOf<'pinch'>, nowMs: number): void {
    const last = phase === 'start' ? null : this.pinch;
    this.finger = null;
    if (last) {
      // At the end one finger has left, and the midpoint has jumped to the other.
      this.zoom(scale / last.scale, last.at, phase === 'end' ? last.at : at);
    } else {
      this.sweeps.stop();
    }
    this.pinch = phase === 'end' ? null : { at, scale };
    this.pinchEndedMs = nowMs;
  }

  private onTurnBy({ right, up }: InputOf<'turnBy'>, nowMs: number): void {
    const { widthPt, fovDeg } = this.shown;
    const widthDeg =
      (2 * Math.atan(widthPt / 2 / focalLengthPt(this.shown))) / RAD_PER_DEG;
    const turn = { headingDeg: right * widthDeg, pitchDeg: up * fovDeg };
    this.sweeps.start(this.paced(STEP), nowMs, share => this.turn(turn, share));
  }

  private onLook({ look, animate }: InputOf<'look'>, nowMs: number): void {
    this.sweeps.stop();
    const fovDeg = limitFov(look.fovDeg ?? this.fovDeg);
    const aim = {
      headingDeg: look.headingDeg ?? this.aim.headingDeg,
      pitchDeg: limitPitch(look.pitchDeg ?? this.aim.pitchDeg),
    };
    if (!animate || this.reducedMotion) {
      this.aim = aim;
      this.fovDeg = fovDeg;
      return this.show();
    }
    const factor = magnification(this.fovDeg, fovDeg);
    const turn = {
      headingDeg: wrap180(aim.headingDeg - this.aim.headingDeg),
      pitchDeg: aim.pitchDeg - this.aim.pitchDeg,
    };
    this.sweeps.start(FLIGHT, nowMs, share => {
      this.zoom(factor ** share, null, null);
      this.coast(turn, share);
    });
  }

  private onAttitude(input: InputOf<'attitude'>, nowMs: number): void {
    const { attitude, smoothing } = input;
    if (attitude && this.sensor) {
      this.sensor.add(attitude, smoothing, nowMs);
    } else if (attitude) {
      this.handOver(nowMs, () => {
        this.sensor = new AttitudeSmoother(attitude, nowMs);
      });
    } else if (this.sensor) {
      const { headingDeg, pitchDeg } = this.shown;
      this.handOver(nowMs, () => {
        this.sensor = null;
        this.aim = { headingDeg, pitchDeg: limitPitch(pitchDeg) };
      });
    }
  }

  /** In sensor mode the phone sets the pitch, and a turn corrects the compass. */
  private turn({ headingDeg, pitchDeg }: Turn, share: number = 1): void {
    if (this.sensor) {
      this.offsetDeg = wrap180(this.offsetDeg + headingDeg * share);
    } else {
      this.aim = {
        headingDeg: this.aim.headingDeg + headingDeg * share,
        pitchDeg: limitPitch(this.aim.pitchDeg + pitchDeg * share),
      };
    }
    this.show();
  }

  /** Flings and flights give way to the sensor, and never correct it. */
  private coast(turn: Turn, share: number): void {
    if (!this.sensor) {
      this.turn(turn, share);
    }
  }

  /** In sensor mode the middle stays where the phone points. */
  private zoom(
    factor: number,
    from: ScreenPoint | null,
    to: ScreenPoint | null,
  ): void {
    this.fovDeg = magnifiedFov(this.fovDeg, factor);
    if (from && to && !this.sensor) {
      this.turn(carry(this.shown, from, to, this.fovDeg));
    }
    this.show();
  }

  /** Makes a change that would jump the view, and eases the jump away. */
  private handOver(nowMs: number, change: () => void): void {
    const before = this.shown;
    change();
    const after = this.steadyAttitude();
    const gap = {
      headingDeg: wrap180(before.headingDeg - after.headingDeg),
      pitchDeg: before.pitchDeg - after.pitchDeg,
      rollDeg: wrap180(before.rollDeg - after.rollDeg),
    };
    const jumps = Object.values(gap).some(deg => Math.abs(deg) > 1e-9);
    const left = jumps && !this.reducedMotion ? 1 : 0;
    this.handover = { gap, startMs: nowMs, left };
    this.show();
  }

  private steadyAttitude(): Attitude {
    if (!this.sensor) {
      return { ...this.aim, rollDeg: 0 };
    }
    const { attitude } = this.sensor;
    return { ...attitude, headingDeg: attitude.headingDeg + this.offsetDeg };
  }

  private show(): void {
    const steady = this.steadyAttitude();
    const { gap, left } = this.handover;
    const look: Look = {
      headingDeg: wrap360(steady.headingDeg + gap.headingDeg * left),
      pitchDeg: steady.pitchDeg + gap.pitchDeg * left,
      rollDeg: wrap180(steady.rollDeg + gap.rollDeg * left),
      fovDeg: this.fovDeg,
    };
    const angles = Object.keys(look) as (keyof Look)[];
    if (angles.some(angle => look[angle] !== this.shown[angle])) {
      this.shown = { ...this.shown, ...look };
    }
  }

  private paced(pace: Pace): Pace | null {
    return this.reducedMotion ? null : pace;
  }
}
