/** A file that the user picked, or that another app handed over. */
export interface UserFile {
  /** Null where the system does not tell. */
  name: string | null;
  bytes: number;
  /** For an `Image` or `fetch`, until the file is released. */
  uri: string;
  /** Fewer bytes at the end of the file. On a phone, 1 MB takes about 100 ms. */
  read(from: number, length: number): Promise<Uint8Array>;
  /** Frees the app's copy. Never fails. */
  release(): Promise<void>;
}

export const MAX_FILE_BYTES = 100e6;

export class FileTooLarge extends Error {
  constructor() {
    super(`The file is larger than ${MAX_FILE_BYTES} bytes`);
  }
}

/** JPEG, PNG, GIF, TIFF and raw, WebP, HEIF and AVIF. */
const PHOTO_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|GIF8|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|hev|mif|msf|avi))/;

/** By content, since senders give any name and type. */
export async function isPhoto(file: UserFile): Promise<boolean> {
  return PHOTO_SIGNATURE.test(String.fromCharCode(...(await file.read(0, 12))));
}

/** A file for another app. Its name is the app's own, never text from the user. */
export type OutgoingFile = { name: string; mimeType: string } & (
  { text: string } | { base64: string }
);
