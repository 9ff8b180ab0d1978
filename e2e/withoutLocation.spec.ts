import { destination } from '../src/lib/geodesy/earth';
import { installReceiver } from './locating/receiver';
import {
  FLAG_POLE,
  locatingScreen,
  standInForEstimate,
  VALLEY,
} from './locating/screen';
import { expect, test } from './support/app';

const ESTIMATE = 'Use estimated location';

test('Acceptance 11: with location denied at first start, the estimate and Search are offered', async ({
  page,
  context,
}) => {
  const screen = locatingScreen(page);
  const requests = await standInForEstimate(page, FLAG_POLE);
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(screen.offers).toHaveText(['Ask again', ESTIMATE, 'Search'], {
    timeout: 10_000,
  });

  await test.step('blocked for good: it says where to allow it', async () => {
    await expect(screen.status).toHaveText('Location blocked');
    await expect(screen.prompt).toContainText('browser’s settings');
  });

  await test.step('estimated: requested only on the tap, and marked', async () => {
    expect(requests).toEqual([]);
    await screen.offer(ESTIMATE).click();
    await expect(screen.status).toHaveText('Estimated location');
    await screen.expectViewAt(FLAG_POLE);
    expect(requests).toEqual(['{}']);
  });

  await test.step('once allowed, a real fix replaces it with no restart', async () => {
    await context.setGeolocation({
      latitude: VALLEY.lat,
      longitude: VALLEY.lon,
      accuracy: 8,
    });
    await context.grantPermissions(['geolocation']);
    await expect(screen.status).toHaveText('You are here · ±8 m');
    await screen.expectViewAt(VALLEY);
  });
});

test('denied, offline and switched off each have a way forward', async ({
  page,
  app,
}) => {
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page, 'dismiss');
  await standInForEstimate(page, null);
  await page.goto('/');
  await expect(screen.status).toHaveText('Location not allowed');

  await test.step('offline: Search, and no estimate', async () => {
    await app.cutNetwork();
    await expect(screen.offers).toHaveText(['Ask again', 'Search']);
    await expect(screen.prompt).toContainText('You are offline');
    await app.restoreNetwork();
  });

  await test.step('asked again and allowed, but switched off', async () => {
    await receiver.set('systemOff');
    await screen.offer('Ask again').click();
    await expect(screen.status).toHaveText('Location is off');
    await expect(screen.offers).toHaveText([ESTIMATE, 'Search']);
  });

  await test.step("a failed estimate gives the time zone's chief town, and says so", async () => {
    await screen.offer(ESTIMATE).click();
    await expect(screen.status).toHaveText('Estimated from time zone');
    await screen.expectViewAt({ lat: 47.37, lon: 8.55 }, 3000);
  });

  await test.step('switched on, it carries on by itself', async () => {
    await receiver.set('allow');
    await receiver.report(VALLEY);
    await expect(screen.status).toHaveText('You are here · ±8 m');
  });
});

test('a slow, then poor, then lost signal is told as it is', async ({
  page,
}) => {
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page);
  await page.clock.install();
  await page.goto('/');

  await test.step('no fix after 10 s: an old one is only offered', async () => {
    await receiver.report({ ...FLAG_POLE, ageMs: 3 * 3_600_000 });
    await page.clock.fastForward(10_000);
    await expect(screen.offers).toHaveText([
      'Last known, 3 h ago',
      ESTIMATE,
      'Search',
    ]);
    await expect(screen.status).toHaveText('Still finding you…');
    await screen.offer(/^Last known/).click();
    await expect(screen.status).toHaveText('Last known, 3 h ago');
    await screen.expectViewAt(FLAG_POLE);
  });

  await test.step('a poor fix at 90 s is used, and precise location is offered', async () => {
    const roughly = destination(VALLEY, 0, 900);
    await page.clock.fastForward(80_000);
    await receiver.report({ ...roughly, accuracyM: 2000 });
    await expect(screen.status).toHaveText('Roughly here · ±2 km');
    await screen.expectViewAt(roughly);
    await screen.offer(/precise location/).click();
    await receiver.report(VALLEY);
    await screen.expectViewAt(VALLEY);
    await expect(screen.prompt).toHaveCount(0);
  });

  await test.step("signal lost: the fix's age, and recovery", async () => {
    await page.clock.fastForward(120_000);
    await expect(screen.status).toHaveText('Signal lost · 2 min ago');
    await receiver.report(VALLEY);
    await expect(screen.status).toHaveText('You are here · ±8 m');
  });
});

test('a late fix leaves the view on the place found by Search', async ({
  page,
}) => {
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page);
  await page.clock.install();
  await page.goto('/');
  await expect.poll(receiver.counts).toMatchObject({ watchers: 1 });
  await page.clock.fastForward(10_000);
  await screen.offer('Search').click();
  await page.getByTestId('search-field').fill('flag pole');
  await page.getByTestId('search-result').first().click();
  await page.getByTestId('view-from-here').click();
  await screen.expectViewAt(FLAG_POLE, 200);

  await receiver.report(VALLEY);
  await expect(screen.status).toContainText('Return to me');
  await screen.expectViewAt(FLAG_POLE, 200);
});
