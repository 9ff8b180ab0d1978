import {
  exists,
  getFSInfo,
  hash,
  moveFile,
  readFile,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  SHELVES,
  contentIdOf,
  type ContentId,
} from '../lib/downloads/contentId';
import { blobBase64 } from './blobBase64';
import type { ChunkFiles } from './chunkFilesApi';
import { OFFLINE_FOLDER, ensureOfflineFolder, removeIfPresent } from './files';

const CHUNKS = `${OFFLINE_FOLDER}/chunks`;
const INCOMING = `${OFFLINE_FOLDER}/incoming`;

function pathOf(id: ContentId): string {
  return `${CHUNKS}/${id[0]}/${id}`;
}

/** Gives the content's hash. Content that lacks the `expected` one is not kept. */
async function shelve(
  draftName: string,
  base64: string,
  expected?: string,
): Promise<string> {
  const draft = `${INCOMING}/${draftName}`;
  try {
    await writeFile(draft, base64, 'base64');
    const sha256 = await hash(draft, 'sha256');
    const path = pathOf(contentIdOf(sha256));
    // A sound file is left in place, since it may be being read.
    const isThere =
      (await exists(path)) && (await hash(path, 'sha256')) === sha256;
    if (isThere || (expected && sha256 !== expected)) {
      await removeIfPresent(draft);
    } else {
      // iOS refuses to move onto an existing file.
      await removeIfPresent(path);
      await moveFile(draft, path);
    }
    return sha256;
  } catch (error) {
    await removeIfPresent(draft);
    throw error;
  }
}

export const chunkFiles: ChunkFiles = {
  async prepare() {
    await removeIfPresent(INCOMING);
    const folders = ['incoming', ...SHELVES.map(shelf => `chunks/${shelf}`)];
    await Promise.all(folders.map(ensureOfflineFolder));
  },

  async write(sha256, content) {
    const base64 = await blobBase64(content);
    return (await shelve(contentIdOf(sha256), base64, sha256)) === sha256;
  },

  add: async base64 => contentIdOf(await shelve('unnamed', base64)),

  async read(id) {
    const path = pathOf(id);
    try {
      const [base64, sha256] = await Promise.all([
        readFile(path, 'base64'),
        hash(path, 'sha256'),
      ]);
      return contentIdOf(sha256) === id ? base64 : null;
    } catch (error) {
      if (await exists(path)) {
        throw error;
      }
      return null;
    }
  },

  async remove(ids) {
    for (const id of ids) {
      await removeIfPresent(pathOf(id));
    }
  },

  list: shelf => readdir(`${CHUNKS}/${shelf}`),

  freeBytes: async () => (await getFSInfo()).freeSpace,
};
