import fc from 'fast-check';
import { unproject } from '../../src/lib/camera/projection';
import { wrap180 } from '../../src/lib/geodesy/earth';
import {
  overlap,
  rectOnScreen,
  without,
} from '../../src/lib/picture/angleRect';
import { climateAt } from '../../src/lib/picture/climate';
import {
  densityFor,
  spotRect,
  spotsIn,
  stripsWithin,
} from '../../src/lib/picture/patchGrid';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const areaOf = ({ left, right, bottom, top }) =>
  (right - left) * (top - bottom);
const total = rects => rects.reduce((sum, rect) => sum + areaOf(rect), 0);

const cameras = fc
  .record({
    headingDeg: between(0, 360),
    pitchDeg: between(-89, 89),
    rollDeg: fc.oneof(fc.constant(0), between(-180, 180)),
    fovDeg: between(3, 100),
    upright: fc.boolean(),
  })
  .map(({ upright, ...look }) => ({
    ...look,
    widthPt: upright ? 390 : 844,
    heightPt: upright ? 844 : 390,
  }));

test('every point of the screen lies in the view’s rectangle', () => {
  const shares = fc.oneof(fc.constantFrom(0, 1), between(0, 1));
  fc.assert(
    fc.property(cameras, shares, shares, (camera, across, down) => {
      const { left, right, bottom, top } = rectOnScreen(camera);
      const seen = unproject(camera, {
        x: across * camera.widthPt,
        y: down * camera.heightPt,
      });
      expect(
        Math.abs(wrap180(seen.bearingDeg - (left + right) / 2)),
      ).toBeLessThanOrEqual((right - left) / 2 + 1e-9);
      expect(seen.elevationDeg).toBeGreaterThanOrEqual(bottom);
      expect(seen.elevationDeg).toBeLessThanOrEqual(top);
    }),
    { numRuns: 3000 },
  );
});

test('patches cover any view exactly, within their budget', () => {
  fc.assert(
    fc.property(cameras, camera => {
      const view = rectOnScreen(camera);
      const strips = stripsWithin(densityFor(camera, 2), view, 100);
      const parts = spotsIn(strips, view).map(spot =>
        overlap(spotRect(strips, spot), view),
      );
      expect(total(parts.filter(Boolean))).toBeCloseTo(areaOf(view), 4);
      expect(parts.length).toBeLessThan(200);
    }),
  );
});

test('a rectangle is its overlap with another plus what is left', () => {
  fc.assert(
    fc.property(cameras, cameras, (a, b) => {
      const whole = rectOnScreen(a);
      const hole = overlap(whole, rectOnScreen(b));
      fc.pre(hole !== null);
      expect(total([hole, ...without(whole, hole)])).toBeCloseTo(
        areaOf(whole),
        4,
      );
    }),
  );
});

test('the climate follows the latitude, with snow always above the trees', () => {
  expect(climateAt(46)).toEqual({
    treeLineM: 2220,
    snowLineM: 3230,
    dryness: 0,
  });
  expect(climateAt(-28.5).dryness).toBeGreaterThan(0.9);
  expect(climateAt(69).treeLineM).toBeLessThan(600);
  fc.assert(
    fc.property(
      between(-90, 90),
      lat => climateAt(lat).snowLineM > climateAt(lat).treeLineM,
    ),
  );
});
