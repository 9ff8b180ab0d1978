import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { MATTERHORN_FROM_GORNERGRAT } from '../scripts/web/viewLink';
import { expect, test } from './support/app';

const MIDDLE = { x: 175, y: 402, width: 40, height: 40 };
const HIGH_SKY = { x: 0, y: 250, width: 390, height: 140 };
/** The moon is drawn 20 pt wide in the usual view. */
const MOON_PIXELS = Math.PI * 10 ** 2;

async function countPixels(
  page: Page,
  clip: typeof MIDDLE,
  matches: (red: number, green: number) => boolean,
) {
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  return data.filter((red, at) => at % 4 === 0 && matches(red, data[at + 1]))
    .length;
}

const moonlit = (page: Page) => countPixels(page, MIDDLE, red => red > 150);

async function setTime(page: Page, local: string) {
  await page.getByTestId('set-time-button').click();
  await page.getByTestId('time-field').fill(local);
  await page.getByTestId('time-done').click();
}

test('Acceptance 9: at 21:00 on a full-moon date the moon is there, 100 % lit', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('set-time-button').click();
  const field = page.getByTestId('time-field');
  await field.fill('1850-01-01T12:00');
  await expect(page.getByRole('alert')).toContainText('between 1900 and 2099');
  await field.fill('2027-01-21T21:00');
  // The browser is in Zurich, the viewpoint in Tennessee.
  await expect(page.getByTestId('time-zone')).toContainText(
    'America/New York, UTC−5',
  );
  await app.screenshot('set-time');
  await page.getByTestId('time-done').click();

  const chip = page.getByTestId('time-chip');
  await expect(chip).toContainText(/21 Jan 2027, 21:00.*Moon 100\s%/);
  await chip.click();
  await app.settled();
  expect((await moonlit(page)) / MOON_PIXELS).toBeCloseTo(1, 0.7);
  await app.screenshot('full-moon');

  await test.step('a half moon in the evening is lit from the right', async () => {
    await setTime(page, '2027-01-15T19:00');
    await expect(chip).toContainText(/Moon 5\d\s%/);
    await chip.click();
    await app.settled();
    const all = await moonlit(page);
    expect(all / MOON_PIXELS).toBeCloseTo(0.5, 0.7);
    expect(
      await countPixels(page, { ...MIDDLE, width: 20 }, red => red > 150),
    ).toBeLessThan(all / 4);
  });

  await test.step('there are stars, and the sky map adds its grid', async () => {
    const teal = () =>
      countPixels(page, HIGH_SKY, (red, green) => green > red + 15);
    expect(await countPixels(page, HIGH_SKY, red => red > 90)).toBeGreaterThan(
      5,
    );
    expect(await teal()).toBeLessThan(50);
    await page.getByTestId('layers-button').click();
    await page.getByRole('switch', { name: /grid/i }).click();
    await page.getByTestId('back-button').click();
    await expect.poll(teal).toBeGreaterThan(200);
  });

  await page.getByTestId('back-to-now').click();
  await expect(chip).toHaveCount(0);
});

test.describe('in the Alps', () => {
  test.use({ sources: 'shared' });

  test('Acceptance 8: in imperial units the Matterhorn is 14,692 ft', async ({
    app,
    page,
    context,
  }) => {
    await app.open(MATTERHORN_FROM_GORNERGRAT);
    await app.downloadArea();
    await expect(app.label('Matterhorn, 4,478 m')).toBeAttached();
    await page.getByTestId('settings-button').click();
    await page.getByRole('radio', { name: /Imperial/ }).click();
    await app.screenshot('settings');
    await page.getByTestId('info-row').click();
    await expect(page.getByTestId('area-credits')).toContainText(
      'OpenStreetMap',
    );
    await page.getByTestId('info').getByTestId('back-button').click();
    await page.getByTestId('settings').getByTestId('back-button').click();
    await expect(app.label('Matterhorn, 14,692 ft')).toBeAttached();
    await expect(page.getByTestId('viewpoint')).toContainText(/10,\d{3} ft/);

    await test.step('a moon that has risen stays hidden behind the ridge', async () => {
      await setTime(page, '2027-01-22T17:50');
      await page.getByTestId('time-chip').click();
      await app.settled();
      await expect(app.label(/^Rimpfischhorn/).first()).toBeAttached();
      expect(await countPixels(page, MIDDLE, red => red > 200)).toBeLessThan(
        20,
      );
    });

    await test.step('Open in maps shows the viewpoint in a new tab', async () => {
      await context.route('https://www.openstreetmap.org/**', route =>
        route.fulfill({ body: '' }),
      );
      const opened = context.waitForEvent('page');
      await page.getByTestId('open-in-maps-button').click();
      await expect(await opened).toHaveURL(/mlat=45\.983500&mlon=7\.784500/);
    });
  });
});
