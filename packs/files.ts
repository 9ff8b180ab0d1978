import { createHash, randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function sha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** A reader, or a crash, finds the old file or the whole new one. */
export function replaceFile(file: string, content: Uint8Array | string): void {
  const partial = path.join(path.dirname(file), `.${randomUUID()}.partial`);
  mkdirSync(path.dirname(file), { recursive: true });
  try {
    writeFileSync(partial, content);
    renameSync(partial, file);
  } catch (error) {
    rmSync(partial, { force: true });
    throw error;
  }
}

/** A JSON file that the builder wrote; null if there is none. */
export function readOwnJson<Content>(file: string): Content | null {
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

/** Shorter where the file ends sooner. */
export function readRange(
  file: string,
  offset: number,
  length: number,
): Buffer {
  const bytes = Buffer.alloc(length);
  const descriptor = openSync(file, 'r');
  try {
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

/** Changes when the file does. */
export function stampOf(file: string): string {
  const { size, mtimeMs } = statSync(file);
  return `${path.basename(file)} ${size} ${mtimeMs}`;
}

/** The folder is removed afterwards. */
export async function withScratchDir<T>(
  work: (dir: string) => Promise<T>,
): Promise<T> {
  const dir = mkdtempSync(path.join(tmpdir(), 'mountain-packs-'));
  try {
    return await work(dir);
  } finally {
    rmSync(dir, { recursive: true });
  }
}

/** Any failure of `work` names the file. */
export async function naming<T>(
  file: string,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    const reason = (cause as Error).message ?? String(cause);
    throw new Error(`Cannot read ${file}: ${reason}`, { cause });
  }
}
