import type { Marker, Track, TrackSummary } from '../lib/records';
import { Watched } from '../lib/signals';
import type { Repository } from './repository';

/** The user's tracks and markers. The lists follow each write once it is on disk. */
export class PathLibrary {
  /** Newest first. */
  readonly tracks = new Watched<TrackSummary[]>([]);
  /** Newest first. */
  readonly markers = new Watched<Marker[]>([]);
  readonly state = new Watched<'loading' | 'ready' | 'failed'>('loading');

  constructor(private readonly repository: Repository) {}

  /** Never fails: see `state`. */
  async load(): Promise<void> {
    try {
      const [tracks, markers] = await Promise.all([
        this.repository.tracks.list(),
        this.repository.markers.list(),
      ]);
      this.tracks.set(keptIfSame(this.tracks.get(), tracks));
      this.markers.set(markers);
      this.state.set('ready');
    } catch {
      this.state.set('failed');
    }
  }

  track(id: string): Promise<Track | null> {
    return this.repository.tracks.get(id);
  }

  /** All of them or none. */
  async save(tracks: Track[], markers: Marker[]): Promise<void> {
    await this.repository.saveTogether(tracks, markers);
    await this.load();
  }

  async remove(kind: 'tracks' | 'markers', id: string): Promise<void> {
    await this.repository[kind].remove(id);
    await this.load();
  }
}

/** Tracks are never edited, and a new list has them all drawn again. */
function keptIfSame(old: TrackSummary[], now: TrackSummary[]): TrackSummary[] {
  return old.length === now.length &&
    old.every(({ id }, index) => id === now[index].id)
    ? old
    : now;
}
