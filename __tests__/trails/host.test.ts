import { DrapedLines } from '../../src/host/drapedLines';
import { PageLink } from '../../src/host/pageLink';
import { Routing } from '../../src/host/routing';
import type { FromPage, ToPage } from '../../src/panorama/messages';
import { offset } from '../packs/madeUpSources';

const TARGET = { lat: 42.59, lon: 1.44 };
const VIEWPOINT = offset(TARGET, 2000);
const LINE = { segments: [[TARGET, VIEWPOINT]], colour: '#FF0000' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openPage(link: PageLink) {
  const state = link.state.get();
  if (state.kind !== 'mounted') throw new Error('No page is mounted');
  const { attach, receive, killed } = state.connection;
  const heard: ToPage[] = [];
  const say = (message: FromPage) => receive(JSON.stringify(message));
  attach(messages => heard.push(...messages));
  say({ type: 'ready' });
  return { heard, say, killed };
}

function connected() {
  const link = new PageLink();
  const [lines, routing] = [new DrapedLines(link), new Routing(link)] as const;
  lines.connect();
  routing.connect();
  return { link, lines, routing, page: openPage(link) };
}

test.each([
  ['user', offset(TARGET, 29_000)],
  ['viewpoint', offset(TARGET, 31_000)],
  ['viewpoint', null],
])('starts from the %s when the user is at %o', (start, user) => {
  const { routing, page } = connected();
  routing.find(TARGET, user, VIEWPOINT);
  expect(routing.query.get()!.start).toBe(start);
  expect(page.heard.at(-1)).toMatchObject({
    from: start === 'user' ? user : VIEWPOINT,
    to: TARGET,
  });
});

test('a new page gets the lines, the switch and the unanswered search', () => {
  const { link, lines, routing, page } = connected();
  lines.set('kept', LINE);
  lines.set('dropped', LINE);
  lines.set('dropped', null);
  lines.showTrails(false);
  routing.find(TARGET, null, VIEWPOINT);
  page.killed();
  const next = openPage(link);
  expect(next.heard).toEqual([
    { type: 'trailsOn', on: false },
    { type: 'drapedLine', id: 'kept', line: LINE },
    { type: 'findRoute', request: 2, from: VIEWPOINT, to: TARGET },
  ]);

  next.say({
    type: 'routeFound',
    request: 2,
    outcome: { cause: 'notConnected' },
  });
  next.killed();
  expect(openPage(link).heard).toHaveLength(2);
  expect(routing.query.get()!.outcome).toEqual({ cause: 'notConnected' });
});

test('an answer to an earlier or a closed search is dropped', () => {
  const { routing, page } = connected();
  routing.find(VIEWPOINT, null, TARGET);
  routing.find(TARGET, null, VIEWPOINT);
  page.say({ type: 'routeFound', request: 1, outcome: { cause: 'tooFar' } });
  expect(routing.query.get()!.outcome).toBeNull();
  routing.clear();
  page.say({ type: 'routeFound', request: 2, outcome: { cause: 'tooFar' } });
  expect(routing.query.get()).toBeNull();
});
