import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderApp } from '../../../test/renderApp';

function renderFirstLaunch() {
  const platform = createFakePlatform();
  Object.assign(platform.permissions.state, {
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
  });
  return renderApp({ platform, settings: null });
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await fireEvent.press(screen.getByRole('button', { name }));
  }
}

test('asks for location while using, then always, then notifications', async () => {
  const { platform } = await renderFirstLaunch();

  await pressButtons('Allow location', 'Allow all the time', 'Allow notifications');

  expect(platform.permissions.requestedNames).toEqual([
    'foregroundLocation',
    'backgroundLocation',
    'notifications',
  ]);
});

test('asks for foreground location first when its card was skipped', async () => {
  const { platform } = await renderFirstLaunch();

  await pressButtons('Not now', 'Allow all the time');

  expect(platform.permissions.requestedNames).toEqual(['foregroundLocation', 'backgroundLocation']);
});

test('skipping every card leads to Drive with a banner', async () => {
  await renderFirstLaunch();

  await pressButtons('Not now', 'Not now', 'Not now');

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});
