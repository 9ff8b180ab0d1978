import { SLICE_CHARS } from '../../src/host/chunkFeed';
import { PanoramaHost } from '../../src/host/panoramaHost';
import { PhotoOpener } from '../../src/host/photoOpener';
import { PhotoPlacer } from '../../src/host/photoPlacer';
import { takeSnapshot } from '../../src/host/snapshot';
import { FileTooLarge } from '../../src/lib/userFile';
import { GORNERGRAT, NIESEN, viewReport, WESTWARD } from '../host/fixtures';
import { fileOf, jpegOf } from './madeUpPhotos';

const PIXELS = 'abcd'.repeat(SLICE_CHARS / 2 + 1);
const TAKEN = { DateTimeOriginal: '2024:07:01 12:00:00' };
const TAKEN_MS = Date.UTC(2024, 6, 1, 10);
const LOCATED = { ...TAKEN, latitude: 46.4, longitude: 8.1 };
const AIMED = {
  ...LOCATED,
  GPSImgDirection: 296.6,
  FocalLengthIn35mmFormat: 50,
};

let host: PanoramaHost;
let placer: PhotoPlacer;
let ports;
let told;

const connection = () => (host.link.state.get() as { connection }).connection;
const say = message => connection().receive(JSON.stringify(message));
const toldOf = type => told.filter(message => message.type === type);
const open = tags => placer.open({ tags, base64: PIXELS, aspect: 3 / 2 });
const go = (viewpoint, cause) => host.move({ viewpoint, cause, travel: 'fly' });

function startPage() {
  told = [];
  connection().attach(messages => told.push(...messages));
  say({ type: 'ready' });
}

function turnView(look) {
  toldOf('ping').forEach(() => say({ type: 'pong' }));
  say(viewReport(look));
}

beforeEach(() => {
  jest.useFakeTimers();
  host = new PanoramaHost();
  ports = {
    screenAspect: () => 2,
    leaveSensorMode: jest.fn(),
    unreadable: jest.fn(),
  };
  placer = new PhotoPlacer(host, ports);
  placer.connect();
  startPage();
});

it('takes the view to the photo, away from the sensor and the receiver', () => {
  const moved = jest.fn();
  host.on('moved', moved);
  open(AIMED);
  expect(moved.mock.calls).toMatchObject([[{ cause: 'choice' }]]);
  expect(ports.leaveSensorMode).toHaveBeenCalled();
  expect(host.viewpoint).toMatchObject({ lat: 46.4, lon: 8.1, snapM: 0 });
  expect(host.look).toMatchObject({
    headingDeg: expect.closeTo(296.6),
    fovDeg: expect.closeTo(27, 1),
  });
  expect(host.time.value.get()).toBe(TAKEN_MS);
});

it('gives a new page the photo again, in slices and as it was nudged', () => {
  open(AIMED);
  placer.nudge('pitch', 1);
  connection().killed();
  startPage();
  const slices = toldOf('photoSlice');
  expect(slices.map(({ last }) => last)).toEqual([false, false, true]);
  expect(slices.map(({ base64 }) => base64).join('')).toBe(PIXELS);
  expect(toldOf('photoPose')).toMatchObject([{ pose: { pitchDeg: 0.5 } }]);
});

it('restores the time on closing, also after several photos', () => {
  host.time.set(5);
  open(AIMED);
  open({ ...AIMED, DateTimeOriginal: '2020:01:01 12:00:00' });
  placer.close();
  expect(host.time.value.get()).toBe(5);
  expect(toldOf('photoPose').pop().pose).toBeNull();
});

it('keeps a time that the user set while the photo was open', () => {
  open(AIMED);
  host.time.set(7);
  placer.close();
  expect(host.time.value.get()).toBe(7);
});

