import fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import {
  axesOf,
  projector,
  toDirection,
  toVector,
  unproject,
} from '../../src/lib/camera/projection';
import { attitudes, between, gapPt, pointOn, screens, spots } from './cameras';

const cameras = fc
  .tuple(attitudes, screens, between(3, 100))
  .map(([attitude, screen, fovDeg]) => ({ ...attitude, ...screen, fovDeg }));

const facingEast = {
  headingDeg: 90,
  pitchDeg: 0,
  rollDeg: 0,
  fovDeg: 90,
  widthPt: 800,
  heightPt: 400,
};

test.each([
  ['ahead is the middle', {}, 90, 0, 400, 200],
  ['the field of view is vertical', {}, 90, 45, 400, 0],
  ['bearings grow to the right', {}, 135, 0, 600, 200],
  ['looking up lowers the horizon', { pitchDeg: 45 }, 90, 0, 400, 400],
  [
    'turned clockwise, the sky is on the left',
    { rollDeg: 90 },
    90,
    45,
    200,
    200,
  ],
  ['north is no seam', { headingDeg: 20 }, 335, 0, 200, 200],
])('%s', (_, look, bearingDeg, elevationDeg, x, y) => {
  const at = projector({ ...facingEast, ...look })({
    bearingDeg,
    elevationDeg,
  });
  expect(gapPt(at, { x, y })).toBeLessThan(1e-9);
});

test('vectors are east, north, up', () => {
  expect(toDirection([0, 2, 0])).toEqual({ bearingDeg: 0, elevationDeg: 0 });
  expect(toDirection([-1, 0, 1])).toEqual({
    bearingDeg: 270,
    elevationDeg: 45,
  });
});

test('the axes are right-handed unit vectors at right angles', () => {
  fc.assert(
    fc.property(attitudes, attitude => {
      const { forward, right, up } = axesOf(attitude);
      const crossed = vec3.cross([0, 0, 0], right, forward);
      expect(vec3.distance(crossed, up)).toBeCloseTo(0, 9);
      [forward, right, up].forEach(axis =>
        expect(vec3.length(axis)).toBeCloseTo(1, 9),
      );
    }),
  );
});

test('a point projects back to itself, and its opposite is behind the viewer', () => {
  fc.assert(
    fc.property(cameras, spots, (camera, spot) => {
      const at = pointOn(camera, spot);
      const direction = unproject(camera, at);
      expect(gapPt(projector(camera)(direction), at)).toBeLessThan(1e-6);
      const opposite = vec3.negate([0, 0, 0], toVector(direction));
      expect(projector(camera)(toDirection(opposite))).toBeNull();
    }),
  );
});
