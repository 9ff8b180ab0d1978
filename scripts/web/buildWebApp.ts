import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fromRoot, NAME_INDEX_ASSET } from '../paths';

/** The worker's text changes with the hashed file names, which makes browsers update it. */
async function writeServiceWorker(webDir: string): Promise<void> {
  const assets = await readdir(path.join(webDir, 'assets'));
  const files = [
    '/',
    `/${NAME_INDEX_ASSET}`,
    ...assets.map(name => `/assets/${name}`),
  ];
  const worker = await readFile(fromRoot('web/serviceWorker.js'), 'utf8');
  await writeFile(
    path.join(webDir, 'serviceWorker.js'),
    `const APP_FILES = ${JSON.stringify(files)};\n${worker}`,
  );
}

/** Builds the browser app into a new temporary folder, which the caller removes. */
export async function buildWebApp(): Promise<string> {
  const { build } = await import('vite');
  const webDir = await mkdtemp(path.join(tmpdir(), 'mountain-map-'));
  try {
    await build({
      configFile: fromRoot('vite.config.mts'),
      logLevel: 'warn',
      build: { outDir: webDir, emptyOutDir: false },
    });
    await writeServiceWorker(webDir);
    return webDir;
  } catch (error) {
    await rm(webDir, { recursive: true });
    throw error;
  }
}
