import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { gpx, trk } from '../__tests__/paths/gpxFiles';
import { jpegOf } from '../__tests__/photo/madeUpPhotos';
import { answerAsWikipedia, PICTURE_URL } from '../__tests__/tours/wikipedia';
import settings from '../src/config/settings.json';
import { destination } from '../src/lib/geodesy/earth';
import { standInForSatellite } from './imagery/standInTiles';
import { locatingScreen, standInForEstimate } from './locating/screen';
import { expect, test } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

const PIXEL = PNG.sync.write(new PNG({ width: 1, height: 1 }));

async function tap(page: Page, ...testIds: string[]) {
  for (const id of testIds) {
    await page.getByTestId(id).last().click();
  }
}

async function pick(page: Page, button: string, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).first().click();
  await (await choosing).setFiles({ name, mimeType: '', buffer });
}

/** Every screen and feature that needs no network, from a downloaded view of the scene's summit. */
async function useTheRest({ app, page, scene }) {
  const { lat, lon, heading } = scene.link;

  await test.step('a marker, a route and a snapshot', async () => {
    await page.mouse.click(120, 330, { delay: 900 });
    await tap(page, 'spot-addMarker');
    await page.getByTestId('marker-name').fill('Secret camp');
    await tap(page, 'save-marker');
    await expect(app.label('Marker: Secret camp')).toBeAttached();
    await page.mouse.click(60, 350, { delay: 900 });
    await tap(page, 'spot-routeHere');
    await expect(page.getByTestId('route-result')).toContainText('No path');
    await tap(page, 'route-close');
    await Promise.all([
      page.waitForEvent('download'),
      tap(page, 'snapshot-button'),
    ]);
  });

  await test.step('a photo', async () => {
    const picture = await page.screenshot({
      type: 'jpeg',
      clip: { x: 0, y: 0, width: 30, height: 20 },
    });
    await tap(page, 'paths-button');
    const photo = jpegOf(
      { lat, lon, headingDeg: heading, focal35Mm: 50 },
      picture,
    );
    await pick(page, 'Place a photo', 'secret.jpg', photo);
    await tap(page, 'photo-close');
  });

  await test.step('time, layers, settings, storage and info', async () => {
    await tap(page, 'set-time-button');
    await page.getByTestId('time-field').fill('2027-01-21T12:00');
    await tap(page, 'time-done');
    await expect(page.getByTestId('time-chip')).toContainText('21 Jan 2027');
    await tap(
      page,
      'layers-button',
      'add-source',
      'back-button',
      'back-button',
    );
    await tap(page, 'settings-button', 'storage-row');
    await expect(page.getByTestId('storage-total')).toHaveText(/^[1-9]/);
    await tap(page, 'back-button', 'info-row');
    await expect(page.getByTestId('area-credits')).toContainText('USGS');
    await tap(page, 'back-button', 'back-button');
  });

  await test.step('the search and its map', async () => {
    await tap(page, 'search-button');
    await expect(page.getByTestId('striped-area')).toHaveCount(1);
    await page.getByTestId('search-field').fill('huckaby');
    await expect(page.getByTestId('search-result').first()).toContainText(
      'Huckaby Knob',
    );
    await tap(page, 'back-button');
  });

  await test.step('a track and its tour', async () => {
    const end = destination(scene.link, heading, 2000);
    const file = gpx(
      trk('Secret walk', [
        [lat, lon],
        [end.lat, end.lon],
      ]),
    );
    await tap(page, 'paths-button');
    await pick(page, 'GPX', 'secret.gpx', Buffer.from(file));
    await page
      .getByTestId('path-item')
      .filter({ hasText: 'Secret walk' })
      .click();
    await tap(page, 'tour-seek');
    await expect(page.getByTestId('tour-percent')).toHaveText(/^[45]\d/);
    await tap(page, 'tour-close');
  });
}

async function locateAt(page: Page, { lat, lon }) {
  await page
    .context()
    .setGeolocation({ latitude: lat, longitude: lon, accuracy: 8 });
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'locate-button');
  await expect(locatingScreen(page).status).toContainText('±8 m');
  await locatingScreen(page).expectViewAt({ lat, lon }, 60);
}

async function pointThePhone(page: Page) {
  await page.evaluate(() => {
    DeviceOrientationEvent.requestPermission = async () => 'granted';
    const angles = { alpha: 10, beta: 90, gamma: 0, absolute: true };
    setInterval(
      () =>
        dispatchEvent(
          new DeviceOrientationEvent('deviceorientationabsolute', angles),
        ),
      300,
    );
  });
  await tap(page, 'sensor-button');
  await expect
    .poll(() =>
      page.evaluate(
        () => JSON.parse(localStorage.lastView).value.look.headingDeg,
      ),
    )
    .toBeGreaterThan(340);
  await expect(page.getByTestId('sensor-button')).toBeChecked();
}

