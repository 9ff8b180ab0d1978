import fc from 'fast-check';
import { contentIdOf } from '../../src/lib/downloads/contentId';
import { tileCentre } from '../../src/lib/geodesy/mercator';
import { RELIEF_KEY, until } from './standIns/device';
import { downloadBench } from './standIns/downloadBench';
import { EAST, WEST } from './standIns/packServer';

const bench = downloadBench();

/** Starts the western area, and lets exactly two of its files arrive. */
async function startAndHang() {
  bench.host.after(2, () => {});
  bench.app.downloads.start(WEST);
  await until(() => bench.host.chunkRequests().length === 6);
}

test('an area goes from queued to downloading to ready, and stays so', async () => {
  const statuses = new Set();
  bench.app.store.subscribe(() => statuses.add(bench.app.area(WEST).status));
  await bench.app.download(WEST);
  expect([...statuses]).toEqual(['queued', 'downloading', 'ready']);
  await bench.restart();
  await bench.expectOnly(WEST);
  expect(bench.app.area(WEST)).toMatchObject({
    name: `Summit of ${WEST}`,
    credits: ['Made up'],
    minLon: 7.03125,
    failureReason: null,
  });
});

test('the chunks under the viewer are asked for first', async () => {
  bench.host.after(0, () => {});
  bench.app.downloads.start(WEST, tileCentre({ z: 11, x: 1073, y: 730 }));
  await until(() => bench.host.chunkRequests().length === 4);
  expect(
    bench.host
      .chunkRequests()
      .map(e => e.path)
      .sort(),
  ).toEqual([4, 5, 6, 7].map(column => `tiles/${column}.bin`));
});

test('the view gets chunks while the download is still going', async () => {
  const changed = jest.fn();
  bench.app.chunkSource.onChange(changed);
  await startAndHang();
  await until(() => bench.app.area(WEST).bytesDone > 0);
  expect(bench.app.area(WEST).status).toBe('downloading');
  expect(Object.keys(bench.app.chunkSource.catalogue())).toHaveLength(6 + 1);
  expect(changed).toHaveBeenCalled();
});

test('stop pauses, also across a restart, and resume fetches only the rest', async () => {
  await startAndHang();
  bench.app.downloads.stop(WEST);
  expect(bench.app.area(WEST).status).toBe('paused');
  await until(() => bench.app.area(WEST).bytesDone > 0);
  await bench.restart();
  expect(bench.app.area(WEST)).toMatchObject({
    status: 'paused',
    bytesDone: bench.bytesOf(WEST) / 4,
  });
  bench.host.behave();
  await bench.withoutRefetching(() => bench.app.download(WEST));
  await bench.expectOnly(WEST);
});

test('losing the connection fails at once, and resume goes on from the same count', async () => {
  await startAndHang();
  bench.device.online.set(false);
  await bench.app.idle();
  expect(bench.app.area(WEST)).toMatchObject({
    status: 'failed',
    failureReason: 'noConnection',
    bytesDone: bench.bytesOf(WEST) / 4,
  });
  bench.device.online.set(true);
  bench.host.behave();
  const counts: number[] = [];
  bench.app.store.subscribe(() => counts.push(bench.app.area(WEST).bytesDone));
  await bench.withoutRefetching(() => bench.app.download(WEST));
  expect(Math.min(...counts)).toBe(bench.bytesOf(WEST) / 4);
  await bench.expectOnly(WEST);
});

test('a download cut in the background carries on in the foreground', async () => {
  await startAndHang();
  bench.device.foreground.set(false);
  bench.device.online.set(false);
  await until(() => bench.app.area(WEST).status !== 'downloading');
  expect(bench.app.area(WEST).status).toBe('queued');
  bench.host.behave();
  bench.device.online.set(true);
  bench.device.foreground.set(true);
  await bench.app.idle();
  await bench.expectOnly(WEST);
});

test('areas wait their turn, and a shared chunk is fetched once', async () => {
  bench.app.downloads.start(WEST);
  bench.app.downloads.start(EAST);
  expect(bench.app.area(EAST).status).toBe('queued');
  await bench.app.idle();
  await bench.expectOnly(WEST, EAST);
  expect(bench.host.log.flatMap(e => e.asked)).toHaveLength(36);
});

