import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { rgbOf } from '../src/lib/lines/strand';
import { GRADE_COLOURS } from '../src/lib/trails/grade';
import { dayPalette } from '../src/styles/tokens';
import { expect, test } from './support/app';

/** On Comapedrosa, looking down to Arinsal. */
const VIEW = {
  lat: 42.5918,
  lon: 1.4437,
  heading: 115,
  pitch: -14,
  fov: 60,
  time: '2026-08-12T09:00Z',
};

/** The greatest summits’ dots have the route’s colour. */
const SUMMIT_DOTS_PX = 50;

test.use({ sources: 'shared', viewport: { width: 390, height: 700 } });

/** Counts them in the renderer's picture, with the controls over it hidden. */
async function pixelsOf(page: Page, colour: string) {
  const style =
    '#root * { visibility: hidden } iframe { visibility: visible !important }';
  const { data } = PNG.sync.read(await page.screenshot({ style }));
  const wanted = rgbOf(colour).map(share => share * 255);
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    count += Number(
      wanted.every(
        (value, channel) => Math.abs(data[at + channel] - value) < 30,
      ),
    );
  }
  return count;
}

async function routeToPress(page: Page, x: number, y: number) {
  await page.mouse.click(x, y, { delay: 900 });
  await page.getByTestId('spot-routeHere').click();
}

test('a hiker in Andorra reads the trails and plans a route, offline', async ({
  app,
  page,
}) => {
  await app.openInstalled(VIEW);
  await app.cutNetwork();
  const legend = page.getByTestId('trail-legend');
  const result = page.getByTestId('route-result');

  await test.step('trails are drawn in their grades’ colours', async () => {
    await expect(legend).toHaveAccessibleName(/T2 Mountain hiking/);
    await app.screenshot('trails');
    expect(await pixelsOf(page, GRADE_COLOURS.T2)).toBeGreaterThan(30);
    expect(await pixelsOf(page, dayPalette.primary)).toBeLessThan(
      SUMMIT_DOTS_PX,
    );
  });

  await test.step('a route names its paths and is drawn', async () => {
    await routeToPress(page, 195, 390);
    await expect(result).toContainText(/[\d.]+ k?m · [\d,]+ m ascent/);
    await expect(result).toContainText('From the viewpoint');
    await expect(result).toContainText(/GRP La volta a AndorraT2/);
    await app.settled();
    await app.screenshot('route');
    expect(await pixelsOf(page, dayPalette.primary)).toBeGreaterThan(100);
  });

  await test.step('a tap on a path flies along it', async () => {
    const before = await page.getByTestId('viewpoint').innerText();
    await page.getByTestId('route-segment').last().click();
    await expect(page.getByTestId('viewpoint')).not.toHaveText(before, {
      useInnerText: true,
    });
    await expect(result).toHaveCount(0);
    await app.screenshot('route-flight');
    await page.getByTestId('tour-close').click();
    await page.getByTestId('route-close').click();
  });

  await test.step('Layers switches the trails off', async () => {
    await page.getByTestId('layers-button').click();
    await page.getByTestId('trails-switch').click();
    await page.getByTestId('back-button').click();
    await expect(legend).toHaveCount(0);
    await app.settled();
    expect(await pixelsOf(page, GRADE_COLOURS.T2)).toBe(0);
    expect(await pixelsOf(page, dayPalette.primary)).toBeLessThan(
      SUMMIT_DOTS_PX,
    );
  });
});

test.describe('without trails', () => {
  test.use({ sources: 'sample' });

  test('there is no legend, and no path is found', async ({ app, page }) => {
    await app.openInstalled();
    await routeToPress(page, 195, 480);
    await expect(page.getByTestId('route-result')).toContainText(
      /No path found here.*within 500 m of that point/,
    );
    await expect(page.getByTestId('trail-legend')).toHaveCount(0);
  });
});
