import type { SqlAccess } from '../../device/sqlDatabase';
import type { TileSource } from '../../lib/records';
import type { TileSourceRecords } from '../repository';

type Flag = 'builtIn' | 'selected';
type TileSourceRow = Omit<TileSource, Flag> & Record<Flag, number>;

export function tileSourceRecords(database: SqlAccess): TileSourceRecords {
  return {
    async list() {
      const rows = await database.query<TileSourceRow>(
        `SELECT id, name, url_template AS urlTemplate, built_in AS builtIn, selected
         FROM tile_sources ORDER BY rowid`,
      );
      return rows.map(row => ({
        ...row,
        builtIn: row.builtIn === 1,
        selected: row.selected === 1,
      }));
    },

    save: ({ id, name, urlTemplate, builtIn }) =>
      database.write([
        [
          `INSERT INTO tile_sources (id, name, url_template, built_in) VALUES (?1, ?2, ?3, ?4)
           ON CONFLICT (id) DO UPDATE SET name = ?2, url_template = ?3, built_in = ?4`,
          [id, name, urlTemplate, Number(builtIn)],
        ],
      ]),

    select: id =>
      database.write([['UPDATE tile_sources SET selected = id IS ?', [id]]]),

    remove: id =>
      database.write([['DELETE FROM tile_sources WHERE id = ?', [id]]]),
  };
}
