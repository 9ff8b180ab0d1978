import fc from 'fast-check';
import {
  focalLengthPt,
  projector,
  unproject,
} from '../../src/lib/camera/projection';
import { wrap180 } from '../../src/lib/geodesy/earth';
import {
  attitudes,
  between,
  gapPt,
  pictureGapDeg,
  pointOn,
  screens,
  spots,
} from './cameras';
import { controls } from './controls';

const MIDDLE = { x: 195, y: 422 };
const looks = fc.record({
  headingDeg: between(0, 360),
  pitchDeg: between(-15, 15),
  fovDeg: between(3, 40),
});

describe('dragging', () => {
  test('keeps the terrain under the finger', () => {
    fc.assert(
      fc.property(
        looks,
        screens,
        spots,
        fc.array(spots),
        (look, screen, first, path) => {
          const { controller, drag } = controls(look, screen);
          const held = unproject(controller.camera, pointOn(screen, first));
          drag('start', pointOn(screen, first));
          for (const at of path.map(spot => pointOn(screen, spot))) {
            drag('move', at);
            expect(gapPt(projector(controller.camera)(held), at)).toBeLessThan(
              1e-4,
            );
            expect(controller.camera.rollDeg).toBe(0);
          }
        },
      ),
    );
  });

  test('holds ground beyond the point straight below', () => {
    const { controller, drag } = controls({ pitchDeg: -85 });
    const [from, to] = [
      { x: 220, y: 800 },
      { x: 180, y: 820 },
    ];
    const held = unproject(controller.camera, from);
    drag('start', from);
    drag('move', to);
    expect(gapPt(projector(controller.camera)(held), to)).toBeLessThan(1e-4);
  });

  test('comes back from the pitch limit as soon as the finger does', () => {
    const { controller, drag } = controls({ pitchDeg: 80 });
    drag('start', { x: 195, y: 600 });
    drag('move', { x: 195, y: 840 });
    expect(controller.camera.pitchDeg).toBe(89);
    drag('move', { x: 195, y: 820 });
    expect(controller.camera.pitchDeg).toBeLessThan(88.5);
  });
});

describe('a fling', () => {
  function flung(speed = { x: -1000, y: 0 }, reducedMotion = false) {
    const view = controls();
    view.controller.reducedMotion = reducedMotion;
    view.drag('start', MIDDLE);
    view.drag('end', MIDDLE, speed);
    return view;
  }

  test('leaves at the speed of the finger and only slows', () => {
    const { controller, frame, settle } = flung();
    const held = unproject(controller.camera, MIDDLE);
    frame(4);
    expect(projector(controller.camera)(held).x).toBeCloseTo(MIDDLE.x - 4, 1);
    const headings = settle().map(camera => camera.headingDeg);
    const steps = headings.slice(1).map((deg, i) => deg - headings[i]);
    expect(steps.length).toBeGreaterThan(30);
    expect(steps).toEqual([...steps].sort((a, b) => b - a));
  });

  test('ends in the same place at any frame rate', () => {
    const speeds = fc.record({
      x: between(-6000, 6000),
      y: between(-6000, 6000),
    });
    fc.assert(
      fc.property(speeds, between(4, 400), (speed, stepMs) => {
        const end = flung(speed).settle(stepMs).pop();
        expect(pictureGapDeg(end, flung(speed).settle().pop())).toBeLessThan(
          1e-6,
        );
      }),
    );
  });

  test('stops under a finger', () => {
    const { frame, drag } = flung();
    expect(frame()).toBe(true);
    drag('start', MIDDLE);
    expect(frame()).toBe(false);
  });

  test('does not follow a slow release, nor any under reduced motion', () => {
    expect(flung({ x: 30, y: 0 }).frame()).toBe(false);
    expect(flung(undefined, true).frame()).toBe(false);
  });
});

describe('pinching', () => {
  test('zooms about the fingers, with a drag running too', () => {
    fc.assert(
      fc.property(
        looks,
        screens,
        spots,
        spots,
        between(0.7, 8),
        (look, screen, a, b, scale) => {
          const { controller, drag, pinch } = controls(look, screen);
          const [from, to] = [pointOn(screen, a), pointOn(screen, b)];
          const before = controller.camera;
          drag('start', from);
          pinch('start', from, 1);
          drag('move', to);
          pinch('move', to, scale);
          const { camera } = controller;
          expect(
            gapPt(projector(camera)(unproject(before, from)), to),
          ).toBeLessThan(1e-4);
          expect(focalLengthPt(camera)).toBeCloseTo(
            Math.min(
              focalLengthPt(before) * scale,
              focalLengthPt({ ...camera, fovDeg: 3 }),
            ),
          );
        },
      ),
    );
  });

  test('neither jumps nor flings as the fingers lift', () => {
    const { controller, drag, pinch, frame } = controls();
    drag('start', MIDDLE);
    pinch('start', MIDDLE, 1);
    pinch('move', MIDDLE, 2);
    const pinched = controller.camera;
    const lastFinger = { x: 60, y: 700 };
    pinch('end', lastFinger, 2);
    drag('move', lastFinger);
    drag('end', lastFinger, { x: 2000, y: 0 });
    expect(frame()).toBe(false);
    expect(pictureGapDeg(controller.camera, pinched)).toBeLessThan(1e-6);
  });
});

