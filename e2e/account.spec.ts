import { checkAccessibility } from './support/accessibility';
import { getButton, openTab } from './support/events';
import { expect, test } from './support/fixtures';

test('acceptance 5: a guest’s + opens Sign in, and then the Add event sheet', async ({
  openDriver,
}) => {
  const driver = await openDriver();
  const { page } = driver;

  await getButton(driver, 'Add event').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(driver.email);
  await checkAccessibility(page, 'sign in');
  await getButton(driver, 'Send code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await driver.readSignInCode());

  await expect(page.getByRole('heading', { name: 'What do you see?' })).toBeVisible();
  await checkAccessibility(page, 'add event');
});

test('acceptance 12: a chosen cursor is on the map after a restart', async ({ openDriver }) => {
  const driver = await openDriver();
  await openTab(driver, 'profile');
  await driver.page.getByRole('radio', { name: 'Rocket' }).click();
  await checkAccessibility(driver.page, 'profile');

  await driver.openApp();

  await expect(driver.page.getByLabel('Cursor: rocket')).toBeVisible();
});

test('settings follow the account to another phone', async ({ openDriver }) => {
  const firstPhone = await openDriver({ settings: { cursorId: 'duck' } });
  const upload = firstPhone.page.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await firstPhone.signIn();
  await upload;

  const secondPhone = await openDriver({ simulator: { googleEmail: firstPhone.email } });
  await secondPhone.signIn();

  await expect(secondPhone.page.getByLabel('Cursor: duck')).toBeVisible();
});
