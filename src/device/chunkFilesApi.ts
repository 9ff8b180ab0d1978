import type { ContentId } from '../lib/downloads/contentId';

/** Chunks on the device, each named by its content. */
export interface ChunkFiles {
  /** Makes the folders and clears half-written files. Call it before any write. */
  prepare(): Promise<void>;
  /** Stores all of it or nothing. False if the bytes do not have that hash. */
  write(sha256: string, content: Blob): Promise<boolean>;
  /** Stores content whose hash is not known beforehand. One call at a time. */
  add(base64: string): Promise<ContentId>;
  /** Base64. Null if the file is gone or no longer matches its name. */
  read(id: ContentId): Promise<string | null>;
  /** Files that are not there are skipped. */
  remove(ids: ContentId[]): Promise<void>;
  list(shelf: string): Promise<ContentId[]>;
  freeBytes(): Promise<number>;
}
