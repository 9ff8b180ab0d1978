import { FileTooLarge, MAX_FILE_BYTES, type UserFile } from '../lib/userFile';

export async function browserFile(file: File): Promise<UserFile> {
  if (file.size > MAX_FILE_BYTES) {
    throw new FileTooLarge();
  }
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    bytes: file.size,
    uri,
    read: async (from, length) =>
      new Uint8Array(await file.slice(from, from + length).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  };
}
