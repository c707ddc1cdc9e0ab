import { checkAccessibility } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { selectDestination, startGuidance } from './support/navigation';

test('a driver searches, previews, leaves the route, is rerouted and arrives', async ({
  openDriver,
}) => {
  const driver = await openDriver();
  const { page } = driver;
  const turnBanner = page.getByTestId('turn-banner');
  await driver.waitForCameras();

  await selectDestination(driver, 'centrl station', 'Central Station');
  await expect(page.getByRole('radio', { checked: true })).toContainText(/\d+\smin/);
  await checkAccessibility(page, 'route preview');

  await startGuidance(driver);
  await driver.driveFor(3);
  await checkAccessibility(page, 'guidance');

  // The answer is held back so that the state between the two routes can be seen.
  await driver.leaveRoute();
  const releaseRoutes = await driver.holdRequests('/routes');
  await driver.driveUntilVisible(turnBanner.getByText('Rerouting…'), { stepS: 1 });
  releaseRoutes();
  await expect(turnBanner.getByText('Rerouting…')).toBeHidden();

  await driver.driveUntilVisible(turnBanner.getByText('You’ve arrived'), {
    stepS: 15,
    maxDurationS: 400,
  });
  await expect(turnBanner).toContainText('Central Station');

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});
