import {
  createErrorResponse,
  getPositionNorthOfCar,
  CAR_POSITION,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';
import { MAX_QUEUED_WRITES } from './writeQueue';

async function launchOffline() {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.server.requests = [];
  return app;
}

test('sends offline writes in the order of their taps', async () => {
  const app = await launchOffline();
  app.services.events.voteOnEvent('event-1', 'confirm');
  app.services.events.reportEvent({ type: 'hazard' });
  app.services.events.setReaction('event-1', '👍');

  await app.setOnline(true);

  const writes = app.server.requests.filter(({ route }) => !route.startsWith('GET'));
  expect(writes.map(({ route }) => route)).toEqual([
    'POST /events/:id/vote',
    'POST /events',
    'PUT /events/:id/reaction',
  ]);
});

test('sends the age of a write and the position at its tap', async () => {
  const app = await launchOffline();
  app.services.events.voteOnEvent('event-1', 'confirm');
  app.stores.drive.setState({ position: getPositionNorthOfCar(9000) });
  await advanceTime(10 * MINUTE_MS);

  await app.setOnline(true);

  const [vote] = app.server.getRequests('POST /events/:id/vote');
  expect(vote.body).toMatchObject({ age_s: 600, voter_position: CAR_POSITION });
});

test('keeps a pending report on the map across a restart', async () => {
  const app = await launchOffline();
  app.services.events.reportEvent({ type: 'hazard' });
  await advanceTime();

  await app.launch();

  expect(app.getEvents()).toContainEqual(
    expect.objectContaining({ type: 'hazard', isPending: true }),
  );
});

test('drops a write that has waited for 24 hours, with a toast', async () => {
  const app = await launchOffline();
  app.services.events.voteOnEvent('event-1', 'confirm');
  await advanceTime(24 * HOUR_MS);

  await app.setOnline(true);

  expect(app.server.getRequests('POST /events/:id/vote')).toEqual([]);
  expect(app.getToasts()).toEqual(['Some changes waited over a day and weren’t sent.']);
});

test('sends the next write after a refused one', async () => {
  const app = await launchOffline();
  app.server.interceptors.set('POST /events', () => createErrorResponse(410, 'event_expired'));
  app.services.events.reportEvent({ type: 'mobile_radar' });
  app.services.events.voteOnEvent('event-1', 'confirm');

  await app.setOnline(true);

  expect(app.server.events.get('event-1')?.confirms).toBe(1);
});

test('drops the reaction that follows a refused report', async () => {
  const app = await launchOffline();
  app.server.interceptors.set('POST /events', () => createErrorResponse(410, 'event_expired'));
  app.services.events.reportEvent({ type: 'mobile_radar' });
  app.services.events.setReaction(app.getEvents()[1].id, '👍');

  await app.setOnline(true);

  expect(app.server.getRequests('PUT /events/:id/reaction')).toEqual([]);
  expect(app.getPendingWriteCount()).toBe(0);
});

test.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
] as const)('retries a write after status %i %s', async (status, code) => {
  const app = await TestCommunity.launchSignedIn();
  app.server.interceptors.set('POST /events/:id/vote', () => createErrorResponse(status, code));
  app.services.events.voteOnEvent('event-1', 'confirm');
  await advanceTime();

  app.server.interceptors.clear();
  await advanceTime(MINUTE_MS);

  expect(app.server.events.get('event-1')?.confirms).toBe(1);
});

test('a reaction on a queued report follows it into the duplicate that it confirms', async () => {
  const app = await launchOffline();
  app.server.duplicateEventId = 'event-1';
  app.services.events.reportEvent({ type: 'police_check' });
  app.services.events.setReaction(app.getEvents()[1].id, '🙏');

  await app.setOnline(true);

  expect(app.getEvents()).toMatchObject([
    { id: 'event-1', confirms: 1, reactions: [{ emoji: '🙏', count: 1 }] },
  ]);
});

test('never sends a report that was deleted while offline', async () => {
  const app = await launchOffline();
  app.services.events.reportEvent({ type: 'hazard' });
  app.services.events.deleteEvent(app.getEvents()[1].id);

  await app.setOnline(true);

  expect(app.server.getRequests('POST /events')).toEqual([]);
});

test('deletes a pending report on the server when its response was lost', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.loseNextResponse('POST /events');
  app.services.events.reportEvent({ type: 'hazard' });
  await advanceTime();

  app.services.events.deleteEvent(app.getEvents()[1].id);
  await advanceTime();

  expect([...app.server.events.keys()]).toEqual(['event-1']);
});

test('refuses a write when the queue is full', async () => {
  const app = await launchOffline();
  for (let index = 0; index < MAX_QUEUED_WRITES; index++) {
    app.services.events.setReaction('event-1', '👍');
  }

  expect(app.services.events.reportEvent({ type: 'hazard' })).toBe('queue_full');
});

describe('after a sign-out with a queued report', () => {
  async function signOutWithQueuedReport() {
    const app = await launchOffline();
    app.services.events.reportEvent({ type: 'hazard' });
    await app.services.account.signOut();
    await app.setOnline(true);
    return app;
  }

  test('another account neither sends nor sees it', async () => {
    const app = await signOutWithQueuedReport();

    await app.signIn('bob');

    expect(app.server.getRequests('POST /events')).toEqual([]);
    expect(app.getEvents()).toHaveLength(1);
  });

  test('its own account sends it', async () => {
    const app = await signOutWithQueuedReport();

    await app.signIn('alice');

    expect(app.server.getRequests('POST /events')).toMatchObject([{ userId: 'alice' }]);
  });
});

test('a write outlasts the end of its session', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.tokens.clear();
  app.services.events.voteOnEvent('event-1', 'confirm');
  await advanceTime();

  await app.signIn();

  expect(app.server.events.get('event-1')?.confirms).toBe(1);
});
