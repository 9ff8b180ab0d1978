import type { CachedImagery, TileSupply } from '../../lib/imagery/supply';
import type { TileId } from '../../lib/geodesy/mercator';
import type { TileAnswer } from '../../lib/imagery/sourceHealth';
import { tileUrl } from '../../lib/imagery/template';
import {
  chunkKey,
  type Catalogue,
  type ChunkKey,
} from '../../lib/pack/chunkKey';
import type { TileSource } from '../../lib/records';
import { Watched } from '../../lib/signals';
import type { DownloadStep } from '../downloads/downloadQueue';
import type { TileSourceRecords } from '../repository';
import { ImageryDownloads, type ImageryTools } from './imageryDownloads';
import { TileSources } from './tileSources';

/** Imagery sources with their tiles, stored or online. */
export class Imagery implements TileSupply {
  readonly sources: TileSources;
  readonly downloads: ImageryDownloads;
  readonly cached = new Watched<CachedImagery | null>(null);

  private listed = '';

  constructor(
    records: TileSourceRecords,
    private readonly tools: ImageryTools,
  ) {
    this.sources = new TileSources(records);
    this.downloads = new ImageryDownloads(tools);
    this.sources.all.watch(() => this.relist());
    tools.store.subscribe(() => this.relist());
  }

  readonly downloadStep: DownloadStep = async job => {
    const source = this.sources.selected;
    if (source) {
      await this.downloads.accompany(source, job);
    }
  };

  /** Tiles of the source that is left stop coming. */
  async select(id: string | null): Promise<void> {
    if (id !== (this.sources.selected?.id ?? null)) {
      await Promise.all([this.sources.select(id), this.downloads.stop()]);
    }
  }

  /** Frees its tiles too. */
  async remove(id: string): Promise<void> {
    if (id === this.sources.selected?.id) {
      await this.select(null);
    }
    await this.tools.store.removeTiles(id);
    await this.sources.remove(id);
  }

  fetch(
    source: TileSource,
    tile: TileId,
    signal: AbortSignal,
  ): Promise<TileAnswer> {
    return this.tools.servers.get(tileUrl(source.urlTemplate, tile), signal);
  }

  discard(tile: TileId): void {
    const cached = this.cached.get();
    if (cached) {
      this.tools.servers.forget(tileUrl(cached.source.urlTemplate, tile));
      this.dropStored(cached.catalogue[chunkKey('imagery', tile)]);
    }
  }

  private dropStored(id: string | undefined): void {
    if (id) {
      // If this fails, the next read of the tile finds the damage again.
      this.tools.store.dropDamaged(id).catch(() => undefined);
    }
  }

  private async relist(): Promise<void> {
    const { store, files } = this.tools;
    const source = this.sources.selected;
    const listing = source ? `${source.id} ${store.tilesEdition}` : '';
    if (listing === this.listed) {
      return;
    }
    this.listed = listing;
    if (!source) {
      return this.cached.set(null);
    }
    // Without usable records, tiles still come from the network.
    const catalogue = await store.tiles(source.id).catch((): Catalogue => ({}));
    const read = async (key: ChunkKey): Promise<string> => {
      const base64 = catalogue[key] && (await files.read(catalogue[key]));
      if (!base64) {
        this.dropStored(catalogue[key]);
        throw new Error(`Tile ${key} is missing or damaged`);
      }
      return base64;
    };
    if (listing === this.listed) {
      this.cached.set({ source, catalogue, read });
    }
  }
}
