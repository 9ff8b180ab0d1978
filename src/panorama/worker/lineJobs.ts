import type { GeoPoint } from '../../lib/geodesy/earth';
import { Linework } from '../../lib/lines/linework';
import type { DrapedStrand } from '../../lib/lines/strokes';
import type { Landscape } from '../../lib/terrain/landscape';
import type { RayWalker } from '../../lib/terrain/rayWalker';
import { TRAIL_RANGE_M } from '../../lib/trails/network';
import { LONGEST_SPAN_M } from '../../lib/trails/route';
import { gradesNear, stretchesInSight } from '../../lib/trails/stretches';
import type { TrailStore } from '../../lib/trails/trailStore';
import type { DepthRequest, TrailView } from './protocol';

/** The worker's share in drawing trails and other lines. */
export class LineJobs {
  readonly linework = new Linework();
  trailsOn = true;

  constructor(
    private readonly landscape: Landscape,
    private readonly trails: TrailStore,
  ) {}

  /** An impatient request makes do with the trails and the terrain in memory. */
  async drapedFor(
    { eye, grid, fineness, patient }: DepthRequest,
    newWalker: () => RayWalker,
  ): Promise<DrapedStrand[]> {
    const { landscape, trails, trailsOn } = this;
    trails.tidy(eye, LONGEST_SPAN_M);
    const loading = trailsOn && trails.loadNear(eye, TRAIL_RANGE_M);
    if (patient) {
      await loading;
    }
    const tiles = trailsOn ? trails.peekNear(eye, TRAIL_RANGE_M) : [];
    const read = (): DrapedStrand[] =>
      this.linework.drapedAcross(grid, tiles, newWalker(), fineness.detail);
    return patient ? landscape.settle(read) : landscape.peek(read).result;
  }

  async viewFrom(
    eye: GeoPoint,
    newWalker: () => RayWalker,
    detail: number,
  ): Promise<TrailView> {
    const tiles = await this.trails.loadNear(eye, TRAIL_RANGE_M);
    const courses = tiles.flatMap(tile => tile.courses);
    return {
      grades: gradesNear(courses, eye),
      stretches: await this.landscape.settle(() =>
        stretchesInSight(courses, newWalker(), detail),
      ),
    };
  }
}
