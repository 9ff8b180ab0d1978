import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** `$CHROMIUM`, else the first Chromium or Chrome that is installed. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  );
  return process.env.CHROMIUM || [...candidates, MAC_CHROME].find(existsSync);
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // With no GPU this gives Mesa's llvmpipe, twice as fast as SwiftShader.
      ...(process.platform === 'linux' ? ['--use-angle=gl-egl'] : []),
      '--ignore-gpu-blocklist',
      '--enable-gpu',
      '--disable-background-networking',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
