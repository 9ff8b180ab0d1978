import type { PhotoTags } from './readTags';

/** The upright picture as a JPEG small enough for any GPU. */
export interface PhotoCopy {
  base64: string;
  /** Width over height. */
  aspect: number;
}

export const COPY_SIDE_PX = 2048;
export const COPY_QUALITY = 0.85;

/** The main camera of most phones. */
export const USUAL_FOCAL_MM = 26;

const FILM_DIAGONAL_MM = Math.hypot(36, 24);
/** By the code of the unit. */
const UNIT_MM: Record<number, number> = { 2: 25.4, 3: 10, 4: 1 };
const PLAUSIBLE_MM = { least: 8, most: 3000 };

/** As on 35 mm film. Null where the photo does not tell. */
export function focalMmOf(tags: PhotoTags): number | null {
  const {
    FocalLength: realMm = NaN,
    ExifImageWidth: widthPx = NaN,
    ExifImageHeight: heightPx = NaN,
    FocalPlaneXResolution: pxPerUnit = NaN,
    FocalPlaneResolutionUnit: unit = 2,
  } = tags;
  const sensorMm = (Math.hypot(widthPx, heightPx) / pxPerUnit) * UNIT_MM[unit];
  const focalMm =
    tags.FocalLengthIn35mmFormat ?? (realMm * FILM_DIAGONAL_MM) / sensorMm;
  return focalMm >= PLAUSIBLE_MM.least && focalMm <= PLAUSIBLE_MM.most
    ? focalMm
    : null;
}

/**
 * The tangent of half the picture's vertical angle. The focal length speaks of the
 * whole sensor, which is 3:2 or 4:3; square and wide pictures are cut from 4:3.
 */
export function halfHeightOf(focalMm: number, aspect: number): number {
  const shape = Math.max(aspect, 1 / aspect);
  const sensorShape = Math.abs(shape - 3 / 2) < 0.05 ? 3 / 2 : 4 / 3;
  const sensorShortMm = FILM_DIAGONAL_MM / Math.hypot(1, sensorShape);
  const shortMm = sensorShortMm * Math.min(1, sensorShape / shape);
  return (aspect < 1 ? shortMm * shape : shortMm) / 2 / focalMm;
}
