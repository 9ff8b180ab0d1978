import type { SqlAccess } from '../../device/sqlDatabase';
import type { Marker } from '../../lib/records';
import type { MarkerRecords } from '../repository';

export function markerRecords(database: SqlAccess): MarkerRecords {
  return {
    list: () =>
      database.query<Marker>(
        `SELECT id, name, colour, lat, lon, ele_m AS eleM, created_at AS createdAt
         FROM markers ORDER BY created_at DESC, id`,
      ),

    async save(markers) {
      // op-sqlite refuses an empty batch.
      if (markers.length > 0) {
        await database.write(
          markers.map(({ id, name, colour, lat, lon, eleM, createdAt }) => [
            'INSERT OR REPLACE INTO markers VALUES (?, ?, ?, ?, ?, ?, ?)',
            [id, name, colour, lat, lon, eleM, createdAt],
          ]),
        );
      }
    },

    remove: id => database.write([['DELETE FROM markers WHERE id = ?', [id]]]),
  };
}
