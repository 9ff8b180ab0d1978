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

export const chunkFiles: ChunkFiles = {
  async prepare() {
    await removeIfPresent(INCOMING);
    const folders = ['incoming', ...SHELVES.map(shelf => `chunks/${shelf}`)];
    await Promise.all(folders.map(ensureOfflineFolder));
  },

  async write(sha256, content) {
    const id = contentIdOf(sha256);
    const draft = `${INCOMING}/${id}`;
    try {
      await writeFile(draft, await blobBase64(content), 'base64');
      if ((await hash(draft, 'sha256')) !== sha256) {
        await removeIfPresent(draft);
        return false;
      }
      // iOS refuses to move onto an existing file.
      await removeIfPresent(pathOf(id));
      await moveFile(draft, pathOf(id));
      return true;
    } catch (error) {
      await removeIfPresent(draft);
      throw error;
    }
  },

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
