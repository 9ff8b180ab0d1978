import { open, type DB } from '@op-engineering/op-sqlite';
import { ensureOfflineFolder } from './files';
import type { SqlDatabase, SqlReader, SqlValue } from './sqlDatabase';

function readerOf(connection: DB): SqlReader {
  return {
    async query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
      return (await connection.execute(sql, params)).rows as Row[];
    },
    close: () => connection.close(),
  };
}

function databaseOf(connection: DB): SqlDatabase {
  return {
    ...readerOf(connection),
    async write(statements): Promise<void> {
      await connection.executeBatch(
        statements.map(([sql, params]) => (params ? [sql, params] : [sql])),
      );
    },
  };
}

/** Opens or creates a database in the system's folder for them, which is backed up. */
export async function openDatabase(name: string): Promise<SqlDatabase> {
  return databaseOf(open({ name }));
}

/** For what can be worked out again, and so stays out of the backup. */
export async function openDerivedDatabase(name: string): Promise<SqlDatabase> {
  const location = await ensureOfflineFolder('derived');
  return databaseOf(open({ name, location }));
}

/** Opens an existing SQLite file by its absolute path (in the browser, its URL). */
export async function openReadOnly(path: string): Promise<SqlReader> {
  const nameStart = path.lastIndexOf('/') + 1;
  return readerOf(
    open({
      location: path.slice(0, nameStart),
      name: path.slice(nameStart),
      readOnly: true,
    }),
  );
}
