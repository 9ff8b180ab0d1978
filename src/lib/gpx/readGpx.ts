import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { breather } from '../breather';
import type { UserFile } from '../userFile';
import { Collector, type GpxLine, type GpxWaypoint } from './collector';
import { GpxRefusal } from './refusal';
import { Slicer } from './slicer';
import { walkSlice } from './walkSlice';

export interface GpxContent {
  title: string;
  /** Its tracks; its routes only if it has none, as a route mostly repeats the track. */
  lines: GpxLine[];
  waypoints: GpxWaypoint[];
}

const READ_BYTES = 65_536;
const SLICE_CHARACTERS = 4_096;

/** Reads in short steps, telling the share done. Rejects with a `GpxRefusal`. */
export async function readGpx(
  file: Pick<UserFile, 'bytes' | 'read'>,
  onProgress: (share: number) => void = () => {},
): Promise<GpxContent> {
  const breathe = breather();
  const slicer = new Slicer();
  const collector = new Collector();
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (let from = 0; from < file.bytes; from += READ_BYTES) {
    const bytes = await file.read(from, READ_BYTES);
    decoder ??= new TextDecoder(
      getEncoding(bytes, { defaultEncoding: 'utf-8' }),
    );
    const text = decoder.decode(bytes, { stream: true });
    for (let at = 0; at < text.length; at += SLICE_CHARACTERS) {
      const slice = slicer.cut(text.slice(at, at + SLICE_CHARACTERS));
      if (slice) {
        walkSlice(slice, collector);
      }
      await breathe();
    }
    onProgress((from + bytes.length) / file.bytes);
  }
  slicer.finish();
  const { title, tracks, routes, waypoints } = collector;
  const lines = tracks.length > 0 ? tracks : routes;
  if (lines.length + waypoints.length === 0) {
    throw new GpxRefusal({ kind: 'noTrack' });
  }
  return { title, lines, waypoints };
}
