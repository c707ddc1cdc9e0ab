import { seedEvents } from '../../dev/simulator/sampleEvents';
import { CAMERA_KINDS, EVENT_TYPES } from '../../src/types/alerts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const WITH_LANDSCAPE = { hasLandscape: true };

test('drive', async ({ openDriver, server }) => {
  await seedEvents(server);
  const driver = await openDriver({ simulator: { speedKmh: 54 } });
  await driver.waitForCameras();
  await driver.driveFor(5);
  await captureScreen(driver, 'drive', WITH_LANDSCAPE);

  await driver.setSimulatorState({ speedKmh: 72 });
  await driver.driveFor(20);
  await captureScreen(driver, 'drive-overspeed', WITH_LANDSCAPE);

  await driver.page.getByRole('button', { name: driver.texts.drive.mute, exact: true }).click();
  await driver.page.mouse.move(200, 380);
  await driver.page.mouse.down();
  await driver.page.mouse.move(140, 440, { steps: 3 });
  await driver.page.mouse.up();
  await captureScreen(driver, 'drive-muted-and-panned');
});

for (const kind of CAMERA_KINDS) {
  test(`alert-${kind}`, async ({ openDriver }) => {
    const driver = await openDriver({ simulator: { speedKmh: 48 } });
    await driver.waitForCameras();
    await driver.approachCamera(kind, 480);
    await driver.driveFor(12);
    await driver.driveUntilVisible(driver.page.getByTestId('alert-card'));
    await captureScreen(driver, `alert-${kind}`);
  });
}

for (const type of EVENT_TYPES) {
  test(`alert-${type}`, async ({ openDriver, server }) => {
    const driver = await openDriver({ simulator: { speedKmh: 48 } });
    await server.reportEvent(`author-${driver.email}`, {
      type,
      ...(await driver.getPoseAhead(350)),
    });
    await expect(
      driver.page.getByLabel(driver.texts.common.alertTypes[type]).first(),
    ).toBeAttached();
    await driver.driveFor(8);
    await expect(driver.page.getByTestId('alert-card')).toBeVisible();
    await captureScreen(driver, `alert-${type}`);
  });
}

test('alert-several', async ({ openDriver, server }) => {
  const driver = await openDriver();
  const position = await driver.getPoseAhead(650);
  await server.reportEvent(`author-${driver.email}`, { type: 'road_works', ...position });
  await driver.waitForCameras();
  await expect(driver.page.getByLabel(driver.texts.common.alertTypes.road_works)).toBeAttached();
  await driver.driveFor(18);
  await captureScreen(driver, 'alert-several', WITH_LANDSCAPE);
});

test('section', async ({ openDriver }) => {
  const driver = await openDriver({ simulator: { speedKmh: 84 } });
  await driver.waitForCameras();
  await driver.approachCamera('average_speed', 300);
  await driver.driveUntilVisible(driver.page.getByTestId('section-card'));
  await driver.driveFor(12);
  await captureScreen(driver, 'section');

  await driver.setSimulatorState({ speedKmh: 125 });
  await driver.driveFor(16);
  await captureScreen(driver, 'section-over-limit', WITH_LANDSCAPE);
});

test('map-failed', async ({ openDriver }) => {
  const driver = await openDriver({ simulator: { isMapBroken: true } });
  await driver.waitForCameras();
  await driver.driveFor(20);
  await captureScreen(driver, 'map-failed', WITH_LANDSCAPE);
});

test('camera-detail', async ({ openDriver }) => {
  const driver = await openDriver();
  await driver.waitForCameras();
  const camera = await driver.approachCamera('fixed', 250);
  await driver.openApp(`/camera/${encodeURIComponent(camera.id)}`);
  await expect(driver.page.getByText(driver.texts.drive.camera.source)).toBeVisible();
  await captureScreen(driver, 'camera-detail', WITH_LANDSCAPE);

  await driver.openApp('/camera/unknown');
  await expect(driver.page.getByText(driver.texts.drive.camera.notFound.title)).toBeVisible();
  await captureScreen(driver, 'camera-detail-not-found');
});

test('long-press', async ({ openDriver }) => {
  const driver = await openDriver();
  await driver.waitForCameras();
  await driver.page.mouse.move(120, 420);
  await driver.page.mouse.down();
  await expect(driver.page.getByText(driver.texts.drive.mapPoint.title)).toBeVisible();
  await driver.page.mouse.up();
  await captureScreen(driver, 'long-press');

  const { lat, lon } = await driver.getPose();
  await driver.openApp(`/map-point?lat=${lat + 0.02}&lon=${lon}`);
  await captureScreen(driver, 'long-press-too-far');
});
