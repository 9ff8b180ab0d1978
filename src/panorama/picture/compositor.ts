import { setUniforms, type ProgramInfo } from 'twgl.js';
import type { Camera } from '../../lib/camera/look';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import { clipMatrix, compile, type Gl } from '../gl';
import fragment from '../shaders/picture.frag.glsl';
import vertex from '../shaders/picture.vert.glsl';
import type { Piece } from './picture';

const FLOATS_PER_CORNER = 5;

function stopsBetween(from: number, to: number, stepDeg: number): number[] {
  const stops = [from];
  for (
    let step = Math.floor(from / stepDeg + 1e-6) + 1;
    step * stepDeg < to - 1e-9;
    step++
  ) {
    stops.push(step * stepDeg);
  }
  stops.push(to);
  return stops;
}

/** Draws shaded pictures through the camera. This is all that a turn costs. */
export class Compositor {
  private readonly program: ProgramInfo;
  private readonly vertexArray: WebGLVertexArrayObject;
  private readonly cornerBuffer: WebGLBuffer;
  private corners: number[] = [];
  private indices: number[] = [];

  constructor(private readonly gl: Gl) {
    this.program = compile(gl, vertex, fragment);
    this.vertexArray = gl.createVertexArray();
    this.cornerBuffer = gl.createBuffer();
    gl.bindVertexArray(this.vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, this.cornerBuffer);
    gl.bindBuffer(gl.ELEMENT_ARRAY_BUFFER, gl.createBuffer());
    for (const [location, size, offset] of [
      [0, 3, 0],
      [1, 2, 3],
    ]) {
      gl.enableVertexAttribArray(location);
      gl.vertexAttribPointer(
        location,
        size,
        gl.FLOAT,
        false,
        FLOATS_PER_CORNER * 4,
        offset * 4,
      );
    }
    gl.bindVertexArray(null);
  }

  draw(camera: Camera, pieces: Piece[], opacity: number): void {
    const { gl } = this;
    const toClip = clipMatrix(camera);
    this.corners = [];
    this.indices = [];
    const ends = pieces.map(piece => this.addMesh(piece, toClip));
    gl.useProgram(this.program.program);
    gl.bindVertexArray(this.vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, this.cornerBuffer);
    gl.bufferData(
      gl.ARRAY_BUFFER,
      new Float32Array(this.corners),
      gl.STREAM_DRAW,
    );
    gl.bufferData(
      gl.ELEMENT_ARRAY_BUFFER,
      new Uint16Array(this.indices),
      gl.STREAM_DRAW,
    );
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    setUniforms(this.program, { opacity });
    pieces.forEach(({ texture }, index) => {
      const first = ends[index - 1] ?? 0;
      setUniforms(this.program, { picture: texture });
      gl.drawElements(
        gl.TRIANGLES,
        ends[index] - first,
        gl.UNSIGNED_SHORT,
        first * 2,
      );
    });
    gl.disable(gl.BLEND);
    gl.bindVertexArray(null);
  }

  /** Corners are projected here, in double precision: a GPU's sine is too rough for a telescope. */
  private addMesh({ spans, shown, meshDeg }: Piece, m: number[]): number {
    const { corners, indices } = this;
    const bearings = stopsBetween(shown.left, shown.right, meshDeg);
    const elevations = stopsBetween(shown.bottom, shown.top, meshDeg);
    const across = bearings.length;
    elevations.forEach((elevationDeg, row) => {
      const level = Math.cos(elevationDeg * RAD_PER_DEG);
      const up = Math.sin(elevationDeg * RAD_PER_DEG);
      bearings.forEach((bearingDeg, column) => {
        const east = Math.sin(bearingDeg * RAD_PER_DEG) * level;
        const north = Math.cos(bearingDeg * RAD_PER_DEG) * level;
        const own = corners.length / FLOATS_PER_CORNER;
        corners.push(
          m[0] * east + m[3] * north + m[6] * up,
          m[1] * east + m[4] * north + m[7] * up,
          m[2] * east + m[5] * north + m[8] * up,
          (bearingDeg - spans.left) / (spans.right - spans.left),
          (elevationDeg - spans.bottom) / (spans.top - spans.bottom),
        );
        if (row > 0 && column > 0) {
          indices.push(
            own,
            own - 1,
            own - across,
            own - 1,
            own - across - 1,
            own - across,
          );
        }
      });
    });
    return indices.length;
  }
}
