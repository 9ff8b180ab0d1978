import { toVector } from '../../lib/camera/projection';
import { lerp } from '../../lib/maths';
import type { SkyState } from '../../lib/sky/skyState';
import type { SkyPoint } from '../../lib/sky/sphere';
import type { PageFrame } from '../feature';
import type { Gl } from '../gl';
import fragment from './shaders/grid.frag.glsl';
import vertex from './shaders/grid.vert.glsl';
import { SkyMesh, stripIndices } from './skyMesh';

/** An hour of the sky's turning. */
const SPACING_DEG = 15;
const SEGMENT_DEG = 3;
/** Only every sixth meridian goes on to the pole, where all of them would clot. */
const LAST_PARALLEL_DEG = 90 - SPACING_DEG;
const BESIDE_POLE_DEG = 89.9;
const LIGHT_WEIGHT = 0.55;

interface Line {
  from: SkyPoint;
  to: SkyPoint;
  /** The equator and the meridian of hour 0 are the heavy ones. */
  heavy: boolean;
}

function gridLines(): Line[] {
  const lines: Line[] = [];
  for (let raDeg = 0; raDeg < 360; raDeg += SPACING_DEG) {
    const endDeg = raDeg % 90 === 0 ? BESIDE_POLE_DEG : LAST_PARALLEL_DEG;
    lines.push({ from: [raDeg, -endDeg], to: [raDeg, endDeg], heavy: !raDeg });
  }
  for (let decDeg = -LAST_PARALLEL_DEG; decDeg < 90; decDeg += SPACING_DEG) {
    lines.push({ from: [0, decDeg], to: [360, decDeg], heavy: !decDeg });
  }
  return lines;
}

/** The sky map's grid of right ascension and declination. Sun, moon and stars travel along its circles. */
export class Grid {
  private readonly mesh: SkyMesh;

  constructor(gl: Gl) {
    const points: SkyPoint[] = [];
    const strokes = [];
    const indices = [];
    for (const { from, to, heavy } of gridLines()) {
      const first = points.length;
      const steps = Math.ceil(
        (to[0] - from[0] + to[1] - from[1]) / SEGMENT_DEG,
      );
      for (let step = 0; step <= steps; step++) {
        const share = step / steps;
        for (const side of [-1, 1]) {
          points.push([
            lerp(from[0], to[0], share),
            lerp(from[1], to[1], share),
          ]);
          strokes.push(
            side,
            Number(from[0] === to[0]),
            heavy ? 1 : LIGHT_WEIGHT,
          );
        }
      }
      indices.push(...stripIndices(first, points.length));
    }
    this.mesh = new SkyMesh(gl, {
      vertex,
      fragment,
      primitive: gl.TRIANGLES,
      arrays: { stroke: { numComponents: 3, data: strokes }, indices },
      fixed: { frame: 'ofDate', points },
    });
  }

  draw(frame: PageFrame, sky: SkyState): void {
    const { night } = frame.stage.daylight;
    this.mesh.draw(frame, sky, {
      pole: toVector({ bearingDeg: 0, elevationDeg: sky.eye.lat }),
      pixelRatio: frame.pixelRatio,
      ink: [
        lerp(1, 0.45, night),
        lerp(1, 0.85, night),
        lerp(1, 0.85, night),
        lerp(0.7, 0.45, night),
      ],
    });
  }
}
