import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RendererPage } from '../../src/components/panorama/RendererPage';
import type { ChunkSource } from '../../src/context/areasApi';
import {
  IDLE_WINDOW_CHARS,
  READS_AT_ONCE,
  SLICE_CHARS,
} from '../../src/host/chunkFeed';
import { PanoramaHost } from '../../src/host/panoramaHost';
import type { Input } from '../../src/lib/camera/input';
import type { Display, ToPage } from '../../src/panorama/messages';
import {
  GORNERGRAT,
  MATTERHORN,
  NIESEN,
  standpointReport,
  viewReport,
  WESTWARD,
} from './fixtures';
import { page, webViews } from './standInWebView';

jest.mock('react-native-webview', () => require('./standInWebView'));

const DISPLAY: Display = {
  units: 'metric',
  language: 'en',
  fontScale: 1,
  reducedMotion: false,
  compassPoints: [],
  userCaption: '"); throw 1; // </script>\u2028',
  keepClear: [],
};

const BIG = Buffer.from(
  Uint8Array.from({ length: 1_500_001 }, (_, index) => index % 251),
);
const FILES: Record<string, string> = {
  big: BIG.toString('base64'),
  small: 'AAEC',
};

let host: PanoramaHost;
let source: jest.Mocked<ChunkSource>;

const readsDone = () => jest.advanceTimersByTimeAsync(0);
const wait = (seconds: number) =>
  act(() => jest.advanceTimersByTime(seconds * 1000));
const typesOf = (messages: ToPage[]) => messages.map(message => message.type);
const kill = () =>
  act(() =>
    Platform.OS === 'ios'
      ? page().props.onContentProcessDidTerminate!({} as never)
      : page().props.onRenderProcessGone!({} as never),
  );
const drag = (phase: 'start' | 'move' | 'end', x: number): Input => ({
  type: 'drag',
  phase,
  at: { x, y: 0 },
  speed: { x: 0, y: 0 },
});

function startPage() {
  page().start();
  return page().take();
}

beforeEach(() => {
  jest.useFakeTimers();
  webViews.length = 0;
  host = new PanoramaHost();
  source = {
    catalogue: jest.fn(() => ({ big: 'a', small: 'b' })),
    onChange: jest.fn(_ => () => {}),
    read: jest.fn(
      async key => FILES[key] ?? Promise.reject(new Error('No such file')),
    ),
    reportDamaged: jest.fn(),
  };
  host.chunks.connect(source);
  render(<RendererPage link={host.link} />);
});

describe('the WebView', () => {
  it('loads its own page and refuses every other address', () => {
    const allows = (url: string) =>
      page().props.onShouldStartLoadWithRequest!({ url } as never);
    expect(allows('https://localhost/')).toBe(true);
    expect(allows('https://localhost/other')).toBe(false);
    expect(allows('https://example.org/')).toBe(false);
  });
});

describe('chunks', () => {
  beforeEach(startPage);

  it('arrive whole, in slices that each decode, or are reported unreadable', async () => {
    page().say({ type: 'needChunks', keys: ['big', 'gone', 'small'] });
    await readsDone();
    const sent: ToPage[] = [];
    for (let batch = page().take(); batch.length > 0; batch = page().take()) {
      sent.push(...batch);
      page().catchUp();
    }
    const slices = sent
      .filter(message => message.type === 'chunk')
      .filter(({ key }) => key === 'big');
    expect(
      Buffer.concat(
        slices.map(({ base64 }) => Buffer.from(base64, 'base64')),
      ).equals(BIG),
    ).toBe(true);
    expect(slices.map(({ last }) => last).indexOf(true)).toBe(
      slices.length - 1,
    );
    expect(Math.max(...slices.map(({ base64 }) => base64.length))).toBe(
      SLICE_CHARS,
    );
    expect(sent).toContainEqual({ type: 'chunkUnreadable', key: 'gone' });
    expect(sent).toContainEqual({
      type: 'chunk',
      key: 'small',
      base64: 'AAEC',
      last: true,
    });
  });

  it('are read several at a time, most urgent first', () => {
    const keys = Array.from({ length: 20 }, (_, index) => `key${index}`);
    page().say({ type: 'needChunks', keys });
    expect(source.read.mock.calls.flat()).toEqual(keys.slice(0, READS_AT_ONCE));
  });

  it('give way to input', async () => {
    page().say({ type: 'needChunks', keys: ['big'] });
    await readsDone();
    expect(page().take()).toHaveLength(IDLE_WINDOW_CHARS / SLICE_CHARS);
    host.input.push(drag('start', 1));
    page().catchUp();
    expect(typesOf(page().take())).toEqual(['drag', 'chunk', 'chunk']);
  });

  it('that a dead page asked for do not reach the next', async () => {
    page().say({ type: 'needChunks', keys: ['small'] });
    kill();
    startPage();
    await readsDone();
    expect(page().take()).toEqual([]);
  });

  it('are announced as they arrive, and reported when damaged', () => {
    source.catalogue.mockReturnValue({ fresh: 'c' });
    source.onChange.mock.calls[0][0]();
    expect(page().take()).toEqual([
      { type: 'catalogue', catalogue: { fresh: 'c' } },
    ]);
    page().say({ type: 'chunkDamaged', key: 'big' });
    expect(source.reportDamaged).toHaveBeenCalledWith('big');
  });
});

