import { parseArgs } from 'node:util';
import { ensurePacks } from '../packs/build';
import { resolveSources } from '../packs/sources';
import { bearingDeg, type LatLon } from '../src/lib/geodesy/earth';
import { MAX_LAT } from '../src/lib/geodesy/mercator';
import { areaIdAt } from '../src/lib/pack/area';
import { survey, WHOLE_CIRCLE } from '../src/lib/sightlines/survey';
import { standingAt } from '../src/lib/viewpoint';
import { areaAround, landscapeOf } from './packLandscape';

const USAGE = 'Usage: npm run -s summits -- LAT LON [--sources DIR]';

function round(value: number, digits: number): number {
  return Number(value.toFixed(digits));
}

function readArguments(): { position: LatLon; sources?: string } {
  // Taken out first, since a negative number looks like an option.
  const isNumber = (word: string): boolean =>
    /^[-+]?(\d+\.?\d*|\.\d+),?$/.test(word);
  const words = process.argv.slice(2);
  const [lat, lon, ...extra] = words.filter(isNumber).map(parseFloat);
  const { values, positionals } = parseArgs({
    args: words.filter(word => !isNumber(word)),
    options: { sources: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(`${USAGE}\nPrints the summits in sight from there, as JSON.`);
    process.exit(0);
  }
  if (lon === undefined || extra.length + positionals.length > 0) {
    throw new Error(`Give one position in decimal degrees.\n${USAGE}`);
  }
  if (Math.abs(lat) > MAX_LAT || Math.abs(lon) > 180) {
    throw new Error(
      `${lat}, ${lon} is off the map: latitude runs to ±85 and longitude to ±180.`,
    );
  }
  return { position: { lat, lon }, sources: values.sources };
}

async function printSummits(): Promise<void> {
  const { position, sources } = readArguments();
  const { dir } = resolveSources(sources);
  const { packDir, areas } = await ensurePacks(dir);
  if (!areas.includes(areaIdAt(position))) {
    throw new Error(
      `The sources in ${dir} do not cover ${position.lat}, ${position.lon}.`,
    );
  }
  const landscape = landscapeOf(areaAround(packDir, position));
  const { eye } = await landscape.stand(standingAt(position));
  const outlook = await survey(landscape, eye, { wedge: WHOLE_CIRCLE });
  const summits = (outlook?.sights ?? [])
    .filter(({ place }) => place.kind === 'peak')
    .map(({ place, distanceM }) => ({
      ref: place.sourceRef || place.id,
      name: place.name,
      eleM: place.elevationM,
      km: round(distanceM / 1000, 2),
      bearingDeg: round(bearingDeg(eye, place), 2),
    }));
  console.log(JSON.stringify({ eyeM: round(eye.eleM, 1), summits }));
}

printSummits().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
