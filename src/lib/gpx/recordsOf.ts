import { breather } from '../breather';
import { likenessOf, newMarker, presetFor, shortName } from '../paths/markers';
import { pointCount, simplified } from '../paths/simplified';
import type { Marker, Track } from '../records';
import type { GpxLine } from './collector';
import type { GpxContent } from './readGpx';

export const MAX_TRACK_POINTS = 50_000;
const MAX_TRACK_NAME = 120;

export interface GpxRecords {
  tracks: Track[];
  /** Only those that the user does not have yet. */
  markers: Marker[];
}

/** Made from the content, so a file opened twice gives its track once. */
function idOf(name: string, { segments, distanceM, ascentM }: GpxLine): string {
  const [[{ lat, lon, timeMs }]] = segments;
  const points = pointCount(segments);
  return [name, lat, lon, timeMs, points, distanceM, ascentM].join(' ');
}

/** `unnamed` stands in where the file has no name for something. */
export async function recordsOf(
  { title, lines, waypoints }: GpxContent,
  unnamed: { track: string; marker: string },
  known: Marker[],
): Promise<GpxRecords> {
  const breathe = breather();
  const nowMs = Date.now();
  const tracks = new Map<string, Track>();
  for (const line of lines) {
    const ownName = shortName(line.name.trim() || title, MAX_TRACK_NAME);
    const id = idOf(ownName, line);
    tracks.set(id, {
      ...line,
      id,
      name: ownName || shortName(unnamed.track, MAX_TRACK_NAME),
      importedAt: new Date(nowMs).toISOString(),
      segments: await simplified(line.segments, MAX_TRACK_POINTS, breathe),
    });
    await breathe();
  }
  const had = new Set<string>();
  for (const marker of known) {
    had.add(likenessOf(marker));
    await breathe();
  }
  const markers: Marker[] = [];
  for (const waypoint of waypoints) {
    const marker = newMarker(waypoint, waypoint.name);
    marker.name ||= unnamed.marker;
    marker.colour = presetFor(waypoint.colour).hex;
    marker.createdAt = new Date(waypoint.timeMs ?? nowMs).toISOString();
    if (!had.has(likenessOf(marker))) {
      markers.push(marker);
    }
    await breathe();
  }
  return { tracks: [...tracks.values()], markers };
}
