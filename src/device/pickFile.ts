import { pickFile as pickLocations } from '@dr.pogodin/react-native-fs';
import type { UserFile } from '../lib/userFile';
import { cachedFile } from './cachedFile';

/** Null if the user cancels. iOS takes no wildcard but the default, and crashes on one. */
export async function pickFile(
  mimeType: string = '*/*',
): Promise<UserFile | null> {
  const [location] = await pickLocations({ mimeTypes: [mimeType] });
  return location === undefined ? null : cachedFile(location);
}
