import type { LatLon } from '../geodesy/earth';
import { mercatorX, mercatorY, type TileId } from '../geodesy/mercator';
import { AREA_ZOOM } from '../pack/area';
import { parseChunkKey } from '../pack/chunkKey';
import type { ChunkEntry } from '../pack/manifest';

/** Spares most round trips, yet little is lost when a weak connection breaks. */
export const MAX_REQUEST_BYTES = 256 * 1024;

/** One request: chunks that lie end to end in one of the host's files. */
export interface RangeRequest {
  file: string;
  offset: number;
  length: number;
  chunks: ChunkEntry[];
}

/** From a point of the Mercator square to the tile's nearest edge; 0 inside it. */
function gapTo({ z, x, y }: TileId, fromX: number, fromY: number): number {
  const side = 2 ** -z;
  const across = Math.abs((x + 0.5) * side - fromX);
  return Math.hypot(
    Math.max(0, Math.min(across, 1 - across) - side / 2),
    Math.max(0, Math.abs((y + 0.5) * side - fromY) - side / 2),
  );
}

/** The first chunk of each content. */
export function distinctContent(chunks: ChunkEntry[]): ChunkEntry[] {
  const seen = new Set<string>();
  return chunks.filter(({ sha256 }) => !seen.has(sha256) && seen.add(sha256));
}

export function downloadBytes(chunks: ChunkEntry[]): number {
  return distinctContent(chunks).reduce((sum, chunk) => sum + chunk.length, 0);
}

/** Coarse terrain and names, then the rest outwards from the viewer, parents first. */
export function byUrgency(chunks: ChunkEntry[], viewer: LatLon): ChunkEntry[] {
  const fromX = mercatorX(viewer.lon);
  const fromY = mercatorY(viewer.lat);
  return chunks
    .map(chunk => {
      const { kind, tile } = parseChunkKey(chunk.key);
      const isOverview =
        kind === 'names' || (kind === 'elevation' && tile.z <= AREA_ZOOM);
      const gap = gapTo(tile, fromX, fromY);
      return { chunk, stage: isOverview ? 0 : 1, gap, z: tile.z };
    })
    .sort((a, b) => a.stage - b.stage || a.gap - b.gap || a.z - b.z)
    .map(({ chunk }) => chunk);
}

/** Keeps the order given, except that each chunk takes its neighbours in the file along. */
export function mergeIntoRequests(chunks: ChunkEntry[]): RangeRequest[] {
  const startingAt = new Map(chunks.map(c => [`${c.file}:${c.offset}`, c]));
  const endingAt = new Map(
    chunks.map(c => [`${c.file}:${c.offset + c.length}`, c]),
  );
  const waiting = new Set(chunks);
  const requests: RangeRequest[] = [];
  for (const first of waiting) {
    const { file, offset } = first;
    const request: RangeRequest = { file, offset, length: 0, chunks: [] };
    const fits = (chunk?: ChunkEntry): boolean =>
      chunk !== undefined &&
      waiting.has(chunk) &&
      request.length + chunk.length <= MAX_REQUEST_BYTES;
    let next: ChunkEntry | undefined = first;
    while (next) {
      waiting.delete(next);
      request.chunks.push(next);
      request.offset = Math.min(request.offset, next.offset);
      request.length += next.length;
      next = [
        startingAt.get(`${file}:${request.offset + request.length}`),
        endingAt.get(`${file}:${request.offset}`),
      ].find(fits);
    }
    requests.push(request);
  }
  return requests;
}
