import { recordedHike, scatterer } from '../__tests__/locating/noisyTrack';
import { hasShared } from '../__tests__/support/shared';
import { destination } from '../src/lib/geodesy/earth';
import { installReceiver } from './locating/receiver';
import { FLAG_POLE, locatingScreen, VALLEY } from './locating/screen';
import { expect, test } from './support/app';

test('a first start opens on the user; one tap downloads; a later start returns to them', async ({
  page,
  context,
  app,
}) => {
  const screen = locatingScreen(page);
  const belowTop = destination(FLAG_POLE, 0, 20);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: belowTop.lat,
    longitude: belowTop.lon,
    accuracy: 8,
  });
  await page.goto('/');

  await test.step('area not downloaded: rough terrain, and the banner with the size', async () => {
    await expect(screen.status).toHaveText('You are here · ±8 m');
    await expect(screen.viewpoint).toContainText(/\d m/);
    await expect(page.getByTestId('download-area')).toContainText(/\d\s[kM]B/);
  });

  await test.step('downloaded: on the summit, at its surveyed height, with labels', async () => {
    await app.downloadArea();
    await expect(screen.status).toHaveText('On The Flag Pole · ±8 m');
    await expect(screen.viewpoint).toContainText('1,075 m');
    await expect(app.label(/m$/).first()).toBeAttached();
  });

  await test.step('a later start follows again', async () => {
    await page.goto('about:blank');
    await context.setGeolocation({
      latitude: VALLEY.lat,
      longitude: VALLEY.lon,
      accuracy: 12,
    });
    await page.goto('/');
    await expect(screen.status).toHaveText('You are here · ±12 m');
    await screen.expectViewAt(VALLEY);
  });

  await test.step('offline, GPS works, and the nearest downloaded area is offered', async () => {
    await app.cutNetwork();
    await context.setGeolocation({
      latitude: 35.6,
      longitude: -81,
      accuracy: 5,
    });
    await screen.button.click();
    await screen.expectViewAt({ lat: 35.6, lon: -81 });
    await expect(page.getByTestId('area-banner')).toContainText('missing');
    await page.getByTestId('nearest-area').click();
    await expect(screen.status).toContainText('Return to me');
  });
});

test('a tap asks, searches, flies to the user and follows, with a way back', async ({
  page,
  app,
}) => {
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page);
  await app.open({ ...FLAG_POLE, heading: 40 });
  // A slow frame would turn the start of a drag into a long press.
  await app.settled();

  await test.step('not asked yet: a link does not prompt, the tap does', async () => {
    await expect(screen.status).toHaveText('Find me');
    expect(await receiver.counts()).toEqual({
      prompts: 0,
      started: 0,
      watchers: 0,
    });
    await screen.button.click();
  });

  await test.step('searching: a pulse that outlasts a drag and a second tap', async () => {
    await expect(screen.button).toHaveAccessibleName('Finding your location');
    await screen.drag(60, 0);
    await screen.button.click();
    await expect(screen.pulse).toBeAttached();
    expect(await receiver.counts()).toEqual({
      prompts: 1,
      started: 1,
      watchers: 1,
    });
  });

  await test.step('located, and "Back" returns to the view that was left', async () => {
    await receiver.report(VALLEY);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await screen.expectViewAt(FLAG_POLE);
    await receiver.report(VALLEY);
    await expect(screen.status).toHaveText('Return to me · 7.9 km');
    await screen.expectViewAt(FLAG_POLE);
  });

  await test.step('one tap returns; turning keeps following; an outlier is ignored', async () => {
    await screen.status.click();
    await expect(screen.status).toHaveText('You are here · ±8 m');
    await app.settled();
    await screen.drag(-60, 0);
    await receiver.report(VALLEY, destination(VALLEY, 90, 50_000), VALLEY);
    await screen.expectViewAt(VALLEY);
    const further = destination(VALLEY, 0, 300);
    await receiver.report(further, further);
    await screen.expectViewAt(further);
  });

  await test.step('a tap while centred turns the view with the phone', async () => {
    await page.evaluate(() => {
      const upright = { alpha: 90, beta: 90, gamma: 0, absolute: true };
      setInterval(
        () =>
          window.dispatchEvent(
            new DeviceOrientationEvent('deviceorientationabsolute', upright),
          ),
        200,
      );
    });
    await screen.button.click();
    await expect(screen.button).toHaveAccessibleName(/where the phone points/);
    await screen.button.click();
    await expect(screen.button).toHaveAccessibleName(
      /^Following your location\./,
    );
  });

  await test.step('the receiver rests in the background', async () => {
    await screen.setHidden(true);
    expect(await receiver.counts()).toMatchObject({ watchers: 0 });
    await screen.setHidden(false);
    expect(await receiver.counts()).toMatchObject({ watchers: 1 });
  });
});

test('accuracy is in the chosen unit, and in the air the overlay shows the altitude', async ({
  page,
}) => {
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page);
  await page.addInitScript(() =>
    localStorage.setItem(
      'settings',
      '{"version":1,"value":{"units":"imperial"}}',
    ),
  );
  await page.goto('/');
  await receiver.report(VALLEY);
  await expect(screen.status).toHaveText('You are here · ±26 ft');
  await expect(screen.viewpoint).toContainText(/\d ft/);

  // Sea level is 31 m below the ellipsoid here: 9,031 m is 29,629 ft.
  const aloft = { ...VALLEY, altitudeM: 9000 };
  await receiver.report(aloft, aloft, aloft);
  await expect(screen.status).toHaveText('In the air · ±26 ft');
  await expect(screen.viewpoint).toContainText(/29,6[23]\d ft/);
});

test('the view follows a recorded hike through noise and outliers', async ({
  page,
}) => {
  test.skip(!hasShared, 'needs ../shared');
  const screen = locatingScreen(page);
  const receiver = await installReceiver(page);
  const hike = recordedHike().slice(3600, 4800);
  const scatter = scatterer(10, 5);
  await page.goto('/');

  for (let start = 0; start < hike.length; start += 150) {
    const stretch = hike.slice(start, start + 150);
    const here = stretch[stretch.length - 1];
    await receiver.report(
      ...stretch.map(point => ({ ...scatter(point), accuracyM: 10 })),
      { ...destination(here, start, 2000), accuracyM: 10 },
    );
    await screen.expectViewAt(here, 35);
    await expect(screen.status).toHaveText('You are here · ±10 m');
  }
});
