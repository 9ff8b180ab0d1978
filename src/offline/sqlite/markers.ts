import type { SqlAccess, SqlStatement } from '../../device/sqlDatabase';
import type { Marker } from '../../lib/records';
import type { MarkerRecords } from '../repository';

export function markerWrite(marker: Marker): SqlStatement {
  const { id, name, colour, lat, lon, eleM, createdAt } = marker;
  return [
    'INSERT OR REPLACE INTO markers VALUES (?, ?, ?, ?, ?, ?, ?)',
    [id, name, colour, lat, lon, eleM, createdAt],
  ];
}

export function markerRecords(database: SqlAccess): MarkerRecords {
  return {
    list: () =>
      database.query<Marker>(
        `SELECT id, name, colour, lat, lon, ele_m AS eleM, created_at AS createdAt
         FROM markers ORDER BY created_at DESC, id`,
      ),

    save: markers => database.write(markers.map(markerWrite)),

    remove: id => database.write([['DELETE FROM markers WHERE id = ?', [id]]]),
  };
}
