import { createStore, get, promisifyRequest } from 'idb-keyval';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase, SqlReader, SqlValue } from './sqlDatabase';
import { overSqlJs } from './sqlJs';

const images = createStore('databases', 'images');
let loadingEngine: Promise<SqlJsStatic> | undefined;

function loadEngine(): Promise<SqlJsStatic> {
  loadingEngine ??= initSqlJs({ locateFile: () => wasmUrl });
  return loadingEngine;
}

/**
 * The database lives in memory, and each write stores its whole image in IndexedDB.
 * A revision beside the image tells when another tab has written.
 */
export async function openDatabase(name: string): Promise<SqlDatabase> {
  const engine = await loadEngine();
  const revisionKey = `${name}#revision`;
  let loaded: { database: Database; revision: number } | null = null;

  function unload(): void {
    loaded?.database.close();
    loaded = null;
  }

  async function latest(): Promise<NonNullable<typeof loaded>> {
    const revision = (await get<number>(revisionKey, images)) ?? 0;
    if (loaded?.revision !== revision) {
      unload();
      const image = await get<Uint8Array>(name, images);
      loaded = { database: new engine.Database(image), revision };
    }
    return loaded;
  }

  function store(image: Uint8Array, revision: number): Promise<void> {
    return images('readwrite', objects => {
      objects.put(image, name);
      objects.put(revision, revisionKey);
      return promisifyRequest(objects.transaction);
    });
  }

  return {
    query: async <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> =>
      navigator.locks.request(name, async () =>
        overSqlJs((await latest()).database).query<Row>(sql, params),
      ),
    write: async statements =>
      navigator.locks.request(name, async () => {
        const current = await latest();
        await overSqlJs(current.database).write(statements);
        try {
          await store(current.database.export(), ++current.revision);
        } catch (error) {
          // Memory is now ahead of the disk; the next call starts from the disk.
          unload();
          throw error;
        }
      }),
    close: unload,
  };
}

export const openDerivedDatabase = openDatabase;

export async function openReadOnly(url: string): Promise<SqlReader> {
  const [engine, response] = await Promise.all([loadEngine(), fetch(url)]);
  if (!response.ok) {
    throw new Error(`Cannot load ${url}: status ${response.status}`);
  }
  const image = new Uint8Array(await response.arrayBuffer());
  return overSqlJs(new engine.Database(image));
}
