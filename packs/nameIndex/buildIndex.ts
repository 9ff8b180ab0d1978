import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import { NAME_INDEX_SCHEMA, toPlaceRow } from '../../src/lib/names/indexFormat';
import { keyRowsOf } from '../../src/lib/names/keyRows';
import type { Place } from '../../src/lib/place';

function* keyRows(ranked: Place[]): Generator<SqlValue[]> {
  for (const [rank, place] of ranked.entries()) yield* keyRowsOf(place, rank);
}

function* placeRows(places: Place[]): Generator<SqlValue[]> {
  for (const [rank, place] of places.entries()) {
    const row = toPlaceRow(place);
    // Keys find a gazetteer's towns by every spelling; listing them again would take 7 MB.
    if (
      typeof row.id === 'number' &&
      ['town', 'village'].includes(place.kind)
    ) {
      row.altNames = null;
    }
    yield [rank, ...Object.values(row)];
  }
}

function insert(
  database: Database,
  table: string,
  rows: Iterable<SqlValue[]>,
): void {
  const columnCount = database.exec(`PRAGMA table_info(${table})`)[0].values
    .length;
  const statement = database.prepare(
    `INSERT INTO ${table} VALUES (${Array(columnCount).fill('?')})`,
  );
  for (const row of rows) {
    statement.run(row);
  }
  statement.free();
}

/** The bytes of a name index. Chief towns have rows of their own, which no key leads to. */
export async function buildNameIndex(
  places: Place[],
  chiefTowns: Map<string, Place> = new Map(),
): Promise<Uint8Array> {
  const ranked = [...places].sort((a, b) => b.importance - a.importance);
  const database = new (await initSqlJs()).Database();
  try {
    database.run(
      `PRAGMA journal_mode = OFF; PRAGMA cache_size = -100000; ${NAME_INDEX_SCHEMA} BEGIN`,
    );
    insert(database, 'places', placeRows([...ranked, ...chiefTowns.values()]));
    insert(database, 'keys', keyRows(ranked));
    insert(
      database,
      'chiefTowns',
      [...chiefTowns.keys()].map((zone, index) => [
        zone,
        ranked.length + index,
      ]),
    );
    database.run('COMMIT; VACUUM');
    return database.export();
  } finally {
    database.close();
  }
}
