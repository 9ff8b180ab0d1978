import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { removeIfPresent } from './files';

const FOLDER = `${CachesDirectoryPath}/map`;

let discarding: Promise<unknown> = Promise.resolve();

/** An address from which MapLibre can load these bytes: on phones it takes no `data:` URL. */
export async function mapFileUrl(
  name: string,
  base64: string,
): Promise<string> {
  await discarding;
  await mkdir(FOLDER);
  const path = `${FOLDER}/${name.replace(/[^\w-]/g, '_')}`;
  await writeFile(path, base64, 'base64');
  return `file://${encodeURI(path)}`;
}

/** Whatever this misses goes with the next call, or when the system clears its caches. */
export function discardMapFiles(): void {
  discarding = removeIfPresent(FOLDER).catch(() => undefined);
}
