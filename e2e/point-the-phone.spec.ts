import { magvar } from 'magvar';
import { wrap180, wrap360 } from '../src/lib/geodesy/earth';
import { expect, test } from './support/app';

const report = (page, angles) =>
  page.evaluate(init => {
    dispatchEvent(
      new DeviceOrientationEvent('deviceorientationabsolute', {
        ...init,
        absolute: true,
      }),
    );
  }, angles);

/** The look that the next start would open with. */
const storedLook = page =>
  page.evaluate(() => JSON.parse(localStorage.lastView ?? '{}').value?.look);

const expectHeading = (page, headingDeg) =>
  expect
    .poll(async () =>
      Math.abs(wrap180((await storedLook(page))?.headingDeg - headingDeg)),
    )
    .toBeLessThan(0.3);

test('a hiker points the phone at a summit and corrects the compass', async ({
  app,
  page,
  scene,
}) => {
  const { lat, lon, heading } = scene.link;
  const alpha = wrap360(magvar(lat, lon) - heading);
  const button = page.getByTestId('sensor-button');
  const correction = page.getByTestId('compass-correction');
  await app.openInstalled({ ...scene.link, heading: wrap360(heading + 120) });

  await test.step('a refused sensor gets its own hint', async () => {
    await page.evaluate(() => {
      const answers = ['denied'];
      DeviceOrientationEvent.requestPermission = async () =>
        answers.pop() ?? 'granted';
    });
    await button.click();
    await expect(page.getByText('Motion sensors are blocked')).toBeVisible();
    await expect(button).not.toBeChecked();
  });

  await test.step('a silent sensor disables the mode with a hint', async () => {
    await button.click();
    await expect(page.getByText('The compass isn’t answering')).toBeVisible();
    await expect(button).not.toBeChecked();
    await expect(button).toHaveAccessibleName(/not available/);
    await app.screenshot('sensor-silent');
  });

  await test.step('the view follows the phone, from true north', async () => {
    await expect(app.label(scene.summit)).toHaveCount(0);
    await button.click();
    await report(page, { alpha, beta: 90, gamma: 0 });
    await expect(app.label(scene.summit)).toBeAttached();
    await expectHeading(page, heading);
    await expect(button).toBeChecked();
  });

  await test.step('a drag corrects the compass until it is reset', async () => {
    // While frames are drawn in software, the press would last long enough to be a long one.
    await app.settled();
    await page.mouse.move(200, 480);
    await page.mouse.down();
    await page.mouse.move(120, 480, { steps: 5 });
    await page.mouse.up();
    await expect(correction).toHaveText(/Compass \+\d/);
    await app.settled();
    await app.screenshot('sensor-corrected');
    const offsetDeg = Number((await correction.innerText()).match(/[\d.]+/)[0]);
    await report(page, { alpha: alpha - 20, beta: 90, gamma: 0 });
    await expectHeading(page, heading + 20 + offsetDeg);
    await correction.click();
    await expect(correction).toHaveCount(0);
    await expectHeading(page, heading + 20);
  });

  await test.step('the bearing is the same in landscape', async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.evaluate(() => {
      Object.defineProperty(screen.orientation, 'angle', { value: 90 });
    });
    await report(page, { alpha: alpha + 90, beta: 0, gamma: -90 });
    await expectHeading(page, heading);
    expect((await storedLook(page)).rollDeg).toBeCloseTo(0, 0);
  });

  await test.step('a tilted phone tilts the view, and leaving levels it', async () => {
    await report(page, { alpha: alpha + 90, beta: 12, gamma: -90 });
    await expect
      .poll(async () => (await storedLook(page)).rollDeg)
      .toBeCloseTo(12, 0);
    await app.settled();
    await app.screenshot('sensor-tilted');
    await button.click();
    await expect.poll(async () => (await storedLook(page)).rollDeg).toBe(0);
  });
});
