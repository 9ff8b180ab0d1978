import type { UserFile } from '../../src/lib/userFile';

type Field = [tag: number, type: number, count: number, value: Buffer];

const number = (size: number, value: number) =>
  Buffer.from(value.toString(16).padStart(2 * size, '0'), 'hex');
const join = (...parts: (Buffer | string)[]) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));

const text = (tag, value): Field => [
  tag,
  2,
  value.length + 1,
  join(value, '\0'),
];
const short = (tag, value): Field => [tag, 3, 1, number(2, value)];
const long = (tag, value): Field => [tag, 4, 1, number(4, value)];
/** NaN is written as 0/0. */
const ratios = (tag, ...values): Field => [
  tag,
  5,
  values.length,
  join(
    ...values.flatMap(value =>
      Number.isNaN(value)
        ? [number(8, 0)]
        : [number(4, Math.round(value * 1e5)), number(4, 1e5)],
    ),
  ),
];
const angle = (tag, deg, [plus, minus]: string): Field[] => [
  text(tag - 1, deg < 0 ? minus : plus),
  ratios(tag, Math.trunc(Math.abs(deg)), (Math.abs(deg) % 1) * 60, 0),
];

const WRITERS = {
  exif: {
    taken: value => [text(0x9003, value)],
    offset: value => [text(0x9011, value)],
    focal35Mm: value => [short(0xa405, value)],
  },
  gps: {
    lat: value => angle(2, value, 'NS'),
    lon: value => angle(4, value, 'EW'),
    eleM: value => [
      [5, 1, 1, number(1, value < 0 ? 1 : 0)],
      ratios(6, Math.abs(value)),
    ],
    gpsTime: value => [ratios(7, ...value)],
    north: value => [text(16, value)],
    headingDeg: value => [ratios(17, value)],
    gpsDate: value => [text(29, value)],
  },
};

function directory(at: number, fields: Field[]) {
  let values = Buffer.alloc(0);
  const valuesAt = at + 2 + 12 * fields.length + 4;
  const entries = fields.map(([tag, type, count, value]) => {
    const fits = value.length <= 4;
    const slot = fits
      ? Buffer.concat([value], 4)
      : number(4, valuesAt + values.length);
    values = fits ? values : join(values, value);
    return join(number(2, tag), number(2, type), number(4, count), slot);
  });
  return join(number(2, fields.length), ...entries, number(4, 0), values);
}

/** Tags in TIFF form, from the names in `WRITERS` and `orientation`. */
export function tiffOf(facts) {
  const fieldsOf = writers =>
    Object.keys(writers).flatMap(name =>
      name in facts ? writers[name](facts[name]) : [],
    );
  const exifAt = 8 + 2 + 3 * 12 + 4;
  const exif = directory(exifAt, fieldsOf(WRITERS.exif));
  const gpsAt = exifAt + exif.length;
  const first = directory(8, [
    short(0x112, facts.orientation ?? 1),
    long(0x8769, exifAt),
    long(0x8825, gpsAt),
  ]);
  const gps = directory(gpsAt, fieldsOf(WRITERS.gps));
  return join('MM\0*', number(4, 8), first, exif, gps);
}

const NO_PIXELS = Buffer.from('ffd8ffda0002ffd9', 'hex');

export function jpegOf(facts, picture: Buffer = NO_PIXELS) {
  const tags = join('Exif\0\0', tiffOf(facts));
  const head = join(number(4, 0xffd8ffe1), number(2, tags.length + 2));
  return join(head, tags, picture.subarray(2));
}

const box = (kind, ...body) =>
  join(number(4, 8 + join(...body).length), kind, ...body);

/** The tags come after `pixelBytes`, and are found by a base offset where the version has one. */
export function heicOf(
  facts,
  { pixelBytes = 0, brands = 2, version = 1 } = {},
) {
  const tags = join(number(4, 6), 'Exif\0\0', tiffOf(facts));
  const idSize = version < 2 ? 2 : 4;
  const item = (id, kind) =>
    box('infe', number(4, 2 << 24), number(2, id), number(2, 0), kind, '\0');
  const location = (id, base, offset, length) =>
    join(
      number(idSize, id),
      number(version > 0 ? 4 : 2, 0),
      number(4, base),
      number(2, 1),
      number(4, offset),
      number(4, length),
    );
  const headFor = dataAt =>
    join(
      box('ftyp', 'heic', number(4, 0), 'heic'.repeat(brands)),
      box('free'),
      box(
        'meta',
        number(4, 0),
        box(
          'iinf',
          number(4, 0),
          number(2, 2),
          item(1, 'hvc1'),
          item(2, 'Exif'),
        ),
        box(
          'iloc',
          number(4, version << 24),
          number(2, 0x4440),
          number(idSize, 2),
          location(1, dataAt, 0, pixelBytes),
          location(2, dataAt, pixelBytes, tags.length),
        ),
      ),
    );
  const data = box('mdat', Buffer.alloc(pixelBytes), tags);
  return join(headFor(headFor(0).length + 8), data);
}

export function fileOf(content: Buffer) {
  const file = {
    name: null,
    uri: 'file:///photo.jpg',
    bytes: content.length,
    bytesRead: 0,
    released: false,
    async read(from, length) {
      const part = Uint8Array.from(content.subarray(from, from + length));
      file.bytesRead += part.length;
      return part;
    },
    async release() {
      file.released = true;
    },
  };
  return file satisfies UserFile;
}
