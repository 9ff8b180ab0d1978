import type { SqlDatabase } from '../device/sqlDatabase';
import type { LatLon } from '../lib/geodesy/earth';
import type { RowBatch } from '../lib/names/areaRows';
import type { Fit, NameSource } from '../lib/names/searchNames';
import {
  NAMES_ZOOM,
  type Catalogue,
  type ChunkKey,
} from '../lib/pack/chunkKey';
import type { Place } from '../lib/place';
import { Watched, type StopListening } from '../lib/signals';
import { readAreaNameTables, type AreaNameTables } from './areaNameTables';

export type AreaNamesStatus = 'complete' | 'adding' | 'failed';

export interface AreaNamesSurroundings {
  openDatabase(): Promise<SqlDatabase>;
  chunks: {
    catalogue(): Catalogue;
    onChange(listener: () => void): StopListening;
    read(key: ChunkKey): Promise<string>;
  };
  /** Runs off this thread. It is given one chunk at a time. */
  toRows(key: ChunkKey, base64: string): Promise<RowBatch[]>;
}

const NAMES_PREFIX = `names/${NAMES_ZOOM}/`;

/** The names that downloads brought, searchable. They go with the chunks that they came in. */
export class AreaNames implements NameSource {
  readonly status = new Watched<AreaNamesStatus>('complete');

  private tables: AreaNameTables | null = null;
  private lastJob: Promise<unknown> = Promise.resolve();
  private followers = 0;
  private isCatchingUp = false;

  constructor(private readonly surroundings: AreaNamesSurroundings) {}

  /** Finds nothing, and says so in `status`, if the tables cannot be used. */
  async find(key: string, fit: Fit, near: LatLon | null): Promise<Place[]> {
    try {
      return await this.onTables(({ index }) => index.find(key, fit, near));
    } catch {
      this.status.set('failed');
      return [];
    }
  }

  /** Frees the room taken by the names of deleted areas. Every other call does so too. */
  tidy(): Promise<void> {
    return this.onTables(async () => undefined);
  }

  bytes(): Promise<number> {
    return this.onTables(tables => tables.bytes());
  }

  /** Adds the names of new chunks until it is stopped. */
  follow(): StopListening {
    const stop = this.surroundings.chunks.onChange(() => this.catchUp());
    this.followers += 1;
    void this.catchUp();
    return () => {
      this.followers -= 1;
      stop();
    };
  }

  private async catchUp(): Promise<void> {
    if (this.isCatchingUp) {
      return;
    }
    this.isCatchingUp = true;
    const failed = new Set<ChunkKey>();
    try {
      for (;;) {
        const key = await this.nextMissing(failed);
        if (!key || this.followers === 0) {
          break;
        }
        this.status.set('adding');
        await this.add(key).catch(() => failed.add(key));
      }
      this.status.set(failed.size > 0 ? 'failed' : 'complete');
    } catch {
      this.status.set('failed');
    } finally {
      this.isCatchingUp = false;
    }
  }

  private nextMissing(skipped: Set<ChunkKey>): Promise<ChunkKey | undefined> {
    return this.onTables(async ({ held }) =>
      Object.keys(this.surroundings.chunks.catalogue()).find(
        key =>
          key.startsWith(NAMES_PREFIX) && !held.has(key) && !skipped.has(key),
      ),
    );
  }

  private async add(key: ChunkKey): Promise<void> {
    const { chunks, toRows } = this.surroundings;
    const content = chunks.catalogue()[key];
    const batches = await toRows(key, await chunks.read(key));
    await this.onTables(tables => tables.add(key, content, batches));
  }

  /** One job at a time, each on tables that hold nothing deleted or replaced. */
  private onTables<Result>(
    job: (tables: AreaNameTables) => Promise<Result>,
  ): Promise<Result> {
    const { chunks, openDatabase } = this.surroundings;
    const result = this.lastJob.then(async () => {
      this.tables ??= await readAreaNameTables(await openDatabase());
      const catalogue = chunks.catalogue();
      const stale = [...this.tables.held]
        .filter(([key, content]) => catalogue[key] !== content)
        .map(([key]) => key);
      if (stale.length > 0) {
        await this.tables.remove(stale);
      }
      return job(this.tables);
    });
    this.lastJob = result.catch(() => undefined);
    return result;
  }
}
