import { toByteArray } from 'base64-js';
import type { OutgoingFile } from '../lib/userFile';

const KEEP_MS = 60_000;

/** Saves the file as a download. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  const content =
    'text' in file ? file.text : Uint8Array.from(toByteArray(file.base64));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
