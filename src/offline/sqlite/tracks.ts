import type { SqlAccess, SqlStatement } from '../../device/sqlDatabase';
import type { Track, TrackPoint, TrackSummary } from '../../lib/records';
import { pause } from '../pause';
import type { TrackRecords } from '../repository';

/** Points are converted this many at a time, so a long track never freezes the screen. */
const BLOCK_POINTS = 2500;

const SELECT_SUMMARY = `SELECT id, name, imported_at AS importedAt,
  distance_m AS distanceM, ascent_m AS ascentM FROM tracks`;

type PackedPoint = [number, number, number | null, number | null];

type Pace = (points: number) => Promise<void>;

/** Returns a function that lets the screen draw once it has counted a block of points. */
function pacer(): Pace {
  let sincePause = 0;
  return async points => {
    sincePause += points;
    if (sincePause >= BLOCK_POINTS) {
      sincePause = 0;
      await pause(0);
    }
  };
}

async function blockInserts(
  { id, segments }: Track,
  pace: Pace,
): Promise<SqlStatement[]> {
  const inserts: SqlStatement[] = [];
  for (const [segment, points] of segments.entries()) {
    // An empty segment gets one empty block.
    for (let at = 0; at === 0 || at < points.length; at += BLOCK_POINTS) {
      const block = points
        .slice(at, at + BLOCK_POINTS)
        .map((p): PackedPoint => [p.lat, p.lon, p.eleM, p.timeMs]);
      inserts.push([
        'INSERT INTO track_blocks VALUES (?, ?, ?, ?)',
        [id, inserts.length, segment, JSON.stringify(block)],
      ]);
      await pace(block.length);
    }
  }
  return inserts;
}

function deletes(id: string): SqlStatement[] {
  return [
    ['DELETE FROM tracks WHERE id = ?', [id]],
    ['DELETE FROM track_blocks WHERE track_id = ?', [id]],
  ];
}

export async function trackWrites(tracks: Track[]): Promise<SqlStatement[]> {
  const writes: SqlStatement[][] = [];
  const pace = pacer();
  for (const track of tracks) {
    const { id, name, importedAt, distanceM, ascentM } = track;
    const summary: SqlStatement = [
      'INSERT INTO tracks VALUES (?, ?, ?, ?, ?)',
      [id, name, importedAt, distanceM, ascentM],
    ];
    writes.push(deletes(id), [summary], await blockInserts(track, pace));
  }
  return writes.flat();
}

export function trackRecords(database: SqlAccess): TrackRecords {
  return {
    list: () =>
      database.query<TrackSummary>(
        `${SELECT_SUMMARY} ORDER BY imported_at DESC, id`,
      ),

    async get(id) {
      const blocks = await database.query<{ segment: number; points: string }>(
        'SELECT segment, points FROM track_blocks WHERE track_id = ? ORDER BY position',
        [id],
      );
      const [summary] = await database.query<TrackSummary>(
        `${SELECT_SUMMARY} WHERE id = ?`,
        [id],
      );
      if (!summary) {
        return null;
      }
      const segments: TrackPoint[][] = [];
      const pace = pacer();
      for (const { segment, points } of blocks) {
        const block: PackedPoint[] = JSON.parse(points);
        segments[segment] ??= [];
        for (const p of block) {
          segments[segment].push({
            lat: p[0],
            lon: p[1],
            eleM: p[2],
            timeMs: p[3],
          });
        }
        await pace(block.length);
      }
      return { ...summary, segments };
    },

    save: async track => database.write(await trackWrites([track])),

    remove: id => database.write(deletes(id)),
  };
}