test('an offer costs one request, which also serves the download', async () => {
  const offer = { kind: 'available', bytes: bench.bytesOf(WEST) };
  expect(await bench.app.offers.offer(WEST)).toEqual(offer);
  expect(await bench.app.offers.offer(WEST)).toEqual(offer);
  await bench.app.download(WEST);
  expect(bench.host.log.filter(e => e.isManifest)).toHaveLength(1);
});

test('an offer that got no answer is asked for again', async () => {
  bench.device.online.set(false);
  expect(await bench.app.offers.offer(WEST)).toEqual({ kind: 'unknown' });
  bench.device.online.set(true);
  expect((await bench.app.offers.offer(WEST)).kind).toBe('available');
});

describe('storage', () => {
  test('a download needs 1.2 times its size free', async () => {
    bench.device.freeBytes = Math.ceil(1.2 * bench.bytesOf(WEST)) - 1;
    expect((await bench.app.download(WEST)).failureReason).toBe('storageFull');
    expect(bench.host.chunkRequests()).toEqual([]);
    bench.device.freeBytes += 1;
    expect((await bench.app.download(WEST)).status).toBe('ready');
  });

  test.each([
    ['ENOSPC (No space left on device)', 10e9, 'storageFull'],
    ['ENOENT: no such file or directory', 50e6, 'storageFull'],
    ['EIO (I/O error)', 10e9, 'storageFailed'],
  ])(
    'writes that fail with %s and %d bytes free are %s',
    async (message, free, reason) => {
      bench.device.freeBytes = free;
      bench.device.beforeChange = () => {
        if (bench.device.files.size >= 5) {
          throw new Error(message);
        }
      };
      expect((await bench.app.download(WEST)).failureReason).toBe(reason);
      bench.device.beforeChange = () => {};
      await bench.withoutRefetching(() => bench.app.download(WEST));
      await bench.expectOnly(WEST);
    },
  );

  test('deleting frees what it promised, and leaves the neighbour whole', async () => {
    await bench.app.download(WEST);
    await bench.app.download(EAST);
    const { totalBytes, freeableBytes } = await bench.app.store.storageUse();
    expect(freeableBytes[WEST]).toBe(bench.bytesOf(WEST) / 2);
    await bench.app.downloads.remove(WEST);
    expect(bench.device.bytesOnDisk()).toBe(totalBytes - freeableBytes[WEST]);
    await bench.expectOnly(EAST);
  });

  test('a deletion that fails part-way says so, and the area is no longer ready', async () => {
    await bench.app.download(WEST);
    bench.device.beforeChange = what => {
      if (what === 'removal' && bench.device.files.size < 20) {
        throw new Error('EIO');
      }
    };
    await expect(bench.app.downloads.remove(WEST)).rejects.toThrow('EIO');
    expect(bench.app.area(WEST)).toMatchObject({
      status: 'failed',
      bytesDone: bench.device.bytesOnDisk(),
    });
  });

  test('deleting a running download leaves nothing', async () => {
    await startAndHang();
    await bench.app.downloads.remove(WEST);
    await bench.expectOnly();
    await bench.restart();
    await bench.expectOnly();
  });
});

