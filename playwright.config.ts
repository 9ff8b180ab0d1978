import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  // A folder for each run, so that runs side by side do not clear each other's.
  outputDir: (process.env.E2E_OUTPUT ??= `test-results/run-${process.pid}`),
  snapshotPathTemplate: '{testDir}/pictures/{arg}{ext}',
  preserveOutput: 'failures-only',
  // Drawing in software takes every core there is.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Only a test that reloads with the network cut needs the worker and its copy of the app.
    serviceWorkers: 'block',
  },
});
