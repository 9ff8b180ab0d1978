import type { SqlDatabase, SqlStatement } from '../../device/sqlDatabase';
import { RepositoryUnavailable } from '../repository';

/**
 * Entry n takes the database from version n to n + 1.
 * A released entry is never edited: add another.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE areas (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT,
      credits TEXT NOT NULL,
      status TEXT NOT NULL,
      failure_reason TEXT,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE chunks (
      id TEXT PRIMARY KEY,
      bytes INTEGER NOT NULL,
      done INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID`,
    // `listing` grows with each list that is stored, and is 0 for an outdated chunk.
    `CREATE TABLE area_chunks (
      area_id TEXT NOT NULL,
      origin TEXT NOT NULL,
      key TEXT NOT NULL,
      chunk_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      listing INTEGER NOT NULL,
      PRIMARY KEY (area_id, origin, key, chunk_id)
    ) WITHOUT ROWID`,
    `CREATE TABLE tracks (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      imported_at TEXT NOT NULL,
      distance_m REAL NOT NULL,
      ascent_m REAL NOT NULL
    )`,
    // `points` is JSON: [[lat, lon, eleM, timeMs], ...].
    `CREATE TABLE track_blocks (
      track_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      segment INTEGER NOT NULL,
      points TEXT NOT NULL,
      PRIMARY KEY (track_id, position)
    )`,
    `CREATE TABLE markers (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      colour TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      ele_m REAL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE tile_sources (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      url_template TEXT NOT NULL,
      built_in INTEGER NOT NULL,
      selected INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE place_info (
      place_id TEXT NOT NULL,
      language TEXT NOT NULL,
      summary TEXT NOT NULL,
      image_url TEXT,
      article_url TEXT NOT NULL,
      fetched_at TEXT NOT NULL,
      PRIMARY KEY (place_id, language)
    )`,
  ],
];

/** Brings the database up to date in one transaction, or leaves it as it was. */
export async function migrate(
  database: SqlDatabase,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: version }] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new RepositoryUnavailable(
      'tooNew',
      `it has version ${version}, and this app reads up to ${migrations.length}`,
    );
  }
  if (version < migrations.length) {
    const steps = migrations.slice(version).flat();
    await database.write([
      ...steps.map((sql): SqlStatement => [sql]),
      [`PRAGMA user_version = ${migrations.length}`],
    ]);
  }
}
