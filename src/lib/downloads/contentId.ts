/** The first 16 hex digits of a chunk's SHA-256: its name on the device. */
export type ContentId = string;

/** Chunks are spread over 16 shelves by their first digit, so no listing grows long. */
export const SHELVES = [...'0123456789abcdef'];

export function contentIdOf(sha256: string): ContentId {
  return sha256.slice(0, 16);
}
