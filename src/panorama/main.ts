import {
  PAGE_RECEIVER,
  type FromPage,
  type PageFailure,
  type ToPage,
} from './messages';
import { Panorama } from './panorama';
import { TerrainWorker } from './worker/client';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
    [PAGE_RECEIVER]: (message: ToPage) => void;
  }
}

function toApp(message: FromPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(text);
  } else {
    window.parent.postMessage(text, '*');
  }
}

function fail(failure: PageFailure, detail: unknown): void {
  toApp({ type: 'failed', failure, detail: String(detail) });
}

function start(): void {
  const worker = new TerrainWorker(toApp);
  const canvas = document.querySelector('canvas')!;
  const gl = canvas.getContext('webgl2', {
    alpha: false,
    antialias: false,
    depth: false,
  });
  if (!gl) {
    return fail('noWebGl', 'WebGL 2 is not available');
  }
  canvas.addEventListener('webglcontextlost', () =>
    fail('contextLost', 'The GL context was lost'),
  );
  const crashed = (cause: unknown): void =>
    fail(gl.isContextLost() ? 'contextLost' : 'crashed', cause);
  window.addEventListener('error', ({ message }) => crashed(message));
  window.addEventListener('unhandledrejection', ({ reason }) =>
    crashed(reason),
  );

  const panorama = new Panorama(gl, worker, toApp);
  const fit = (): void =>
    panorama.resize(innerWidth, innerHeight, devicePixelRatio);
  window.addEventListener('resize', fit);
  fit();
  window[PAGE_RECEIVER] = message => panorama.handle(message);
  toApp({ type: 'ready' });
}

start();
