import { createRoute, ORIGIN } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, TestDrive } from '../../../test/driving/TestDrive';
import type { PermissionState } from '../../platform/permissions';

installFakeTimers();

async function startWithPermissions(permissions: Partial<PermissionState>) {
  const drive = new TestDrive();
  Object.assign(drive.platform.permissions.state, permissions);
  await drive.start();
  return drive;
}

async function setForeground(drive: TestDrive, isInForeground: boolean) {
  drive.platform.device.setForeground(isInForeground);
  await drive.wait(0);
}

/** Timers stay suspended, so only the fix can trigger the pause. */
async function stayParked(drive: TestDrive, durationS: number) {
  drive.skipTime(durationS);
  await drive.emitFix(0);
}

async function startPausedDrive() {
  const drive = await startTestDrive();
  await setForeground(drive, false);
  await stayParked(drive, 600);
  return drive;
}

describe('permissions', () => {
  test('updates do not start without location permission', async () => {
    const drive = await startWithPermissions({ foregroundLocation: 'denied' });

    expect(drive.platform.location.startCalls).toEqual([]);
    expect(drive.driveState.trackingStatus).toBe('stopped');
  });

  test('updates start when the permission is granted in system settings', async () => {
    const drive = await startWithPermissions({ foregroundLocation: 'denied' });
    await setForeground(drive, false);

    drive.platform.permissions.state.foregroundLocation = 'granted';
    await setForeground(drive, true);

    expect(drive.platform.location.status).toBe('started');
  });

  test.each([
    ['granted', 'started'],
    ['denied', 'stopped'],
  ] as const)('off screen with "always" %s, updates are %s', async (backgroundLocation, status) => {
    const drive = await startWithPermissions({ backgroundLocation });

    await setForeground(drive, false);

    expect(drive.platform.location.status).toBe(status);
  });

  test('a connected car starts updates on a locked phone without "always"', async () => {
    const drive = await startWithPermissions({ backgroundLocation: 'denied' });
    await setForeground(drive, false);

    drive.stores.car.setState({ isConnected: true });

    expect(drive.platform.location.startCalls.at(-1)?.isBackgroundEnabled).toBe(true);
  });

  test('a headless launch does not restart updates, which Android would refuse', async () => {
    const drive = new TestDrive();
    drive.platform.device.setForeground(false);

    await drive.start();
    await drive.emitFix(50);

    expect(drive.platform.location.startCalls).toEqual([]);
    expect(drive.driveState.trackingStatus).toBe('active');
  });
});

describe('the stationary pause', () => {
  test('updates pause after 10 minutes, with a geofence around the car', async () => {
    const drive = await startTestDrive();
    await setForeground(drive, false);

    await stayParked(drive, 599);
    expect(drive.platform.location.status).toBe('started');
    await stayParked(drive, 1);

    expect(drive.platform.location).toMatchObject({ status: 'paused', geofenceCenter: ORIGIN });
  });

  test('moving restarts the 10 minutes', async () => {
    const drive = await startTestDrive();
    await setForeground(drive, false);
    await stayParked(drive, 500);

    await drive.driveTo([0, 100]);
    await stayParked(drive, 500);

    expect(drive.platform.location.status).toBe('started');
  });

  test('updates do not pause during guidance', async () => {
    const drive = await startTestDrive();
    await drive.startGuidance(
      createRoute([
        [0, 0],
        [0, 1000],
      ]),
    );
    await setForeground(drive, false);

    await stayParked(drive, 900);

    expect(drive.platform.location.status).toBe('started');
  });

  test('on screen, updates continue and the screen may sleep until the car moves', async () => {
    const drive = await startTestDrive();

    await stayParked(drive, 600);
    expect(drive.platform.device.isKeptAwake).toBe(false);
    await drive.driveTo([0, 100]);

    expect(drive.platform.device.isKeptAwake).toBe(true);
  });

  test('opening the app resumes updates', async () => {
    const drive = await startPausedDrive();

    await setForeground(drive, true);

    expect(drive.platform.location.status).toBe('started');
  });

  test('leaving the geofence resumes updates, also in a new process', async () => {
    const drive = await startPausedDrive();
    await drive.restart();

    await drive.platform.location.emitGeofenceExit();

    expect(drive.platform.location.status).toBe('started');
  });

  test('a notification offers to resume when the system refuses updates', async () => {
    const drive = await startPausedDrive();
    drive.platform.location.startError = new Error('Foreground service not allowed');

    await drive.platform.location.emitGeofenceExit();

    expect(drive.platform.notifier.notifications).toMatchObject([{ title: 'Driving again?' }]);
  });
});

describe('interrupted updates', () => {
  async function startInterruptedDrive() {
    const drive = await startTestDrive();
    await setForeground(drive, false);
    await drive.driveTo([0, 100]);
    await drive.wait(20);
    return drive;
  }

  test('A12: 20 s without a fix in the background notifies the driver once', async () => {
    const drive = await startInterruptedDrive();

    await drive.wait(60);

    expect(drive.platform.notifier.notifications).toMatchObject([{ title: 'No GPS signal' }]);
  });

  test('A12: updates restart on foreground, also where no timer has run', async () => {
    const drive = await startTestDrive();
    await setForeground(drive, false);
    drive.skipTime(20);

    await setForeground(drive, true);

    expect(drive.platform.location.startCalls).toHaveLength(2);
  });

  test('A12: on screen the status reports it, without a notification', async () => {
    const drive = await startTestDrive();

    await drive.wait(20);

    expect(drive.driveState.trackingStatus).toBe('interrupted');
    expect(drive.platform.notifier.notifications).toEqual([]);
  });

  test('the next fix clears the status and the notification', async () => {
    const drive = await startInterruptedDrive();
    drive.platform.notifier.dismissedIds = [];

    await drive.emitFix(50);

    expect(drive.driveState.trackingStatus).toBe('active');
    expect(drive.platform.notifier.dismissedIds).toEqual(['tracking']);
  });
});