describe('damage', () => {
  const damaged = { status: 'failed', failureReason: 'damagedOnDevice' };
  const sharedChunk = () => bench.host.pack.chunks[EAST][0];

  test('a reported chunk is dropped, and fetching it again mends every area', async () => {
    await bench.app.download(WEST);
    await bench.app.download(EAST);
    bench.app.chunkSource.reportDamaged(sharedChunk().key);
    await bench.app.idle();
    expect(bench.app.store.areas).toMatchObject([damaged, damaged]);
    expect(
      bench.app.chunkSource.catalogue()[sharedChunk().key],
    ).toBeUndefined();
    await bench.withoutRefetching(() => bench.app.download(WEST));
    await bench.expectOnly(WEST, EAST);
  });

  test('a file that has changed on disk never reaches the view', async () => {
    await bench.app.download(EAST);
    bench.device.files.get(contentIdOf(sharedChunk().sha256))![7] += 1;
    await expect(bench.app.chunkSource.read(sharedChunk().key)).rejects.toThrow(
      'damaged',
    );
    await bench.app.idle();
    expect(bench.app.area(EAST)).toMatchObject(damaged);
  });

  test('a backup restored without its files shows the areas as missing', async () => {
    await bench.app.download(WEST);
    bench.device.files.clear();
    await bench.restart();
    await bench.app.idle();
    expect(bench.app.area(WEST)).toMatchObject({ ...damaged, bytesDone: 0 });
  });

  test('with a database that cannot be used, no file is touched and the relief still shows', async () => {
    await bench.app.download(WEST);
    await bench.device.database.write([['PRAGMA user_version = 99']]);
    await bench.restart();
    bench.app.downloads.start(EAST);
    await expect(bench.app.downloads.remove(WEST)).rejects.toThrow(
      'cannot be opened',
    );
    expect(bench.app.store).toMatchObject({ problem: 'tooNew', areas: [] });
    expect(bench.device.bytesOnDisk()).toBe(bench.bytesOf(WEST));
    expect(await bench.app.chunkSource.read(RELIEF_KEY)).toBe('cmVsaWVm');
  });
});

describe('killed', () => {
  /** Kills the app before each change to the disk in turn, until `action` gets through. */
  async function killAtEachStep(prepare, action, check) {
    for (let step = 1; ; step++) {
      await bench.newDevice();
      await prepare();
      let changes = 0;
      bench.device.beforeChange = () => ++changes === step && bench.app.kill();
      await action().catch(() => {});
      if (changes < step) {
        return step;
      }
      await check();
    }
  }

  test('at any step of a download, it carries on at the next start', async () => {
    const steps = await killAtEachStep(
      () => {},
      () => bench.app.download(WEST),
      async () => {
        await bench.withoutRefetching(async () => {
          await bench.restart();
          // Killed before the tap was saved, it has to be tapped again.
          await (bench.app.area(WEST)
            ? bench.app.idle()
            : bench.app.download(WEST));
        });
        await bench.expectOnly(WEST);
      },
    );
    expect(steps).toBeGreaterThan(24);
  });

  test('at any step of a deletion, the neighbour is whole and no byte is lost track of', async () => {
    const steps = await killAtEachStep(
      async () => {
        await bench.app.download(WEST);
        await bench.app.download(EAST);
      },
      () => bench.app.downloads.remove(WEST),
      async () => {
        await bench.restart();
        await bench.app.idle();
        const { status, bytesDone, bytesTotal } = bench.app.area(WEST);
        expect(status).toBe(bytesDone === bytesTotal ? 'ready' : 'failed');
        await bench.app.downloads.remove(WEST);
        await bench.expectOnly(EAST);
      },
    );
    expect(steps).toBeGreaterThan(12);
  });
});

test('after any order of taps and events, the records are true and both areas can be finished', async () => {
  const actions = {
    start: id => bench.app.downloads.start(id),
    stop: id => bench.app.downloads.stop(id),
    remove: id => {
      bench.app.downloads.remove(id).catch(() => {});
    },
    damage: id =>
      bench.app.chunkSource.reportDamaged(bench.host.pack.chunks[id][0].key),
    signal: id => bench.device.online.set(id === WEST),
    front: id => bench.device.foreground.set(id === WEST),
    restart: () => bench.restart(),
  };
  const step = fc.tuple(
    fc.constantFrom('start', 'start', ...Object.keys(actions)),
    fc.constantFrom(WEST, EAST),
    fc.constantFrom(0, 1, 8),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 14 }),
      async steps => {
        await bench.newDevice();
        for (const [action, id, waitMs] of steps) {
          await actions[action](id);
          if (waitMs > 0) {
            await new Promise(resolve => setTimeout(resolve, waitMs));
          }
          const running = bench.app.store.areas.filter(
            a => a.status === 'downloading',
          );
          expect(running.length).toBeLessThanOrEqual(1);
        }
        bench.device.online.set(true);
        bench.device.foreground.set(true);
        await bench.app.downloads.remove(EAST);
        await bench.app.idle();
        await bench.app.download(WEST);
        await bench.app.download(WEST);
        await bench.app.download(EAST);
        await bench.expectOnly(WEST, EAST);
      },
    ),
    { numRuns: 25 },
  );
});
