import { byteLength } from 'base64-js';
import type { ChunkFiles } from '../device/chunkFilesApi';
import { areaOf } from '../lib/downloads/areas';
import { SHELVES, type ContentId } from '../lib/downloads/contentId';
import type { AreaId } from '../lib/pack/area';
import type { Catalogue, ChunkKey } from '../lib/pack/chunkKey';
import type { Area, AreaState } from '../lib/records';
import { Emitter, type StopListening } from '../lib/signals';
import {
  RepositoryUnavailable,
  type ListedChunk,
  type Repository,
  type RepositoryProblem,
  type StorageUse,
} from './repository';

export type AreaChange = Partial<Omit<AreaState, 'id' | 'updatedAt'>>;

export interface FetchedTile {
  key: ChunkKey;
  base64: string;
}

const NEW_AREA = {
  name: null,
  credits: [],
  status: 'notDownloaded',
  failureReason: null,
} satisfies AreaChange;

const NO_BYTES = { bytesTotal: 0, bytesDone: 0 };

/**
 * The areas and chunks on the device. It keeps their records and files in step by
 * changing them one job at a time. A status changes in memory first, so that
 * "Storage full" can be shown even when it cannot be saved.
 */
export class AreaStore {
  /** Replaced, never changed, as is the catalogue. */
  areas: Area[] = [];
  /** The stored chunks, over those that ship with the app. */
  catalogue: Catalogue;
  /** Grows whenever the stored imagery may have changed. */
  tilesEdition = 0;
  /** Set when the records cannot be used; nothing is then written or deleted. */
  problem: RepositoryProblem | null = null;

