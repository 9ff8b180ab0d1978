import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement, SqlValue } from './sqlDatabase';

/** A sql.js database, which lives in memory, as the browser build and the tests use it. */
export function overSqlJs(database: Database): SqlDatabase {
  return {
    async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const statement = database.prepare(sql);
      try {
        statement.bind(params);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async write(statements: SqlStatement[]): Promise<void> {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, params]) => database.run(sql, params ?? []));
        database.run('COMMIT');
      } catch (error) {
        try {
          database.run('ROLLBACK');
        } catch {
          // After some errors, a full disk among them, SQLite has already rolled back.
        }
        throw error;
      }
    },
    close: () => database.close(),
  };
}
