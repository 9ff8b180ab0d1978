import { createHash } from 'node:crypto';
import initSqlJs from 'sql.js';
import type { ChunkFiles } from '../../../src/device/chunkFilesApi';
import { overSqlJs } from '../../../src/device/sqlJs';
import { isUnderWay } from '../../../src/lib/downloads/areas';
import { contentIdOf } from '../../../src/lib/downloads/contentId';
import { Watched } from '../../../src/lib/signals';
import { loadAreaServices } from '../../../src/offline/areaServices';
import { PackHost } from '../../../src/offline/downloads/packHost';
import { TileServers } from '../../../src/offline/imagery/tileServers';
import { sqliteRepository } from '../../../src/offline/sqlite';

export const RELIEF_KEY = 'elevation/4/8/5';

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

export async function until(condition: () => unknown) {
  const deadline = Date.now() + 10_000;
  while (!condition()) {
    if (Date.now() > deadline) {
      throw new Error(`Never came true: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, 1));
  }
}

/** A phone whose files and database outlive the app, which can be started and killed on it. */
export async function makeDevice(hostUrl: string) {
  const database = overSqlJs(new (await initSqlJs()).Database());
  const device = {
    database,
    files: new Map<string, Buffer>(),
    freeBytes: 10e9,
    online: new Watched(true),
    foreground: new Watched(true),
    /** Runs before each change to the disk, and may throw. */
    beforeChange: (_what: 'file' | 'removal' | 'database'): unknown => {},
    bytesOnDisk: () =>
      [...device.files.values()].reduce((sum, file) => sum + file.length, 0),
    launch,
  };

  async function launch({ answerMs = 10_000 } = {}) {
    let isAlive = true;
    const change = what => {
      if (isAlive) {
        device.beforeChange(what);
      }
      if (!isAlive) {
        throw new Error('The app was killed');
      }
    };
    const files: ChunkFiles = {
      prepare: async () => {},
      async write(hash, content) {
        const bytes = Buffer.from(await content.arrayBuffer());
        change('file');
        if (sha256(bytes) === hash) {
          device.files.set(contentIdOf(hash), bytes);
        }
        return sha256(bytes) === hash;
      },
      async add(base64) {
        const bytes = Buffer.from(base64, 'base64');
        await files.write(sha256(bytes), new Blob([bytes]));
        return contentIdOf(sha256(bytes));
      },
      async read(id) {
        const bytes = device.files.get(id);
        return bytes && sha256(bytes).startsWith(id)
          ? bytes.toString('base64')
          : null;
      },
      async remove(ids) {
        for (const id of ids) {
          change('removal');
          device.files.delete(id);
        }
      },
      list: async shelf =>
        [...device.files.keys()].filter(id => id.startsWith(shelf)),
      freeBytes: async () => device.freeBytes,
    };
    const connection = {
      isOnline: device.online.get,
      onConnectionChange: device.online.watch,
      fetchFresh: (url, headers, signal) =>
        device.online.get() && isAlive
          ? fetch(url, { headers, signal })
          : Promise.reject(new TypeError('Network request failed')),
    };
    const services = await loadAreaServices({
      files,
      repository: sqliteRepository(async () => ({
        ...database,
        async write(statements) {
          change('database');
          await database.write(statements);
        },
        close() {},
      })),
      host: new PackHost(hostUrl, connection, {
        answerMs,
        slowestBytesPerMs: Infinity,
        retryDelaysMs: [1, 2],
      }),
      tileServers: new TileServers({
        connection,
        userAgent: 'MountainMap/test',
        toBase64: async blob =>
          Buffer.from(await blob.arrayBuffer()).toString('base64'),
        timeLimitMs: answerMs,
      }),
      presence: {
        isForeground: device.foreground.get,
        onForegroundChange: device.foreground.watch,
      },
      relief: {
        catalogue: { [RELIEF_KEY]: 'relief' },
        load: async () => ({ [RELIEF_KEY]: 'cmVsaWVm' }),
      },
    });
    const close = services.downloads.open();
    const app = {
      ...services,
      connection,
      area: id => services.store.area(id)!,
      kill() {
        isAlive = false;
        close();
      },
      /** Waits until nothing is under way and all is saved. */
      async idle() {
        await until(() => !isAlive || !services.store.areas.some(isUnderWay));
        await services.store.storageUse();
      },
      async download(id) {
        services.downloads.start(id);
        await app.idle();
        return app.area(id);
      },
    };
    return app;
  }
  return device;
}
