import { vec2, vec3 } from 'gl-matrix';
import type { Camera } from '../../lib/camera/look';
import { axesOf } from '../../lib/camera/projection';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import { smoothstep } from '../../lib/maths';
import {
  degreesPerPoint,
  drawnRadiusDeg,
  gapToViewDeg,
  relativeTo,
  type SeenDisc,
  type SkyState,
} from '../../lib/sky/skyState';
import { skyPlacer, type SkyPoint } from '../../lib/sky/sphere';
import type { PageFrame } from '../feature';
import type { Gl } from '../gl';
import discParts from './shaders/disc.glsl';
import vertex from './shaders/disc.vert.glsl';
import moonFragment from './shaders/moon.frag.glsl';
import mottle from './shaders/mottle.glsl';
import sunFragment from './shaders/sun.frag.glsl';
import { SkyMesh } from './skyMesh';

const GLOW_RADII = 6;
/** The moon's axis keeps within 1.5° of it. */
const ECLIPTIC_POLE: SkyPoint = [270, 66.56];

/** How far a disc has to move before any of it or its glow can show. */
export function gapToShowDeg(disc: SeenDisc, camera: Camera): number {
  return gapToViewDeg(disc, camera) - GLOW_RADII * drawnRadiusDeg(disc, camera);
}

/** The sun or the moon, with its glow. */
class DiscMesh {
  private mesh: SkyMesh | null = null;

  constructor(
    private readonly gl: Gl,
    private readonly fragment: string,
  ) {}

  draw(
    frame: PageFrame,
    sky: SkyState,
    disc: SeenDisc,
    uniforms: () => object = () => ({}),
  ): void {
    const { camera, pixelRatio } = frame;
    if (gapToShowDeg(disc, camera) > 0) {
      return;
    }
    this.mesh ??= new SkyMesh(this.gl, {
      vertex,
      fragment: discParts + this.fragment,
      primitive: this.gl.TRIANGLE_STRIP,
      arrays: {
        corner: { numComponents: 2, data: [-1, -1, 1, -1, -1, 1, 1, 1] },
      },
    });
    const radiusDeg = drawnRadiusDeg(disc, camera);
    const radius = radiusDeg * RAD_PER_DEG;
    const { right, up, forward } = axesOf({
      headingDeg: disc.bearingDeg,
      pitchDeg: disc.elevationDeg,
      rollDeg: 0,
    });
    this.mesh.draw(frame, sky, {
      face: [
        ...vec3.scale(right, right, radius),
        ...vec3.scale(up, up, radius * disc.squash),
        ...forward,
      ],
      reach: GLOW_RADII,
      radiusPx: (radiusDeg / degreesPerPoint(camera)) * pixelRatio,
      ...uniforms(),
    });
  }
}

export class SunAndMoon {
  private readonly sun: DiscMesh;
  private readonly moon: DiscMesh;

  constructor(gl: Gl) {
    this.sun = new DiscMesh(gl, sunFragment);
    this.moon = new DiscMesh(gl, mottle + moonFragment);
  }

  draw(frame: PageFrame, sky: SkyState): void {
    this.moon.draw(frame, sky, sky.moon, () => {
      const pole = skyPlacer('catalogue', sky.epochMs, sky.eye)(ECLIPTIC_POLE);
      return {
        lighting: sky.moonLighting,
        north: vec2.normalize([0, 0], relativeTo(sky.moon, pole)),
        litFraction: sky.litFraction,
        night: smoothstep(3, -6, sky.sun.elevationDeg),
      };
    });
    this.sun.draw(frame, sky, sky.sun);
  }
}
