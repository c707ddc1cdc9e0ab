import { seedEvents } from '../dev/simulator/sampleEvents';
import { checkAccessibility } from './support/accessibility';
import { getButton, getMarker } from './support/events';
import { expect, test } from './support/fixtures';
import { selectDestination, startGuidance } from './support/navigation';

test.use({ hasBasemap: true });

// The car drives in real time here, and the test uses nothing but what the page shows.
test('a newcomer sees an alert, signs in, reports an event and follows a route', async ({
  openDriver,
  server,
}) => {
  await seedEvents(server);
  const driver = await openDriver({ isFreshInstall: true, viewport: { width: 900, height: 860 } });
  const { page } = driver;

  await test.step('onboarding', async () => {
    await checkAccessibility(page, 'onboarding');
    for (const action of ['Allow location', 'Allow all the time', 'Allow notifications']) {
      await getButton(driver, action).click();
      await page
        .getByRole('alertdialog')
        .getByRole('button', { name: 'Allow', exact: true })
        .click();
    }
  });

  await test.step('alert', async () => {
    await expect(page.getByTestId('alert-card')).toContainText('Speed camera', { timeout: 40_000 });
    await checkAccessibility(page, 'drive');
  });

  await test.step('sign-in', async () => {
    await getButton(driver, 'Add event').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(driver.email);
    await getButton(driver, 'Send code').click();
    const mail = await page.locator('summary', { hasText: driver.email }).innerText();
    await page.getByRole('textbox', { name: 'Code' }).fill(mail.match(/\d{6}/)![0]);
  });

  await test.step('report', async () => {
    await page.getByRole('radio', { name: 'Fixed camera' }).click();
    await getButton(driver, 'Report').click();
    await expect(getMarker(driver, 'fixed_camera')).toBeAttached();
  });

  await test.step('route', async () => {
    await selectDestination(driver, 'zoo', 'Alderford Zoo');
    await startGuidance(driver);
    const tripBar = page.getByTestId('trip-bar');
    await expect(tripBar).not.toHaveText((await tripBar.textContent())!);
  });
});