describe('buttons, keys and flights', () => {
  test('quick zooms add up, about their point', () => {
    const { controller, send, frame, settle } = controls();
    const at = { x: 40, y: 200 };
    const before = controller.camera;
    send({ type: 'zoomBy', factor: 2, at });
    frame();
    send({ type: 'zoomBy', factor: 2, at });
    const cameras = settle();
    expect(cameras.length).toBeGreaterThan(10);
    for (const camera of cameras) {
      expect(gapPt(projector(camera)(unproject(before, at)), at)).toBeLessThan(
        1e-4,
      );
    }
    expect(focalLengthPt(controller.camera)).toBeCloseTo(
      4 * focalLengthPt(before),
    );
  });

  test('keys turn by shares of the screen', () => {
    const { send, settle } = controls(
      { fovDeg: 40 },
      { widthPt: 400, heightPt: 400 },
    );
    send({ type: 'turnBy', right: -0.5, up: 0.25 });
    expect(settle().pop()).toMatchObject({
      headingDeg: expect.closeTo(340),
      pitchDeg: expect.closeTo(10),
    });
  });

  test('a flight takes the short way and keeps what it does not name', () => {
    const { send, settle } = controls({ headingDeg: 350, pitchDeg: 12 });
    send({ type: 'look', look: { headingDeg: 20, fovDeg: 10 }, animate: true });
    const cameras = settle();
    expect(cameras.length).toBeGreaterThan(30);
    cameras.forEach(({ headingDeg }) =>
      expect(Math.abs(wrap180(headingDeg - 5))).toBeLessThan(15.001),
    );
    expect(cameras.pop()).toMatchObject({
      headingDeg: expect.closeTo(20),
      pitchDeg: 12,
      fovDeg: expect.closeTo(10),
    });
  });

  test.each([
    { type: 'zoomBy', factor: 2, at: null },
    { type: 'turnBy', right: 0.2, up: 0 },
    { type: 'look', look: { pitchDeg: 30 }, animate: true },
  ])('$type is immediate under reduced motion', input => {
    const [animated, reduced] = [controls(), controls()];
    reduced.controller.reducedMotion = true;
    animated.send(input);
    reduced.send(input);
    const end = animated.settle().pop();
    expect(pictureGapDeg(reduced.controller.camera, end)).toBeLessThan(1e-6);
    expect(reduced.controller.camera.fovDeg).toBeCloseTo(end.fovDeg);
    expect(reduced.frame()).toBe(false);
  });
});

test('after any input, sound or not, the view comes to rest level and within its limits', () => {
  const number = (min, max) =>
    fc.oneof(
      { weight: 20, arbitrary: between(min, max) },
      fc.constantFrom(0, NaN, Infinity, -1),
    );
  const at = fc.record({ x: number(-50, 900), y: number(-50, 900) });
  const phase = fc.constantFrom('start', 'move', 'end');
  const input = (type, fields) =>
    fc.record({ type: fc.constant(type), ...fields });
  const inputs = fc.oneof(
    input('drag', {
      phase,
      at,
      speed: fc.record({ x: number(-9000, 9000), y: number(-9000, 9000) }),
    }),
    input('pinch', { phase, at, scale: number(0.01, 50) }),
    input('zoomBy', { factor: number(0.01, 50), at: fc.option(at) }),
    input('turnBy', { right: number(-2, 2), up: number(-2, 2) }),
    input('attitude', {
      attitude: fc.option(attitudes),
      smoothing: number(0, 1),
    }),
    input('compassOffset', { offsetDeg: number(-400, 400) }),
    input('look', {
      animate: fc.boolean(),
      look: fc.record(
        {
          headingDeg: number(-720, 720),
          pitchDeg: number(-200, 200),
          rollDeg: number(-180, 180),
          fovDeg: number(0, 200),
        },
        { requiredKeys: [] },
      ),
    }),
  );
  const steps = fc.array(fc.tuple(inputs, between(0, 300)), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, script => {
      const { controller, send, frame, settle, point } = controls();
      for (const [next, waitMs] of script) {
        send(next);
        frame(waitMs);
        expect(Object.values(controller.camera).every(Number.isFinite)).toBe(
          true,
        );
      }
      settle();
      point(null);
      const camera = settle().pop();
      expect(camera.rollDeg).toBe(0);
      expect(Math.abs(camera.pitchDeg)).toBeLessThanOrEqual(89);
      expect(camera.fovDeg).toBeGreaterThanOrEqual(3);
      expect(camera.fovDeg).toBeLessThanOrEqual(100);
      expect(frame()).toBe(false);
      expect(controller.camera).toBe(camera);
    }),
    { numRuns: 300 },
  );
});
