import type { SqlDatabase, SqlStatement } from '../device/sqlDatabase';
import { SLOT_OF_RANK, slotOf, type RowBatch } from '../lib/names/areaRows';
import {
  NAME_INDEX_SCHEMA,
  NAME_INDEX_VERSION,
} from '../lib/names/indexFormat';
import type { ChunkKey } from '../lib/pack/chunkKey';
import { readNameIndex, type NameIndex } from './nameIndex';

/** A name index on the device that grows and shrinks by whole names chunks. */
export interface AreaNameTables {
  index: NameIndex;
  /** The content that each chunk had when its names were added. */
  held: ReadonlyMap<ChunkKey, string>;
  add(key: ChunkKey, content: string, batches: RowBatch[]): Promise<void>;
  remove(keys: ChunkKey[]): Promise<void>;
  /** The file's size; 0 while it holds no names. */
  bytes(): Promise<number>;
}

const PLACE_COLUMNS = 14;
const KEY_COLUMNS = 7;

function insertion(table: string, columns: number, json: string): SqlStatement {
  const values = Array.from({ length: columns }, (_, i) => `value ->> ${i}`);
  return [`INSERT INTO ${table} SELECT ${values} FROM json_each(?)`, [json]];
}

/** All of it can be made again from the chunks, so tables of another format are just dropped. */
async function ensureTables(database: SqlDatabase): Promise<void> {
  const [{ version }] = await database.query<{ version: number }>(
    'SELECT user_version AS version FROM pragma_user_version',
  );
  if (version === NAME_INDEX_VERSION) {
    return;
  }
  // Deleted rows then give their room back. It has no effect inside a transaction.
  await database.query('PRAGMA auto_vacuum = FULL');
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  await database.write(
    [
      ...tables.map(({ name }) => `DROP TABLE "${name}"`),
      'CREATE TABLE chunks (key PRIMARY KEY, content) WITHOUT ROWID',
      ...NAME_INDEX_SCHEMA.split(';').filter(sql => sql.trim() !== ''),
    ].map(sql => [sql]),
  );
}

export async function readAreaNameTables(
  database: SqlDatabase,
): Promise<AreaNameTables> {
  await ensureTables(database);
  const rows = await database.query<{ key: ChunkKey; content: string }>(
    'SELECT key, content FROM chunks',
  );
  const held = new Map(rows.map(({ key, content }) => [key, content]));
  return {
    index: await readNameIndex(database),
    held,
    async add(key, content, batches): Promise<void> {
      await database.write([
        ...batches.flatMap(({ places, keys }) => [
          insertion('places', PLACE_COLUMNS, places),
          insertion('keys', KEY_COLUMNS, keys),
        ]),
        ['INSERT INTO chunks VALUES (?, ?)', [key, content]],
      ]);
      held.set(key, content);
    },
    async remove(keys): Promise<void> {
      const listed = 'IN (SELECT value FROM json_each(?))';
      const slots = JSON.stringify(keys.map(slotOf));
      await database.write([
        [`DELETE FROM places WHERE ${SLOT_OF_RANK} ${listed}`, [slots]],
        [`DELETE FROM keys WHERE ${SLOT_OF_RANK} ${listed}`, [slots]],
        [`DELETE FROM chunks WHERE key ${listed}`, [JSON.stringify(keys)]],
      ]);
      keys.forEach(key => held.delete(key));
    },
    async bytes(): Promise<number> {
      const [{ bytes }] = await database.query<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      return held.size === 0 ? 0 : bytes;
    },
  };
}
