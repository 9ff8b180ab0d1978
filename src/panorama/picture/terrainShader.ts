import { setUniforms, type ProgramInfo } from 'twgl.js';
import { toVector } from '../../lib/camera/projection';
import {
  dropM,
  horizonDeg,
  RAD_PER_DEG,
  wrap180,
} from '../../lib/geodesy/earth';
import { mercatorX, mercatorY, worldWidthM } from '../../lib/geodesy/mercator';
import { TILE_APRON, TILE_NODES } from '../../lib/pack/heightTile';
import { climateAt } from '../../lib/picture/climate';
import { columnBearing, type PixelGrid } from '../../lib/picture/depthMap';
import { eastM, northM, type GroundFrame } from '../../lib/picture/groundFrame';
import {
  LIGHT_FINEST_CELL_M,
  LIGHT_LEVEL_RATIO,
  LIGHT_LEVELS,
  LIGHT_SIDE,
  type LightMap,
} from '../../lib/picture/lightMap';
import { HUMMOCKS } from '../../lib/picture/hummocks';
import { NOISE_CELLS, NOISE_SIDE } from '../../lib/picture/noise';
import { SURFACE_SLOTS } from '../../lib/picture/surface';
import { skyColour, toLinear } from '../../lib/sky/daylight';
import { compile, newPicture, newTexture, type Gl } from '../gl';
import cover from '../shaders/cover.glsl';
import detail from '../shaders/detail.glsl';
import dither from '../shaders/dither.glsl';
import ground from '../shaders/ground.glsl';
import light from '../shaders/light.glsl';
import surroundings from '../shaders/surroundings.glsl';
import terrain from '../shaders/terrain.frag.glsl';
import viewport from '../shaders/viewport.vert.glsl';
import type { DepthReply } from '../worker/protocol';
import type { Stage } from './stage';

const HORIZON_STOPS = 13;

const CONSTANTS = [
  ...Object.entries({ SURFACE_SLOTS, HORIZON_STOPS }),
  ...Object.entries({
    TILE_APRON,
    TILE_NODES,
    NOISE_CELLS,
    LIGHT_SIDE,
    LIGHT_LEVELS,
    LIGHT_LEVEL_RATIO,
  }).map(([name, value]) => [name, value.toFixed(1)]),
  ...Object.entries(HUMMOCKS).map(([name, value]) => [
    `HUMMOCKS_${name}`,
    `float(${value})`,
  ]),
]
  .map(([name, value]) => `#define ${name} ${value}`)
  .join('\n');

type Uniforms = Record<string, unknown>;

/** Pictures that take the place of the ground's own colours. */
export interface Drape {
  /** GLSL that defines `DRAPE_LAYERS` and `addImagery`. */
  readonly source: string;
  uniforms(frame: GroundFrame): Uniforms;
}

function stageUniforms({ eye, daylight }: Stage): Uniforms {
  const { sun, sunLight, skyLight, dusk, night, haze } = daylight;
  const elevationDeg = horizonDeg(eye.eleM);
  const horizonColours = Array.from({ length: HORIZON_STOPS }, (_, stop) => {
    const bearingDeg = sun.bearingDeg + (180 * stop) / (HORIZON_STOPS - 1);
    return toLinear(
      skyColour(daylight, { bearingDeg, elevationDeg }, elevationDeg),
    );
  });
  return {
    ...climateAt(eye.lat),
    poleward: Math.tanh(eye.lat / 15),
    sunward: toVector(sun),
    sunLight,
    skyLight,
    dusk,
    night,
    nearHaze: toLinear(haze),
    horizonColours: horizonColours.flat(),
    dropPerM2: dropM(1),
  };
}

/** Without a map, every point lies beyond its edge, in the open sun. */
function lightUniforms(
  map: Omit<LightMap, 'bytes'> | null,
  frame: GroundFrame,
): Uniforms {
  if (!map) {
    return { lightCentre: [1e8, 1e8], lightAxes: [1, 0, 0, 1] };
  }
  const { centre, sun } = map;
  const cellsPerM =
    worldWidthM(centre.lat) / frame.worldM / LIGHT_FINEST_CELL_M;
  const east = Math.sin(sun.bearingDeg * RAD_PER_DEG) * cellsPerM;
  const north = Math.cos(sun.bearingDeg * RAD_PER_DEG) * cellsPerM;
  return {
    lightCentre: [
      eastM(frame, mercatorX(centre.lon)),
      northM(frame, mercatorY(centre.lat)),
    ],
    lightAxes: [-east, north, -north, -east],
  };
}

/** Turns depth maps into pictures. */
export class TerrainShader {
  private readonly framebuffer: WebGLFramebuffer;
  private readonly depthMap: WebGLTexture;
  private readonly surfaces: WebGLTexture;
  private lightMap: WebGLTexture | null = null;
  private noiseTexture: WebGLTexture | null = null;
  private lit: Omit<LightMap, 'bytes'> | null = null;
  private drape: Drape | null = null;
  private frame: GroundFrame | null = null;
  private program: ProgramInfo;
  private uniforms: Uniforms = {};

