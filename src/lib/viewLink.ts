import * as v from 'valibot';
import { MAX_FOV_DEG, MIN_FOV_DEG, type Look } from './camera/look';
import { wrap360, type LatLon } from './geodesy/earth';
import { MAX_LAT } from './geodesy/mercator';
import { clamp } from './maths';

/** What `?lat=&lon=&heading=&pitch=&fov=&time=&download=1` asks for. Each part is optional. */
export interface ViewLink {
  position: LatLon | null;
  look: Partial<Look>;
  epochMs: number | null;
  download: boolean;
}

export type LinkReading = { link: ViewLink } | { badParameter: string };

function numberWithin(
  min: number,
  max: number,
): v.GenericSchema<string | undefined, number | undefined> {
  return v.optional(
    v.pipe(
      v.string(),
      v.regex(/\d/),
      v.transform(Number),
      v.finite(),
      v.minValue(min),
      v.maxValue(max),
    ),
  );
}

const QuerySchema = v.object({
  lat: numberWithin(-MAX_LAT, MAX_LAT),
  lon: numberWithin(-180, 180),
  heading: numberWithin(-360, 360),
  pitch: numberWithin(-90, 90),
  fov: numberWithin(0.1, 179),
  time: v.optional(
    v.pipe(
      v.string(),
      // An unescaped plus before the zone's offset arrives as a space.
      v.transform(text => text.replace(/ (\d\d:?\d\d)$/, '+$1')),
      v.regex(/^\d{4}-\d\d-\d\d(T|$)/),
      v.transform(Date.parse),
      v.finite(),
    ),
  ),
  download: v.optional(v.string()),
});

function queryOf(url: string): Record<string, string> {
  const query = /\?([^#]*)/.exec(url)?.[1] ?? '';
  // React Native throws on escapes that are not UTF-8, and no value here needs more than ASCII.
  const pairs = new URLSearchParams(
    query.replace(/%(?![0-7][\da-f])/gi, '%25'),
  );
  return Object.fromEntries([...pairs].filter(([, value]) => value !== ''));
}

export function readViewLink(url: string): LinkReading {
  const result = v.safeParse(QuerySchema, queryOf(url));
  if (!result.success) {
    return { badParameter: String(v.getDotPath(result.issues[0])) };
  }
  const { lat, lon, heading, pitch, fov, time, download } = result.output;
  if ((lat === undefined) !== (lon === undefined)) {
    return { badParameter: lat === undefined ? 'lat' : 'lon' };
  }
  return {
    link: {
      position: lat === undefined || lon === undefined ? null : { lat, lon },
      look: {
        ...(heading !== undefined && { headingDeg: wrap360(heading) }),
        ...(pitch !== undefined && { pitchDeg: pitch }),
        ...(fov !== undefined && {
          fovDeg: clamp(fov, MIN_FOV_DEG, MAX_FOV_DEG),
        }),
      },
      epochMs: time ?? null,
      download: download === '1',
    },
  };
}
