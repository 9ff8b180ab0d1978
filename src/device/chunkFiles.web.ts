import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { contentIdOf, type ContentId } from '../lib/downloads/contentId';
import type { ChunkFiles } from './chunkFilesApi';

const contents = createStore('chunks', 'contents');

async function sha256Of(bytes: ArrayBuffer): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

export const chunkFiles: ChunkFiles = {
  // IndexedDB writes are whole or absent, so there is nothing to clear.
  prepare: () => contents('readonly', () => undefined),

  async write(sha256, content) {
    const bytes = await content.arrayBuffer();
    if ((await sha256Of(bytes)) !== sha256) {
      return false;
    }
    await set(contentIdOf(sha256), bytes, contents);
    return true;
  },

  async add(base64) {
    const bytes = new Uint8Array(toByteArray(base64)).buffer;
    const id = contentIdOf(await sha256Of(bytes));
    await set(id, bytes, contents);
    return id;
  },

  async read(id) {
    const bytes = await get<ArrayBuffer>(id, contents);
    return bytes && contentIdOf(await sha256Of(bytes)) === id
      ? fromByteArray(new Uint8Array(bytes))
      : null;
  },

  remove: ids => delMany(ids, contents),

  list: shelf =>
    contents('readonly', objects =>
      promisifyRequest(
        objects.getAllKeys(IDBKeyRange.bound(shelf, `${shelf}~`)),
      ),
    ) as Promise<ContentId[]>,

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
