import { getPositionNorthOfCar, MINUTE_MS } from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

async function restartOffline(app: TestCommunity) {
  await advanceTime(MINUTE_MS);
  await app.setOnline(false);
  await app.launch();
}

test('an offline launch shows the last events, marked offline', async () => {
  const app = await TestCommunity.launchSignedIn();

  await restartOffline(app);

  expect(app.stores.events.getState()).toMatchObject({
    status: 'offline',
    events: [{ id: 'event-1' }],
  });
});

test('an offline launch knows the driver’s earlier vote', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.services.events.voteOnEvent('event-1', 'refute');

  await restartOffline(app);

  expect(app.stores.events.getState().feedback.get('event-1')?.vote).toBe('refute');
});

test('an oversized snapshot keeps the nearest events, in a row under 1 MB', async () => {
  const app = new TestCommunity();
  for (let index = 30; index > 0; index--) {
    const position = getPositionNorthOfCar(index * 100);
    app.server.addEvent({ ...position, id: `event-${index}`, comment: 'я'.repeat(50_000) });
  }
  await app.launch();

  await restartOffline(app);

  expect(Buffer.byteLength(app.platform.storage.items.get('events:v1')!)).toBeLessThan(1_000_000);
  expect(app.getEvents()[0].id).toBe('event-1');
});

test('a corrupt snapshot is replaced by the server’s events', async () => {
  const app = new TestCommunity();
  app.platform.storage.items.set('events:v1', '{"events":[{"id":');
  app.server.addEvent();

  await app.launch();

  expect(app.getEvents()).toHaveLength(1);
});
