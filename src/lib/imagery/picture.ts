import { toByteArray } from 'base64-js';

export const MAX_TILE_BYTES = 1024 * 1024;
export const MAX_TILE_SIDE_PX = 1024;

const SIGNATURES: [mimeType: string, opening: RegExp][] = [
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/webp', /^RIFF.{4}WEBP/s],
];

/** By the file's first bytes, since servers mislabel both tiles and error pages. */
export function pictureType(base64: string): string | null {
  const opening = String.fromCharCode(...toByteArray(base64.slice(0, 16)));
  return SIGNATURES.find(([, start]) => start.test(opening))?.[0] ?? null;
}

export function pictureUrl(base64: string): string {
  return `data:${pictureType(base64)};base64,${base64}`;
}
