import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { overSqlJs } from '../../src/device/sqlJs';
import { nameRowsFromPage } from '../../src/host/nameRows';
import { PageLink } from '../../src/host/pageLink';
import { searchNames } from '../../src/lib/names/searchNames';
import { encodePlaces } from '../../src/lib/pack/placesCodec';
import { Watched } from '../../src/lib/signals';
import { AreaNames } from '../../src/offline/areaNames';
import { NameIndexer } from '../../src/panorama/names/nameIndexer';
import { placeNamed } from '../names/placeNamed';
import { indexOf } from '../names/tinyIndex';
import { until } from '../offline/standIns/device';

const VALAIS = 'names/8/133/91';
const BERN = 'names/8/133/90';

const links: PageLink[] = [];
afterEach(() => links.splice(0).forEach(link => link.setForeground(false)));

/** Puts the page's real indexer behind the link. A deaf page answers nothing. */
function startPage(link: PageLink, { isDeaf = false } = {}) {
  const { connection } = link.state.get();
  const toApp = message => connection.receive(JSON.stringify(message));
  const indexer = new NameIndexer({ toApp });
  connection.attach(messages =>
    setTimeout(() => isDeaf || messages.forEach(m => indexer.hear(m))),
  );
  toApp({ type: 'ready' });
  return connection;
}

async function makePhone() {
  const database = overSqlJs(new (await initSqlJs()).Database());
  const catalogue = new Watched({});
  const link = new PageLink();
  links.push(link);
  startPage(link);
  const read = jest.fn(async key => catalogue.get()[key]);
  const launch = () =>
    new AreaNames({
      openDatabase: async () => database,
      chunks: { catalogue: catalogue.get, onChange: catalogue.watch, read },
      toRows: (key, base64) => nameRowsFromPage(link, key, base64),
    });
  /** A chunk's bytes also serve as the name of its content. */
  const hold = chunks =>
    catalogue.set(
      Object.fromEntries(
        Object.entries(chunks).map(([key, places]) => [
          key,
          Buffer.from(
            Array.isArray(places) ? encodePlaces(places) : places,
          ).toString('base64'),
        ]),
      ),
    );
  return { database, read, launch, hold, names: launch() };
}

async function caughtUp(names: AreaNames) {
  names.status.set('adding');
  const stop = names.follow();
  await until(() => names.status.get() !== 'adding');
  stop();
}

const found = async (sources, query) =>
  (await searchNames(sources, query, null)).map(({ id }) => id);

test('downloaded names are found as the bundled index would find them', async () => {
  const name = fc.string({
    unit: fc.constantFrom(...'abß Ö"%\'1マ\\'),
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(name, { maxLength: 70 }),
      name,
      async (all, q) => {
        const places = all.map((text, i) =>
          placeNamed(text, { id: `node/${i}`, importance: i / 10 }),
        );
        const { names, hold } = await makePhone();
        hold({ [VALAIS]: places.slice(0, 5), [BERN]: places.slice(5) });
        await caughtUp(names);
        for (const query of [q, q[0], ...all.slice(0, 3)]) {
          expect(await searchNames([names], query, null)).toEqual(
            await searchNames([await indexOf(places)], query, null),
          );
        }
      },
    ),
    { numRuns: 15 },
  );
});

test('names are added once, and go with their chunk, freeing its room', async () => {
  const { names, hold, launch, read } = await makePhone();
  const many = Array.from({ length: 1200 }, (_, i) => placeNamed(`Horn ${i}`));
  hold({ [VALAIS]: many, [BERN]: [placeNamed('Niesen')] });
  await caughtUp(names);
  const fullBytes = await names.bytes();

  const restarted = launch();
  await caughtUp(restarted);
  expect(read).toHaveBeenCalledTimes(2);
  expect(await found([restarted], 'horn 1199')).toEqual(['peak/Horn 1199']);

  hold({ [BERN]: [placeNamed('Niesen')] });
  expect(await found([restarted], 'horn')).toEqual([]);
  expect(await found([restarted], 'nie')).toEqual(['peak/Niesen']);
  expect(await restarted.bytes()).toBeLessThan(fullBytes / 4);

  hold({ [BERN]: [placeNamed('Niederhorn')] });
  await caughtUp(restarted);
  expect(await found([restarted], 'nie')).toEqual(['peak/Niederhorn']);
  hold({});
  expect(await restarted.bytes()).toBe(0);
});

test('a damaged chunk or a full disk is reported, and costs only those names', async () => {
  const { names, hold, database } = await makePhone();
  hold({ [VALAIS]: new Uint8Array(40), [BERN]: [placeNamed('Niesen')] });
  await caughtUp(names);
  expect(names.status.get()).toBe('failed');
  expect(await found([names], 'niesen')).toHaveLength(1);

  hold({ [VALAIS]: [placeNamed('Dom')], [BERN]: [placeNamed('Niesen')] });
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk full'));
  await caughtUp(names);
  expect(names.status.get()).toBe('failed');
  await caughtUp(names);
  expect(names.status.get()).toBe('complete');
  expect(await found([names], 'dom')).toHaveLength(1);
});

test('tables of another format are made again', async () => {
  const { names, hold, launch, database } = await makePhone();
  hold({ [BERN]: [placeNamed('Niesen')] });
  await caughtUp(names);
  await database.write([['DELETE FROM keys'], ['PRAGMA user_version = 99']]);
  const updated = launch();
  await caughtUp(updated);
  expect(await found([updated], 'niesen')).toHaveLength(1);
});

test('a new page is asked again, and a stopped one is not waited for', async () => {
  const link = new PageLink();
  links.push(link);
  const chunk = Buffer.from(encodePlaces([placeNamed('Dom')])).toString(
    'base64',
  );
  const first = startPage(link, { isDeaf: true });
  const rows = nameRowsFromPage(link, VALAIS, chunk);
  first.killed();
  const second = startPage(link);
  expect(await rows).toHaveLength(1);
  second.receive(JSON.stringify({ type: 'failed', failure: 'noWebGl' }));
  await expect(nameRowsFromPage(link, VALAIS, chunk)).rejects.toThrow(
    'stopped',
  );
});

test('a place that both the index and a download list is one row, the download’s', async () => {
  const from = (ref, name, details = {}) =>
    placeNamed(name, { id: ref, sourceRef: ref, ...details });
  const { names, hold } = await makePhone();
  hold({
    [VALAIS]: [
      from('node/1', 'Matterhorn', { altNames: ['Monte Cervino'] }),
      from('node/2', 'Mettelhorn'),
      from('node/3', 'Mittelhorn'),
    ],
  });
  await caughtUp(names);
  const bundled = await indexOf([
    from('geonames/1', 'Monte Cervino', { lat: 46.005 }),
    from('node/2', 'Mettelhorn'),
    from('geonames/3', 'Mittelhorn', { lat: 46.04 }),
    from('geonames/4', 'Matterhorn', { kind: 'village' }),
  ]);
  expect((await found([names, bundled], 'm')).sort()).toEqual([
    'geonames/3',
    'geonames/4',
    'node/1',
    'node/2',
    'node/3',
  ]);
});
