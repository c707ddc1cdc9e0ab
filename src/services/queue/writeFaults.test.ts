import { createCaptivePortalResponse, HOUR_MS, MINUTE_MS } from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';
import type { EventActions } from '../events/eventActions';

const WRITES: [string, (events: EventActions) => void][] = [
  ['POST /events', (events) => events.reportEvent({ type: 'hazard' })],
  ['POST /events/:id/vote', (events) => events.voteOnEvent('event-1', 'confirm')],
  ['PUT /events/:id/reaction', (events) => events.setReaction('event-1', '👍')],
  ['DELETE /events/:id', (events) => events.deleteEvent('event-1')],
  ['POST /events/:id/flag', (events) => events.flagEvent('event-1')],
];

describe.each(WRITES)('%s', (route, tapWrite) => {
  test('a lost response is followed by the same request, which changes nothing', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.loseNextResponse(route);
    tapWrite(app.services.events);
    await advanceTime();
    const eventsAfterFirstRequest = [...app.server.events.values()];

    await advanceTime(MINUTE_MS);

    const [first, ...retries] = app.server.getRequests(route);
    expect(retries.map(({ body }) => body.request_id)).toEqual([first.body.request_id]);
    expect([...app.server.events.values()]).toEqual(eventsAfterFirstRequest);
    expect(app.getEvents()).toMatchObject(eventsAfterFirstRequest);
  });

  test('a captive portal’s page with status 200 leaves the write queued', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set(route, () => createCaptivePortalResponse());

    tapWrite(app.services.events);
    await advanceTime(MINUTE_MS);

    expect(app.getPendingWriteCount()).toBe(1);
  });
});

test('a kill during a flush loses and doubles no report', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.holdResponses('POST /events');
  app.services.events.reportEvent({ type: 'hazard' });
  app.services.events.reportEvent({ type: 'accident' });
  await advanceTime();

  app.server.interceptors.clear();
  await app.launch();

  const types = [...app.server.events.values()].map(({ type }) => type);
  expect(types).toEqual(['police_check', 'hazard', 'accident']);
  expect(app.getPendingWriteCount()).toBe(0);
});

describe('with full storage', () => {
  async function voteOfflineWithFullStorage() {
    const app = await TestCommunity.launchSignedIn();
    await app.setOnline(false);
    app.platform.storage.writeError = new Error('database or disk is full');
    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();
    return app;
  }

  test('the driver is told that the write is not saved', async () => {
    const app = await voteOfflineWithFullStorage();

    expect(app.getToasts()).toEqual(['Couldn’t save on this phone. Free up some storage.']);
  });

  test('the write is still sent from memory', async () => {
    const app = await voteOfflineWithFullStorage();

    await app.setOnline(true);

    expect(app.server.events.get('event-1')?.confirms).toBe(1);
  });
});

test('stored writes survive a launch at which storage cannot be read', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.services.events.voteOnEvent('event-1', 'confirm');
  await advanceTime();
  app.platform.storage.readError = new Error('disk I/O error');
  await app.launch();

  app.platform.storage.readError = null;
  await app.setOnline(true);

  expect(app.server.events.get('event-1')?.confirms).toBe(1);
});

test.each([HOUR_MS, -HOUR_MS])('a clock that is %i ms off sends the true age', async (offsetMs) => {
  const app = new TestCommunity();
  app.platform.device.clockOffsetMs = offsetMs;
  await app.launch();
  await app.signIn();
  await app.setOnline(false);
  app.services.events.reportEvent({ type: 'hazard' });
  await advanceTime(MINUTE_MS);

  await app.setOnline(true);

  expect(app.server.getRequests('POST /events')[0].body.age_s).toBe(60);
});

test('a clock that is set back after the tap sends an age of 0', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.services.events.reportEvent({ type: 'hazard' });
  app.platform.device.clockOffsetMs = -HOUR_MS;

  await app.setOnline(true);

  expect(app.server.getRequests('POST /events')[0].body.age_s).toBe(0);
});
