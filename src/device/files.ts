import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * For whatever can be downloaded or copied again. It is left out of cloud backup:
 * on iOS by a flag on the folder, on Android by the app's backup rules.
 */
export const OFFLINE_FOLDER = `${
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : DocumentDirectoryPath
}/offline`;

/** Makes a folder inside `OFFLINE_FOLDER` if it is missing, and gives its path. */
export async function ensureOfflineFolder(name: string): Promise<string> {
  const path = `${OFFLINE_FOLDER}/${name}`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
