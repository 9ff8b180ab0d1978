import {
  bearingDeg,
  distanceM,
  RAD_PER_DEG,
  VIEW_RANGE_M,
  wrap180,
  type LatLon,
} from '../geodesy/earth';
import type { PixelGrid } from '../picture/depthMap';
import type { RayWalker } from '../terrain/rayWalker';
import { GRADE_COLOURS, GRADES } from '../trails/grade';
import { TRAIL_RANGE_M } from '../trails/network';
import type { TrailTile } from '../trails/trailTile';
import { drape } from './drape';
import type { DrapedLine } from './drapedLine';
import { rgbOf, strandsOf, type Pen, type Strand } from './strand';
import { marginPx, type DrapedStrand } from './strokes';

const TRAIL_PENS = GRADES.map((grade, layer): Pen => ({
  rgb: rgbOf(GRADE_COLOURS[grade]),
  widthPt: grade === 'unknown' ? 1.7 : 2.6,
  rangeM: TRAIL_RANGE_M,
  layer,
}));
const LINE_WIDTH_PT = 5.5;

/** The bearings that a strand lies between, from one eye. */
interface Sighting {
  strand: Strand;
  bearingDeg: number;
  halfWidthDeg: number;
}

function sightingsFrom(eye: LatLon, strands: Strand[]): Sighting[] {
  const sightings = [];
  for (const strand of strands) {
    const { centre, radiusM, pen } = strand;
    const rangeM = distanceM(eye, centre);
    if (rangeM - radiusM < pen.rangeM) {
      sightings.push({
        strand,
        bearingDeg: bearingDeg(eye, centre),
        halfWidthDeg:
          rangeM > radiusM ? Math.asin(radiusM / rangeM) / RAD_PER_DEG : 180,
      });
    }
  }
  return sightings.sort((a, b) => a.strand.pen.layer - b.strand.pen.layer);
}

/** All lines on the terrain, sorted by bearing once for each eye so that a strip costs little. */
export class Linework {
  private readonly lines = new Map<string, Strand[]>();
  private readonly trails = new WeakMap<TrailTile, Strand[]>();
  private sorted: {
    eye: LatLon;
    groups: Strand[][];
    sightings: Sighting[];
  } | null = null;

  /** The latest line lies on top. */
  setLine(id: string, line: DrapedLine | null): void {
    this.lines.delete(id);
    if (line) {
      const pen = {
        rgb: rgbOf(line.colour),
        widthPt: LINE_WIDTH_PT,
        rangeM: VIEW_RANGE_M,
        layer: TRAIL_PENS.length,
      };
      this.lines.set(
        id,
        line.segments.flatMap(points => strandsOf(points, pen)),
      );
    }
  }

  /** The lines, and these tiles' trails, that may cross a grid; in the order to draw them. */
  drapedAcross(
    grid: PixelGrid,
    tiles: TrailTile[],
    walker: RayWalker,
    detail: number,
  ): DrapedStrand[] {
    const { left, right } = grid.rect;
    const columnDeg = (right - left) / grid.columns;
    const crosses = (sighting: Sighting): boolean =>
      Math.abs(wrap180(sighting.bearingDeg - (left + right) / 2)) <=
      sighting.halfWidthDeg +
        (right - left) / 2 +
        marginPx(sighting.strand.pen, grid) * columnDeg;
    return this.sightings(walker.eye, tiles)
      .filter(crosses)
      .map(({ strand: { pen, points } }) => ({
        pen,
        stitches: drape(points, walker, detail),
      }));
  }

  private sightings(eye: LatLon, tiles: TrailTile[]): Sighting[] {
    const { sorted } = this;
    const groups = [
      ...tiles.map(tile => this.strandsIn(tile)),
      ...this.lines.values(),
    ];
    if (
      sorted?.eye.lat === eye.lat &&
      sorted.eye.lon === eye.lon &&
      sorted.groups.length === groups.length &&
      sorted.groups.every((group, index) => group === groups[index])
    ) {
      return sorted.sightings;
    }
    this.sorted = { eye, groups, sightings: sightingsFrom(eye, groups.flat()) };
    return this.sorted.sightings;
  }

  private strandsIn(tile: TrailTile): Strand[] {
    const strands =
      this.trails.get(tile) ??
      tile.courses.flatMap(({ way, points }) =>
        strandsOf(points, TRAIL_PENS[GRADES.indexOf(way.grade)]),
      );
    this.trails.set(tile, strands);
    return strands;
  }
}
