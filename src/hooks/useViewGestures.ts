import { useMemo } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { InputQueue } from '../host/inputQueue';
import { TouchInterpreter } from '../host/touchInterpreter';

/** A finger that strays further is dragging. */
const SLOP_PT = 8;
const LONG_PRESS_MS = 500;

interface Configs {
  pan: PanGestureConfig;
  pinch: PinchGestureConfig;
  tap: TapGestureConfig;
  longPress: LongPressGestureConfig;
}

function configure(input: InputQueue): Configs {
  const touches = new TouchInterpreter(step => input.push(step));
  // Reanimated is installed for the bottom sheet, and could take these to its UI thread.
  const onJsThread = { disableReanimated: true };
  return {
    pan: {
      ...onJsThread,
      testID: 'view-pan',
      minDistance: SLOP_PT,
      averageTouches: true,
      onBegin: event => touches.touched(event),
      onActivate: event => touches.panRecognised(event),
      onUpdate: event => touches.panned(event),
      onDeactivate: ({ canceled, velocityX, velocityY }) =>
        touches.released(canceled ? undefined : { x: velocityX, y: velocityY }),
      onFinalize: () => touches.released(),
    },
    pinch: {
      ...onJsThread,
      testID: 'view-pinch',
      onActivate: event => touches.pinched(event),
      onUpdate: event => touches.pinched(event),
      onFinalize: () => touches.pinchEnded(),
    },
    tap: {
      ...onJsThread,
      testID: 'view-tap',
      maxDistance: SLOP_PT,
      maxDuration: LONG_PRESS_MS,
      onActivate: ({ x, y }) => input.push({ type: 'tap', at: { x, y } }),
    },
    longPress: {
      ...onJsThread,
      testID: 'view-long-press',
      maxDistance: SLOP_PT,
      minDuration: LONG_PRESS_MS,
      onBegin: () => touches.pressBegan(),
      onActivate: event => touches.pressHeld(event),
    },
  };
}

/** Drag, pinch, tap and long press, passed to the page without a render. */
export function useViewGestures(input: InputQueue): ComposedGesture {
  const { pan, pinch, tap, longPress } = useMemo(
    () => configure(input),
    [input],
  );
  const steering = useSimultaneousGestures(
    usePanGesture(pan),
    usePinchGesture(pinch),
  );
  // A long press does not compete: it would cancel a drag whose moves come late.
  return useSimultaneousGestures(
    useCompetingGestures(steering, useTapGesture(tap)),
    useLongPressGesture(longPress),
  );
}
