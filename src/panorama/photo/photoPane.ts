import { setUniforms, type ProgramInfo } from 'twgl.js';
import { paneOf, pinnedAt, type PhotoPose } from '../../lib/photo/pose';
import type { Feature, PageFrame, PageParts } from '../feature';
import { clipMatrix, compile, newTexture } from '../gl';
import type { ToPage } from '../messages';
import fragment from '../shaders/picture.frag.glsl';
import vertex from './photo.vert.glsl';

/** Both skylines show, the photo's a little the stronger. */
const OPACITY = 0.6;

/** The user's photo, translucent, between the terrain and the labels. */
export class PhotoPane implements Feature {
  private program: ProgramInfo | null = null;
  private pose: PhotoPose | null = null;
  private received = '';
  private decoding: HTMLImageElement | null = null;
  private shown: { texture: WebGLTexture; aspect: number } | null = null;

  constructor(private readonly parts: PageParts) {}

  get busy(): boolean {
    return this.pose !== null && this.shown === null;
  }

  hear(message: ToPage): void {
    if (message.type === 'photoSlice') {
      this.received += message.base64;
      if (message.last) {
        this.decode(this.received);
        this.received = '';
      }
    } else if (message.type === 'photoPose') {
      this.pose = message.pose;
      if (!message.pose) {
        this.discard();
      }
      this.parts.redraw();
    }
  }

  drawOnLand({ camera }: PageFrame): void {
    const { pose, shown } = this;
    if (!pose || !shown) {
      return;
    }
    const { gl } = this.parts;
    this.program ??= compile(gl, vertex, fragment);
    gl.useProgram(this.program.program);
    setUniforms(this.program, {
      ...paneOf(pinnedAt(pose, camera), shown.aspect),
      toClip: clipMatrix(camera),
      picture: shown.texture,
      opacity: OPACITY,
    });
    gl.enable(gl.BLEND);
    gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
    gl.disable(gl.BLEND);
  }

  private decode(base64: string): void {
    this.discard();
    const image = new Image();
    this.decoding = image;
    image.onload = () => this.show(image);
    image.onerror = () => this.parts.toApp({ type: 'photoUnreadable' });
    image.src = `data:image/jpeg;base64,${base64}`;
  }

  private show(image: HTMLImageElement): void {
    const { gl, redraw } = this.parts;
    // Android's copy keeps its orientation tag, which a 2D canvas obeys in every engine.
    const upright = document.createElement('canvas');
    upright.width = image.naturalWidth;
    upright.height = image.naturalHeight;
    upright.getContext('2d')!.drawImage(image, 0, 0);
    const texture = newTexture(gl, gl.TEXTURE_2D, gl.LINEAR);
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.RGBA,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      upright,
    );
    gl.generateMipmap(gl.TEXTURE_2D);
    gl.texParameteri(
      gl.TEXTURE_2D,
      gl.TEXTURE_MIN_FILTER,
      gl.LINEAR_MIPMAP_LINEAR,
    );
    this.shown = { texture, aspect: upright.width / upright.height };
    this.decoding = null;
    redraw();
  }

  private discard(): void {
    if (this.decoding) {
      this.decoding.onload = this.decoding.onerror = null;
    }
    this.parts.gl.deleteTexture(this.shown?.texture ?? null);
    this.decoding = this.shown = null;
  }
}
