import {
  copyFileAssets,
  exists,
  MainBundlePath,
  moveFile,
  readDir,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { ensureOfflineFolder, removeIfPresent } from './files';

const ASSET = 'names.sqlite';

/** SQLite cannot read inside an APK. The copy is named for its content, so an update replaces it. */
async function copyOutOfApk(): Promise<string> {
  const folder = await ensureOfflineFolder('names');
  const path = `${folder}/${await readFileAssets(`${ASSET}.id`, 'utf8')}.sqlite`;
  if (await exists(path)) {
    return path;
  }
  for (const outdated of await readDir(folder)) {
    await removeIfPresent(outdated.path);
  }
  const partial = `${path}.partial`;
  try {
    await copyFileAssets(ASSET, partial);
    await moveFile(partial, path);
  } finally {
    await removeIfPresent(partial);
  }
  return path;
}

/** Where SQLite can open the name index that the app ships. */
export async function locateNameIndex(): Promise<string> {
  return Platform.OS === 'android'
    ? copyOutOfApk()
    : `${MainBundlePath}/${ASSET}`;
}
