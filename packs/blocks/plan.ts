import { tileBounds, type TileId } from '../../src/lib/geodesy/mercator';
import { clamp } from '../../src/lib/maths';
import { areaIdOf, areaTile, type AreaId } from '../../src/lib/pack/area';
import {
  isInViewRange,
  tileGapM,
  tilesWhere,
} from '../../src/lib/pack/coverage';
import { cellSizeM, GUARANTEED_DETAIL } from '../../src/lib/pack/heightTile';
import { TRAIL_RANGE_M } from '../../src/lib/trails/network';
import { BLOCK_ZOOM, FAR_ZOOM, type Job } from './block';

/** One of `count` equal parts of a build, counted from 1. */
export interface Shard {
  index: number;
  count: number;
}

export function blocksInView(area: TileId): TileId[] {
  return tilesWhere(tile => tile.z <= BLOCK_ZOOM && isInViewRange(area, tile));
}

function isNear(area: TileId, block: TileId): boolean {
  const { minLat, maxLat } = tileBounds(block);
  const farCellM = cellSizeM(FAR_ZOOM, clamp(0, minLat, maxLat));
  const rangeM = Math.max(TRAIL_RANGE_M, farCellM * GUARANTEED_DETAIL);
  return tileGapM(area, block) <= rangeM;
}

const DETAILS: Job['detail'][] = ['places', 'far', 'near'];

/** Each block once, at its greatest detail. Neighbours follow one another, and so share sources. */
export function planOf(jobs: Iterable<Job>): Job[] {
  const byId = new Map<string, Job>();
  for (const job of jobs) {
    const id = areaIdOf(job.block);
    const { detail } = byId.get(id) ?? job;
    if (DETAILS.indexOf(job.detail) >= DETAILS.indexOf(detail)) {
      byId.set(id, job);
    }
  }
  return tilesWhere(({ z }) => z <= BLOCK_ZOOM).flatMap(
    block => byId.get(areaIdOf(block)) ?? [],
  );
}

/** What must be built for these areas' manifests to be whole. */
export function* jobsFor(areas: AreaId[]): Generator<Job> {
  for (const area of areas.map(areaTile)) {
    for (const block of blocksInView(area)) {
      yield { block, detail: isNear(area, block) ? 'near' : 'far' };
    }
  }
}

/** A shard's even share of the blocks with terrain, and of the quick ones without. */
export function shareOf(plan: Job[], { index, count }: Shard): Job[] {
  return [
    plan.filter(({ detail }) => detail !== 'places'),
    plan.filter(({ detail }) => detail === 'places'),
  ].flatMap(jobs =>
    jobs.slice(
      Math.floor((jobs.length * (index - 1)) / count),
      Math.floor((jobs.length * index) / count),
    ),
  );
}
