import { Command } from 'commander';
import path from 'node:path';
import { ensurePacks } from './build';
import { progressPrinter } from './progress';
import { resolveSources } from './sources';

interface Flags {
  sources?: string;
  out?: string;
  force?: boolean;
}

const SOURCES_HELP = `
The sources folder holds:
  elevation/    .hgt, .hgt.gz, .zip of .hgt, GeoTIFF (geographic or Web Mercator)
  features/     .osm.pbf, or GeoJSON with OpenStreetMap tags: summits, lakes, glaciers
  names/        GeoNames dumps
  credits.txt   who to credit for the elevation data, one a line

Only elevation/ is required. See docs/packs.md.`;

/** npm runs scripts in the project's root, but a path is meant from where it was typed. */
function asTyped(dir: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', dir);
}

async function buildPacks({ sources, out, force }: Flags): Promise<void> {
  const { dir, isSample } = resolveSources(sources);
  console.error(`Sources: ${isSample ? 'the embedded sample' : dir}`);
  const { packDir, areas } = await ensurePacks(dir, {
    outDir: out,
    force,
    onProgress: progressPrinter(),
  });
  console.log(`${areas.length} area(s) in ${packDir}`);
}

new Command('npm run packs --')
  .description('Builds the area packs that the app downloads, from open data.')
  .option(
    '--sources <dir>',
    'default: $MOUNTAIN_SOURCES, else ../shared/data/sources, else the embedded sample',
    asTyped,
  )
  .option('--out <dir>', 'default: a folder under build/packs/', asTyped)
  .option('--force', 'build even if nothing has changed')
  .addHelpText('after', SOURCES_HELP)
  .action(buildPacks)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
