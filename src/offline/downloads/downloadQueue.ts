import type { ChunkFiles } from '../../device/chunkFilesApi';
import { areaCentre, isUnderWay } from '../../lib/downloads/areas';
import {
  DownloadFailure,
  isConnectionTrouble,
  type FailureReason,
} from '../../lib/downloads/failure';
import type { LatLon } from '../../lib/geodesy/earth';
import type { AreaId } from '../../lib/pack/area';
import type { AreaStatus } from '../../lib/records';
import type { AreaStore } from '../areaStore';

export interface DownloadJob {
  areaId: AreaId;
  viewer: LatLon;
  signal: AbortSignal;
}

/**
 * Brings an area's chunks from one origin: it lists them with `AreaStore.setNeeded`,
 * writes their files and marks them done. It rejects with a `DownloadFailure`; any
 * other error counts as the storage's.
 */
export type DownloadStep = (job: DownloadJob) => Promise<void>;

export interface Presence {
  isForeground(): boolean;
  onForegroundChange(listener: (foreground: boolean) => void): () => void;
}

/** Phones overstate their free space: writes fail before it reaches 0. */
export const NEARLY_FULL_BYTES = 200 * 1024 * 1024;

interface Run {
  areaId: AreaId;
  stopper: AbortController;
  /** The system may have cut its connections. */
  wasInBackground: boolean;
  ended: Promise<void>;
}

/** The download lifecycle. Areas download one at a time, in the order asked for. */
export class DownloadQueue {
  /** With each area, its viewer. */
  private readonly waiting = new Map<AreaId, LatLon>();
  private readonly removals = new Map<AreaId, Promise<void>>();
  private running: Run | null = null;
  private isOpen = false;
  /** A failed write can leave files unrecorded, as a kill does. */
  private needsReconciling = false;

  constructor(
    private readonly store: AreaStore,
    private readonly files: ChunkFiles,
    private readonly steps: DownloadStep[],
    private readonly presence: Presence,
  ) {}

  /** Carries on with what the last run left unfinished. Returns the function that closes. */
  open(): () => void {
    this.isOpen = true;
    this.store.reconcile().catch(() => (this.needsReconciling = true));
    const stopWatching = this.presence.onForegroundChange(foreground => {
      if (this.running && !foreground) {
        this.running.wasInBackground = true;
      }
      this.advance();
    });
    for (const { id } of this.store.areas.filter(isUnderWay)) {
      this.start(id, this.waiting.get(id));
    }
    this.advance();
    return () => {
      this.isOpen = false;
      stopWatching();
      this.running?.stopper.abort();
    };
  }

  start(areaId: AreaId, viewer: LatLon = areaCentre(areaId)): void {
    const removal = this.removals.get(areaId);
    if (removal) {
      const again = (): void => this.start(areaId, viewer);
      removal.then(again, again);
    } else if (
      !this.store.problem &&
      this.store.area(areaId)?.status !== 'ready' &&
      !this.activeRun(areaId)
    ) {
      this.waiting.set(areaId, viewer);
      this.setStatus(areaId, 'queued');
      this.advance();
    }
  }

  stop(areaId: AreaId): void {
    this.waiting.delete(areaId);
    this.activeRun(areaId)?.stopper.abort();
    const area = this.store.area(areaId);
    if (area && isUnderWay(area)) {
      this.setStatus(areaId, 'paused');
    }
  }

  remove(areaId: AreaId): Promise<void> {
    const removal =
      this.removals.get(areaId) ??
      this.stopAndRemove(areaId).finally(() => this.removals.delete(areaId));
    this.removals.set(areaId, removal);
    return removal;
  }

  private async stopAndRemove(areaId: AreaId): Promise<void> {
    this.stop(areaId);
    if (this.running?.areaId === areaId) {
      await this.running.ended;
    }
    try {
      await this.store.remove(areaId);
    } catch (error) {
      // Some of its files may have gone, so it must not go on counting as ready.
      await this.store.reconcile();
      throw error;
    }
  }

  private activeRun(areaId: AreaId): Run | null {
    const run = this.running;
    return run?.areaId === areaId && !run.stopper.signal.aborted ? run : null;
  }

  private setStatus(
    areaId: AreaId,
    status: AreaStatus,
    failureReason: FailureReason | null = null,
  ): void {
    // If saving fails, so does the download's next write, and that is reported.
    this.store.update(areaId, { status, failureReason }).catch(() => undefined);
  }

  private advance(): void {
    const [next] = this.waiting;
    if (
      !next ||
      this.running ||
      !this.isOpen ||
      !this.presence.isForeground()
    ) {
      return;
    }
    const [areaId, viewer] = next;
    this.waiting.delete(areaId);
    const stopper = new AbortController();
    const job = { areaId, viewer, signal: stopper.signal };
    this.running = {
      areaId,
      stopper,
      wasInBackground: false,
      ended: this.download(job)
        .catch(error => this.settleFailure(job, error))
        .finally(() => {
          this.running = null;
          this.advance();
        }),
    };
    this.setStatus(areaId, 'downloading');
  }

  private async download(job: DownloadJob): Promise<void> {
    if (this.needsReconciling) {
      await this.store.reconcile();
      this.needsReconciling = false;
    }
    for (const step of this.steps) {
      await step(job);
    }
    if (!(await this.store.complete(job.areaId))) {
      throw new DownloadFailure('damagedOnDevice');
    }
    // It may have been stopped and asked for again just as it finished.
    this.waiting.delete(job.areaId);
  }

  private async settleFailure(job: DownloadJob, error: unknown): Promise<void> {
    const { areaId, viewer, signal } = job;
    const reason = await this.reasonFor(error);
    if (signal.aborted) {
      return;
    }
    // From here on, `start` must see that this run is over.
    this.running?.stopper.abort();
    if (this.running?.wasInBackground && isConnectionTrouble(reason)) {
      this.waiting.set(areaId, viewer);
      this.setStatus(areaId, 'queued');
    } else {
      this.setStatus(areaId, 'failed', reason);
    }
  }

  private async reasonFor(error: unknown): Promise<FailureReason> {
    if (error instanceof DownloadFailure) {
      return error.reason;
    }
    this.needsReconciling = true;
    // iOS reports any failed write as a missing file, so the free space has to tell.
    const isFull =
      /ENOSPC|no space|disk is full|quota/i.test(String(error)) ||
      (await this.files.freeBytes().catch(() => Infinity)) < NEARLY_FULL_BYTES;
    return isFull ? 'storageFull' : 'storageFailed';
  }
}
