import type { DriveBannerKind } from '../../src/hooks/useDriveBanner';
import { ALL_PERMISSIONS, type Driver, type DriverOptions } from '../support/Driver';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

interface BannerCause {
  simulator?: DriverOptions['simulator'];
  causeState?: (driver: Driver) => Promise<unknown>;
}

async function driveThen(driver: Driver, action: () => Promise<unknown>) {
  await driver.waitForCameras();
  await driver.driveFor(3);
  await action();
}

const BANNER_CAUSES: Record<DriveBannerKind, BannerCause> = {
  locationDenied: {
    simulator: { permissions: { ...ALL_PERMISSIONS, foregroundLocation: 'denied' } },
  },
  locationApproximate: {
    simulator: { permissions: { ...ALL_PERMISSIONS, isLocationPrecise: false } },
  },
  backgroundDenied: {
    simulator: { permissions: { ...ALL_PERMISSIONS, backgroundLocation: 'denied' } },
  },
  notificationsDenied: {
    simulator: { permissions: { ...ALL_PERMISSIONS, notifications: 'denied' } },
  },
  camerasMissing: { simulator: { isOffline: true } },
  trackingInterrupted: {
    causeState: (driver) =>
      driveThen(driver, async () => {
        await driver.setSimulatorState({ isGpsLost: true });
        await driver.driveFor(25);
      }),
  },
  trackingPaused: {
    causeState: (driver) =>
      driveThen(driver, () => driver.setStoreState('drive', { trackingStatus: 'paused' })),
  },
  camerasOutdated: {
    causeState: (driver) =>
      driveThen(driver, () => driver.setStoreState('cameras', { coverage: 'outdated' })),
  },
  offline: {
    causeState: (driver) =>
      driveThen(driver, async () => {
        await driver.setSimulatorState({ isOffline: true });
        await driver.driveFor(15);
      }),
  },
};

for (const [kind, { simulator, causeState }] of Object.entries(BANNER_CAUSES)) {
  test(`banner-${kind}`, async ({ openDriver }) => {
    const driver = await openDriver({ simulator });
    await causeState?.(driver);
    const { title } = driver.texts.drive.banners[kind as DriveBannerKind];
    await expect(driver.page.getByText(title)).toBeVisible({ timeout: 30_000 });
    await captureScreen(driver, `banner-${kind}`, { hasLandscape: kind === 'offline' });
  });
}
