import type { SimulatorState } from '../../dev/simulator/simulatorState';
import type { DriveBannerKind } from '../../src/hooks/useDriveBanner';
import type { PermissionState } from '../../src/platform/permissions';
import { ALL_PERMISSIONS, type Driver, type DriverOptions } from '../support/Driver';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

interface BannerCause {
  simulator?: DriverOptions['simulator'];
  /** Runs once the cameras have loaded. */
  causeState?: (driver: Driver) => Promise<unknown>;
}

const STALE_CAMERA_AGE_MS = 8 * 24 * 3600 * 1000;

function changePermissions(changes: Partial<PermissionState>): BannerCause {
  return { simulator: { permissions: { ...ALL_PERMISSIONS, ...changes } } };
}

function driveWith(state: Partial<SimulatorState>, durationS: number): BannerCause {
  return {
    async causeState(driver) {
      await driver.driveFor(3);
      await driver.setSimulatorState(state);
      await driver.driveFor(durationS);
    },
  };
}

const BANNER_CAUSES: Record<DriveBannerKind, BannerCause> = {
  locationDenied: changePermissions({ foregroundLocation: 'denied' }),
  locationApproximate: changePermissions({ isLocationPrecise: false }),
  backgroundDenied: changePermissions({ backgroundLocation: 'denied' }),
  notificationsDenied: changePermissions({ notifications: 'denied' }),
  camerasMissing: { simulator: { isOffline: true } },
  camerasOutdated: driveWith({ isOffline: true, clockOffsetMs: STALE_CAMERA_AGE_MS }, 4),
  trackingInterrupted: driveWith({ isGpsLost: true }, 25),
  offline: driveWith({ isOffline: true }, 15),
  trackingPaused: {
    async causeState(driver) {
      await driver.driveFor(1);
      await driver.setStoreState('drive', { trackingStatus: 'paused' });
    },
  },
};

for (const [kind, { simulator, causeState }] of Object.entries(BANNER_CAUSES)) {
  test(`banner-${kind}`, async ({ openDriver }) => {
    const driver = await openDriver({ simulator });
    if (causeState) {
      await driver.waitForCameras();
      await causeState(driver);
    }
    const { title } = driver.texts.drive.banners[kind as DriveBannerKind];
    await expect(driver.page.getByText(title)).toBeVisible({ timeout: 30_000 });
    await captureScreen(driver, `banner-${kind}`, { hasLandscape: kind === 'offline' });
  });
}
