import { createProgramInfo, type ProgramInfo } from 'twgl.js';
import type { Camera } from '../lib/camera/look';
import { axesOf, focalLengthPt } from '../lib/camera/projection';

export type Gl = WebGL2RenderingContext;

const PREAMBLE =
  '#version 300 es\nprecision highp float;\nprecision highp int;\n';

export function compile(
  gl: Gl,
  vertex: string,
  ...fragmentParts: string[]
): ProgramInfo {
  const sources = [PREAMBLE + vertex, PREAMBLE + fragmentParts.join('\n')];
  return createProgramInfo(gl, sources, message => {
    throw new Error(message);
  });
}

/** An empty texture that clamps at its edges. */
export function newTexture(
  gl: Gl,
  target: GLenum,
  filter: GLenum,
): WebGLTexture {
  const texture = gl.createTexture();
  gl.bindTexture(target, texture);
  gl.texParameteri(target, gl.TEXTURE_MIN_FILTER, filter);
  gl.texParameteri(target, gl.TEXTURE_MAG_FILTER, filter);
  gl.texParameteri(target, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(target, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}

export function newPicture(
  gl: Gl,
  width: number,
  height: number,
): WebGLTexture {
  const texture = newTexture(gl, gl.TEXTURE_2D, gl.LINEAR);
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, width, height);
  return texture;
}

/** A column-major 3×3 matrix from east, north, up to clip x, clip y and depth. */
export function clipMatrix(camera: Camera): number[] {
  const { right, up, forward } = axesOf(camera);
  const focalPt = focalLengthPt(camera);
  return [0, 1, 2].flatMap(axis => [
    (right[axis] * 2 * focalPt) / camera.widthPt,
    (up[axis] * 2 * focalPt) / camera.heightPt,
    forward[axis],
  ]);
}
