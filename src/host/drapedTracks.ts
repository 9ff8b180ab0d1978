import { breather } from '../lib/breather';
import type { LatLon } from '../lib/geodesy/earth';
import { pointCount, simplified } from '../lib/paths/simplified';
import type { Track } from '../lib/records';
import type { DrapedLines } from './drapedLines';

/** No trail grade and no route has it. */
const TRACK_COLOUR = '#FF2FB4';
const MAX_POINTS_EACH = 6_000;
/** Older tracks than fit in these are drawn only once they have been chosen. */
const MAX_POINTS = 60_000;
const MAX_TRACKS = 50;

/** Keeps the user's tracks on the terrain. */
export class DrapedTracks {
  private readonly drawn = new Map<string, LatLon[][]>();
  private listed = new Set<string>();

  constructor(
    private readonly lines: Pick<DrapedLines, 'set'>,
    private readonly load: (id: string) => Promise<Track | null>,
  ) {}

  /** Draws the first of these as far as the budget goes, and takes away all others. */
  async follow(ids: string[]): Promise<void> {
    const listed = (this.listed = new Set(ids));
    for (const id of this.drawn.keys()) {
      if (!listed.has(id)) {
        this.drawn.delete(id);
        this.lines.set(`track/${id}`, null);
      }
    }
    let points = 0;
    for (const id of ids.slice(0, MAX_TRACKS)) {
      if (points >= MAX_POINTS || listed !== this.listed) {
        return;
      }
      points += pointCount(await this.draw(id));
    }
  }

  /** Its line as drawn; empty if the track is gone. */
  async draw(id: string): Promise<LatLon[][]> {
    const known = this.drawn.get(id);
    if (known) {
      return known;
    }
    const stored = (await this.load(id))?.segments ?? [];
    const lines = await simplified(stored, MAX_POINTS_EACH, breather());
    const segments = lines.map(line =>
      line.map(({ lat, lon }) => ({ lat, lon })),
    );
    if (this.listed.has(id) && !this.drawn.has(id)) {
      this.drawn.set(id, segments);
      this.lines.set(`track/${id}`, { segments, colour: TRACK_COLOUR });
    }
    return segments;
  }
}
