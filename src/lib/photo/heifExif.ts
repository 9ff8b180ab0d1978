import type { UserFile } from '../userFile';

// exifr's own HEIF reader wants the whole file, refuses the long list of brands
// that newer iPhones write, ignores base offsets and loops on an empty box.

const MOST_TOP_BOXES = 32;
const BOX_HEAD_BYTES = 8;
/** Of the index, and of the tags. Cameras write a few kilobytes of each. */
const MOST_PART_BYTES = 256 * 1024;

/** Reads big-endian fields one after another. Throws past the end. */
class Fields {
  constructor(
    private readonly bytes: Uint8Array,
    private at: number = 0,
  ) {}

  get left(): number {
    return this.bytes.length - this.at;
  }

  take(size: number): Uint8Array {
    if (size < 0 || size > this.left) {
      throw new RangeError('A HEIF box runs past its end');
    }
    this.at += size;
    return this.bytes.subarray(this.at - size, this.at);
  }

  number(size: number): number {
    return this.take(size).reduce((sum, byte) => sum * 256 + byte, 0);
  }

  kind(): string {
    return String.fromCharCode(...this.take(4));
  }

  /** Passes over the flags that follow it. */
  version(): number {
    return this.take(4)[0];
  }

  boxes(): [kind: string, body: Fields][] {
    const boxes: [string, Fields][] = [];
    while (this.left >= BOX_HEAD_BYTES) {
      const size = this.number(4);
      boxes.push([this.kind(), new Fields(this.take(size - BOX_HEAD_BYTES))]);
    }
    return boxes;
  }
}

async function readIndex(file: UserFile): Promise<Map<string, Fields>> {
  let at = 0;
  for (let box = 0; box < MOST_TOP_BOXES && at < file.bytes; box++) {
    const head = new Fields(await file.read(at, 2 * BOX_HEAD_BYTES));
    const size = head.number(4);
    if (head.kind() === 'meta') {
      const meta = await file.read(at, Math.min(size, MOST_PART_BYTES));
      return new Map(new Fields(meta, BOX_HEAD_BYTES + 4).boxes());
    }
    at += size === 1 ? head.number(8) : size;
  }
  return new Map();
}

function exifItemId(items: Fields): number | null {
  items.take(items.version() === 0 ? 2 : 4);
  for (const [, item] of items.boxes()) {
    const id = item.number(item.version() < 3 ? 2 : 4);
    item.take(2);
    if (item.kind() === 'Exif') {
      return id;
    }
  }
  return null;
}

function extentOf(
  wantedId: number,
  locations: Fields,
): { from: number; length: number } | null {
  const version = locations.version();
  const [offsetSize, lengthSize, baseSize, indexSize] = [
    ...locations.take(2),
  ].flatMap(sizes => [sizes >> 4, sizes & 15]);
  const idSize = version < 2 ? 2 : 4;
  const skippedSize = version > 0 ? indexSize : 0;
  for (let items = locations.number(idSize); items > 0; items--) {
    const id = locations.number(idSize);
    locations.take(version > 0 ? 4 : 2);
    const base = locations.number(baseSize);
    const extents = locations.number(2);
    if (id === wantedId) {
      locations.take(skippedSize);
      const from = base + locations.number(offsetSize);
      return { from, length: locations.number(lengthSize) };
    }
    locations.take(extents * (skippedSize + offsetSize + lengthSize));
  }
  return null;
}

/** The tags of a HEIC or AVIF file, in TIFF form, wherever in the file they lie. */
export async function heifExif(file: UserFile): Promise<Uint8Array | null> {
  const index = await readIndex(file);
  const [items, locations] = [index.get('iinf'), index.get('iloc')];
  const id = items ? exifItemId(items) : null;
  const extent = locations && id !== null && extentOf(id, locations);
  if (!extent) {
    return null;
  }
  const item = new Fields(
    await file.read(extent.from, Math.min(extent.length, MOST_PART_BYTES)),
  );
  item.take(item.number(4));
  return item.take(item.left);
}
