import type {
  SqlAccess,
  SqlDatabase,
  SqlValue,
} from '../../device/sqlDatabase';
import { RepositoryUnavailable, type Repository } from '../repository';
import { areaRecords } from './areas';
import { chunkRecords } from './chunks';
import { markerRecords, markerWrite } from './markers';
import { placeInfoRecords } from './placeInfo';
import { migrate } from './schema';
import { tileSourceRecords } from './tileSources';
import { trackRecords, trackWrites } from './tracks';

async function openMigrated(
  open: () => Promise<SqlDatabase>,
): Promise<SqlDatabase> {
  let database: SqlDatabase | undefined;
  try {
    database = await open();
    await migrate(database);
    return database;
  } catch (error) {
    database?.close();
    throw error instanceof RepositoryUnavailable
      ? error
      : new RepositoryUnavailable('unreadable', String(error));
  }
}

/** The database is opened and migrated by the first call. */
export function sqliteRepository(open: () => Promise<SqlDatabase>): Repository {
  let opening: Promise<SqlDatabase> | undefined;
  const opened = (): Promise<SqlDatabase> => (opening ??= openMigrated(open));
  const database: SqlAccess = {
    query: async <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> =>
      (await opened()).query<Row>(sql, params),
    async write(statements) {
      const connection = await opened();
      // op-sqlite refuses an empty batch.
      if (statements.length > 0) {
        await connection.write(statements);
      }
    },
  };
  return {
    areas: areaRecords(database),
    chunks: chunkRecords(database),
    tracks: trackRecords(database),
    markers: markerRecords(database),
    tileSources: tileSourceRecords(database),
    placeInfo: placeInfoRecords(database),
    saveTogether: async (tracks, markers) =>
      database.write([
        ...(await trackWrites(tracks)),
        ...markers.map(markerWrite),
      ]),
  };
}
