import { toByteArray } from 'base64-js';

const urls: string[] = [];

export async function mapFileUrl(
  _name: string,
  base64: string,
): Promise<string> {
  const bytes = toByteArray(base64) as Uint8Array<ArrayBuffer>;
  const url = URL.createObjectURL(new Blob([bytes]));
  urls.push(url);
  return url;
}

export function discardMapFiles(): void {
  urls.splice(0).forEach(url => URL.revokeObjectURL(url));
}
