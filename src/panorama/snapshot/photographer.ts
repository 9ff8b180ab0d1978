import { dayPalette, space, textSize } from '../../styles/tokens';
import type { Feature, PageFrame, PageParts } from '../feature';
import type { Gl } from '../gl';
import { SYSTEM_FONTS } from '../labels/fonts';
import type { ToPage } from '../messages';

const JPEG_QUALITY = 0.92;
const LINE_PT = 16;

function wrapped(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const longer = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && fits(longer)) {
      lines[lines.length - 1] = longer;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** The credits get a strip of their own, where they hide nothing. Null if memory is short. */
function jpegWithCredits(
  view: Gl['canvas'],
  credits: string,
  pixelRatio: number,
): string | null {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  if (!pen) {
    return null;
  }
  const font = `${textSize.small * pixelRatio}px ${SYSTEM_FONTS}`;
  const marginPx = space.s * pixelRatio;
  const linePx = LINE_PT * pixelRatio;
  const roomPx = view.width - 2 * marginPx;
  pen.font = font;
  const lines = wrapped(credits, line => pen.measureText(line).width <= roomPx);
  canvas.width = view.width;
  canvas.height =
    view.height + (lines.length > 0 ? lines.length * linePx + marginPx : 0);
  pen.fillStyle = dayPalette.background;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(view, 0, 0);
  // A new size has reset the pen.
  pen.font = font;
  pen.fillStyle = dayPalette.text;
  pen.textBaseline = 'middle';
  lines.forEach((line, row) => {
    const y = view.height + marginPx / 2 + (row + 0.5) * linePx;
    pen.fillText(line, marginPx, y, roomPx);
  });
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1] || null;
}

/** Exports the next frame: a WebGL canvas can be read only in the task that drew it. */
export class Photographer implements Feature {
  private credits: string | null = null;

  constructor(private readonly parts: PageParts) {}

  hear(message: ToPage): void {
    if (message.type === 'takeSnapshot') {
      this.credits = message.credits;
      this.parts.redraw();
    }
  }

  drawn({ pixelRatio }: PageFrame): void {
    if (this.credits !== null) {
      const { gl, toApp } = this.parts;
      const base64 = jpegWithCredits(gl.canvas, this.credits, pixelRatio);
      this.credits = null;
      toApp({ type: 'snapshot', base64 });
    }
  }
}
