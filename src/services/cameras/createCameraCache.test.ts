import {
  createCamera,
  createRoute,
  getPosition,
  ORIGIN_TILE_KEY,
} from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, TestDrive } from '../../../test/driving/TestDrive';

const DAY_S = 24 * 3600;
const camera = createCamera(getPosition([0, 1000]));

installFakeTimers();

const getCameraState = (drive: TestDrive) => drive.stores.cameras.getState();

test('the first fix downloads its tile and then the eight neighbors', async () => {
  const drive = await startTestDrive([camera]);

  expect(drive.cameraServer.responses).toHaveLength(9);
  expect(drive.cameraServer.responses[0].tileKey).toBe(ORIGIN_TILE_KEY);
  expect(getCameraState(drive)).toEqual({ cameras: [camera], coverage: 'current' });
});

test('a restart within a day downloads nothing', async () => {
  const drive = await startTestDrive([camera]);
  drive.cameraServer.responses = [];

  drive.skipTime(DAY_S - 60);
  await drive.restart();
  await drive.emitFix(0);

  expect(drive.cameraServer.responses).toEqual([]);
  expect(getCameraState(drive).cameras).toEqual([camera]);
});

test('after a day each unchanged tile is revalidated once, with its ETag', async () => {
  const drive = await startTestDrive([camera]);
  drive.cameraServer.responses = [];

  drive.skipTime(DAY_S);
  await drive.emitFix(0);
  await drive.restart();

  expect(drive.cameraServer.responses.map(({ status }) => status)).toEqual(Array(9).fill(304));
});

test('the daily refresh brings a new camera', async () => {
  const drive = await startTestDrive();
  drive.cameraServer.cameras = [camera];

  drive.skipTime(DAY_S);
  await drive.emitFix(0);

  expect(getCameraState(drive).cameras).toEqual([camera]);
});

test('a requested refresh brings a new camera before the day is over', async () => {
  const drive = await startTestDrive();
  drive.cameraServer.cameras = [camera];

  await drive.services.cameras.refreshTiles();

  expect(getCameraState(drive).cameras).toEqual([camera]);
});

test('Go brings a camera that the route lists and the cached tile lacks', async () => {
  const drive = await startTestDrive();
  drive.cameraServer.cameras = [camera];
  const corners: [number, number][] = [
    [0, 0],
    [0, 1200],
  ];

  await drive.startGuidance(createRoute(corners, { camera_ids: [camera.id] }));

  expect(getCameraState(drive).cameras).toEqual([camera]);
});

test.each([
  [6.9, 'current'],
  [7.1, 'outdated'],
])('after %d days offline the cameras stay and are %s', async (dayCount, coverage) => {
  const drive = await startTestDrive([camera]);
  drive.platform.network.setOnline(false);

  drive.skipTime(dayCount * DAY_S);
  await drive.emitFix(0);

  expect(getCameraState(drive)).toEqual({ cameras: [camera], coverage });
});

test('a tile that is missing offline is downloaded on reconnection', async () => {
  const drive = new TestDrive([camera]);
  drive.platform.network.setOnline(false);
  await drive.start();
  await drive.emitFix(0);
  expect(getCameraState(drive).coverage).toBe('missing');

  drive.platform.network.setOnline(true);
  await drive.wait(0);

  expect(getCameraState(drive).coverage).toBe('current');
});

test('a failing server is retried with backoff', async () => {
  const drive = new TestDrive();
  drive.platform.network.setHandler('GET /cameras', () => new Response('', { status: 502 }));
  await drive.start();

  await drive.park(120);

  expect(drive.platform.network.requests.length).toBeGreaterThan(3);
  expect(drive.platform.network.requests.length).toBeLessThan(10);
});

test('a download that stalls is aborted also while timers are suspended', async () => {
  const drive = new TestDrive();
  const requests: Request[] = [];
  drive.platform.network.setHandler('GET /cameras', (request) => {
    requests.push(request);
    return new Promise(() => {});
  });
  await drive.start();
  await drive.emitFix(0);

  drive.skipTime(120);
  await drive.emitFix(0);

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('a tile that the server refuses does not hold back its neighbors', async () => {
  const neighborCamera = createCamera({ lat: 56.1, lon: 37.75 });
  const drive = new TestDrive([neighborCamera]);
  drive.platform.network.setHandler('GET /cameras', (request) =>
    new URL(request.url).searchParams.get('tile') === ORIGIN_TILE_KEY
      ? Response.json({ code: 'internal_error', message: '' }, { status: 500 })
      : drive.cameraServer.handleRequest(request),
  );
  await drive.start();

  await drive.emitFix(0);

  expect(getCameraState(drive)).toEqual({ cameras: [neighborCamera], coverage: 'missing' });
});

test('a corrupt tile is downloaded again in full', async () => {
  const drive = await startTestDrive([camera]);
  const { items } = drive.platform.storage;
  const [rowKey] = [...items].find(([, text]) => text.includes(camera.id))!;
  items.set(rowKey, '{"tile":');
  drive.cameraServer.responses = [];

  await drive.restart();

  expect(drive.cameraServer.responses).toEqual([{ tileKey: ORIGIN_TILE_KEY, status: 200 }]);
  expect(getCameraState(drive).cameras).toEqual([camera]);
});

test('A9: a camera 200 m beyond a tile edge alerts offline, after a restart', async () => {
  const drive = await startTestDrive([createCamera({ lat: 56.0018, lon: 37.75 })], {
    lat: 55.99,
    lon: 37.75,
  });
  drive.platform.network.setOnline(false);
  await drive.restart();

  await drive.driveTo({ lat: 55.996, lon: 37.75 });

  expect(drive.spokenTexts).toEqual(['Speed camera in 700 meters. Limit 60.']);
});

test('tiles that the car has left behind are released from memory', async () => {
  const drive = await startTestDrive([camera]);

  for (const lat of [56.25, 56.75, 57.25]) {
    drive.skipTime(3600);
    drive.position = { lat, lon: 37.75 };
    await drive.emitFix(60);
  }

  expect(getCameraState(drive).cameras).toEqual([]);
});

test('one fix that jumps to another region downloads nothing', async () => {
  const drive = await startTestDrive([camera]);
  drive.cameraServer.responses = [];

  drive.position = { lat: 10, lon: 10 };
  await drive.park(1);

  expect(drive.cameraServer.responses).toEqual([]);
});
