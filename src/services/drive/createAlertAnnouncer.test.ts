import { createCamera, getPosition } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive } from '../../../test/driving/TestDrive';
import type { Camera } from '../../types/api';

const ALERT_TEXT = 'Speed camera in 700 meters. Limit 80.';

installFakeTimers();

function startApproach(changes: Partial<Camera> = {}) {
  return startTestDrive([
    createCamera(getPosition([0, 1000]), { speed_limit_kmh: 80, ...changes }),
  ]);
}

test.each([
  [{}, ['alert'], [ALERT_TEXT]],
  [{ isSoundEnabled: false }, [], [ALERT_TEXT]],
  [{ isAlertVoiceEnabled: false }, ['alert'], []],
  [{ isMuted: true }, [], []],
  [{ language: 'ru' as const }, ['alert'], ['Камера скорости через 700 метров. Ограничение 80.']],
])('with settings %j an alert plays %j and speaks %j', async (settings, tones, spokenTexts) => {
  const drive = await startApproach();
  drive.stores.settings.setState(settings);

  await drive.driveTo([0, 400]);

  expect(drive.platform.audio).toMatchObject({ tones, spokenTexts });
});

test('A7: the voice gives type and distance, and no limit, when the limit is unknown', async () => {
  const drive = await startApproach({ speed_limit_kmh: null });

  await drive.driveTo([0, 400]);

  expect(drive.spokenTexts).toEqual(['Speed camera in 700 meters.']);
});

test('cameras 100 m apart share one announcement', async () => {
  const drive = await startTestDrive([
    createCamera(getPosition([0, 1000]), { id: 'test:1' }),
    createCamera(getPosition([0, 1100]), { id: 'test:2' }),
  ]);

  await drive.driveTo([0, 800], 54);

  expect(drive.driveState.alerts).toHaveLength(2);
  expect(drive.spokenTexts).toHaveLength(1);
});

test('muting stops the speech in progress', async () => {
  const drive = await startApproach();
  drive.platform.audio.speakText = () => new Promise(() => {});
  await drive.driveTo([0, 400]);

  drive.stores.settings.setState({ isMuted: true });
  await drive.wait(0);

  expect(drive.platform.audio.hasFocus).toBe(false);
});

test('the overspeed tone repeats every 10 s while timers are suspended', async () => {
  const drive = await startApproach({ speed_limit_kmh: 60 });

  for (let northM = 300; northM <= 800; northM += 20) {
    drive.skipTime(northM === 300 ? 15 : 1);
    drive.position = getPosition([0, northM]);
    await drive.emitFix(72);
  }

  expect(drive.platform.audio.tones).toEqual(['alert', 'overspeed', 'overspeed', 'overspeed']);
});

describe('in the background', () => {
  async function startBackgroundApproach() {
    const drive = await startApproach();
    drive.platform.device.setForeground(false);
    return drive;
  }

  test('an alert is one notification with sound, and nothing else sounds', async () => {
    const drive = await startBackgroundApproach();

    await drive.driveTo([0, 900]);

    expect(drive.platform.notifier.notifications).toMatchObject([
      { title: 'Speed camera', body: expect.stringMatching(/^7\d0 m · Limit 80$/), hasSound: true },
    ]);
    expect(drive.platform.audio).toMatchObject({ tones: [], spokenTexts: [] });
  });

  test('the notification is dismissed after the pass', async () => {
    const drive = await startBackgroundApproach();

    await drive.driveTo([0, 1100]);

    expect(drive.platform.notifier.dismissedIds).toContain('test:1');
  });

  test('the notification is silent while muted', async () => {
    const drive = await startBackgroundApproach();
    drive.stores.settings.setState({ isMuted: true });

    await drive.driveTo([0, 400]);

    expect(drive.platform.notifier.notifications).toMatchObject([{ hasSound: false }]);
  });

  test('the alert is spoken when notifications are not permitted', async () => {
    const drive = await startApproach();
    drive.platform.permissions.state.notifications = 'denied';
    drive.platform.device.setForeground(false);

    await drive.driveTo([0, 400]);

    expect(drive.spokenTexts).toEqual([ALERT_TEXT]);
  });

  test('the alert is spoken when its notification fails', async () => {
    const drive = await startBackgroundApproach();
    drive.platform.notifier.showNotification = () => Promise.reject(new Error('No channel'));

    await drive.driveTo([0, 400]);

    expect(drive.spokenTexts).toEqual([ALERT_TEXT]);
  });

  test('the alert is spoken instead of notified while a car shows the app', async () => {
    const drive = await startBackgroundApproach();
    drive.stores.car.setState({ isConnected: true });

    await drive.driveTo([0, 400]);

    expect(drive.spokenTexts).toEqual([ALERT_TEXT]);
    expect(drive.platform.notifier.notifications).toEqual([]);
  });
});
