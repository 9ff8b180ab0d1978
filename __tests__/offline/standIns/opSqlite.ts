import initSqlJs from 'sql.js';
import { overSqlJs } from '../../../src/device/sqlJs';

/** op-sqlite's `open`, as far as the app uses it, over sql.js. Data lasts as long as the module. */
const databases = new Map<string, Promise<ReturnType<typeof overSqlJs>>>();

export function open({ name, location = '' }) {
  const path = location + name;
  if (!databases.has(path)) {
    databases.set(
      path,
      initSqlJs().then(SQL => overSqlJs(new SQL.Database())),
    );
  }
  const database = databases.get(path)!;
  return {
    execute: async (sql, params) => ({
      rows: await (await database).query(sql, params),
    }),
    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      await (await database).write(commands);
    },
    close() {},
  };
}
