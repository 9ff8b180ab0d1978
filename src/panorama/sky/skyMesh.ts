import {
  createBufferInfoFromArrays,
  createVertexArrayInfo,
  drawBufferInfo,
  setAttribInfoBufferFromArray,
  setUniforms,
  type Arrays,
  type BufferInfo,
  type ProgramInfo,
  type VertexArrayInfo,
} from 'twgl.js';
import { toVector } from '../../lib/camera/projection';
import { horizonDeg, RAD_PER_DEG } from '../../lib/geodesy/earth';
import { refracted } from '../../lib/sky/refraction';
import { degreesPerPoint, type SkyState } from '../../lib/sky/skyState';
import { skyPlacer, type SkyFrame, type SkyPoint } from '../../lib/sky/sphere';
import type { PageFrame } from '../feature';
import { clipMatrix, compile, type Gl } from '../gl';
import dither from '../shaders/dither.glsl';
import horizon from './shaders/horizon.glsl';
import onSky from './shaders/onSky.glsl';

export interface MeshParts {
  vertex: string;
  fragment: string;
  primitive: GLenum;
  /** Attributes that never change, and the indices. */
  arrays: Arrays;
  /** Points that turn with the sky, one for each vertex: its attribute `direction`. */
  fixed?: { frame: SkyFrame; points: SkyPoint[] };
}

/** The triangles of a strip whose vertices come in pairs, from `first` up to `end`. */
export function stripIndices(first: number, end: number): number[] {
  return Array.from({ length: end - first - 2 }, (_, step) =>
    [0, 1, 2].map(corner => first + step + corner),
  ).flat();
}

/** Something laid over the sky's colour. */
export class SkyMesh {
  private readonly program: ProgramInfo;
  private readonly buffers: BufferInfo;
  private readonly vertices: VertexArrayInfo;
  private placedFor: SkyState | null = null;

  constructor(
    private readonly gl: Gl,
    private readonly parts: MeshParts,
  ) {
    const { vertex, fragment, arrays, fixed } = parts;
    this.program = compile(gl, onSky + vertex, dither, horizon, fragment);
    this.buffers = createBufferInfoFromArrays(gl, {
      ...arrays,
      ...(fixed && {
        direction: { numComponents: 3, data: fixed.points.length * 3 },
      }),
    });
    this.vertices = createVertexArrayInfo(gl, this.program, this.buffers);
  }

  draw(
    { camera, eye, pixelRatio }: PageFrame,
    sky: SkyState,
    uniforms: object,
  ): void {
    const { gl } = this;
    this.place(sky);
    gl.useProgram(this.program.program);
    setUniforms(this.program, {
      toClip: clipMatrix(camera),
      horizonSine: Math.sin(horizonDeg(eye.eleM) * RAD_PER_DEG),
      pixelRadians: (degreesPerPoint(camera) * RAD_PER_DEG) / pixelRatio,
      ...uniforms,
    });
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.bindVertexArray(this.vertices.vertexArrayObject ?? null);
    drawBufferInfo(gl, this.vertices, this.parts.primitive);
    gl.bindVertexArray(null);
    gl.disable(gl.BLEND);
  }

  /** In double precision, since a GPU's sine is too rough for a telescope. */
  private place(sky: SkyState): void {
    const { fixed } = this.parts;
    if (!fixed || sky === this.placedFor) {
      return;
    }
    this.placedFor = sky;
    const placed = skyPlacer(fixed.frame, sky.epochMs, sky.eye);
    const directions = new Float32Array(fixed.points.length * 3);
    fixed.points.forEach((point, index) =>
      directions.set(
        toVector(refracted(placed(point), sky.eye.eleM)),
        index * 3,
      ),
    );
    setAttribInfoBufferFromArray(
      this.gl,
      this.buffers.attribs!.direction,
      directions,
    );
  }
}
