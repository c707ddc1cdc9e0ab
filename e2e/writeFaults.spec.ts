import type { DevServerClient } from '../dev/simulator/DevServerClient';
import { CAR_POSITION, createCaptivePortalResponse, HOUR_MS } from '../test/community/fixtures';
import { expect, test as baseTest } from './support/fixtures';
import { HeadlessPhone } from './support/HeadlessPhone';

const test = baseTest.extend<{ phone: HeadlessPhone }>({
  phone: async ({ server }, provide) => {
    const phone = new HeadlessPhone(server);
    await phone.launch();
    await phone.services.account.signInWithGoogle();
    await provide(phone);
    phone.services.stop();
  },
});

async function fetchEventsByType(server: DevServerClient) {
  const events = await server.fetchEvents(CAR_POSITION);
  return events.toSorted((first, second) => first.type.localeCompare(second.type));
}

test('a lost response of each kind of write changes nothing twice', async ({ phone, server }) => {
  const author = `author-${phone.email}`;
  await server.reportEvent(author, { ...CAR_POSITION, type: 'closure' });
  const radar = await server.reportEvent(author, { ...CAR_POSITION, type: 'mobile_radar' });
  const ownEvent = await server.reportEvent(phone.email, { ...CAR_POSITION, type: 'accident' });
  let attemptCount = 0;
  phone.sendWrite = async (request) => {
    const response = await fetch(request);
    if (request.url.includes('/events') && ++attemptCount % 2 === 1) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  const { events } = phone.services;
  events.reportEvent({ type: 'hazard' });
  events.reportEvent({ type: 'closure' });
  events.voteOnEvent(radar.id, 'refute');
  events.setReaction(radar.id, '👍');
  events.flagEvent(radar.id);
  events.deleteEvent(ownEvent.id);
  await phone.flushQueue();

  expect(attemptCount).toBe(2 * 6);
  expect(phone.stores.toasts.getState().toasts.map(({ variant }) => variant)).not.toContain(
    'error',
  );
  expect(await fetchEventsByType(server)).toMatchObject([
    { type: 'closure', confirms: 1, refutes: 0 },
    { type: 'hazard', confirms: 0, refutes: 0 },
    { type: 'mobile_radar', confirms: 0, refutes: 1, reactions: [{ emoji: '👍', count: 1 }] },
  ]);
});

test('a kill during a queue flush loses and doubles no report', async ({ phone, server }) => {
  phone.sendWrite = (request) => fetch(request).then(() => new Promise(() => {}));
  phone.services.events.reportEvent({ type: 'accident' });
  phone.services.events.reportEvent({ type: 'hazard' });
  await expect.poll(() => fetchEventsByType(server)).toHaveLength(1);

  phone.sendWrite = (request) => fetch(request);
  await phone.launch();
  await phone.flushQueue();

  expect(await fetchEventsByType(server)).toMatchObject([
    { type: 'accident', confirms: 0 },
    { type: 'hazard', confirms: 0 },
  ]);
});

test('a report outlasts a captive portal that answers HTML with status 200', async ({
  phone,
  server,
}) => {
  let portalResponseCount = 0;
  phone.sendWrite = async (request) =>
    request.url.endsWith('/events') && ++portalResponseCount <= 2
      ? createCaptivePortalResponse()
      : fetch(request);

  phone.services.events.reportEvent({ type: 'hazard' });
  await phone.flushQueue();

  expect(await fetchEventsByType(server)).toMatchObject([{ type: 'hazard' }]);
});

test('a report is sent although storage is full', async ({ phone, server }) => {
  phone.platform.storage.writeError = new Error('database or disk is full');

  phone.services.events.reportEvent({ type: 'hazard' });
  await phone.flushQueue();

  expect(await fetchEventsByType(server)).toMatchObject([{ type: 'hazard' }]);
});

test('a clock that is an hour ahead does not change a report’s time', async ({ phone, server }) => {
  phone.platform.device.clockOffsetMs = HOUR_MS;

  phone.services.events.reportEvent({ type: 'mobile_radar' });
  await phone.flushQueue();

  const [event] = await fetchEventsByType(server);
  expect((Date.parse(event.expires_at) - Date.now()) / HOUR_MS).toBeCloseTo(2, 1);
});

test('a radar that waited offline for three hours is refused as expired', async ({
  phone,
  server,
}) => {
  phone.platform.network.setOnline(false);
  phone.services.events.reportEvent({ type: 'mobile_radar' });

  phone.platform.device.clockOffsetMs = 3 * HOUR_MS;
  await phone.flushQueue();

  expect(await fetchEventsByType(server)).toEqual([]);
  expect(phone.stores.toasts.getState().toasts).toContainEqual({
    variant: 'error',
    message: 'Too much time has passed, so this wasn’t posted.',
  });
});
