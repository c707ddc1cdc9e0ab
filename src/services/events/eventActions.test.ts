import {
  CAR_POSITION,
  createErrorResponse,
  getPositionNorthOfCar,
} from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

async function getReportBody(app: TestCommunity) {
  await advanceTime();
  return app.server.getRequests('POST /events')[0].body;
}

describe('a report', () => {
  test('is at the car and in its direction by default', async () => {
    const app = await TestCommunity.launchSignedIn();

    app.services.events.reportEvent({ type: 'hazard' });

    expect(await getReportBody(app)).toMatchObject({ ...CAR_POSITION, direction: 'same' });
  });

  test('covers both directions without a course', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.stores.drive.setState({ courseDeg: null });

    app.services.events.reportEvent({ type: 'hazard' });

    expect(await getReportBody(app)).toMatchObject({ direction: 'both' });
  });

  test('covers both directions at a long-pressed point', async () => {
    const app = await TestCommunity.launchSignedIn();
    const mapPoint = getPositionNorthOfCar(900);

    app.services.events.reportEvent({ type: 'hazard', mapPoint });

    expect(await getReportBody(app)).toMatchObject({ ...mapPoint, direction: 'both' });
  });

  test('is refused at a point more than 1 km away', async () => {
    const { events } = (await TestCommunity.launchSignedIn()).services;

    const result = events.reportEvent({ type: 'hazard', mapPoint: getPositionNorthOfCar(1100) });

    expect(result).toBe('too_far_to_report');
  });

  test('is refused without a position', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.stores.drive.setState({ position: null });

    expect(app.services.events.reportEvent({ type: 'hazard' })).toBe('no_position');
  });

  test('is refused for a guest', async () => {
    const app = await new TestCommunity().launch();

    expect(app.services.events.reportEvent({ type: 'hazard' })).toBe('signed_out');
  });

  test('keeps its id when the server creates it', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.services.events.reportEvent({ type: 'hazard' });
    const pendingEvent = app.getEvents()[1];

    await advanceTime();

    expect(pendingEvent.isPending).toBe(true);
    expect(app.getEvents()[1]).toMatchObject({ id: pendingEvent.id, isPending: false });
  });

  test('that is answered at once shows one toast', async () => {
    const app = await TestCommunity.launchSignedIn();

    app.services.events.reportEvent({ type: 'hazard' });
    await advanceTime(10_000);

    expect(app.getToasts()).toEqual(['Reported. Thanks for the heads-up!']);
  });

  test('that gets no answer is announced as saved', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.holdResponses('POST /events');

    app.services.events.reportEvent({ type: 'hazard' });
    await advanceTime(3000);

    expect(app.getToasts()).toEqual(['Saved. We’ll send it once you’re connected.']);
  });

  test('over the hourly limit leaves the map, with a toast', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set('POST /events', () => createErrorResponse(429, 'too_many_reports'));

    app.services.events.reportEvent({ type: 'hazard' });
    await advanceTime();

    expect(app.getEvents()).toHaveLength(1);
    expect(app.getToasts()).toEqual(['Too many reports, try later']);
  });

  test('that the server refuses is stored with its cause', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set('POST /events', () => createErrorResponse(429, 'too_many_reports'));

    app.services.events.reportEvent({ type: 'closure' });
    await advanceTime();

    expect(app.stores.events.getState().refusedReport).toEqual({
      type: 'closure',
      message: 'Too many reports, try later',
    });
  });
});

describe('a vote', () => {
  test('is counted before the server answers', async () => {
    const app = await TestCommunity.launchSignedIn();

    app.services.events.voteOnEvent('event-1', 'confirm');

    expect(app.getEvents()[0].confirms).toBe(1);
  });

  test('replaces the driver’s earlier vote', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();

    app.services.events.voteOnEvent('event-1', 'refute');

    expect(app.getEvents()[0]).toMatchObject({ confirms: 0, refutes: 1 });
  });

  test('is counted once when its push arrives before its response', async () => {
    const app = await TestCommunity.launchSignedIn();
    const socket = await app.openSocket();
    app.server.holdResponses('POST /events/:id/vote');
    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();

    socket.emitMessage({ type: 'event.updated', event: app.server.events.get('event-1') });

    expect(app.getEvents()[0].confirms).toBe(1);
  });

  test('is rolled back when the server refuses it', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set('POST /events/:id/vote', () =>
      createErrorResponse(422, 'too_far_to_vote'),
    );

    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();

    expect(app.getEvents()[0].confirms).toBe(0);
    expect(app.getToasts()).toEqual(['You’re too far from this event to vote.']);
  });

  test('on an event that no longer exists removes the event', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.events.clear();

    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();

    expect(app.getEvents()).toEqual([]);
  });

  test('is not shown to the next account as its own', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.services.events.voteOnEvent('event-1', 'confirm');
    await advanceTime();

    await app.services.account.signOut();
    await app.signIn('bob');

    expect(app.stores.events.getState().feedback.size).toBe(0);
  });
});

test('removing a reaction lowers its count before the server answers', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.services.events.setReaction('event-1', '👍');
  await advanceTime();

  app.services.events.setReaction('event-1', null);

  expect(app.getEvents()[0].reactions).toEqual([]);
});

test('an event returns when the server refuses its deletion', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.interceptors.set('DELETE /events/:id', () => createErrorResponse(403, 'not_author'));
  app.services.events.deleteEvent('event-1');
  const optimisticEvents = app.getEvents();

  await advanceTime();

  expect(optimisticEvents).toEqual([]);
  expect(app.getEvents()).toHaveLength(1);
});

test('a hidden driver’s events leave the store', async () => {
  const app = await TestCommunity.launchSignedIn();

  app.stores.settings.setState({ hiddenDrivers: [{ id: 'owl', nickname: 'night_owl' }] });

  expect(app.getEvents()).toEqual([]);
});
