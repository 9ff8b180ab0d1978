import { DEFAULT_LOOK } from '../../src/lib/camera/look';
import { sunAt } from '../../src/lib/sky/bodies';
import { Heavens } from '../../src/panorama/sky/heavens';

jest.mock('../../src/panorama/sky/discs', () => ({
  gapToShowDeg: require('../../src/lib/sky/skyState').gapToViewDeg,
  SunAndMoon: class {
    draw() {}
  },
}));
jest.mock('../../src/panorama/sky/stars', () => ({
  Stars: class {
    draw() {}
  },
}));
jest.mock('../../src/panorama/sky/grid', () => ({}));
jest.mock('../../src/panorama/sky/milkyWay', () => ({
  milkyWayStrength: () => 0,
}));

const eye = { lat: 45.9835, lon: 7.7845, eleM: 3100 };
const NOON = Date.parse('2027-01-07T11:30Z');
const NIGHT = Date.parse('2027-01-07T23:00Z');

/** The frames that the sky asks for in the three minutes after one is drawn. */
function framesAtRest(
  nowMs: number,
  look: object,
  epochMs: number | null = null,
) {
  jest.useFakeTimers({ now: nowMs });
  const frame = {
    eye,
    camera: { ...DEFAULT_LOOK, widthPt: 390, heightPt: 844, ...look },
  };
  const redraw = jest.fn(() => heavens.drawInSky(frame));
  const stagehand = {
    get nowEpochMs() {
      return epochMs ?? Date.now();
    },
  };
  const heavens = new Heavens({ redraw, stagehand });
  heavens.hear({ type: 'time', epochMs });
  jest.advanceTimersByTime(180_000);
  jest.clearAllTimers();
  return redraw.mock.calls.length - 1;
}

beforeAll(() => Object.assign(globalThis, { window: globalThis }));

test('the stars keep up with the clock, a point at a time', () => {
  expect(framesAtRest(NIGHT, {})).toBe(9);
  expect(framesAtRest(NIGHT, { fovDeg: 3 })).toBeGreaterThan(180);
});

test('by day, frames are drawn only while the sun or moon is in view', () => {
  expect(framesAtRest(NOON, { headingDeg: 0 })).toBe(0);
  expect(framesAtRest(NOON, { headingDeg: sunAt(NOON, eye).bearingDeg })).toBe(
    9,
  );
});

test('a time that is set needs no frames', () => {
  expect(framesAtRest(NOON, {}, NIGHT)).toBe(0);
});
