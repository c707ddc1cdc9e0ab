import { createTestContext } from '../../../test/createTestContext';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { createSettingsService } from './createSettingsService';

async function startSettings(platform = createFakePlatform()) {
  const context = await createTestContext(platform);
  await createSettingsService(context).start();
  return context;
}

test('a changed setting survives a restart', async () => {
  const { platform, stores } = await startSettings();
  stores.settings.setState({ cursorId: 'duck' });

  const restarted = await startSettings(platform);

  expect(restarted.stores.settings.getState().cursorId).toBe('duck');
});

test('one invalid stored value does not reset the others', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set('settings:v1', JSON.stringify({ toleranceKmh: 99, cursorId: 'boat' }));

  const { stores } = await startSettings(platform);

  expect(stores.settings.getState()).toMatchObject({ toleranceKmh: 0, cursorId: 'boat' });
});

test('a failed save shows a toast', async () => {
  const { platform, stores } = await startSettings();
  platform.storage.writeError = new Error('Storage is full');

  stores.settings.setState({ isMuted: true });
  await new Promise(setImmediate);

  expect(stores.toasts.getState().toasts).toMatchObject([{ variant: 'error' }]);
});
