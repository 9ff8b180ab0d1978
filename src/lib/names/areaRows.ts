import { clamp } from '../maths';
import { NAMES_ZOOM, parseChunkKey, type ChunkKey } from '../pack/chunkKey';
import type { Place } from '../place';
import { toPlaceRow } from './indexFormat';
import { keyRowsOf } from './keyRows';

/** Rows for the two tables of a name index, as JSON text that only SQLite parses. */
export interface RowBatch {
  places: string;
  keys: string;
}

const PLACES_PER_BATCH = 500;

// A rank is, from its high bits down: lack of importance, the chunk's slot, the place in the chunk.
const PLACES_PER_SLOT = 2 ** 20;
const SLOTS = 4 ** NAMES_ZOOM;
const MOST_CENTI_IMPORTANCE = 4000;

/** SQL for the slot of the chunk that a row came from. */
export const SLOT_OF_RANK = `rank / ${PLACES_PER_SLOT} % ${SLOTS}`;

export function slotOf(key: ChunkKey): number {
  const { x, y } = parseChunkKey(key).tile;
  return y * 2 ** NAMES_ZOOM + x;
}

/** Too slow for the app's own thread: a chunk holds thousands of places. */
export function rowBatchesOf(key: ChunkKey, places: Place[]): RowBatch[] {
  const slot = slotOf(key);
  const ranked = places.map((place, index) => {
    const row = toPlaceRow(place);
    const obscurity =
      MOST_CENTI_IMPORTANCE -
      clamp(row.centiImportance, 0, MOST_CENTI_IMPORTANCE);
    const rank = (obscurity * SLOTS + slot) * PLACES_PER_SLOT + index;
    return {
      place: [rank, ...Object.values(row)],
      keys: keyRowsOf(place, rank),
    };
  });
  const batches: RowBatch[] = [];
  for (let start = 0; start < ranked.length; start += PLACES_PER_BATCH) {
    const batch = ranked.slice(start, start + PLACES_PER_BATCH);
    batches.push({
      places: JSON.stringify(batch.map(rows => rows.place)),
      keys: JSON.stringify(batch.flatMap(rows => rows.keys)),
    });
  }
  return batches;
}
