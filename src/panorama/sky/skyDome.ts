import {
  createBufferInfoFromArrays,
  createVertexArrayInfo,
  drawBufferInfo,
  setAttribInfoBufferFromArray,
  setUniforms,
  type BufferInfo,
  type ProgramInfo,
  type VertexArrayInfo,
} from 'twgl.js';
import type { Camera } from '../../lib/camera/look';
import { toVector } from '../../lib/camera/projection';
import { skyColour, type Daylight } from '../../lib/sky/daylight';
import { clipMatrix, compile, type Gl } from '../gl';
import dither from '../shaders/dither.glsl';
import fragment from '../shaders/sky.frag.glsl';
import vertex from '../shaders/sky.vert.glsl';

const BEARINGS = 36;
/** Over the horizon; close together where the colour changes fast. */
const RINGS_DEG = [
  -90, -45, -10, 0, 2, 4, 6, 8, 10, 13, 16, 20, 24, 29, 35, 43, 53, 68, 100,
];

function domeTriangles(): number[] {
  const indices = [];
  for (let ring = 0; ring < RINGS_DEG.length - 1; ring++) {
    for (let step = 0; step < BEARINGS; step++) {
      const left = ring * BEARINGS + step;
      const right = ring * BEARINGS + ((step + 1) % BEARINGS);
      indices.push(
        left,
        right,
        left + BEARINGS,
        right,
        right + BEARINGS,
        left + BEARINGS,
      );
    }
  }
  return indices;
}

/** The sky, as a mesh coloured at its corners. */
export class SkyDome {
  private readonly program: ProgramInfo;
  private readonly buffers: BufferInfo;
  private vertices: VertexArrayInfo | null = null;
  private daylight: Daylight | null = null;
  private horizonDeg = 0;

  constructor(private readonly gl: Gl) {
    const corners = RINGS_DEG.length * BEARINGS * 3;
    this.program = compile(gl, vertex, dither, fragment);
    this.buffers = createBufferInfoFromArrays(gl, {
      direction: { numComponents: 3, data: corners },
      colour: { numComponents: 3, data: corners },
      indices: domeTriangles(),
    });
  }

  draw(camera: Camera, daylight: Daylight, horizonDeg: number): void {
    const { gl } = this;
    if (
      daylight !== this.daylight ||
      Math.abs(horizonDeg - this.horizonDeg) > 0.1
    ) {
      this.paint(daylight, horizonDeg);
    }
    this.vertices ??= createVertexArrayInfo(gl, this.program, this.buffers);
    gl.useProgram(this.program.program);
    setUniforms(this.program, { toClip: clipMatrix(camera) });
    gl.bindVertexArray(this.vertices.vertexArrayObject ?? null);
    drawBufferInfo(gl, this.vertices);
    gl.bindVertexArray(null);
  }

  private paint(daylight: Daylight, horizonDeg: number): void {
    this.daylight = daylight;
    this.horizonDeg = horizonDeg;
    const corners = RINGS_DEG.flatMap(overDeg =>
      Array.from({ length: BEARINGS }, (_, step) => ({
        bearingDeg: daylight.sun.bearingDeg + (step * 360) / BEARINGS,
        elevationDeg: Math.max(-90, Math.min(90, overDeg + horizonDeg)),
      })),
    );
    const { direction, colour } = this.buffers.attribs!;
    setAttribInfoBufferFromArray(this.gl, direction, corners.flatMap(toVector));
    setAttribInfoBufferFromArray(
      this.gl,
      colour,
      corners.flatMap(corner => skyColour(daylight, corner, horizonDeg)),
    );
  }
}
