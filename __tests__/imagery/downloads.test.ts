import { parseChunkKey } from '../../src/lib/pack/chunkKey';
import { until } from '../offline/standIns/device';
import { EAST, WEST } from '../offline/standIns/packServer';
import { imageryBench } from './imageryBench';
import { MISBEHAVIOURS, tileFile } from './tileServer';

const AREA_TILES = 406;

const bench = imageryBench();
const { areas } = bench;

function shortfalls() {
  const causes: string[] = [];
  bench.imagery.downloads.events.on('shortfall', ({ cause }) =>
    causes.push(cause),
  );
  return causes;
}
const lacking = () =>
  bench.imagery.downloads.areasLacking(bench.imagery.sources.selected!);
const addToAreas = async () =>
  bench.imagery.downloads.addTo(
    bench.imagery.sources.selected!,
    await lacking(),
  );
/** A source with few tiles keeps a test quick. */
const serveToZoom = finest => {
  bench.tiles.answer = r => (r.tile.z <= finest ? r.send() : r.send(404, ''));
};

test('tiles come with an area, two at a time, count in its size and outlive a restart', async () => {
  await bench.select();
  const area = await areas.app.download(WEST);
  expect(bench.tiles.log).toHaveLength(AREA_TILES);
  expect(bench.tiles.mostAtOnce).toBeLessThanOrEqual(2);
  expect(bench.tiles.log[0].userAgent).toBe('MountainMap/test');
  const tileBytes = Buffer.concat(
    bench.tiles.log.map(r => tileFile(r.tile)),
  ).length;
  const bytes = areas.bytesOf(WEST) + tileBytes;
  expect(area).toMatchObject({ status: 'ready', bytesDone: bytes });
  expect(await areas.app.store.storageUse()).toEqual({
    totalBytes: bytes,
    freeableBytes: { [WEST]: bytes },
  });
  expect(
    Object.keys(areas.app.chunkSource.catalogue()).filter(key =>
      key.startsWith('imagery'),
    ),
  ).toEqual([]);

  await areas.restart();
  await until(() => bench.imagery.cached.get());
  const { catalogue, read } = bench.imagery.cached.get()!;
  expect(Object.keys(catalogue)).toHaveLength(AREA_TILES);
  for (const key of Object.keys(catalogue)) {
    expect(await read(key)).toBe(
      tileFile(parseChunkKey(key).tile).toString('base64'),
    );
  }
  expect(await lacking()).toEqual([]);
});

test('the view and the downloads share the two requests at a time', async () => {
  await bench.select();
  const { signal } = new AbortController();
  await Promise.all(
    [0, 1, 2, 3, 4].map(x =>
      bench.imagery.fetch(
        bench.imagery.sources.selected!,
        { z: 7, x, y: 0 },
        signal,
      ),
    ),
  );
  expect(bench.tiles.log).toHaveLength(5);
  expect(bench.tiles.mostAtOnce).toBeLessThanOrEqual(2);
});

test('neighbours fetch shared tiles once, and each keeps them when the other goes', async () => {
  await bench.select();
  await areas.app.download(WEST);
  await areas.restart();
  await areas.app.download(EAST);
  expect(bench.tiles.log).toHaveLength((await bench.storedKeys()).length);
  expect(bench.tiles.log.length).toBeLessThan(2 * AREA_TILES);

  await areas.app.downloads.remove(WEST);
  expect(await bench.storedKeys()).toHaveLength(AREA_TILES);
  expect(areas.device.bytesOnDisk()).toBe(areas.app.area(EAST).bytesDone);
  await areas.app.downloads.remove(EAST);
  expect(areas.device.files.size).toBe(0);
});

test.each(MISBEHAVIOURS)(
  'a source that %s is soon left alone, stores nothing and fails no area',
  async (_, misbehave) => {
    await areas.app.download(WEST);
    await areas.app.store.update(WEST, { status: 'paused' });
    await areas.restart({ answerMs: 400 });
    const causes = shortfalls();
    bench.tiles.answer = misbehave;
    await bench.select();
    await areas.app.download(WEST);
    await areas.expectOnly(WEST);
    expect(bench.tiles.log.length).toBeLessThan(15);
    expect(causes).toEqual(['source']);
    expect(await lacking()).toEqual([WEST]);
  },
);

