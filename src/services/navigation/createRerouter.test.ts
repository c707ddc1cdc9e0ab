import { createEvent, createRoute, getPosition, type Offset } from '../../../test/driving/fixtures';
import { installFakeTimers, startTestDrive, type TestDrive } from '../../../test/driving/TestDrive';
import type { Route } from '../../types/api';

const REROUTING_TEXT = 'Finding a new route.';
const END: Offset = [0, 9000];
const route = createRoute([[0, 0], END]);

installFakeTimers();

async function startGuidedDrive() {
  const drive = await startTestDrive();
  await drive.startGuidance(route);
  return drive;
}

function serveRouteAfter(drive: TestDrive, delayMs: number, newRoute: Route) {
  drive.platform.network.setHandler('POST /routes', async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return Response.json({ routes: [newRoute] });
  });
}

test('leaving the route replaces it with one from the position and heading of the car', async () => {
  const drive = await startGuidedDrive();
  const newRoute = createRoute([[100, 0], [1000, 0], END]);
  drive.serveRoutes(newRoute);

  await drive.driveTo([300, 0]);

  expect(drive.routeRequests).toHaveLength(1);
  expect(await drive.routeRequests[0].json()).toMatchObject({
    origin: { lon: expect.closeTo(getPosition([100, 0]).lon, 4) },
    heading_deg: expect.closeTo(90),
  });
  expect(drive.guidance).toMatchObject({ route: newRoute, status: 'on_route' });
});

test('G3: parked 60 m off the route for two minutes, at most one request is sent', async () => {
  const drive = await startGuidedDrive();
  await drive.driveTo([60, 0], 10);

  for (let second = 0; second < 120; second++) {
    drive.position = getPosition([60 + (second % 3) * 4, 0]);
    await drive.wait(1);
    await drive.emitFix(second % 2 ? 20 : 0);
  }

  expect(drive.routeRequests).toHaveLength(1);
});

test('G4: five reroutes in 20 s are announced once', async () => {
  const drive = await startGuidedDrive();
  let eastM = 0;
  // Each route follows the car for one fix and then turns off.
  drive.platform.network.setHandler('POST /routes', () =>
    Response.json({ routes: [createRoute([[eastM, 0], [eastM + 1, 0], END])] }),
  );

  for (let second = 0; second < 20; second++) {
    eastM += 45;
    await drive.driveTo([eastM, 0], 162);
  }

  expect(drive.routeRequests).toHaveLength(5);
  expect(drive.spokenTexts).toEqual([REROUTING_TEXT]);
});

test('G4: End empties the audio queue', async () => {
  const drive = await startGuidedDrive();
  drive.serveRoutes(createRoute([[100, 0], [400, 0], END]));
  drive.platform.audio.speakText = (text) => {
    drive.spokenTexts.push(text);
    return new Promise(() => {});
  };
  await drive.driveTo([160, 0]);

  drive.services.navigation.endGuidance();
  await drive.wait(30);

  expect(drive.platform.audio).toMatchObject({ spokenTexts: [REROUTING_TEXT], hasFocus: false });
});

test.each([
  [150, /^In \d+ meters, turn 2/],
  [320, /^Turn 1/],
])(
  'G5: after a 3 s reroute at 90 km/h with a first turn at %i m, the first prompt matches %s',
  async (turnEastM, expectedText) => {
    const drive = await startGuidedDrive();
    serveRouteAfter(drive, 3000, createRoute([[125, 0], [turnEastM, 0], [900, 0], END]));

    await drive.driveTo([500, 0], 90);

    expect(drive.spokenTexts[1]).toMatch(expectedText);
  },
);

test('G5: a turn that the car has missed during the reroute is not announced', async () => {
  const drive = await startGuidedDrive();
  serveRouteAfter(drive, 3000, createRoute([[125, 0], [180, 0], [180, 5000], END]));

  await drive.driveTo([300, 0], 90);

  expect(drive.guidance?.route.steps).toHaveLength(4);
  expect(drive.spokenTexts).toEqual([REROUTING_TEXT]);
});

