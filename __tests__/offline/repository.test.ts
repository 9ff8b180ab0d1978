import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { overSqlJs } from '../../src/device/sqlJs';
import type { AreaState, Marker, Track } from '../../src/lib/records';
import { memoryRepository } from '../../src/offline/memory';
import { PACK_ORIGIN, type Repository } from '../../src/offline/repository';
import { sqliteRepository } from '../../src/offline/sqlite';
import { MIGRATIONS, migrate } from '../../src/offline/sqlite/schema';

const newDatabase = async (image?: Uint8Array) =>
  new (await initSqlJs()).Database(image);
const onSqlite = () =>
  sqliteRepository(async () => overSqlJs(await newDatabase()));

const [A, B] = ['8-133-91', '8-134-91'];
const AWKWARD = `L'Aiguille "; DROP TABLE markers; -- 富士山 🏔 %_\\\n`;
const day = (n: number) => `2026-07-0${n}T10:00:00.000Z`;

const area = (id, rest = {}): AreaState => ({
  id,
  name: AWKWARD,
  credits: ['© Someone'],
  status: 'paused',
  failureReason: null,
  updatedAt: day(1),
  ...rest,
});
/** Ids that look like numbers must stay text. */
const content = (n: number) => `${n}e0000000000000${n}`;
const chunk = (x: number, n = x) => ({
  key: `elevation/9/${x}/0`,
  contentId: content(n),
  bytes: 10 ** n,
});
const marker = (id, rest = {}): Marker => ({
  id,
  name: AWKWARD,
  colour: '#DC143C',
  lat: -45.976543219,
  lon: 179.999999,
  eleM: null,
  createdAt: day(1),
  ...rest,
});
const summary = (id, n = 1) => ({
  id,
  name: AWKWARD,
  importedAt: day(n),
  distanceM: 1234.5,
  ascentM: 0,
});
const point = (n: number) => ({
  lat: 46 + n / 3e5,
  lon: 7 - n / 7e5,
  eleM: n % 3 ? n / 10 : null,
  timeMs: n % 2 ? 1_790_000_000_000 + n : null,
});
const track = (id, sizes: number[], n = 1): Track => ({
  ...summary(id, n),
  segments: sizes.map(length => Array.from({ length }, (_, at) => point(at))),
});

