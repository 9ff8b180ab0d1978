import { COPY_QUALITY, COPY_SIDE_PX, type PhotoCopy } from '../lib/photo/lens';
import type { UserFile } from '../lib/userFile';

/** Only Safari decodes HEIC. The decoder is 3 MB, so it loads when it is needed. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'bitmap' });
}

export async function copyPhoto({ uri }: UserFile): Promise<PhotoCopy> {
  const blob = await (await fetch(uri)).blob();
  const whole = await createImageBitmap(blob).catch(() => decodeHeic(blob));
  const shrink = Math.max(
    1,
    Math.max(whole.width, whole.height) / COPY_SIDE_PX,
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(whole.width / shrink);
  canvas.height = Math.round(whole.height / shrink);
  const pen = canvas.getContext('2d')!;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(whole, 0, 0, canvas.width, canvas.height);
  whole.close();
  return {
    base64: canvas.toDataURL('image/jpeg', COPY_QUALITY).split(',')[1],
    aspect: canvas.width / canvas.height,
  };
}
