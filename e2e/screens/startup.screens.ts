import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('start', async ({ openDriver }) => {
  const driver = await openDriver();
  // Without its long timers the start screen stays.
  await driver.page.addInitScript(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 1000 && startTimer(callback, delayMs),
    });
  });
  await driver.page.reload();
  await expect(driver.page.getByTestId('start-screen')).toBeVisible();
  await captureScreen(driver, 'start');
});

test('onboarding', async ({ openDriver }) => {
  const driver = await openDriver({ isFreshInstall: true });
  const { page, texts } = driver;
  for (const permission of ['foregroundLocation', 'backgroundLocation', 'notifications'] as const) {
    const button = page.getByRole('button', { name: texts.drive.onboarding[permission].action });
    await expect(button).toBeVisible();
    await captureScreen(driver, `onboarding-${permission}`);
    await button.click();
    await page.getByRole('button', { name: 'Allow', exact: true }).click();
  }
});
