import headingFontUrl from '../../assets/fonts/Comfortaa-Bold.ttf';
import type { Font } from '../../lib/labels/caption';
import { HEADING_FONT } from '../../styles/tokens';

export const SYSTEM_FONTS = 'system-ui, -apple-system, Roboto, sans-serif';

export async function loadHeadingFont(): Promise<void> {
  const face = new FontFace(HEADING_FONT, `url("${headingFontUrl}")`, {
    weight: '700',
  });
  document.fonts.add(await face.load());
}

/** Scripts that the heading font lacks fall back to the system's. */
export function cssFont(font: Font, pixelRatio: number): string {
  const heading = font.face === 'heading' ? `"${HEADING_FONT}", ` : '';
  return `${font.style} ${font.weight} ${font.sizePt * pixelRatio}px ${heading}${SYSTEM_FONTS}`;
}
