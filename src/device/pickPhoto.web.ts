import type { UserFile } from '../lib/userFile';
import { pickFile } from './pickFile.web';

/** Some desktops do not count HEIC among images. */
export function pickPhoto(): Promise<UserFile | null> {
  return pickFile('image/*,.heic,.heif');
}
