import type { LatLon } from '../../lib/geodesy/earth';
import type { TileId } from '../../lib/geodesy/mercator';
import {
  DRAPE_ZOOMS,
  tilesInView,
  WINDOW_TILES,
  windowCorner,
} from '../../lib/imagery/tilePlan';
import { eastM, northM, type GroundFrame } from '../../lib/picture/groundFrame';
import { newTexture, type Gl } from '../gl';
import type { Drape } from '../picture/terrainShader';
import drape from '../shaders/drape.glsl';

const TILE_PX = 256;
const SIDE_PX = WINDOW_TILES * TILE_PX;

interface Slot {
  tile: TileId;
  state: 'awaited' | 'filled' | 'lacking';
}

/** A tile keeps its place in its layer while the window moves over it. */
function placeOf({ z, x, y }: TileId): string {
  return `${z} ${x % WINDOW_TILES} ${y % WINDOW_TILES}`;
}

/** The tiles round the eye, as the layers of one texture of 32 MB. */
export class TileWindows implements Drape {
  readonly source = [
    `#define DRAPE_LAYERS ${DRAPE_ZOOMS.length}`,
    `#define DRAPE_SIDE ${SIDE_PX.toFixed(1)}`,
    drape,
  ].join('\n');

  private readonly texture: WebGLTexture;
  private readonly easel: CanvasRenderingContext2D;
  private corners: TileId[] = [];
  /** Most urgent first. */
  private slots = new Map<string, Slot>();

  constructor(
    private readonly gl: Gl,
    eye: LatLon,
  ) {
    const target = gl.TEXTURE_2D_ARRAY;
    this.texture = newTexture(gl, target, gl.LINEAR);
    gl.texParameteri(target, gl.TEXTURE_WRAP_S, gl.REPEAT);
    gl.texParameteri(target, gl.TEXTURE_WRAP_T, gl.REPEAT);
    gl.texStorage3D(target, 1, gl.RGBA8, SIDE_PX, SIDE_PX, DRAPE_ZOOMS.length);
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_PX;
    this.easel = canvas.getContext('2d', { willReadFrequently: true })!;
    this.centreOn(eye);
  }

  get awaited(): TileId[] {
    return [...this.slots.values()]
      .filter(({ state }) => state === 'awaited')
      .map(({ tile }) => tile);
  }

  /** True if a window has moved. */
  centreOn(eye: LatLon): boolean {
    const corners = DRAPE_ZOOMS.map(z => windowCorner(eye, z));
    if (JSON.stringify(corners) === JSON.stringify(this.corners)) {
      return false;
    }
    this.corners = corners;
    const slots = new Map(
      tilesInView(eye).map((tile): [string, Slot] => [
        placeOf(tile),
        this.slotOf(tile) ?? { tile, state: 'awaited' },
      ]),
    );
    for (const [place, slot] of this.slots) {
      if (slot.state === 'filled' && slots.get(place) !== slot) {
        this.upload(slot.tile, null);
      }
    }
    this.slots = slots;
    return true;
  }

  /** Null if there is no picture of it. False if the tile is not awaited. */
  receive(tile: TileId, picture: HTMLImageElement | null): boolean {
    const slot = this.slotOf(tile);
    if (slot?.state !== 'awaited') {
      return false;
    }
    slot.state = picture ? 'filled' : 'lacking';
    if (picture) {
      this.upload(tile, picture);
    }
    return true;
  }

  awaitLacking(): void {
    for (const slot of this.slots.values()) {
      slot.state = slot.state === 'lacking' ? 'awaited' : slot.state;
    }
  }

  uniforms(frame: GroundFrame): Record<string, unknown> {
    const centres = this.corners.map(({ z, x, y }) => ({
      columns: 2 ** z,
      x: x + WINDOW_TILES / 2,
      y: y + WINDOW_TILES / 2,
    }));
    return {
      drapeTiles: this.texture,
      drapeWindows: centres.flatMap(({ columns, x, y }) => [
        eastM(frame, x / columns),
        northM(frame, y / columns),
        (frame.worldM * WINDOW_TILES) / columns,
      ]),
      drapeCentres: centres.flatMap(({ x, y }) =>
        [x, y].map(tiles => (tiles / WINDOW_TILES) % 1),
      ),
    };
  }

  release(): void {
    this.gl.deleteTexture(this.texture);
  }

  private slotOf(tile: TileId): Slot | undefined {
    const slot = this.slots.get(placeOf(tile));
    return slot?.tile.x === tile.x && slot.tile.y === tile.y ? slot : undefined;
  }

  /** Through a canvas, which brings tiles of any size to ours. Null clears the tile's place. */
  private upload({ z, x, y }: TileId, picture: HTMLImageElement | null): void {
    const { gl, easel } = this;
    easel.clearRect(0, 0, TILE_PX, TILE_PX);
    if (picture) {
      easel.drawImage(picture, 0, 0, TILE_PX, TILE_PX);
    }
    gl.bindTexture(gl.TEXTURE_2D_ARRAY, this.texture);
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
    gl.texSubImage3D(
      gl.TEXTURE_2D_ARRAY,
      0,
      (x % WINDOW_TILES) * TILE_PX,
      (y % WINDOW_TILES) * TILE_PX,
      DRAPE_ZOOMS.indexOf(z),
      TILE_PX,
      TILE_PX,
      1,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      easel.canvas,
    );
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, false);
  }
}