it('lets the terrain turn behind a photo with no direction, until it is pinned', () => {
  open(LOCATED);
  expect(placer.placement.get()).toMatchObject({
    unknown: 'direction',
    pose: { pinned: false },
  });
  turnView(WESTWARD);
  placer.togglePin();
  turnView({ ...WESTWARD, headingDeg: 10 });
  expect(placer.placement.get()).toMatchObject({
    unknown: null,
    pose: { pinned: true, headingDeg: 268, pitchDeg: 2 },
  });
  placer.togglePin();
  expect(host.look.headingDeg).toBe(268);
});

it('places a photo with no position at each spot that is chosen, and nowhere else', () => {
  open(TAKEN);
  go(NIESEN, 'locating');
  host.viewer.handOver(NIESEN);
  expect(placer.placement.get()).toEqual({ kind: 'unlocated' });
  expect(toldOf('photoSlice')).toEqual([]);
  for (const spot of [NIESEN, GORNERGRAT]) {
    go(spot, 'choice');
    expect(host.viewpoint).toMatchObject({
      lat: spot.lat,
      snapM: 0,
      height: { kind: 'camera' },
    });
  }
  expect(toldOf('photoSlice')).toHaveLength(3);
  expect(host.time.value.get()).toBe(TAKEN_MS);
});

it.each([
  ['the location button', () => go(NIESEN, 'locating')],
  ['a search', () => go(NIESEN, 'choice')],
  ['a tour', () => host.viewer.handOver(NIESEN)],
])('closes when %s takes the view away', (_cause, leave) => {
  open(AIMED);
  leave();
  expect(placer.placement.get()).toBeNull();
  expect(host.viewpoint).toEqual(NIESEN);
  expect(host.time.value.get()).toBeNull();
});

it('closes, and says so, if the page cannot decode the photo', () => {
  open(AIMED);
  say({ type: 'photoUnreadable' });
  expect(placer.placement.get()).toBeNull();
  expect(ports.unreadable).toHaveBeenCalled();
});

it.each([
  ['dies', () => connection().killed()],
  ['stays silent', () => jest.advanceTimersByTime(10_000)],
  ['cannot encode', () => say({ type: 'snapshot', base64: null })],
])('fails a snapshot if the page %s', async (_fault, strike) => {
  const taking = takeSnapshot(host.link, '');
  strike();
  await expect(taking).rejects.toThrow('no snapshot');
});

describe('opening files', () => {
  const COPY = { base64: 'abcd', aspect: 1 };
  const openerWith = copy => {
    const heard = { opened: jest.fn(), failed: jest.fn() };
    return {
      ...heard,
      opener: new PhotoOpener({ ...heard, copy, started: () => () => {} }),
    };
  };

  it('opens the later of two photos, whichever is read first', async () => {
    const finishers = [];
    const { opener, opened } = openerWith(
      () => new Promise(resolve => finishers.unshift(() => resolve(COPY))),
    );
    const files = [1, 2].map(lat => fileOf(jpegOf({ lat, lon: 8 })));
    const openings = files.map(file => opener.open(file));
    await jest.advanceTimersByTimeAsync(0);
    finishers.forEach(finish => finish());
    await Promise.all(openings);
    expect(opened.mock.calls).toMatchObject([[{ tags: { latitude: 2 } }]]);
    expect(files.map(file => file.released)).toEqual([true, true]);
  });

  it.each([
    [[], async () => null],
    [['tooLarge'], () => Promise.reject(new FileTooLarge())],
    [['notPicked'], () => Promise.reject(new Error('offline'))],
    [['notAPhoto'], async () => fileOf(Buffer.from('<gpx/>'))],
    [['unreadable'], async () => fileOf(jpegOf({}))],
  ])('reports %j', async (troubles, pick) => {
    const { opener, opened, failed } = openerWith(() =>
      Promise.reject(new Error('undecodable')),
    );
    await opener.choose(pick);
    expect(failed.mock.calls.flat()).toEqual(troubles);
    expect(opened).not.toHaveBeenCalled();
  });
});
