import type {
  CachedImagery,
  ConnectionWatch,
  TileSupply,
} from '../lib/imagery/supply';
import type { TileId } from '../lib/geodesy/mercator';
import { SourceHealth, type TileMiss } from '../lib/imagery/sourceHealth';
import { REQUESTS_AT_ONCE } from '../lib/imagery/sources';
import { regionOf } from '../lib/imagery/tilePlan';
import { chunkKey, type ChunkKey } from '../lib/pack/chunkKey';
import type { TileSource } from '../lib/records';
import { Emitter, Watched, type StopListening } from '../lib/signals';
import type { PageLink } from './pageLink';
import type { Progress } from './progress';

const READS_AT_ONCE = 3;

/** Stored tiles have a lane of their own, so that they never wait for the network. */
interface Lane {
  waiting: TileId[];
  free: number;
}

/** What is under way for one source and one page. */
interface Delivery {
  source: TileSource;
  stored: Lane;
  online: Lane;
  underWay: Set<ChunkKey>;
  /** Fetched and passed on; the page has yet to say that they are pictures. */
  unproven: Set<ChunkKey>;
  health: SourceHealth;
  stopper: AbortController;
}

/** Gives the page the imagery tiles it asks for: stored ones, or else the source's. */
export class TileFeed {
  /** The source of which the page has pictures. */
  readonly draped = new Watched<TileSource | null>(null);
  /** Once for each selection of a source. */
  readonly events = new Emitter<{
    failing: { source: TileSource; miss: TileMiss };
  }>();

  private delivery: Delivery | null = null;
  private hasComplained = false;
  /** The regions in which the source has given pictures. */
  private readonly pictured = new Set<ChunkKey>();

  constructor(
    private readonly link: PageLink,
    private readonly progress: Progress,
    private readonly imagery: TileSupply,
    private readonly connection: ConnectionWatch,
  ) {}

  open(): StopListening {
    const { link } = this;
    const listenings = [
      link.on('ready', () => this.delivery && this.begin()),
      link.on('needTiles', ({ sourceId, tiles }) => this.want(sourceId, tiles)),
      link.on('tileDecoded', ({ sourceId, tile, isPicture }) =>
        this.judge(sourceId, tile, isPicture),
      ),
      this.imagery.cached.watch(cached => this.follow(cached)),
      this.connection.onConnectionChange(
        online => online && this.delivery && this.begin(),
      ),
    ];
    this.follow(this.imagery.cached.get());
    return () => {
      listenings.forEach(stop => stop());
      this.delivery?.stopper.abort();
      this.delivery = null;
    };
  }

  private follow(cached: CachedImagery | null): void {
    if (cached?.source.id !== this.delivery?.source.id) {
      this.hasComplained = false;
      this.pictured.clear();
      this.draped.set(null);
      this.begin();
    } else if (this.delivery?.health.failure) {
      // What the source would not give may be stored by now.
      this.begin();
    }
  }

  /** Gives the source a fresh start. */
  private begin(): void {
    const source = this.imagery.cached.get()?.source;
    this.delivery?.stopper.abort();
    this.delivery = source
      ? {
          source,
          stored: { waiting: [], free: READS_AT_ONCE },
          online: { waiting: [], free: REQUESTS_AT_ONCE },
          underWay: new Set(),
          unproven: new Set(),
          health: new SourceHealth(),
          stopper: new AbortController(),
        }
      : null;
    this.progress.change([{ type: 'imagery', sourceId: source?.id ?? null }]);
  }

  private isStored(tile: TileId): boolean {
    return !!this.imagery.cached.get()?.catalogue[chunkKey('imagery', tile)];
  }

  private hasPicturesNear(tile: TileId): boolean {
    const region = regionOf(tile);
    return (
      this.isStored(region) || this.pictured.has(chunkKey('imagery', region))
    );
  }

  private want(sourceId: string, tiles: TileId[]): void {
    const { delivery } = this;
    if (delivery?.health.failure) {
      // The eye has moved on, perhaps to where the source has tiles or there is a signal.
      this.begin();
    } else if (delivery?.source.id === sourceId) {
      const wanted = tiles.filter(
        tile => !delivery.underWay.has(chunkKey('imagery', tile)),
      );
      delivery.stored.waiting = wanted.filter(tile => this.isStored(tile));
      delivery.online.waiting = wanted.filter(tile => !this.isStored(tile));
      this.pump(delivery, delivery.stored);
      this.pump(delivery, delivery.online);
    }
  }

  private pump(delivery: Delivery, lane: Lane): void {
    while (
      delivery === this.delivery &&
      lane.free > 0 &&
      lane.waiting.length > 0
    ) {
      this.deliver(delivery, lane, lane.waiting.shift()!);
    }
  }

  private async deliver(
    delivery: Delivery,
    lane: Lane,
    tile: TileId,
  ): Promise<void> {
    const key = chunkKey('imagery', tile);
    lane.free--;
    delivery.underWay.add(key);
    const stored =
      this.isStored(tile) &&
      (await this.imagery.cached
        .get()
        ?.read(key)
        .catch(() => null));
    const base64 = stored || (await this.fetch(delivery, tile));
    if (delivery === this.delivery) {
      const sourceId = delivery.source.id;
      this.link.sendAndConfirm(
        [{ type: 'tile', sourceId, tile, base64 }],
        () => {
          lane.free++;
          delivery.underWay.delete(key);
          this.pump(delivery, lane);
        },
      );
    }
  }

  private async fetch(
    delivery: Delivery,
    tile: TileId,
  ): Promise<string | null> {
    const { source, health, stopper, unproven } = delivery;
    if (health.failure) {
      this.complain(delivery, tile);
      return null;
    }
    if (this.hasPicturesNear(tile)) {
      health.noteEarlierPicture();
    }
    const answer = await this.imagery.fetch(source, tile, stopper.signal);
    if ('base64' in answer) {
      unproven.add(chunkKey('imagery', tile));
      return answer.base64;
    }
    health.noteMiss(answer.miss);
    this.complain(delivery, tile);
    return null;
  }

  private judge(sourceId: string, tile: TileId, isPicture: boolean): void {
    const { delivery } = this;
    if (delivery?.source.id !== sourceId) {
      return;
    }
    const wasFetched = delivery.unproven.delete(chunkKey('imagery', tile));
    if (!isPicture) {
      this.imagery.discard(tile);
      delivery.health.noteMiss('notAPicture');
      return this.complain(delivery, tile);
    }
    this.pictured.add(chunkKey('imagery', regionOf(tile)));
    this.draped.set(delivery.source);
    if (wasFetched) {
      delivery.health.notePicture();
    }
  }

  private complain(delivery: Delivery, tile: TileId): void {
    const { source, health } = delivery;
    // Having no signal is what tiles are stored for.
    const isExcused =
      health.failure === 'unreachable' && this.hasPicturesNear(tile);
    if (
      health.failure &&
      !isExcused &&
      !this.hasComplained &&
      delivery === this.delivery
    ) {
      this.hasComplained = true;
      this.events.emit('failing', { source, miss: health.failure });
    }
  }
}