test('a later choice is added to finished areas, and a second try fetches only the gaps', async () => {
  await areas.app.download(WEST);
  expect(bench.tiles.log).toEqual([]);
  await bench.select();
  const causes = shortfalls();
  bench.tiles.answer = r => (r.number % 100 === 0 ? r.send(500, '') : r.send());
  expect(await addToAreas()).toBe(false);
  expect(causes).toEqual(['source']);
  expect(await bench.storedKeys()).toHaveLength(AREA_TILES - 4);

  bench.tiles.behave();
  expect(await addToAreas()).toBe(true);
  expect(bench.tiles.log).toHaveLength(AREA_TILES + 4);
  expect(await lacking()).toEqual([]);
  expect(areas.app.area(WEST).status).toBe('ready');
});

test('a source that ends at a coarse zoom has not failed', async () => {
  const causes = shortfalls();
  serveToZoom(8);
  await bench.select();
  await areas.app.download(WEST);
  expect(await bench.storedKeys()).toHaveLength(25 + 9);
  expect(causes).toEqual([]);
  expect(await lacking()).toEqual([]);
});

test('Stop pauses an area amid its tiles, and Resume asks for none twice', async () => {
  await bench.select();
  bench.tiles.answer = r => r.number <= 30 && r.send();
  areas.app.downloads.start(WEST);
  await until(() => bench.tiles.log.length === 32);
  areas.app.downloads.stop(WEST);
  await until(() => bench.imagery.downloads.progress.get() === null);
  expect(await bench.storedKeys()).toHaveLength(30);
  expect(areas.app.area(WEST).status).toBe('paused');

  await areas.restart();
  bench.tiles.behave();
  expect((await areas.app.download(WEST)).status).toBe('ready');
  expect(bench.tiles.log).toHaveLength(AREA_TILES + 2);
});

describe('while tiles are being added', () => {
  let adding;
  beforeEach(async () => {
    await areas.app.download(WEST);
    await bench.select();
    adding = addToAreas();
    await until(() => bench.tiles.log.length > 60);
  });

  test('removing the source frees them all', async () => {
    await bench.imagery.remove(bench.sourceId);
    expect(await adding).toBe(false);
    await areas.expectOnly(WEST);
    await areas.restart();
    expect(
      bench.imagery.sources.all.get().map(({ id, selected }) => [id, selected]),
    ).toEqual([
      ['satellite', false],
      ['topographic', false],
    ]);
  });

  test('removing the area leaves nothing behind', async () => {
    await areas.app.downloads.remove(WEST);
    await adding;
    await areas.expectOnly();
    expect(bench.tiles.log.length).toBeLessThan(AREA_TILES);
  });
});

test('a nearly full phone gets its terrain and no tiles', async () => {
  const causes = shortfalls();
  areas.device.freeBytes = 50e6;
  await bench.select();
  await areas.app.download(WEST);
  await areas.expectOnly(WEST);
  expect(causes).toEqual(['storage']);
});

test('lost and damaged tiles are forgotten, and the area stays ready', async () => {
  serveToZoom(7);
  await bench.select();
  await areas.app.download(WEST);
  const [[, lost], [damagedKey, damaged]] = Object.entries(
    await areas.app.store.tiles(bench.sourceId),
  );
  areas.device.files.delete(lost);
  areas.device.files.set(damaged, Buffer.from('damaged'));
  await areas.restart();
  await until(() => bench.imagery.cached.get());
  await expect(bench.imagery.cached.get()!.read(damagedKey)).rejects.toThrow(
    'damaged',
  );
  expect(await bench.storedKeys()).toHaveLength(25 - 2);
  expect(areas.app.area(WEST)).toMatchObject({
    status: 'ready',
    bytesTotal: areas.device.bytesOnDisk(),
  });
  expect(await lacking()).toEqual([WEST]);
});
