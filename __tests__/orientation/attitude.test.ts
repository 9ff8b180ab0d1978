import fc from 'fast-check';
import { mat3, quat, vec3 } from 'gl-matrix';
import { axesOf } from '../../src/lib/camera/projection';
import { BrowserCompass } from '../../src/lib/orientation/browserAngles';
import { Declination } from '../../src/lib/orientation/declination';
import { trueAttitude } from '../../src/lib/orientation/reading';
import {
  attitudeOf,
  rotationOf,
  turnBetweenDeg,
  turned,
} from '../../src/lib/orientation/rotation';
import { attitudes, between, pictureGapDeg } from '../camera/cameras';

const negated = vector => vector.map(value => -value);

/** What a phone reports, built from where its edges point rather than from our rotations. */
function readingFor(attitude, worldAxes, screenRotationDeg) {
  const { forward, right, up } = axesOf(attitude);
  // Turned 90° anticlockwise, the device's right edge is up and its top is to the left.
  const [x, y] = {
    0: [right, up],
    90: [up, negated(right)],
    180: [negated(right), negated(up)],
    270: [negated(up), right],
  }[screenRotationDeg];
  const columns = [x, y, negated(forward)].flatMap(([east, north, height]) =>
    worldAxes === 'northWestUp'
      ? [north, -east, height]
      : [east, north, height],
  );
  const rotation = quat.fromMat3([0, 0, 0, 1], columns as mat3);
  return { rotation, worldAxes, screenRotationDeg };
}

test('both platforms give the same true attitude in all four screen rotations', () => {
  fc.assert(
    fc.property(attitudes, between(-70, 70), (attitude, declinationDeg) => {
      const magnetic = {
        ...attitude,
        headingDeg: attitude.headingDeg - declinationDeg,
      };
      for (const worldAxes of ['eastNorthUp', 'northWestUp']) {
        for (const screenRotationDeg of [0, 90, 180, 270]) {
          const reading = readingFor(magnetic, worldAxes, screenRotationDeg);
          expect(
            pictureGapDeg(trueAttitude(reading, declinationDeg), attitude),
          ).toBeLessThan(1e-6);
        }
      }
    }),
  );
});

test('an attitude survives being a rotation, straight up and down included', () => {
  fc.assert(
    fc.property(attitudes, fc.constantFrom(90, -90, null), (some, pitchDeg) => {
      const attitude = { ...some, pitchDeg: pitchDeg ?? some.pitchDeg };
      expect(
        pictureGapDeg(attitudeOf(rotationOf(attitude)), attitude),
      ).toBeLessThan(1e-6);
    }),
  );
});

test('the turn between two rotations is the short one, and arrives', () => {
  fc.assert(
    fc.property(attitudes, attitudes, (from, to) => {
      const turnDeg = turnBetweenDeg(rotationOf(from), rotationOf(to));
      expect(vec3.length(turnDeg)).toBeLessThan(180.000001);
      const reached = attitudeOf(turned(rotationOf(from), turnDeg));
      expect(pictureGapDeg(reached, to)).toBeLessThan(1e-6);
    }),
  );
});

test("declination matches NOAA's test values for WMM2025, as the user travels", () => {
  jest.useFakeTimers({ now: new Date('2027-07-02T12:00Z') });
  const declination = new Declination();
  expect(declination.eastDegAt({ lat: 80, lon: 0 })).toBeCloseTo(2.59, 1);
  expect(declination.eastDegAt({ lat: 0, lon: 120 })).toBeCloseTo(-0.24, 1);
  expect(declination.eastDegAt({ lat: -80, lon: -120 })).toBeCloseTo(68.49, 1);
  jest.useRealTimers();
});

describe("a browser's angles", () => {
  const seen = (angles, compass = new BrowserCompass()) =>
    attitudeOf(compass.rotationOf({ absolute: false, gamma: 0, ...angles }));

  test.each([
    [0, 90, 0, { headingDeg: 0, pitchDeg: 0, rollDeg: 0 }],
    [90, 100, 0, { headingDeg: 270, pitchDeg: 10, rollDeg: 0 }],
    [90, 0, -90, { headingDeg: 0, pitchDeg: 0, rollDeg: -90 }],
  ])('alpha %i, beta %i, gamma %i', (alpha, beta, gamma, attitude) => {
    expect(
      pictureGapDeg(seen({ alpha, beta, gamma, absolute: true }), attitude),
    ).toBeLessThan(1e-6);
  });

  test.each([
    { alpha: null, beta: null, gamma: null, absolute: true },
    { alpha: 10, beta: 90, gamma: 0, absolute: false },
    {
      alpha: 10,
      beta: 90,
      gamma: 0,
      absolute: false,
      webkitCompassHeading: -1,
    },
  ])('with no north are not used: %j', angles => {
    expect(new BrowserCompass().rotationOf(angles)).toBeNull();
  });

  test("take north from Safari's compass, and keep it when that flips overhead", () => {
    const compass = new BrowserCompass();
    expect(
      seen({ alpha: 17, beta: 80, webkitCompassHeading: 200 }, compass)
        .headingDeg,
    ).toBeCloseTo(200);
    expect(
      seen({ alpha: 7, beta: 150, webkitCompassHeading: 30 }, compass)
        .headingDeg,
    ).toBeCloseTo(210);
  });
});
