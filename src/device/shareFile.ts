import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { OutgoingFile } from '../lib/userFile';

/** Android hands over only files in the cache. They stay: the receiver may read late. */
const FOLDER = `${CachesDirectoryPath}/outgoing`;

/** Opens the share sheet. Closing it is no failure. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  const path = `${FOLDER}/${file.name}`;
  await mkdir(FOLDER);
  await ('text' in file
    ? writeFile(path, file.text, 'utf8')
    : writeFile(path, file.base64, 'base64'));
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: file.mimeType,
    failOnCancel: false,
  });
}
