export type SqlValue = string | number | null;

export type SqlStatement = [sql: string, params?: SqlValue[]];

export interface SqlReader {
  /** `Row` is the caller's word for the columns it selected. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): void;
}

export interface SqlDatabase extends SqlReader {
  /** One transaction: all of it or none, and on disk once the promise resolves. */
  write(statements: SqlStatement[]): Promise<void>;
}

/** A database as used by code that does not own it. */
export type SqlAccess = Omit<SqlDatabase, 'close'>;