  private readonly events = new Emitter<{ change: undefined }>();
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly repository: Repository,
    private readonly files: ChunkFiles,
    private readonly shipped: Catalogue = {},
  ) {
    this.catalogue = shipped;
  }

  readonly subscribe = (listener: () => void): StopListening =>
    this.events.on('change', listener);

  area(id: AreaId): Area | undefined {
    return this.areas.find(area => area.id === id);
  }

  /** Never rejects: see `problem`. */
  async load(): Promise<void> {
    try {
      this.areas = await this.repository.areas.list();
      this.catalogue = await this.readCatalogue();
    } catch (error) {
      this.areas = [];
      this.problem =
        error instanceof RepositoryUnavailable ? error.problem : 'unreadable';
    }
    this.announce();
  }

  /**
   * Makes the records agree with the files. A kill leaves files that are not yet
   * recorded, and a restored backup has records but no files.
   */
  reconcile(): Promise<void> {
    return this.inTurn(async () => {
      await this.files.prepare();
      const found: ContentId[] = [];
      const lost: ContentId[] = [];
      for (const shelf of SHELVES) {
        const unclaimed = new Set(await this.files.list(shelf));
        for (const { id, done } of await this.repository.chunks.onShelf(
          shelf,
        )) {
          if (unclaimed.delete(id) !== done) {
            (done ? lost : found).push(id);
          }
        }
        await this.files.remove([...unclaimed]);
      }
      await this.record(found, true);
      await this.record(lost, false);
      await this.reviewReadiness();
    });
  }

  /** Shows at once; the promise tells whether it was saved. Adds the area if it is new. */
  update(id: AreaId, change: AreaChange): Promise<void> {
    this.show(id, change);
    return this.inTurn(async () => {
      // The jobs ahead may have changed it again, or removed it.
      const latest = this.area(id);
      if (latest) {
        await this.repository.areas.save(latest);
      }
    });
  }

  /** Records what the area needs from that origin; gives the content still to fetch. */
  setNeeded(
    id: AreaId,
    origin: string,
    chunks: ListedChunk[],
  ): Promise<Set<ContentId>> {
    return this.inTurn(async () => {
      await this.repository.chunks.setNeeded(id, origin, chunks);
      await this.refresh();
      const needed = await this.repository.chunks.needed(id);
      return new Set(needed.filter(c => !c.done).map(c => c.contentId));
    });
  }

  /** For content whose files have been written. */
  markDone(ids: ContentId[]): Promise<void> {
    return this.inTurn(() => this.record(ids, true));
  }

  /** Makes the area ready, unless a chunk was lost while the others arrived. */
  complete(id: AreaId): Promise<boolean> {
    return this.inTurn(async () => {
      const area = this.area(id);
      if (!area || area.bytesDone < area.bytesTotal) {
        return false;
      }
      await this.files.remove(await this.repository.chunks.dropOutdated(id));
      await this.refresh();
      const ready = { status: 'ready', failureReason: null } as const;
      // Saved before it shows, so that a restart never takes "ready" back.
      await this.repository.areas.save(this.changed(id, ready));
      this.show(id, ready);
      await this.reviewReadiness();
      return true;
    });
  }

  dropDamaged(id: ContentId): Promise<void> {
    return this.inTurn(async () => {
      await this.files.remove([id]);
      await this.record([id], false);
      await this.reviewReadiness();
    });
  }

  /** The area must not be downloading. */
  remove(id: AreaId): Promise<void> {
    return this.inTurn(async () => {
      // Files go first: on a full disk the database cannot write until they have.
      await this.files.remove(await this.repository.chunks.exclusiveTo(id));
      await this.repository.areas.remove(id);
      this.areas = this.areas.filter(area => area.id !== id);
      this.tilesEdition++;
      await this.refresh();
    });
  }

  /** An imagery source's tiles, in one area or in all. */
  tiles(sourceId: string, id?: AreaId): Promise<Catalogue> {
    return this.inTurn(() => this.repository.chunks.catalogue(sourceId, id));
  }

  /** Does nothing if the area has been removed. */
  addTiles(id: AreaId, sourceId: string, tiles: FetchedTile[]): Promise<void> {
    return this.inTurn(async () => {
      if (!this.area(id) || tiles.length === 0) {
        return;
      }
      const written: ListedChunk[] = [];
      for (const { key, base64 } of tiles) {
        const contentId = await this.files.add(base64);
        written.push({ key, contentId, bytes: byteLength(base64) });
      }
      await this.repository.chunks.addStored(id, sourceId, written);
      this.tilesEdition++;
      await this.refresh();
    });
  }

  removeTiles(sourceId: string): Promise<void> {
    return this.inTurn(async () => {
      const unneeded = await this.repository.chunks.dropOrigin(sourceId);
      this.tilesEdition++;
      await this.refresh();
      await this.files.remove(unneeded);
    });
  }

  storageUse(): Promise<StorageUse> {
    return this.inTurn(() => this.repository.chunks.storageUse());
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(() => {
      if (this.problem) {
        throw new RepositoryUnavailable(this.problem, 'it failed to load');
      }
      return job();
    });
    this.lastJob = result.catch(() => undefined);
    return result;
  }

  private changed(id: AreaId, change: AreaChange): Area {
    const before = this.area(id);
    const updatedAt = new Date().toISOString();
    return areaOf(
      { ...NEW_AREA, ...before, ...change, id, updatedAt },
      before ?? NO_BYTES,
    );
  }

  private show(id: AreaId, change: AreaChange): Area {
    const after = this.changed(id, change);
    this.areas = this.area(id)
      ? this.areas.map(area => (area.id === id ? after : area))
      : [...this.areas, after];
    this.announce();
    return after;
  }

  private async record(ids: ContentId[], done: boolean): Promise<void> {
    if (ids.length > 0) {
      await this.repository.chunks.setDone(ids, done);
      this.tilesEdition += Number(!done);
      await this.refresh();
    }
  }

  /** The few shipped keys join the many stored ones: a copy of those would freeze the screen. */
  private async readCatalogue(): Promise<Catalogue> {
    const catalogue = await this.repository.chunks.catalogue();
    for (const [key, revision] of Object.entries(this.shipped)) {
      catalogue[key] ??= revision;
    }
    return catalogue;
  }

  private async refresh(): Promise<void> {
    const stored = await this.repository.areas.list();
    this.catalogue = await this.readCatalogue();
    const bytes = new Map(stored.map(area => [area.id, area]));
    this.areas = this.areas.map(area =>
      areaOf(area, bytes.get(area.id) ?? NO_BYTES),
    );
    this.announce();
  }

  /** Keeps `ready` true to the chunks, which a neighbour's download may also mend. */
  private async reviewReadiness(): Promise<void> {
    const changed = this.areas.flatMap(area => {
      const isWhole = area.bytesDone === area.bytesTotal;
      if (area.status === 'ready' && !isWhole) {
        return this.show(area.id, {
          status: 'failed',
          failureReason: 'damagedOnDevice',
        });
      }
      return area.failureReason === 'damagedOnDevice' && isWhole
        ? this.show(area.id, { status: 'ready', failureReason: null })
        : [];
    });
    for (const area of changed) {
      await this.repository.areas.save(area);
    }
  }

  private announce(): void {
    this.events.emit('change', undefined);
  }
}
