import type { Bounds, TileId } from '../src/lib/geodesy/mercator';
import type { AreaId } from '../src/lib/pack/area';
import type { Job } from './blocks/block';
import type { Shelves } from './blocks/sorting';
import type { ElevationSource } from './elevation/grid';

/** Where a build gets its data: a folder, or the open services. */
export interface Supply {
  /** `folder`, or the name of the elevation service. */
  origin: string;
  /** Tells one build from another. */
  stamp: unknown;
  /** Whether the stamp changes with every change to the data. */
  isStampComplete: boolean;
  /** The areas to publish; null for all that the terrain reaches into. */
  wanted: AreaId[] | null;
  plan(shelves: Shelves): Promise<Job[]>;
  /** Always in the same order, as are the sources below. */
  featureFilesFor(block: TileId): Promise<string[]>;
  elevationWithin(boxes: Bounds[]): Promise<ElevationSource[]>;
}
