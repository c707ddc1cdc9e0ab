import { createCamera, createEvent, getPosition } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, TestDrive } from '../../../test/driving/TestDrive';

const camera = createCamera(getPosition([0, 1000]), { speed_limit_kmh: 80 });

installFakeTimers();

/** Returns the fixes of a drive north at 72 km/h, as the system would deliver them afterwards. */
function recordFixes(drive: TestDrive, distanceM: number) {
  return Array.from({ length: distanceM / 20 }, (_, index) => {
    drive.skipTime(1);
    drive.position = getPosition([0, 20 * (index + 1)]);
    return drive.createFix(72);
  });
}

test('A11: a restart mid-approach restores the card without a second alert', async () => {
  const drive = await startTestDrive([camera]);
  await drive.driveTo([0, 400]);

  await drive.restart();
  await drive.driveTo([0, 800]);

  expect(drive.platform.audio.tones).toEqual(['alert']);
  expect(drive.driveState.alerts).toMatchObject([{ targetId: camera.id }]);
});

test('a camera that alerted before a restart alerts again on the next day', async () => {
  const drive = await startTestDrive([camera]);
  await drive.driveTo([0, 400]);

  drive.skipTime(24 * 3600);
  await drive.restart();
  await drive.driveTo([0, 800]);

  expect(drive.platform.audio.tones).toEqual(['alert', 'alert']);
});

test('a fix that launches the app headless alerts before its promise settles', async () => {
  const drive = await startTestDrive([camera]);
  drive.platform.device.setForeground(false);
  drive.platform.network.setOnline(false);
  drive.killProcess();
  drive.position = getPosition([0, 400]);

  const delivery = drive.platform.location.emitFixes(drive.createFix(72));
  void drive.start();
  await delivery;

  expect(drive.platform.notifier.notifications).toMatchObject([{ title: 'Speed camera' }]);
});

test('a batch announces the distance at its newest fix, whatever their order', async () => {
  const drive = await startTestDrive([camera]);

  await drive.platform.location.emitFixes(...recordFixes(drive, 600).reverse());
  await drive.wait(0);

  expect(drive.spokenTexts).toEqual(['Speed camera in 400 meters. Limit 80.']);
});

test('a late batch does not announce a camera that is already behind', async () => {
  const drive = await startTestDrive([camera]);

  await drive.platform.location.emitFixes(...recordFixes(drive, 1200));
  await drive.wait(0);

  expect(drive.platform.audio).toMatchObject({ spokenTexts: [], tones: [] });
});

test('the speed becomes unknown when fixes stop for more than 5 s', async () => {
  const drive = await startTestDrive();
  await drive.driveTo([0, 100]);

  await drive.wait(5);
  expect(drive.driveState.speedKmh).toBe(72);
  await drive.wait(1);

  expect(drive.driveState.speedKmh).toBeNull();
});

test('a fix that arrives 10 s late gives no speed', async () => {
  const drive = await startTestDrive();
  await drive.driveTo([0, 100]);
  drive.skipTime(11);

  drive.fixDelayMs = 10_000;
  await drive.emitFix(72);

  expect(drive.driveState.speedKmh).toBeNull();
});

test('a tick that changes nothing does not update the store', async () => {
  const drive = await startTestDrive([camera]);
  await drive.driveTo([0, 400]);
  const listener = jest.fn();
  drive.stores.drive.subscribe(listener);

  await drive.wait(2);

  expect(listener).not.toHaveBeenCalled();
});

describe('road events', () => {
  async function drivePastEvent(changes: Parameters<typeof createEvent>[1]) {
    const drive = await startTestDrive();
    drive.stores.events.setState({ events: [createEvent(getPosition([0, 1000]), changes)] });
    await drive.driveTo([0, 1100]);
    return drive;
  }

  test('an event alerts with its type', async () => {
    const drive = await drivePastEvent({});

    expect(drive.spokenTexts).toEqual(['Police check in 700 meters.']);
  });

  test('passing an event is recorded for the "Still there?" card', async () => {
    const drive = await drivePastEvent({});

    expect(drive.driveState.passedEvent).toMatchObject({ eventId: 'event-1' });
  });

  test("the driver's own fresh report does not alert them", async () => {
    const drive = await drivePastEvent({ isOwn: true });

    expect(drive.spokenTexts).toEqual([]);
  });

  test("the driver's own report alerts them an hour later", async () => {
    const createdAt = new Date(Date.now() - 3_600_000).toISOString();

    const drive = await drivePastEvent({ isOwn: true, created_at: createdAt });

    expect(drive.spokenTexts).toHaveLength(1);
  });

  test('an update of an event that has alerted does not alert again', async () => {
    const drive = await startTestDrive();
    const event = createEvent(getPosition([0, 1000]));
    drive.stores.events.setState({ events: [event] });
    await drive.driveTo([0, 500]);

    drive.stores.events.setState({ events: [{ ...event, confirms: 1 }] });
    await drive.driveTo([0, 900]);

    expect(drive.spokenTexts).toHaveLength(1);
  });

  test('an event of a disabled type does not alert', async () => {
    const drive = await startTestDrive();
    drive.stores.settings.setState({ enabledTypes: ['fixed'] });
    drive.stores.events.setState({ events: [createEvent(getPosition([0, 1000]))] });

    await drive.driveTo([0, 900]);

    expect(drive.driveState.alerts).toEqual([]);
  });
});
