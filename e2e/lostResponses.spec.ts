import type { Driver } from './support/Driver';
import { addEventAhead } from './support/events';
import { expect, test } from './support/fixtures';

/** The server applies each write, but the phone gets only the answer to its repetition. */
async function loseFirstResponses({ page }: Driver) {
  const attempts: string[] = [];
  await page.route(
    (url) => url.pathname.startsWith('/events'),
    async (route) => {
      const request = route.request();
      if (request.method() === 'GET') return route.fallback();
      const { pathname } = new URL(request.url());
      const key = `${request.method()} ${pathname} ${request.postDataJSON()?.request_id}`;
      const isRepeated = attempts.includes(key);
      attempts.push(key);
      if (isRepeated) return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );
  return attempts;
}

test('a lost response of each kind of write changes nothing twice', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  await driver.signIn();
  const closure = await addEventAhead(server, driver, { type: 'closure' });
  const radar = await addEventAhead(server, driver, { type: 'mobile_radar' });
  const ownEvent = await server.reportEvent(driver.email, { ...closure, type: 'accident' });
  const attempts = await loseFirstResponses(driver);

  await driver.page.evaluate(
    ([radarId, ownEventId]) => {
      const { events } = window.roadcue.services;
      events.reportEvent({ type: 'hazard' });
      events.reportEvent({ type: 'closure' });
      events.voteOnEvent(radarId, 'refute');
      events.setReaction(radarId, '👍');
      events.flagEvent(radarId);
      events.deleteEvent(ownEventId);
    },
    [radar.id, ownEvent.id],
  );
  await driver.page.waitForFunction(
    () => window.roadcue.services.stores.events.getState().pendingWriteCount === 0,
    undefined,
    { timeout: 60_000 },
  );

  expect(attempts).toHaveLength(2 * 6);
  const events = await server.fetchEvents(closure);
  expect(events.toSorted((first, second) => first.type.localeCompare(second.type))).toMatchObject([
    { type: 'closure', confirms: 1, refutes: 0 },
    { type: 'hazard', confirms: 0, refutes: 0 },
    { type: 'mobile_radar', confirms: 0, refutes: 1, reactions: [{ emoji: '👍', count: 1 }] },
  ]);
});
