import type { ChunkFiles } from '../../device/chunkFilesApi';
import { areaCentre } from '../../lib/downloads/areas';
import { DownloadFailure } from '../../lib/downloads/failure';
import type { LatLon } from '../../lib/geodesy/earth';
import type { TileId } from '../../lib/geodesy/mercator';
import { SourceHealth } from '../../lib/imagery/sourceHealth';
import { REQUESTS_AT_ONCE } from '../../lib/imagery/sources';
import { tileUrl } from '../../lib/imagery/template';
import { tilesOfArea } from '../../lib/imagery/tilePlan';
import type { AreaId } from '../../lib/pack/area';
import { chunkKey } from '../../lib/pack/chunkKey';
import type { TileSource } from '../../lib/records';
import { Emitter, Watched } from '../../lib/signals';
import type { AreaStore, FetchedTile } from '../areaStore';
import {
  NEARLY_FULL_BYTES,
  type DownloadJob,
} from '../downloads/downloadQueue';
import type { TileServers } from './tileServers';

/** Tiles are written and recorded this many at a time. */
const BATCH_TILES = 24;

/** Why an area was left with only some of its tiles. */
export type Shortfall = 'source' | 'storage';

export interface TileProgress {
  areaId: AreaId;
  done: number;
  total: number;
}

export interface ImageryTools {
  store: AreaStore;
  files: ChunkFiles;
  servers: TileServers;
}

/** Stores a source's tiles with areas, one area at a time. */
export class ImageryDownloads {
  readonly progress = new Watched<TileProgress | null>(null);
  /** True while `addTo` is at work. */
  readonly adding = new Watched(false);
  readonly events = new Emitter<{
    shortfall: { source: TileSource; cause: Shortfall };
  }>();

  private stopper = new AbortController();
  private lastJob: Promise<unknown> = Promise.resolve();
  /** Areas that have all that the source has, which may be less than was asked for. */
  private readonly exhausted = new Set<string>();

  constructor(private readonly tools: ImageryTools) {}

  /** The last part of an area's download. It rejects only if that download is stopped. */
  async accompany(source: TileSource, job: DownloadJob): Promise<void> {
    await this.bring(source, job.areaId, job.viewer, job.signal);
    if (job.signal.aborted) {
      throw new DownloadFailure('noConnection');
    }
  }

  /** The finished areas that lack some of the source's tiles. */
  async areasLacking(source: TileSource): Promise<AreaId[]> {
    const lacking: AreaId[] = [];
    for (const { id, status } of this.tools.store.areas) {
      if (
        status === 'ready' &&
        !this.exhausted.has(`${source.id} ${id}`) &&
        (await this.plan(source, id, areaCentre(id))).missing.length > 0
      ) {
        lacking.push(id);
      }
    }
    return lacking;
  }

  /** For finished areas, which stay ready meanwhile. True if all of them got their tiles. */
  async addTo(source: TileSource, areaIds: AreaId[]): Promise<boolean> {
    const { signal } = this.stopper;
    let isWhole = true;
    this.adding.set(true);
    for (const id of areaIds) {
      isWhole &&= await this.bring(source, id, areaCentre(id), signal);
    }
    this.adding.set(false);
    return isWhole;
  }

  /** Resolves once nothing more is being written. An area's download goes on without imagery. */
  async stop(): Promise<void> {
    this.stopper.abort();
    this.stopper = new AbortController();
    await this.lastJob;
  }

  private bring(
    source: TileSource,
    areaId: AreaId,
    viewer: LatLon,
    ownSignal: AbortSignal,
  ): Promise<boolean> {
    const halt = new AbortController();
    const abort = (): void => halt.abort();
    const signals = [ownSignal, this.stopper.signal];
    signals.forEach(signal => signal.addEventListener('abort', abort));
    if (ownSignal.aborted) {
      abort();
    }
    const job = this.lastJob.then(async () => {
      const cause = await this.transfer(source, areaId, viewer, halt.signal)
        // Fetching never rejects, so this is the disk or the database.
        .catch((): Shortfall => 'storage');
      signals.forEach(signal => signal.removeEventListener('abort', abort));
      this.progress.set(null);
      if (cause && !halt.signal.aborted) {
        this.events.emit('shortfall', { source, cause });
      }
      return !cause && !halt.signal.aborted;
    });
    this.lastJob = job;
    return job;
  }

  private async plan(
    source: TileSource,
    areaId: AreaId,
    viewer: LatLon,
  ): Promise<{ total: number; missing: TileId[] }> {
    const had = await this.tools.store.tiles(source.id, areaId);
    const all = tilesOfArea(areaId, viewer);
    return {
      total: all.length,
      missing: all.filter(tile => !had[chunkKey('imagery', tile)]),
    };
  }

  private async transfer(
    source: TileSource,
    areaId: AreaId,
    viewer: LatLon,
    signal: AbortSignal,
  ): Promise<Shortfall | null> {
    const { store, files, servers } = this.tools;
    const { total, missing } = await this.plan(source, areaId, viewer);
    const stored = await store.tiles(source.id);
    const health = new SourceHealth();
    if (missing.length < total) {
      health.noteEarlierPicture();
    }
    let hasGaps = false;
    let absent = 0;
    const goesOn = (): boolean => !signal.aborted && !health.failure;

    const obtain = async (tile: TileId): Promise<FetchedTile[]> => {
      const key = chunkKey('imagery', tile);
      const shared = stored[key] && (await files.read(stored[key]));
      const answer = shared
        ? { base64: shared }
        : await servers.get(tileUrl(source.urlTemplate, tile), signal);
      if ('base64' in answer) {
        health.notePicture();
        return [{ key, base64: answer.base64 }];
      }
      health.noteMiss(answer.miss);
      hasGaps ||= answer.miss !== 'absent';
      absent++;
      return [];
    };

    while (missing.length > 0 && goesOn() && store.area(areaId)) {
      this.progress.set({ areaId, done: total - missing.length, total });
      if ((await files.freeBytes()) < NEARLY_FULL_BYTES) {
        return 'storage';
      }
      const batch = missing.splice(0, BATCH_TILES);
      const fetched: FetchedTile[] = [];
      await Promise.all(
        Array.from({ length: REQUESTS_AT_ONCE }, async () => {
          while (batch.length > 0 && goesOn()) {
            fetched.push(...(await obtain(batch.shift()!)));
          }
        }),
      );
      await store.addTiles(areaId, source.id, fetched);
    }
    if (hasGaps || health.failure) {
      return 'source';
    }
    if (absent > 0 && !signal.aborted) {
      this.exhausted.add(`${source.id} ${areaId}`);
    }
    return null;
  }
}
