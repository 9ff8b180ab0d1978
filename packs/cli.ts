import { Command, Option } from 'commander';
import type { LatLon } from '../src/lib/geodesy/earth';
import type { AreaId } from '../src/lib/pack/area';
import type { Shard } from './blocks/plan';
import { ensurePacks, type Packs } from './build';
import { ensureOpenDataPacks, type ElevationService } from './openData';
import { openDataSettings } from './openData/settings';
import {
  areasAround,
  aroundOption,
  elevationOption,
  parseBox,
  parseShard,
} from './options';
import { progressPrinter } from './progress';
import { asTyped, resolveSources } from './sources';

interface Flags {
  sources?: string;
  around?: LatLon;
  bbox?: AreaId[];
  elevation?: ElevationService;
  shard?: Shard;
  out?: string;
  force?: boolean;
}

const SOURCES_HELP = `
The sources folder holds:
  elevation/    .hgt, .hgt.gz, .zip of .hgt, GeoTIFF (geographic or Web Mercator), Terrarium .pmtiles
  features/     .osm.pbf, or GeoJSON with OpenStreetMap tags: summits, lakes, glaciers
  names/        GeoNames dumps
  credits.txt   who to credit for the elevation data, one a line

Only elevation/ is required. See docs/packs.md.`;

function build({
  sources,
  around,
  bbox,
  out,
  ...flags
}: Flags): Promise<Packs> {
  const options = { ...flags, outDir: out, onProgress: progressPrinter() };
  const areas = around ? areasAround(around) : bbox;
  if (areas) {
    const settings = openDataSettings();
    console.error(`Sources: open data, cached in ${settings.cacheDir}`);
    return ensureOpenDataPacks(areas, settings, options);
  }
  if (flags.elevation) throw new Error('--elevation needs --around or --bbox');
  const { dir, isSample } = resolveSources(sources);
  console.error(`Sources: ${isSample ? 'the embedded sample' : dir}`);
  return ensurePacks(dir, options);
}

async function buildPacks(flags: Flags): Promise<void> {
  const { packDir, areas, blocksBuilt, awaitedShards } = await build(flags);
  console.error(`${blocksBuilt} block(s) of terrain built`);
  console.log(
    awaitedShards.length > 0
      ? `Done. The manifests in ${packDir} wait for shard(s) ${awaitedShards.join(', ')}`
      : `${areas.length} area(s) in ${packDir}`,
  );
}

new Command('npm run packs --')
  .description('Builds the area packs that the app downloads, from open data.')
  .option(
    '--sources <dir>',
    'default: $MOUNTAIN_SOURCES, else ../shared/data/sources, else the embedded sample',
    asTyped,
  )
  .addOption(aroundOption)
  .addOption(
    new Option(
      '--bbox <west,south,east,north>',
      'download open data and build the areas that meet this box',
    )
      .argParser(parseBox)
      .conflicts(['sources', 'around']),
  )
  .addOption(elevationOption)
  .option('--shard <i/n>', 'build one of n parts, counted from 1', parseShard)
  .option('--out <dir>', 'default: a folder under build/packs/', asTyped)
  .option('--force', 'build even what is up to date')
  .addHelpText('after', SOURCES_HELP)
  .action(buildPacks)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
