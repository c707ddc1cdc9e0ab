import { act, screen } from 'expo-router/testing-library';

import { pressControl, renderCommunity, typeText } from '../../../test/community/renderCommunity';
import { advanceTime } from '../../../test/renderApp';

test('the tolerance stops at 20 km/h', async () => {
  const { services } = await renderCommunity('/profile');
  await act(async () => services.stores.settings.setState({ toleranceKmh: 19 }));

  await pressControl('Increase tolerance');
  await pressControl('Increase tolerance');

  expect(services.stores.settings.getState().toleranceKmh).toBe(20);
});

test('an alert type that is switched off reaches the account', async () => {
  const { server } = await renderCommunity('/profile');
  await pressControl(/Alert types/);

  await pressControl('Road works', 'switch');

  expect(server.settings.get('alice')?.enabled_types).toHaveLength(10);
  expect(server.settings.get('alice')?.enabled_types).not.toContain('road_works');
});

test('a saved nickname shows on Profile', async () => {
  await renderCommunity('/profile');
  await pressControl(/alice_driver/);
  await typeText('Nickname', ' early bird ');

  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /early bird/ })).toBeOnTheScreen();
});

test('an event that is deleted in My events leaves the list', async () => {
  const { server } = await renderCommunity('/profile');
  server.addEvent({ id: 'own-event', type: 'hazard', author_id: 'alice' });
  await pressControl(/My events/);

  await pressControl('Delete: Hazard');
  await pressControl('Delete');

  expect(screen.getByText('No active events')).toBeOnTheScreen();
  expect(server.events.has('own-event')).toBe(false);
});

test('deleting the account asks first', async () => {
  const { server } = await renderCommunity('/profile');
  await pressControl(/alice_driver/);

  await pressControl(/Delete account/);

  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('a deleted account leaves a guest’s Profile', async () => {
  const { server } = await renderCommunity('/profile');
  await pressControl(/alice_driver/);
  await pressControl(/Delete account/);

  await pressControl(/Delete account/);

  expect(screen.getByText('You’re driving as a guest')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me')).toHaveLength(1);
});

test('an event that other drivers refute leaves My events', async () => {
  const { server, platform } = await renderCommunity('/profile');
  server.addEvent({ id: 'own-event', type: 'hazard', author_id: 'alice' });
  await pressControl(/My events/);
  const socket = platform.network.sockets.at(-1)!;

  await act(async () => {
    socket.emitOpen();
    socket.emitMessage({ type: 'event.removed', event_id: 'own-event', revision: 4 });
  });
  await advanceTime(100);

  expect(screen.getByText('No active events')).toBeOnTheScreen();
});
