import type { SqlAccess } from '../../device/sqlDatabase';
import type { PlaceInfo } from '../../lib/records';
import type { PlaceInfoRecords } from '../repository';

export function placeInfoRecords(database: SqlAccess): PlaceInfoRecords {
  return {
    async get(placeId, language) {
      const [info] = await database.query<PlaceInfo>(
        `SELECT place_id AS placeId, language, summary, image_url AS imageUrl,
           article_url AS articleUrl, fetched_at AS fetchedAt
         FROM place_info WHERE place_id = ? AND language = ?`,
        [placeId, language],
      );
      return info ?? null;
    },

    save: ({ placeId, language, summary, imageUrl, articleUrl, fetchedAt }) =>
      database.write([
        [
          'INSERT OR REPLACE INTO place_info VALUES (?, ?, ?, ?, ?, ?)',
          [placeId, language, summary, imageUrl, articleUrl, fetchedAt],
        ],
      ]),
  };
}
