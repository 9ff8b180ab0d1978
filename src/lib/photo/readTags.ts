/// <reference path="./exifr.d.ts" />
// exifr's parts one by one: each of its bundles has code that fails in React Native.
import { parse } from 'exifr/src/core.mjs';
import 'exifr/src/dicts/tiff-exif-keys.mjs';
import 'exifr/src/dicts/tiff-gps-keys.mjs';
import 'exifr/src/file-parsers/jpeg.mjs';
import 'exifr/src/file-parsers/tiff.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';
import * as v from 'valibot';
import type { UserFile } from '../userFile';
import { heifExif } from './heifExif';

/** A JPEG's tags come first and take at most 64 kB, so the pixels are never read. */
const HEAD_BYTES = 256 * 1024;

/** Cameras write zeros, 0/0 and blanks for what they do not know. */
function ifValid<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Value | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

function between(
  least: number,
  most: number,
): v.GenericSchema<unknown, number> {
  return v.pipe(v.number(), v.minValue(least), v.maxValue(most));
}

const text = ifValid(v.string());
const positive = ifValid(between(1e-3, 1e7));

const EXIF_TAGS = {
  DateTimeOriginal: text,
  OffsetTimeOriginal: text,
  FocalLength: positive,
  FocalLengthIn35mmFormat: positive,
  FocalPlaneXResolution: positive,
  FocalPlaneResolutionUnit: positive,
  ExifImageWidth: positive,
  ExifImageHeight: positive,
};

const GPS_TAGS = {
  GPSAltitude: ifValid(between(0, 20_000)),
  GPSAltitudeRef: ifValid(v.instance(Uint8Array)),
  GPSImgDirection: ifValid(between(0, 360)),
  GPSImgDirectionRef: text,
  GPSDateStamp: text,
  GPSTimeStamp: ifValid(v.pipe(v.array(between(0, 60)), v.length(3))),
};

const TagsSchema = v.object({
  ...EXIF_TAGS,
  ...GPS_TAGS,
  latitude: ifValid(between(-90, 90)),
  longitude: ifValid(between(-180, 180)),
});

export type PhotoTags = Partial<v.InferOutput<typeof TagsSchema>>;

const POSITION_TAGS = ['GPSLatitude', 'GPSLongitude'].flatMap(tag => [
  tag,
  `${tag}Ref`,
]);

/** Only what is needed: one damaged tag that exifr meets costs all the others. */
const OPTIONS = {
  ifd0: false,
  exif: { pick: Object.keys(EXIF_TAGS) },
  gps: { pick: [...POSITION_TAGS, ...Object.keys(GPS_TAGS)] },
  translateValues: false,
  reviveValues: false,
};

/** Of a JPEG, HEIC or TIFF file. Other pictures, and tags past repair, give none. */
export async function readTags(file: UserFile): Promise<PhotoTags> {
  const isHeif = String.fromCharCode(...(await file.read(4, 4))) === 'ftyp';
  const bytes = isHeif
    ? await heifExif(file).catch(() => null)
    : await file.read(0, HEAD_BYTES);
  const tags = bytes && (await parse(bytes, OPTIONS).catch(() => null));
  return v.parse(TagsSchema, tags ?? {});
}