describe.each([
  ['SQLite', onSqlite],
  ['memory', memoryRepository],
])('the repository in %s', (_, create) => {
  let repository: Repository;
  beforeEach(() => {
    repository = create();
  });

  async function twoAreasSharingChunk2() {
    await repository.areas.save(area(A));
    await repository.areas.save(area(B));
    await repository.chunks.setNeeded(A, PACK_ORIGIN, [
      chunk(2),
      chunk(1),
      chunk(7, 1),
    ]);
    await repository.chunks.setNeeded(B, PACK_ORIGIN, [
      chunk(2),
      chunk(3),
      chunk(4),
    ]);
    await repository.chunks.setDone([1, 2, 3].map(content), true);
  }

  test('areas keep their order and state, and have their bounds', async () => {
    const failed = area(B, { status: 'failed', failureReason: 'refused:503' });
    await repository.areas.save(area(B));
    await repository.areas.save(area(A, { name: null }));
    await repository.areas.save(failed);
    expect(await repository.areas.list()).toMatchObject([
      {
        ...failed,
        minLon: 8.4375,
        maxLon: 9.84375,
        bytesTotal: 0,
        bytesDone: 0,
      },
      area(A, { name: null }),
    ]);
  });

  test('imagery is kept apart by source, and listed only while it is stored', async () => {
    await twoAreasSharingChunk2();
    const { chunks } = repository;
    const terrain = await chunks.catalogue();
    const tile = (n: number) => ({ ...chunk(n), key: `imagery/9/${n}/0` });
    await chunks.addStored(A, 'satellite', [tile(5)]);
    await chunks.addStored(A, 'satellite', [tile(6)]);
    await chunks.addStored(B, 'satellite', [tile(7)]);
    await chunks.addStored(B, 'custom', [tile(7), tile(8)]);
    expect(await chunks.catalogue()).toEqual(terrain);
    expect(await chunks.catalogue('satellite', A)).toEqual({
      'imagery/9/5/0': content(5),
      'imagery/9/6/0': content(6),
    });
    expect(await chunks.dropOrigin('custom')).toEqual([content(8)]);
    await chunks.setDone([content(6)], false);
    expect(Object.keys(await chunks.catalogue('satellite'))).toEqual([
      'imagery/9/5/0',
      'imagery/9/7/0',
    ]);
    expect(await repository.areas.list()).toMatchObject([
      { bytesTotal: 100110, bytesDone: 100110 },
      { bytesTotal: 10011100, bytesDone: 10001100 },
    ]);
  });

  test('shared content counts for each area, and once in the total', async () => {
    await twoAreasSharingChunk2();
    expect(await repository.areas.list()).toMatchObject([
      { bytesTotal: 110, bytesDone: 110 },
      { bytesTotal: 11100, bytesDone: 1100 },
    ]);
    expect(await repository.chunks.storageUse()).toEqual({
      totalBytes: 1110,
      freeableBytes: { [A]: 10, [B]: 1000 },
    });
    expect(await repository.chunks.needed(B)).toEqual(
      [2, 3, 4].map((x, index) => ({
        ...chunk(x),
        areaId: B,
        kind: 'elevation',
        index,
        done: x !== 4,
      })),
    );
  });

  test('removing an area forgets only its own chunks, and no track or marker', async () => {
    await twoAreasSharingChunk2();
    await repository.markers.save([marker('m')]);
    await repository.tracks.save(track('t', [2]));
    expect((await repository.chunks.exclusiveTo(B)).sort()).toEqual(
      [3, 4].map(content),
    );
    await repository.areas.remove(B);
    expect(await repository.chunks.onShelf('3')).toEqual([]);
    expect(await repository.chunks.onShelf('2')).toEqual([
      { id: content(2), done: true },
    ]);
    expect(await repository.markers.list()).toHaveLength(1);
    expect(await repository.tracks.list()).toHaveLength(1);
  });

  test('an outdated chunk serves until its successor is stored', async () => {
    await twoAreasSharingChunk2();
    const served = async () =>
      (await repository.chunks.catalogue())[chunk(3).key];
    await repository.chunks.setNeeded(B, PACK_ORIGIN, [chunk(3, 5)]);
    expect(await served()).toBe(content(3));
    await repository.chunks.setDone([content(5)], true);
    expect(await served()).toBe(content(5));
    expect(await repository.chunks.dropOutdated(B)).toEqual([content(3)]);
  });

  test('imagery stays listed when the pack is listed anew', async () => {
    const tile = { ...chunk(1), key: 'imagery/9/1/0' };
    await repository.chunks.setNeeded(A, 'satellite', [tile]);
    await repository.chunks.setNeeded(A, PACK_ORIGIN, [chunk(2)]);
    expect((await repository.chunks.needed(A)).map(c => c.kind)).toEqual([
      'imagery',
      'elevation',
    ]);
  });

  test('a track of 50,000 points keeps its segments, and is listed without them', async () => {
    const long = track('long', [2500, 0, 1, 47_499], 1);
    await repository.tracks.save(long);
    await repository.tracks.save(track('new', [3], 2));
    expect(await repository.tracks.list()).toEqual([
      summary('new', 2),
      summary('long', 1),
    ]);
    expect(
      JSON.stringify((await repository.tracks.get('long'))!.segments),
    ).toBe(JSON.stringify(long.segments));
  });

  test('a track can be replaced and removed', async () => {
    await repository.tracks.save(track('t', [3, 3]));
    await repository.tracks.save(track('t', [1]));
    expect(await repository.tracks.get('t')).toEqual(track('t', [1]));
    await repository.tracks.remove('t');
    expect(await repository.tracks.get('t')).toBeNull();
  });

  test('markers come back as saved, newest first', async () => {
    const newer = marker('b', { createdAt: day(2), eleM: -12.5 });
    await repository.markers.save([]);
    await repository.markers.save([marker('a'), marker('b'), marker('c')]);
    await repository.markers.save([newer]);
    await repository.markers.remove('c');
    expect(await repository.markers.list()).toEqual([newer, marker('a')]);
  });

  test('one tile source at most is selected', async () => {
    const source = id => ({
      id,
      name: id,
      urlTemplate: '/{z}/{x}/{y}',
      builtIn: id === 'z',
    });
    await repository.tileSources.save(source('z'));
    await repository.tileSources.save(source('a'));
    await repository.tileSources.select('a');
    await repository.tileSources.select('z');
    await repository.tileSources.save({ ...source('z'), name: AWKWARD });
    expect(await repository.tileSources.list()).toEqual([
      { ...source('z'), name: AWKWARD, selected: true },
      { ...source('a'), selected: false },
    ]);
    await repository.tileSources.select(null);
    await repository.tileSources.remove('a');
    expect(await repository.tileSources.list()).toMatchObject([
      { selected: false },
    ]);
  });

  test('articles are cached by place and language', async () => {
    const info = {
      placeId: 'node/1',
      language: 'de',
      summary: AWKWARD,
      imageUrl: null,
      articleUrl: 'https://example.org/a',
      fetchedAt: day(1),
    };
    await repository.placeInfo.save({ ...info, summary: 'older' });
    await repository.placeInfo.save(info);
    expect(await repository.placeInfo.get('node/1', 'de')).toEqual(info);
    expect(await repository.placeInfo.get('node/1', 'en')).toBeNull();
  });
});

