import {
  createCaptivePortalResponse,
  createRoadEvent,
  getPositionNorthOfCar,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

async function launchSubscribed() {
  const app = await TestCommunity.launchSignedIn();
  const socket = await app.openSocket();
  app.server.requests = [];
  return { app, socket };
}

describe('a push', () => {
  test('adds an event', async () => {
    const { app, socket } = await launchSubscribed();

    socket.emitMessage({ type: 'event.created', event: createRoadEvent({ id: 'event-2' }) });

    expect(app.getEvents().map(({ id }) => id)).toEqual(['event-1', 'event-2']);
  });

  test('with an older revision is ignored', async () => {
    const { app, socket } = await launchSubscribed();
    const [older, newer] = [2, 3].map((revision) => createRoadEvent({ revision }));

    socket.emitMessage({ type: 'event.updated', event: newer });
    socket.emitMessage({ type: 'event.updated', event: older });

    expect(app.getEvents()[0].revision).toBe(3);
  });

  test('restores an event that an operator unhid', async () => {
    const { app, socket } = await launchSubscribed();
    socket.emitMessage({ type: 'event.removed', event_id: 'event-1', revision: 2 });

    socket.emitMessage({ type: 'event.created', event: createRoadEvent({ revision: 3 }) });

    expect(app.getEvents()).toHaveLength(1);
  });

  test('about an approved camera refreshes the cameras', async () => {
    const { app, socket } = await launchSubscribed();

    socket.emitMessage({ type: 'cameras.updated' });

    expect(app.onCamerasUpdated).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [
    'creation',
    { type: 'event.created', event: createRoadEvent({ id: 'event-2', expires_at: '2099-01-01' }) },
    [{ id: 'event-1' }, { id: 'event-2' }],
  ],
  [
    'update',
    { type: 'event.updated', event: createRoadEvent({ revision: 2, expires_at: '2099-01-01' }) },
    [{ revision: 2 }],
  ],
  ['removal', { type: 'event.removed', event_id: 'event-1', revision: 2 }, []],
])(
  'a refetch does not undo a %s pushed while it was in flight',
  async (_, push, expectedEvents) => {
    const { app, socket } = await launchSubscribed();
    const releaseResponses = app.server.holdResponses('GET /events');
    const refetch = app.services.events.refreshEvents();
    await advanceTime();

    socket.emitMessage(push);
    releaseResponses();
    await refetch;

    expect(app.getEvents()).toMatchObject(expectedEvents);
  },
);

test('a reconnect picks up a removal that was missed', async () => {
  const { app, socket } = await launchSubscribed();
  socket.emitClose();
  app.server.events.clear();
  await advanceTime(2000);

  await app.openSocket();

  expect(app.getEvents()).toEqual([]);
});

test('a resync message leads to a refetch', async () => {
  const { app, socket } = await launchSubscribed();

  socket.emitMessage({ type: 'resync' });
  await advanceTime(3000);

  expect(app.server.getRequests('GET /events')).toHaveLength(1);
});

test('events are polled while the socket cannot connect', async () => {
  const app = await new TestCommunity().launch();
  app.server.addEvent();

  await advanceTime(30_000);

  expect(app.getEvents()).toHaveLength(1);
});

test('the subscription moves after 5 km, with a rounded center', async () => {
  const { app, socket } = await launchSubscribed();

  [4000, 5100, 6000].forEach((distanceM) =>
    app.stores.drive.setState({ position: getPositionNorthOfCar(distanceM) }),
  );

  expect(socket.sentMessages).toEqual([
    { type: 'subscribe', lat: 51.34, lon: 12.37, r: 25_000 },
    { type: 'subscribe', lat: 51.39, lon: 12.37, r: 25_000 },
  ]);
});

test.each([
  ['active', 1],
  ['paused', 3],
] as const)(
  'in the background, %s tracking leaves readyState %i',
  async (trackingStatus, state) => {
    const { app, socket } = await launchSubscribed();
    app.stores.drive.setState({ trackingStatus });

    app.platform.device.setForeground(false);

    expect(socket.readyState).toBe(state);
  },
);

test('a captive portal’s page keeps the events and marks them offline', async () => {
  const { app } = await launchSubscribed();
  app.server.interceptors.set('GET /events', () => createCaptivePortalResponse());

  await app.services.events.refreshEvents();

  expect(app.stores.events.getState()).toMatchObject({
    status: 'offline',
    events: [{ id: 'event-1' }],
  });
});

test('the events are live again when the connection returns', async () => {
  const { app } = await launchSubscribed();
  await app.setOnline(false);

  await app.setOnline(true);

  expect(app.stores.events.getState().status).toBe('live');
});

test.each([0, HOUR_MS, -HOUR_MS])(
  'offline, an event expires on the server’s clock when the phone’s is %i ms off',
  async (clockOffsetMs) => {
    const app = new TestCommunity();
    app.platform.device.clockOffsetMs = clockOffsetMs;
    app.server.addEvent({ expires_at: new Date(Date.now() + 30 * MINUTE_MS).toISOString() });
    await app.launch();
    await app.setOnline(false);
    await app.launch();

    await advanceTime(30 * MINUTE_MS - 1);
    expect(app.getEvents()).toHaveLength(1);
    await advanceTime(1);
    expect(app.getEvents()).toEqual([]);
  },
);
