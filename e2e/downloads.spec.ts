import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { contentIdOf } from '../src/lib/downloads/contentId';
import { downloadBytes } from '../src/lib/downloads/requestPlan';
import { formatBytes } from '../src/lib/format';
import { tileAt } from '../src/lib/geodesy/mercator';
import { areaIdAt } from '../src/lib/pack/area';
import { manifestPath, type Manifest } from '../src/lib/pack/manifest';
import { expect, test } from './support/app';
import type { Scene } from './support/prepared';

const isChunkFile = (url: URL) =>
  url.pathname.startsWith('/packs/') && !url.pathname.includes('/areas/');

const manifestOf = ({ packDir, link }: Scene): Manifest =>
  JSON.parse(readFileSync(join(packDir, manifestPath(areaIdAt(link))), 'utf8'));

/** Each request to the pack host from now on, as its path and range. */
function recordPackRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/packs/')) {
      requests.push(`${pathname} ${request.headers().range ?? ''}`.trim());
    }
  });
  return requests;
}

/** Lets that many requests for chunks through and leaves the rest hanging. */
async function hangAfter(page: Page, count: number) {
  const served: string[] = [];
  await page.route(isChunkFile, async route => {
    if (served.length < count) {
      const request = route.request();
      served.push(
        `${new URL(request.url()).pathname} ${request.headers().range}`,
      );
      await route.continue();
    }
  });
  return served;
}

/** Overwrites an entry of one of the app's IndexedDB stores with junk. */
function spoil(page: Page, database: string, store: string, key: string) {
  return page.evaluate(
    names =>
      new Promise(resolve => {
        const opening = indexedDB.open(names.database);
        opening.onsuccess = () => {
          const change = opening.result.transaction(names.store, 'readwrite');
          change
            .objectStore(names.store)
            .put(new Uint8Array(4096).fill(7), names.key);
          change.oncomplete = () => resolve(null);
        };
      }),
    { database, store, key },
  );
}

test.describe('in the Alps', () => {
  test.use({ sources: 'shared', serviceWorkers: 'allow' });

  test('Acceptance 2: a downloaded area is labelled after a restart with no network', async ({
    app,
    page,
  }) => {
    await app.open();
    await app.downloadArea();
    await app.cutNetwork();
    await page.reload();
    await expect(app.label('Matterhorn, 4,478 m')).toBeVisible({
      timeout: 60_000,
    });
    await expect(page.getByTestId('area-banner')).toHaveCount(0);
  });
});

test('Acceptance 4: a download that lost its connection resumes from the same byte count', async ({
  app,
  page,
  scene,
}) => {
  const banner = page.getByTestId('area-banner');
  const progress = page.getByTestId('download-progress');
  const size = formatBytes(downloadBytes(manifestOf(scene).chunks), 'en');
  const requests = recordPackRequests(page);
  const served = await hangAfter(page, 2);
  await app.open();
  await expect(page.getByTestId('download-area')).toHaveText(
    `Download this area (${size})`,
  );
  expect(requests).toEqual([`/packs/${manifestPath(areaIdAt(scene.link))}`]);

  await page.getByTestId('download-area').click();
  await expect(banner).toContainText('Downloading this area');
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.cutNetwork();
  await expect(banner).toContainText('No connection');
  const amount = await progress.innerText();

  await app.restoreNetwork();
  await page.getByTestId('resume-download').click();
  await expect(banner).toContainText('Downloading this area');
  await expect(banner).toContainText(amount);
  await page.getByTestId('stop-download').click();
  await expect(banner).toContainText('Download paused');

  await page.unroute(isChunkFile);
  await page.getByTestId('resume-download').click();
  await expect(banner).toHaveCount(0);
  expect(requests.filter(request => served.includes(request))).toEqual(served);
  await expect(app.label(scene.summit)).toBeVisible({ timeout: 60_000 });
});

test('a corrupt chunk is reported, and the view comes back once it is downloaded again', async ({
  app,
  page,
  scene,
}) => {
  await app.open();
  await app.downloadArea();
  const { x, y } = tileAt(scene.link, 8);
  const names = manifestOf(scene).chunks.find(
    c => c.key === `names/8/${x}/${y}`,
  )!;
  await spoil(page, 'chunks', 'contents', contentIdOf(names.sha256));
  await page.reload();
  await expect(page.getByTestId('area-banner')).toContainText(
    'damaged or missing',
  );
  await expect(app.label(scene.summit)).toHaveCount(0);

  const requests = recordPackRequests(page);
  await page.getByRole('button', { name: 'Download again' }).click();
  await expect(page.getByTestId('area-banner')).toHaveCount(0);
  await expect(app.label(scene.summit)).toBeVisible({ timeout: 60_000 });
  expect(requests.slice(1)).toEqual([
    `/packs/${names.file} bytes=${names.offset}-${names.offset + names.length - 1}`,
  ]);
});

test('where nothing can be downloaded, the banner says why and leads to the nearest area', async ({
  app,
  page,
}) => {
  const banner = page.getByTestId('area-banner');
  await app.open();
  await app.downloadArea();
  await app.open({ lat: 27.99, lon: 86.92 });
  await expect(banner).toContainText('No download for this area yet');
  await app.cutNetwork();
  await expect(banner).toContainText('terrain and summit names are missing');
  await expect(page.getByTestId('download-area')).toHaveCount(0);
  await page.getByTestId('nearest-area').click();
  await expect(banner).toHaveCount(0);
});

test('a refusal, a pack that is too new and saved data that will not open each get their message', async ({
  app,
  page,
}) => {
  const banner = page.getByTestId('area-banner');
  await page.route(isChunkFile, route => route.fulfill({ status: 401 }));
  await app.open();
  await page.getByTestId('download-area').click();
  await expect(banner).toContainText('Server refused (401)');

  await page.route('**/packs/areas/*', route =>
    route.fulfill({ json: { version: 999 } }),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(banner).toContainText('This area needs a newer app');

  // Away from the app, whose next write would replace the junk.
  await page.goto('/packs/areas/any.json');
  await spoil(page, 'databases', 'images', 'records.sqlite');
  await app.open();
  await expect(banner).toContainText('Your saved data cannot be opened');
});
