import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderDrive } from '../../../test/renderDrive';
import type { PermissionState } from '../../platform/permissions';

function renderWithPermissions(permissions: Partial<PermissionState>) {
  const platform = createFakePlatform();
  Object.assign(platform.permissions.state, permissions);
  return renderDrive({ platform });
}

test.each([
  [{ isLocationPrecise: false }, 'Location is approximate'],
  [{ backgroundLocation: 'denied' }, 'Alerts stop when you leave the app'],
  [{ notifications: 'denied' }, 'Notifications are off'],
] as const)('permissions %j show "%s"', async (permissions, title) => {
  await renderWithPermissions(permissions);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a more urgent banner replaces a less urgent one', async () => {
  await renderWithPermissions({ backgroundLocation: 'denied', notifications: 'denied' });

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('granting a permission from its banner removes the banner', async () => {
  await renderWithPermissions({ notifications: 'undetermined' });

  await fireEvent.press(screen.getByRole('button', { name: 'Allow' }));

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('outdated camera data shows its banner', async () => {
  const { services } = await renderDrive();

  await act(() => services.stores.cameras.setState({ coverage: 'outdated' }));

  expect(screen.getByText('Camera data may be outdated')).toBeOnTheScreen();
});

test('a lost connection shows the offline banner', async () => {
  const { platform } = await renderDrive();

  await act(async () => platform.network.setOnline(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
