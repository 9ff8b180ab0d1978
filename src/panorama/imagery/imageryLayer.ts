import type { TileId } from '../../lib/geodesy/mercator';
import { MAX_TILE_SIDE_PX, pictureUrl } from '../../lib/imagery/picture';
import type { Feature, PageParts } from '../feature';
import type { ToPage } from '../messages';
import { TileWindows } from './tileWindows';

/** While tiles keep coming, the terrain is shaded again no more often than this. */
const REPAINT_PAUSE_MS = 2500;

/** Null if it is no picture, or too large for a tile. */
function decode(base64: string): Promise<HTMLImageElement | null> {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () =>
      resolve(
        Math.max(image.width, image.height) <= MAX_TILE_SIDE_PX ? image : null,
      );
    image.onerror = () => resolve(null);
    image.src = pictureUrl(base64);
  });
}

/** Drapes the selected source's tiles over the terrain. It costs nothing while there is none. */
export class ImageryLayer implements Feature {
  private sourceId: string | null = null;
  private windows: TileWindows | null = null;
  private repaintTimer: number | null = null;

  constructor(private readonly parts: PageParts) {}

  get busy(): boolean {
    return this.windows !== null && this.windows.awaited.length > 0;
  }

  hear(message: ToPage): void {
    if (message.type === 'imagery') {
      this.choose(message.sourceId);
    } else if (message.type === 'tile' && message.sourceId === this.sourceId) {
      this.receive(message.sourceId, message.tile, message.base64);
    }
  }

  advance(): boolean {
    const { gl, traveller } = this.parts;
    const eye = traveller.landing ?? traveller.eye;
    if (this.sourceId === null || !eye) {
      return false;
    }
    if (!this.windows) {
      this.windows = new TileWindows(gl, eye);
      this.ask();
    } else if (this.windows.centreOn(eye)) {
      this.ask();
    }
    return false;
  }

  private choose(sourceId: string | null): void {
    if (sourceId === this.sourceId) {
      this.windows?.awaitLacking();
      this.ask();
    } else {
      this.sourceId = sourceId;
      this.windows?.release();
      this.windows = null;
      this.cancelRepaint();
      if (this.parts.terrain.setDrape(null)) {
        this.parts.stagehand.repaint();
      }
    }
    this.parts.redraw();
  }

  private ask(): void {
    const { sourceId, windows } = this;
    if (sourceId !== null && windows) {
      this.parts.toApp({ type: 'needTiles', sourceId, tiles: windows.awaited });
    }
  }

  private async receive(
    sourceId: string,
    tile: TileId,
    base64: string | null,
  ): Promise<void> {
    const { windows, parts } = this;
    const picture = base64 === null ? null : await decode(base64);
    if (windows !== this.windows || !windows?.receive(tile, picture)) {
      return;
    }
    if (base64 !== null) {
      const isPicture = picture !== null;
      parts.toApp({ type: 'tileDecoded', sourceId, tile, isPicture });
    }
    if (picture) {
      this.repaintTimer ??= window.setTimeout(
        () => this.showArrivals(),
        REPAINT_PAUSE_MS,
      );
    }
    if (!this.busy) {
      this.showArrivals();
    }
  }

  private showArrivals(): void {
    if (this.repaintTimer !== null) {
      this.cancelRepaint();
      this.parts.terrain.setDrape(this.windows);
      this.parts.stagehand.repaint();
    }
    this.parts.redraw();
  }

  private cancelRepaint(): void {
    window.clearTimeout(this.repaintTimer ?? undefined);
    this.repaintTimer = null;
  }
}
