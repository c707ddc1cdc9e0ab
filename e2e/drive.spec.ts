import { expect, test } from './support/fixtures';

test('acceptance 2: a camera alerts once at 720 m, with a red bubble at 72 km/h', async ({
  openDriver,
}) => {
  const driver = await openDriver();
  const alertCard = driver.page.getByTestId('alert-card');
  await driver.waitForCameras();

  await driver.driveFor(8);
  await expect(driver.page.getByLabel('Speed 72 km/h', { exact: true })).toBeVisible();
  await expect(alertCard).toBeHidden();

  await driver.driveUntilVisible(alertCard, { stepS: 1, maxDurationS: 2 });
  await expect(alertCard).toContainText(/7[0-2]0\sm/);
  await expect(alertCard).toContainText('Speed camera');
  await expect(driver.page.getByLabel('Speed 72 km/h, over the limit')).toBeVisible();
  await expect.poll(() => driver.getSpokenTexts()).toHaveLength(1);

  await driver.driveFor(40);
  await expect(alertCard).toBeHidden();
  expect(await driver.getSpokenTexts()).toEqual([expect.stringMatching(/^Speed camera.*Limit 60/)]);
});

test('a camera alerts as a notification while the app is in the background', async ({
  openDriver,
}) => {
  const driver = await openDriver();
  await driver.waitForCameras();

  await driver.setSimulatorState({ isInBackground: true });
  await driver.driveFor(12);

  await expect(driver.page.getByRole('list', { name: 'Notifications' })).toContainText(
    'Speed camera',
  );
});
