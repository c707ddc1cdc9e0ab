import {
  createCamera,
  createEvent,
  createRoute,
  getPosition,
  type Offset,
} from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive } from '../../../test/driving/TestDrive';

const CORNER: Offset[] = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
];

installFakeTimers();

async function startGuidedDrive() {
  const drive = await startTestDrive();
  await drive.startGuidance(createRoute(CORNER));
  return drive;
}

test('a trip is spoken from the first turn to the arrival, offline and in the background', async () => {
  const drive = await startGuidedDrive();
  drive.platform.network.setOnline(false);
  drive.platform.device.setForeground(false);

  await drive.driveTo(CORNER[1], 50);
  await drive.driveTo(CORNER[2], 50);

  expect(drive.spokenTexts).toEqual([
    'In 300 meters, turn 1.',
    'Turn 1.',
    'In 300 meters, arrive.',
    'Arrive.',
  ]);
  expect(drive.guidance?.status).toBe('arrived');
});

test('a prompt that waited behind other speech until after its turn is dropped', async () => {
  const drive = await startGuidedDrive();
  await drive.driveTo([0, 600], 54);
  drive.platform.audio.speakText = (text) => {
    drive.spokenTexts.push(text);
    return new Promise(() => {});
  };

  await drive.driveTo([0, 760], 54);
  await drive.driveTo(CORNER[1], 108);
  await drive.driveTo([200, 1000], 54);

  expect(drive.spokenTexts).not.toContain('Turn 1.');
});

test("prompts keep the route's language when the app's language changes", async () => {
  const drive = await startGuidedDrive();
  const speakText = jest.spyOn(drive.platform.audio, 'speakText');

  drive.stores.settings.setState({ language: 'ru' });
  await drive.driveTo([0, 800], 50);

  expect(speakText.mock.calls).toEqual([['In 300 meters, turn 1.', 'en']]);
});

describe('alerts on a route', () => {
  test('G1: a camera 200 m beyond the turn does not alert', async () => {
    const drive = await startTestDrive([createCamera(getPosition([0, 1200]))]);
    await drive.startGuidance(createRoute(CORNER));

    await drive.driveTo(CORNER[1]);
    await drive.driveTo([300, 1000]);

    expect(drive.platform.audio.tones).toEqual([]);
  });

  test('G2: a camera 300 m away by air and 1 km by route gives no alert or red bubble yet', async () => {
    const camera = createCamera(getPosition([0, 400]), { speed_limit_kmh: 40 });
    const drive = await startTestDrive([camera]);
    // prettier-ignore
    const loop: Offset[] = [[0, 0], [0, 150], [350, 150], [350, 400], [-300, 400]];
    await drive.startGuidance(createRoute(loop, { camera_ids: [camera.id] }));

    await drive.driveTo([0, 100], 55);
    expect(drive.driveState).toMatchObject({ alerts: [], isOverspeed: false });
    await drive.driveTo(loop[1], 55);
    await drive.driveTo(loop[2], 55);
    await drive.driveTo(loop[3], 55);

    expect(drive.driveState).toMatchObject({ alerts: [{ limitKmh: 40 }], isOverspeed: true });
  });

  test('G8: cameras still sound when the turn voice is off', async () => {
    const camera = createCamera(getPosition([0, 900]));
    const drive = await startTestDrive([camera]);
    drive.stores.settings.setState({ isTurnVoiceEnabled: false });
    await drive.startGuidance(createRoute(CORNER, { camera_ids: [camera.id] }));

    await drive.driveTo(CORNER[1], 50);

    expect(drive.spokenTexts).toEqual(['Speed camera in 500 meters. Limit 60.']);
  });

  test('an event that is reported after planning alerts', async () => {
    const drive = await startGuidedDrive();

    drive.stores.events.setState({ events: [createEvent(getPosition([0, 900]))] });
    await drive.driveTo([0, 500]);

    expect(drive.driveState.alerts).toMatchObject([{ type: 'police_check' }]);
  });

  test('a camera that the daily refresh adds after planning alerts, also after a restart', async () => {
    const drive = await startTestDrive();
    drive.skipTime(23 * 3600);
    await drive.startGuidance(createRoute(CORNER));

    drive.cameraServer.cameras = [createCamera(getPosition([0, 900]))];
    drive.skipTime(3600);
    await drive.emitFix(0);
    await drive.restart();
    await drive.driveTo([0, 500]);

    expect(drive.driveState.alerts).toMatchObject([{ type: 'fixed' }]);
  });

  test('Go downloads the tiles of the whole route, so a distant camera alerts offline', async () => {
    const camera = createCamera(getPosition([0, 200_000]));
    const drive = await startTestDrive([camera]);
    await drive.startGuidance(createRoute([CORNER[0], [0, 210_000]], { camera_ids: [camera.id] }));
    drive.platform.network.setOnline(false);

    drive.skipTime(7200);
    drive.position = getPosition([0, 199_000]);
    await drive.driveTo([0, 199_500]);

    expect(drive.driveState.alerts).toMatchObject([{ targetId: camera.id }]);
  });
});

describe('after a restart', () => {
  test('guidance resumes where the car is, offline', async () => {
    const drive = await startGuidedDrive();
    await drive.driveTo(CORNER[1]);
    await drive.driveTo([100, 1000]);
    drive.platform.network.setOnline(false);

    await drive.restart();
    await drive.driveTo([200, 1000]);

    expect(drive.guidance).toMatchObject({
      destination: { name: 'Park' },
      status: 'on_route',
      remainingDistanceM: expect.closeTo(800, -1),
    });
  });

  test('ended guidance stays ended', async () => {
    const drive = await startGuidedDrive();
    drive.services.navigation.endGuidance();

    await drive.restart();

    expect(drive.guidance).toBeNull();
  });

  test('a completed trip does not resume', async () => {
    const drive = await startGuidedDrive();
    await drive.driveTo(CORNER[1]);
    await drive.driveTo(CORNER[2]);

    await drive.restart();

    expect(drive.guidance).toBeNull();
  });

  test("yesterday's trip does not resume", async () => {
    const drive = await startGuidedDrive();
    drive.skipTime(24 * 3600);

    await drive.restart();

    expect(drive.guidance).toBeNull();
  });
});
