import { createProgramInfoFromProgram, type ProgramInfo } from 'twgl.js';
import type { Camera } from '../lib/camera/look';
import { axesOf, focalLengthPt } from '../lib/camera/projection';

export type Gl = WebGL2RenderingContext;

const PREAMBLE =
  '#version 300 es\nprecision highp float;\nprecision highp int;\n';

/** Asking about a program waits for its compiler, so nothing is asked until it is used. */
class Program implements ProgramInfo {
  readonly program: WebGLProgram;
  private linked: ProgramInfo | null = null;

  constructor(
    private readonly gl: Gl,
    sources: [type: GLenum, source: string][],
  ) {
    this.program = gl.createProgram();
    for (const [type, source] of sources) {
      const shader = gl.createShader(type)!;
      gl.shaderSource(shader, PREAMBLE + source);
      gl.compileShader(shader);
      gl.attachShader(this.program, shader);
      // It goes when its program does.
      gl.deleteShader(shader);
    }
    gl.linkProgram(this.program);
  }

  get uniformSetters(): ProgramInfo['uniformSetters'] {
    return this.info.uniformSetters;
  }

  get uniformLocations(): ProgramInfo['uniformLocations'] {
    return this.info.uniformLocations;
  }

  get attribSetters(): ProgramInfo['attribSetters'] {
    return this.info.attribSetters;
  }

  get attribLocations(): ProgramInfo['attribLocations'] {
    return this.info.attribLocations;
  }

  private get info(): ProgramInfo {
    const { gl, program } = this;
    if (!this.linked && !gl.getProgramParameter(program, gl.LINK_STATUS)) {
      const logs = gl
        .getAttachedShaders(program)
        ?.map(shader => gl.getShaderInfoLog(shader));
      throw new Error(
        `A shader did not compile: ${gl.getProgramInfoLog(program)} ${logs}`,
      );
    }
    return (this.linked ??= createProgramInfoFromProgram(gl, program));
  }
}

export function compile(
  gl: Gl,
  vertex: string,
  ...fragmentParts: string[]
): ProgramInfo {
  return new Program(gl, [
    [gl.VERTEX_SHADER, vertex],
    [gl.FRAGMENT_SHADER, fragmentParts.join('\n')],
  ]);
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
