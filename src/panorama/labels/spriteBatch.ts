import { setUniforms, type ProgramInfo } from 'twgl.js';
import type { ScreenRect } from '../../lib/camera/look';
import { RAD_PER_DEG } from '../../lib/geodesy/earth';
import { compile } from '../gl';
import fragmentShader from './sprite.frag.glsl';
import vertexShader from './sprite.vert.glsl';
import { ATLAS_HEIGHT_PX, ATLAS_WIDTH_PX, type Sprite } from './spriteAtlas';

/** Red, green, blue and opacity, from 0 to 1, not premultiplied. */
export type Tint = readonly [number, number, number, number];

/** Each quad is three vec4: where it goes, where it comes from, and its tint. */
const ATTRIBUTES = 3;
const FLOATS_PER_QUAD = 4 * ATTRIBUTES;

/** Collects tinted sprites and draws them over the screen in one call. */
export class SpriteBatch {
  private readonly program: ProgramInfo;
  private readonly vertexArray: WebGLVertexArrayObject;
  private readonly buffer: WebGLBuffer;
  private readonly quads: number[] = [];

  constructor(private readonly gl: WebGL2RenderingContext) {
    this.program = compile(gl, vertexShader, fragmentShader);
    this.vertexArray = gl.createVertexArray();
    this.buffer = gl.createBuffer();
    gl.bindVertexArray(this.vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, this.buffer);
    for (let index = 0; index < ATTRIBUTES; index++) {
      gl.enableVertexAttribArray(index);
      gl.vertexAttribPointer(
        index,
        4,
        gl.FLOAT,
        false,
        4 * FLOATS_PER_QUAD,
        16 * index,
      );
      gl.vertexAttribDivisor(index, 1);
    }
    gl.bindVertexArray(null);
  }

  clear(): void {
    this.quads.length = 0;
  }

  /** `to` is in device pixels, before the roll. */
  add(sprite: Sprite, to: ScreenRect, tint: Tint, opacity: number): void {
    const alpha = tint[3] * opacity;
    this.quads.push(to.x, to.y, to.width, to.height);
    this.quads.push(sprite.x, sprite.y, sprite.width, sprite.height);
    this.quads.push(tint[0] * alpha, tint[1] * alpha, tint[2] * alpha, alpha);
  }

  draw(atlas: WebGLTexture, rollDeg: number): void {
    const { gl, quads } = this;
    if (quads.length === 0) {
      return;
    }
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    gl.disable(gl.DEPTH_TEST);
    gl.disable(gl.CULL_FACE);
    gl.disable(gl.SCISSOR_TEST);
    gl.enable(gl.BLEND);
    gl.blendEquation(gl.FUNC_ADD);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.useProgram(this.program.program);
    setUniforms(this.program, {
      atlas,
      atlasPx: [ATLAS_WIDTH_PX, ATLAS_HEIGHT_PX],
      screenPx: [gl.drawingBufferWidth, gl.drawingBufferHeight],
      roll: [Math.cos(rollDeg * RAD_PER_DEG), Math.sin(rollDeg * RAD_PER_DEG)],
    });
    gl.bindVertexArray(this.vertexArray);
    gl.bindBuffer(gl.ARRAY_BUFFER, this.buffer);
    gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(quads), gl.STREAM_DRAW);
    gl.drawArraysInstanced(
      gl.TRIANGLE_STRIP,
      0,
      4,
      quads.length / FLOATS_PER_QUAD,
    );
    gl.bindVertexArray(null);
    gl.disable(gl.BLEND);
  }
}
