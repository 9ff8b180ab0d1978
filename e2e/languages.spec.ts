import { expect, test } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('German, chosen in Settings, reaches the view and its labels, and survives a reload', async ({
  app,
  page,
  scene,
}) => {
  const summit = (height: string) =>
    app.label(new RegExp(`^${scene.summit}, ${height} m`));
  async function expectGerman() {
    await expect(page.getByTestId('settings-button')).toHaveAccessibleName(
      'Einstellungen',
    );
    await expect(page.getByTestId('viewpoint')).toContainText(/\d,\d{4}° N/);
    await app.settled();
    await expect(summit('\\d\\.\\d{3}')).toBeAttached();
  }

  await app.openInstalled();
  await expect(summit('\\d,\\d{3}')).toBeAttached();

  await page.getByTestId('settings-button').click();
  await page.getByTestId('language-row').click();
  await page.getByTestId('language-de').click();
  await expect(page.getByTestId('settings')).toContainText('Höhen wie 3.000 m');
  await app.screenshot('settings-german');
  await page.getByTestId('settings').getByTestId('back-button').click();
  await expectGerman();

  await page.reload();
  await expectGerman();
  await app.screenshot('view-german');
});
