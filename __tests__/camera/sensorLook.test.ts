import fc from 'fast-check';
import { measureSmoothing } from '../../bench/smoothingTrial';
import { projector, unproject } from '../../src/lib/camera/projection';
import { attitudeOf, rotationOf } from '../../src/lib/orientation/rotation';
import { attitudes, pictureGapDeg } from './cameras';
import { controls } from './controls';

const SOUTH = { headingDeg: 180, pitchDeg: 0, rollDeg: 0 };
const largestStepDeg = cameras =>
  Math.max(
    ...cameras.slice(1).map((camera, i) => pictureGapDeg(cameras[i], camera)),
  );

describe('smoothing', () => {
  test.each([30, 60])(
    'is steady and quick at once, with 2° of noise at %i readings a second',
    readingsPerS => {
      const figures = measureSmoothing(
        { noiseDeg: 2, readingsPerS, smoothing: 0.5 },
        8,
      );
      expect(figures.restDeg).toBeLessThan(0.2);
      expect(figures.restFrameShare).toBeLessThan(0.08);
      expect(figures.lagMs).toBeLessThan(50);
    },
  );

  test('never lags 50 ms behind a good sensor, even as a turn starts', () => {
    const figures = measureSmoothing(
      { noiseDeg: 0.2, readingsPerS: 60, smoothing: 0.5 },
      4,
    );
    expect(figures.worstLagMs).toBeLessThan(50);
  });

  test('trades lag for calm with its setting', () => {
    const [low, high] = [0, 1].map(smoothing =>
      measureSmoothing({ noiseDeg: 2, readingsPerS: 60, smoothing }, 2),
    );
    expect(low.lagMs).toBeLessThan(high.lagMs / 2);
    expect(high.restDeg).toBeLessThan(low.restDeg / 2);
  });

  test('reaches any attitude from any other, then asks for no frames', () => {
    fc.assert(
      fc.property(attitudes, attitudes, (first, second) => {
        const { hold, frame, controller } = controls();
        hold(first, 30);
        expect(pictureGapDeg(hold(second, 180).pop(), second)).toBeLessThan(
          0.15,
        );
        const resting = controller.camera;
        expect(hold(second, 3).pop()).toBe(resting);
        expect(frame()).toBe(false);
      }),
      { numRuns: 30 },
    );
  });
});

test.each([1, -1])(
  'the picture does not flip as the phone tilts past vertical (%i)',
  way => {
    const { hold } = controls();
    const tilted = pitchDeg =>
      attitudeOf(
        rotationOf({ headingDeg: 40, pitchDeg: way * pitchDeg, rollDeg: 0 }),
      );
    hold(tilted(60));
    const cameras = Array.from(
      { length: 61 },
      (_, step) => hold(tilted(60 + step), 1)[0],
    );
    expect(largestStepDeg(cameras)).toBeLessThan(2);
    expect(pictureGapDeg(cameras.pop(), tilted(120))).toBeLessThan(2);
  },
);

test('entering and leaving are eased, and leave a level view on the same bearing', () => {
  const { controller, hold, point, settle } = controls();
  const phone = { headingDeg: 100, pitchDeg: 20, rollDeg: 35 };
  const cameras = [controller.camera, ...hold(phone)];
  expect(pictureGapDeg(controller.camera, phone)).toBeLessThan(1e-6);
  point(null);
  cameras.push(...settle());
  expect(largestStepDeg(cameras)).toBeLessThan(7);
  expect(controller.camera).toMatchObject({
    headingDeg: expect.closeTo(100),
    pitchDeg: expect.closeTo(20),
    rollDeg: 0,
  });
});

describe('the compass correction', () => {
  function corrected() {
    const view = controls();
    view.hold(SOUTH);
    const held = unproject(view.controller.camera, { x: 100, y: 422 });
    view.drag('start', { x: 100, y: 422 });
    view.drag('end', { x: 220, y: 500 }, { x: 3000, y: 0 });
    return { ...view, held };
  }

  test('follows the finger sideways, with no fling and no tilt', () => {
    const { controller, hold, held } = corrected();
    const camera = hold(SOUTH).pop();
    expect(projector(camera)(held).x).toBeCloseTo(220);
    expect(camera.pitchDeg).toBeCloseTo(0);
    expect(camera.headingDeg).toBeCloseTo(180 + controller.compassOffsetDeg);
  });

  test('holds through turns and through leaving the mode', () => {
    const { controller, hold, point, settle } = corrected();
    const offsetDeg = controller.compassOffsetDeg;
    const west = { ...SOUTH, headingDeg: 270 };
    expect(hold(west).pop().headingDeg).toBeCloseTo(270 + offsetDeg, 1);
    point(null);
    settle();
    expect(hold(SOUTH).pop().headingDeg).toBeCloseTo(180 + offsetDeg);
  });

  test('is eased away by a reset', () => {
    const { controller, hold, send } = corrected();
    const before = controller.camera;
    send({ type: 'compassOffset', offsetDeg: 0 });
    expect(controller.compassOffsetDeg).toBe(0);
    expect(largestStepDeg([before, ...hold(SOUTH)])).toBeLessThan(1);
    expect(controller.camera.headingDeg).toBeCloseTo(180);
  });

  test('is untouched by pinches, flights and an earlier fling', () => {
    const { controller, hold, send, pinch, drag } = controls();
    drag('end', { x: 100, y: 400 }, { x: 3000, y: 0 });
    hold(SOUTH);
    pinch('start', { x: 20, y: 20 }, 1);
    pinch('move', { x: 90, y: 60 }, 3);
    pinch('end', { x: 90, y: 60 }, 3);
    send({ type: 'look', look: { headingDeg: 10, fovDeg: 30 }, animate: true });
    expect(pictureGapDeg(hold(SOUTH).pop(), SOUTH)).toBeLessThan(1e-6);
    expect(controller.compassOffsetDeg).toBe(0);
    expect(controller.camera.fovDeg).toBeCloseTo(30);
  });
});

test('a zoom under way when the mode starts is completed', () => {
  const { hold, send } = controls({ fovDeg: 5 });
  send({ type: 'look', look: { fovDeg: 60 }, animate: true });
  expect(hold(SOUTH).pop().fovDeg).toBeCloseTo(60);
});
