import { createErrorResponse, HOUR_MS } from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

test('a late response does not restore a removed event after a refetch', async () => {
  const app = await TestCommunity.launchSignedIn();
  const socket = await app.openSocket();
  const releaseResponses = app.server.holdResponses('POST /events/:id/vote');
  app.services.events.voteOnEvent('event-1', 'refute');
  await advanceTime();
  app.server.events.clear();
  socket.emitMessage({ type: 'event.removed', event_id: 'event-1', revision: 3 });
  await app.services.events.refreshEvents();

  releaseResponses();
  await advanceTime();

  expect(app.getEvents()).toEqual([]);
});

test('an event leaves the map when a vote on it is refused as expired', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.interceptors.set('POST /events/:id/vote', () =>
    createErrorResponse(410, 'event_expired'),
  );

  app.services.events.voteOnEvent('event-1', 'confirm');
  await advanceTime();

  expect(app.getEvents()).toEqual([]);
});

test('a queued radar leaves the map two hours after its tap', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.services.events.reportEvent({ type: 'mobile_radar' });

  await advanceTime(2 * HOUR_MS);

  expect(app.getEvents().filter(({ isPending }) => isPending)).toEqual([]);
});