  /** It starts with a draft shader, which compiles in a fraction of the time. */
  constructor(private readonly gl: Gl) {
    this.framebuffer = gl.createFramebuffer();
    this.depthMap = newTexture(gl, gl.TEXTURE_2D, gl.NEAREST);
    this.surfaces = this.newLayers(TILE_NODES, SURFACE_SLOTS);
    this.program = this.build();
  }

  /** Switches to full shading. */
  enrich(noise: Uint8Array): void {
    const { gl } = this;
    this.noiseTexture = newTexture(gl, gl.TEXTURE_2D, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.REPEAT);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.REPEAT);
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.RGBA8,
      NOISE_SIDE,
      NOISE_SIDE,
      0,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      noise,
    );
    this.lightMap = this.newLayers(LIGHT_SIDE, LIGHT_LEVELS);
    this.rebuild();
  }

  /** A program of its own, so that plain terrain pays nothing for it. True if that is a change. */
  setDrape(drape: Drape | null): boolean {
    const changes = drape !== this.drape;
    if (changes) {
      this.drape = drape;
      this.rebuild();
    }
    return changes;
  }

  /** Only after `enrich`. */
  setLightMap({ bytes, centre, sun }: LightMap): void {
    this.lit = { centre, sun };
    this.fillLayers(this.lightMap, LIGHT_SIDE, 0, LIGHT_LEVELS, bytes);
  }

  uploadSurfaces({ uploads }: DepthReply): void {
    for (const { slot, bytes } of uploads) {
      this.fillLayers(this.surfaces, TILE_NODES, slot, 1, bytes);
    }
  }

  /** Sets the depth map that `shade` works from. */
  load(reply: DepthReply, grid: PixelGrid, stage: Stage): void {
    const { gl } = this;
    const { rect, rows, columns } = grid;
    gl.bindTexture(gl.TEXTURE_2D, this.depthMap);
    gl.pixelStorei(gl.UNPACK_ROW_LENGTH, rows);
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.RGBA32UI,
      reply.skyRow,
      columns,
      0,
      gl.RGBA_INTEGER,
      gl.UNSIGNED_INT,
      reply.words,
    );
    gl.pixelStorei(gl.UNPACK_ROW_LENGTH, 0);
    const rowDeg = (rect.top - rect.bottom) / rows;
    const inRadians = (degs: number[]): number[] =>
      degs.map(deg => deg * RAD_PER_DEG);
    this.frame = stage.frame;
    this.uniforms = {
      ...stageUniforms(stage),
      ...lightUniforms(this.lit, stage.frame),
      eyeM: reply.eye.eleM,
      placements: reply.placements,
      skyRow: reply.skyRow,
      firstAngles: inRadians([
        wrap180(columnBearing(grid, 0)),
        rect.bottom + rowDeg / 2,
      ]),
      angleStep: inRadians([(rect.right - rect.left) / columns, rowDeg]),
    };
  }

  shade(
    picture: WebGLTexture,
    width: number,
    height: number,
    firstRow: number,
  ): void {
    const { gl } = this;
    gl.bindFramebuffer(gl.FRAMEBUFFER, this.framebuffer);
    gl.framebufferTexture2D(
      gl.FRAMEBUFFER,
      gl.COLOR_ATTACHMENT0,
      gl.TEXTURE_2D,
      picture,
      0,
    );
    gl.viewport(0, 0, width, height);
    gl.useProgram(this.program.program);
    setUniforms(this.program, {
      ...this.uniforms,
      ...(this.frame && this.drape?.uniforms(this.frame)),
      depthMap: this.depthMap,
      surfaces: this.surfaces,
      lightMap: this.lightMap,
      noiseTexture: this.noiseTexture,
      firstRow,
    });
    gl.drawArrays(gl.TRIANGLES, 0, 3);
  }

  /** Drivers finish compiling at the first draw: this has them do it while the worker is busy. */
  warmUp(): void {
    const pixel = newPicture(this.gl, 1, 1);
    this.shade(pixel, 1, 1, 0);
    this.gl.deleteTexture(pixel);
    this.gl.flush();
  }

  private build(): ProgramInfo {
    const mode = this.noiseTexture ? '' : '#define DRAFT';
    const land = [
      ground,
      detail,
      surroundings,
      cover,
      this.drape?.source ?? '',
    ];
    return compile(
      this.gl,
      viewport,
      mode,
      CONSTANTS,
      ...land,
      light,
      dither,
      terrain,
    );
  }

  private rebuild(): void {
    this.gl.deleteProgram(this.program.program);
    this.program = this.build();
  }

  private newLayers(side: number, layers: number): WebGLTexture {
    const { gl } = this;
    const texture = newTexture(gl, gl.TEXTURE_2D_ARRAY, gl.LINEAR);
    gl.texStorage3D(gl.TEXTURE_2D_ARRAY, 1, gl.RGBA8, side, side, layers);
    return texture;
  }

  private fillLayers(
    texture: WebGLTexture | null,
    side: number,
    first: number,
    layers: number,
    bytes: Uint8Array,
  ): void {
    const { gl } = this;
    gl.bindTexture(gl.TEXTURE_2D_ARRAY, texture);
    gl.texSubImage3D(
      gl.TEXTURE_2D_ARRAY,
      0,
      0,
      0,
      first,
      side,
      side,
      layers,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      bytes,
    );
  }
}
