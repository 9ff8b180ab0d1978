import { readGpx } from '../lib/gpx/readGpx';
import { recordsOf, type GpxRecords } from '../lib/gpx/recordsOf';
import type { LatLon } from '../lib/geodesy/earth';
import { GpxRefusal, type GpxProblem } from '../lib/gpx/refusal';
import { Watched } from '../lib/signals';
import { FileTooLarge, type UserFile } from '../lib/userFile';
import type { PathLibrary } from './pathLibrary';

export type ImportProblem =
  GpxProblem | { kind: 'tooLarge' | 'unreadable' | 'notSaved' };

export type ImportState =
  | { status: 'idle' }
  | { status: 'working'; percent: number }
  | { status: 'failed'; problem: ImportProblem };

export interface Imported extends GpxRecords {
  /** The file's first, even if the user had it already. */
  waypoint: LatLon | undefined;
}

/** The rest of the bar is for simplifying and saving. */
const READING_PERCENT = 90;

function problemOf(error: unknown): ImportProblem {
  return error instanceof GpxRefusal
    ? error.problem
    : { kind: error instanceof FileTooLarge ? 'tooLarge' : 'unreadable' };
}

/** Takes GPX files into the library, one at a time and each in one transaction. */
export class GpxImport {
  readonly state = new Watched<ImportState>({ status: 'idle' });
  private latest: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly library: PathLibrary,
    private readonly unnamed: () => { track: string; marker: string },
  ) {}

  /** Null if it failed, and `state` says why. Releases the file. */
  take(file: UserFile): Promise<Imported | null> {
    const taking = this.latest.then(() => this.run(file));
    this.latest = taking;
    return taking;
  }

  /** For a file that could not be opened. */
  readonly fail = (error: unknown): void =>
    this.state.set({ status: 'failed', problem: problemOf(error) });

  readonly dismiss = (): void => this.state.set({ status: 'idle' });

  private async run(file: UserFile): Promise<Imported | null> {
    let saving = false;
    try {
      this.tell(0);
      const content = await readGpx(file, share => this.tell(share));
      const { track, marker } = this.unnamed();
      // The file that starts the app may arrive before the lists.
      await this.library.load();
      const records = await recordsOf(
        content,
        { track: file.name?.replace(/\.\w+$/, '') || track, marker },
        this.library.markers.get(),
      );
      saving = true;
      await this.library.save(records.tracks, records.markers);
      this.dismiss();
      return { ...records, waypoint: content.waypoints[0] };
    } catch (error) {
      const problem = saving
        ? ({ kind: 'notSaved' } as const)
        : problemOf(error);
      this.state.set({ status: 'failed', problem });
      return null;
    } finally {
      void file.release();
    }
  }

  private tell(share: number): void {
    const percent = Math.floor(share * READING_PERCENT);
    const state = this.state.get();
    if (state.status !== 'working' || state.percent !== percent) {
      this.state.set({ status: 'working', percent });
    }
  }
}
