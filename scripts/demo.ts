import { rmSync } from 'node:fs';
import { InvalidArgumentError, program } from 'commander';
import { ensureOpenDataPacks, type ElevationService } from '../packs/openData';
import { openDataSettings } from '../packs/openData/settings';
import { areasAround, aroundOption, elevationOption } from '../packs/options';
import { progressPrinter } from '../packs/progress';
import { resolveSources } from '../packs/sources';
import type { LatLon } from '../src/lib/geodesy/earth';
import { areaIdAt } from '../src/lib/pack/area';
import { runCommand, sourcesOption } from './command';
import { ensureGeneratedCode } from './generatedCode';
import { ensureMapData, mapDataOf, type MapData } from './mapData';
import { buildWebApp } from './web/buildWebApp';
import {
  chooseOpeningView,
  chooseViewFrom,
  type OpeningView,
} from './web/openingView';
import { serveApp } from './web/serveApp';
import { viewPath } from './web/viewLink';

// The browser keeps downloads and markers by port, so the same one is used whenever it is free.
const USUAL_PORT = 4478;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

const options = program
  .name('npm run demo --')
  .description(
    'Runs the app in a browser, with its packs served from this machine.',
  )
  .option(
    '--port <n>',
    `the port (default: ${USUAL_PORT}, or any free one)`,
    parsePort,
  )
  .option('--no-open', 'print the address without opening a browser')
  .addOption(sourcesOption)
  .addOption(aroundOption)
  .addOption(elevationOption)
  .parse()
  .opts<{
    port?: number;
    open: boolean;
    sources?: string;
    around?: LatLon;
    elevation?: ElevationService;
  }>();

interface Scene {
  data: MapData;
  view: OpeningView;
}

async function sceneFromFolder(): Promise<Scene> {
  if (options.elevation) throw new Error('--elevation needs --around');
  const { dir, isSample } = resolveSources(options.sources);
  console.error(`Sources: ${isSample ? 'the embedded sample' : dir}`);
  const data = await ensureMapData(dir);
  return { data, view: await chooseOpeningView(data) };
}

async function sceneAround(position: LatLon): Promise<Scene> {
  const settings = openDataSettings();
  console.error(`Sources: open data, cached in ${settings.cacheDir}`);
  const packs = await ensureOpenDataPacks(areasAround(position), settings, {
    elevation: options.elevation,
    onProgress: progressPrinter(),
  });
  if (!packs.areas.includes(areaIdAt(position))) {
    throw new Error(
      `The area of ${position.lat}, ${position.lon} has no land.`,
    );
  }
  return {
    data: await mapDataOf(packs),
    view: await chooseViewFrom(position, packs.packDir),
  };
}

runCommand(async () => {
  const { data, view } = await (options.around
    ? sceneAround(options.around)
    : sceneFromFolder());
  await ensureGeneratedCode();

  const webDir = await buildWebApp();
  process.on('exit', () => rmSync(webDir, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }

  const { origin } = await serveApp(
    webDir,
    data,
    options.port ?? USUAL_PORT,
  ).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    if (options.port === undefined) return serveApp(webDir, data, 0);
    throw new Error(
      `Port ${options.port} is in use. Choose another with --port.`,
    );
  });
  const url = `${origin}${viewPath(view.link)}&download=1`;
  console.log(`Ready: ${url}`);
  if (options.open) {
    const { default: open } = await import('open');
    await open(url).catch(() =>
      console.error('Open that address in a browser.'),
    );
  }
});