test('both versions agree after any changes to areas and chunks', async () => {
  const small = fc.integer({ min: 1, max: 4 });
  const step = fc.record({
    action: fc.constantFrom(
      'list',
      'list',
      'done',
      'done',
      'undone',
      'drop',
      'remove',
    ),
    id: fc.constantFrom(A, B),
    pairs: fc.uniqueArray(fc.tuple(small, small), { selector: ([x]) => x }),
  });
  async function outcome({ areas, chunks }: Repository, steps) {
    const seen: unknown[] = [];
    for (const { action, id, pairs } of steps) {
      const listed = pairs.map(([x, n]) => chunk(x, n));
      await areas.save(area(id));
      const result = await {
        list: () => chunks.setNeeded(id, PACK_ORIGIN, listed),
        done: () =>
          chunks.setDone(
            listed.map(c => c.contentId),
            true,
          ),
        undone: () =>
          chunks.setDone(
            listed.map(c => c.contentId),
            false,
          ),
        drop: () => chunks.dropOutdated(id),
        remove: () => areas.remove(id),
      }[action]();
      seen.push(
        result?.sort(),
        await areas.list(),
        await chunks.needed(id),
        await chunks.storageUse(),
        await chunks.catalogue(),
        (await chunks.exclusiveTo(id)).sort(),
      );
    }
    return seen;
  }
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5 }), async steps => {
      expect(await outcome(onSqlite(), steps)).toEqual(
        await outcome(memoryRepository(), steps),
      );
    }),
    { numRuns: 40 },
  );
});

describe('the SQLite file', () => {
  test('a write that fails part-way leaves the old data whole', async () => {
    const repository = onSqlite();
    await repository.tracks.save(track('t', [3]));
    await expect(
      repository.tracks.save({ ...track('t', [9]), name: null as never }),
    ).rejects.toThrow('NOT NULL');
    await expect(
      repository.markers.save([marker('a'), marker('b', { lat: null })]),
    ).rejects.toThrow('NOT NULL');
    expect(await repository.tracks.get('t')).toEqual(track('t', [3]));
    expect(await repository.markers.list()).toEqual([]);
  });

  test('a migration runs once and keeps the data; one that fails changes nothing', async () => {
    const database = overSqlJs(await newDatabase());
    await sqliteRepository(async () => database).markers.save([marker('m')]);
    const addNote = 'ALTER TABLE markers ADD note TEXT';
    await expect(
      migrate(database, [...MIGRATIONS, [addNote, 'nonsense']]),
    ).rejects.toThrow();
    await migrate(database, [...MIGRATIONS, [addNote]]);
    await migrate(database, [...MIGRATIONS, [addNote]]);
    expect(await database.query('SELECT id, note FROM markers')).toEqual([
      { id: 'm', note: null },
    ]);
  });

  async function fromNewerApp() {
    const database = await newDatabase();
    database.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    return database.export();
  }

  test.each([
    ['tooNew', fromNewerApp],
    ['unreadable', async () => new Uint8Array(4096).fill(7)],
  ])(
    'one that is %s is refused, and never written to',
    async (problem, makeImage) => {
      const database = overSqlJs(await newDatabase(await makeImage()));
      const write = jest.spyOn(database, 'write');
      const repository = sqliteRepository(async () => database);
      await expect(repository.markers.list()).rejects.toMatchObject({
        problem,
      });
      await expect(
        repository.markers.save([marker('m')]),
      ).rejects.toMatchObject({ problem });
      expect(write).not.toHaveBeenCalled();
    },
  );
});
