import type { SqlReader } from '../device/sqlDatabase';
import type { Bounds } from '../lib/geodesy/mercator';
import {
  fromPlaceRow,
  NAME_INDEX_VERSION,
  onGlobe,
  type PlaceRow,
} from '../lib/names/indexFormat';
import {
  MAX_RESULTS,
  type Fit,
  type NameSource,
} from '../lib/names/searchNames';
import type { Place } from '../lib/place';

export interface NameIndex extends NameSource {
  /** The most populous town of an IANA time zone. */
  chiefTown(timeZone: string): Promise<Place | null>;
  /** The best-known places, spread over the bounds, whose `maxLon` may pass 180. */
  landmarks(bounds: Bounds): Promise<Place[]>;
}

/** A range, not LIKE, so that no character of a query is a wildcard. ?2 is its length. */
const STARTS_WITH = 'key >= ?1 AND key < ?1 || char(1114111) AND shared < ?2';
const CONDITIONS: Record<Fit, string> = {
  exact: 'isLaterWord = 0 AND key = ?1 AND shared < ?2',
  prefix: `isLaterWord = 0 AND ${STARTS_WITH}`,
  laterWord: `isLaterWord = 1 AND ${STARTS_WITH}`,
};
const BY_DISTANCE =
  '(x - ?3) * (x - ?3) + (y - ?4) * (y - ?4) + (z - ?5) * (z - ?5)';

/** The best place of each kind in each cell of a grid, among the best-known few thousand. */
const LANDMARKS = `
  SELECT min(rank) FROM (
    SELECT rank, kind, microLat - ?1 AS north,
      (microLon - ?3 + 720000000) % 360000000 AS east
    FROM places WHERE north BETWEEN 0 AND ?2 AND east <= ?4 ORDER BY rank LIMIT 4000)
  GROUP BY kind, CAST(north * 6 / ?2 AS INTEGER), CAST(east * 6 / ?4 AS INTEGER)`;

/** An index of names, bundled or made on the device. Rejects if the file is of another format. */
export async function readNameIndex(database: SqlReader): Promise<NameIndex> {
  const [{ user_version: version }] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version !== NAME_INDEX_VERSION) {
    database.close();
    throw new Error(
      `The name index has format ${version}, not ${NAME_INDEX_VERSION}`,
    );
  }

  async function placesRanked(
    ranksSql: string,
    params: (string | number)[],
  ): Promise<Place[]> {
    const rows = await database.query<PlaceRow>(
      `SELECT * FROM places WHERE rank IN (${ranksSql})`,
      params,
    );
    return rows.map(fromPlaceRow);
  }

  return {
    find: (key, fit, near) =>
      placesRanked(
        `SELECT rank FROM keys WHERE ${CONDITIONS[fit]}
         ORDER BY ${near ? BY_DISTANCE : 'rank'} LIMIT ${MAX_RESULTS}`,
        [key, key.length, ...(near ? onGlobe(near) : [])],
      ),
    landmarks: ({ minLat, maxLat, minLon, maxLon }) =>
      placesRanked(
        LANDMARKS,
        [minLat, maxLat - minLat, minLon, maxLon - minLon].map(deg =>
          Math.round(deg * 1e6),
        ),
      ),
    async chiefTown(timeZone): Promise<Place | null> {
      const [town] = await placesRanked(
        'SELECT rank FROM chiefTowns WHERE timeZone = ?',
        [timeZone],
      );
      return town ?? null;
    },
  };
}
