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

test('a change after a failed read at launch keeps the other stored settings', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set('settings:v1', JSON.stringify({ toleranceKmh: 5, cursorId: 'boat' }));
  platform.storage.readError = new Error('disk I/O error');
  const { stores } = await startSettings(platform);
  platform.storage.readError = null;

  stores.settings.setState({ toleranceKmh: 10 });
  await new Promise(setImmediate);

  const restarted = await startSettings(platform);
  expect(restarted.stores.settings.getState()).toMatchObject({
    toleranceKmh: 10,
    cursorId: 'boat',
  });
});
