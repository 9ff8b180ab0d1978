import { createHash } from 'node:crypto';
import { posix } from 'node:path';

/** react-native-fs in memory. Where the platforms differ, it is as strict as the stricter. */
export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Map<string, { NSURLIsExcludedFromBackupKey?: boolean }>(),
  freeSpace: 10e9,
};

export const DocumentDirectoryPath = '/app/files';
export const LibraryDirectoryPath = '/app/Library';
export const CachesDirectoryPath = '/app/cache';
export const MainBundlePath = '/app/bundle';

const missing = path =>
  new Error(`ENOENT: no such file or directory, open '${path}'`);

function contentOf(path) {
  if (!disk.files.has(path)) {
    throw missing(path);
  }
  return disk.files.get(path)!;
}

export const exists = async path =>
  disk.files.has(path) || disk.folders.has(path);

export async function mkdir(path, options = {}) {
  disk.folders.set(path, options);
}

export async function writeFile(path, text, encoding) {
  const content = Buffer.from(text, encoding);
  if (!disk.folders.has(posix.dirname(path))) {
    throw missing(path);
  }
  disk.files.set(path, content.subarray(0, disk.freeSpace));
  if (content.length > disk.freeSpace) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

export const readFile = async (path, encoding) =>
  contentOf(path).toString(encoding);

/** Like Android's, it fails past the end. */
export async function read(path, length, position, encoding) {
  const part = contentOf(path).subarray(position, position + length);
  if (part.length === 0) {
    throw new Error('length=1; regionStart=0; regionLength=-1');
  }
  return part.toString(encoding);
}

export const stat = async path => ({ size: contentOf(path).length });

export async function copyFile(from, to) {
  if (disk.files.has(to) || !disk.folders.has(posix.dirname(to))) {
    throw new Error(`“${from}” couldn’t be copied to “${to}”`);
  }
  disk.files.set(to, contentOf(from));
}

/** The user cancels, unless a test says what they pick. */
export const pickFile = jest.fn(async (): Promise<string[]> => []);

export const hash = async (path, algorithm) =>
  createHash(algorithm).update(contentOf(path)).digest('hex');

export async function moveFile(from, to) {
  if (disk.files.has(to) || !disk.folders.has(posix.dirname(to))) {
    throw new Error(`“${from}” couldn’t be moved to “${to}”`);
  }
  disk.files.set(to, contentOf(from));
  disk.files.delete(from);
}

export async function unlink(path) {
  if (!(await exists(path))) {
    throw missing(path);
  }
  for (const entries of [disk.files, disk.folders]) {
    [...entries.keys()]
      .filter(entry => entry === path || entry.startsWith(`${path}/`))
      .forEach(entry => entries.delete(entry));
  }
}

export async function readdir(path) {
  if (!disk.folders.has(path)) {
    throw missing(path);
  }
  return [...disk.files.keys()]
    .filter(file => posix.dirname(file) === path)
    .map(file => posix.basename(file));
}

export const getFSInfo = async () => ({ freeSpace: disk.freeSpace });
