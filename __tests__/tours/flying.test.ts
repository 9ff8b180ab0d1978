import fc from 'fast-check';
import { PanoramaHost } from '../../src/host/panoramaHost';
import { TourGuide } from '../../src/host/tourGuide';
import { distanceM, wrap180 } from '../../src/lib/geodesy/earth';
import { standingAt } from '../../src/lib/viewpoint';
import { NIESEN } from '../host/fixtures';
import { hillsM, TRAILHEAD, walk } from './hills';
import { startPage } from './standInPage';

const EASTWARD = { name: 'Ridge', segments: [walk(TRAILHEAD, [[90, 2000]])] };
const SUMMIT = { lat: 46.02, lon: 7.7, eleM: 2000 };

let host: PanoramaHost;
let guide: TourGuide;
let page: ReturnType<typeof startPage>;
let upliftM: number;

const groundM = position => hillsM(position) + upliftM;
const drag = (phase: 'start' | 'move', x: number) =>
  host.input.push({
    type: 'drag',
    phase,
    at: { x, y: 422 },
    speed: { x: 0, y: 0 },
  });
const goElsewhere = (cause: 'choice' | 'locating') =>
  host.move({ viewpoint: NIESEN, travel: 'jump', cause });

function expectAppToKnowTheEye() {
  const { lat, lon, eleM } = page.traveller.eye;
  expect(host.viewpoint).toMatchObject({ lat, lon });
  expect(host.viewer.standpoint.get().eye.eleM).toBe(eleM);
}

async function open() {
  upliftM = 0;
  host = new PanoramaHost();
  guide = new TourGuide(host);
  guide.connect();
  host.viewer.show(standingAt(TRAILHEAD), 'jump');
  page = startPage(host.link, groundM);
  await page.run(0.3);
}

beforeEach(() => {
  jest.useFakeTimers();
  return open();
});