/** A phone has the app's own files in its bundle. Anything that fits no pattern is its own kind. */
function kindOf(url: string, origin: string) {
  const kinds = {
    app: /^\/((\?.*)?|assets\/[\w.-]+|[\w-]+\.(sqlite|svg|png|ico|js))$/,
    manifest: /^\/packs\/areas\/[\w-]+\.json$/,
    pack: /^\/packs\/chunks\/[\w/-]+\.\w+$/,
    tile: /^https:\/\/tiles\.maps\.eox\.at\/[\w./]+\/g\/\d+\/\d+\/\d+\.jpg$/,
    article: /^https:\/\/(en\.wikipedia|upload\.wikimedia)\.org\//,
  };
  const address = url.replace(origin, '');
  return url === settings.estimateUrl
    ? 'estimate'
    : (Object.keys(kinds).find(kind => kinds[kind].test(address)) ?? url);
}

test('only packs, tiles, articles and the estimate are requested, each when called for', async ({
  app,
  page,
  context,
  scene,
  host,
}) => {
  const sent: { kind: string; url: string; text: string }[] = [];
  context.on('request', request => {
    const url = request.url();
    const kind = kindOf(url, host.origin);
    const headers = request.headers();
    if (url.startsWith(host.origin)) {
      // To its own host, a browser repeats the link that this test opens.
      delete headers.referer;
    }
    if (!/^(blob|data):/.test(url) && kind !== 'app') {
      const text = `${decodeURIComponent(url)} ${JSON.stringify(headers)} ${request.postData()}`;
      sent.push({ kind, url, text });
    }
  });
  page.on('websocket', socket =>
    sent.push({ kind: 'socket', url: socket.url(), text: '' }),
  );

  async function requestsOnly(kinds: string[], action: () => Promise<unknown>) {
    const before = sent.length;
    await action();
    await app.settled();
    expect(new Set(sent.slice(before).map(({ kind }) => kind))).toEqual(
      new Set(kinds),
    );
  }

  const article = { edition: 'en', title: scene.summit, nearby: true };
  await page.route('https://en.wikipedia.org/**', route =>
    route.fulfill({
      json: answerAsWikipedia([article], route.request().url()),
    }),
  );
  await page.route(PICTURE_URL, route =>
    route.fulfill({ contentType: 'image/png', body: PIXEL }),
  );
  const tiles = await standInForSatellite(page, () => PIXEL);
  const estimates = await standInForEstimate(page, scene.link);
  const user = destination(scene.link, 45, 400);

  // The banner of an area that is missing asks for its size.
  await requestsOnly(['manifest'], async () => {
    await app.open();
    await expect(page.getByTestId('download-area')).toContainText(/[kM]B/);
  });
  await requestsOnly(['pack'], () => app.downloadArea());
  await requestsOnly(['article'], async () => {
    await app.label(scene.summit).press('Enter');
    await expect(
      page.getByTestId('place-pane').locator('img'),
    ).toHaveJSProperty('naturalWidth', 1);
    await tap(page, 'close-sheet');
  });
  await requestsOnly([], async () => {
    await useTheRest({ app, page, scene });
    await context.grantPermissions([]);
    await tap(page, 'locate-button');
    await expect(
      locatingScreen(page).offer('Use estimated location'),
    ).toBeVisible();
  });
  await requestsOnly(['estimate'], async () => {
    await locatingScreen(page).offer('Use estimated location').click();
    await expect(locatingScreen(page).status).toHaveText('Estimated location');
  });
  await requestsOnly([], async () => {
    await locateAt(page, user);
    await pointThePhone(page);
    await tap(page, 'sensor-button');
  });
  await requestsOnly(['tile'], async () => {
    await tap(page, 'layers-button', 'source-satellite', 'back-button');
    await expect.poll(() => tiles.length).toBeGreaterThan(100);
  });

  expect(estimates).toEqual(['{}']);
  // A tile of zoom 14 is 2 km wide here.
  expect(Math.max(...tiles.map(({ z }) => z))).toBeLessThanOrEqual(14);
  const telling = [user, scene.link].flatMap(({ lat, lon }) =>
    [lat, lon].flatMap(deg => [deg.toFixed(3), deg.toFixed(7).slice(0, -4)]),
  );
  const leaks = sent.filter(
    ({ text }) =>
      /secret/i.test(text) || telling.some(digits => text.includes(digits)),
  );
  expect(leaks).toEqual([]);
});

test.describe('with the network cut', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every other feature works', async ({ app, page, scene }) => {
    await app.open();
    await app.downloadArea();
    await app.cutNetwork();
    await page.reload();
    await app.label(scene.summit).press('Enter');
    await expect(page.getByTestId('place-bearing')).toContainText(/\d+°/);
    await tap(page, 'close-sheet');
    await app.settled();
    await useTheRest({ app, page, scene });
    await locateAt(page, destination(scene.link, 45, 400));
    await pointThePhone(page);
    await expect(page.getByTestId('area-banner')).toHaveCount(0);
  });
});
