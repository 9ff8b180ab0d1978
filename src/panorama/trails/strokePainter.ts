import { setUniforms, type ProgramInfo } from 'twgl.js';
import { FLOATS_PER_CORNER } from '../../lib/lines/strokes';
import { lerp } from '../../lib/maths';
import { compile, type Gl } from '../gl';
import type { Stage } from '../picture/stage';
import fragment from './stroke.frag.glsl';
import vertex from './stroke.vert.glsl';

const CORNER_BYTES = FLOATS_PER_CORNER * 4;
/** Where each attribute begins, in corners: four places in a row, and the second's colour. */
const ATTRIBUTE_STARTS = [0, 1, 2, 3, 1.5];
const NIGHT_BRIGHTNESS = 0.6;

/** Draws lines into a picture of the terrain that has just been shaded. */
export class StrokePainter {
  private kit: {
    program: ProgramInfo;
    vertexArray: WebGLVertexArrayObject;
    buffer: WebGLBuffer;
  } | null = null;
  private loaded: Float32Array | null = null;

  constructor(private readonly gl: Gl) {}

  /** Into the bound framebuffer, which holds the strokes' grid from `firstRow` up. */
  paint(
    strokes: Float32Array,
    { daylight }: Stage,
    sizePx: [number, number],
    firstRow: number,
  ): void {
    const { gl } = this;
    const legs = strokes.length / FLOATS_PER_CORNER - 3;
    if (legs < 1) {
      return;
    }
    const { program, vertexArray, buffer } = (this.kit ??= this.build());
    if (strokes !== this.loaded) {
      this.loaded = strokes;
      gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
      gl.bufferData(gl.ARRAY_BUFFER, strokes, gl.STREAM_DRAW);
    }
    gl.useProgram(program.program);
    setUniforms(program, {
      sizePx,
      firstRow,
      brightness: lerp(1, NIGHT_BRIGHTNESS, daylight.night),
    });
    gl.bindVertexArray(vertexArray);
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, 4, legs);
    gl.disable(gl.BLEND);
    gl.bindVertexArray(null);
  }

  private build(): NonNullable<StrokePainter['kit']> {
    const { gl } = this;
    const vertexArray = gl.createVertexArray();
    const buffer = gl.createBuffer();
    gl.bindVertexArray(vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
    ATTRIBUTE_STARTS.forEach((start, location) => {
      gl.enableVertexAttribArray(location);
      gl.vertexAttribPointer(
        location,
        4,
        gl.FLOAT,
        false,
        CORNER_BYTES,
        start * CORNER_BYTES,
      );
      gl.vertexAttribDivisor(location, 1);
    });
    return { program: compile(gl, vertex, fragment), vertexArray, buffer };
  }
}
