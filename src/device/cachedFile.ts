import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  read,
  stat,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { FileTooLarge, MAX_FILE_BYTES, type UserFile } from '../lib/userFile';
import { removeIfPresent } from './files';

const FOLDER = `${CachesDirectoryPath}/incoming`;

let emptying: Promise<void> | undefined;
let copies = 0;

/** Asked before copying. Past the end, iOS reads nothing and Android fails. */
async function isTooLarge(location: string): Promise<boolean> {
  const beyond = await read(location, 1, MAX_FILE_BYTES, 'base64').catch(
    () => '',
  );
  return beyond !== '';
}

/** An Android address often ends in a mere number, and an iOS bookmark has no name. */
function nameIn(location: string): string | null {
  const path = location.startsWith('content:')
    ? location.replace(/(%[\da-f]{2})+/gi, decodeURIComponent)
    : location;
  return /[^/:]+\.[a-z]{3,4}$/i.exec(path)?.[0] ?? null;
}

/**
 * Copies a path, `content://` address or iOS bookmark to the cache: the right to
 * read it may end at any moment, and many providers cannot seek.
 */
export async function cachedFile(location: string): Promise<UserFile> {
  if (await isTooLarge(location)) {
    throw new FileTooLarge();
  }
  // What an earlier run left behind.
  await (emptying ??= removeIfPresent(FOLDER).catch(() => {}));
  await mkdir(FOLDER);
  const name = nameIn(location);
  // iOS shows a picture only if its path has an extension, of whatever image type.
  const path = `${FOLDER}/${++copies}.${name?.split('.').pop() ?? 'jpg'}`;
  await copyFile(location, path);
  const { size } = await stat(path);
  return {
    name,
    bytes: size,
    uri: `file://${path}`,
    async read(from, length) {
      const count = Math.min(length, size - from);
      return count > 0
        ? toByteArray(await read(path, count, from, 'base64'))
        : new Uint8Array();
    },
    release: () => removeIfPresent(path).catch(() => {}),
  };
}
