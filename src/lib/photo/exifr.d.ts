declare module 'exifr/src/core.mjs' {
  export function parse(
    bytes: Uint8Array,
    options: object,
  ): Promise<Record<string, unknown> | undefined>;
}
