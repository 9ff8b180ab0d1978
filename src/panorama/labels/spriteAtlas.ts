import { createTexture } from 'twgl.js';

/** A picture in the atlas, in device pixels. */
export interface Sprite {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A picture yet to be painted, from the top left of a cleared canvas. */
export interface Artwork {
  width: number;
  height: number;
  paint(canvas: CanvasRenderingContext2D): void;
}

export const ATLAS_WIDTH_PX = 2048;
export const ATLAS_HEIGHT_PX = 1024;
const MAX_SPRITE_PX = { width: 1280, height: 160 };
/** Shelves come in steps of this height, so that similar sprites share one. */
const SHELF_STEP_PX = 8;
/** Cleared round each sprite, or filtering would pick up what lay there before. */
const GUTTER_PX = 1;
const NO_SPRITE: Sprite = { x: 0, y: 0, width: 0, height: 0 };

/** Paints each picture once, on first use, into one texture. */
export class SpriteAtlas {
  readonly texture: WebGLTexture;
  /** Also good for measuring text. */
  readonly canvas: CanvasRenderingContext2D;
  /** A sprite found no room since the last `clear`. */
  overflowed = false;
  private readonly sprites = new Map<string, Sprite>();
  /** The next free spot on the open shelf of each height. */
  private readonly shelves = new Map<number, { x: number; y: number }>();
  private usedHeight = 0;

  constructor(private readonly gl: WebGL2RenderingContext) {
    const element = Object.assign(
      document.createElement('canvas'),
      MAX_SPRITE_PX,
    );
    const canvas = element.getContext('2d', { willReadFrequently: true });
    if (!canvas) {
      throw new Error('Labels need a 2D canvas, and none could be made.');
    }
    canvas.translate(GUTTER_PX, GUTTER_PX);
    this.canvas = canvas;
    this.texture = createTexture(gl, {
      width: ATLAS_WIDTH_PX,
      height: ATLAS_HEIGHT_PX,
      minMag: gl.LINEAR,
      wrap: gl.CLAMP_TO_EDGE,
      auto: false,
    });
  }

  clear(): void {
    this.sprites.clear();
    this.shelves.clear();
    this.usedHeight = 0;
    this.overflowed = false;
  }

  sprite(key: string, design: () => Artwork): Sprite {
    let sprite = this.sprites.get(key);
    if (!sprite) {
      sprite = this.add(design());
      this.sprites.set(key, sprite);
    }
    return sprite;
  }

  private add({ width, height, paint }: Artwork): Sprite {
    const cell = this.reserve(width + 2 * GUTTER_PX, height + 2 * GUTTER_PX);
    if (!cell) {
      this.overflowed = true;
      return NO_SPRITE;
    }
    const { gl, canvas } = this;
    canvas.clearRect(-GUTTER_PX, -GUTTER_PX, cell.width, cell.height);
    paint(canvas);
    gl.bindTexture(gl.TEXTURE_2D, this.texture);
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
    gl.texSubImage2D(
      gl.TEXTURE_2D,
      0,
      cell.x,
      cell.y,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      canvas.getImageData(0, 0, cell.width, cell.height),
    );
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, false);
    return { x: cell.x + GUTTER_PX, y: cell.y + GUTTER_PX, width, height };
  }

  private reserve(width: number, height: number): Sprite | null {
    const shelfHeight = Math.ceil(height / SHELF_STEP_PX) * SHELF_STEP_PX;
    let shelf = this.shelves.get(shelfHeight);
    if (!shelf || shelf.x + width > ATLAS_WIDTH_PX) {
      if (this.usedHeight + shelfHeight > ATLAS_HEIGHT_PX) {
        return null;
      }
      shelf = { x: 0, y: this.usedHeight };
      this.shelves.set(shelfHeight, shelf);
      this.usedHeight += shelfHeight;
    }
    shelf.x += width;
    return { x: shelf.x - width, y: shelf.y, width, height };
  }
}
