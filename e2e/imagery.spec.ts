import type { Page } from '@playwright/test';
import { focalLengthPt } from '../src/lib/camera/projection';
import { DEFAULT_LOOK } from '../src/lib/camera/look';
import { bearingDeg, RAD_PER_DEG } from '../src/lib/geodesy/earth';
import type { ScreenLabel } from '../src/panorama/messages';
import {
  huesOnScreen,
  sightlineMap,
  standInForSatellite,
} from './imagery/standInTiles';
import { expect, test } from './support/app';

const viewport = { width: 320, height: 568 };

test.use({ viewport, serviceWorkers: 'allow' });

async function inLayers(page: Page, act: () => Promise<unknown>) {
  await page.getByTestId('layers-button').click();
  await act();
  await page.getByTestId('back-button').click();
}

const choose = (page: Page, source: string) =>
  inLayers(page, () => page.getByTestId(`source-${source}`).click());

test('imagery lands where it belongs, is added to an area and then works offline', async ({
  app,
  page,
  scene,
}) => {
  await page.addInitScript(() =>
    window.addEventListener('message', ({ data }) => {
      Object.assign(window, {
        labels: JSON.parse(data).labels ?? Reflect.get(window, 'labels'),
      });
    }),
  );
  await app.openInstalled();
  const labels: ScreenLabel[] = await page.evaluate(() =>
    Reflect.get(window, 'labels'),
  );
  const { place, dot } = labels.find(
    label => label.place.name === scene.summit,
  )!;
  const { lat, lon, heading, fov } = scene.link as Required<typeof scene.link>;
  const focalPt = focalLengthPt({
    ...DEFAULT_LOOK,
    fovDeg: fov,
    widthPt: viewport.width,
    heightPt: viewport.height,
  });
  const borderX =
    viewport.width / 2 +
    focalPt *
      Math.tan((bearingDeg({ lat, lon }, place) - heading) * RAD_PER_DEG);
  const asked = await standInForSatellite(
    page,
    sightlineMap({ lat, lon }, place),
  );
  const credit = page.getByTestId('imagery-credit');

  async function huesBelowSummit() {
    await app.settled();
    const hueAt = await huesOnScreen(page);
    return [
      hueAt(borderX - 10, dot.y + 2),
      hueAt(borderX - 5, dot.y + 70),
      hueAt(borderX + 4, dot.y + 70),
    ];
  }
  expect(await huesBelowSummit()).toEqual([null, null, null]);

  await choose(page, 'satellite');
  await expect(credit).toContainText('EOxCloudless');
  expect(await huesBelowSummit()).toEqual(['green', 'red', 'blue']);
  expect(asked).toHaveLength(128);
  await app.screenshot('imagery-draped');

  await inLayers(page, async () => {
    await page
      .getByRole('button', { name: /Add to 1 downloaded area/ })
      .click();
    await expect(page.getByText('now works offline').last()).toBeVisible({
      timeout: 90_000,
    });
    await expect(page.getByTestId('add-imagery')).toHaveCount(0);
  });

  await page.unrouteAll();
  await app.cutNetwork();
  await page.reload();
  await expect(credit).toContainText('EOxCloudless');
  expect(await huesBelowSummit()).toEqual(['green', 'red', 'blue']);
  await expect(page.getByTestId('toast')).toHaveCount(0);

  await choose(page, 'none');
  expect(await huesBelowSummit()).toEqual([null, null, null]);
  await expect(credit).toHaveCount(0);
});

test('a custom source is checked, falls back to plain terrain when it fails, and is removed', async ({
  app,
  page,
}) => {
  let requests = 0;
  await page.route('https://tiles.example.org/**', route => {
    requests++;
    return route.fulfill({
      // It passes for a picture until it is decoded.
      body: Buffer.from('\x89PNG\r\n\x1a\n<html>Sign in</html>', 'latin1'),
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  await app.open();
  await app.settled();
  await page.getByTestId('layers-button').click();
  await page.getByTestId('add-source').click();
  const form = page.getByTestId('source-form');
  await page
    .getByTestId('source-template')
    .fill('http://tiles.example.org/{z}/{x}/{y}.png');
  await page.getByTestId('save-source').click();
  await expect(form.getByRole('alert')).toHaveText([
    'Enter a name.',
    'The address must start with https://.',
  ]);
  await app.screenshot('imagery-form');

  await form.getByTestId('back-button').click();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('source-name').fill('Hut <b>map</b>');
  await page
    .getByTestId('source-template')
    .fill('https://tiles.example.org/{z}/{x}/{y}.png');
  await page.getByTestId('save-source').click();
  await expect(page.getByTestId('source-custom')).toBeChecked();
  await expect(
    page.getByTestId('layers-screen').getByTestId('toast'),
  ).toContainText('“Hut <b>map</b>” sent something other than pictures');
  await app.screenshot('imagery-layers');
  await app.settled();
  expect(requests).toBeLessThan(10);
  await expect(page.getByTestId('imagery-credit')).toHaveCount(0);

  await page.getByTestId('remove-source').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('source-custom')).toHaveCount(0);
  await expect(page.getByTestId('source-none')).toBeChecked();

  for (const id of ['trails-switch', 'grid-switch']) {
    const wasOn = await page.getByTestId(id).isChecked();
    await page.getByTestId(id).click();
    await expect(page.getByTestId(id)).toBeChecked({ checked: !wasOn });
  }
});
