import { expect, type Page } from '@playwright/test';
import settings from '../../src/config/settings.json';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';

/** A summit of the embedded sample, 1,075 m high. */
export const FLAG_POLE = { lat: 36.19813, lon: -84.23076 };
export const VALLEY = { lat: 36.25, lon: -84.17 };

/** The location button's part of the 3D View. */
export function locatingScreen(page: Page) {
  const viewpoint = page.getByTestId('viewpoint');
  const prompt = page.getByTestId('locate-prompt');

  async function shownPosition(): Promise<LatLon> {
    const [, lat, south, lon, west] =
      /(\d+\.\d{4})° ([NS]), (\d+\.\d{4})° ([EW])/.exec(
        await viewpoint.innerText(),
      )!;
    return {
      lat: Number(lat) * (south === 'S' ? -1 : 1),
      lon: Number(lon) * (west === 'W' ? -1 : 1),
    };
  }

  return {
    viewpoint,
    prompt,
    button: page.getByTestId('locate-button'),
    status: page.getByTestId('locate-status'),
    pulse: page.getByTestId('locate-pulse'),
    offers: prompt.locator('[data-testid^="locate-offer-"]'),
    offer: (name: string | RegExp) => prompt.getByRole('button', { name }),

    /** The overlay's four decimals are good to about 8 m. */
    expectViewAt: (place: LatLon, withinM = 10) =>
      expect
        .poll(async () => distanceM(await shownPosition(), place))
        .toBeLessThan(withinM),

    async drag(right: number, down: number) {
      await page.mouse.move(160, 420);
      await page.mouse.down();
      await page.mouse.move(160 + right, 420 + down, { steps: 4 });
      await page.mouse.up();
    },

    setHidden: (hidden: boolean) =>
      page.evaluate(isHidden => {
        Object.defineProperty(document, 'visibilityState', {
          value: isHidden ? 'hidden' : 'visible',
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, hidden),
  };
}

/** Answers in the estimate service's place; null is its "not found". Returns the requests' bodies. */
export async function standInForEstimate(page: Page, place: LatLon | null) {
  const bodies: (string | null)[] = [];
  await page.route(settings.estimateUrl, route => {
    bodies.push(route.request().postData());
    return route.fulfill({
      status: place ? 200 : 404,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: place
        ? { location: { lat: place.lat, lng: place.lon }, accuracy: 25_000 }
        : {},
    });
  });
  return bodies;
}
