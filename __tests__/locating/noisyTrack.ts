import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { destination, type LatLon } from '../../src/lib/geodesy/earth';
import { lerp } from '../../src/lib/maths';
import { sharedPath } from '../support/shared';

/** Scatters positions as a receiver does: 68 % of them fall within the stated accuracy. */
export function scatterer(accuracyM: number, seed: number) {
  const draws = fc.sample(fc.noBias(fc.integer({ min: 1, max: 999_999 })), {
    seed,
    numRuns: 4001,
  });
  let drawn = 0;
  const draw = () => draws[drawn++ % draws.length] / 1e6;
  return (at: LatLon) =>
    destination(
      at,
      360 * draw(),
      (accuracyM / 1.51) * Math.sqrt(-2 * Math.log(draw())),
    );
}

/** A hike in the Wetterstein, filled in to one point a second, as a phone reports. */
export function recordedHike() {
  const text = readFileSync(
    sharedPath('data/gpx/garmin-gpsmap64s-2seg.gpx'),
    'utf8',
  );
  const lastSegment = text.slice(text.lastIndexOf('<trkseg>'));
  const points = lastSegment.matchAll(
    /<trkpt lat="(.+?)" lon="(.+?)">\s*<ele>(.+?)<\/ele>\s*<time>(.+?)</g,
  );
  const logged = [...points].map(([, lat, lon, ele, time]) => ({
    lat: Number(lat),
    lon: Number(lon),
    eleM: Number(ele),
    atS: Date.parse(time) / 1000,
  }));
  return logged.slice(1).flatMap((to, index) => {
    const from = logged[index];
    const seconds = to.atS - from.atS;
    return Array.from({ length: seconds }, (_, second) => ({
      lat: lerp(from.lat, to.lat, second / seconds),
      lon: lerp(from.lon, to.lon, second / seconds),
      eleM: lerp(from.eleM, to.eleM, second / seconds),
    }));
  });
}
