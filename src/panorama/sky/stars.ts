import { toByteArray } from 'base64-js';
import catalogue from '../../generated/starCatalogue.json';
import { toVector } from '../../lib/camera/projection';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import { unpackStars } from '../../lib/sky/catalogue';
import { drawnRadiusDeg, type SkyState } from '../../lib/sky/skyState';
import type { PageFrame } from '../feature';
import type { Gl } from '../gl';
import fragment from './shaders/star.frag.glsl';
import vertex from './shaders/star.vert.glsl';
import { SkyMesh } from './skyMesh';

export class Stars {
  private readonly mesh: SkyMesh;

  constructor(gl: Gl) {
    const stars = unpackStars(toByteArray(catalogue.stars));
    this.mesh = new SkyMesh(gl, {
      vertex,
      fragment,
      primitive: gl.POINTS,
      arrays: {
        light: {
          numComponents: 2,
          data: stars.flatMap(star => [star.magnitude, star.colourIndex]),
        },
      },
      fixed: { frame: 'catalogue', points: stars.map(star => star.at) },
    });
  }

  draw(frame: PageFrame, sky: SkyState): void {
    this.mesh.draw(frame, sky, {
      limitingMagnitude: sky.limitingMagnitude,
      pixelRatio: frame.pixelRatio,
      moon: toVector(sky.moon),
      moonRadians: drawnRadiusDeg(sky.moon, frame.camera) * RAD_PER_DEG,
    });
  }
}
