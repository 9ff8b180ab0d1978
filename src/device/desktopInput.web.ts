import type { Input } from '../lib/camera/input';
import { clamp } from '../lib/maths';
import type { StopListening } from '../lib/signals';

const KEY_TURN = 0.12;
const KEY_ZOOM = 1.4;

const KEY_INPUTS: Record<string, Input | undefined> = {
  ArrowLeft: { type: 'turnBy', right: -KEY_TURN, up: 0 },
  ArrowRight: { type: 'turnBy', right: KEY_TURN, up: 0 },
  ArrowUp: { type: 'turnBy', right: 0, up: KEY_TURN },
  ArrowDown: { type: 'turnBy', right: 0, up: -KEY_TURN },
  '+': { type: 'zoomBy', factor: KEY_ZOOM, at: null },
  '=': { type: 'zoomBy', factor: KEY_ZOOM, at: null },
  '-': { type: 'zoomBy', factor: 1 / KEY_ZOOM, at: null },
};

const WHEEL_PX_PER_DOUBLING = 350;
/** A trackpad's pinch comes as a wheel with Control held, in much smaller steps. */
const PINCH_PX_PER_DOUBLING = 70;
const PX_PER_LINE = 33;

function zoomFactor({ deltaY, deltaMode, ctrlKey }: WheelEvent): number {
  const px =
    deltaMode === WheelEvent.DOM_DELTA_PIXEL ? deltaY : deltaY * PX_PER_LINE;
  return (
    2 **
    clamp(
      -px / (ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING),
      -1,
      1,
    )
  );
}

export function listenToWheelAndKeys(
  surface: unknown,
  send: (input: Input) => void,
): StopListening {
  const listening = new AbortController();
  const { signal } = listening;
  (surface as HTMLElement).addEventListener(
    'wheel',
    event => {
      event.preventDefault();
      send({
        type: 'zoomBy',
        factor: zoomFactor(event),
        at: { x: event.clientX, y: event.clientY },
      });
    },
    { signal, passive: false },
  );
  window.addEventListener(
    'keydown',
    event => {
      const input = KEY_INPUTS[event.key];
      const meantForOthers =
        event.ctrlKey ||
        event.metaKey ||
        event.altKey ||
        event.target instanceof HTMLInputElement;
      if (input && !meantForOthers) {
        event.preventDefault();
        send(input);
      }
    },
    { signal },
  );
  return () => listening.abort();
}
