import { SAMPLE_REPORTS } from '../../dev/simulator/sampleEvents';
import { getButton } from '../support/events';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ openDriver }) => {
  const driver = await openDriver({ path: '/sign-in' });
  const { page } = driver;
  const { signIn: texts, errors } = driver.texts.account;
  await captureScreen(driver, 'sign-in');

  await page.getByRole('textbox').fill(driver.email);
  await driver.setSimulatorState({ isOffline: true });
  await getButton(driver, texts.sendCode).click();
  await expect(page.getByText(errors.offline)).toBeVisible();
  await captureScreen(driver, 'sign-in-offline');

  await driver.setSimulatorState({ isOffline: false });
  await getButton(driver, texts.sendCode).click();
  const codeField = page.getByRole('textbox', { name: texts.codeLabel });
  await codeField.fill('481');
  await captureScreen(driver, 'sign-in-code');

  await codeField.fill((await driver.readSignInCode()) === '000000' ? '111111' : '000000');
  await expect(page.getByText(errors.invalid_code)).toBeVisible();
  await captureScreen(driver, 'sign-in-code-refused');
});

test('profile', async ({ openDriver }) => {
  const driver = await openDriver({ path: '/profile', settings: { toleranceKmh: 10 } });
  const { page } = driver;
  const { profile, alertTypes, hiddenDrivers } = driver.texts.account;
  await captureScreen(driver, 'profile-guest');

  await driver.signIn();
  await captureScreen(driver, 'profile');

  await driver.setStoreState('car', { isConnected: true });
  await captureScreen(driver, 'profile-car');

  await captureScreen(driver, 'profile-end', {
    restoreState: () => getButton(driver, profile.about).scrollIntoViewIfNeeded(),
  });

  await page.getByRole('button', { name: alertTypes.title }).click();
  await captureScreen(driver, 'alert-types');

  await getButton(driver, driver.texts.common.back).click();
  await page.getByRole('button', { name: hiddenDrivers.title }).click();
  await captureScreen(driver, 'hidden-drivers-empty');

  await driver.setStoreState('settings', {
    hiddenDrivers: ['night_owl', 'WWWWWWWWWWWWWWWWWWWW'].map((id) => ({ id, nickname: id })),
  });
  await captureScreen(driver, 'hidden-drivers');
});

test('account', async ({ openDriver }) => {
  const driver = await openDriver({ path: '/account' });
  const { page, texts } = driver;
  await captureScreen(driver, 'account-guest');

  await driver.signIn();
  await captureScreen(driver, 'account');

  await page.getByRole('textbox').fill('ab');
  await getButton(driver, texts.common.save).click();
  await captureScreen(driver, 'account-invalid-nickname');

  await getButton(driver, texts.account.manage.deleteAccount).click();
  await captureScreen(driver, 'account-delete');
});

test('my-events', async ({ openDriver, server }) => {
  const driver = await openDriver({ path: '/my-events' });
  const { page, texts } = driver;
  await driver.signIn();
  await expect(page.getByText(texts.account.myEvents.emptyTitle)).toBeVisible();
  await captureScreen(driver, 'my-events-empty');

  await driver.setSimulatorState({ isOffline: true });
  await driver.openApp('/my-events');
  await expect(page.getByText(texts.account.myEvents.failedTitle)).toBeVisible();
  await captureScreen(driver, 'my-events-offline');

  await driver.setSimulatorState({ isOffline: false });
  for (const report of SAMPLE_REPORTS.slice(0, 3)) {
    await server.reportEvent(driver.email, { ...report, ...(await driver.getPose()) });
  }
  await driver.openApp('/my-events');
  await expect(page.getByTestId('event-row')).toHaveCount(3);
  await captureScreen(driver, 'my-events');
});
