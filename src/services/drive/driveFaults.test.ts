import { createCamera, createRoute, getPosition } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, TestDrive } from '../../../test/driving/TestDrive';

const HOUR_MS = 3_600_000;
const camera = createCamera(getPosition([0, 1000]), { speed_limit_kmh: 80 });

installFakeTimers();

describe.each([
  ['an hour fast', HOUR_MS],
  ['an hour slow', -HOUR_MS],
  ['30 s fast', 30_000],
])("the phone's clock is %s", (_, clockOffsetMs) => {
  async function startWithWrongClock() {
    const drive = new TestDrive([camera]);
    drive.platform.device.clockOffsetMs = clockOffsetMs;
    await drive.start();
    return drive;
  }

  test('the speed shows and the camera alerts once, on time', async () => {
    const drive = await startWithWrongClock();

    await drive.driveTo([0, 900]);

    expect(drive.driveState.speedKmh).toBe(72);
    expect(drive.spokenTexts).toEqual(['Speed camera in 700 meters. Limit 80.']);
  });

  test('a fix still becomes stale after 5 s', async () => {
    const drive = await startWithWrongClock();
    await drive.driveTo([0, 100]);

    await drive.wait(6);

    expect(drive.driveState.speedKmh).toBeNull();
  });
});

describe.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('the clock is set an hour %s mid-approach', (_, changeMs) => {
  async function driveThroughChange(fixDelayMs: number) {
    const drive = await startTestDrive([camera]);
    await drive.driveTo([0, 400]);
    drive.platform.device.clockOffsetMs = changeMs;
    drive.fixDelayMs = fixDelayMs;
    await drive.driveTo([0, 800]);
    return drive;
  }

  test.each([
    ['satellite time, as on Android', 0],
    ['that clock, as on iOS', -changeMs],
  ])('with fixes stamped in %s, the speed and the card return', async (_, fixDelayMs) => {
    const drive = await driveThroughChange(fixDelayMs);

    expect(drive.driveState).toMatchObject({ speedKmh: 72, alerts: [{ targetId: camera.id }] });
  });

  test('with fixes stamped in satellite time, the alert does not repeat', async () => {
    const drive = await driveThroughChange(0);

    expect(drive.platform.audio.tones).toEqual(['alert']);
  });
});

test.each(['writeError', 'readError'] as const)(
  'alerts and guidance work when storage fails with a %s',
  async (errorName) => {
    const drive = new TestDrive([camera]);
    drive.platform.storage[errorName] = new Error('Storage is unavailable');
    await drive.start();
    await drive.emitFix(0);
    const route = createRoute(
      [
        [0, 0],
        [0, 1200],
      ],
      { camera_ids: [camera.id] },
    );
    await drive.startGuidance(route);

    await drive.driveTo(route.destination);

    expect(drive.platform.audio.tones).toEqual(['alert']);
    expect(drive.guidance?.status).toBe('arrived');
  },
);

test('a storage write that never completes does not block later fixes', async () => {
  const drive = await startTestDrive([camera]);
  drive.platform.storage.setItem = () => new Promise(() => {});

  for (const northM of [300, 320]) {
    drive.position = getPosition([0, northM]);
    await drive.wait(10);
    void drive.platform.location.emitFixes(drive.createFix(72));
  }
  await drive.wait(0);

  expect(drive.driveState.alerts).toMatchObject([{ distanceM: 680 }]);
});

test('an alert sounds although a subscriber of the drive store throws', async () => {
  const drive = await startTestDrive([camera]);
  drive.position = getPosition([0, 300]);
  await drive.wait(10);
  drive.stores.drive.subscribe(() => {
    throw new Error('Subscriber failed');
  });

  await drive.emitFix(72).catch(() => drive.wait(0));

  expect(drive.platform.audio.tones).toEqual(['alert']);
});
