import type { SqlAccess, SqlStatement } from '../../device/sqlDatabase';
import type { ContentId } from '../../lib/downloads/contentId';
import type { AreaId } from '../../lib/pack/area';
import { parseChunkKey } from '../../lib/pack/chunkKey';
import type { AreaChunk } from '../../lib/records';
import { pause } from '../pause';
import {
  PACK_ORIGIN,
  type ChunkRecords,
  type ListedChunk,
} from '../repository';

export const FORGET_UNNEEDED: SqlStatement = [
  'DELETE FROM chunks WHERE id NOT IN (SELECT chunk_id FROM area_chunks)',
];

/** About 20 areas. The screen draws between parsing a longer one and sending it to the page. */
const LONG_CATALOGUE_CHARS = 600_000;

type ChunkRow = ListedChunk & { position: number; done: number };

// Lists cross to SQLite as one JSON text: hundreds of statements would cost far more.
function listing(
  areaId: AreaId,
  origin: string,
  chunks: ListedChunk[],
): SqlStatement[] {
  const list = JSON.stringify(
    chunks.map(({ key, contentId, bytes }) => [key, contentId, bytes]),
  );
  return [
    [
      `INSERT OR REPLACE INTO area_chunks
       SELECT ?, ?, value ->> 0, value ->> 1, key,
         (SELECT coalesce(max(listing), 0) + 1 FROM area_chunks)
       FROM json_each(?)`,
      [areaId, origin, list],
    ],
    [
      `INSERT OR IGNORE INTO chunks (id, bytes)
       SELECT value ->> 1, value ->> 2 FROM json_each(?)`,
      [list],
    ],
  ];
}

function marking(ids: ContentId[], done: boolean): SqlStatement {
  return [
    'UPDATE chunks SET done = ? WHERE id IN (SELECT value FROM json_each(?))',
    [Number(done), JSON.stringify(ids)],
  ];
}

const FORGET_LOST_IMAGERY: SqlStatement = [
  'DELETE FROM area_chunks WHERE origin <> ? AND chunk_id IN (SELECT id FROM chunks WHERE NOT done)',
  [PACK_ORIGIN],
];

export function chunkRecords(database: SqlAccess): ChunkRecords {
  /** Content that only the rows meeting `condition` list. */
  async function listedOnlyWhere(
    condition: string,
    value: string,
  ): Promise<ContentId[]> {
    const rows = await database.query<{ id: ContentId }>(
      `SELECT chunk_id AS id FROM area_chunks
       GROUP BY chunk_id HAVING min(${condition})`,
      [value],
    );
    return rows.map(row => row.id);
  }

  return {
    setNeeded(areaId, origin, chunks) {
      return database.write([
        [
          `DELETE FROM area_chunks WHERE area_id = ? AND origin = ?
             AND NOT (SELECT done FROM chunks WHERE id = chunk_id)`,
          [areaId, origin],
        ],
        [
          'UPDATE area_chunks SET listing = 0 WHERE area_id = ? AND origin = ?',
          [areaId, origin],
        ],
        ...listing(areaId, origin, chunks),
        FORGET_UNNEEDED,
      ]);
    },

    addStored: (areaId, origin, chunks) =>
      database.write([
        ...listing(areaId, origin, chunks),
        marking(
          chunks.map(chunk => chunk.contentId),
          true,
        ),
      ]),

    async dropOrigin(origin) {
      const unneeded = await listedOnlyWhere('origin = ?', origin);
      await database.write([
        ['DELETE FROM area_chunks WHERE origin = ?', [origin]],
        FORGET_UNNEEDED,
      ]);
      return unneeded;
    },

    async needed(areaId) {
      const rows = await database.query<ChunkRow>(
        `SELECT key, chunk_id AS contentId, bytes, position, done
         FROM area_chunks JOIN chunks ON id = chunk_id
         WHERE area_id = ? AND listing > 0 ORDER BY listing, position`,
        [areaId],
      );
      return rows.map(
        ({ key, contentId, bytes, position, done }): AreaChunk => ({
          areaId,
          kind: parseChunkKey(key).kind,
          index: position,
          key,
          contentId,
          bytes,
          done: done === 1,
        }),
      );
    },

    async dropOutdated(areaId) {
      const isOutdated = 'area_id = ? AND listing = 0';
      const unneeded = await listedOnlyWhere(isOutdated, areaId);
      await database.write([
        [`DELETE FROM area_chunks WHERE ${isOutdated}`, [areaId]],
        FORGET_UNNEEDED,
      ]);
      return unneeded;
    },

    setDone: (ids, done) =>
      database.write([
        marking(ids, done),
        ...(done ? [] : [FORGET_LOST_IMAGERY, FORGET_UNNEEDED]),
      ]),

    exclusiveTo: areaId => listedOnlyWhere('area_id = ?', areaId),

    async onShelf(shelf) {
      const rows = await database.query<{ id: ContentId; done: number }>(
        'SELECT id, done FROM chunks WHERE id BETWEEN ? AND ?',
        [shelf, `${shelf}~`],
      );
      return rows.map(({ id, done }) => ({ id, done: done === 1 }));
    },

    async catalogue(origin = PACK_ORIGIN, areaId) {
      // Beside max(), SQLite takes the other columns from the row that has it.
      const [{ json }] = await database.query<{ json: string }>(
        `SELECT json_group_object(key, chunk_id) AS json FROM (
           SELECT key, chunk_id, max(listing)
           FROM area_chunks JOIN chunks ON id = chunk_id
           WHERE done AND origin = ? AND area_id = coalesce(?, area_id) GROUP BY key)`,
        [origin, areaId ?? null],
      );
      const catalogue = JSON.parse(json);
      if (json.length > LONG_CATALOGUE_CHARS) {
        await pause(0);
      }
      return catalogue;
    },

    async storageUse() {
      const rows = await database.query<{
        owner: AreaId | null;
        bytes: number;
      }>(
        `SELECT owner, total(bytes * done) AS bytes FROM chunks JOIN (
           SELECT chunk_id, iif(min(area_id) = max(area_id), area_id, NULL) AS owner
           FROM area_chunks GROUP BY chunk_id) ON id = chunk_id
         GROUP BY owner`,
      );
      const areas = await database.query<{ id: AreaId }>(
        'SELECT id FROM areas',
      );
      const owned = new Map(rows.map(({ owner, bytes }) => [owner, bytes]));
      return {
        totalBytes: rows.reduce((sum, { bytes }) => sum + bytes, 0),
        freeableBytes: Object.fromEntries(
          areas.map(({ id }) => [id, owned.get(id) ?? 0]),
        ),
      };
    },
  };
}
