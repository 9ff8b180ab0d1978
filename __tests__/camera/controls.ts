import { DEFAULT_LOOK } from '../../src/lib/camera/look';
import { LookController } from '../../src/lib/camera/lookController';

const STILL = { x: 0, y: 0 };

/** A controller with its own clock. */
export function controls(look = {}, screen = { widthPt: 390, heightPt: 844 }) {
  const controller = new LookController({ ...DEFAULT_LOOK, ...look });
  controller.resize(screen.widthPt, screen.heightPt);
  let nowMs = 0;
  const send = input => controller.handle(input, nowMs);
  const frame = (stepMs = 16) => controller.advance((nowMs += stepMs));
  const point = attitude =>
    send({ type: 'attitude', attitude, smoothing: 0.5 });
  return {
    controller,
    send,
    frame,
    point,
    drag: (phase, at, speed = STILL) =>
      send({ type: 'drag', phase, at, speed }),
    pinch: (phase, at, scale) => send({ type: 'pinch', phase, at, scale }),
    /** Returns the camera of each frame. */
    settle(stepMs = 16) {
      const cameras = [];
      for (let moving = true; moving; cameras.push(controller.camera)) {
        if (cameras.length * stepMs > 3000) {
          throw new Error('The view is still moving after 3 s');
        }
        moving = frame(stepMs);
      }
      return cameras;
    },
    /** Holds the phone in one attitude. Returns the camera of each frame. */
    hold(attitude, frames = 90) {
      return Array.from({ length: frames }, () => {
        point(attitude);
        frame();
        return controller.camera;
      });
    },
  };
}
