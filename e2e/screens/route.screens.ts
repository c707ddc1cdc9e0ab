import { expect, test } from '../support/fixtures';
import { selectDestination, startGuidance } from '../support/navigation';
import { captureScreen } from '../support/screenshots';

const WITH_LANDSCAPE = { hasLandscape: true };

test('preview', async ({ openDriver, server }) => {
  const driver = await openDriver();
  const { page, texts } = driver;
  await driver.waitForCameras();
  await selectDestination(driver, 'Alderford University');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(driver, 'preview', WITH_LANDSCAPE);

  await server.reportEvent(`author-${driver.email}`, {
    type: 'closure',
    ...(await driver.getPoseAhead(60)),
  });
  await driver.openApp();
  await selectDestination(driver, 'Alderford University');
  await expect(page.getByText(texts.route.preview.closure.title)).toBeVisible();
  await captureScreen(driver, 'preview-closure', WITH_LANDSCAPE);
});

test('preview-unavailable', async ({ openDriver }) => {
  const driver = await openDriver();
  await driver.waitForCameras();
  await selectDestination(driver, 'Alderford University');
  await expect(driver.page.getByRole('radio').first()).toBeVisible();
  await driver.driveFor(1);
  const destination = await driver.page.evaluate(
    () => window.roadcue.services.stores.navigation.getState().preview!.destination,
  );

  await driver.setStoreState('navigation', { preview: { destination, status: 'loading' } });
  await captureScreen(driver, 'preview-loading');
  for (const error of [
    'offline',
    'no_position',
    'no_map',
    'outside_map',
    'no_route',
    'server_error',
  ] as const) {
    await driver.setStoreState('navigation', { preview: { destination, status: 'failed', error } });
    await captureScreen(driver, `preview-${error}`);
  }
});

test('guidance', async ({ openDriver }) => {
  const driver = await openDriver({ simulator: { speedKmh: 56 } });
  const { page, texts } = driver;
  await driver.waitForCameras();
  await selectDestination(driver, 'Alderford University');
  await startGuidance(driver);
  await driver.driveFor(4);
  await captureScreen(driver, 'guidance', WITH_LANDSCAPE);

  await driver.driveFor(34);
  await expect(page.getByTestId('alert-card')).toBeVisible();
  await captureScreen(driver, 'guidance-alert', WITH_LANDSCAPE);

  await driver.driveUntilVisible(page.getByText(texts.route.guidance.arrived), {
    stepS: 20,
    maxDurationS: 600,
  });
  await captureScreen(driver, 'guidance-arrived', WITH_LANDSCAPE);
});

test('guidance-turn', async ({ openDriver }) => {
  const driver = await openDriver({ simulator: { speedKmh: 56 } });
  const { page, texts } = driver;
  await driver.waitForCameras();
  await selectDestination(driver, 'Greenleaf Supermarket');
  await startGuidance(driver);
  await driver.driveFor(36);
  await captureScreen(driver, 'guidance-lanes', WITH_LANDSCAPE);

  await driver.leaveRoute();
  const releaseRoutes = await driver.holdRequests('/routes');
  await driver.driveUntilVisible(page.getByText(texts.route.guidance.rerouting.title), {
    stepS: 1,
  });
  await captureScreen(driver, 'guidance-rerouting');

  await driver.setSimulatorState({ isOffline: true });
  await expect(page.getByText(texts.route.guidance.offRoute.title)).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(driver, 'guidance-off-route', WITH_LANDSCAPE);
  releaseRoutes();
});
