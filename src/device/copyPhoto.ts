import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { COPY_QUALITY, COPY_SIDE_PX, type PhotoCopy } from '../lib/photo/lens';
import type { UserFile } from '../lib/userFile';
import { removeIfPresent } from './files';

/** The system decodes, shrinks and encodes it, off the JavaScript thread. Android's WebView cannot read HEIC. */
export async function copyPhoto({ uri }: UserFile): Promise<PhotoCopy> {
  const whole = await Image.getSize(uri);
  const shrink = Math.max(
    1,
    Math.max(whole.width, whole.height) / COPY_SIDE_PX,
  );
  // Android rounds the crop up and the decoded size down, and fails where they differ.
  const trim = Math.ceil(shrink);
  const width = whole.width - 2 * trim;
  const height = whole.height - 2 * trim;
  const copy = await ImageEditor.cropImage(uri, {
    offset: { x: trim, y: trim },
    size: { width, height },
    displaySize: {
      width: Math.round(width / shrink),
      height: Math.round(height / shrink),
    },
    format: 'jpeg',
    quality: COPY_QUALITY,
    includeBase64: true,
  });
  await removeIfPresent(copy.path);
  return { base64: copy.base64, aspect: width / height };
}