describe('a tour', () => {
  it('takes the view as a choice, which ends following', () => {
    const moved = jest.fn();
    host.on('moved', moved);
    guide.play(EASTWARD, true);
    expect(moved.mock.calls).toMatchObject([[{ cause: 'choice' }]]);
  });

  it('flies to its end and rests there, and then plays from the start', async () => {
    guide.play(EASTWARD, true);
    guide.setSpeed(4);
    expect(await page.run(12)).toBe(false);
    expect(guide.ride.get().playing).toBe(false);
    expect(guide.share.get()).toBe(1);
    expect(distanceM(host.viewpoint, TRAILHEAD)).toBeCloseTo(1200, -1);
    guide.setPlaying(true);
    await page.run(1);
    expect(guide.share.get()).toBeGreaterThan(0);
    expect(guide.share.get()).toBeLessThan(0.15);
  });

  it.each([1, 2, 4])('covers its 40 s at %d×', async speed => {
    guide.play(EASTWARD, false);
    await page.run(2);
    guide.setSpeed(speed);
    guide.setPlaying(true);
    await page.run(4);
    expect(guide.share.get() / speed).toBeCloseTo(0.095, 1.8);
  });

  it('wants no frames while paused, and keeps the same eye for the picture to refine', async () => {
    guide.play(EASTWARD, true);
    await page.run(5);
    guide.setPlaying(false);
    await page.run(0.3);
    const { eye } = page.traveller;
    expect(await page.run(1)).toBe(false);
    expect(page.traveller.eye).toBe(eye);
    expectAppToKnowTheEye();
  });

  it('seeks, and waits under the finger', async () => {
    guide.play(EASTWARD, true);
    await page.run(3);
    guide.setScrubbing(true);
    guide.seek(0.5);
    const shares = [];
    guide.share.watch(share => shares.push(share));
    await page.run(1);
    expect(shares).toEqual([]);
    expect(distanceM(host.viewpoint, TRAILHEAD)).toBeCloseTo(200, -1);
    guide.setScrubbing(false);
    await page.run(1);
    expect(guide.share.get()).toBeGreaterThan(0.5);
  });

  it('lets the user look around, and faces ahead again on Play', async () => {
    guide.play(EASTWARD, true);
    await page.run(2);
    drag('start', 300);
    drag('move', 50);
    await page.run(2);
    expect(guide.ride.get().playing).toBe(true);
    expect(page.look.camera.headingDeg).toBeGreaterThan(105);
    guide.setPlaying(false);
    guide.setPlaying(true);
    await page.run(2);
    expect(page.look.camera.headingDeg).toBeCloseTo(90, 0);
  });

  it('is paused out of sight, and stays so', async () => {
    guide.play(EASTWARD, true);
    guide.setVisible(false);
    guide.setVisible(true);
    expect(await page.run(3)).toBe(false);
    expect(guide.ride.get().playing).toBe(false);
  });

  it('that is started from another screen plays once the view is back', async () => {
    guide.setVisible(false);
    guide.play(EASTWARD, true);
    guide.setVisible(true);
    await page.run(3);
    expect(guide.share.get()).toBeGreaterThan(0);
  });

  it('goes on in a new page from where it was', async () => {
    guide.play(EASTWARD, true);
    await page.run(15);
    const { eye } = page.traveller;
    const share = guide.share.get();
    page.kill();
    page = startPage(host.link, groundM);
    await page.run(1);
    expect(guide.share.get() - share).toBeGreaterThan(0);
    expect(distanceM(page.traveller.eye, eye)).toBeLessThan(100);
  });

  it('rises over terrain that arrives meanwhile', async () => {
    guide.play(EASTWARD, true);
    await page.run(3);
    upliftM = 2000;
    page.handle({ type: 'catalogue', catalogue: {} });
    await page.run(0.2);
    const { eye } = page.traveller;
    expect(eye.eleM).toBeGreaterThan(groundM(eye) + 70);
  });

  it.each([
    ['the location button', () => goElsewhere('locating')],
    ['another place', () => goElsewhere('choice')],
    ['another height', () => host.viewer.setEyeHeight({ kind: 'ground' })],
    [
      'a turn to something',
      () => host.viewer.show(null, 'fly', { pitchDeg: 40 }),
    ],
  ])('is ended by %s', async (_, act) => {
    guide.play(EASTWARD, true);
    await page.run(5);
    act();
    expect(guide.ride.get()).toBeNull();
    expect(await page.run(2)).toBe(false);
    expectAppToKnowTheEye();
  });
});

it('an orbit keeps facing its target, outlasts the background, and ends at a touch', async () => {
  guide.orbit(SUMMIT, 1);
  await page.run(2);
  guide.setVisible(false);
  expect(await page.run(1)).toBe(false);
  guide.setVisible(true);
  await page.run(14);
  expect(Math.abs(wrap180(page.look.camera.headingDeg - 90))).toBeLessThan(5);
  expect(distanceM(host.viewpoint, SUMMIT)).toBeCloseTo(2224, -1);
  drag('start', 100);
  expect(guide.ride.get()).toBeNull();
  expect(await page.run(0.5)).toBe(false);
  expectAppToKnowTheEye();
});

it('comes to rest where the app believes, after any series of actions', () => {
  const actions = {
    play: () => guide.play(EASTWARD, true),
    orbit: () => guide.orbit(SUMMIT, 1),
    pause: () => guide.setPlaying(false),
    resume: () => guide.setPlaying(true),
    seek: () => guide.seek(0.7),
    close: () => guide.stop(),
    leave: () => goElsewhere('choice'),
    frame: () => page.run(0.05),
    wait: () => page.run(1.5),
  };
  const series = fc.array(fc.constantFrom(...Object.keys(actions)), {
    maxLength: 8,
  });
  return fc.assert(
    fc.asyncProperty(series, async names => {
      await open();
      for (const name of names) {
        await actions[name]();
      }
      guide.stop();
      expect(await page.run(1.5)).toBe(false);
      expectAppToKnowTheEye();
    }),
    { numRuns: 60 },
  );
});