describe.each([
  ['the connection fails', () => Promise.reject(new TypeError('Network request failed'))],
  ['the server never answers', () => new Promise<Response>(() => {})],
])('G6: off the route while %s', (_, handleRequest) => {
  async function driveOffRoute() {
    const drive = await startGuidedDrive();
    const requestTimesMs: number[] = [];
    drive.platform.network.setHandler('POST /routes', () => {
      requestTimesMs.push(Date.now());
      return handleRequest();
    });
    await drive.driveTo([3000, 0]);
    return { drive, requestTimesMs };
  }

  test('the old route stays', async () => {
    const { drive } = await driveOffRoute();

    expect(drive.guidance).toMatchObject({ route, status: 'off_route' });
  });

  test('retries back off', async () => {
    const { requestTimesMs } = await driveOffRoute();

    const intervalsMs = requestTimesMs.slice(1).map((time, index) => time - requestTimesMs[index]);
    expect(intervalsMs).toEqual([...new Set(intervalsMs)].sort((a, b) => a - b));
    expect(intervalsMs.at(-1)).toBeGreaterThan(30_000);
  });

  test('End stops guidance and its retries', async () => {
    const { drive, requestTimesMs } = await driveOffRoute();
    const requestCount = requestTimesMs.length;

    drive.services.navigation.endGuidance();
    await drive.driveTo([5000, 0]);

    expect(drive.guidance).toBeNull();
    expect(requestTimesMs).toHaveLength(requestCount);
  });
});

test('G6: off the route while offline, the reroute follows the reconnection at once', async () => {
  const drive = await startGuidedDrive();
  drive.platform.network.setOnline(false);
  await drive.driveTo([2000, 0]);
  expect(drive.guidance).toMatchObject({ route, status: 'off_route' });
  drive.serveRoutes(createRoute([[2000, 0], [3000, 0], END]));

  drive.platform.network.setOnline(true);
  await drive.park(1);

  expect(drive.guidance?.status).toBe('on_route');
});

test('a response that arrives after End does not restart guidance', async () => {
  const drive = await startGuidedDrive();
  serveRouteAfter(drive, 3000, createRoute([[100, 0], [1000, 0], END]));
  await drive.driveTo([120, 0]);

  drive.services.navigation.endGuidance();
  await drive.wait(5);

  expect(drive.guidance).toBeNull();
});

test('returning to the route discards the reroute in flight', async () => {
  const drive = await startGuidedDrive();
  serveRouteAfter(drive, 8000, createRoute([[100, 0], [1000, 0], END]));
  await drive.driveTo([100, 0]);

  await drive.driveTo([0, 100]);
  await drive.driveTo([0, 300]);

  expect(drive.guidance).toMatchObject({ route, status: 'on_route' });
});

describe('a closure ahead', () => {
  const detour = createRoute([[0, 0], [0, 2000], [500, 2000], END]);

  async function driveTowardClosure(confirms: number, newRoute: Route) {
    const drive = await startGuidedDrive();
    drive.serveRoutes(newRoute);
    const closure = createEvent(getPosition([0, 3000]), { type: 'closure', confirms });
    drive.stores.events.setState({ events: [closure] });
    await drive.driveTo([0, 500]);
    return drive;
  }

  test('once confirmed, it switches to a detour and says so', async () => {
    const drive = await driveTowardClosure(1, detour);

    expect(drive.guidance?.route).toEqual(detour);
    expect(drive.spokenTexts).toEqual(['The road ahead is closed. Taking a detour.']);
  });

  test('unconfirmed, it diverts nobody', async () => {
    const drive = await driveTowardClosure(0, detour);

    expect(drive.routeRequests).toEqual([]);
  });

  test('without a detour, it costs one request and no prompt', async () => {
    const drive = await driveTowardClosure(1, route);

    expect(drive.routeRequests).toHaveLength(1);
    expect(drive.spokenTexts).toEqual([]);
  });
});
