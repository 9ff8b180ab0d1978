import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Page } from '@playwright/test';
import { SYSTEM_PYTHON } from '../../scripts/checks/systemPackages';

/** A browser engine in the place of the phone's WebView. */
export interface Engine {
  load(
    source: { html: string; baseUrl: string },
    onMessage: (text: string) => void,
  ): Promise<void>;
  inject(script: string): void;
  screenshot(file: string): Promise<Buffer>;
}

export function webKitEngine({
  width,
  height,
}: {
  width: number;
  height: number;
}) {
  const driver = spawn(
    'xvfb-run',
    [
      '-a',
      '-s',
      `-screen 0 ${width}x${height}x24`,
      SYSTEM_PYTHON,
      path.join(__dirname, 'webView.py'),
      `${width}`,
      `${height}`,
    ],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: {
        ...process.env,
        GDK_BACKEND: 'x11',
        NO_AT_BRIDGE: '1',
        PYTHONUTF8: '1',
      },
    },
  );
  const closed = once(driver, 'exit');
  const lines = createInterface(driver.stdout);
  const order = (content: object) =>
    driver.stdin.writable && driver.stdin.write(`${JSON.stringify(content)}\n`);

  const engine: Engine = {
    async load(source, onMessage) {
      lines.on('line', line =>
        line === '"saved"' ? lines.emit('saved') : onMessage(line),
      );
      order(source);
    },
    inject: script => order({ script }),
    async screenshot(file) {
      order({ screenshot: file });
      await once(lines, 'saved');
      return readFile(file);
    },
  };
  return {
    ...engine,
    async close() {
      driver.stdin.end();
      await closed;
    },
  };
}

export function chromiumEngine(page: Page): Engine {
  return {
    async load({ html, baseUrl }, onMessage) {
      await page.exposeFunction('toApp', onMessage);
      await page.addInitScript(
        'window.ReactNativeWebView = { postMessage: text => toApp(text) }',
      );
      await page.route(baseUrl, route =>
        route.fulfill({ contentType: 'text/html', body: html }),
      );
      await page.goto(baseUrl);
    },
    // As on a phone, a script's failure is not reported: the picture shows it.
    inject: script => page.evaluate(script).catch(() => {}),
    screenshot: file => page.screenshot({ path: file }),
  };
}
