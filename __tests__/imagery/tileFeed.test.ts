import { PageLink } from '../../src/host/pageLink';
import { Progress } from '../../src/host/progress';
import { TileFeed } from '../../src/host/tileFeed';
import { areaCentre } from '../../src/lib/downloads/areas';
import { tilesInView } from '../../src/lib/imagery/tilePlan';
import { chunkKey, parseChunkKey } from '../../src/lib/pack/chunkKey';
import { until } from '../offline/standIns/device';
import { WEST } from '../offline/standIns/packServer';
import { imageryBench } from './imageryBench';
import { MISBEHAVIOURS, tileFile } from './tileServer';

const EYE = areaCentre(WEST);
const FAR_AWAY = { lat: -43.6, lon: 170.1 };

const bench = imageryBench();
const { areas } = bench;
let close;
afterEach(() => close());

/** A page that asks for the tiles round its eye as the real one does. */
function openPage({ decodes = true } = {}) {
  const link = new PageLink();
  const feed = new TileFeed(
    link,
    new Progress(link),
    bench.imagery,
    areas.app.connection,
  );
  const { connection } = link.state.get();
  const say = message =>
    setImmediate(() => connection.receive(JSON.stringify(message)));
  const page = {
    feed,
    eye: EYE,
    sourceId: null,
    tiles: new Map<string, string | null>(),
    complaints: [] as string[],
    awaited: () =>
      tilesInView(page.eye).filter(
        tile => !page.tiles.has(chunkKey('imagery', tile)),
      ),
    pictures: () => [...page.tiles].filter(([, base64]) => base64),
    ask: () =>
      say({
        type: 'needTiles',
        sourceId: page.sourceId,
        tiles: page.awaited(),
      }),
    complete: () => until(() => page.sourceId && page.awaited().length === 0),
    reload() {
      page.sourceId = null;
      say({ type: 'ready' });
    },
  };
  connection.attach(messages => {
    for (const message of messages) {
      const { type, sourceId, tile, base64 } = message;
      if (type === 'ping') {
        say({ type: 'pong' });
      } else if (type === 'imagery') {
        page.tiles = new Map(sourceId === page.sourceId ? page.pictures() : []);
        page.sourceId = sourceId;
        page.ask();
      } else if (type === 'tile') {
        page.tiles.set(chunkKey('imagery', tile), decodes ? base64 : null);
        if (base64) {
          say({ type: 'tileDecoded', sourceId, tile, isPicture: decodes });
        }
      }
    }
  });
  feed.events.on('failing', ({ miss }) => page.complaints.push(miss));
  const stop = feed.open();
  close = () => {
    stop();
    link.setForeground(false);
  };
  page.reload();
  return page;
}

test('the page gets its tiles two at a time, and a new page costs the server nothing', async () => {
  await bench.select();
  const page = openPage();
  expect(page.feed.draped.get()).toBeNull();
  await page.complete();
  page.reload();
  await page.complete();
  expect(page.pictures()).toHaveLength(128);
  for (const [key, base64] of page.tiles) {
    expect(base64).toBe(tileFile(parseChunkKey(key).tile).toString('base64'));
  }
  expect(bench.tiles.log).toHaveLength(128);
  expect(bench.tiles.mostAtOnce).toBeLessThanOrEqual(2);
  expect(page.feed.draped.get()?.id).toBe(bench.sourceId);

  await bench.select(null);
  expect(page.sourceId).toBeNull();
  expect(page.feed.draped.get()).toBeNull();
});

test.each(MISBEHAVIOURS)(
  'a source that %s leaves the terrain plain, with one complaint',
  async (_, misbehave, miss) => {
    await areas.restart({ answerMs: 400 });
    bench.tiles.answer = misbehave;
    await bench.select();
    const page = openPage();
    await page.complete();
    expect(page.pictures()).toEqual([]);
    expect(page.complaints).toEqual([miss]);
    expect(page.feed.draped.get()).toBeNull();
    expect(bench.tiles.log.length).toBeLessThan(15);
  },
);

test('files that only begin like pictures are a failure too, and are not kept', async () => {
  await bench.select();
  const page = openPage({ decodes: false });
  await page.complete();
  expect(page.complaints).toEqual(['notAPicture']);
  const asked = bench.tiles.log.length;
  expect(asked).toBeLessThan(15);
  await bench.imagery.fetch(
    bench.imagery.sources.selected!,
    bench.tiles.log[0].tile,
    new AbortController().signal,
  );
  expect(bench.tiles.log).toHaveLength(asked + 1);
});

test('a failing source is tried again elsewhere, without a second complaint', async () => {
  bench.tiles.answer = r =>
    r.tile.y > 2 ** r.tile.z / 2 ? r.send() : r.send(404, '');
  await bench.select();
  const page = openPage();
  for (const eye of [EYE, { lat: 60, lon: 8 }, FAR_AWAY]) {
    await until(() => page.sourceId);
    page.eye = eye;
    page.ask();
    await page.complete();
  }
  expect(page.pictures()).toHaveLength(128);
  expect(page.complaints).toEqual(['absent']);
});

test('offline, stored tiles serve without complaint, and the rest follow with the signal', async () => {
  await bench.select();
  await areas.app.download(WEST);
  await areas.restart();
  areas.device.online.set(false);
  const downloaded = bench.tiles.log.length;
  const page = openPage();
  await page.complete();
  const stored = page.pictures().length;
  expect(
    new Set(page.pictures().map(([key]) => parseChunkKey(key).tile.z)),
  ).toEqual(new Set([7, 8, 9, 10, 11, 12]));
  const beforeStep = page.tiles;
  page.ask();
  await until(() => page.tiles !== beforeStep);
  await page.complete();
  expect(page.complaints).toEqual([]);

  areas.device.online.set(true);
  await until(() => page.pictures().length === 128);
  expect(bench.tiles.log).toHaveLength(downloaded + 128 - stored);
});

test('a source that ends at a coarse zoom has not failed, also after a lost signal', async () => {
  bench.tiles.answer = r => (r.tile.z <= 10 ? r.send() : r.send(404, ''));
  await bench.select();
  const page = openPage();
  await page.complete();
  areas.device.online.set(false);
  areas.device.online.set(true);
  await page.complete();
  expect(page.pictures()).toHaveLength(64);
  expect(bench.tiles.log).toHaveLength(128 + 64);
  expect(page.complaints).toEqual([]);
});

test('offline with nothing stored, the user is told', async () => {
  areas.device.online.set(false);
  await bench.select();
  const page = openPage();
  await page.complete();
  expect(page.complaints).toEqual(['unreachable']);
});
