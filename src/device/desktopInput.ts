import type { Input } from '../lib/camera/input';
import type { StopListening } from '../lib/signals';

/** Phones have no wheel or arrow keys; the browser's twin listens to them. */
export function listenToWheelAndKeys(
  _surface: unknown,
  _send: (input: Input) => void,
): StopListening {
  return () => {};
}
