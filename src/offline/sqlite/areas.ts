import type { SqlAccess } from '../../device/sqlDatabase';
import { areaOf, type AreaBytes } from '../../lib/downloads/areas';
import type { AreaState } from '../../lib/records';
import type { AreaRecords } from '../repository';
import { FORGET_UNNEEDED } from './chunks';

type AreaRow = Omit<AreaState, 'credits'> & AreaBytes & { credits: string };

export function areaRecords(database: SqlAccess): AreaRecords {
  return {
    async list() {
      const rows = await database.query<AreaRow>(
        `SELECT a.id, name, credits, status,
           failure_reason AS failureReason, updated_at AS updatedAt,
           total(bytes) AS bytesTotal, total(bytes * done) AS bytesDone
         FROM areas a LEFT JOIN chunks c ON c.id IN
           (SELECT chunk_id FROM area_chunks WHERE area_id = a.id AND listing > 0)
         GROUP BY a.rowid ORDER BY a.rowid`,
      );
      return rows.map(row =>
        areaOf({ ...row, credits: JSON.parse(row.credits) }, row),
      );
    },

    save: ({ id, name, credits, status, failureReason, updatedAt }) =>
      database.write([
        [
          `INSERT INTO areas VALUES (?1, ?2, ?3, ?4, ?5, ?6)
           ON CONFLICT (id) DO UPDATE SET
             name = ?2, credits = ?3, status = ?4, failure_reason = ?5, updated_at = ?6`,
          [id, name, JSON.stringify(credits), status, failureReason, updatedAt],
        ],
      ]),

    remove: id =>
      database.write([
        ['DELETE FROM areas WHERE id = ?', [id]],
        ['DELETE FROM area_chunks WHERE area_id = ?', [id]],
        FORGET_UNNEEDED,
      ]),
  };
}
