import fc from 'fast-check';
import { projector, toDirection } from '../../src/lib/camera/projection';
import { destination, RAD_PER_DEG, wrap180 } from '../../src/lib/geodesy/earth';
import { halfHeightOf } from '../../src/lib/photo/lens';
import {
  fovToHold,
  loosened,
  nudged,
  paneOf,
  pinnedAt,
} from '../../src/lib/photo/pose';
import { cameraViewpoint } from '../../src/lib/photo/shot';
import { cones, madeUpLand, summit } from '../terrain/madeUpLand';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const poses = fc.record({
  pinned: fc.constant(true),
  headingDeg: between(0, 359.9),
  pitchDeg: between(-60, 60),
  halfHeight: between(0.05, 0.3),
});

it.each([
  [50, 3 / 2, 27.0],
  [50, 2 / 3, 39.6],
  [26, 4 / 3, 53.1],
  [26, 1, 53.1],
  [26, 3 / 4, 67.3],
  [26, 9 / 16, 67.3],
])('%d mm at an aspect of %d is %d° high', (focalMm, aspect, deg) => {
  const angleDeg = (2 * Math.atan(halfHeightOf(focalMm, aspect))) / RAD_PER_DEG;
  expect(angleDeg).toBeCloseTo(deg, 1);
});

it('opens with the whole photo on screen, undistorted and touching an edge', () =>
  fc.assert(
    fc.property(
      poses,
      between(0.5, 1.8),
      between(0.46, 2.2),
      (pose, aspect, screen) => {
        const fovDeg = fovToHold(pose, aspect, screen);
        const [widthPt, heightPt] = [1000 * screen, 1000];
        const project = projector({
          ...pose,
          rollDeg: 0,
          fovDeg,
          widthPt,
          heightPt,
        });
        const { middle, toRight, toTop } = paneOf(pose, aspect);
        const corner = middle.map(
          (part, axis) => part + toRight[axis] + toTop[axis],
        );
        const { x, y } = project(toDirection(corner))!;
        expect((x - widthPt / 2) / (heightPt / 2 - y)).toBeCloseTo(aspect, 6);
        expect(Math.min(widthPt - x, y)).toBeCloseTo(0, 6);
      },
    ),
  ));

it('does not move a photo by setting it loose and pinning it again', () =>
  fc.assert(
    fc.property(poses, between(3, 100), (pose, fovDeg) => {
      const again = pinnedAt(loosened(pose, fovDeg), {
        ...pose,
        rollDeg: 0,
        fovDeg,
      });
      expect(wrap180(again.headingDeg - pose.headingDeg)).toBeCloseTo(0, 9);
      expect(again.pitchDeg).toBeCloseTo(pose.pitchDeg, 9);
      expect(again.halfHeight).toBeCloseTo(pose.halfHeight, 9);
    }),
  ));

it('nudges by half a degree and one percent, pinned or loose', () =>
  fc.assert(
    fc.property(
      poses,
      fc.boolean(),
      fc.constantFrom(1, -1),
      (pose, loose, step) => {
        const look = { ...pose, rollDeg: 0, fovDeg: 40 };
        const after = what =>
          pinnedAt(nudged(loose ? loosened(pose, 40) : pose, what, step), look);
        expect(
          wrap180(after('heading').headingDeg - pose.headingDeg),
        ).toBeCloseTo(step / 2, 9);
        expect(after('pitch').pitchDeg - pose.pitchDeg).toBeCloseTo(
          step / 2,
          9,
        );
        expect(after('zoom').halfHeight / pose.halfHeight).toBeCloseTo(
          1 + step / 100,
          3,
        );
      },
    ),
  ));

describe('the eye of a camera', () => {
  const top = summit('Cone', { lat: 46, lon: 8 }, 1500);
  const { landscape } = madeUpLand(top, cones(top), { places: [top] });
  const onSouthSlope = destination(top, 180, 600);
  const stand = (position, headingDeg, GPSAltitude?) =>
    landscape.stand(cameraViewpoint({ GPSAltitude }, position, headingDeg));
  const liftM = ({ eye, groundM }) => eye.eleM - groundM;

  it('is 3 m up where the ground ahead is level or falls away', async () => {
    expect(liftM(await stand(destination(top, 0, 3000), null))).toBeCloseTo(3);
    expect(liftM(await stand(onSouthSlope, 180))).toBeCloseTo(3);
  });

  it('rises, by 25 m at most, where the ground may be in the way', async () => {
    expect(liftM(await stand(onSouthSlope, 0))).toBeCloseTo(25);
    expect(liftM(await stand(onSouthSlope, null))).toBeCloseTo(25);
  });

  it('believes an altitude only if it is in the air', async () => {
    expect(liftM(await stand(onSouthSlope, 180, 1020))).toBeCloseTo(3);
    expect(liftM(await stand(onSouthSlope, 180, 200))).toBeCloseTo(3);
    expect(await stand(onSouthSlope, 180, 9000)).toMatchObject({
      eye: { eleM: 9000 },
      shownEleM: 9000,
    });
  });

  it('stays beside a summit', async () => {
    const beside = destination(top, 90, 10);
    expect(await stand(beside, 90)).toMatchObject({
      eye: beside,
      summit: null,
    });
  });
});
