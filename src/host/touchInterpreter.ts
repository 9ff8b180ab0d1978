import type { GesturePhase } from '../lib/camera/input';
import type { ScreenPoint } from '../lib/camera/look';
import type { InputQueue } from './inputQueue';

/** What the recognisers report, as far as it is used here. */
interface PanReport extends ScreenPoint {
  translationX: number;
  translationY: number;
  numberOfPointers: number;
}

interface PinchReport {
  focalX: number;
  focalY: number;
  scale: number;
  numberOfPointers: number;
}

const STILL: ScreenPoint = { x: 0, y: 0 };

/** Turns the pan and pinch recognisers' reports into input that never jumps. */
export class TouchInterpreter {
  /** Where the finger would be at zero translation. */
  private origin = STILL;
  private finger: ScreenPoint | null = null;
  private pinch: { at: ScreenPoint; scale: number; fingers: number } | null =
    null;
  private steered = false;

  constructor(private readonly send: InputQueue['push']) {}

  /** The drag starts with the touch, which stops a view that is still coasting. */
  touched({ x, y }: ScreenPoint): void {
    this.origin = { x, y };
    this.drag('start', this.origin);
  }

  /** The recogniser counts from here, so the way from the touch has to be made up. */
  panRecognised(pan: PanReport): void {
    this.steered = true;
    if (pan.numberOfPointers === 1) {
      this.origin = {
        x: pan.x - pan.translationX,
        y: pan.y - pan.translationY,
      };
    }
    this.panned(pan);
  }

  /** Goes by the translation: the position jumps when a finger lands or lifts. */
  panned(pan: PanReport): void {
    if (pan.numberOfPointers < 2) {
      // The recogniser holds a pinch open until the last finger has gone.
      this.pinchEnded();
    }
    this.drag('move', {
      x: this.origin.x + pan.translationX,
      y: this.origin.y + pan.translationY,
    });
  }

  /** Without a speed the view stays where it is: the touch was a tap, or was cancelled. */
  released(speed: ScreenPoint = STILL): void {
    if (this.finger) {
      this.drag('end', this.finger, speed);
    }
  }

  pinched({ focalX, focalY, scale, numberOfPointers }: PinchReport): void {
    if (numberOfPointers !== this.pinch?.fingers) {
      this.pinchEnded();
    }
    if (numberOfPointers >= 2) {
      this.steered = true;
      const at = { x: focalX, y: focalY };
      this.send({
        type: 'pinch',
        phase: this.pinch ? 'move' : 'start',
        at,
        scale,
      });
      this.pinch = { at, scale, fingers: numberOfPointers };
    }
  }

  pinchEnded(): void {
    if (this.pinch) {
      const { at, scale } = this.pinch;
      this.pinch = null;
      this.send({ type: 'pinch', phase: 'end', at, scale });
    }
  }

  pressBegan(): void {
    this.steered = false;
  }

  /** After a slow frame the press's timer runs before the moves that wait, so they get one frame to arrive. */
  pressHeld({ x, y }: ScreenPoint): void {
    requestAnimationFrame(() => {
      if (!this.steered) {
        this.send({ type: 'longPress', at: { x, y } });
      }
    });
  }

  private drag(
    phase: GesturePhase,
    at: ScreenPoint,
    speed: ScreenPoint = STILL,
  ): void {
    this.finger = phase === 'end' ? null : at;
    this.send({ type: 'drag', phase, at, speed });
  }
}
