import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { fromRoot } from './paths';

const WORKER_PREFIX = 'inline-worker:';

/** The page has no network: all that it runs and shows is inside it. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' blob:",
  'worker-src blob:',
  'img-src blob: data:',
  "style-src 'unsafe-inline'",
  'font-src data:',
].join('; ');

const STYLE =
  'html,body{margin:0;height:100%;overflow:hidden;background:#80b3e5}' +
  'canvas{display:block;width:100%;height:100%}';

/** Turns `import source from 'inline-worker:./file'` into that file's bundle, as text. */
const inlineWorkers: Plugin = {
  name: 'inline-workers',
  setup(bundler) {
    bundler.onResolve({ filter: new RegExp(`^${WORKER_PREFIX}`) }, request => ({
      namespace: 'worker',
      path: path.join(
        request.resolveDir,
        request.path.slice(WORKER_PREFIX.length),
      ),
    }));
    bundler.onLoad({ filter: /./, namespace: 'worker' }, async request => ({
      contents: await bundle(request.path),
      loader: 'text',
    }));
  },
};

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    loader: { '.glsl': 'text', '.ttf': 'dataurl' },
    plugins: [inlineWorkers],
  });
  return outputFiles[0].text;
}

/** The renderer as one self-contained page. */
export async function panoramaHtml(): Promise<string> {
  const script = await bundle(fromRoot('src/panorama/main.ts'));
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,viewport-fit=cover">',
    `<style>${STYLE}</style><canvas></canvas><script>${script}</script>`,
  ].join('');
}

export async function buildPanoramaPage(): Promise<void> {
  const file = fromRoot('src/generated/panoramaPage.json');
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify({ html: await panoramaHtml() }));
}
