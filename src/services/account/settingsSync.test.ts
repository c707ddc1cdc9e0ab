import { MINUTE_MS } from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';
import type { ApiSchemas } from '../../types/api';

const ACCOUNT_SETTINGS: ApiSchemas['Settings'] = {
  sound: false,
  voice: true,
  turn_voice: true,
  tolerance_kmh: 10,
  enabled_types: ['fixed', 'closure'],
  cursor_id: 'rocket',
};

async function launchGuestWithDuckCursor() {
  const app = await new TestCommunity().launch();
  app.stores.settings.setState({ cursorId: 'duck' });
  return app;
}

function editOnAnotherPhone(app: TestCommunity, edits: Partial<ApiSchemas['Settings']>) {
  app.server.settings.set('alice', { ...app.server.settings.get('alice')!, ...edits });
}

test('the account’s settings win at sign-in', async () => {
  const app = await launchGuestWithDuckCursor();
  app.server.settings.set('alice', ACCOUNT_SETTINGS);

  await app.signIn();

  expect(app.stores.settings.getState()).toMatchObject({
    isSoundEnabled: false,
    toleranceKmh: 10,
    enabledTypes: ['fixed', 'closure'],
    cursorId: 'rocket',
  });
  expect(app.server.getRequests('PUT /settings')).toEqual([]);
});

test('the phone’s settings are uploaded to an account without any', async () => {
  const app = await launchGuestWithDuckCursor();

  await app.signIn();

  expect(app.server.settings.get('alice')?.cursor_id).toBe('duck');
});

test('an offline edit is uploaded after a restart', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.stores.settings.setState({ toleranceKmh: 15 });
  await app.launch();

  await app.setOnline(true);

  expect(app.server.settings.get('alice')?.tolerance_kmh).toBe(15);
});

test('an offline edit merges with another phone’s edit of another field', async () => {
  const app = await TestCommunity.launchSignedIn();
  await app.setOnline(false);
  app.stores.settings.setState({ toleranceKmh: 15 });
  editOnAnotherPhone(app, { cursor_id: 'boat' });

  await app.setOnline(true);

  expect(app.server.settings.get('alice')).toMatchObject({ tolerance_kmh: 15, cursor_id: 'boat' });
});

test('another phone’s edit arrives when the app returns to the foreground', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.platform.device.setForeground(false);
  editOnAnotherPhone(app, { cursor_id: 'boat' });

  app.platform.device.setForeground(true);
  await advanceTime();

  expect(app.stores.settings.getState().cursorId).toBe('boat');
});

test('an edit during an upload is not lost', async () => {
  const app = await TestCommunity.launchSignedIn();
  const releaseResponses = app.server.holdResponses('PUT /settings');
  app.stores.settings.setState({ toleranceKmh: 1 });
  await advanceTime();

  app.stores.settings.setState({ toleranceKmh: 2 });
  releaseResponses();
  await advanceTime();

  expect(app.server.settings.get('alice')?.tolerance_kmh).toBe(2);
});

test('an upload whose response is lost is not repeated', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.requests = [];
  app.server.loseNextResponse('PUT /settings');

  app.stores.settings.setState({ toleranceKmh: 5 });
  await advanceTime(MINUTE_MS);

  expect(app.server.getRequests('PUT /settings')).toHaveLength(1);
});

test('an edit that is undone after its response was lost stays undone', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.loseNextResponse('PUT /settings');
  app.stores.settings.setState({ isSoundEnabled: false });
  await advanceTime();

  app.stores.settings.setState({ isSoundEnabled: true });
  await advanceTime(MINUTE_MS);

  expect(app.stores.settings.getState().isSoundEnabled).toBe(true);
});

test('a setting that stays on the phone sends no request', async () => {
  const app = await TestCommunity.launchSignedIn();
  app.server.requests = [];

  app.stores.settings.setState({ themeMode: 'dark' });
  await advanceTime();

  expect(app.server.requests).toEqual([]);
});