describe('input', () => {
  beforeEach(startPage);

  it('skips to the latest step while the page is behind', () => {
    [1, 2, 3, 4, 5, 6].forEach(x => host.input.push(drag('move', x)));
    expect(page().take()).toEqual([1, 2, 3].map(x => drag('move', x)));
    page().catchUp();
    expect(page().take()).toEqual([drag('move', 6)]);
  });

  it('keeps each start and end, in order', () => {
    host.input.push(drag('start', 0));
    [1, 2, 3, 4].forEach(x => host.input.push(drag('move', x)));
    host.input.push(drag('end', 4));
    expect(page().take()).toEqual([
      drag('start', 0),
      ...[1, 2, 4].map(x => drag('move', x)),
      drag('end', 4),
    ]);
  });
});

describe('a lost page', () => {
  it.each([
    ['killed', kill],
    [
      'without its context',
      () =>
        act(() =>
          page().say({ type: 'failed', failure: 'contextLost', detail: '' }),
        ),
    ],
    [
      'silent on return to the app',
      () => {
        host.link.setForeground(false);
        wait(3600);
        host.link.setForeground(true);
        wait(8);
      },
    ],
  ])('%s is replaced, and the new one is told everything', (_, lose) => {
    startPage();
    host.display.set(DISPLAY);
    host.time.set(1234);
    host.markUser({ lat: 46, lon: 7 });
    host.move({ viewpoint: GORNERGRAT, travel: 'fly', cause: 'choice' });
    page().catchUp();
    page().say(viewReport(WESTWARD, -7));
    page().say({ type: 'busy', busy: false });

    lose();

    expect(webViews.map(({ mounted }) => mounted)).toEqual([false, true]);
    expect(host.progress.busy.get()).toBe(true);
    expect(host.viewer.labels.get()).toEqual([]);
    expect(startPage()).toEqual([
      { type: 'display', display: DISPLAY },
      { type: 'time', epochMs: 1234 },
      { type: 'catalogue', catalogue: { big: 'a', small: 'b' } },
      { type: 'look', look: WESTWARD, animate: false },
      { type: 'viewpoint', viewpoint: GORNERGRAT, travel: 'jump' },
      { type: 'user', position: { lat: 46, lon: 7 } },
      { type: 'compassOffset', offsetDeg: -7 },
    ]);
  });

  it('is not suspected while it owes no answer', () => {
    startPage();
    wait(3600);
    expect(webViews).toHaveLength(1);
  });

  it('that never loads is replaced', () => {
    wait(20);
    expect(webViews).toHaveLength(2);
  });

  it('is not replaced until the app is in front again', () => {
    host.link.setForeground(false);
    kill();
    wait(3600);
    expect(page().mounted).toBe(false);
    act(() => host.link.setForeground(true));
    expect(page().mounted).toBe(true);
  });

  it('is given up after three new tries, until the user asks', () => {
    [1, 2, 3, 4].forEach(kill);
    expect(host.link.state.get()).toEqual({
      kind: 'stopped',
      reason: 'keepsFailing',
    });
    expect(webViews.filter(({ mounted }) => mounted)).toEqual([]);
    act(() => host.link.retry());
    kill();
    expect(page().mounted).toBe(true);
  });

  it('is replaced every time if that is rare', () => {
    for (let hour = 0; hour < 6; hour++) {
      startPage();
      wait(3600);
      kill();
    }
    expect(page().mounted).toBe(true);
  });

  it('has no say after its end', () => {
    kill();
    webViews[0].say({ type: 'failed', failure: 'noWebGl', detail: '' });
    expect(host.link.state.get().kind).toBe('mounted');
  });
});

describe('a move', () => {
  beforeEach(() => {
    host.move({ viewpoint: GORNERGRAT, travel: 'jump', cause: 'choice' });
    startPage();
    page().say(standpointReport(GORNERGRAT, 3103));
    page().say({ type: 'busy', busy: false });
  });

  it('is not undone by reports that crossed it', () => {
    host.move({
      viewpoint: NIESEN,
      travel: 'fly',
      cause: 'choice',
      look: { headingDeg: 90 },
    });
    page().say(standpointReport(GORNERGRAT, 3103));
    page().say(viewReport());
    page().say({ type: 'busy', busy: false });
    expect(host.progress.busy.get()).toBe(true);
    expect(host.viewer.standpoint.get()).toBeNull();
    expect(host.look.headingDeg).toBe(90);

    page().catchUp();
    page().say(standpointReport(NIESEN, 2362));
    page().say({ type: 'busy', busy: false });
    expect(host.progress.busy.get()).toBe(false);
    expect(host.viewer.standpoint.get()?.shownEleM).toBe(2362);
  });

  it('keeps the chosen eye height while following, until ground or another place is chosen', () => {
    const lifted = { kind: 'aboveGround', heightM: 1000 } as const;
    const heightAfter = (cause: 'locating' | 'choice') => {
      host.move({ viewpoint: NIESEN, travel: 'glide', cause });
      return host.viewpoint?.height;
    };
    const moved = jest.fn();
    host.on('moved', moved);

    host.viewer.setEyeHeight(lifted);
    expect(moved).not.toHaveBeenCalled();
    expect(heightAfter('locating')).toEqual(lifted);
    host.viewer.setEyeHeight({ kind: 'ground' });
    expect(heightAfter('locating')).toEqual({ kind: 'ground' });

    host.viewer.setEyeHeight(lifted);
    expect(heightAfter('choice')).toEqual({ kind: 'ground' });
    expect(heightAfter('locating')).toEqual({ kind: 'ground' });
  });
});

it('passes on what was tapped and pressed', () => {
  const heard = jest.fn();
  const point = { lat: 46, lon: 7, eleM: 2000 };
  host.on('placeTapped', heard);
  host.on('groundPressed', heard);
  startPage();
  page().say({ type: 'placeTapped', place: MATTERHORN.place });
  page().say({ type: 'groundPressed', point });
  expect(heard.mock.calls).toEqual([[MATTERHORN.place], [point]]);
});
