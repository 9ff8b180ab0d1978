import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import { createTexture } from 'twgl.js';
import catalogue from '../../generated/starCatalogue.json';
import { smoothstep } from '../../lib/maths';
import { MILKY_WAY } from '../../lib/sky/catalogue';
import type { SkyState } from '../../lib/sky/skyState';
import type { SkyPoint } from '../../lib/sky/sphere';
import type { PageFrame } from '../feature';
import type { Gl } from '../gl';
import fragment from './shaders/milkyWay.frag.glsl';
import vertex from './shaders/milkyWay.vert.glsl';
import mottle from './shaders/mottle.glsl';
import { SkyMesh, stripIndices } from './skyMesh';

const STEP_DEG = 10;

/** From 0 to 1. It needs a dark sky, and is only a blur through a telescope. */
export function milkyWayStrength(sky: SkyState, fovDeg: number): number {
  return (
    smoothstep(5.3, 6.6, sky.limitingMagnitude) * smoothstep(4, 20, fovDeg)
  );
}

export class MilkyWay {
  private readonly mesh: SkyMesh;
  private readonly map: WebGLTexture;

  constructor(gl: Gl) {
    const { columns, rows, reachDeg } = MILKY_WAY;
    const points: SkyPoint[] = [];
    const indices = [];
    for (let latDeg = -reachDeg; latDeg < reachDeg; latDeg += STEP_DEG) {
      const first = points.length;
      for (let lonDeg = 0; lonDeg <= 360; lonDeg += STEP_DEG) {
        points.push([lonDeg, latDeg], [lonDeg, latDeg + STEP_DEG]);
      }
      indices.push(...stripIndices(first, points.length));
    }
    const data = points.flatMap(([lonDeg, latDeg]) => [
      lonDeg / 360,
      0.5 + latDeg / (2 * reachDeg),
    ]);
    this.mesh = new SkyMesh(gl, {
      vertex,
      fragment: mottle + fragment,
      primitive: gl.TRIANGLES,
      arrays: { mapPosition: { numComponents: 2, data }, indices },
      fixed: { frame: 'galactic', points },
    });
    this.map = createTexture(gl, {
      src: inflateSync(toByteArray(catalogue.milkyWay)),
      width: columns,
      height: rows,
      internalFormat: gl.R8,
      minMag: gl.LINEAR,
    });
  }

  draw(frame: PageFrame, sky: SkyState, strength: number): void {
    this.mesh.draw(frame, sky, {
      map: this.map,
      mapDeg: [360, 2 * MILKY_WAY.reachDeg],
      strength,
    });
  }
}
