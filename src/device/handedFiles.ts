import { Linking, Platform } from 'react-native';
import type { StopListening } from '../lib/signals';
import type { UserFile } from '../lib/userFile';
import { cachedFile } from './cachedFile';
import { removeIfPresent } from './files';
import { openingUrl } from './openingLink';

async function open(url: string): Promise<UserFile> {
  if (url.startsWith('content:')) {
    return cachedFile(url);
  }
  const path = decodeURIComponent(url.replace(/^file:\/\/[^/]*/, ''));
  try {
    return await cachedFile(path);
  } finally {
    // iOS puts a copy in the app's inbox, where it would stay for ever.
    if (Platform.OS === 'ios' && path.includes('/Documents/Inbox/')) {
      await removeIfPresent(path).catch(() => {});
    }
  }
}

/** Tells of the file that the app was opened with, and of each one after. */
export function watchHandedFiles(
  listener: (opening: Promise<UserFile>) => void,
): StopListening {
  function hear(url: string): void {
    if (/^(content|file):\/\//.test(url)) {
      listener(open(url));
    }
  }
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
  openingUrl().then(hear);
  return () => subscription.remove();
}
