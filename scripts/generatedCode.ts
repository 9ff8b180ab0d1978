import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fromRoot } from './paths';

interface Recipe {
  name: string;
  /** Files and folders whose change makes the output stale. */
  inputs: string[];
  write(): Promise<void>;
}

// Imported only when needed: some load megabytes of data.
const RECIPES: Recipe[] = [
  // Before the page, which holds it.
  {
    name: 'starCatalogue',
    inputs: ['scripts/starCatalogue.ts', 'src/lib/sky/catalogue.ts'],
    write: async () => (await import('./starCatalogue')).writeStarCatalogue(),
  },
  {
    name: 'panoramaPage',
    inputs: [
      'scripts/buildPage.ts',
      'src/generated/starCatalogue.json',
      'src/panorama',
      'src/lib',
      'src/styles',
      'src/assets',
    ],
    write: async () => (await import('./buildPage')).buildPanoramaPage(),
  },
  {
    name: 'worldRelief',
    inputs: [
      'packs/worldRelief.ts',
      'packs/relief',
      'packs/elevation',
      'packs/tileMaker.ts',
      'src/lib/pack',
    ],
    write: async () =>
      (await import('../packs/worldRelief')).writeWorldRelief(),
  },
  {
    name: 'worldMap',
    inputs: ['scripts/worldMap', 'packs/relief', 'src/lib/map/pictureTiles.ts'],
    write: async () => (await import('./worldMap')).writeWorldMap(),
  },
  {
    name: 'geoidGrid',
    inputs: ['scripts/geoidGrid.ts', 'src/lib/locating'],
    write: async () => (await import('./geoidGrid')).writeGeoidGrid(),
  },
  {
    name: 'countryNames',
    inputs: ['packs/nameIndex', 'src/locales'],
    write: async () =>
      (await import('../packs/nameIndex/countryNames')).writeCountryNames(),
  },
];

function filesUnder(entry: string): string[] {
  return statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap(name => filesUnder(path.join(entry, name)))
    : [entry];
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesUnder(fromRoot(input)))) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Rebuilds whichever of the files that the app imports from `src/generated` are stale. */
export async function ensureGeneratedCode(): Promise<void> {
  mkdirSync(fromRoot('src/generated'), { recursive: true });
  for (const { name, inputs, write } of RECIPES) {
    const output = fromRoot('src/generated', `${name}.json`);
    const stampFile = fromRoot('src/generated', `.${name}.stamp`);
    const stamp = fingerprint([...inputs, 'package.json']);
    const isFresh =
      existsSync(output) &&
      existsSync(stampFile) &&
      readFileSync(stampFile, 'utf8') === stamp;
    if (!isFresh) {
      await write();
      writeFileSync(stampFile, stamp);
    }
  }
}
