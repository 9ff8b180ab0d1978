import type { ElevationSource } from './grid';
import { Raster } from './raster';

/** At 4 to 6 bytes each: a block and its margin, in 30 m cells. */
const CACHED_SAMPLES = 200e6;

/** The sources that were sampled last, kept from one block to the next. */
export class RasterCache {
  /** Least recently used first. */
  private readonly entries = new Map<
    ElevationSource,
    { raster: Raster; samples: number }
  >();
  private samples = 0;

  async of(source: ElevationSource): Promise<Raster> {
    const entry = this.entries.get(source) ?? (await this.load(source));
    this.entries.delete(source);
    this.entries.set(source, entry);
    return entry.raster;
  }

  private async load(
    source: ElevationSource,
  ): Promise<{ raster: Raster; samples: number }> {
    const samples = source.grid.columns * source.grid.rows;
    this.samples += samples;
    for (const [oldest, entry] of this.entries) {
      if (this.samples <= CACHED_SAMPLES) break;
      this.entries.delete(oldest);
      this.samples -= entry.samples;
    }
    return { raster: new Raster(source.grid, await source.read()), samples };
  }
}
