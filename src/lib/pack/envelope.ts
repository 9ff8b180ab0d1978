import { deflateSync, inflateSync, strFromU8 } from 'fflate';

/** What a kind of chunk looks like from outside. */
export interface ChunkFormat {
  /** For error messages. */
  name: string;
  /** The first byte, which tells the kinds apart. */
  tag: number;
  version: number;
  maxContentBytes: number;
}

// Tag (1), version (1), checksum of all that follows it (4), inflated length (4), deflated content.
const CHECKSUM_AT = 2;
const LENGTH_AT = 6;
const CONTENT_AT = 10;

/** FNV-1a: any change to a single byte changes it. */
function checksum(bytes: Uint8Array): number {
  let hash = 0x811c9dc5 | 0;
  for (let i = LENGTH_AT; i < bytes.length; i++) {
    hash = Math.imul(hash ^ bytes[i], 0x01000193);
  }
  return hash;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function damaged(format: ChunkFormat, cause: string): Error {
  return new Error(`Damaged ${format.name}: ${cause}`);
}

function checkLength(format: ChunkFormat, length: number): void {
  if (length > format.maxContentBytes) {
    throw new Error(
      `A ${format.name} may hold ${format.maxContentBytes} bytes, not ${length}`,
    );
  }
}

export type Deflate = (content: Uint8Array) => Uint8Array;

export function seal(
  format: ChunkFormat,
  content: Uint8Array,
  deflate: Deflate = deflateSync,
): Uint8Array {
  checkLength(format, content.length);
  const deflated = deflate(content);
  const bytes = new Uint8Array(CONTENT_AT + deflated.length);
  bytes.set([format.tag, format.version]);
  bytes.set(deflated, CONTENT_AT);
  viewOf(bytes).setUint32(LENGTH_AT, content.length, true);
  viewOf(bytes).setInt32(CHECKSUM_AT, checksum(bytes), true);
  return bytes;
}

export function unseal(format: ChunkFormat, bytes: Uint8Array): Uint8Array {
  if (bytes.length <= CONTENT_AT) {
    throw damaged(format, `it has only ${bytes.length} bytes`);
  }
  if (bytes[0] !== format.tag) {
    throw damaged(format, 'it is another kind of data');
  }
  if (bytes[1] !== format.version) {
    throw new Error(
      `This ${format.name} has format version ${bytes[1]}; this app reads version ${format.version}`,
    );
  }
  if (viewOf(bytes).getInt32(CHECKSUM_AT, true) !== checksum(bytes)) {
    throw damaged(format, 'its checksum does not match');
  }
  const length = viewOf(bytes).getUint32(LENGTH_AT, true);
  checkLength(format, length);
  try {
    // Given a buffer, fflate never allocates a larger one.
    return inflateSync(bytes.subarray(CONTENT_AT), {
      out: new Uint8Array(length),
    });
  } catch {
    throw damaged(format, 'it does not inflate');
  }
}

/** The caller checks the shape. */
export function unsealJson(format: ChunkFormat, bytes: Uint8Array): unknown {
  const content = unseal(format, bytes);
  try {
    return JSON.parse(strFromU8(content));
  } catch {
    throw damaged(format, 'it is not JSON');
  }
}

export function isText(value: unknown): boolean {
  return typeof value === 'string';
}

export function isTextOrNull(value: unknown): boolean {
  return value === null || isText(value);
}
