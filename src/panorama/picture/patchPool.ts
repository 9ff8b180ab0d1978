import { PATCH_PX } from '../../lib/picture/patchGrid';
import { newPicture, type Gl } from '../gl';

/** 256 KB each. Enough for a whole turn at ordinary zoom, also in a deep valley, and the coarse ring. */
const CAPACITY = 400;

export interface Patch {
  texture: WebGLTexture;
  /** Called when the pool takes the texture back. */
  evict(): void;
}

/** The textures of shaded patches. When they run out, the longest unused one is taken back. */
export class PatchPool {
  /** In order of last use. */
  private readonly held = new Set<Patch>();
  private readonly spare: WebGLTexture[] = [];

  constructor(private readonly gl: Gl) {}

  take(evict: () => void): Patch {
    if (this.spare.length === 0 && this.held.size >= CAPACITY) {
      const [oldest] = this.held;
      oldest.evict();
      this.giveBack(oldest);
    }
    const texture = this.spare.pop() ?? newPicture(this.gl, PATCH_PX, PATCH_PX);
    const patch = { texture, evict };
    this.held.add(patch);
    return patch;
  }

  touch(patch: Patch): void {
    this.held.delete(patch);
    this.held.add(patch);
  }

  giveBack(patch: Patch): void {
    this.held.delete(patch);
    this.spare.push(patch.texture);
  }
}
