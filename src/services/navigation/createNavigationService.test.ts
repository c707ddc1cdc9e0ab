import { createRoute, getPosition } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, TestDrive } from '../../../test/driving/TestDrive';

const route = createRoute([
  [0, 0],
  [0, 1000],
]);
const destination = { ...route.destination, name: 'Park', address: 'Oak Street 1' };

installFakeTimers();

const getPreview = (drive: TestDrive) => drive.stores.navigation.getState().preview;

describe('search', () => {
  test('it sends the trimmed query with an approximate position', async () => {
    const drive = await startTestDrive([], { lat: 55.751234, lon: 37.756789 });
    drive.platform.network.setHandler('GET /places', () =>
      Response.json({ places: [destination] }),
    );

    const places = await drive.services.navigation.searchPlaces(' oak ');

    expect(places).toEqual([destination]);
    expect(drive.platform.network.requests.at(-1)?.url).toMatch(/\?q=oak&lat=55.751&lon=37.757$/);
  });

  test('a blank query finds nothing, without a request', async () => {
    const drive = await startTestDrive();

    expect(await drive.services.navigation.searchPlaces('  ')).toEqual([]);
  });
});

describe('planning', () => {
  test.each([
    [72, 0],
    [3, null],
  ])('at %i km/h the request has heading %s', async (speedKmh, expectedHeadingDeg) => {
    const drive = await startTestDrive();
    drive.serveRoutes(route);
    await drive.driveTo([0, 60], speedKmh);

    await drive.services.navigation.planRoute(destination);

    expect(await drive.routeRequests[0].json()).toMatchObject({ heading_deg: expectedHeadingDeg });
  });

  test('Go follows the selected alternative and closes the preview', async () => {
    const drive = await startTestDrive();
    const alternative = { ...route, duration_s: 999 };
    drive.serveRoutes(route, alternative);
    await drive.services.navigation.planRoute(destination);

    drive.services.navigation.selectRoute(1);
    drive.services.navigation.startGuidance();

    expect(drive.stores.navigation.getState()).toMatchObject({
      preview: null,
      guidance: { route: alternative, status: 'on_route' },
    });
  });

  test.each([
    ['no_map', Response.json({ code: 'no_map', message: '' }, { status: 503 })],
    ['outside_map', Response.json({ code: 'outside_map', message: '' }, { status: 422 })],
    ['no_route', Response.json({ code: 'no_route', message: '' }, { status: 422 })],
    ['server_error', Response.json({ code: 'internal_error', message: '' }, { status: 500 })],
    ['server_error', Response.json({ routes: [] })],
    ['offline', new Response('<html>Sign in to Wi-Fi</html>')],
  ])('it fails with %s', async (error, response) => {
    const drive = await startTestDrive();
    drive.platform.network.setHandler('POST /routes', () => response);

    await drive.services.navigation.planRoute(destination);

    expect(getPreview(drive)).toEqual({ destination, status: 'failed', error });
  });

  test('it needs a connection', async () => {
    const drive = await startTestDrive();
    drive.platform.network.setOnline(false);

    await drive.services.navigation.planRoute(destination);

    expect(getPreview(drive)).toMatchObject({ error: 'offline' });
  });

  test('it needs a position', async () => {
    const drive = new TestDrive();
    await drive.start();

    await drive.services.navigation.planRoute(destination);

    expect(getPreview(drive)).toMatchObject({ error: 'no_position' });
  });

  test('a response does not reopen a cancelled preview', async () => {
    const drive = await startTestDrive();
    drive.serveRoutes(route);

    const planning = drive.services.navigation.planRoute(destination);
    drive.services.navigation.cancelPreview();
    await planning;

    expect(getPreview(drive)).toBeNull();
  });
});

describe('destinations', () => {
  async function planRoutes(drive: TestDrive, indexes: number[]) {
    for (const index of indexes) {
      const position = getPosition([index, 0]);
      await drive.services.navigation.planRoute({ ...position, name: `${index}`, address: '' });
    }
    return drive.stores.destinations.getState().recents.map(({ name }) => Number(name));
  }

  test('a repeated destination moves to the top of the recents', async () => {
    expect(await planRoutes(await startTestDrive(), [1, 2, 3, 1])).toEqual([1, 3, 2]);
  });

  test('only the ten newest recents are kept', async () => {
    const names = await planRoutes(await startTestDrive(), [...Array(12).keys()]);

    expect(names).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  test('Home survives clearing the recents and a restart', async () => {
    const drive = await startTestDrive();
    await planRoutes(drive, [1]);

    drive.services.destinations.savePlace('home', destination);
    drive.services.destinations.clearRecents();
    await drive.restart();

    expect(drive.stores.destinations.getState()).toEqual({
      home: destination,
      work: null,
      recents: [],
    });
  });

  test('Home survives a launch at which storage could not be read', async () => {
    const drive = await startTestDrive();
    drive.services.destinations.savePlace('home', destination);
    drive.platform.storage.readError = new Error('Storage is unavailable');
    await drive.restart();
    drive.platform.storage.readError = null;

    await planRoutes(drive, [1]);
    await drive.restart();

    expect(drive.stores.destinations.getState().home).toEqual(destination);
  });

  test('a failed save is reported', async () => {
    const drive = await startTestDrive();
    drive.platform.storage.writeError = new Error('Disk full');

    drive.services.destinations.savePlace('work', destination);
    await drive.wait(0);

    expect(drive.stores.toasts.getState().toasts).toMatchObject([{ variant: 'error' }]);
  });
});
