import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

export function openBytes(file: string): NodeJS.ReadableStream {
  const bytes = createReadStream(file);
  // A failure of either stream reaches whoever iterates over the last.
  return /\.gz$/i.test(file)
    ? pipeline(bytes, createGunzip(), () => {})
    : bytes;
}

/** UTF-8 text in pieces. Any other encoding is refused, since it would garble names. */
export async function* decodeText(
  bytes: NodeJS.ReadableStream,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) {
    yield decoder.decode(chunk as Buffer, { stream: true });
  }
  yield decoder.decode();
}

/** One line of composed characters, as labels and the index expect. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}
