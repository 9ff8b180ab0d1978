import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { UserFile } from '../lib/userFile';
import { cachedFile } from './cachedFile';
import { removeIfPresent } from './files';
import { pickFile } from './pickFile';

/** Android's photo picker always wipes the position. Its file picker does so only without this permission. */
async function pickOnAndroid(): Promise<UserFile | null> {
  await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION);
  return pickFile('image/*');
}

/** Any resizing or change of quality would drop the tags. */
async function pickOnIos(): Promise<UserFile | null> {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
  });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The picker gave no photo (${errorCode})`);
  }
  const path = decodeURIComponent(uri.replace('file://', ''));
  return cachedFile(path).finally(() => removeIfPresent(path));
}

/** Null if the user cancels. */
export function pickPhoto(): Promise<UserFile | null> {
  return Platform.OS === 'android' ? pickOnAndroid() : pickOnIos();
}
